from tereno.core.errors import ConflictError
from tereno.models.records import RecordRow


def require_record_version(record: RecordRow, expected_version: int) -> None:
    if record.version != expected_version:
        raise ConflictError(
            "version_conflict",
            f"Record {record.id!r} is at version {record.version}, not {expected_version}.",
        )
