"""Interfaces of outside services. Entry points pass their implementations in as `Adapters`."""

from dataclasses import dataclass
from pathlib import Path
from typing import IO, TYPE_CHECKING, Protocol
from uuid import UUID

from eavelight.core.card_processor import CardProcessor
from eavelight.core.language_model import LanguageModel
from eavelight.core.outbox import Queue
from eavelight.core.route_problem import RouteProblem, Routes

if TYPE_CHECKING:
    from eavelight.imaging import Animation, Keyframes, Point, Polyline, Scene


@dataclass(frozen=True)
class Mail:
    to: str
    sender_name: str
    subject: str
    text: str
    html: str
    reply_to: str | None = None


class MailError(Exception):
    """`mail` was not accepted. `is_permanent` means that a retry would be refused as well."""

    def __init__(self, mail: Mail, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.mail = mail
        self.is_permanent = is_permanent


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Raise MailError if `mail` is not accepted."""


class MediaStorage(Protocol):
    async def write(self, name: str, content: bytes) -> None: ...

    async def copy_file(self, name: str, source: IO[bytes]) -> None: ...

    def get_path(self, name: str) -> Path: ...

    async def read(self, name: str) -> bytes: ...

    async def delete(self, name: str) -> None: ...


class TaskQueue(Protocol):
    def publish(self, task_id: UUID, queue: Queue) -> None: ...


class MockupRenderer(Protocol):
    """`photo` is an image file, coordinates are its pixels, and every image returned is a JPEG."""

    def suggest_rooflines(self, photo: bytes) -> "tuple[Polyline, ...]": ...

    def snap_segment(self, photo: bytes, start: "Point", end: "Point") -> "tuple[Point, Point]": ...

    def render_mockup(self, photo: bytes, scene: "Scene") -> bytes: ...

    def render_keyframes(
        self, photo: bytes, scene: "Scene", animation: "Animation"
    ) -> "Keyframes": ...


class RouteSolver(Protocol):
    """Visits as many stops as their windows allow, then minimizes the drive time."""

    def solve(self, problem: RouteProblem, cpu_seconds: float) -> Routes: ...


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    media_storage: MediaStorage
    task_queue: TaskQueue
    # Only workers have these, which keeps OpenCV and PyVRP out of the API's processes.
    renderer: MockupRenderer | None = None
    route_solver: RouteSolver | None = None
    # None turns card payments off.
    card_processor: CardProcessor | None = None
    # None limits the assistant to its suggested questions.
    language_model: LanguageModel | None = None
