"""No request gives a 5xx. The test client raises whatever the application does not handle."""

from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from tests.support.factories import (
    DEFAULT_TIME,
    build_care_note,
    build_check,
    build_plant,
    build_signal,
    generate_id,
)

# The examples of a test share one device, so that later ones meet stored rows.
shared_device = settings(
    max_examples=50,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

texts = st.text(st.characters() | st.sampled_from("\0\ud83c\udf3f\n"))
offsets = st.sampled_from(["", "Z", "+23:59", "-23:59", "+00:00:00.000001"])
timestamps = st.builds(lambda time, offset: time.isoformat() + offset, st.datetimes(), offsets)
scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.just(10**400),
    st.floats(),
    texts,
    timestamps,
    st.dates().map(str),
    st.uuids().map(str),
)
json_values = scalars | st.recursive(
    scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=4
)

PLANT = build_plant(baseUpdatedAt=DEFAULT_TIME)
CHECK = build_check(PLANT, lat=57.6, lon=10.4, locationGeneration=0)
CARE_NOTE = build_care_note(PLANT)
REQUESTS = {
    "device": ("POST", "/auth/device", {"deviceId": generate_id()}),
    "restore": ("POST", "/auth/restore", {"deviceId": generate_id()}),
    "plant": ("PUT", f"/plants/{PLANT['id']}", PLANT),
    "check": ("PUT", f"/checks/{CHECK['id']}", CHECK),
    "care note": ("PUT", f"/care-notes/{CARE_NOTE['id']}", CARE_NOTE),
    "batch": ("POST", "/sync/batch", {"plants": [], "checks": [], "careNotes": []}),
    "signal": ("POST", "/signals", build_signal()),
}


def mutate_fields(body):
    changes = st.dictionaries(st.sampled_from(list(body)), json_values, max_size=2)
    return changes.map(lambda changed_fields: body | changed_fields)


@pytest.mark.parametrize("request_name", REQUESTS)
@shared_device
@given(data=st.data())
def test_body_with_arbitrary_fields_gives_no_5xx(device, request_name, data):
    method, path, body = REQUESTS[request_name]
    device.put_record("plants", PLANT)

    assert device.send(method, path, data.draw(mutate_fields(body))).status_code < 500


@shared_device
@given(
    st.tuples(*(st.lists(mutate_fields(body), max_size=2) for body in (PLANT, CHECK, CARE_NOTE)))
)
def test_batch_of_arbitrary_records_gives_no_5xx(device, batch):
    assert device.push_batch(*batch).status_code < 500


@shared_device
@given(st.sampled_from(list(REQUESTS)), st.binary())
@example("batch", b"[" * 100_000)
@example("plant", b"9" * 5000)
@example("device", b'{"deviceId": "\xed\xa0\xbc"}')
def test_body_of_arbitrary_bytes_is_rejected(device, request_name, content):
    method, path, _ = REQUESTS[request_name]

    response = device.client.request(method, path, content=content, headers=device.headers)

    assert response.status_code in (400, 422)


@shared_device
@given(
    st.sampled_from(["/sync/changes?cursor=", "/sync/changes?limit=", "/signals/regions?prefix="]),
    st.binary() | st.integers().map(str),
)
def test_arbitrary_query_value_gives_no_5xx(device, path, value):
    assert device.send("GET", path + quote(value)).status_code in (200, 422)


@shared_device
@given(st.binary())
def test_arbitrary_token_is_rejected(client, token):
    response = client.get("/sync/changes", headers={b"Authorization": b"Bearer " + token})

    assert response.status_code == 401
