import math

import pytest

from tests.support.factories import LATER, build_check


@pytest.fixture
def located_check(device, plant):
    return device.put_record("checks", build_check(plant, lat=57.64911, lon=10.40744)).json()


def get_coordinates(check):
    return check["lat"], check["lon"]


@pytest.mark.parametrize(("lat", "lon"), [(57.64911, 10.40744), (0, 0), (90, 180), (-90, -180)])
def test_coordinates_are_stored_exactly(device, plant, lat, lon):
    response = device.put_record("checks", build_check(plant, lat=lat, lon=lon))

    assert get_coordinates(response.json()) == (lat, lon)


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(1, None), (None, 1), (90.1, 0), (0, -180.1), (math.nan, 0), (0, math.inf), ("1", "1")],
)
def test_invalid_coordinates_are_rejected(device, plant, lat, lon):
    assert device.put_record("checks", build_check(plant, lat=lat, lon=lon)).status_code == 422


def test_omitted_coordinates_leave_the_stored_ones(device, located_check):
    edited_check = located_check | {"updatedAt": LATER}
    del edited_check["lat"], edited_check["lon"]

    response = device.put_record("checks", edited_check)

    assert get_coordinates(response.json()) == (57.64911, 10.40744)


def test_null_coordinates_leave_the_stored_ones(device, located_check):
    edited_check = located_check | {"updatedAt": LATER, "lat": None, "lon": None}

    response = device.put_record("checks", edited_check)

    assert get_coordinates(response.json()) == (57.64911, 10.40744)


def test_tombstone_clears_the_stored_coordinates(device, located_check):
    tombstone = located_check | {"updatedAt": LATER, "deletedAt": LATER}

    assert get_coordinates(device.put_record("checks", tombstone).json()) == (None, None)


def test_tombstone_of_a_new_check_stores_no_coordinates(device, plant):
    tombstone = build_check(plant, lat=57.64911, lon=10.40744, deletedAt=LATER)

    assert get_coordinates(device.put_record("checks", tombstone).json()) == (None, None)


def test_deleting_coordinates_changes_nothing_else(device, located_check):
    response = device.send("DELETE", "/checks/coordinates")

    assert response.status_code == 204
    assert device.list_checks() == [located_check | {"lat": None, "lon": None}]
