from sqlalchemy import BigInteger, CompoundSelect, Integer, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, select, union_all, update

from trefoil.auth.repository import allocate_revisions
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.journal.schemas import ChangePage, RecordBatch, RecordBatchInput
from trefoil.journal.tables import care_note_table, check_table, plant_table


async def store_batch(
    connection: AsyncConnection, device_id: int, batch: RecordBatchInput
) -> RecordBatch:
    """Store plants before their children, and return the stored records that were not replaced."""
    return RecordBatch(
        plants=await plant_table.upsert_records(connection, device_id, batch.plants),
        checks=await check_table.upsert_records(connection, device_id, batch.checks),
        care_notes=await care_note_table.upsert_records(connection, device_id, batch.care_notes),
    )


async def clear_coordinates(connection: AsyncConnection, device_id: int) -> None:
    # This only locks the device. The checks keep their revisions, because a phone never clears a
    # location on a pull, and would download them all again for nothing.
    await allocate_revisions(connection, device_id, 0)
    await connection.execute(
        update(Check)
        .where(col(Check.device_id) == device_id, col(Check.lat).is_not(None))
        .values(lat=None, lon=None)
    )


def build_revision_query() -> CompoundSelect[tuple[int]]:
    """Select the device's first `limit` revisions after `cursor`, across the three tables."""
    device_id, cursor = (
        bindparam("device_id", type_=BigInteger),
        bindparam("cursor", type_=BigInteger),
    )
    limit = bindparam("limit", type_=Integer)
    queries = [
        select(model.revision)
        .where(model.device_id == device_id, model.revision > cursor)
        .order_by(col(model.revision))
        .limit(limit)
        for model in (Plant, Check, CareNote)
    ]
    return union_all(*queries).order_by("revision").limit(limit)


REVISION_QUERY = build_revision_query()


async def read_change_page(
    connection: AsyncConnection, device_id: int, cursor: int, limit: int
) -> ChangePage:
    # One revision beyond `limit` shows whether another page follows.
    parameters = {"device_id": device_id, "cursor": cursor, "limit": limit + 1}
    revisions = (await connection.scalars(REVISION_QUERY, parameters)).all()
    if not revisions:
        return ChangePage(plants=[], checks=[], care_notes=[], cursor=cursor, has_more=False)

    first, last = revisions[0], revisions[:limit][-1]
    plants = await plant_table.find_by_revisions(connection, device_id, first, last)
    checks = await check_table.find_by_revisions(connection, device_id, first, last)
    care_notes = await care_note_table.find_by_revisions(connection, device_id, first, last)

    # An edit moves a plant to a later revision than its children, and the phone needs it first.
    parent_ids = {check.plant_id for check in checks} | {note.plant_id for note in care_notes}
    missing_ids = parent_ids - {plant.id for plant in plants}
    plants += await plant_table.find_by_ids(connection, device_id, missing_ids)

    return ChangePage(
        plants=plants,
        checks=checks,
        care_notes=care_notes,
        cursor=last,
        has_more=len(revisions) > limit,
    )
