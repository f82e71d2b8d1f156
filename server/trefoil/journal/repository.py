"""The journal's queries. Each is scoped to one device."""

from collections.abc import Collection, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, union_all, update
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.journal.models import CareNote, Check, JournalRow, Plant

# One statement for a whole large journal would exceed the statement timeout.
MAX_ROWS_PER_UPDATE = 10_000

RowT = TypeVar("RowT", bound=JournalRow)


async def list_rows_by_id(
    session: AsyncSession, model: type[RowT], device_id: int, ids: Collection[UUID]
) -> Sequence[RowT]:
    if not ids:
        return []
    result = await session.exec(
        select(model)
        .where(model.device_id == device_id, col(model.id).in_(ids))
        .order_by(col(model.revision))
        # An upsert does not refresh the rows that the session has loaded.
        .execution_options(populate_existing=True)
    )
    return result.all()


async def list_rows_by_revision(
    session: AsyncSession, model: type[RowT], device_id: int, revisions: Sequence[int]
) -> Sequence[RowT]:
    """Return the rows from the first to the last of the ascending `revisions`."""
    if not revisions:
        return []
    result = await session.exec(
        select(model)
        .where(
            model.device_id == device_id, col(model.revision).between(revisions[0], revisions[-1])
        )
        .order_by(col(model.revision))
    )
    return result.all()


async def list_revisions(
    session: AsyncSession, device_id: int, cursor: int, limit: int
) -> Sequence[int]:
    """Return the first `limit` revisions after `cursor`, across the three tables."""
    queries = [
        select(model.revision)
        .where(model.device_id == device_id, model.revision > cursor)
        .order_by(col(model.revision))
        .limit(limit)
        for model in (Plant, Check, CareNote)
    ]
    revision = union_all(*queries).subquery().c.revision
    result = await session.exec(select(revision).order_by(revision).limit(limit))
    return result.all()


async def upsert_newer_rows(
    session: AsyncSession, model: type[JournalRow], rows: Sequence[dict[str, Any]]
) -> set[UUID]:
    """Write each row that is new or has a later `updated_at`, and return the written ids."""
    if not rows:
        return set()
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=["device_id", "id"],
        set_={column.name: column for column in statement.excluded if not column.primary_key},
        where=statement.excluded.updated_at > model.updated_at,
    )
    # Without `render_nulls`, rows that have nulls in different columns are separate statements.
    result = await session.exec(
        statement.returning(col(model.id)), params=rows, execution_options={"render_nulls": True}
    )
    return set(result.scalars())


async def clear_coordinates(session: AsyncSession, device_id: int, last_revision: int) -> None:
    """Keep the revisions: a phone never clears a location on a pull, so it needs no download."""
    for first_revision in range(1, last_revision + 1, MAX_ROWS_PER_UPDATE):
        await session.exec(
            update(Check)
            .where(
                col(Check.device_id) == device_id,
                col(Check.revision) >= first_revision,
                col(Check.revision) < first_revision + MAX_ROWS_PER_UPDATE,
                col(Check.lat).is_not(None),
            )
            .values(lat=None, lon=None)
        )
