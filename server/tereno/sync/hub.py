"""Distributes PostgreSQL notifications to the live connections of this worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

import psycopg
import structlog

from tereno.core.notifications import BROADCAST_TOPIC, CHANNEL

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    # A notification on this topic means that the session or the rights may have changed.
    access_topic: str
    topics: set[str] = field(default_factory=set)
    is_access_stale: bool = True
    changed: asyncio.Event = field(default_factory=asyncio.Event)

    def invalidate_access(self) -> None:
        self.is_access_stale = True
        self.changed.set()


class NotificationHub:
    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()

    @contextmanager
    def subscribe(self, subscription: Subscription) -> Iterator[None]:
        self.subscriptions.add(subscription)
        try:
            yield
        finally:
            self.subscriptions.remove(subscription)

    def publish(self, topic: str) -> None:
        for subscription in self.subscriptions:
            if topic == subscription.access_topic:
                subscription.invalidate_access()
            elif topic == BROADCAST_TOPIC or topic in subscription.topics:
                subscription.changed.set()

    async def relay_with_reconnect(self, database_url: str) -> None:
        while True:
            try:
                await self.relay_notifications(database_url)
            except psycopg.Error as error:
                logger.warning("notification_listener_disconnected", reason=str(error))
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while no connection was listening are lost.
            for subscription in self.subscriptions:
                subscription.invalidate_access()
            async for notification in connection.notifies():
                self.publish(notification.payload)
