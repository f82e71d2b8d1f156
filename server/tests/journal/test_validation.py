import itertools

import pytest

from tests.support.factories import build_care_note, build_check, build_plant

TEXT_FIELDS = [
    ("plants", "name", 60),
    ("plants", "species", 80),
    ("plants", "locationLabel", 60),
    ("checks", "note", 500),
    ("care-notes", "text", 1000),
]


@pytest.fixture
def put_field(device, plant):
    """Put a new record of `resource` in which one field has `value`."""

    def put_record(resource, field_name, value):
        records = {
            "plants": build_plant(),
            "checks": build_check(plant),
            "care-notes": build_care_note(plant),
        }
        return device.put_record(resource, records[resource] | {field_name: value})

    return put_record


@pytest.mark.parametrize(("resource", "field_name", "max_length"), TEXT_FIELDS)
def test_length_is_counted_in_code_points(put_field, resource, field_name, max_length):
    text = "🌿" * max_length

    assert put_field(resource, field_name, text).json()[field_name] == text


@pytest.mark.parametrize(("resource", "field_name", "max_length"), TEXT_FIELDS)
def test_text_above_the_length_limit_is_rejected(put_field, resource, field_name, max_length):
    assert put_field(resource, field_name, "a" * (max_length + 1)).status_code == 422


@pytest.mark.parametrize(("resource", "field_name"), [field[:2] for field in TEXT_FIELDS])
@pytest.mark.parametrize("text", ["a\0b", "a\ud83c"], ids=["NUL", "lone surrogate"])
def test_text_that_postgresql_cannot_store_is_rejected(put_field, resource, field_name, text):
    assert put_field(resource, field_name, text).status_code == 422


@pytest.mark.parametrize(("resource", "field_name"), [("plants", "name"), ("care-notes", "text")])
def test_required_text_must_not_be_empty(put_field, resource, field_name):
    assert put_field(resource, field_name, "").status_code == 422


@pytest.mark.parametrize(
    "text",
    [
        "バジル ريحان तुलसी",
        "👩\u200d🌾 🇩🇰 e\u0301",
        '\'; DROP TABLE plants; -- "%s" $1 \\',
        '{"a",NULL}',
        "NULL",
        "first\r\nsecond\n\tthird\u2028",
        "\x01\x1b\x7f\u202e\ufeff\uffff",
        "   ",
    ],
)
def test_text_is_returned_unchanged(put_field, text):
    assert put_field("care-notes", "text", text).json()["text"] == text


@pytest.mark.parametrize(
    ("sent", "expected"),
    [
        ("2026-05-02T00:30:00+02:00", "2026-05-01T22:30:00.000Z"),
        ("2026-05-02T08:00:00.123999Z", "2026-05-02T08:00:00.123Z"),
        ("1970-01-01T00:00:00.000Z", "1970-01-01T00:00:00.000Z"),
        ("9000-12-31T23:59:59.999Z", "9000-12-31T23:59:59.999Z"),
    ],
)
def test_time_is_returned_in_utc_to_the_millisecond(put_field, sent, expected):
    assert put_field("checks", "checkedAt", sent).json()["checkedAt"] == expected


@pytest.mark.parametrize(
    "timestamp",
    [
        "2026-05-02T08:00:00",
        "2026-05-02",
        "2026-02-30T08:00:00Z",
        "1969-12-31T23:59:59.999Z",
        "9001-01-01T00:00:00Z",
        "0001-01-01T00:00:00+14:00",
        "1777708800",
        1777708800,
        None,
    ],
)
def test_invalid_time_is_rejected(put_field, timestamp):
    assert put_field("plants", "updatedAt", timestamp).status_code == 422


@pytest.mark.parametrize("severity", [-1, 4, 0.5, "0", False, None])
def test_severity_must_be_an_integer_from_0_to_3(put_field, severity):
    assert put_field("checks", "leaf1", severity).status_code == 422


@pytest.mark.parametrize(
    ("leaves", "expected"),
    [((0, 2, 1), (2, 0.33)), ((3, 0, 3), (3, 0.67)), ((1, 1, 1), (1, 1)), ((0, 0, 1), (1, 0.33))],
)
def test_only_the_roll_up_of_the_leaves_is_accepted(device, plant, leaves, expected):
    check = build_check(plant, leaf1=leaves[0], leaf2=leaves[1], leaf3=leaves[2])

    accepted = [
        (status, confidence)
        for status, confidence in itertools.product(range(4), [0.33, 1 / 3, 0.67, 1])
        if device.put_record(
            "checks", check | {"status": status, "confidence": confidence}
        ).is_success
    ]

    assert accepted == [expected]


def test_validation_error_names_the_field_and_omits_its_value(put_field):
    assert put_field("plants", "name", "a" * 61).json()["detail"] == [
        {
            "type": "string_too_long",
            "loc": ["body", "name"],
            "msg": "String should have at most 60 characters",
        }
    ]
