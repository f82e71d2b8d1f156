"""Clients of `/signals/live` on a real server."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.support.processes import TIMEOUT_SECONDS


def open_socket(server):
    return connect(f"ws://127.0.0.1:{server.port}/signals/live", proxy=None)


def receive_json(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


@contextmanager
def subscribe(server, device, *prefixes):
    with open_socket(server) as socket:
        socket.send(json.dumps({"accessToken": device.access_token, "prefixes": prefixes}))
        assert receive_json(socket) == {"type": "subscribed"}
        yield socket
