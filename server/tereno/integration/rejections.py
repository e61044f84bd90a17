from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.change_counter import lock_change_counter, take_change_sequence
from tereno.core.dependencies import DatabaseSession
from tereno.core.errors import NotFoundError
from tereno.core.events import Rejection
from tereno.core.notifications import format_user_topic
from tereno.core.schemas import Id, RequestModel
from tereno.core.visibility import is_record_readable
from tereno.models.events import EventRow, RejectionRow
from tereno.models.records import RecordRow
from tereno.models.users import UserRow

router = APIRouter()


class RejectionCreate(RequestModel):
    event_id: Id
    message: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000)]


@router.post("/rejections")
async def reject_event(body: RejectionCreate, session: DatabaseSession) -> Rejection:
    """Tell an event's author that it was refused. Repeating the call changes nothing."""
    await lock_change_counter(session)
    rejection = await session.get(RejectionRow, body.event_id)
    return Rejection.model_validate(rejection or await create_rejection(session, body))


async def create_rejection(session: AsyncSession, body: RejectionCreate) -> RejectionRow:
    event = await session.get(EventRow, body.event_id)
    if event is None:
        raise NotFoundError(f"Event {body.event_id!r} does not exist.")
    # The title is disclosed only if the author may still read the record.
    record = await session.scalar(
        select(RecordRow)
        .join(UserRow, is_record_readable(UserRow))
        .where(RecordRow.id == event.record_id, UserRow.id == event.user_id)
    )
    rejection = RejectionRow(
        id=event.id,
        user_id=event.user_id,
        event_type=event.type,
        entity_id=event.entity_id,
        record_id=event.record_id,
        agenda_id=record.agenda_id if record else None,
        record_title=record.title if record else None,
        message=body.message,
        values=event.new_values,
        change_sequence=await take_change_sequence(session, [format_user_topic(event.user_id)]),
    )
    session.add(rejection)
    await session.flush()
    return rejection
