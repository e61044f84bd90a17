"""Reads everything that deciding a group of pushes needs, with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.agendas.schemas import Agenda
from tereno.core.batches import InvalidItem, list_valid_items
from tereno.core.bulk import ANY_OF_IDS, bind_any_of
from tereno.core.callers import Caller
from tereno.core.idempotency import (
    SELECT_APPLIED_CHANGES,
    AppliedChange,
    ChangeKey,
    parse_applied_changes,
)
from tereno.core.visibility import is_record_readable, is_record_visible
from tereno.models.agendas import AgendaRow
from tereno.models.records import RecordEditRow, RecordRow
from tereno.models.users import UserRow
from tereno.payments.queries import find_locked_record_ids
from tereno.records.queries import SELECT_BY_IDS, parse_record_objects
from tereno.records.schemas import BusinessRecord, RecordEdit
from tereno.sync.rules import LinkTargets
from tereno.sync.schemas import RecordChange

ANY_OF_USER_IDS = bind_any_of("user_ids")
SELECT_USER_IDS = select(UserRow.id).where(UserRow.id == ANY_OF_USER_IDS)
SELECT_READER_IDS = SELECT_USER_IDS.where(is_record_readable(UserRow))
ADDRESSED_RECORDS = SELECT_BY_IDS.add_columns(
    func.array(SELECT_READER_IDS.scalar_subquery()).label("permitted_user_ids")
).cte("addressed_records")
ADDRESSED_AGENDAS = (
    select(AgendaRow.__table__)
    .where(
        AgendaRow.id.in_(select(ADDRESSED_RECORDS.c.agenda_id))
        | (AgendaRow.id == bind_any_of("agenda_ids"))
    )
    .cte("addressed_agendas")
)
# One statement, because each round trip under the change counter's lock delays all writers.
SELECT_STATE = select(
    *(
        select(func.json_agg(rows.table_valued())).scalar_subquery()
        for rows in (ADDRESSED_RECORDS, ADDRESSED_AGENDAS, SELECT_APPLIED_CHANGES.cte("replays"))
    )
)
SELECT_VISIBLE_TARGETS = (
    select(UserRow.id, RecordRow.id, RecordRow.agenda_id)
    .join_from(RecordRow, UserRow, is_record_visible(UserRow))
    .where(RecordRow.id == ANY_OF_IDS, UserRow.id == ANY_OF_USER_IDS)
)


@dataclass(frozen=True)
class PushRequest:
    user: Caller
    changes: Sequence[RecordChange | InvalidItem]

    @cached_property
    def record_ids(self) -> frozenset[str]:
        return frozenset(change.entity_id for change in list_valid_items(self.changes))


@dataclass(frozen=True)
class PushState:
    applied_changes: dict[ChangeKey, AppliedChange]
    existing_record_ids: set[str]
    # The addressed records that each user may read, deleted ones included.
    records_by_user_id: dict[str, dict[str, BusinessRecord]]
    payment_locked_record_ids: set[str]
    agendas: dict[str, Agenda]
    link_targets_by_user_id: dict[str, LinkTargets]


async def load_push_state(
    connection: AsyncConnection, requests: Sequence[PushRequest]
) -> PushState:
    user_ids = list({request.user.id for request in requests})
    changes = [change for request in requests for change in list_valid_items(request.changes)]
    payloads = [change.payload for change in changes if change.payload]
    parameters = {
        "ids": [change.entity_id for change in changes],
        "change_ids": [change.id for change in changes],
        "agenda_ids": {payload.agenda_id for payload in payloads if payload.agenda_id},
        "user_ids": user_ids,
    }
    arrays = (await connection.execute(SELECT_STATE, parameters)).one()
    record_rows, agenda_rows, applied_change_rows = (rows or [] for rows in arrays)
    records = parse_record_objects(record_rows)
    records_by_user_id: dict[str, dict[str, BusinessRecord]] = defaultdict(dict)
    for record, row in zip(records, record_rows, strict=True):
        for user_id in row["permitted_user_ids"]:
            records_by_user_id[user_id][record.id] = record
    agendas = {row["id"]: Agenda.model_validate(row) for row in agenda_rows}
    payable_ids = [
        record.id for record in records if record.payments and agendas[record.agenda_id].payable
    ]
    return PushState(
        applied_changes=parse_applied_changes(applied_change_rows),
        existing_record_ids={record.id for record in records},
        records_by_user_id=records_by_user_id,
        payment_locked_record_ids=(
            await find_locked_record_ids(connection, payable_ids) if payable_ids else set()
        ),
        agendas=agendas,
        link_targets_by_user_id=await load_link_targets(connection, user_ids, changes, agendas),
    )


async def load_link_targets(
    connection: AsyncConnection,
    user_ids: list[str],
    changes: Sequence[RecordChange],
    agendas: Mapping[str, Agenda],
) -> dict[str, LinkTargets]:
    """Return, for each of `user_ids`, what the values of `changes` may refer to."""
    existing_user_ids: set[str] = set()
    if linked_user_ids := collect_ids(changes, agendas, "user"):
        parameters = {"user_ids": list(linked_user_ids)}
        existing_user_ids.update(await connection.scalars(SELECT_USER_IDS, parameters))
    targets = {user_id: LinkTargets(existing_user_ids, {}) for user_id in user_ids}
    if record_ids := collect_ids(changes, agendas, "reference"):
        parameters = {"ids": list(record_ids), "user_ids": user_ids}
        rows = await connection.execute(SELECT_VISIBLE_TARGETS, parameters)
        for user_id, record_id, agenda_id in rows:
            targets[user_id].agenda_ids_by_record_id[record_id] = agenda_id
    return targets


def collect_ids(
    changes: Sequence[RecordChange], agendas: Mapping[str, Agenda], field_type: str
) -> set[str]:
    """Return the strings that `changes` put into fields of `field_type`."""
    field_keys = {
        field.key
        for agenda in agendas.values()
        for field in agenda.field_defs
        if field.type == field_type
    }
    payloads = [change.payload for change in changes if change.payload]
    values = (payload.values.get(key) for payload in payloads for key in field_keys)
    return {value for value in values if isinstance(value, str)}


async def load_edits_since(
    connection: AsyncConnection, base_versions: Mapping[str, int]
) -> dict[str, list[RecordEdit]]:
    """Return, by record id, the edits that followed the record's entry in `base_versions`."""
    conditions = (
        (RecordEditRow.record_id == record_id) & (RecordEditRow.version > base_version)
        for record_id, base_version in base_versions.items()
    )
    statement = (
        select(RecordEditRow.__table__).where(or_(*conditions)).order_by(RecordEditRow.version)
    )
    edits = defaultdict(list)
    for row in await connection.execute(statement):
        edits[row.record_id].append(RecordEdit.model_validate(row))
    return edits
