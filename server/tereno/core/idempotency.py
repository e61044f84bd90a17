"""Remembers applied changes by their client-made id, so that a replay is not applied again."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.bulk import ANY_OF_IDS, BulkWrite, build_bulk_insert, execute_writes
from tereno.core.callers import Caller
from tereno.core.errors import ConflictError
from tereno.models.sync import AppliedChangeRow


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
    AppliedChangeRow.id,
    AppliedChangeRow.entity_id,
    AppliedChangeRow.previous_version,
    AppliedChangeRow.version,
).where(AppliedChangeRow.user_id == bindparam("user_id"), AppliedChangeRow.id == ANY_OF_IDS)
INSERT_APPLIED_CHANGES = build_bulk_insert(
    "new_applied_changes", AppliedChangeRow, AppliedChangeRow.__table__.c.keys()
)


async def find_applied_changes(
    session: AsyncSession, user: Caller, change_ids: Iterable[str]
) -> dict[str, AppliedChange]:
    parameters = {"user_id": user.id, "ids": list(change_ids)}
    rows = await session.execute(SELECT_APPLIED_CHANGES, parameters)
    return {row.id: AppliedChange(*row) for row in rows}


async def find_applied_change(
    session: AsyncSession, user: Caller, *, change_id: str, entity_id: str
) -> AppliedChange | None:
    applied_change = (await find_applied_changes(session, user, [change_id])).get(change_id)
    if applied_change:
        applied_change.require_entity(entity_id)
    return applied_change


def build_applied_change_write(user: Caller, changes: Iterable[AppliedChange]) -> BulkWrite:
    rows = [{"user_id": user.id, **vars(change)} for change in changes]
    return BulkWrite(INSERT_APPLIED_CHANGES, rows)


async def store_applied_changes(
    session: AsyncSession, user: Caller, changes: Iterable[AppliedChange]
) -> None:
    await execute_writes(session, build_applied_change_write(user, changes))
