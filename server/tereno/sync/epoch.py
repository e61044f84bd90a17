from uuid import uuid4

from sqlalchemy import delete, extract, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.events import LAST_EVENT_SEQUENCE
from tereno.core.notifications import BROADCAST_TOPIC, notify_topics
from tereno.models.sync import ChangeCounterRow
from tereno.models.users import SessionRow


async def renew_epoch(session: AsyncSession) -> None:
    """Invalidate every feed cursor and every session, including those that a restore revived."""
    # The restored database does not know which versions were issued after the backup. The time in
    # milliseconds exceeds them all, because it rises faster than a record gets new versions.
    min_record_version = func.floor(extract("epoch", func.now()) * 1000)
    await session.execute(
        update(ChangeCounterRow).values(
            epoch=str(uuid4()),
            epoch_event_sequence=LAST_EVENT_SEQUENCE,
            min_record_version=min_record_version,
        )
    )
    await session.execute(delete(SessionRow))
    await notify_topics(session, [BROADCAST_TOPIC])
