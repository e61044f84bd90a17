from collections.abc import Iterator
from datetime import UTC, datetime, time

from sqlalchemy import ColumnElement, tuple_

from tereno.core.bulk import is_any_of
from tereno.core.callers import Caller
from tereno.core.cursors import Cursor
from tereno.core.database import Database
from tereno.core.schemas import Timestamp
from tereno.core.search import contains_all_words
from tereno.core.visibility import is_record_visible
from tereno.models.records import RecordRow
from tereno.records.barcodes import list_code_candidates
from tereno.records.queries import SELECT_RECORDS, parse_records
from tereno.records.schemas import RecordFilter, RecordPage


class RecordCursor(Cursor):
    updated_at: Timestamp
    id: str


async def list_records(
    database: Database,
    user: Caller,
    record_filter: RecordFilter,
    *,
    server_host: str | None,
    agenda_id: str | None = None,
) -> RecordPage:
    """Return one page of the visible records, the most recently changed first."""
    statement = (
        SELECT_RECORDS.where(is_record_visible(user), *build_conditions(record_filter, server_host))
        .order_by(RecordRow.updated_at.desc(), RecordRow.id.desc())
        .limit(record_filter.limit + 1)
    )
    if agenda_id:
        statement = statement.where(RecordRow.agenda_id == agenda_id)
    async with database.read_engine.connect() as connection:
        rows = (await connection.execute(statement)).all()
    records = parse_records(rows[: record_filter.limit])
    if len(rows) == len(records):
        return RecordPage(records=records, cursor=None, has_more=False)
    cursor = RecordCursor(updated_at=records[-1].updated_at, id=records[-1].id)
    return RecordPage(records=records, cursor=cursor.encode(), has_more=True)


def build_conditions(
    record_filter: RecordFilter, server_host: str | None
) -> Iterator[ColumnElement[bool]]:
    yield contains_all_words(RecordRow.search_text, record_filter.q)
    if record_filter.code is not None:
        candidates = list_code_candidates(record_filter.code, server_host)
        yield RecordRow.barcode.in_(candidates) | RecordRow.key.in_(candidates)
    if statuses := [status for status in record_filter.status if status]:
        yield is_any_of(RecordRow.status, statuses)
    if owner_ids := [owner_id for owner_id in record_filter.owner if owner_id]:
        yield RecordRow.owner_id.in_(owner_ids)
    if day := record_filter.date:
        yield RecordRow.updated_at.between(
            datetime.combine(day, time.min, UTC), datetime.combine(day, time.max, UTC)
        )
    if record_filter.date_from:
        yield RecordRow.updated_at >= record_filter.date_from
    if record_filter.date_to:
        yield RecordRow.updated_at < record_filter.date_to
    if record_filter.cursor:
        cursor = RecordCursor.decode(record_filter.cursor)
        yield tuple_(RecordRow.updated_at, RecordRow.id) < (cursor.updated_at, cursor.id)
