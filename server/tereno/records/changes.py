"""How the other domains change a record or its children."""

from collections.abc import Awaitable, Callable, Collection
from http import HTTPStatus

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from tereno.agendas.schemas import Agenda
from tereno.core.bulk import is_any_of
from tereno.core.callers import Caller
from tereno.core.change_counter import lock_change_counter, take_change_sequence
from tereno.core.idempotency import AppliedChange, find_applied_change, store_applied_change
from tereno.core.notifications import format_agenda_topic
from tereno.core.schemas import JsonObject
from tereno.core.visibility import get_visible_record
from tereno.models.agendas import AgendaRow
from tereno.models.records import RecordRow
from tereno.records.patches import RecordPatch
from tereno.records.queries import RECORD_COLUMN_NAMES, find_readable_records
from tereno.records.schemas import BusinessRecord, ChangeResult
from tereno.records.writer import RecordWriter


async def apply_record_change(
    session: AsyncSession,
    user: Caller,
    *,
    change_id: str,
    record_id: str,
    apply_change: Callable[[RecordRow, AgendaRow], Awaitable[None]],
) -> ChangeResult:
    """Call `apply_change` once per `change_id`, on a visible record, with the counter locked.

    A replay gets the first outcome's versions, with the record as it is now.
    """
    await lock_change_counter(session)
    change = await find_applied_change(session, user, change_id=change_id, entity_id=record_id)
    if change is None:
        record = await get_visible_record(session, user, record_id=record_id)
        previous_version = record.version
        await apply_change(record, await session.get_one(AgendaRow, record.agenda_id))
        if record.version == previous_version:
            await touch_records(session, [record_id])
        change = AppliedChange(change_id, record_id, previous_version, record.version)
        await store_applied_change(session, user, change)
    records = await find_readable_records(session, user, [record_id])
    return build_success(change, records.get(record_id))


def build_success(change: AppliedChange, record: BusinessRecord | None) -> ChangeResult:
    return ChangeResult(
        id=change.id,
        status=HTTPStatus.OK,
        previous_version=change.previous_version,
        version=change.version,
        record=record,
    )


async def update_record(
    session: AsyncSession,
    row: RecordRow,
    *,
    author_id: str | None,
    values: JsonObject | None = None,
    **attributes: object,
) -> None:
    """Store a new version of `row` if `values` or `attributes` (such as `status`) differ from it.

    An `author_id` of None is the main system. Load `row` under the change counter's lock.
    """
    record = BusinessRecord.model_validate(row)
    patch = RecordPatch(attributes, values or {}).omit_unchanged(record)
    if patch:
        counter = await lock_change_counter(session)
        agenda = Agenda.model_validate(await session.get_one(AgendaRow, row.agenda_id))
        writer = RecordWriter(counter, {agenda.id: agenda})
        writer.update_record(record, patch, author_id=author_id)
        await writer.store_records(session)
        for name in RECORD_COLUMN_NAMES:
            set_committed_value(row, name, getattr(record, name))


async def touch_records(session: AsyncSession, record_ids: Collection[str]) -> None:
    """Move records to the end of the feed without raising their versions, after a child changed."""
    if not record_ids:
        return
    is_touched = is_any_of(RecordRow.id, record_ids)
    agenda_ids = await session.scalars(select(RecordRow.agenda_id).where(is_touched).distinct())
    change_sequence = await take_change_sequence(session, map(format_agenda_topic, agenda_ids))
    await session.execute(
        update(RecordRow)
        .where(is_touched)
        .values(change_sequence=change_sequence)
        .execution_options(synchronize_session=False)
    )
