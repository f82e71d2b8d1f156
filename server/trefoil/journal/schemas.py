"""The journal's records as the API returns them. `inputs.py` has them as phones send them."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from trefoil.schemas import ApiSchema, Severity, Timestamp

# PostgreSQL cannot store NUL. Pydantic rejects lone surrogates, and counts length in code points.
UserText = Annotated[str, Field(pattern=r"^[^\u0000]*$")]


class ArchiveReason(StrEnum):
    DIED = "died"
    HARVESTED = "harvested"
    REMOVED = "removed"


class Symptom(StrEnum):
    SPOTS = "spots"
    YELLOWING = "yellowing"
    COATING = "coating"
    EDGES = "edges"
    HOLES = "holes"
    INSECTS = "insects"
    WEBBING = "webbing"
    WILTING = "wilting"


class CareNoteKind(StrEnum):
    TREATMENT = "treatment"
    PRUNING = "pruning"
    FEEDING = "feeding"
    WATERING = "watering"
    CONFLICT = "conflict"


class RecordBase(ApiSchema):
    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None


class PlantBase(RecordBase):
    name: Annotated[UserText, Field(min_length=1, max_length=60)]
    species: Annotated[UserText, Field(max_length=80)] | None
    location_label: Annotated[UserText, Field(max_length=60)] | None
    created_at: Timestamp


class CheckBase(RecordBase):
    plant_id: UUID
    leaf1: Severity
    leaf2: Severity
    leaf3: Severity
    status: Severity
    confidence: float = Field(strict=True, description="0.33, 0.67 or 1")
    checked_at: Timestamp
    note: Annotated[UserText, Field(max_length=500)] | None


class CareNoteBase(RecordBase):
    plant_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=1000)]
    created_at: Timestamp


# These are built from table rows, whose attributes have the fields' names and not their aliases.
ROW_CONFIG = ConfigDict(from_attributes=True, validate_by_alias=False, validate_by_name=True)


class PlantRecord(PlantBase):
    model_config = ROW_CONFIG

    archived_at: Timestamp | None
    archive_reason: ArchiveReason | None


class CheckRecord(CheckBase):
    model_config = ROW_CONFIG

    lat: float | None
    lon: float | None
    symptoms: list[Symptom]


class CareNoteRecord(CareNoteBase):
    model_config = ROW_CONFIG

    kind: CareNoteKind | None
    performed_at: Timestamp


class RecordBatch(ApiSchema):
    plants: list[PlantRecord]
    checks: list[CheckRecord]
    care_notes: list[CareNoteRecord]


class ChangePage(RecordBatch):
    cursor: int = Field(description="The `cursor` of the next request.")
    has_more: bool
    location_generation: int = Field(
        description="How many times `DELETE /checks/coordinates` has run for this journal."
    )
