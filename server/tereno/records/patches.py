"""Describes a change of a record, and what follows from its values. No database access."""

from dataclasses import dataclass, field

from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from tereno.agendas.schemas import Agenda
from tereno.core.errors import TooLargeError
from tereno.core.schemas import JsonObject
from tereno.core.search import fold_accents
from tereno.records.schemas import BusinessRecord
from tereno.records.validation import is_empty_value, is_number, is_string

MAX_VALUES_KILOBYTES = 256
# The app's equivalent is SEARCHED_FIELD_TYPES in src/repositories/indexedFields.ts.
SEARCHABLE_FIELD_TYPES = frozenset({"text", "number", "choice", "phone", "email", "url", "barcode"})


@dataclass(frozen=True)
class RecordPatch:
    """`attributes` has names of `BusinessRecord`. In `values`, None clears a field."""

    attributes: JsonObject = field(default_factory=dict)
    values: JsonObject = field(default_factory=dict)

    def __bool__(self) -> bool:
        return bool(self.attributes or self.values)

    def omit_unchanged(self, record: BusinessRecord) -> "RecordPatch":
        values = {
            key: None if is_empty_value(value) else value for key, value in self.values.items()
        }
        return RecordPatch(
            {name: new for name, new in self.attributes.items() if new != getattr(record, name)},
            {key: new for key, new in values.items() if new != record.values.get(key)},
        )

    def build_inverse(self, record: BusinessRecord) -> "RecordPatch":
        """Return what `record` holds in the attributes and fields that this patch replaces."""
        return RecordPatch(
            {name: getattr(record, name) for name in self.attributes},
            {key: record.values.get(key) for key in self.values},
        )

    def list_keys(self) -> list[str]:
        return [*map(to_camel, self.attributes), *self.values]

    def to_wire(self) -> JsonObject:
        attributes = {to_camel(name): value for name, value in self.attributes.items()}
        return {**attributes, "values": self.values} if self.values else attributes


def apply_patch(record: BusinessRecord, agenda: Agenda, patch: RecordPatch) -> None:
    """Change `record` in place, or raise before changing anything."""
    values = {
        key: value for key, value in (record.values | patch.values).items() if value is not None
    }
    if len(to_json(values)) > MAX_VALUES_KILOBYTES * 1024:
        raise TooLargeError(f"values exceeds the limit of {MAX_VALUES_KILOBYTES} kB a record.")
    record.values = values
    for name, value in patch.attributes.items():
        setattr(record, name, value)
    if (barcode_key := agenda.first_key_by_type.get("barcode")) in patch.values:
        record.barcode = values.get(barcode_key)
    if (location_key := agenda.first_key_by_type.get("location")) in patch.values:
        location = values.get(location_key, {})
        record.lat, record.lng = location.get("lat"), location.get("lng")


def build_search_text(record: BusinessRecord, agenda: Agenda) -> str:
    field_values = (
        record.values.get(field_def.key)
        for field_def in agenda.field_defs
        if field_def.type in SEARCHABLE_FIELD_TYPES
    )
    parts = [record.key, record.title, record.barcode, *field_values]
    return fold_accents(" ".join(str(part) for part in parts if is_string(part) or is_number(part)))
