"""The worker's handlers. This module imports OpenCV, so the API never imports it."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight import imaging
from eavelight.companies.lighting import LightingDefaults
from eavelight.companies.service import get_lighting_defaults
from eavelight.core.background import TaskFailedError, run_background_task
from eavelight.core.ports import MediaStorage, MockupRenderer
from eavelight.core.runtime import Runtime
from eavelight.designs.conversion import convert_scene
from eavelight.designs.models import (
    RENDER_OWNER_TYPE,
    PhotoTask,
    Render,
    RooflineSearch,
)
from eavelight.designs.scene import Animation, DesignScene, SceneLine
from eavelight.media.photos import add_thumbnail
from eavelight.media.service import read_media_file, store_encoded_image
from eavelight.media.urls import MediaSize

TaskT = TypeVar("TaskT", bound=PhotoTask)

FAILURE_MESSAGES = {
    "no_roofline": "We couldn't find a roofline in this photo. Trace where the lights go.",
    "unusable_photo": "This photo is too narrow to work with. Choose another one.",
    "imaging_error": "Something went wrong with this photo. Try again.",
}


def create_failure(code: str) -> TaskFailedError:
    return TaskFailedError(code, FAILURE_MESSAGES[code])


def run_photo_task(
    runtime: Runtime,
    session: Session,
    task: TaskT | None,
    process: Callable[[TaskT, MockupRenderer, bytes], None],
) -> None:
    if task is None:
        return
    renderer = runtime.adapters.renderer
    if renderer is None:
        raise RuntimeError("adapters.renderer must be set in a worker that serves Queue.IMAGING")

    def process_photo() -> None:
        photo = read_media_file(runtime.adapters.media_storage, task.photo_id, MediaSize.FULL)
        try:
            process(task, renderer, photo)
        except imaging.UnusablePhotoError as error:
            raise create_failure("unusable_photo") from error

    run_background_task(session, task, process_photo, create_failure("imaging_error"))


def find_lines(search: RooflineSearch, renderer: MockupRenderer, photo: bytes) -> None:
    if search.segment is None:
        polylines = renderer.suggest_rooflines(photo)
    else:
        start, end = map(tuple, search.segment)
        polylines = (renderer.snap_segment(photo, start, end),)
    search.lines = [{"points": points} for points in polylines]


def run_roofline_search(runtime: Runtime, session: Session, search_id: UUID) -> None:
    run_photo_task(runtime, session, session.get(RooflineSearch, search_id), find_lines)


def draw_images(
    render: Render, renderer: MockupRenderer, photo: bytes, defaults: LightingDefaults
) -> list[bytes]:
    """Return the still and its keyframes, and record their lines and timing on `render`."""
    scene = DesignScene.model_validate(render.scene)
    if scene.is_empty():
        scene.lines = [SceneLine(points=list(line)) for line in renderer.suggest_rooflines(photo)]
        if not scene.lines:
            raise create_failure("no_roofline")
        render.scene = scene.model_dump(mode="json")

    imaging_scene = convert_scene(scene, defaults)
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
        images = draw_images(render, renderer, photo, get_lighting_defaults(session))
        store_images(session, runtime.adapters.media_storage, render, images)

    run_photo_task(runtime, session, session.get(Render, render_id), draw_and_store)
