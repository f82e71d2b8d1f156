import pytest

from tests.support.devices import DeviceClient
from tests.support.factories import EARLIER, LATER, build_care_note, build_check, build_plant


@pytest.fixture
def journal(device, plant):
    device.push_batch([], [build_check(plant, lat=57.6, lon=10.4)], [build_care_note(plant)])
    return device.get_changes()


@pytest.fixture
def other_device(client):
    return DeviceClient(client)


def test_changes_exclude_the_rows_of_another_device(journal, other_device):
    own_plant = other_device.put_record("plants", build_plant()).json()

    assert other_device.get_changes() == {
        "plants": [own_plant],
        "checks": [],
        "careNotes": [],
        "cursor": 1,
        "hasMore": False,
        "locationGeneration": 0,
    }


def test_put_does_not_return_the_newer_row_of_another_device(plant, other_device):
    own_plant = plant | {"name": "Mint", "updatedAt": EARLIER}

    assert other_device.put_record("plants", own_plant).json() == own_plant


def test_batch_does_not_return_the_row_of_another_device(plant, other_device):
    own_plant = other_device.put_record("plants", plant | {"name": "Mint"}).json()

    assert other_device.push_batch([own_plant]).json()["plants"] == [own_plant]


def test_same_ids_do_not_overwrite_the_rows_of_another_device(device, journal, other_device):
    tombstones = [
        [record | {"updatedAt": LATER, "deletedAt": LATER} for record in journal[key]]
        for key in ("plants", "checks", "careNotes")
    ]

    other_device.push_batch(*tombstones).raise_for_status()

    assert device.get_changes() == journal


def test_plant_of_another_device_is_unknown(plant, other_device):
    assert other_device.put_record("checks", build_check(plant)).status_code == 409


@pytest.mark.parametrize("path", ["/checks/coordinates", "/auth/device"])
def test_deletion_leaves_the_rows_of_another_device(device, journal, other_device, path):
    other_device.send("DELETE", path).raise_for_status()

    assert device.get_changes() == journal
