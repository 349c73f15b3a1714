"""Fans PostgreSQL notifications out to the sockets of this process, over one connection."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from firnline.events.publisher import EVENT_CHANNEL, EventTopic

ALL_TOPICS: tuple[str, ...] = get_args(EventTopic)
APPLICATION_NAME = "firnline-events"
RECONNECT_DELAY_SEC = 1
# The connection only reads, so without TCP keepalives a dead peer would go unnoticed.
KEEPALIVE_INTERVAL_SEC = 10

logger = logging.getLogger(__name__)


class Subscription:
    """Coalesces repeated topics, so a slow socket holds a bounded amount of memory."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[str]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def receive_topics(self) -> list[str]:
        await self._has_topics.wait()
        topics = sorted(self._topics)
        self._topics.clear()
        self._has_topics.clear()
        return topics


class EventHub:
    """A subscription gets every topic at its start and after an outage, in place of lost events."""

    def __init__(self, database_url: str) -> None:
        self._url = make_url(database_url).set(drivername="postgresql")
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(user_id, set()).add(subscription)
        if self._is_listening:
            subscription.add_topics(ALL_TOPICS)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def run_listener(self) -> None:
        """Runs until it is cancelled."""
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error:
                logger.warning("The event listener lost its database connection", exc_info=True)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._url.render_as_string(hide_password=False),
            autocommit=True,
            application_name=APPLICATION_NAME,
            keepalives_idle=KEEPALIVE_INTERVAL_SEC,
            keepalives_interval=KEEPALIVE_INTERVAL_SEC,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self._is_listening = True
            for subscriber_id in self._subscriptions:
                self._notify_user(subscriber_id, ALL_TOPICS)
            async for notification in connection.notifies():
                user_id, topic = notification.payload.split(":")
                self._notify_user(UUID(user_id), (topic,))

    def _notify_user(self, user_id: UUID, topics: tuple[str, ...]) -> None:
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.add_topics(topics)
