from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from trefoil.auth.dependencies import CurrentDevice, LockedDevice
from trefoil.dependencies import DatabaseSession, begin_snapshot
from trefoil.errors import InvalidFieldError, InvalidTokenError, UnknownPlantError, describe_errors
from trefoil.journal import repository, service
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.journal.schemas import (
    MAX_BATCH_SIZE,
    CareNoteRecord,
    ChangePage,
    CheckInput,
    CheckRecord,
    PlantRecord,
    RecordBatch,
    RecordBatchInput,
)

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_CURSOR = 2**53 - 1

router = APIRouter(tags=["journal"], responses=describe_errors(InvalidTokenError))


def validate_path_id(path_id: UUID, body_id: UUID) -> None:
    if body_id != path_id:
        raise InvalidFieldError("id", "id must equal the id in the path")


@router.put("/plants/{id}", response_model=PlantRecord)
async def put_plant(
    id: UUID, plant: PlantRecord, device: LockedDevice, session: DatabaseSession
) -> Plant:
    """Store the plant if its `updatedAt` is newer, and return the stored version."""
    validate_path_id(id, plant.id)
    await service.store_batch(session, device, plants=[plant])
    [stored_plant] = await repository.list_rows_by_id(session, Plant, device.id, [id])
    await session.commit()
    return stored_plant


@router.put(
    "/checks/{id}", response_model=CheckRecord, responses=describe_errors(UnknownPlantError)
)
async def put_check(
    id: UUID, check: CheckInput, device: LockedDevice, session: DatabaseSession
) -> Check:
    """Store the check if its `updatedAt` is newer, and return the stored version."""
    validate_path_id(id, check.id)
    await service.store_batch(session, device, checks=[check])
    [stored_check] = await repository.list_rows_by_id(session, Check, device.id, [id])
    await session.commit()
    return stored_check


@router.put(
    "/care-notes/{id}", response_model=CareNoteRecord, responses=describe_errors(UnknownPlantError)
)
async def put_care_note(
    id: UUID, care_note: CareNoteRecord, device: LockedDevice, session: DatabaseSession
) -> CareNote:
    """Store the care note if its `updatedAt` is newer, and return the stored version."""
    validate_path_id(id, care_note.id)
    await service.store_batch(session, device, care_notes=[care_note])
    [stored_note] = await repository.list_rows_by_id(session, CareNote, device.id, [id])
    await session.commit()
    return stored_note


@router.delete("/checks/coordinates", status_code=status.HTTP_204_NO_CONTENT)
async def delete_check_coordinates(device: LockedDevice, session: DatabaseSession) -> None:
    """Remove `lat` and `lon` from every check of the device."""
    await repository.clear_coordinates(session, device.id)
    await session.commit()


@router.post("/sync/batch", responses=describe_errors(UnknownPlantError))
async def push_batch(
    batch: RecordBatchInput, device: LockedDevice, session: DatabaseSession
) -> RecordBatch:
    """Store the records in one transaction. Return the stored ones that they did not replace."""
    kept_records = await service.store_batch(
        session, device, batch.plants, batch.checks, batch.care_notes
    )
    await session.commit()
    return kept_records


@router.get("/sync/changes", dependencies=[Depends(begin_snapshot)])
async def get_changes(
    device: CurrentDevice,
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> ChangePage:
    """Return up to `limit` records written after `cursor`, plus the plant of each child."""
    return await service.read_change_page(session, device, cursor, limit)
