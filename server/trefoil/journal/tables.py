"""The queries that plants, checks and care notes share, each scoped to one device."""

from collections.abc import Collection, Sequence
from operator import attrgetter
from types import GenericAlias
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, BigInteger, Result, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import class_mapper
from sqlmodel import case, func

from trefoil.auth.repository import allocate_revisions
from trefoil.database import get_sqlstate
from trefoil.errors import UnknownPlantError
from trefoil.journal.models import CareNote, Check, JournalRow, Plant
from trefoil.journal.schemas import CareNoteRecord, CheckRecord, JournalRecord, PlantRecord

FOREIGN_KEY_VIOLATION = "23503"

RecordT = TypeVar("RecordT", bound=JournalRecord)


def select_newest_versions(records: Sequence[RecordT]) -> list[RecordT]:
    """Keep the newest record of each id, and the first on a tie, as successive writes would."""
    newest_by_id: dict[UUID, RecordT] = {}
    for record in records:
        if record.updated_at > newest_by_id.setdefault(record.id, record).updated_at:
            newest_by_id[record.id] = record
    return list(newest_by_id.values())


class JournalTable(Generic[RecordT]):
    """Reads and writes the rows of `model` as instances of `schema`.

    A null in one of the `retained_fields` leaves the stored value, unless it is in a tombstone.
    """

    def __init__(
        self, model: type[JournalRow], schema: type[RecordT], retained_fields: Sequence[str] = ()
    ) -> None:
        self.adapter: TypeAdapter[list[RecordT]] = TypeAdapter(GenericAlias(list, schema))
        self.field_names = list(schema.model_fields)
        self.columns = class_mapper(model).columns
        # Building a statement is a large part of a small request, so each is built once.
        device_query = (
            select(*(self.columns[name] for name in self.field_names))
            .where(self.columns.device_id == bindparam("owner_id"))
            .order_by(self.columns.revision)
        )
        self.id_query = device_query.where(
            self.columns.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
        )
        self.revision_query = device_query.where(
            self.columns.revision.between(bindparam("first"), bindparam("last"))
        )
        self.upsert_statement = self.build_upsert(model, retained_fields).returning(self.columns.id)

    def build_upsert(self, model: type[JournalRow], retained_fields: Sequence[str]) -> Insert:
        """Bind one array for each column, so that the SQL is the same for any number of rows."""
        stored = self.columns
        names = ["revision", *self.field_names]
        arrays = [bindparam(f"{name}_values", type_=ARRAY(stored[name].type)) for name in names]
        rows = func.unnest(*arrays).table_valued(*names).render_derived()
        statement = insert(model).from_select(
            ["device_id", *names], select(bindparam("owner_id", type_=BigInteger), rows)
        )
        sent = statement.excluded
        retained_values = {
            name: case((sent.deleted_at.is_(None), func.coalesce(sent[name], stored[name])))
            for name in retained_fields
        }
        return statement.on_conflict_do_update(
            index_elements=["device_id", "id"],
            set_={name: sent[name] for name in names if name != "id"} | retained_values,
            where=sent.updated_at > stored.updated_at,
        )

    async def upsert_records(
        self, connection: AsyncConnection, device_id: int, records: Sequence[RecordT]
    ) -> list[RecordT]:
        """Store the records that are newer, and return the stored versions of the others."""
        if not records:
            return []
        records = select_newest_versions(records)
        revisions = await allocate_revisions(connection, device_id, len(records))
        parameters = {
            "owner_id": device_id,
            "revision_values": list(revisions),
            **{f"{name}_values": list(map(attrgetter(name), records)) for name in self.field_names},
        }
        try:
            written_ids = await connection.scalars(self.upsert_statement, parameters)
        except IntegrityError as error:
            if get_sqlstate(error) == FOREIGN_KEY_VIOLATION:
                raise UnknownPlantError from error
            raise
        unwritten_ids = {record.id for record in records}.difference(written_ids.all())
        return await self.find_by_ids(connection, device_id, unwritten_ids)

    async def find_by_ids(
        self, connection: AsyncConnection, device_id: int, ids: Collection[UUID]
    ) -> list[RecordT]:
        if not ids:
            return []
        result = await connection.execute(self.id_query, {"owner_id": device_id, "ids": list(ids)})
        return self.validate_rows(result)

    async def find_by_revisions(
        self, connection: AsyncConnection, device_id: int, first: int, last: int
    ) -> list[RecordT]:
        result = await connection.execute(
            self.revision_query, {"owner_id": device_id, "first": first, "last": last}
        )
        return self.validate_rows(result)

    def validate_rows(self, result: Result[Any]) -> list[RecordT]:
        """Convert all rows in one call to pydantic, which is faster than one call a row."""
        rows = [dict(zip(self.field_names, row, strict=True)) for row in result.all()]
        return self.adapter.validate_python(rows, by_alias=False, by_name=True)


plant_table = JournalTable(Plant, PlantRecord)
check_table = JournalTable(Check, CheckRecord, retained_fields=("lat", "lon"))
care_note_table = JournalTable(CareNote, CareNoteRecord)
