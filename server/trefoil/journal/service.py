"""The rules for storing and paging a journal. A writer holds the device's row lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.auth.models import Device
from trefoil.errors import UnknownPlantError
from trefoil.journal import repository
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.journal.repository import RowT
from trefoil.journal.schemas import (
    CareNoteRecord,
    ChangePage,
    CheckInput,
    JournalRecord,
    PlantRecord,
    RecordBatch,
)


def select_newest_versions(records: Sequence[JournalRecord]) -> dict[UUID, JournalRecord]:
    """Keep the newest record of each id, and the first on a tie, as successive writes would."""
    newest_by_id: dict[UUID, JournalRecord] = {}
    for record in records:
        if record.updated_at > newest_by_id.setdefault(record.id, record).updated_at:
            newest_by_id[record.id] = record
    return newest_by_id


async def store_records(
    session: AsyncSession, device: Device, model: type[RowT], records: Sequence[JournalRecord]
) -> Sequence[RowT]:
    """Store the records that are newer, and return the stored versions of the others."""
    records_by_id = select_newest_versions(records)
    stored_rows = await repository.list_rows_by_id(session, model, device.id, records_by_id)
    stored_by_id = {row.id: row for row in stored_rows}
    rows = [
        record.model_dump() | {"device_id": device.id, "revision": revision}
        for revision, record in enumerate(records_by_id.values(), device.revision + 1)
    ]
    device.revision += len(rows)
    for row in rows:
        stored = stored_by_id.get(row["id"])
        if isinstance(stored, Check) and row["lat"] is None and row["deleted_at"] is None:
            row.update(lat=stored.lat, lon=stored.lon)
    written_ids = await repository.upsert_newer_rows(session, model, rows)
    return [row for row in stored_rows if row.id not in written_ids]


async def store_batch(
    session: AsyncSession,
    device: Device,
    plants: Sequence[PlantRecord] = (),
    checks: Sequence[CheckInput] = (),
    care_notes: Sequence[CareNoteRecord] = (),
) -> RecordBatch:
    """Store plants before their children, and return the stored records that were not replaced."""
    kept_plants = await store_records(session, device, Plant, plants)

    parent_ids = {check.plant_id for check in checks} | {note.plant_id for note in care_notes}
    parents = await repository.list_rows_by_id(session, Plant, device.id, parent_ids)
    if len(parents) < len(parent_ids):
        raise UnknownPlantError

    return RecordBatch(
        plants=kept_plants,
        checks=await store_records(session, device, Check, checks),
        care_notes=await store_records(session, device, CareNote, care_notes),
    )


async def read_change_page(
    session: AsyncSession, device: Device, cursor: int, limit: int
) -> ChangePage:
    # One revision beyond `limit` shows whether another page follows.
    revisions = await repository.list_revisions(session, device.id, cursor, limit + 1)
    if not revisions:
        return ChangePage(plants=[], checks=[], care_notes=[], cursor=cursor, has_more=False)

    first, last = revisions[0], revisions[:limit][-1]
    plants = await repository.list_rows_by_revision(session, Plant, device.id, first, last)
    checks = await repository.list_rows_by_revision(session, Check, device.id, first, last)
    care_notes = await repository.list_rows_by_revision(session, CareNote, device.id, first, last)

    # An edit moves a plant to a later revision than its children, and the phone needs it first.
    parent_ids = {check.plant_id for check in checks} | {note.plant_id for note in care_notes}
    missing_ids = parent_ids - {plant.id for plant in plants}
    missing_plants = await repository.list_rows_by_id(session, Plant, device.id, missing_ids)

    return ChangePage(
        plants=[*plants, *missing_plants],
        checks=checks,
        care_notes=care_notes,
        cursor=last,
        has_more=len(revisions) > limit,
    )
