"""Uvicorn with two workers on a private cluster, while one of the two is killed."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx2
import pytest

from tests.support.cluster import PostgresCluster
from tests.support.databases import migrate_database
from tests.support.devices import DeviceClient
from tests.support.factories import build_check, build_plant, build_signal
from tests.support.processes import TIMEOUT_SECONDS, ServerProcess, wait_until
from tests.support.sockets import receive_json, subscribe


@pytest.fixture(scope="module")
def cluster():
    with PostgresCluster() as cluster:
        migrate_database(cluster.url)
        yield cluster


@pytest.fixture(scope="module")
def server(cluster):
    with ServerProcess(cluster.url) as process:
        yield process


@pytest.fixture
def device(server):
    with server.create_client() as client:
        yield DeviceClient(client)


def upload_until_interrupted(device, interrupt):
    """Call `interrupt` while four threads upload. Return the acknowledged ids and the failures."""
    plant = device.put_record("plants", build_plant()).json()
    acknowledged_ids, is_finished = set(), Event()

    def upload_until_failure():
        while not is_finished.is_set():
            checks = [build_check(plant) for _ in range(10)]
            try:
                status = device.push_batch(checks=checks).status_code
            except httpx2.TransportError:
                return "disconnected"
            if status != 200:
                return status
            acknowledged_ids.update(check["id"] for check in checks)

    with ThreadPoolExecutor(4) as pool:
        futures = [pool.submit(upload_until_failure) for _ in range(4)]
        try:
            wait_until(lambda: len(acknowledged_ids) >= 200)
            interrupt()
            return acknowledged_ids, {future.result() for future in futures}
        finally:
            is_finished.set()


def test_database_crash_during_uploads_loses_no_acknowledged_row(cluster, device):
    acknowledged_ids, failures = upload_until_interrupted(device, cluster.crash)
    cluster.start()

    assert failures == {503}
    assert acknowledged_ids <= {check["id"] for check in device.list_checks()}


def test_server_kill_during_uploads_loses_no_acknowledged_row(server, device):
    acknowledged_ids, _ = upload_until_interrupted(device, server.kill)
    server.start()

    assert acknowledged_ids <= {check["id"] for check in device.list_checks()}


def test_routes_answer_503_only_while_the_database_is_down(cluster, device):
    def get_statuses():
        responses = [
            device.send("GET", "/health"),
            device.send("POST", "/auth/device", {"deviceId": device.credential}),
            device.put_record("plants", build_plant()),
            device.get_regions("u4pr"),
        ]
        return [response.status_code for response in responses]

    cluster.crash()
    statuses_during_outage = get_statuses()
    cluster.start()

    assert statuses_during_outage == [503, 503, 503, 503]
    assert get_statuses() == [200, 200, 200, 200]


def test_unresponsive_database_gives_503_after_the_query_timeout(cluster, create_client):
    client = create_client(url=cluster.url, statement_timeout_seconds=1)
    client.get("/health").raise_for_status()

    with ThreadPoolExecutor(1) as pool, cluster.suspend():
        response = pool.submit(client.get, "/health").result(TIMEOUT_SECONDS)

    assert response.status_code == 503


def test_application_starts_before_the_database(cluster, create_client):
    cluster.crash()
    client = create_client(url=cluster.url)
    cluster.start()

    assert client.get("/health").status_code == 200


def test_live_updates_resume_on_the_same_socket_after_a_database_restart(cluster, server, device):
    with subscribe(server, device, "u4pr") as socket:
        cluster.crash()
        cluster.start()
        # The listener reports a change when it reconnects, since it may have missed one.
        assert receive_json(socket) == {"type": "regionsChanged"}

        device.share_signal(build_signal()).raise_for_status()

        assert receive_json(socket) == {"type": "regionsChanged"}
