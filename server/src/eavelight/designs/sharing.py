"""Sends a design to its client, and attaches the video that was exported from it."""

from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import create_link, get_link_url
from eavelight.accounts.models import AccessLink
from eavelight.companies.mail import send_company_mail
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import get_record, lock_record, reload_record
from eavelight.core.runtime import Runtime
from eavelight.core.settings import Settings
from eavelight.designs.models import Design
from eavelight.designs.schemas import DesignVideoAttach
from eavelight.designs.service import share_mockups
from eavelight.mail.compose import PRIVATE_LINK_FOOTER, MailAction, MailContent
from eavelight.media.models import Media, MediaKind
from eavelight.media.service import attach_media

SEND_DESIGN_MAIL = "send_design_mail"


def send_design(session: Session, settings: Settings, design_id: UUID, email: bool) -> AccessLink:
    """Show the design in its client's portal, and return a new link to it."""
    design = lock_record(session, Design, design_id)
    design.sent_at = get_now()
    share_mockups([design])
    client = design.property.client
    link = create_link(session, settings, client.id, design_id=design.id)
    if email and client.email:
        enqueue_task(session, SEND_DESIGN_MAIL, link.id, Queue.MAIL)
    return link


def send_design_mail(runtime: Runtime, session: Session, link_id: UUID) -> None:
    link = session.get(AccessLink, link_id)
    if link is None:
        return
    property_ = session.get_one(Design, link.design_id).property
    company, client = get_company(session), property_.client
    content = MailContent(
        subject=f"Your lighting design from {company.name}",
        paragraphs=[f"Hi {client.name},", f"See how {property_.address} looks with the lights on."],
        action=MailAction("View design", get_link_url(runtime.settings, link)),
        footer=PRIVATE_LINK_FOOTER,
    )
    if client.email:
        send_company_mail(runtime, session, client.email, content)


def lock_design_with_render(session: Session, design_id: UUID, render_id: UUID) -> Design:
    """Lock the design, provided that `render_id`, which the caller saw, is still its render."""
    design = lock_record(session, Design, design_id)
    if design.render_id != render_id:
        message = "This design has just changed. Take a look at the new version."
        raise ConflictError(message, code="design_changed")
    return design


def attach_video(session: Session, design_id: UUID, body: DesignVideoAttach) -> Design:
    """An approved design accepts a video too, since that does not change its lights."""
    design = lock_design_with_render(session, design_id, body.render_id)
    video = get_record(session, Media, body.video_key)
    if video.kind != MediaKind.VIDEO:
        raise InvalidFieldError("videoKey", "Choose a video, not a photo")
    attach_media(video, "design", design.id, design.property.client_id, field="videoKey")
    design.video_id = video.id
    reload_record(session, design)
    return design
