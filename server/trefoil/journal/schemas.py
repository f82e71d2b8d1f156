from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from trefoil.schemas import ApiSchema, Severity, Timestamp

MAX_BATCH_SIZE = 500
CONFIDENCE_BY_MATCHING_LEAF_COUNT = {1: 0.33, 2: 0.67, 3: 1.0}

# PostgreSQL cannot store NUL. Pydantic rejects lone surrogates, and counts length in code points.
UserText = Annotated[str, Field(pattern=r"^[^\u0000]*$")]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True, allow_inf_nan=False)]


class JournalRecord(ApiSchema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None


class PlantRecord(JournalRecord):
    name: Annotated[UserText, Field(min_length=1, max_length=60)]
    species: Annotated[UserText, Field(max_length=80)] | None
    location_label: Annotated[UserText, Field(max_length=60)] | None
    created_at: Timestamp


class CareNoteRecord(JournalRecord):
    plant_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=1000)]
    created_at: Timestamp


class CheckRecord(JournalRecord):
    """A stored check."""

    plant_id: UUID
    leaf1: Severity
    leaf2: Severity
    leaf3: Severity
    status: Severity
    confidence: float = Field(strict=True, description="0.33, 0.67 or 1")
    checked_at: Timestamp
    lat: Latitude | None
    lon: Longitude | None
    note: Annotated[UserText, Field(max_length=500)] | None


class CheckInput(CheckRecord):
    """An uploaded check. Omitted or null coordinates leave the stored ones unchanged."""

    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def validate_roll_up(self) -> Self:
        leaves = (self.leaf1, self.leaf2, self.leaf3)
        if self.status != max(leaves):
            raise ValueError(f"status must be {max(leaves)}, the highest leaf severity")
        expected_confidence = CONFIDENCE_BY_MATCHING_LEAF_COUNT[leaves.count(self.status)]
        if self.confidence != expected_confidence:
            raise ValueError(f"confidence must be {expected_confidence} for these leaves")
        return self

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be sent together")
        if self.deleted_at is not None:
            self.lat = self.lon = None
        return self


class RecordBatchInput(ApiSchema):
    """At most 500 records in all."""

    plants: list[PlantRecord] = Field(max_length=MAX_BATCH_SIZE)
    checks: list[CheckInput] = Field(max_length=MAX_BATCH_SIZE)
    care_notes: list[CareNoteRecord] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        record_count = len(self.plants) + len(self.checks) + len(self.care_notes)
        if record_count > MAX_BATCH_SIZE:
            raise ValueError(f"batch has {record_count} records; the limit is {MAX_BATCH_SIZE}")
        return self


class RecordBatch(ApiSchema):
    plants: list[PlantRecord]
    checks: list[CheckRecord]
    care_notes: list[CareNoteRecord]


class ChangePage(RecordBatch):
    cursor: int = Field(description="The `cursor` of the next request.")
    has_more: bool
