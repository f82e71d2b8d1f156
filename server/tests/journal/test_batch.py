import json

import pytest

from tests.support.factories import EARLIER, LATER, build_care_note, build_check, build_plant


def test_batch_stores_a_plant_with_its_children(device):
    plant = build_plant()
    check, care_note = build_check(plant), build_care_note(plant)

    device.push_batch([plant], [check], [care_note])

    page = device.get_changes()
    assert (page["plants"], page["checks"], page["careNotes"]) == ([plant], [check], [care_note])


def test_response_lists_only_the_stored_records_that_were_not_replaced(device):
    newer, equal, older = build_plant(), build_plant(), build_plant()
    device.push_batch([newer, equal, older])

    response = device.push_batch(
        [newer | {"updatedAt": EARLIER}, equal, older | {"updatedAt": LATER}, build_plant()]
    )

    assert response.json() == {"plants": [newer, equal], "checks": [], "careNotes": []}


@pytest.mark.parametrize("order", [1, -1])
def test_newer_of_two_records_with_one_id_counts(device, order):
    older = build_plant()
    newer = older | {"name": "Thai basil", "updatedAt": LATER}

    device.push_batch([older, newer][::order])

    assert device.get_changes()["plants"] == [newer]


def test_unknown_plant_rolls_back_the_whole_batch(device):
    response = device.push_batch([build_plant()], [build_check(build_plant())])

    assert response.status_code == 409
    assert device.get_changes()["plants"] == []


def test_invalid_record_rejects_the_whole_batch(device):
    response = device.push_batch([build_plant(), build_plant(name="")])

    assert response.status_code == 422
    assert device.get_changes()["plants"] == []


def test_empty_batch_is_accepted(device):
    assert device.push_batch().json() == {"plants": [], "checks": [], "careNotes": []}


@pytest.mark.parametrize(("check_count", "expected_status"), [(499, 200), (500, 422)])
def test_size_limit_applies_to_the_sum_of_the_lists(device, check_count, expected_status):
    plant = build_plant()
    checks = [build_check(plant) for _ in range(check_count)]

    assert device.push_batch([plant], checks).status_code == expected_status


def test_largest_valid_batch_fits_the_body_limit(device, plant):
    care_notes = [build_care_note(plant, text="🌿" * 1000) for _ in range(500)]
    body = json.dumps({"plants": [], "checks": [], "careNotes": care_notes}, ensure_ascii=False)

    response = device.client.post("/sync/batch", content=body, headers=device.headers)

    assert response.status_code == 200
