from sqlalchemy.ext.asyncio import AsyncSession

from tereno.actions.schemas import AgendaActionRequest
from tereno.agendas.schemas import Agenda, AgendaAction
from tereno.core.callers import Caller
from tereno.core.errors import ConflictError, InvalidInputError
from tereno.core.events import Event, log_event
from tereno.core.rights import format_agenda_right, require_right
from tereno.models.agendas import AgendaRow
from tereno.models.records import RecordRow
from tereno.records.changes import apply_record_change, update_record
from tereno.records.errors import VersionConflictError
from tereno.records.schemas import ChangeResult


async def apply_agenda_action(
    session: AsyncSession, user: Caller, request: AgendaActionRequest, *, record_id: str
) -> ChangeResult:
    async def execute_action(record: RecordRow, agenda: AgendaRow) -> None:
        require_right(user, format_agenda_right(agenda.id, f"action:{request.action_id}"))
        action = get_action(agenda, request.action_id)
        if record.version != request.base_version:
            raise VersionConflictError(record.id, record.version, request.base_version)
        require_allowed_status(action, record.status)
        old_status, new_status = record.status, action.to_status or record.status
        await update_record(session, record, author_id=user.id, status=new_status)
        event = Event(
            type="record.action",
            user_id=user.id,
            entity_id=record_id,
            record_id=record_id,
            old_values={"status": old_status},
            new_values={"actionId": action.id, "status": new_status},
        )
        await log_event(session, event)

    return await apply_record_change(
        session, user, change_id=request.id, record_id=record_id, apply_change=execute_action
    )


def get_action(agenda: AgendaRow, action_id: str) -> AgendaAction:
    for action in Agenda.model_validate(agenda).actions:
        if action.id == action_id:
            return action
    raise InvalidInputError(
        f"Agenda {agenda.id!r} has no action {action_id!r}.", code="action_not_available"
    )


def require_allowed_status(action: AgendaAction, status: str) -> None:
    if status not in action.from_statuses:
        raise ConflictError(
            "action_not_available",
            f"Status {status!r} is not among the fromStatuses of action {action.id!r}.",
        )
