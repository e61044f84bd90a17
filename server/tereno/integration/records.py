from collections.abc import Sequence
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field, StringConstraints
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.schemas import Agenda
from tereno.agendas.service import load_agendas
from tereno.core.batches import (
    Batch,
    BatchItem,
    BatchResults,
    InvalidItem,
    ItemResult,
    list_valid_items,
    require_valid_item,
)
from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import DatabaseSession, PathId
from tereno.core.errors import ApiError, InvalidInputError
from tereno.core.schemas import EmptyAsNone, Id, JsonObject, Name, Timestamp, Version
from tereno.core.visibility import RecordNotFoundError
from tereno.records.errors import DuplicateRecordError, VersionConflictError, raise_field_errors
from tereno.records.patches import RecordPatch
from tereno.records.queries import find_records
from tereno.records.schemas import BusinessRecord
from tereno.records.validation import find_type_error, is_empty_value
from tereno.records.writer import RecordWriter

# Null clears these attributes. For the others it means the same as omitting them.
NULLABLE_ATTRIBUTES = frozenset({"owner_id", "reader_ids", "barcode", "lat", "lng"})
CONTENT_ATTRIBUTES = NULLABLE_ATTRIBUTES | {"key", "title", "status", "paid", "deleted"}
DERIVED_ATTRIBUTES_BY_FIELD_TYPE = {"barcode": {"barcode"}, "location": {"lat", "lng"}}

router = APIRouter()


class RecordItem(BatchItem):
    """`values` is merged into the stored values, and null clears one."""

    base_version: Version | None = Field(default=None, description="Required to change a record.")
    agenda_id: Id | None = None
    key: EmptyAsNone[Id] = None
    title: Name | None = None
    status: Annotated[str, StringConstraints(max_length=200)] | None = None
    values: JsonObject = Field(default_factory=dict)
    owner_id: EmptyAsNone[Id] = None
    reader_ids: list[Id] | None = None
    barcode: EmptyAsNone[Name] = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    paid: bool | None = None
    deleted: bool | None = None
    updated_at: EmptyAsNone[Timestamp] = None
    updated_by: EmptyAsNone[Id] = None


@router.put("/records")
async def upsert_records(batch: Batch[RecordItem], session: DatabaseSession) -> BatchResults:
    return BatchResults(results=await import_records(session, batch.items))


@router.get("/records/{id}")
async def fetch_stored_record(record_id: PathId, session: DatabaseSession) -> BusinessRecord:
    """Return the current version of any record, also a deleted one."""
    record = (await find_records(session, [record_id])).get(record_id)
    if record is None:
        raise RecordNotFoundError(record_id)
    return record


async def import_records(
    session: AsyncSession, items: Sequence[RecordItem | InvalidItem]
) -> list[ItemResult]:
    valid_items = list_valid_items(items)
    counter = await lock_change_counter(session)
    records = await find_records(session, [item.id for item in valid_items])
    agenda_ids = {record.agenda_id for record in records.values()}
    agenda_ids.update(item.agenda_id for item in valid_items if item.agenda_id)
    writer = RecordWriter(counter, await load_agendas(session, agenda_ids))
    results = []
    seen_ids = set()
    for item in items:
        try:
            valid_item = require_valid_item(item)
            if item.id in seen_ids:
                raise DuplicateRecordError(item.id)
            seen_ids.add(item.id)
            record = upsert_record(writer, valid_item, records.get(item.id))
            results.append(ItemResult(id=item.id, status=HTTPStatus.OK, version=record.version))
        except ApiError as error:
            results.append(ItemResult.from_error(item.id, error))
    await writer.store_records(session)
    return results


def upsert_record(
    writer: RecordWriter, item: RecordItem, record: BusinessRecord | None
) -> BusinessRecord:
    if record is None:
        item.require_fields("agenda_id", "title")
        agenda = writer.agendas.get(item.agenda_id or "")
        if agenda is None:
            raise InvalidInputError(f"Agenda {item.agenda_id!r} does not exist.")
        record = writer.create_record(
            item.id, agenda, build_patch(item, agenda, {}), author_id=None
        )
    elif item.agenda_id not in {None, record.agenda_id}:
        raise InvalidInputError(f"Record {item.id!r} cannot leave agenda {record.agenda_id!r}.")
    else:
        agenda = writer.agendas[record.agenda_id]
        patch = build_patch(item, agenda, record.values).omit_unchanged(record)
        if not patch:
            return record
        if item.base_version != record.version:
            raise VersionConflictError(record.id, record.version, item.base_version or 0)
        writer.update_record(record, patch, author_id=None)
    record.updated_at = item.updated_at or record.updated_at
    record.updated_by = item.updated_by
    return record


def build_patch(item: RecordItem, agenda: Agenda, stored_values: JsonObject) -> RecordPatch:
    # A stored value may be sent back even if its field has since been removed or retyped.
    new_values = {key: new for key, new in item.values.items() if new != stored_values.get(key)}
    validate_value_types(new_values, agenda)
    values = stored_values | new_values
    names = item.model_fields_set & CONTENT_ATTRIBUTES
    for field_type, derived_names in DERIVED_ATTRIBUTES_BY_FIELD_TYPE.items():
        field_key = agenda.first_key_by_type.get(field_type)
        if field_key and not is_empty_value(values.get(field_key)):
            names -= derived_names
    attributes = {
        name: value
        for name in sorted(names)
        if (value := getattr(item, name)) is not None or name in NULLABLE_ATTRIBUTES
    }
    return RecordPatch(attributes, new_values)


def validate_value_types(values: JsonObject, agenda: Agenda) -> None:
    """The main system's data is authoritative, so formats and required fields are not enforced."""
    fields = agenda.fields_by_key
    raise_field_errors(
        {
            key: find_type_error(fields[key], value) if key in fields else "unknown_field"
            for key, value in values.items()
            if not is_empty_value(value)
        }
    )
