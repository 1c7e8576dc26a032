import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from pydantic import ValidationError
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from eavelight.core.database import create_database_engine, create_session
from eavelight.core.errors import UnavailableError
from eavelight.core.events import EventBatch, get_queued_events
from eavelight.core.outbox import get_queued_tasks
from eavelight.core.ports import Adapters
from eavelight.core.redis_client import create_redis, publish_events
from eavelight.core.settings import Settings


class Runtime:
    """The settings, adapters and connections of one API or worker process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self.redis = create_redis(settings)
        # Requests wait here, not in the thread pool, where they would starve the requests that
        # hold a connection and need a thread to release it.
        self.connection_slots = asyncio.Semaphore(settings.database_pool_size)

    @contextmanager
    def begin(self, company_id: UUID | None) -> Iterator[Session]:
        """Run one transaction, then publish its events and tasks.

        `company_id=None` lifts the company scope. It is for work that precedes knowing the
        company: sign-in, resolving a link or a signed URL, and the outbox.
        """
        with create_session(self.engine, company_id) as session, session.begin():
            try:
                yield session
            except ValidationError as error:
                # Pydantic hides the database error of a lazy load inside its own.
                if session.connection().invalidated:
                    raise UnavailableError from error
                raise
        if company_id is not None and (events := get_queued_events(session)):
            self.publish_events(EventBatch(company_id=company_id, events=list(events)))
        for task in get_queued_tasks(session):
            self.adapters.task_queue.publish(task.id, task.queue)

    def publish_events(self, batch: EventBatch) -> None:
        publish_events(self.redis, self.settings, batch)

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def reserve_connection(connection: HTTPConnection) -> AsyncIterator[Runtime]:
    runtime = get_runtime(connection)
    async with runtime.connection_slots:
        yield runtime


ReservedRuntime = Annotated[Runtime, Depends(reserve_connection, scope="function")]
