"""The one place that writes records: edits are made in memory and stored in bulk."""

from collections.abc import Mapping
from datetime import UTC, datetime

from sqlalchemy import CTE, case, func, null, select, update

from tereno.agendas.schemas import Agenda
from tereno.core.bulk import BulkWrite, build_bulk_insert, build_row_source, execute_writes
from tereno.core.change_counter import LockedCounter
from tereno.core.database import Executor
from tereno.core.notifications import format_agenda_topic
from tereno.core.schemas import JsonObject
from tereno.models.records import RecordEditRow, RecordRow
from tereno.records.keys import KeyAllocator
from tereno.records.patches import RecordPatch, apply_patch, build_search_text
from tereno.records.queries import RECORD_COLUMN_NAMES
from tereno.records.schemas import BusinessRecord

WRITTEN_COLUMN_NAMES = [*RECORD_COLUMN_NAMES, "search_text"]


def build_bulk_update() -> CTE:
    new_rows = build_row_source("updated_records", RecordRow, WRITTEN_COLUMN_NAMES)
    new_columns = {name: column for name, column in new_rows.c.items() if name != "id"}
    reader_id = func.unnest(
        func.array_append(RecordRow.past_reader_ids + RecordRow.reader_ids, RecordRow.owner_id)
    ).column_valued()
    past_reader_ids = case(
        (RecordRow.reader_ids.is_(None) | RecordRow.past_reader_ids.is_(None), null()),
        else_=func.array(
            select(reader_id).where(reader_id.is_not(None)).distinct().scalar_subquery()
        ),
    )
    return (
        update(RecordRow)
        .where(RecordRow.id == new_rows.c.id)
        .values({**new_columns, "past_reader_ids": past_reader_ids})
        .cte("updated_records")
    )


INSERT_RECORDS = build_bulk_insert("new_records", RecordRow, WRITTEN_COLUMN_NAMES)
UPDATE_RECORDS = build_bulk_update()
INSERT_EDITS = build_bulk_insert("new_edits", RecordEditRow, RecordEditRow.__table__.c.keys())


class RecordWriter:
    """Load `agendas`, and the records to update, only after locking `counter`.

    An `author_id` of None is the main system.
    """

    def __init__(self, counter: LockedCounter, agendas: Mapping[str, Agenda]) -> None:
        self.change_sequence = counter.change_sequence
        self.min_version = counter.min_record_version
        self.agendas = agendas
        self.edited_at = datetime.now(UTC)
        self.key_allocator = KeyAllocator()
        self.created_records: list[BusinessRecord] = []
        self.updated_records: list[BusinessRecord] = []
        self.edit_rows: list[JsonObject] = []

    def create_record(
        self, record_id: str, agenda: Agenda, patch: RecordPatch, *, author_id: str | None
    ) -> BusinessRecord:
        record = BusinessRecord(
            id=record_id,
            agenda_id=agenda.id,
            key="",
            title="",
            status=agenda.default_status,
            values={},
            owner_id=author_id,
            version=self.min_version,
            updated_at=self.edited_at,
            updated_by=author_id,
            change_sequence=self.change_sequence,
        )
        apply_patch(record, agenda, patch.omit_unchanged(record))
        if record.key:
            self.key_allocator.reserve_key(agenda, record.key)
        else:
            record.key = self.key_allocator.allocate_key(agenda)
        self.created_records.append(record)
        return record

    def update_record(
        self, record: BusinessRecord, patch: RecordPatch, *, author_id: str | None
    ) -> None:
        """Apply `patch` as the next version of `record`. Call it at most once for a record."""
        agenda = self.agendas[record.agenda_id]
        apply_patch(record, agenda, patch)
        if "key" in patch.attributes:
            self.key_allocator.reserve_key(agenda, record.key)
        record.version = max(record.version + 1, self.min_version)
        record.updated_at = self.edited_at
        record.updated_by = author_id
        record.change_sequence = self.change_sequence
        self.updated_records.append(record)
        self.edit_rows.append(
            {
                "record_id": record.id,
                "version": record.version,
                "user_id": author_id,
                "edited_at": self.edited_at,
                "field_keys": patch.list_keys(),
            }
        )

    async def store_records(self, executor: Executor, *related_writes: BulkWrite) -> None:
        agenda_ids = {record.agenda_id for record in self.created_records + self.updated_records}
        await execute_writes(
            executor,
            BulkWrite(INSERT_RECORDS, self.build_rows(self.created_records)),
            BulkWrite(UPDATE_RECORDS, self.build_rows(self.updated_records)),
            BulkWrite(INSERT_EDITS, self.edit_rows),
            *related_writes,
            topics=map(format_agenda_topic, agenda_ids),
        )
        await self.key_allocator.store_numbers(executor)

    def build_rows(self, records: list[BusinessRecord]) -> list[JsonObject]:
        return [
            {name: getattr(record, name) for name in RECORD_COLUMN_NAMES}
            | {"search_text": build_search_text(record, self.agendas[record.agenda_id])}
            for record in records
        ]
