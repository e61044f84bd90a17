"""Base classes and field types of the wire format."""

import math
import re
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_ID_LENGTH = 200
MAX_JSON_DEPTH = 8
MAX_SAFE_INTEGER = 2**53 - 1
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

ValueT = TypeVar("ValueT")


def require_storable(value: ValueT) -> ValueT:
    """Return `value`, or raise ValueError if PostgreSQL cannot store it as text or JSON."""
    check_json_value(value, depth=0)
    return value


def check_json_value(value: object, depth: int) -> None:
    if isinstance(value, str):
        if UNSTORABLE_CHARACTER.search(value):
            raise ValueError("text must not contain NUL or an unpaired surrogate")
    elif isinstance(value, float):
        if not math.isfinite(value):
            raise ValueError("numbers must be finite")
    elif isinstance(value, (dict, list, tuple)):
        if depth == MAX_JSON_DEPTH:
            raise ValueError(f"JSON must not be nested more than {MAX_JSON_DEPTH} levels deep")
        for member in [*value, *value.values()] if isinstance(value, dict) else value:
            check_json_value(member, depth + 1)


JsonObject = dict[str, Any]
Id = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH)]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]
SearchText = Annotated[str, StringConstraints(max_length=200)]
Version = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
# An optional input in which "" means None, as in a query string without a value.
EmptyAsNone = Annotated[
    ValueT | None, BeforeValidator(lambda value: None if value == "" else value)
]
# A response member that is left out of the JSON when it is None.
Omittable = Annotated[ValueT | None, Field(exclude_if=lambda value: value is None)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Untrusted input. Every field is checked to be storable."""

    model_config = ConfigDict(from_attributes=False)

    _require_storable = field_validator("*")(require_storable)


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: Omittable[dict[str, str]] = None
