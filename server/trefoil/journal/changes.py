"""Pages of the records that were written after a cursor."""

from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.auth.models import Device
from trefoil.journal import repository
from trefoil.journal.models import CareNote, Check, Plant
from trefoil.journal.schemas import ChangePage


async def read_change_page(
    session: AsyncSession, device: Device, cursor: int, limit: int
) -> ChangePage:
    # One revision beyond `limit` shows whether another page follows.
    revisions = await repository.list_revisions(session, device.id, cursor, limit + 1)
    page_revisions = revisions[:limit]
    plants = await repository.list_rows_by_revision(session, Plant, device.id, page_revisions)
    checks = await repository.list_rows_by_revision(session, Check, device.id, page_revisions)
    notes = await repository.list_rows_by_revision(session, CareNote, device.id, page_revisions)

    # An edit moves a plant to a later revision than its children, and the phone needs it first.
    parent_ids = {check.plant_id for check in checks} | {note.plant_id for note in notes}
    missing_ids = parent_ids - {plant.id for plant in plants}
    missing_plants = await repository.list_rows_by_id(session, Plant, device.id, missing_ids)

    return ChangePage(
        plants=[*plants, *missing_plants],
        checks=checks,
        care_notes=notes,
        cursor=max(page_revisions, default=cursor),
        has_more=len(revisions) > limit,
        location_generation=device.location_generation,
    )
