"""Starts and purges the background work on photos. `rendering.py` runs it in the worker."""

from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.orm import Session

from eavelight.core.background import UNUSED_TASK_LIFETIME
from eavelight.core.clock import get_now
from eavelight.core.errors import InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record, get_record
from eavelight.core.schemas import Point
from eavelight.designs.models import RENDER_OWNER_TYPE, Design, Render, RooflineSearch
from eavelight.designs.schemas import RenderCreate
from eavelight.measurements.footage import check_references
from eavelight.media.models import Media, MediaKind
from eavelight.media.service import delete_media

RUN_RENDER = "run_render"
RUN_ROOFLINE_SEARCH = "run_roofline_search"


def check_photo(session: Session, photo_key: UUID) -> None:
    media = get_record(session, Media, photo_key)
    if media.kind != MediaKind.PHOTO or media.owner_type == RENDER_OWNER_TYPE:
        raise InvalidFieldError("photoKey", "Choose a photo of the house")


def start_roofline_search(
    session: Session, photo_key: UUID, segment: tuple[Point, Point] | None = None
) -> RooflineSearch:
    check_photo(session, photo_key)
    search = add_record(session, RooflineSearch(photo_id=photo_key, segment=segment))
    enqueue_task(session, RUN_ROOFLINE_SEARCH, search.id, Queue.IMAGING)
    return search


def start_render(session: Session, body: RenderCreate) -> Render:
    check_photo(session, body.photo_key)
    check_references(body.references)
    scene = body.model_dump(mode="json", exclude={"photo_key"})
    render = add_record(session, Render(photo_id=body.photo_key, scene=scene))
    enqueue_task(session, RUN_RENDER, render.id, Queue.IMAGING)
    return render


def purge_photo_tasks(session: Session) -> None:
    """Delete old searches, old renders that no design uses, and the images of deleted renders."""
    cutoff = get_now() - UNUSED_TASK_LIFETIME
    session.execute(delete(RooflineSearch).where(RooflineSearch.created_at < cutoff))
    is_saved = exists().where(Design.render_id == Render.id)
    session.execute(delete(Render).where(Render.created_at < cutoff, ~is_saved))
    has_render = exists().where(Render.id == Media.owner_id)
    delete_media(session, Media.owner_type == RENDER_OWNER_TYPE, ~has_render)
