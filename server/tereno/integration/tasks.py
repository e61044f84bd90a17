from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.batches import Batch, BatchItem, BatchResults, collect_results, list_valid_items
from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import DatabaseSession
from tereno.core.errors import InvalidInputError
from tereno.core.schemas import EmptyAsNone, Id, JsonObject, Name, Timestamp
from tereno.mail.settings import AppMailSettings
from tereno.models.records import RecordRow
from tereno.models.tasks import WorkflowTaskRow
from tereno.models.users import UserRow
from tereno.records.changes import touch_records
from tereno.tasks.notifications import enqueue_new_task_mails
from tereno.tasks.schemas import Comment, TaskState
from tereno.tasks.service import require_open_task

router = APIRouter()

REQUIRED_FIELDS = ("record_id", "assignee_id", "step")
NON_NULLABLE_FIELDS = (*REQUIRED_FIELDS, "state")


class TaskItem(BatchItem):
    record_id: Id | None = None
    assignee_id: Id | None = None
    step: Name | None = None
    due_at: EmptyAsNone[Timestamp] = None
    state: TaskState | None = None
    comment: Comment | None = None
    target_user_id: EmptyAsNone[Id] = None
    acted_at: EmptyAsNone[Timestamp] = None


@dataclass
class TaskImport:
    """The rows that a batch refers to, loaded once, and the effects of its items so far."""

    tasks_by_id: dict[str, WorkflowTaskRow]
    known_record_ids: set[str]
    known_user_ids: set[str]
    changed_record_ids: set[str] = field(default_factory=set)
    assigned_task_ids: set[str] = field(default_factory=set)


@router.put("/tasks")
async def upsert_tasks(
    batch: Batch[TaskItem], session: DatabaseSession, mail_settings: AppMailSettings
) -> BatchResults:
    """Create or change tasks. The state `withdrawn` withdraws an open task."""
    await lock_change_counter(session)
    task_import = await load_task_import(session, list_valid_items(batch.items))

    async def stage_item(item: TaskItem) -> None:
        upsert_task(task_import, item)

    results = await collect_results(batch, stage_item)
    session.add_all(task_import.tasks_by_id.values())
    await session.flush()
    await touch_records(session, task_import.changed_record_ids)
    await enqueue_new_task_mails(session, mail_settings, task_import.assigned_task_ids)
    return results


async def load_task_import(session: AsyncSession, items: Sequence[TaskItem]) -> TaskImport:
    task_ids = {item.id for item in items}
    record_ids = {item.record_id for item in items}
    user_ids = {item.assignee_id for item in items} | {item.target_user_id for item in items}
    tasks = await session.scalars(select(WorkflowTaskRow).where(WorkflowTaskRow.id.in_(task_ids)))
    records = await session.scalars(select(RecordRow.id).where(RecordRow.id.in_(record_ids)))
    users = await session.scalars(select(UserRow.id).where(UserRow.id.in_(user_ids)))
    return TaskImport({task.id: task for task in tasks}, set(records), set(users))


def upsert_task(task_import: TaskImport, item: TaskItem) -> None:
    """Apply `item` to its row in memory, or raise ApiError and change nothing."""
    require_known_references(task_import, item)
    task = task_import.tasks_by_id.get(item.id) or build_empty_task(item)
    changes = find_changes(task, item)
    if not changes:
        return
    require_open_task(task)
    if "record_id" in changes and item.id in task_import.tasks_by_id:
        raise InvalidInputError(
            f"Task {item.id!r} cannot move to another record.", {"recordId": "read_only"}
        )

    for name, value in changes.items():
        setattr(task, name, value)
    if task.state != "open" and task.acted_at is None:
        task.acted_at = datetime.now(UTC)
    task_import.tasks_by_id[task.id] = task
    task_import.changed_record_ids.add(task.record_id)
    if "assignee_id" in changes:
        task_import.assigned_task_ids.add(task.id)


def require_known_references(task_import: TaskImport, item: TaskItem) -> None:
    references = [
        ("recordId", item.record_id, task_import.known_record_ids),
        ("assigneeId", item.assignee_id, task_import.known_user_ids),
        ("targetUserId", item.target_user_id, task_import.known_user_ids),
    ]
    for name, referenced_id, known_ids in references:
        if referenced_id is not None and referenced_id not in known_ids:
            raise InvalidInputError(
                f"{name} {referenced_id!r} does not exist.", {name: "not_found"}
            )


def build_empty_task(item: TaskItem) -> WorkflowTaskRow:
    item.require_fields(*REQUIRED_FIELDS)
    return WorkflowTaskRow(id=item.id, state="open", created_at=datetime.now(UTC))


def find_changes(task: WorkflowTaskRow, item: TaskItem) -> JsonObject:
    """Return the sent fields that differ. Null in a non-nullable field counts as omitted."""
    return {
        name: value
        for name, value in item.get_sent_fields().items()
        if value != getattr(task, name) and not (value is None and name in NON_NULLABLE_FIELDS)
    }
