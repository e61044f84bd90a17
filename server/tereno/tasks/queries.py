from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.rights import TASKS_ACT
from tereno.core.visibility import is_record_visible
from tereno.models.records import RecordRow
from tereno.models.tasks import WorkflowTaskRow
from tereno.models.users import UserRow
from tereno.tasks.schemas import TaskPage, TaskQuery, WorkflowTask


async def load_task_page(session: AsyncSession, user: Caller, query: TaskQuery) -> TaskPage:
    statement = (
        select(WorkflowTaskRow)
        .join(RecordRow, RecordRow.id == WorkflowTaskRow.record_id)
        .where(WorkflowTaskRow.assignee_id == user.id, is_record_visible(user))
        .order_by(WorkflowTaskRow.id)
        .limit(query.limit + 1)
    )
    if query.state:
        statement = statement.where(WorkflowTaskRow.state == query.state)
    if query.cursor:
        statement = statement.where(WorkflowTaskRow.id > query.cursor)
    rows = (await session.scalars(statement)).all()
    tasks = [WorkflowTask.model_validate(row) for row in rows[: query.limit]]
    has_more = len(rows) > query.limit
    return TaskPage(tasks=tasks, cursor=tasks[-1].id if has_more else None, has_more=has_more)


async def can_user_act_on_record(session: AsyncSession, *, user_id: str, record_id: str) -> bool:
    rights = await session.scalar(
        select(UserRow.rights)
        .join(RecordRow, is_record_visible(UserRow))
        .where(UserRow.id == user_id, UserRow.active, RecordRow.id == record_id)
    )
    return rights is not None and TASKS_ACT in rights
