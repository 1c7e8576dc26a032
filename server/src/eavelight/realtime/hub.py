"""Delivers the events that any process publishes to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from eavelight.accounts.models import Role, UserSession
from eavelight.core.events import SESSION_ENDED, Event, EventBatch

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_EVENTS = 1_000

CLOSE_TRY_AGAIN = 1013
CLOSE_SESSION_ENDED = 4401


@dataclass(eq=False)
class Subscriber:
    # Events to send, or the code to close the socket with.
    messages: asyncio.Queue[Event | int] = field(default_factory=asyncio.Queue)

    def deliver(self, event: Event) -> None:
        pending_count = self.messages.qsize()
        if pending_count < MAX_PENDING_EVENTS:
            self.messages.put_nowait(event)
        elif pending_count == MAX_PENDING_EVENTS:
            self.messages.put_nowait(CLOSE_TRY_AGAIN)


def is_session_end(event: Event, user_session: UserSession) -> bool:
    return event.type == SESSION_ENDED and event.id == user_session.id


def is_visible(event: Event, user_session: UserSession) -> bool:
    user = user_session.user
    if event.type == SESSION_ENDED:
        return False
    if event.is_private:
        return user.id in event.user_ids
    if user.role in (Role.ADMIN, Role.STAFF) or event.is_company_wide or user.id in event.user_ids:
        return True
    if user.client_id is None:
        return event.is_team_wide
    return event.client_id == user.client_id


class EventHub:
    def __init__(self, redis_url: str, channel: str) -> None:
        self.redis_url = redis_url
        self.channel = channel
        self.is_listening = asyncio.Event()
        self.subscribers_by_company: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self, company_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.subscribers_by_company[company_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers_by_company[company_id].remove(subscriber)

    def dispatch(self, batch: EventBatch) -> None:
        for subscriber in self.subscribers_by_company.get(batch.company_id, ()):
            for event in batch.events:
                subscriber.deliver(event)

    async def listen(self) -> None:
        redis = Redis.from_url(self.redis_url, socket_timeout=None, socket_keepalive=True)
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(self.channel)
            async for message in pubsub.listen():
                if message["type"] == "message":
                    self.dispatch(EventBatch.model_validate_json(message["data"]))
                else:
                    # Each subscription confirmation after the first follows a gap in events.
                    self.close_subscribers()
                    self.is_listening.set()

    def close_subscribers(self) -> None:
        """Make every app reconnect, which refetches what it missed."""
        for subscribers in self.subscribers_by_company.values():
            for subscriber in subscribers:
                subscriber.messages.put_nowait(CLOSE_TRY_AGAIN)

    async def run(self) -> None:
        while True:
            try:
                await self.listen()
            except (RedisError, OSError):
                logger.exception("Lost the Redis subscription to channel=%s", self.channel)
            self.is_listening.clear()
            self.close_subscribers()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
