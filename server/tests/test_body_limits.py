import tracemalloc

import pytest

from tests.support.factories import DEFAULT_TIME, build_care_note, build_check
from trefoil.journal.schemas import Symptom

MAX_BODY_BYTES = 4 * 1024 * 1024


def post_batch(device, content):
    return device.client.post("/sync/batch", content=content, headers=device.headers)


@pytest.mark.parametrize(("size", "expected_status"), [(1024, 422), (1025, 413)])
@pytest.mark.parametrize("path", ["/auth/device", "/auth/restore"])
def test_sign_in_takes_1_kb(client, path, size, expected_status):
    assert client.post(path, content=b" " * size).status_code == expected_status


def test_body_at_the_size_limit_is_read(device):
    assert post_batch(device, b" " * MAX_BODY_BYTES).status_code == 422


@pytest.mark.parametrize("element", ["[[[[[[[[]]]]]]]]", "{}", '"ab"', "0.5", r'"\\",[]'])
def test_body_of_many_values_is_refused_with_its_cause(device, element):
    response = post_batch(device, "[" + ",".join([element] * 60_000) + "]")

    assert response.json() == {"detail": "The body has more than 25000 JSON values"}


def test_nested_arrays_are_refused_without_being_parsed(device):
    content = b"[" + b"[[[[[[[[]]]]]]]]," * 240_000 + b"[]]"
    tracemalloc.start()

    post_batch(device, content)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 5 * MAX_BODY_BYTES


def test_punctuation_in_text_is_not_counted_as_values(device, plant):
    care_notes = [build_care_note(plant, text='"[{,\\' * 200) for _ in range(500)]

    assert device.push_batch(care_notes=care_notes).status_code == 200


def test_batch_with_every_field_is_within_the_value_limit(device, plant):
    fields = {"symptoms": list(Symptom), "baseUpdatedAt": DEFAULT_TIME, "locationGeneration": 0}
    checks = [build_check(plant, lat=57.6, lon=10.4, **fields) for _ in range(500)]

    assert device.push_batch(checks=checks).status_code == 200
