from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from trefoil.auth.dependencies import CurrentDevice, LockedDevice
from trefoil.auth.route_classes import AuthenticatedRoute
from trefoil.dependencies import DatabaseSession, begin_snapshot
from trefoil.errors import (
    BodyTimeoutError,
    InvalidFieldError,
    InvalidTokenError,
    RateLimitError,
    RecordLimitError,
    UnknownPlantError,
    describe_errors,
)
from trefoil.journal import repository
from trefoil.journal.changes import read_change_page
from trefoil.journal.inputs import (
    MAX_BATCH_SIZE,
    CareNoteInput,
    CheckInput,
    PlantInput,
    RecordBatchInput,
)
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.journal.schemas import (
    CareNoteRecord,
    ChangePage,
    CheckRecord,
    PlantRecord,
    RecordBatch,
)
from trefoil.journal.writer import CurrentWriter

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_CURSOR = 2**53 - 1

PLANT_WRITE_ERRORS = describe_errors(RecordLimitError, BodyTimeoutError, RateLimitError)
CHILD_WRITE_ERRORS = PLANT_WRITE_ERRORS | describe_errors(UnknownPlantError)

router = APIRouter(
    tags=["journal"], route_class=AuthenticatedRoute, responses=describe_errors(InvalidTokenError)
)


def validate_path_id(path_id: UUID, body_id: UUID) -> None:
    if body_id != path_id:
        raise InvalidFieldError("id", "id must equal the id in the path")


@router.put("/plants/{id}", response_model=PlantRecord, responses=PLANT_WRITE_ERRORS)
async def put_plant(id: UUID, plant: PlantInput, writer: CurrentWriter) -> Plant:
    """Store the plant if its `updatedAt` is newer, and return the stored version."""
    validate_path_id(id, plant.id)
    await writer.store_plants([plant])
    return await writer.commit_record(Plant, id)


@router.put("/checks/{id}", response_model=CheckRecord, responses=CHILD_WRITE_ERRORS)
async def put_check(id: UUID, check: CheckInput, writer: CurrentWriter) -> Check:
    """Store the check if its `updatedAt` is newer, and return the stored version.

    Its coordinates fill those that a stored live check lacks, whatever its `updatedAt`.
    """
    validate_path_id(id, check.id)
    await writer.store_checks([check])
    return await writer.commit_record(Check, id)


@router.put("/care-notes/{id}", response_model=CareNoteRecord, responses=CHILD_WRITE_ERRORS)
async def put_care_note(id: UUID, care_note: CareNoteInput, writer: CurrentWriter) -> CareNote:
    """Store the care note if its `updatedAt` is newer, and return the stored version."""
    validate_path_id(id, care_note.id)
    await writer.store_care_notes([care_note])
    return await writer.commit_record(CareNote, id)


@router.delete(
    "/checks/coordinates",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(RateLimitError),
)
async def delete_check_coordinates(device: LockedDevice, session: DatabaseSession) -> None:
    """Remove `lat` and `lon` from every check, and increment `locationGeneration`."""
    device.location_generation += 1
    await repository.clear_coordinates(session, device.id, device.revision)
    await session.commit()


@router.post("/sync/batch", responses=CHILD_WRITE_ERRORS)
async def push_batch(
    batch: RecordBatchInput, writer: CurrentWriter, session: DatabaseSession
) -> RecordBatch:
    """Store the records in one transaction. Return the stored ones that they did not replace."""
    kept_plants = await writer.store_plants(batch.plants)
    kept_checks = await writer.store_checks(batch.checks)
    kept_notes = await writer.store_care_notes(batch.care_notes)
    await session.commit()
    return RecordBatch(plants=kept_plants, checks=kept_checks, care_notes=kept_notes)


@router.get("/sync/changes", dependencies=[Depends(begin_snapshot)])
async def get_changes(
    device: CurrentDevice,
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> ChangePage:
    """Return up to `limit` records written after `cursor`, plus the plant of each child."""
    return await read_change_page(session, device, cursor, limit)
