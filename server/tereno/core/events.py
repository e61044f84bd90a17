"""Appends to the event log. The caller holds the change counter's lock, so the log has no gaps."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from datetime import datetime

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.bulk import BulkWrite, build_row_source, execute_writes
from tereno.core.change_counter import select_last_sequence
from tereno.core.schemas import ApiModel, JsonObject
from tereno.models.events import EventRow


@dataclass(frozen=True, kw_only=True)
class Event:
    type: str
    user_id: str
    entity_id: str
    record_id: str | None = None
    old_values: JsonObject = field(default_factory=dict)
    new_values: JsonObject = field(default_factory=dict)


class Rejection(ApiModel):
    """`id` is the id of the refused event, and `values` is that event's `newValues`."""

    id: str
    event_type: str
    entity_id: str
    record_id: str | None
    agenda_id: str | None
    record_title: str | None
    message: str
    values: JsonObject
    created_at: datetime


LAST_EVENT_SEQUENCE = select_last_sequence(EventRow.sequence)
EVENT_COLUMNS = [event_field.name for event_field in fields(Event)]
NEW_EVENTS = build_row_source("new_events", EventRow, ["sequence", *EVENT_COLUMNS])
APPEND_EVENTS = (
    insert(EventRow)
    .from_select(
        ["sequence", *EVENT_COLUMNS],
        select(LAST_EVENT_SEQUENCE + NEW_EVENTS.c.sequence, *NEW_EVENTS.c[*EVENT_COLUMNS]),
    )
    .cte("new_events")
)


def build_event_write(events: Sequence[Event]) -> BulkWrite:
    rows = [{"sequence": offset, **vars(event)} for offset, event in enumerate(events, start=1)]
    return BulkWrite(APPEND_EVENTS, rows)


async def log_event(session: AsyncSession, event: Event) -> None:
    await execute_writes(session, build_event_write([event]))
