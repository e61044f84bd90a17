from collections.abc import Mapping

from tereno.core.errors import ConflictError, InvalidInputError


class VersionConflictError(ConflictError):
    def __init__(self, record_id: str, version: int, base_version: int) -> None:
        super().__init__(
            "version_conflict",
            f"Record {record_id!r} is at version {version}, but baseVersion is {base_version}.",
        )
        self.record_id = record_id
        self.base_version = base_version


class DuplicateRecordError(InvalidInputError):
    def __init__(self, record_id: str) -> None:
        super().__init__(
            f"Record {record_id!r} occurs more than once in the batch.", code="duplicate_record"
        )


def raise_field_errors(errors: Mapping[str, str | None]) -> None:
    """Raise one error for all entries of `errors` (field key to error code) that have a code."""
    if field_errors := {key: code for key, code in errors.items() if code}:
        message = "; ".join(f"{key}: {code}" for key, code in field_errors.items())
        raise InvalidInputError(message, field_errors)
