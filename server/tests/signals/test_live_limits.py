"""The heartbeat, the socket limit and pacing, on an application in this process."""

from contextlib import contextmanager

import pytest

from tests.support.devices import DeviceClient
from tests.support.factories import build_signal
from tests.support.processes import wait_until

SUBSCRIBED = {"type": "subscribed"}
REGIONS_CHANGED = {"type": "regionsChanged"}
HEARTBEAT = {"type": "heartbeat"}


@contextmanager
def request_subscription(device, **options):
    with device.client.websocket_connect("/signals/live") as socket:
        socket.send_json({"accessToken": device.access_token, "prefixes": ["u4pr"], **options})
        yield socket


@pytest.fixture
def device_at_limit(create_client):
    """A device and its open socket, where the limit is one socket."""
    device = DeviceClient(create_client(max_sockets_per_device=1))
    with request_subscription(device) as socket:
        assert socket.receive_json() == SUBSCRIBED
        yield device, socket


def test_socket_above_the_limit_closes_with_1013(device_at_limit):
    device, _ = device_at_limit

    with request_subscription(device) as socket:
        message = socket.receive()

    assert (message["code"], message["reason"]) == (1013, "Too many sockets")


def test_socket_limit_applies_to_each_device(device_at_limit):
    device, _ = device_at_limit

    with request_subscription(DeviceClient(device.client)) as socket:
        assert socket.receive_json() == SUBSCRIBED


def test_closed_socket_no_longer_counts(device_at_limit):
    device, first_socket = device_at_limit

    first_socket.close()
    wait_until(lambda: not device.client.app_state["socket_limit"].socket_counts)

    with request_subscription(device) as socket:
        assert socket.receive_json() == SUBSCRIBED


def test_requested_heartbeat_repeats(create_client):
    device = DeviceClient(create_client(live_heartbeat_seconds=0.05))

    with request_subscription(device, heartbeat=True) as socket:
        messages = [socket.receive_json() for _ in range(3)]

    assert messages.count(HEARTBEAT) >= 2


def test_subscription_without_the_option_gets_no_heartbeat(create_client):
    """The app of version 1.0.0 fetches its regions on every message."""
    device = DeviceClient(create_client(live_heartbeat_seconds=0.001))

    with request_subscription(device) as socket:
        first_message = socket.receive_json()
        device.share_signal(build_signal())

        assert [first_message, socket.receive_json()] == [SUBSCRIBED, REGIONS_CHANGED]


@contextmanager
def block_pacer(client):
    """Hold the worker's lock, as the sockets of a crowded area would."""
    lock = client.app_state["pacer"].worker_lock
    client.portal.call(lock.acquire)
    yield
    client.portal.call(lock.release)


def wait_for_queued_socket(client):
    wait_until(lambda: client.app_state["pacer"].locks_by_area)


def test_socket_that_waits_for_its_first_slot_gets_only_heartbeats(create_client):
    device = DeviceClient(create_client(live_heartbeat_seconds=0.05))

    with block_pacer(device.client), request_subscription(device, heartbeat=True) as socket:
        assert [socket.receive_json() for _ in range(2)] == [HEARTBEAT, HEARTBEAT]


def test_change_is_sent_after_it_has_queued_for_a_slot(create_client):
    device = DeviceClient(create_client())

    with request_subscription(device) as socket:
        socket.receive_json()
        with block_pacer(device.client):
            device.share_signal(build_signal())
            wait_for_queued_socket(device.client)

        assert socket.receive_json() == REGIONS_CHANGED


def test_closed_socket_leaves_the_queue(create_client):
    device = DeviceClient(create_client())
    area_key = frozenset({"u4pr"})

    with block_pacer(device.client), request_subscription(device) as socket:
        wait_for_queued_socket(device.client)
        area_lock = device.client.app_state["pacer"].locks_by_area[area_key]
        wait_until(area_lock.locked)

        socket.close()

        wait_until(lambda: not area_lock.locked())
