"""Interfaces of outside services. Entry points pass their implementations in as `Adapters`."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from eavelight.core.outbox import Queue


@dataclass(frozen=True)
class Mail:
    to: str
    sender_name: str
    subject: str
    text: str
    html: str
    reply_to: str | None = None


class Mailer(Protocol):
    def send(self, mail: Mail) -> None: ...


class MediaStorage(Protocol):
    async def write(self, name: str, content: bytes) -> None: ...

    async def read(self, name: str) -> bytes: ...

    async def delete(self, name: str) -> None: ...


class TaskQueue(Protocol):
    def publish(self, task_id: UUID, queue: Queue) -> None: ...


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    media_storage: MediaStorage
    task_queue: TaskQueue
