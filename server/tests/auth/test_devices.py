import hashlib
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tests.support.databases import count_rows, execute_sql
from tests.support.devices import DeviceClient
from tests.support.factories import build_care_note, build_check, build_plant, generate_id
from tests.support.processes import run_module


def test_same_credential_reaches_the_same_rows(client, device, plant):
    assert DeviceClient(client, device.credential).get_changes()["plants"] == [plant]


def test_same_credential_keeps_its_sync_epoch(client, device):
    assert DeviceClient(client, device.credential).sync_epoch == device.sync_epoch


def test_only_a_hash_of_the_credential_is_stored(device, database_url):
    [row] = execute_sql(database_url, "SELECT * FROM devices")

    assert device.credential not in map(str, row.values())
    assert row["credential_hash"] == hashlib.sha256(UUID(device.credential).bytes).digest()


def test_credential_must_be_a_uuid(client):
    assert client.post("/auth/device", json={"deviceId": "basil"}).status_code == 422


def test_concurrent_registrations_of_one_id_share_one_device(server_device):
    credential = generate_id()

    with ThreadPoolExecutor(16) as pool:
        devices = list(
            pool.map(lambda _: DeviceClient(server_device.client, credential), range(16))
        )

    assert len({device.sync_epoch for device in devices}) == 1


def test_restore_signs_in_to_an_existing_journal(client, device, plant):
    session = client.post("/auth/restore", json={"deviceId": device.credential}).json()

    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    assert client.get("/sync/changes", headers=headers).json()["plants"] == [plant]


def test_restore_of_an_unknown_id_creates_nothing(client, database_url):
    response = client.post("/auth/restore", json={"deviceId": generate_id()})

    assert response.status_code == 404
    assert count_rows(database_url, "devices") == 0


def test_deleting_a_device_deletes_all_its_rows(device, plant, database_url):
    device.push_batch(checks=[build_check(plant)], care_notes=[build_care_note(plant)])

    response = device.send("DELETE", "/auth/device")

    assert response.status_code == 204
    tables = ("devices", "plants", "checks", "care_notes")
    assert [count_rows(database_url, table) for table in tables] == [0, 0, 0, 0]


def test_device_that_registers_after_its_deletion_gets_a_new_epoch(client, device):
    device.send("DELETE", "/auth/device")

    assert DeviceClient(client, device.credential).sync_epoch != device.sync_epoch


def test_writes_that_race_with_the_deletion_leave_no_rows(server_device, database_url):
    with ThreadPoolExecutor(8) as pool:
        futures = [
            pool.submit(server_device.put_record, "plants", build_plant()) for _ in range(40)
        ]
        server_device.send("DELETE", "/auth/device")

    assert {future.result().status_code for future in futures} <= {200, 401}
    assert count_rows(database_url, "plants") == 0


def test_rotation_command_revokes_tokens_and_keeps_the_journal(client, device, plant, database_url):
    result = run_module("trefoil.rotate_sync_epochs", DATABASE_URL=database_url)

    assert result.stdout == "Sync epochs rotated: 1\n"
    assert device.send("GET", "/sync/changes").status_code == 401
    assert DeviceClient(client, device.credential).get_changes()["plants"] == [plant]
