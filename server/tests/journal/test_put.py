import pytest

from tests.support.factories import (
    EARLIER,
    LATER,
    build_care_note,
    build_check,
    build_plant,
    generate_id,
)


@pytest.fixture(params=["plants", "checks", "care-notes"])
def resource(request):
    return request.param


@pytest.fixture
def record(resource, plant):
    return {
        "plants": build_plant(),
        "checks": build_check(plant),
        "care-notes": build_care_note(plant),
    }[resource]


@pytest.fixture
def edited_record(resource, record):
    text_field = {"plants": "name", "checks": "note", "care-notes": "text"}[resource]
    return record | {text_field: "Edited"}


def test_new_record_is_returned_as_sent(device, resource, record):
    response = device.put_record(resource, record)

    assert (response.status_code, response.json()) == (200, record)


def test_newer_record_replaces_the_stored_one(device, resource, record, edited_record):
    device.put_record(resource, record)
    newer_record = edited_record | {"updatedAt": "2026-05-02T08:00:00.001Z"}

    assert device.put_record(resource, newer_record).json() == newer_record


def test_older_record_leaves_the_stored_one(device, resource, record, edited_record):
    device.put_record(resource, record)

    assert device.put_record(resource, edited_record | {"updatedAt": EARLIER}).json() == record


def test_equal_updated_at_leaves_the_stored_one(device, resource, record, edited_record):
    device.put_record(resource, record)

    assert device.put_record(resource, edited_record).json() == record


def test_tombstone_is_stored(device, resource, record):
    device.put_record(resource, record)
    tombstone = record | {"updatedAt": LATER, "deletedAt": LATER}

    assert device.put_record(resource, tombstone).json()["deletedAt"] == LATER


def test_later_edit_undoes_a_deletion(device, resource, record):
    device.put_record(resource, record | {"updatedAt": EARLIER, "deletedAt": EARLIER})

    assert device.put_record(resource, record).json()["deletedAt"] is None


def test_unknown_fields_are_ignored(device, resource, record):
    extra_fields = {"geohash": "u4pruyd", "photo": "leaf.jpg", "deviceId": 1, "revision": 1}

    assert device.put_record(resource, record | extra_fields).json() == record


def test_body_id_must_equal_the_path_id(device, resource, record):
    assert device.send("PUT", f"/{resource}/{generate_id()}", record).status_code == 422


def test_check_of_an_unknown_plant_is_a_conflict(device):
    assert device.put_record("checks", build_check(build_plant())).status_code == 409


def test_care_note_of_an_unknown_plant_is_a_conflict(device):
    assert device.put_record("care-notes", build_care_note(build_plant())).status_code == 409


def test_check_of_a_deleted_plant_is_stored(device):
    plant = device.put_record("plants", build_plant(deletedAt=LATER)).json()

    assert device.put_record("checks", build_check(plant)).status_code == 200
