import json

import pytest
from websockets import ConnectionClosed

from tests.support.devices import DeviceClient
from tests.support.factories import build_signal
from tests.support.processes import wait_until
from tests.support.sockets import open_socket, receive_json, subscribe

REGIONS_CHANGED = {"type": "regionsChanged"}


def receive_close_frame(socket):
    with pytest.raises(ConnectionClosed) as error:
        receive_json(socket)
    return error.value.rcvd.code, error.value.rcvd.reason


@pytest.mark.parametrize("prefix", ["u4p", "u4pr", "u4pru"])
def test_signal_stored_by_another_process_reaches_the_subscriber(server, device, prefix):
    with subscribe(server, device, "gcpv", prefix) as socket:
        device.share_signal(build_signal(geohash5="u4pru"))

        assert receive_json(socket) == REGIONS_CHANGED


def test_signal_outside_the_prefixes_sends_nothing(server, device):
    with subscribe(server, device, "u4pq") as socket:
        device.share_signal(build_signal(geohash5="u4pru"))

        with pytest.raises(TimeoutError):
            socket.recv(timeout=0.5)


def test_invalid_token_closes_the_socket(server):
    with open_socket(server) as socket:
        socket.send(json.dumps({"accessToken": "basil", "prefixes": ["u4pr"]}))

        assert receive_close_frame(socket) == (1008, "Invalid token")


@pytest.mark.parametrize(
    "message",
    [
        "",
        "[]",
        b"\xff",
        '{"accessToken": "\\ud83c", "prefixes": ["u4pr"]}',
        '{"accessToken": "", "prefixes": []}',
        '{"accessToken": "", "prefixes": ["u4pruy"]}',
    ],
)
def test_invalid_first_message_closes_the_socket(server, message):
    with open_socket(server) as socket:
        socket.send(message)

        assert receive_close_frame(socket) == (1008, "Invalid subscription")


def test_socket_that_does_not_authenticate_in_time_is_closed(create_client):
    client = create_client(live_auth_timeout_seconds=0.05)

    with client.websocket_connect("/signals/live") as socket:
        message = socket.receive()

    assert (message["code"], message["reason"]) == (1008, "Subscription timeout")


def test_closing_the_socket_removes_its_subscription(create_client):
    client = create_client()
    events_by_prefix = client.app_state["notifier"].events_by_prefix
    subscription = {"accessToken": DeviceClient(client).access_token, "prefixes": ["u4pr", "u4pr"]}

    with client.websocket_connect("/signals/live") as socket:
        socket.send_json(subscription)
        socket.receive_json()
        assert list(events_by_prefix) == ["u4pr"]
        socket.close()

        wait_until(lambda: not events_by_prefix)
