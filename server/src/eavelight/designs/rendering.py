"""The worker's handlers. This module imports OpenCV, so the API never imports it."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight import imaging
from eavelight.core.clock import get_now
from eavelight.core.ports import MediaStorage, MockupRenderer
from eavelight.core.runtime import Runtime
from eavelight.designs.conversion import convert_scene
from eavelight.designs.models import (
    RENDER_OWNER_TYPE,
    PhotoTask,
    Render,
    RooflineSearch,
    TaskStatus,
)
from eavelight.designs.scene import Animation, DesignScene, SceneLine
from eavelight.media.photos import add_thumbnail
from eavelight.media.service import read_media_file, store_encoded_image
from eavelight.media.urls import MediaSize

logger = logging.getLogger(__name__)

TaskT = TypeVar("TaskT", bound=PhotoTask)

# A task that kills its worker is delivered again by each sweep, until this timeout fails it.
TASK_TIMEOUT = timedelta(minutes=2)

FAILURE_MESSAGES = {
    "no_roofline": "We couldn't find a roofline in this photo. Trace where the lights go.",
    "unusable_photo": "This photo is too narrow to work with. Choose another one.",
    "timeout": "This took too long. Try again.",
    "imaging_error": "Something went wrong with this photo. Try again.",
}


class NoRooflineError(Exception):
    """The scene is empty, and the renderer suggests no line for the photo."""


def mark_failed(task: PhotoTask, code: str) -> None:
    task.status = TaskStatus.FAILED
    task.code = code
    task.message = FAILURE_MESSAGES[code]


def run_photo_task(
    runtime: Runtime,
    session: Session,
    task: TaskT | None,
    process: Callable[[TaskT, MockupRenderer, bytes], None],
) -> None:
    """Call `process` with the photo. A user is waiting, so a failure is reported, not retried."""
    if task is None or task.status != TaskStatus.PENDING:
        return
    if get_now() - task.created_at > TASK_TIMEOUT:
        mark_failed(task, "timeout")
        return
    renderer = runtime.adapters.renderer
    if renderer is None:
        raise RuntimeError("adapters.renderer must be set in a worker that serves Queue.IMAGING")
    try:
        with session.begin_nested():
            photo = read_media_file(runtime.adapters.media_storage, task.photo_id, MediaSize.FULL)
            process(task, renderer, photo)
    except NoRooflineError:
        mark_failed(task, "no_roofline")
    except imaging.UnusablePhotoError:
        mark_failed(task, "unusable_photo")
    except Exception:
        logger.exception("%s id=%s failed", type(task).__name__, task.id)
        mark_failed(task, "imaging_error")
    else:
        task.status = TaskStatus.READY


def find_lines(search: RooflineSearch, renderer: MockupRenderer, photo: bytes) -> None:
    if search.segment is None:
        polylines = renderer.suggest_rooflines(photo)
    else:
        start, end = map(tuple, search.segment)
        polylines = (renderer.snap_segment(photo, start, end),)
    search.lines = [{"points": points} for points in polylines]


def run_roofline_search(runtime: Runtime, session: Session, search_id: UUID) -> None:
    run_photo_task(runtime, session, session.get(RooflineSearch, search_id), find_lines)


def draw_images(render: Render, renderer: MockupRenderer, photo: bytes) -> list[bytes]:
    """Return the still and its keyframes, and record their lines and timing on `render`."""
    scene = DesignScene.model_validate(render.scene)
    if scene.is_empty():
        scene.lines = [SceneLine(points=list(line)) for line in renderer.suggest_rooflines(photo)]
        if not scene.lines:
            raise NoRooflineError
        render.scene = scene.model_dump(mode="json")

    imaging_scene = convert_scene(scene)
    mockup = renderer.render_mockup(photo, imaging_scene)
    if scene.animation == Animation.NONE:
        return [mockup]
    keyframes = renderer.render_keyframes(photo, imaging_scene, imaging.Animation(scene.animation))
    render.timing = {"sequence": keyframes.sequence, "step_ms": keyframes.step_ms}
    return [mockup, *keyframes.frames]


def store_images(
    session: Session, storage: MediaStorage, render: Render, images: list[bytes]
) -> None:
    for position, jpeg in enumerate(images):
        media = store_encoded_image(session, storage, add_thumbnail(jpeg))
        media.owner_type, media.owner_id, media.position = RENDER_OWNER_TYPE, render.id, position


def run_render(runtime: Runtime, session: Session, render_id: UUID) -> None:
    def draw_and_store(render: Render, renderer: MockupRenderer, photo: bytes) -> None:
        images = draw_images(render, renderer, photo)
        store_images(session, runtime.adapters.media_storage, render, images)

    run_photo_task(runtime, session, session.get(Render, render_id), draw_and_store)
