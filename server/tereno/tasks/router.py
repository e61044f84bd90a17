from typing import Annotated

from fastapi import APIRouter, Query

from tereno.core.dependencies import CurrentUser, DatabaseSession, PathId
from tereno.mail.settings import AppMailSettings
from tereno.records.schemas import ChangeResult
from tereno.tasks.queries import load_task_page
from tereno.tasks.schemas import TaskActionRequest, TaskPage, TaskQuery
from tereno.tasks.service import apply_task_action

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
async def fetch_tasks(
    query: Annotated[TaskQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> TaskPage:
    """List the caller's tasks on records that they may see, ordered by id."""
    return await load_task_page(session, user, query)


@router.post("/tasks/{id}/act")
async def act_on_task(
    task_id: PathId,
    action: TaskActionRequest,
    session: DatabaseSession,
    user: CurrentUser,
    mail_settings: AppMailSettings,
) -> ChangeResult:
    """Approve, reject or forward an open task whose record is still at `recordVersion`."""
    return await apply_task_action(session, user, action, mail_settings, task_id=task_id)
