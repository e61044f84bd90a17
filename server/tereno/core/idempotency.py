"""Remembers applied changes by their client-made id, so that a replay is not applied again."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.bulk import (
    ANY_OF_IDS,
    BulkWrite,
    build_bulk_insert,
    execute_writes,
)
from tereno.core.callers import Caller
from tereno.core.database import Executor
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


SELECT_APPLIED_CHANGES = select(
    AppliedChangeRow.user_id,
    AppliedChangeRow.id,
    AppliedChangeRow.entity_id,
    AppliedChangeRow.previous_version,
    AppliedChangeRow.version,
).where(AppliedChangeRow.id == ANY_OF_IDS)
INSERT_APPLIED_CHANGES = build_bulk_insert(
    "new_applied_changes", AppliedChangeRow, AppliedChangeRow.__table__.c.keys()
)


async def find_applied_changes(
    executor: Executor, change_ids: Iterable[str]
) -> dict[ChangeKey, AppliedChange]:
    """Return the changes that any user has applied under one of `change_ids`."""
    rows = await executor.execute(SELECT_APPLIED_CHANGES, {"ids": list(change_ids)})
    return {ChangeKey(row.user_id, row.id): AppliedChange(*row[1:]) for row in rows}


async def find_applied_change(
    session: AsyncSession, user: Caller, *, change_id: str, entity_id: str
) -> AppliedChange | None:
    changes = await find_applied_changes(session, [change_id])
    applied_change = changes.get(ChangeKey(user.id, change_id))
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
