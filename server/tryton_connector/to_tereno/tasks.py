"""Tryton has no assignee, so each user who may approve a waiting record gets a task."""

from collections.abc import Iterator
from time import time_ns

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.connector import Connector
from tryton_connector.snapshot import Snapshot
from tryton_connector.state import UNCONFIRMED, compute_fingerprint
from tryton_connector.to_tereno.items import remove_other_items, send_changed_items
from tryton_connector.tryton_client import JsonObject


def format_task_key(mapping: AgendaMapping, row: JsonObject, user_id: str) -> str:
    """The key changes with the record, so that a decision holds only for what the user saw."""
    fingerprint = compute_fingerprint([row["_timestamp"], mapping.build_content(row)])
    return f"{mapping.format_record_id(row['id'])}:{user_id}:{fingerprint}"


def get_task_key(task_id: str) -> str:
    return task_id.rpartition(":")[0]


def send_tasks(connector: Connector, snapshots: list[Snapshot]) -> None:
    sent_ids = connector.state.get_fingerprints("tasks")
    ids_by_key = {get_task_key(task_id): task_id for task_id in sorted(sent_ids)}
    record_fingerprints = connector.state.get_fingerprints("records")
    # A closed task cannot be reopened, so the suffix gives a recurring key a later id.
    tasks = [
        {"id": ids_by_key.get(key) or f"{key}:{time_ns()}", **task}
        for snapshot in snapshots
        for key, task in build_tasks(snapshot)
        # A phone that still shows older content must not approve the current one.
        if record_fingerprints.get(task["recordId"], UNCONFIRMED) != UNCONFIRMED
    ]
    remove_other_items(connector, "tasks", {task["id"] for task in tasks}, build_withdrawal)
    send_changed_items(connector, "tasks", tasks)


def build_withdrawal(task_id: str) -> JsonObject:
    return {"id": task_id, "state": "withdrawn"}


def build_tasks(snapshot: Snapshot) -> Iterator[tuple[str, JsonObject]]:
    approval = snapshot.mapping.configuration.approval
    if approval is None:
        return
    for record_id, row in snapshot.rows_by_record_id.items():
        if row["state"] != approval.state:
            continue
        for user_id in snapshot.list_reader_ids(row):
            if "approve" in snapshot.access_by_user_id[user_id].buttons:
                task = {"recordId": record_id, "assigneeId": user_id, "step": approval.step}
                yield format_task_key(snapshot.mapping, row, user_id), task
