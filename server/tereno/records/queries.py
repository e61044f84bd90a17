"""Loads records together with their children."""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.bulk import ANY_OF_IDS
from tereno.core.callers import Caller
from tereno.core.database import Executor
from tereno.core.schemas import JsonObject
from tereno.core.visibility import (
    READER_PARAMETERS,
    bind_reader,
    get_visible_record,
    is_record_readable,
)
from tereno.models.assets import AssetTransferRow
from tereno.models.attachments import AttachmentRow
from tereno.models.base import Base
from tereno.models.payments import PaymentRow
from tereno.models.records import RecordRow
from tereno.models.tasks import WorkflowTaskRow
from tereno.records.schemas import BusinessRecord

# A row of `SELECT_RECORDS`.
RecordColumns = Row[*tuple[Any, ...]]

CHILD_MODELS: dict[str, type[Base]] = {
    "tasks": WorkflowTaskRow,
    "attachments": AttachmentRow,
    "transfers": AssetTransferRow,
    "payments": PaymentRow,
}
RECORD_COLUMN_NAMES = [name for name in BusinessRecord.model_fields if name not in CHILD_MODELS]
RECORD_LIST_ADAPTER = TypeAdapter(list[BusinessRecord])


def aggregate_children(model: type[Base]) -> ColumnElement[Any]:
    """Select the record's rows in `model` as a JSON array, or NULL if it has none."""
    table = Base.metadata.tables[model.__tablename__]
    # The schema sorts them. An ORDER BY would start a sort for each record, even for no rows.
    children = func.json_agg(table.table_valued())
    return select(children).where(table.c.record_id == RecordRow.id).scalar_subquery()


# A single statement reads a record and its children in one snapshot and one round trip.
SELECT_RECORDS = select(
    *RecordRow.__table__.c[*RECORD_COLUMN_NAMES],
    *(aggregate_children(model).label(name) for name, model in CHILD_MODELS.items()),
)
SELECT_BY_IDS = SELECT_RECORDS.where(RecordRow.id == ANY_OF_IDS)
SELECT_READABLE_BY_IDS = SELECT_BY_IDS.where(is_record_readable(READER_PARAMETERS))


def parse_records(rows: Sequence[RecordColumns]) -> list[BusinessRecord]:
    names = [*RECORD_COLUMN_NAMES, *CHILD_MODELS]
    return parse_record_objects([dict(zip(names, row, strict=True)) for row in rows])


def parse_record_objects(rows: list[JsonObject]) -> list[BusinessRecord]:
    """Convert rows of `SELECT_RECORDS` that are keyed by column name. It modifies `rows`."""
    for row in rows:
        for name in CHILD_MODELS:
            # The default, an empty list, is faster than validating one.
            if row[name] is None:
                del row[name]
    return RECORD_LIST_ADAPTER.validate_python(rows)


async def find_record_rows(
    executor: Executor, record_ids: Iterable[str]
) -> Sequence[RecordColumns]:
    return (await executor.execute(SELECT_BY_IDS, {"ids": list(record_ids)})).all()


async def find_records(
    session: AsyncSession, record_ids: Iterable[str]
) -> dict[str, BusinessRecord]:
    """Return the records by id, without any check of rights."""
    rows = await find_record_rows(session, record_ids)
    return {record.id: record for record in parse_records(rows)}


async def find_readable_records(
    session: AsyncSession, user: Caller, record_ids: Iterable[str]
) -> dict[str, BusinessRecord]:
    """Return by id the records that `user` may read, deleted ones included."""
    parameters = {"ids": list(record_ids), **bind_reader(user)}
    result = await session.execute(SELECT_READABLE_BY_IDS, parameters)
    return {record.id: record for record in parse_records(result.all())}


async def load_record(session: AsyncSession, user: Caller, *, record_id: str) -> BusinessRecord:
    await get_visible_record(session, user, record_id=record_id)
    return (await find_records(session, [record_id]))[record_id]
