"""The counter that orders all synced data.

Its row lock is held until commit, so sequence numbers become visible in ascending order and a
feed cursor never skips a row. Never hold the lock across an upload, a hash or a network call.
"""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tereno.core.database import Executor
from tereno.core.notifications import BROADCAST_TOPIC, NOTIFY_TOPICS, notify_topics
from tereno.models.sync import ChangeCounterRow

INCREMENT_SEQUENCE = update(ChangeCounterRow).values(
    change_sequence=ChangeCounterRow.change_sequence + 1
)
LOCK_COUNTER = INCREMENT_SEQUENCE.returning(
    ChangeCounterRow.change_sequence, ChangeCounterRow.min_record_version
).execution_options(synchronize_session=False)
TAKE_SEQUENCE = INCREMENT_SEQUENCE.returning(
    ChangeCounterRow.change_sequence, NOTIFY_TOPICS.scalar_subquery()
)


@dataclass(frozen=True)
class LockedCounter:
    # An unused sequence number. Whoever assigns it to a row also notifies the subscribers.
    change_sequence: int
    min_record_version: int


def select_last_sequence(sequence: InstrumentedAttribute[int]) -> ColumnElement[int]:
    """Like `max`, whose plan reads the whole index if it was cached while the table was empty."""
    last_row = select(sequence).order_by(sequence.desc()).limit(literal_column("1"))
    return func.coalesce(last_row.scalar_subquery(), literal_column("0"))


async def lock_change_counter(executor: Executor) -> LockedCounter:
    """Serialize this transaction with all other writers. Call it before reading what to change."""
    return LockedCounter(*(await executor.execute(LOCK_COUNTER)).one())


async def take_change_sequence(
    session: AsyncSession, topics: Iterable[str] = (BROADCAST_TOPIC,)
) -> int:
    """Return the next sequence number, and notify the subscribers of `topics` on commit."""
    connection = await session.connection()
    result = await connection.execute(TAKE_SEQUENCE, {"topics": list(topics)})
    change_sequence: int = result.scalar_one()
    return change_sequence


async def increment_metadata_version(session: AsyncSession) -> None:
    """Make every client fetch its user, agendas and user directory again."""
    await session.execute(
        update(ChangeCounterRow).values(metadata_version=ChangeCounterRow.metadata_version + 1)
    )
    await notify_topics(session, [BROADCAST_TOPIC])
