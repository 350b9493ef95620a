"""Wakes waiting tasks in every server process through PostgreSQL's LISTEN and NOTIFY.

A notification carries only a topic: a generation's id, or `QUEUE_TOPIC`. Subscribers read the state from the table.
"""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

import psycopg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

CHANNEL = "generations"
QUEUE_TOPIC = "queue"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def publish_notification(session: AsyncSession, topic: str) -> None:
    """Notify the subscribers of `topic` when the current transaction commits."""
    await session.exec(select(func.pg_notify(CHANNEL, topic)))


class NotificationListener:
    """Shares one database connection among all the subscribers in a process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_topic: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Event]:
        """Yield an event that each notification of `topic` sets."""
        event = asyncio.Event()
        events = self._events_by_topic.setdefault(topic, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_topic[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("The notification connection failed with %s; reconnecting.", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def wake_subscribers(self, topics: Iterable[str]) -> None:
        for topic in topics:
            for event in self._events_by_topic.get(topic, ()):
                event.set()

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(self._database_url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            self.wake_subscribers(self._events_by_topic)
            async for notification in connection.notifies():
                self.wake_subscribers([notification.payload])
