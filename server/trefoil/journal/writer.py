"""The rules for storing records."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from trefoil.auth.dependencies import LockedDevice
from trefoil.auth.models import Device
from trefoil.dependencies import AppSettings, DatabaseSession
from trefoil.errors import RecordLimitError, UnknownPlantError
from trefoil.journal import repository
from trefoil.journal.inputs import CareNoteInput, CheckInput, PlantInput, RecordInput
from trefoil.journal.models import CareNote, Check, JournalRow, Plant
from trefoil.journal.repository import RowT

InputT = TypeVar("InputT", bound=RecordInput)


def select_newest_versions(records: Sequence[InputT]) -> dict[UUID, InputT]:
    """Keep the newest record of each id, and the first on a tie."""
    newest_by_id: dict[UUID, InputT] = {}
    for record in records:
        if record.updated_at > newest_by_id.setdefault(record.id, record).updated_at:
            newest_by_id[record.id] = record
    return newest_by_id


def build_column_values(record: RecordInput, stored_row: JournalRow | None) -> dict[str, Any]:
    if stored_row is None:
        return record.model_dump()
    return record.model_dump() | stored_row.model_dump(include=record.get_omitted_fields())


@dataclass(frozen=True)
class JournalWriter:
    """Writes the journal of `device`, whose row lock keeps every other writer out.

    Each `store` method returns the stored rows that its records did not replace.
    """

    session: AsyncSession
    device: Device
    max_record_count: int

    async def store_plants(self, plants: Sequence[PlantInput]) -> list[Plant]:
        return await self.store_records(Plant, plants)

    async def store_care_notes(self, care_notes: Sequence[CareNoteInput]) -> list[CareNote]:
        await self.require_plants({note.plant_id for note in care_notes})
        return await self.store_records(CareNote, care_notes)

    async def store_checks(self, checks: Sequence[CheckInput]) -> list[Check]:
        await self.require_plants({check.plant_id for check in checks})
        for check in checks:
            # The user has turned the location backup off since this phone turned it on.
            generation = check.location_generation
            if generation is not None and generation < self.device.location_generation:
                check.lat = check.lon = None

        kept_rows = await self.store_records(Check, checks)

        # Any version can supply a missing location, so turning the backup on edits no check.
        located_checks = {check.id: check for check in checks if check.lat is not None}
        for row in kept_rows:
            if row.lat is None and row.deleted_at is None and row.id in located_checks:
                row.lat, row.lon = located_checks[row.id].lat, located_checks[row.id].lon
                [row.revision] = self.device.allocate_revisions(1)
        return kept_rows

    async def store_records(self, model: type[RowT], records: Sequence[RecordInput]) -> list[RowT]:
        records_by_id = select_newest_versions(records)
        stored_rows = await repository.list_rows_by_id(
            self.session, model, self.device.id, records_by_id
        )
        self.count_new_records(len(records_by_id) - len(stored_rows))
        for row in stored_rows:
            if records_by_id[row.id].conflicts_with(row.updated_at):
                del records_by_id[row.id]

        rows_by_id = {row.id: row for row in stored_rows}
        revisions = self.device.allocate_revisions(len(records_by_id))
        new_rows = [
            build_column_values(record, rows_by_id.get(record.id))
            | {"device_id": self.device.id, "revision": revision}
            for record, revision in zip(records_by_id.values(), revisions, strict=True)
        ]
        written_ids = await repository.upsert_newer_rows(self.session, model, new_rows)
        return [row for row in stored_rows if row.id not in written_ids]

    async def commit_record(self, model: type[RowT], record_id: UUID) -> RowT:
        """Commit, and return the record's row as it was stored under the device's lock."""
        [row] = await repository.list_rows_by_id(self.session, model, self.device.id, [record_id])
        await self.session.commit()
        return row

    async def require_plants(self, plant_ids: set[UUID]) -> None:
        plants = await repository.list_rows_by_id(self.session, Plant, self.device.id, plant_ids)
        if len(plants) < len(plant_ids):
            raise UnknownPlantError

    def count_new_records(self, new_count: int) -> None:
        self.device.record_count += new_count
        # Edits and deletions pass even in a journal that is above a lowered limit.
        if new_count > 0 and self.device.record_count > self.max_record_count:
            raise RecordLimitError


async def create_writer(
    device: LockedDevice, session: DatabaseSession, settings: AppSettings
) -> JournalWriter:
    return JournalWriter(session, device, settings.max_records_per_journal)


CurrentWriter = Annotated[JournalWriter, Depends(create_writer)]
