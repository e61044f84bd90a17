from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from tereno.core.schemas import ApiModel, EmptyAsNone, Id, RequestModel, Version

MAX_COMMENT_LENGTH = 2000

TaskState = Literal["open", "approved", "rejected", "forwarded", "withdrawn"]
Comment = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH)]


class WorkflowTask(ApiModel):
    id: str
    record_id: str
    assignee_id: str
    step: str
    due_at: datetime | None
    state: TaskState
    comment: str | None
    target_user_id: str | None
    acted_at: datetime | None
    created_at: datetime


class TaskQuery(RequestModel):
    state: EmptyAsNone[TaskState] = None
    cursor: str | None = None
    limit: int = Field(default=100, ge=1, le=500)


class TaskPage(ApiModel):
    tasks: list[WorkflowTask]
    cursor: str | None
    has_more: bool


class TaskActionRequest(RequestModel):
    id: Id
    state: Literal["approved", "rejected", "forwarded"]
    comment: Comment | None = None
    target_user_id: Id | None = None
    record_version: Version
