"""Checks the attachments of a new message and builds their rows."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.companies.service import get_company
from eavelight.core.errors import InvalidFieldError
from eavelight.core.records import create_not_found_error, get_record
from eavelight.core.settings import Settings
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice
from eavelight.invoices.service import send_invoice
from eavelight.media.models import Media
from eavelight.media.service import attach_media, can_read_media
from eavelight.messages.models import Attachment, AttachmentType
from eavelight.messages.schemas import AttachmentIn
from eavelight.proposals.service import send_proposal

MEDIA_TYPES = (AttachmentType.PHOTO, AttachmentType.VIDEO)
THREAD_OWNER_TYPE = "thread"


def build_media_attachment(
    session: Session, sender: User, client_id: UUID, key: UUID, field: str
) -> Attachment:
    media = get_record(session, Media, key)
    if not can_read_media(sender, media):
        raise create_not_found_error(Media)
    # A file that the client already has, such as a job photo, stays with its owner.
    if media.client_id != client_id:
        attach_media(media, THREAD_OWNER_TYPE, client_id, client_id, field)
    return Attachment(type=AttachmentType(media.kind), media_id=key)


def build_review_attachment(session: Session, field: str) -> Attachment:
    review_url = get_company(session).review_url
    if review_url is None:
        raise InvalidFieldError(field, "Add your review link in Settings first")
    return Attachment(type=AttachmentType.REVIEW_LINK, review_url=review_url)


def build_attachment(
    session: Session, sender: User, client_id: UUID, source: AttachmentIn, field: str
) -> Attachment:
    if sender.client_id and source.type not in MEDIA_TYPES:
        raise InvalidFieldError(f"{field}.type", "You can attach photos and videos")
    if source.type == AttachmentType.REVIEW_LINK:
        return build_review_attachment(session, f"{field}.type")
    field = f"{field}.refId"
    if source.ref_id is None:
        raise InvalidFieldError(field, "Choose what to attach")
    if source.type in MEDIA_TYPES:
        return build_media_attachment(session, sender, client_id, source.ref_id, field)
    if source.type == AttachmentType.ESTIMATE:
        if get_record(session, Estimate, source.ref_id).client_id != client_id:
            raise InvalidFieldError(field, "This estimate belongs to another client")
        return Attachment(type=source.type, estimate_id=source.ref_id)
    if get_record(session, Invoice, source.ref_id).client_id != client_id:
        raise InvalidFieldError(field, "This invoice belongs to another client")
    return Attachment(type=source.type, invoice_id=source.ref_id)


def build_attachments(
    session: Session, sender: User, client_id: UUID, sources: Sequence[AttachmentIn]
) -> list[Attachment]:
    return [
        build_attachment(session, sender, client_id, source, f"attachments.{index}")
        for index, source in enumerate(sources)
    ]


def send_attached_documents(
    session: Session, settings: Settings, attachments: Sequence[Attachment]
) -> None:
    """Open drafts to the client, and email each document's link, which needs no sign-in."""
    # Estimates come first because of the lock order in docs/architecture.md.
    for estimate_id in sorted({item.estimate_id for item in attachments if item.estimate_id}):
        send_proposal(session, settings, estimate_id, email=True)
    for invoice_id in sorted({item.invoice_id for item in attachments if item.invoice_id}):
        send_invoice(session, settings, invoice_id, email=True)
