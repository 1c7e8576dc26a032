"""Proposal, payment and design links.

A token is the HMAC of the link's random id. The database holds only its hash, yet the mail task
and a later "Share link" can rebuild the URL.
"""

from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import AccessLink
from eavelight.core.clock import get_now
from eavelight.core.errors import UnauthenticatedError
from eavelight.core.records import add_record
from eavelight.core.settings import Settings
from eavelight.core.signing import calculate_signature, hash_token

LINK_LIFETIME = timedelta(days=90)
TOKEN_BYTE_COUNT = 24


def derive_link_token(settings: Settings, link_id: UUID) -> str:
    signature = calculate_signature(settings.secret_key.get_secret_value(), f"link:{link_id}")
    return urlsafe_b64encode(signature[:TOKEN_BYTE_COUNT]).decode()


def get_link_url(settings: Settings, link: AccessLink) -> str:
    return f"{settings.public_url}/p/{derive_link_token(settings, link.id)}"


def build_link(
    settings: Settings,
    client_id: UUID,
    *,
    estimate_id: UUID | None = None,
    invoice_id: UUID | None = None,
    design_id: UUID | None = None,
) -> AccessLink:
    link_id = uuid4()
    return AccessLink(
        id=link_id,
        token_hash=hash_token(derive_link_token(settings, link_id)),
        client_id=client_id,
        estimate_id=estimate_id,
        invoice_id=invoice_id,
        design_id=design_id,
        expires_at=get_now() + LINK_LIFETIME,
    )


def create_link(
    session: Session, settings: Settings, client_id: UUID, **document_id: UUID
) -> AccessLink:
    """Save a link to the given `estimate_id`, `invoice_id` or `design_id`."""
    return add_record(session, build_link(settings, client_id, **document_id))


def get_valid_link(session: Session, token: str) -> AccessLink:
    link = session.scalar(select(AccessLink).filter_by(token_hash=hash_token(token)))
    if link is None or link.expires_at <= get_now():
        raise UnauthenticatedError("This link is no longer active.", code="link_expired")
    return link


def revoke_links(session: Session, **link_columns: UUID) -> None:
    """Delete the links with the given `client_id`, `estimate_id`, `invoice_id` or `design_id`."""
    session.execute(delete(AccessLink).filter_by(**link_columns))
