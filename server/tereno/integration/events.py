from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from tereno.core.batches import MAX_BATCH_SIZE
from tereno.core.cursors import Cursor
from tereno.core.dependencies import DatabaseSession
from tereno.core.schemas import ApiModel, JsonObject, SequenceNumber
from tereno.models.events import EventRow
from tereno.models.records import RecordRow
from tereno.models.sync import ChangeCounterRow

router = APIRouter()


class LoggedEvent(ApiModel):
    id: str
    sequence: int
    type: str
    user_id: str
    entity_id: str
    record_id: str | None
    agenda_id: str | None
    old_values: JsonObject
    new_values: JsonObject
    created_at: datetime


class EventPage(ApiModel):
    events: list[LoggedEvent]
    cursor: str
    has_more: bool


class EventCursor(Cursor):
    epoch: str
    sequence: SequenceNumber


@router.get("/events")
async def fetch_events(
    session: DatabaseSession,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> EventPage:
    """Return what users did after the cursor `since`, in commit order and without gaps."""
    counter = (await session.scalars(select(ChangeCounterRow))).one()
    start_sequence = get_start_sequence(since, counter)
    result = await session.execute(
        select(EventRow.__table__, RecordRow.agenda_id)
        .outerjoin(RecordRow, RecordRow.id == EventRow.record_id)
        .where(EventRow.sequence > start_sequence)
        .order_by(EventRow.sequence)
        .limit(limit + 1)
    )
    rows = result.all()
    events = [LoggedEvent.model_validate(row) for row in rows[:limit]]
    cursor = EventCursor(
        epoch=counter.epoch, sequence=events[-1].sequence if events else start_sequence
    )
    return EventPage(events=events, cursor=cursor.encode(), has_more=len(rows) > limit)


def get_start_sequence(since: str | None, counter: ChangeCounterRow) -> int:
    if not since:
        return 0
    cursor = EventCursor.decode(since)
    if cursor.epoch == counter.epoch:
        return cursor.sequence
    # A restore reuses the sequence numbers after the backup, so reading resumes at the backup.
    return min(cursor.sequence, counter.epoch_event_sequence)
