from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.clients.models import Property
from eavelight.clients.property_service import add_photo
from eavelight.core.background import TaskStatus
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, get_record, lock_record, reload_record
from eavelight.designs.models import Design, Render
from eavelight.designs.schemas import DesignCreate, DesignQuery, DesignUpdate


def list_designs(session: Session, query: DesignQuery) -> RecordPage[Design]:
    statement = select(Design).filter_by(**query.get_filters("property_id"))
    if query.client_id:
        statement = statement.where(Design.property.has(client_id=query.client_id))
    return paginate(session, statement, query, [Design.saved_at, Design.id], descending=True)


def get_ready_render(session: Session, render_id: UUID) -> Render:
    render = get_record(session, Render, render_id)
    if render.status != TaskStatus.READY:
        raise InvalidFieldError("renderId", "Generate the mockup before saving it")
    return render


def refresh_property_mockup(session: Session, property_id: UUID) -> None:
    """Picture the property with its approved design, or else with the one saved last."""
    property_ = lock_record(session, Property, property_id)
    design = session.scalar(
        select(Design)
        .filter_by(property_id=property_id)
        .order_by(Design.approved_at.desc().nulls_last(), Design.saved_at.desc())
        .limit(1)
    )
    property_.mockup_id = design.render.mockup_key if design else None
    reload_record(session, property_)


def create_design(session: Session, body: DesignCreate) -> Design:
    render = get_ready_render(session, body.render_id)
    add_photo(session, body.property_id, render.photo_id)
    design = add_record(session, Design(**body.model_dump()))
    refresh_property_mockup(session, body.property_id)
    return design


def lock_editable_design(session: Session, design_id: UUID) -> Design:
    design = lock_record(session, Design, design_id)
    if design.approved_at is not None:
        message = "This design is approved and can't be changed. Save a copy instead."
        raise ConflictError(message, code="design_approved")
    return design


def update_design(session: Session, design_id: UUID, body: DesignUpdate) -> Design:
    design = lock_editable_design(session, design_id)
    changes = body.get_changes() | {"saved_at": get_now()}
    if body.render_id is not None and body.render_id != design.render_id:
        if get_ready_render(session, body.render_id).photo_id != design.render.photo_id:
            raise InvalidFieldError("renderId", "This mockup is of another photo")
        # The video shows the previous render.
        changes["video_id"] = None
    apply_changes(design, changes, body.version)
    reload_record(session, design)
    refresh_property_mockup(session, design.property_id)
    return design


def share_mockups(designs: Iterable[Design]) -> None:
    """Let each design's client read the images of its current render."""
    for design in designs:
        for image in design.render.images:
            image.client_id = design.property.client_id


def approve_design(session: Session, design_id: UUID) -> Design:
    """Make the design immutable. Approving it again changes nothing."""
    design = lock_record(session, Design, design_id)
    if design.approved_at is None:
        design.approved_at = get_now()
        refresh_property_mockup(session, design.property_id)
    return design


def delete_design(session: Session, design_id: UUID) -> None:
    design = lock_editable_design(session, design_id)
    session.delete(design)
    refresh_property_mockup(session, design.property_id)


def check_design_owner(session: Session, design_id: UUID, client_id: UUID) -> None:
    design = session.get(Design, design_id)
    if design is None:
        raise InvalidFieldError("designIds", "A design was deleted. Remove it and save again.")
    if design.property.client_id != client_id:
        raise InvalidFieldError("designIds", "This design belongs to another client")
