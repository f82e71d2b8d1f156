from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.processes import TIMEOUT_SECONDS

ORIGIN = "http://localhost:8081"
PREFLIGHT_HEADERS = {
    "Origin": ORIGIN,
    "Access-Control-Request-Method": "PUT",
    "Access-Control-Request-Headers": "authorization,content-type",
}
MAX_BODY_BYTES = 4 * 1024 * 1024


@pytest.fixture
def open_request(server):
    """A POST whose headers are not yet complete, so that a test can leave its body unfinished."""
    with closing(HTTPConnection("127.0.0.1", server.port, TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", "/auth/device")
        yield connection


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_journal_page_is_not_cacheable(device):
    assert device.send("GET", "/sync/changes").headers["Cache-Control"] == "no-store"


def test_cors_is_closed_by_default(client):
    response = client.options("/sync/batch", headers=PREFLIGHT_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_passes_the_preflight(create_client):
    response = create_client(cors_origins=ORIGIN).options("/sync/batch", headers=PREFLIGHT_HEADERS)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


def test_configured_origin_can_read_retry_after(create_client):
    response = create_client(cors_origins=ORIGIN).get("/health", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_body_at_the_size_limit_is_read(client):
    response = client.post("/auth/device", content=b" " * MAX_BODY_BYTES)

    assert response.status_code == 422


def test_declared_length_above_the_limit_is_refused_before_the_body(open_request):
    open_request.putheader("Content-Length", MAX_BODY_BYTES + 1)
    open_request.endheaders()

    assert open_request.getresponse().status == 413


def test_chunked_body_above_the_limit_is_refused_before_its_end(open_request):
    open_request.putheader("Transfer-Encoding", "chunked")
    open_request.endheaders()

    open_request.send(b"%x\r\n%b\r\n" % (MAX_BODY_BYTES + 1, b" " * (MAX_BODY_BYTES + 1)))

    assert open_request.getresponse().status == 413
