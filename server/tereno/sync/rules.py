"""What a user may write into a record. No database access."""

from dataclasses import dataclass

from tereno.agendas.schemas import ASSET_FIELD_KEYS, Agenda, FieldDef
from tereno.core.errors import ForbiddenError
from tereno.records.errors import raise_field_errors
from tereno.records.patches import RecordPatch
from tereno.records.validation import find_input_error, is_empty_value

MAX_TITLE_LENGTH = 200


@dataclass(frozen=True)
class LinkTargets:
    """The existing users and the visible records that values of a batch refer to."""

    user_ids: set[str]
    agenda_ids_by_record_id: dict[str, str]


def validate_creation(agenda: Agenda, patch: RecordPatch, targets: LinkTargets) -> None:
    """Validate every writable field, also those that `patch` omits."""
    values = {field.key: None for field in agenda.field_defs if not is_read_only(field)} | {
        key: value for key, value in patch.values.items() if not is_empty_value(value)
    }
    raise_field_errors(find_field_errors(agenda, RecordPatch(patch.attributes, values), targets))


def validate_update(agenda: Agenda, patch: RecordPatch, targets: LinkTargets) -> None:
    """Validate only `patch`, so that a malformed value from the main system blocks no edit."""
    errors = find_field_errors(agenda, patch, targets)
    if agenda.is_asset:
        errors |= dict.fromkeys(ASSET_FIELD_KEYS & patch.values.keys(), "read_only")
    raise_field_errors(errors)


def find_field_errors(
    agenda: Agenda, patch: RecordPatch, targets: LinkTargets
) -> dict[str, str | None]:
    errors = {
        key: find_value_error(agenda.fields_by_key.get(key), value, targets)
        for key, value in patch.values.items()
    }
    if "title" in patch.attributes:
        errors["title"] = find_title_error(patch.attributes["title"])
    if "status" in patch.attributes:
        if not agenda.can_edit_status:
            raise ForbiddenError(f"Agenda {agenda.id!r} does not allow editing the status.")
        if all(status.value != patch.attributes["status"] for status in agenda.statuses):
            errors["status"] = "invalid_choice"
    return errors


def find_title_error(title: str) -> str | None:
    if not title:
        return "required"
    return "too_long" if len(title) > MAX_TITLE_LENGTH else None


def find_value_error(field: FieldDef | None, value: object, targets: LinkTargets) -> str | None:
    if field is None:
        return "unknown_field"
    if is_read_only(field):
        return "read_only"
    if (error := find_input_error(field, value)) or not isinstance(value, str):
        return error
    if field.type == "user" and value not in targets.user_ids:
        return "unknown_user"
    if field.type == "reference" and (
        targets.agenda_ids_by_record_id.get(value) != field.reference_agenda_id
    ):
        return "unknown_reference"
    return None


def is_read_only(field: FieldDef) -> bool:
    return field.read_only or field.type == "table"
