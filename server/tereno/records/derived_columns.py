"""Keeps `barcode`, `lat` and `lng` of stored records in step with their agenda's fields."""

from sqlalchemy import ColumnElement, Double, func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.schemas import Agenda
from tereno.core.schemas import JsonObject
from tereno.models.records import RecordRow
from tereno.records.changes import touch_records


async def refresh_derived_columns(session: AsyncSession, agenda: Agenda) -> None:
    """Call it after `agenda.field_defs` changed. No value changes, so versions stay as they are."""
    if barcode_key := agenda.first_key_by_type.get("barcode"):
        barcode = RecordRow.values[barcode_key]
        await copy_field_to_columns(
            session, agenda, func.jsonb_typeof(barcode) == "string", {"barcode": barcode.astext}
        )
    if location_key := agenda.first_key_by_type.get("location"):
        location = RecordRow.values[location_key]
        position = {name: location[name].astext.cast(Double) for name in ("lat", "lng")}
        await copy_field_to_columns(
            session, agenda, func.jsonb_typeof(location) == "object", position
        )


async def copy_field_to_columns(
    session: AsyncSession,
    agenda: Agenda,
    has_field_value: ColumnElement[bool],
    expressions_by_column: JsonObject,
) -> None:
    differences = [
        RecordRow.__table__.c[name].is_distinct_from(expression)
        for name, expression in expressions_by_column.items()
    ]
    record_ids = await session.scalars(
        update(RecordRow)
        .where(RecordRow.agenda_id == agenda.id, has_field_value, or_(*differences))
        .values(expressions_by_column)
        .returning(RecordRow.id)
        .execution_options(synchronize_session=False)
    )
    await touch_records(session, record_ids.all())
