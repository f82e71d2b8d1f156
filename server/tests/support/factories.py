"""Valid request bodies. Keyword arguments override fields by their JSON names."""

from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

EARLIER = "2026-05-01T08:00:00.000Z"
DEFAULT_TIME = "2026-05-02T08:00:00.000Z"
LATER = "2026-05-03T08:00:00.000Z"


def generate_id() -> str:
    return str(uuid4())


def build_plant(**overrides: object) -> JsonObject:
    return {
        "id": generate_id(),
        "name": "Basil",
        "species": "Ocimum basilicum",
        "locationLabel": None,
        "archivedAt": None,
        "archiveReason": None,
        "createdAt": DEFAULT_TIME,
        "updatedAt": DEFAULT_TIME,
        "deletedAt": None,
    } | overrides


def build_check(plant: JsonObject, /, **overrides: object) -> JsonObject:
    return {
        "id": generate_id(),
        "plantId": plant["id"],
        "leaf1": 0,
        "leaf2": 2,
        "leaf3": 1,
        "status": 2,
        "confidence": 0.33,
        "checkedAt": DEFAULT_TIME,
        "lat": None,
        "lon": None,
        "note": None,
        "symptoms": [],
        "updatedAt": DEFAULT_TIME,
        "deletedAt": None,
    } | overrides


def build_care_note(plant: JsonObject, /, **overrides: object) -> JsonObject:
    return {
        "id": generate_id(),
        "plantId": plant["id"],
        "text": "Moved to the shade",
        "kind": None,
        "performedAt": DEFAULT_TIME,
        "createdAt": DEFAULT_TIME,
        "updatedAt": DEFAULT_TIME,
        "deletedAt": None,
    } | overrides


def build_signal(**overrides: object) -> JsonObject:
    today = datetime.now(UTC).date().isoformat()
    return {"id": generate_id(), "geohash5": "u4pru", "status": 2, "day": today} | overrides
