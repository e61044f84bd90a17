from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.paging import load_page_by_id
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
    )
    if query.state:
        statement = statement.where(WorkflowTaskRow.state == query.state)
    rows, cursor = await load_page_by_id(session, statement, cursor=query.cursor, limit=query.limit)
    tasks = [WorkflowTask.model_validate(row) for row in rows]
    return TaskPage(tasks=tasks, cursor=cursor, has_more=cursor is not None)


async def can_user_act_on_record(session: AsyncSession, *, user_id: str, record_id: str) -> bool:
    rights = await session.scalar(
        select(UserRow.rights)
        .join(RecordRow, is_record_visible(UserRow))
        .where(UserRow.id == user_id, UserRow.active, RecordRow.id == record_id)
    )
    return rights is not None and TASKS_ACT in rights
