from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from sqlalchemy.ext.asyncio import AsyncEngine

from trefoil.auth.dependencies import CurrentDeviceId
from trefoil.database import open_transaction
from trefoil.dependencies import Engine
from trefoil.errors import InvalidFieldError, InvalidTokenError, UnknownPlantError, describe_errors
from trefoil.journal import repository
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
from trefoil.journal.tables import JournalTable, RecordT, care_note_table, check_table, plant_table

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_CURSOR = 2**53 - 1

router = APIRouter(tags=["journal"], responses=describe_errors(InvalidTokenError))


async def put_record(
    table: JournalTable[RecordT],
    path_id: UUID,
    record: RecordT,
    device_id: int,
    engine: AsyncEngine,
) -> RecordT:
    if record.id != path_id:
        raise InvalidFieldError("id", "id must equal the id in the path")
    async with open_transaction(engine) as connection:
        await table.upsert_records(connection, device_id, [record])
        [stored_record] = await table.find_by_ids(connection, device_id, [record.id])
    return stored_record


@router.put("/plants/{id}")
async def put_plant(
    id: UUID, plant: PlantRecord, device_id: CurrentDeviceId, engine: Engine
) -> PlantRecord:
    """Store the plant if its `updatedAt` is newer, and return the stored version."""
    return await put_record(plant_table, id, plant, device_id, engine)


@router.put("/checks/{id}", responses=describe_errors(UnknownPlantError))
async def put_check(
    id: UUID, check: CheckInput, device_id: CurrentDeviceId, engine: Engine
) -> CheckRecord:
    """Store the check if its `updatedAt` is newer, and return the stored version."""
    return await put_record(check_table, id, check, device_id, engine)


@router.put("/care-notes/{id}", responses=describe_errors(UnknownPlantError))
async def put_care_note(
    id: UUID, care_note: CareNoteRecord, device_id: CurrentDeviceId, engine: Engine
) -> CareNoteRecord:
    """Store the care note if its `updatedAt` is newer, and return the stored version."""
    return await put_record(care_note_table, id, care_note, device_id, engine)


@router.delete("/checks/coordinates", status_code=status.HTTP_204_NO_CONTENT)
async def delete_check_coordinates(device_id: CurrentDeviceId, engine: Engine) -> None:
    """Remove `lat` and `lon` from every check of the device."""
    async with open_transaction(engine) as connection:
        await repository.clear_coordinates(connection, device_id)


@router.post("/sync/batch", responses=describe_errors(UnknownPlantError))
async def push_batch(
    batch: RecordBatchInput, device_id: CurrentDeviceId, engine: Engine
) -> RecordBatch:
    """Store the records in one transaction. Return the stored ones that they did not replace."""
    async with open_transaction(engine) as connection:
        return await repository.store_batch(connection, device_id, batch)


@router.get("/sync/changes")
async def get_changes(
    device_id: CurrentDeviceId,
    engine: Engine,
    cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> ChangePage:
    """Return up to `limit` records written after `cursor`, plus the plant of each child."""
    async with open_transaction(engine, "REPEATABLE READ") as connection:
        return await repository.read_change_page(connection, device_id, cursor, limit)
