"""The journal's records as phones send them.

An optional field keeps its stored value when it is omitted, and is cleared by null. A tombstone
is stored without the user's content, whatever it was sent with.
"""

from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, ValidationInfo, field_validator, model_validator

from trefoil.journal.schemas import (
    ArchiveReason,
    CareNoteBase,
    CareNoteKind,
    CheckBase,
    PlantBase,
    RecordBase,
    Symptom,
)
from trefoil.schemas import ApiSchema, Timestamp

MAX_BATCH_SIZE = 500
CONFIDENCE_BY_MATCHING_LEAF_COUNT = {1: 0.33, 2: 0.67, 3: 1.0}
# Fills a tombstone's required text field.
TOMBSTONE_TEXT = "Deleted"

Latitude = Annotated[float, Field(ge=-90, le=90, strict=True, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True, allow_inf_nan=False)]


class RecordInput(RecordBase):
    base_updated_at: Timestamp | None = Field(
        default=None,
        exclude=True,
        description="If present, a stored record is replaced only if this is its `updatedAt`.",
    )

    def conflicts_with(self, stored_updated_at: datetime) -> bool:
        has_base = "base_updated_at" in self.model_fields_set
        return has_base and self.base_updated_at != stored_updated_at

    def get_omitted_fields(self) -> set[str]:
        return type(self).model_fields.keys() - self.model_fields_set


class PlantInput(PlantBase, RecordInput):
    """An omitted field keeps its stored value, and null clears it."""

    archived_at: Timestamp | None = None
    archive_reason: ArchiveReason | None = None

    @model_validator(mode="after")
    def validate_archive(self) -> Self:
        sent_count = len({"archived_at", "archive_reason"} & self.model_fields_set)
        if sent_count == 1 or (self.archived_at is None) != (self.archive_reason is None):
            raise ValueError("archivedAt and archiveReason must be both set, null or omitted")
        return self

    @model_validator(mode="after")
    def clear_tombstone(self) -> Self:
        if self.deleted_at is not None:
            self.name = TOMBSTONE_TEXT
            self.species = self.location_label = self.archived_at = self.archive_reason = None
        return self


class CheckInput(CheckBase, RecordInput):
    """An omitted field keeps its stored value. Null clears `symptoms`, but keeps coordinates."""

    lat: Latitude | None = None
    lon: Longitude | None = None
    symptoms: list[Symptom] | None = Field(
        default=None, validate_default=True, max_length=len(Symptom)
    )
    location_generation: int | None = Field(
        default=None,
        ge=0,
        strict=True,
        exclude=True,
        description="If this is below the journal's generation, `lat` and `lon` are ignored.",
    )

    @field_validator("symptoms")
    @classmethod
    def validate_symptoms(cls, symptoms: list[Symptom] | None) -> list[Symptom]:
        if symptoms and len(set(symptoms)) < len(symptoms):
            raise ValueError("symptoms must not repeat a value")
        return symptoms or []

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
        return self

    @model_validator(mode="after")
    def clear_tombstone(self) -> Self:
        if self.deleted_at is not None:
            self.note = self.lat = self.lon = None
            self.symptoms = []
        return self

    def get_omitted_fields(self) -> set[str]:
        keeps_coordinates = self.lat is None and self.deleted_at is None
        return super().get_omitted_fields() | ({"lat", "lon"} if keeps_coordinates else set())


class CareNoteInput(CareNoteBase, RecordInput):
    """An omitted field keeps its stored value, and null clears it."""

    kind: CareNoteKind | None = None
    performed_at: Timestamp | None = Field(
        default=None, validate_default=True, description="Defaults to `createdAt`."
    )

    @field_validator("performed_at")
    @classmethod
    def default_to_created_at(cls, time: datetime | None, info: ValidationInfo) -> datetime | None:
        return time or info.data.get("created_at")

    @model_validator(mode="after")
    def clear_tombstone(self) -> Self:
        if self.deleted_at is not None:
            self.text, self.kind, self.performed_at = TOMBSTONE_TEXT, None, self.created_at
        return self


class RecordBatchInput(ApiSchema):
    """At most 500 records in all."""

    plants: list[PlantInput] = Field(max_length=MAX_BATCH_SIZE)
    checks: list[CheckInput] = Field(max_length=MAX_BATCH_SIZE)
    care_notes: list[CareNoteInput] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        record_count = len(self.plants) + len(self.checks) + len(self.care_notes)
        if record_count > MAX_BATCH_SIZE:
            raise ValueError(f"batch has {record_count} records; the limit is {MAX_BATCH_SIZE}")
        return self
