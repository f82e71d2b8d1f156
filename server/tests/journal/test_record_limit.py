import pytest

from tests.support.devices import DeviceClient
from tests.support.factories import LATER, build_care_note, build_check, build_plant


@pytest.fixture
def device(create_client):
    return DeviceClient(create_client(max_records_per_journal=3))


@pytest.fixture
def last_check(device, plant):
    """The record that fills the journal."""
    device.put_record("care-notes", build_care_note(plant))
    return device.put_record("checks", build_check(plant)).raise_for_status().json()


def test_new_record_above_the_limit_is_refused_with_its_cause(device, plant, last_check):
    response = device.put_record("checks", build_check(plant))

    assert (response.status_code, response.json()["code"]) == (403, "record_limit")


@pytest.mark.parametrize("change", [{"note": "Edited"}, {"deletedAt": LATER}])
def test_stored_record_can_change_at_the_limit(device, last_check, change):
    changed_check = last_check | change | {"updatedAt": LATER}

    assert device.put_record("checks", changed_check).json() == changed_check


def test_stored_record_can_change_above_a_lowered_limit(create_client, device, last_check):
    same_device = DeviceClient(create_client(max_records_per_journal=1), device.credential)

    assert same_device.put_record("checks", last_check | {"updatedAt": LATER}).status_code == 200


def test_refused_batch_stores_nothing(device, plant):
    device.push_batch([build_plant()], [build_check(plant), build_check(plant)])

    assert device.get_changes()["plants"] == [plant]


def test_refused_batch_uses_none_of_the_limit(device):
    device.push_batch([build_plant() for _ in range(4)])

    assert device.push_batch([build_plant() for _ in range(3)]).status_code == 200


def test_repeated_record_counts_once(device, plant):
    device.push_batch([plant, plant | {"updatedAt": LATER}])

    assert device.push_batch([build_plant(), build_plant()]).status_code == 200


def test_limit_applies_to_each_journal_separately(device, last_check):
    assert DeviceClient(device.client).put_record("plants", build_plant()).status_code == 200
