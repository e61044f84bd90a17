"""Wakes live connections in every API worker. PostgreSQL delivers a NOTIFY only on commit."""

from collections.abc import Iterable

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "tereno_changes"
BROADCAST_TOPIC = "broadcast"

TOPIC = func.unnest(bindparam("topics", type_=ARRAY(Text))).column_valued()
NOTIFY_TOPICS = select(func.count(func.pg_notify(CHANNEL, TOPIC)))


def format_agenda_topic(agenda_id: str) -> str:
    return f"agenda:{agenda_id}"


def format_user_topic(user_id: str) -> str:
    """Return the topic that also makes the user's connections check their session again."""
    return f"user:{user_id}"


async def notify_topics(session: AsyncSession, topics: Iterable[str]) -> None:
    await session.execute(NOTIFY_TOPICS, {"topics": list(topics)})
