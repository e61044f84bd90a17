from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tereno.core.events import Event, log_event
from tereno.core.rights import TASKS_ACT, require_right
from tereno.mail.settings import MailSettings
from tereno.models.agendas import AgendaRow
from tereno.models.records import RecordRow
from tereno.models.tasks import WorkflowTaskRow
from tereno.records.changes import apply_record_change
from tereno.records.errors import VersionConflictError
from tereno.records.schemas import ChangeResult
from tereno.tasks.notifications import enqueue_forwarded_task_mail
from tereno.tasks.queries import can_user_act_on_record
from tereno.tasks.schemas import TaskActionRequest


async def apply_task_action(
    session: AsyncSession,
    user: Caller,
    action: TaskActionRequest,
    mail_settings: MailSettings,
    *,
    task_id: str,
) -> ChangeResult:
    # Only the immutable record_id is read before the change counter is locked.
    record_id = await session.scalar(
        select(WorkflowTaskRow.record_id).where(WorkflowTaskRow.id == task_id)
    )
    if record_id is None:
        raise NotFoundError(f"Task {task_id!r} does not exist.")

    async def store_decision(record: RecordRow, _agenda: AgendaRow) -> None:
        task = await session.get_one(WorkflowTaskRow, task_id)
        require_assignee(user, task)
        require_open_task(task)
        await validate_action(session, task, action)
        if record.version != action.record_version:
            raise VersionConflictError(record.id, record.version, action.record_version)
        close_task(task, action)
        new_task_id = None
        if task.target_user_id:
            new_task_id = open_forwarded_task(session, task, assignee_id=task.target_user_id)
            await enqueue_forwarded_task_mail(
                session, mail_settings, user, task_id=new_task_id, comment=task.comment
            )
        await log_event(session, build_task_event(task, record, new_task_id=new_task_id))

    return await apply_record_change(
        session, user, change_id=action.id, record_id=record_id, apply_change=store_decision
    )


def require_assignee(user: Caller, task: WorkflowTaskRow) -> None:
    require_right(user, TASKS_ACT)
    if task.assignee_id != user.id:
        raise ForbiddenError(f"Task {task.id!r} is assigned to another user.")


def require_open_task(task: WorkflowTaskRow) -> None:
    if task.state == "withdrawn":
        raise ConflictError("task_withdrawn", f"Task {task.id!r} was withdrawn.")
    if task.state != "open":
        raise ConflictError("task_already_acted", f"Task {task.id!r} is already {task.state}.")


async def validate_action(
    session: AsyncSession, task: WorkflowTaskRow, action: TaskActionRequest
) -> None:
    if action.state == "rejected" and not action.comment:
        raise InvalidInputError("State 'rejected' requires a comment.", {"comment": "required"})
    if action.state == "forwarded":
        await validate_forward_target(session, task, action.target_user_id)


async def validate_forward_target(
    session: AsyncSession, task: WorkflowTaskRow, target_user_id: str | None
) -> None:
    if target_user_id is None:
        raise InvalidInputError(
            "State 'forwarded' requires a targetUserId.", {"targetUserId": "required"}
        )
    can_act = await can_user_act_on_record(
        session, user_id=target_user_id, record_id=task.record_id
    )
    if not can_act or target_user_id == task.assignee_id:
        raise InvalidInputError(
            f"targetUserId {target_user_id!r} must be another active user who may see record "
            f"{task.record_id!r} and has the right {TASKS_ACT!r}.",
            code="target_not_eligible",
        )


def close_task(task: WorkflowTaskRow, action: TaskActionRequest) -> None:
    task.state = action.state
    task.comment = action.comment or None
    task.target_user_id = action.target_user_id if action.state == "forwarded" else None
    task.acted_at = datetime.now(UTC)


def open_forwarded_task(session: AsyncSession, task: WorkflowTaskRow, *, assignee_id: str) -> str:
    new_task = WorkflowTaskRow(
        id=str(uuid4()),
        record_id=task.record_id,
        assignee_id=assignee_id,
        step=task.step,
        due_at=task.due_at,
        state="open",
        created_at=task.acted_at,
    )
    session.add(new_task)
    return new_task.id


def build_task_event(task: WorkflowTaskRow, record: RecordRow, *, new_task_id: str | None) -> Event:
    return Event(
        type=f"task.{task.state}",
        user_id=task.assignee_id,
        entity_id=task.id,
        record_id=record.id,
        old_values={"state": "open"},
        new_values={
            "state": task.state,
            "comment": task.comment,
            "targetUserId": task.target_user_id,
            "newTaskId": new_task_id,
            "recordVersion": record.version,
        },
    )
