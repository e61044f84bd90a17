from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.schemas import Agenda
from tereno.assets.schemas import AssetTransferRequest
from tereno.core.callers import Caller
from tereno.core.errors import ConflictError, InvalidInputError
from tereno.core.events import Event, log_event
from tereno.core.rights import format_agenda_right, require_right
from tereno.core.schemas import JsonObject
from tereno.models.agendas import AgendaRow
from tereno.models.assets import AssetTransferRow
from tereno.models.records import RecordRow
from tereno.models.users import UserRow
from tereno.records.changes import apply_record_change, update_record
from tereno.records.schemas import ChangeResult
from tereno.records.validation import find_input_error


async def transfer_asset(
    session: AsyncSession, user: Caller, transfer: AssetTransferRequest
) -> ChangeResult:
    async def move_asset(record: RecordRow, agenda: AgendaRow) -> None:
        require_right(user, format_agenda_right(agenda.id, "transfer"))
        if not agenda.is_asset:
            raise InvalidInputError(f"Agenda {agenda.id!r} holds no assets.", code="not_an_asset")
        require_current_origin(record, transfer)
        changed_values = get_changed_values(transfer)
        await require_valid_target(session, Agenda.model_validate(agenda), changed_values)
        await insert_transfer(session, user, transfer)
        await update_record(session, record, author_id=user.id, values=changed_values)
        await log_event(session, build_event(user, transfer))

    return await apply_record_change(
        session,
        user,
        change_id=transfer.id,
        record_id=transfer.asset_record_id,
        apply_change=move_asset,
    )


def require_current_origin(record: RecordRow, transfer: AssetTransferRequest) -> None:
    location = record.values.get("location") or ""
    holder_id = record.values.get("holderId") or None
    if (transfer.from_location, transfer.from_holder_id) != (location, holder_id):
        raise ConflictError(
            "asset_moved",
            f"Asset {record.id!r} now has location {location!r} and holderId {holder_id!r}.",
        )


def get_changed_values(transfer: AssetTransferRequest) -> JsonObject:
    """An unchanged value is left out, so that a retired location or holder blocks no transfer."""
    values: JsonObject = {}
    if transfer.to_location != transfer.from_location:
        values["location"] = transfer.to_location or None
    if transfer.to_holder_id != transfer.from_holder_id:
        values["holderId"] = transfer.to_holder_id
    return values


async def require_valid_target(
    session: AsyncSession, agenda: Agenda, changed_values: JsonObject
) -> None:
    if not changed_values:
        raise InvalidInputError(
            "toLocation or toHolderId must differ from the asset's.", code="target_unchanged"
        )
    field_errors = {
        key: error_code
        for key, value in changed_values.items()
        if (error_code := find_input_error(agenda.fields_by_key[key], value))
    }
    if holder_id := changed_values.get("holderId"):
        holder = await session.get(UserRow, holder_id)
        if holder is None or not holder.active:
            field_errors["holderId"] = "unknown_user"
    if field_errors:
        raise InvalidInputError("The transfer's target is not valid.", field_errors)


async def insert_transfer(
    session: AsyncSession, user: Caller, transfer: AssetTransferRequest
) -> None:
    if await session.get(AssetTransferRow, transfer.id):
        raise ConflictError("already_exists", f"Transfer {transfer.id!r} already exists.")
    columns = transfer.model_dump(exclude={"asset_record_id"})
    session.add(AssetTransferRow(**columns, record_id=transfer.asset_record_id, created_by=user.id))
    await session.flush()


def build_event(user: Caller, transfer: AssetTransferRequest) -> Event:
    return Event(
        type="asset.transferred",
        user_id=user.id,
        entity_id=transfer.id,
        record_id=transfer.asset_record_id,
        old_values={
            "values": {"location": transfer.from_location, "holderId": transfer.from_holder_id}
        },
        new_values={
            "values": {"location": transfer.to_location, "holderId": transfer.to_holder_id},
            "date": transfer.date,
            "note": transfer.note,
        },
    )
