import json

import pytest

from tests.support.databases import execute_sql
from tests.support.factories import build_check, build_plant, build_signal
from tests.support.processes import wait_until
from tests.support.sockets import subscribe


@pytest.fixture
def wait_for_log(server, server_device):
    """Return the log written during the test, once it contains `text`."""
    offset = len(server.read_log())

    def read_new_log(text):
        wait_until(lambda: text in server.read_log()[offset:])
        return server.read_log()[offset:]

    return read_new_log


def test_request_is_logged_as_json_by_its_route_template(server_device, wait_for_log):
    server_device.put_record("plants", build_plant())

    [line] = [line for line in wait_for_log("/plants/").splitlines() if "/plants/" in line]

    entry = json.loads(line)
    assert (entry["method"], entry["route"], entry["status"]) == ("PUT", "/plants/{id}", 200)


def test_log_has_no_personal_data(server, server_device, wait_for_log):
    plant = build_plant(name="Basil")
    server_device.put_record("plants", plant)
    server_device.put_record("checks", build_check(plant, lat=67.64911, lon=10.40744))
    server_device.put_record("plants", plant | {"createdAt": "Basil"})
    server_device.send("GET", "/Basil")
    with subscribe(server, server_device, "u4pr"):
        server_device.share_signal(build_signal(geohash5="u4pru"))
    server_device.get_regions("u4pr")

    log = wait_for_log("/signals/regions")

    values = ["Basil", "67.64911", "u4pr", "127.0.0.1", plant["id"]]
    values += [server_device.access_token, server_device.credential]
    assert [value for value in values if value in log] == []


def test_unexpected_error_is_logged_without_the_row(server_device, database_url, wait_for_log):
    execute_sql(database_url, "ALTER TABLE plants ADD CONSTRAINT test_failure CHECK (false)")
    try:
        server_device.put_record("plants", build_plant(name="Basil"))
    finally:
        execute_sql(database_url, "ALTER TABLE plants DROP CONSTRAINT test_failure")

    assert "Basil" not in wait_for_log("IntegrityError")
