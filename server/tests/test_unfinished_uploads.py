"""Requests to uvicorn whose bodies never end."""

import socket
from contextlib import contextmanager

import pytest

from tests.support.processes import TIMEOUT_SECONDS, ServerProcess, wait_until

MAX_BODY_BYTES = 4 * 1024 * 1024


@pytest.fixture(scope="module")
def short_timeout_server(session_database_url):
    with ServerProcess(session_database_url, worker_count=1, BODY_TIMEOUT_SECONDS="1") as process:
        yield process


@contextmanager
def start_upload(server, token, *headers, path="/sync/batch"):
    """Send the headers of a POST, and yield the socket as a file."""
    lines = [f"POST {path} HTTP/1.1", "Host: localhost", f"Authorization: Bearer {token}", *headers]
    with (
        socket.create_connection(("127.0.0.1", server.port), TIMEOUT_SECONDS) as connection,
        connection.makefile("rwb") as stream,
    ):
        send_bytes(stream, "\r\n".join([*lines, "", ""]).encode())
        yield stream


def send_bytes(stream, data):
    stream.write(data)
    stream.flush()


def read_status(stream):
    return int(stream.readline().split()[1])


@pytest.mark.parametrize("path", ["/sync/batch", "/signals"])
def test_invalid_token_gets_401_before_the_body(server, path):
    with start_upload(server, "invalid", "Content-Length: 100", path=path) as stream:
        assert read_status(stream) == 401


def test_client_that_reads_only_after_sending_its_whole_body_receives_the_401(server):
    with start_upload(server, "invalid", f"Content-Length: {MAX_BODY_BYTES}") as stream:
        send_bytes(stream, b" " * MAX_BODY_BYTES)

        assert read_status(stream) == 401


def test_declared_length_above_the_limit_is_refused_before_the_body(server, server_device):
    length_header = f"Content-Length: {MAX_BODY_BYTES + 1}"

    with start_upload(server, server_device.access_token, length_header) as stream:
        assert read_status(stream) == 413


def test_chunked_body_above_the_limit_is_refused_before_its_end(server, server_device):
    with start_upload(server, server_device.access_token, "Transfer-Encoding: chunked") as stream:
        send_bytes(stream, b"%x\r\n%b\r\n" % (MAX_BODY_BYTES + 1, b" " * (MAX_BODY_BYTES + 1)))

        assert read_status(stream) == 413


def test_abandoned_upload_is_not_a_server_error(server, server_device):
    offset = len(server.read_log())

    with start_upload(server, server_device.access_token, "Content-Length: 100") as stream:
        send_bytes(stream, b"{")

    wait_until(lambda: "/sync/batch" in server.read_log()[offset:])
    assert '"status": 500' not in server.read_log()[offset:]


def test_stalled_upload_is_closed_with_its_cause(short_timeout_server, device):
    with start_upload(short_timeout_server, device.access_token, "Content-Length: 100") as stream:
        send_bytes(stream, b"{")

        # `read` returns only when the server closes the connection.
        assert stream.read().endswith(b'"code":"body_timeout"}')


def test_upload_that_stalls_after_its_401_is_closed(short_timeout_server):
    with start_upload(short_timeout_server, "invalid", "Content-Length: 100") as stream:
        read_status(stream)

        send_bytes(stream, b"{")

        assert stream.read().endswith(b'"code":"invalid_token"}')


def test_stalled_upload_does_not_block_shutdown(database_url, device):
    with (
        ServerProcess(database_url, worker_count=1, BODY_TIMEOUT_SECONDS="1") as server,
        start_upload(
            server, device.access_token, "Content-Length: 100", "Expect: 100-continue"
        ) as stream,
    ):
        # The status 100 shows that the route has started to read the body.
        assert read_status(stream) == 100

        server.process.terminate()

        server.process.wait(TIMEOUT_SECONDS)
        assert "Application shutdown complete" in server.read_log()
