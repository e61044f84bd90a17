"""Applies batches of record changes: load in bulk, decide each in memory, store in bulk."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.agendas.access import require_operation
from tereno.agendas.schemas import PAYABLE_FIELD_KEYS
from tereno.core.batches import MAX_BATCH_SIZE, InvalidItem, require_valid_item
from tereno.core.change_counter import lock_change_counter
from tereno.core.database import Database
from tereno.core.errors import ApiError, ConflictError, ForbiddenError, InvalidInputError
from tereno.core.events import Event, build_event_write
from tereno.core.idempotency import AppliedChange, ChangeKey, build_applied_change_write
from tereno.core.schemas import JsonObject
from tereno.core.visibility import RecordHiddenError, RecordNotFoundError
from tereno.records.changes import build_success
from tereno.records.errors import DuplicateRecordError, VersionConflictError
from tereno.records.patches import RecordPatch
from tereno.records.schemas import BusinessRecord, ChangeResult
from tereno.records.writer import RecordWriter
from tereno.sync.group_queue import GroupQueue
from tereno.sync.push_state import PushRequest, PushState, load_edits_since, load_push_state
from tereno.sync.rules import validate_creation, validate_update
from tereno.sync.schemas import RecordChange, RecordPayload

CREATED_EVENT_FIELDS = {"agenda_id", "key", "title", "status", "values"}

PushQueue = GroupQueue[PushRequest, list[ChangeResult]]


def create_push_queue(database: Database) -> PushQueue:
    """Group commit: the pushes of a group take the change counter's lock once."""
    return GroupQueue(partial(commit_pushes, database), can_commit_together)


def can_commit_together(request: PushRequest, group: Sequence[PushRequest]) -> bool:
    """A transaction writes a record at most once, and is no larger than one full batch."""
    change_count = sum(len(member.changes) for member in [*group, request])
    return change_count <= MAX_BATCH_SIZE and all(
        request.record_ids.isdisjoint(member.record_ids) for member in group
    )


async def commit_pushes(
    database: Database, requests: Sequence[PushRequest]
) -> list[list[ChangeResult]]:
    """Apply `requests` in one transaction. No two of them may address the same record."""
    async with database.push_engine.begin() as connection:
        counter = await lock_change_counter(connection)
        state = await load_push_state(connection, requests)
        writer = RecordWriter(counter, state.agendas)
        pushes = [Push(request, state, writer) for request in requests]
        results_by_push = [push.decide_changes() for push in pushes]
        await writer.store_records(
            connection,
            build_event_write([event for push in pushes for event in push.events]),
            build_applied_change_write(
                {key: state.applied_changes[key] for push in pushes for key in push.applied_keys}
            ),
        )
        for push, results in zip(pushes, results_by_push, strict=True):
            if push.conflict_base_versions:
                await attach_conflicting_edits(connection, results, push.conflict_base_versions)
    return results_by_push


async def attach_conflicting_edits(
    connection: AsyncConnection, results: list[ChangeResult], base_versions: dict[str, int]
) -> None:
    edits = await load_edits_since(connection, base_versions)
    for result in results:
        if result.error and result.record:
            result.edits = edits[result.record.id]


class Push:
    """The decisions on one user's batch, and the writes that follow from them."""

    def __init__(self, request: PushRequest, state: PushState, writer: RecordWriter) -> None:
        self.user = request.user
        self.changes = request.changes
        self.state = state
        self.records = state.records_by_user_id[self.user.id]
        self.link_targets = state.link_targets_by_user_id[self.user.id]
        self.writer = writer
        self.decided_record_ids: set[str] = set()
        self.events: list[Event] = []
        self.applied_keys: list[ChangeKey] = []
        self.conflict_base_versions: dict[str, int] = {}

    def decide_changes(self) -> list[ChangeResult]:
        return [self.decide_change(change) for change in self.changes]

    def decide_change(self, change: RecordChange | InvalidItem) -> ChangeResult:
        try:
            return self.apply_change_once(require_valid_item(change))
        except VersionConflictError as conflict:
            self.conflict_base_versions[conflict.record_id] = conflict.base_version
            record = self.records[conflict.record_id]
            return ChangeResult(
                id=change.id, status=conflict.status, error=conflict.body, record=record
            )
        except ApiError as error:
            return ChangeResult(id=change.id, status=error.status, error=error.body)

    def apply_change_once(self, change: RecordChange) -> ChangeResult:
        key = ChangeKey(self.user.id, change.id)
        if applied_change := self.state.applied_changes.get(key):
            applied_change.require_entity(change.entity_id)
            return build_success(applied_change, self.records.get(change.entity_id))
        if change.entity_id in self.decided_record_ids:
            raise DuplicateRecordError(change.entity_id)
        self.decided_record_ids.add(change.entity_id)
        if change.op == "create":
            previous_version = 0
            record = self.create_record(change.entity_id, change.payload or RecordPayload())
        else:
            record = self.get_record(change.entity_id)
            previous_version = record.version
            self.change_record(record, change)
        applied_change = AppliedChange(change.id, record.id, previous_version, record.version)
        self.state.applied_changes[key] = applied_change
        self.applied_keys.append(key)
        return build_success(applied_change, record)

    def get_record(self, record_id: str) -> BusinessRecord:
        if record_id not in self.state.existing_record_ids:
            raise RecordNotFoundError(record_id)
        if record_id not in self.records:
            raise RecordHiddenError(record_id)
        return self.records[record_id]

    def create_record(self, record_id: str, payload: RecordPayload) -> BusinessRecord:
        if payload.agenda_id is None:
            raise InvalidInputError("A create requires payload.agendaId.", {"agendaId": "required"})
        agenda = self.state.agendas.get(payload.agenda_id)
        if agenda is None or agenda.id not in self.user.agenda_ids:
            raise ForbiddenError(f"Agenda {payload.agenda_id!r} is not available to the user.")
        require_operation(self.user, agenda, "create")
        if record_id in self.state.existing_record_ids:
            raise ConflictError("already_exists", f"Record {record_id!r} already exists.")
        patch = RecordPatch({"title": payload.title or ""}, payload.values)
        if payload.status and payload.status != agenda.default_status:
            patch.attributes["status"] = payload.status
        validate_creation(agenda, patch, self.link_targets)
        record = self.writer.create_record(record_id, agenda, patch, author_id=self.user.id)
        self.records[record_id] = record
        self.link_targets.agenda_ids_by_record_id[record_id] = agenda.id
        new_values = record.model_dump(include=CREATED_EVENT_FIELDS, by_alias=True)
        self.add_event("record.created", record_id, {}, new_values)
        return record

    def change_record(self, record: BusinessRecord, change: RecordChange) -> None:
        require_operation(self.user, self.state.agendas[record.agenda_id], change.op)
        if change.op == "delete" and record.deleted:
            return
        if record.deleted or change.base_version != record.version:
            raise VersionConflictError(record.id, record.version, change.base_version)
        if change.op == "delete":
            self.require_no_payment(record)
            self.write_patch("record.deleted", record, RecordPatch({"deleted": True}))
        else:
            self.update_record(record, change.payload or RecordPayload())

    def update_record(self, record: BusinessRecord, payload: RecordPayload) -> None:
        sent_attributes = {"title": payload.title, "status": payload.status}
        attributes = {name: value for name, value in sent_attributes.items() if value is not None}
        patch = RecordPatch(attributes, payload.values).omit_unchanged(record)
        validate_update(self.state.agendas[record.agenda_id], patch, self.link_targets)
        if PAYABLE_FIELD_KEYS & patch.values.keys():
            self.require_no_payment(record)
        if patch:
            self.write_patch("record.updated", record, patch)

    def require_no_payment(self, record: BusinessRecord) -> None:
        if record.id in self.state.payment_locked_record_ids:
            raise ConflictError(
                "payment_in_progress",
                f"A payment of record {record.id!r} prevents deleting it or changing its amount.",
            )

    def write_patch(self, event_type: str, record: BusinessRecord, patch: RecordPatch) -> None:
        old_values = patch.build_inverse(record).to_wire()
        self.writer.update_record(record, patch, author_id=self.user.id)
        self.add_event(event_type, record.id, old_values, patch.to_wire())

    def add_event(
        self, event_type: str, record_id: str, old_values: JsonObject, new_values: JsonObject
    ) -> None:
        self.events.append(
            Event(
                type=event_type,
                user_id=self.user.id,
                entity_id=record_id,
                record_id=record_id,
                old_values=old_values,
                new_values=new_values,
            )
        )
