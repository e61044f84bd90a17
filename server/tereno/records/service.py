from datetime import UTC, datetime, time
from functools import lru_cache

from sqlalchemy import Executable, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.core.bulk import bind_any_of
from tereno.core.callers import Caller
from tereno.core.cursors import Cursor
from tereno.core.schemas import Timestamp
from tereno.core.search import list_word_patterns
from tereno.core.visibility import READER_PARAMETERS, bind_reader, is_record_visible
from tereno.models.records import RecordRow
from tereno.records.barcodes import list_code_candidates
from tereno.records.queries import SELECT_RECORDS, parse_records
from tereno.records.schemas import RecordFilter, RecordPage

ANY_OF_CODES = bind_any_of("codes")
CONDITIONS_BY_PARAMETER = {
    "agenda_id": RecordRow.agenda_id == bindparam("agenda_id"),
    "codes": (RecordRow.barcode == ANY_OF_CODES) | (RecordRow.key == ANY_OF_CODES),
    "statuses": RecordRow.status == bind_any_of("statuses"),
    "owner_ids": RecordRow.owner_id == bind_any_of("owner_ids"),
    "day_start": RecordRow.updated_at.between(bindparam("day_start"), bindparam("day_end")),
    "date_from": RecordRow.updated_at >= bindparam("date_from"),
    "date_to": RecordRow.updated_at < bindparam("date_to"),
    "cursor_id": tuple_(RecordRow.updated_at, RecordRow.id)
    < tuple_(bindparam("cursor_updated_at"), bindparam("cursor_id")),
}


class RecordCursor(Cursor):
    updated_at: Timestamp
    id: str


async def list_records(
    connection: AsyncConnection,
    user: Caller,
    record_filter: RecordFilter,
    *,
    server_host: str | None,
    agenda_id: str | None,
) -> RecordPage:
    """Return one page of the visible records, the most recently changed first."""
    filters = bind_filters(record_filter, server_host=server_host, agenda_id=agenda_id)
    patterns = {
        f"word_{index}": pattern
        for index, pattern in enumerate(list_word_patterns(record_filter.q))
    }
    statement = build_list_statement(tuple(filters), tuple(patterns))
    parameters = {**filters, **patterns, **bind_reader(user), "limit": record_filter.limit + 1}
    rows = (await connection.execute(statement, parameters)).all()
    records = parse_records(rows[: record_filter.limit])
    if len(rows) == len(records):
        return RecordPage(records=records, cursor=None, has_more=False)
    cursor = RecordCursor(updated_at=records[-1].updated_at, id=records[-1].id)
    return RecordPage(records=records, cursor=cursor.encode(), has_more=True)


def bind_filters(
    record_filter: RecordFilter, *, server_host: str | None, agenda_id: str | None
) -> dict[str, object]:
    """Return the parameters of those `CONDITIONS_BY_PARAMETER` that apply."""
    parameters: dict[str, object] = {
        "agenda_id": agenda_id,
        "statuses": [status for status in record_filter.status if status],
        "owner_ids": [owner_id for owner_id in record_filter.owner if owner_id],
        "date_from": record_filter.date_from,
        "date_to": record_filter.date_to,
    }
    parameters = {name: value for name, value in parameters.items() if value}
    if record_filter.code is not None:
        parameters["codes"] = list_code_candidates(record_filter.code, server_host)
    if day := record_filter.date:
        parameters["day_start"] = datetime.combine(day, time.min, UTC)
        parameters["day_end"] = datetime.combine(day, time.max, UTC)
    if record_filter.cursor:
        cursor = RecordCursor.decode(record_filter.cursor)
        parameters |= {"cursor_updated_at": cursor.updated_at, "cursor_id": cursor.id}
    return parameters


# Building a statement takes longer than PostgreSQL takes to run it.
@lru_cache(maxsize=256)
def build_list_statement(
    filter_names: tuple[str, ...], pattern_names: tuple[str, ...]
) -> Executable:
    return (
        SELECT_RECORDS.where(
            is_record_visible(READER_PARAMETERS),
            *(
                condition
                for name, condition in CONDITIONS_BY_PARAMETER.items()
                if name in filter_names
            ),
            *(RecordRow.search_text.like(bindparam(name)) for name in pattern_names),
        )
        .order_by(RecordRow.updated_at.desc(), RecordRow.id.desc())
        .limit(bindparam("limit"))
    )
