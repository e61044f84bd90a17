"""The rules for one field value. The app's equivalent is src/utils/fieldValidation.ts."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field, StrictFloat, ValidationError

from tereno.agendas.schemas import FieldDef

MAX_SIGNIFICANT_DIGITS = 15
MAX_NUMBER = 1e308
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
# The RFC 3339 form that the app accepts. Pydantic alone also accepts Unix time and other forms.
TIMESTAMP_PATTERN = re.compile(
    r"\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?(Z|[+-]\d{2}:\d{2})", re.ASCII
)
PHONE_PATTERN = re.compile(r"(?=.*[0-9])[0-9+ -]{6,20}")
EMAIL_PATTERN = re.compile(r"[^\s@]+@[^\s@]+")
URL_PATTERN = re.compile(r"https?://[^\s/?#]\S*", re.IGNORECASE)


class GpsStamp(BaseModel):
    lat: StrictFloat = Field(ge=-90, le=90)
    lng: StrictFloat = Field(ge=-180, le=180)
    accuracy_m: StrictFloat | None = Field(default=None, ge=0, alias="accuracyM")
    taken_at: AwareDatetime | None = Field(default=None, alias="takenAt")


def is_empty_value(value: object) -> bool:
    return value is None or (isinstance(value, str) and not value.strip())


def is_string(value: object) -> bool:
    return isinstance(value, str)


def is_boolean(value: object) -> bool:
    return isinstance(value, bool)


def is_number(value: object) -> bool:
    return isinstance(value, (int, float)) and not is_boolean(value) and abs(value) <= MAX_NUMBER


def has_supported_precision(number: float) -> bool:
    return float(f"{number:.{MAX_SIGNIFICANT_DIGITS}g}") == float(number)


def is_date(value: object) -> bool:
    if not isinstance(value, str) or not DATE_PATTERN.fullmatch(value):
        return False
    try:
        date.fromisoformat(value)
    except ValueError:
        return False
    return True


def has_timestamp_format(value: object) -> bool:
    return isinstance(value, str) and TIMESTAMP_PATTERN.fullmatch(value) is not None


def is_location(value: object) -> bool:
    if not isinstance(value, dict):
        return False
    taken_at = value.get("takenAt")
    if taken_at is not None and not has_timestamp_format(taken_at):
        return False
    try:
        GpsStamp.model_validate(value)
    except ValidationError:
        return False
    return True


@dataclass(frozen=True)
class TypeRule:
    error_code: str
    has_type: Callable[[object], bool] = is_string
    has_format: Callable[[Any], object] | None = None


TEXT_RULE = TypeRule("invalid_value")
RULES_BY_TYPE = {
    "number": TypeRule("invalid_number", is_number, has_supported_precision),
    "date": TypeRule("invalid_date", is_date),
    "choice": TypeRule("invalid_choice"),
    "phone": TypeRule("invalid_phone", has_format=PHONE_PATTERN.fullmatch),
    "email": TypeRule("invalid_email", has_format=EMAIL_PATTERN.fullmatch),
    "url": TypeRule("invalid_url", has_format=URL_PATTERN.fullmatch),
    "location": TypeRule("invalid_location", is_location),
    "boolean": TypeRule("invalid_value", is_boolean),
    "table": TypeRule(
        "invalid_value",
        lambda value: isinstance(value, list) and all(isinstance(row, dict) for row in value),
    ),
}


def find_type_error(field: FieldDef, value: object) -> str | None:
    """Return an error code if the app could not display the non-empty `value` in `field`."""
    rule = RULES_BY_TYPE.get(field.type, TEXT_RULE)
    return None if rule.has_type(value) else rule.error_code


def find_input_error(field: FieldDef, value: object) -> str | None:
    """Return an error code if a user may not enter `value` into `field`."""
    if is_empty_value(value):
        return "required" if field.required else None
    rule = RULES_BY_TYPE.get(field.type, TEXT_RULE)
    if not rule.has_type(value) or (rule.has_format and not rule.has_format(value)):
        return rule.error_code
    if field.type == "choice" and value not in (field.options or []):
        return rule.error_code
    if isinstance(value, str) and field.max_length and len(value) > field.max_length:
        return "too_long"
    return None
