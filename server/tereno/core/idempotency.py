"""Remembers applied changes by their client-made id, so that a replay is not applied again."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.bulk import (
    BulkWrite,
    bind_any_of,
    build_bulk_insert,
    execute_writes,
)
from tereno.core.callers import Caller
from tereno.core.errors import ConflictError
from tereno.models.sync import AppliedChangeRow


class ChangeKey(NamedTuple):
    user_id: str
    change_id: str


@dataclass(frozen=True)
class AppliedChange:
    id: str
    entity_id: str
    previous_version: int
    version: int

    def require_entity(self, entity_id: str) -> None:
        """Refuse to report a change of another entity as a replay of this one."""
        if entity_id != self.entity_id:
            raise ConflictError(
                "change_id_reused", f"Change id {self.id!r} was already used for another entity."
            )


SELECT_APPLIED_CHANGES = select(AppliedChangeRow.__table__).where(
    AppliedChangeRow.id == bind_any_of("change_ids")
)
INSERT_APPLIED_CHANGES = build_bulk_insert(
    "new_applied_changes", AppliedChangeRow, AppliedChangeRow.__table__.c.keys()
)


def parse_applied_changes(rows: Iterable[Mapping[Any, Any]]) -> dict[ChangeKey, AppliedChange]:
    """Convert rows of `SELECT_APPLIED_CHANGES`, which may belong to any user."""
    return {
        ChangeKey(row["user_id"], row["id"]): AppliedChange(
            row["id"], row["entity_id"], row["previous_version"], row["version"]
        )
        for row in rows
    }


async def find_applied_change(
    session: AsyncSession, user: Caller, *, change_id: str, entity_id: str
) -> AppliedChange | None:
    result = await session.execute(SELECT_APPLIED_CHANGES, {"change_ids": [change_id]})
    applied_change = parse_applied_changes(result.mappings()).get(ChangeKey(user.id, change_id))
    if applied_change:
        applied_change.require_entity(entity_id)
    return applied_change


def build_applied_change_write(changes: Mapping[ChangeKey, AppliedChange]) -> BulkWrite:
    rows = [{"user_id": key.user_id, **vars(change)} for key, change in changes.items()]
    return BulkWrite(INSERT_APPLIED_CHANGES, rows)


async def store_applied_change(session: AsyncSession, user: Caller, change: AppliedChange) -> None:
    await execute_writes(
        session, build_applied_change_write({ChangeKey(user.id, change.id): change})
    )
