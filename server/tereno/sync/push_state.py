"""Reads everything that deciding a batch of changes needs, with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.schemas import Agenda
from tereno.agendas.service import load_agendas
from tereno.core.bulk import is_any_of
from tereno.core.callers import Caller
from tereno.core.idempotency import AppliedChange, find_applied_changes
from tereno.core.visibility import is_record_visible
from tereno.models.records import RecordEditRow, RecordRow
from tereno.models.users import UserRow
from tereno.payments.queries import find_locked_record_ids
from tereno.records.queries import find_readable_records
from tereno.records.schemas import BusinessRecord, RecordEdit
from tereno.sync.rules import LinkTargets
from tereno.sync.schemas import RecordChange


@dataclass(frozen=True)
class PushState:
    applied_changes: dict[str, AppliedChange]
    # The addressed records that the user may read, deleted ones included.
    records: dict[str, BusinessRecord]
    hidden_record_ids: set[str]
    payment_locked_record_ids: set[str]
    agendas: dict[str, Agenda]
    link_targets: LinkTargets


async def load_push_state(
    session: AsyncSession, user: Caller, changes: Sequence[RecordChange]
) -> PushState:
    record_ids = {change.entity_id for change in changes}
    records = await find_readable_records(session, user, record_ids)
    agenda_ids = {record.agenda_id for record in records.values()} | {
        change.payload.agenda_id for change in changes if change.payload
    }
    agendas = await load_agendas(session, set(user.agenda_ids) & agenda_ids)
    payable_ids = [record.id for record in records.values() if agendas[record.agenda_id].payable]
    return PushState(
        applied_changes=await find_applied_changes(
            session, user, [change.id for change in changes]
        ),
        records=records,
        hidden_record_ids=await find_existing_ids(session, RecordRow, record_ids - records.keys()),
        payment_locked_record_ids=(
            await find_locked_record_ids(session, payable_ids) if payable_ids else set()
        ),
        agendas=agendas,
        link_targets=await load_link_targets(session, user, changes, agendas),
    )


async def find_existing_ids(
    session: AsyncSession, model: type[RecordRow | UserRow], ids: set[str]
) -> set[str]:
    if not ids:
        return set()
    return set(await session.scalars(select(model.id).where(is_any_of(model.id, ids))))


async def load_link_targets(
    session: AsyncSession,
    user: Caller,
    changes: Sequence[RecordChange],
    agendas: Mapping[str, Agenda],
) -> LinkTargets:
    user_ids = await find_existing_ids(session, UserRow, collect_ids(changes, agendas, "user"))
    record_ids = collect_ids(changes, agendas, "reference")
    if not record_ids:
        return LinkTargets(user_ids, {})
    rows = await session.execute(
        select(RecordRow.id, RecordRow.agenda_id).where(
            is_any_of(RecordRow.id, record_ids), is_record_visible(user)
        )
    )
    return LinkTargets(user_ids, {row.id: row.agenda_id for row in rows})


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
    session: AsyncSession, base_versions: Mapping[str, int]
) -> dict[str, list[RecordEdit]]:
    """Return, by record id, the edits that followed the record's entry in `base_versions`."""
    conditions = (
        (RecordEditRow.record_id == record_id) & (RecordEditRow.version > base_version)
        for record_id, base_version in base_versions.items()
    )
    statement = select(RecordEditRow).where(or_(*conditions)).order_by(RecordEditRow.version)
    edits = defaultdict(list)
    for row in await session.scalars(statement):
        edits[row.record_id].append(RecordEdit.model_validate(row))
    return edits
