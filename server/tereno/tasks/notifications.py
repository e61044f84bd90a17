from collections.abc import Collection
from datetime import datetime, time
from itertools import groupby

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.visibility import is_record_visible
from tereno.mail.outbox import enqueue_mails
from tereno.mail.settings import MailSettings
from tereno.models.records import RecordRow
from tereno.models.tasks import WorkflowTaskRow
from tereno.models.users import UserRow
from tereno.tasks.mail_templates import (
    TaskSummary,
    build_forwarded_task_mail,
    build_new_task_mail,
    build_reminder_mail,
)


async def enqueue_new_task_mails(
    session: AsyncSession, settings: MailSettings, task_ids: Collection[str]
) -> None:
    tasks = await load_notifiable_tasks(session, WorkflowTaskRow.id.in_(task_ids))
    await enqueue_mails(session, settings, [build_new_task_mail(settings, task) for task in tasks])


async def enqueue_forwarded_task_mail(
    session: AsyncSession,
    settings: MailSettings,
    sender: Caller,
    *,
    task_id: str,
    comment: str | None,
) -> None:
    mails = [
        build_forwarded_task_mail(settings, task, sender_name=sender.display_name, comment=comment)
        for task in await load_notifiable_tasks(session, WorkflowTaskRow.id == task_id)
    ]
    await enqueue_mails(session, settings, mails)


async def enqueue_overdue_reminders(
    session: AsyncSession, settings: MailSettings, now: datetime
) -> None:
    """Enqueue one mail per user and day, with the tasks overdue at that day's reminder hour."""
    today = now.astimezone(settings.mail_time_zone).date()
    remind_at = datetime.combine(today, time(settings.mail_reminder_hour), settings.mail_time_zone)
    if now < remind_at:
        return
    tasks = await load_notifiable_tasks(session, WorkflowTaskRow.due_at < remind_at)
    mails = [
        build_reminder_mail(settings, list(assignee_tasks), today)
        for _, assignee_tasks in groupby(tasks, key=lambda task: task.assignee_id)
    ]
    await enqueue_mails(session, settings, mails)


async def load_notifiable_tasks(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[TaskSummary]:
    """Load the open tasks that match `condition` and whose active assignee may see the record."""
    rows = await session.execute(
        select(
            WorkflowTaskRow.assignee_id,
            WorkflowTaskRow.step,
            WorkflowTaskRow.due_at,
            UserRow.email.label("assignee_email"),
            RecordRow.title.label("record_title"),
            RecordRow.key.label("record_key"),
        )
        .join(RecordRow, RecordRow.id == WorkflowTaskRow.record_id)
        .join(UserRow, UserRow.id == WorkflowTaskRow.assignee_id)
        .where(condition, WorkflowTaskRow.state == "open")
        .where(UserRow.active, is_record_visible(UserRow))
        .order_by(WorkflowTaskRow.assignee_id, WorkflowTaskRow.due_at)
    )
    return [TaskSummary(**row) for row in rows.mappings()]
