"""Signed download links, so that a browser's download manager can fetch a large archive."""

from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.core.background import TaskStatus
from eavelight.core.clock import get_now
from eavelight.core.errors import NotFoundError
from eavelight.core.settings import Settings
from eavelight.core.signing import calculate_signature, is_same_secret
from eavelight.exports.models import ExportArchive
from eavelight.exports.schemas import ArchiveLinkQuery

LINK_LIFETIME_SECONDS = 15 * 60
UNAVAILABLE_MESSAGE = "This download isn't available. Open Export in the app for a new one."


def sign_link(settings: Settings, archive_id: UUID, user_id: UUID, expires: int) -> str:
    message = f"export-archive:{archive_id}:{user_id}:{expires}"
    return calculate_signature(settings.secret_key.get_secret_value(), message).hex()


def get_ready_archive(session: Session, archive_id: UUID) -> ExportArchive:
    archive = session.get(ExportArchive, archive_id)
    if archive is None or archive.status != TaskStatus.READY or archive.expires_at <= get_now():
        raise NotFoundError(UNAVAILABLE_MESSAGE)
    return archive


def create_link_path(settings: Settings, archive: ExportArchive, user: User) -> str:
    expires = int(get_now().timestamp()) + LINK_LIFETIME_SECONDS
    signature = sign_link(settings, archive.id, user.id, expires)
    query = f"userId={user.id}&expires={expires}&signature={signature}"
    return f"/exports/archives/{archive.id}/file?{query}"


def get_linked_archive(
    session: Session, settings: Settings, archive_id: UUID, link: ArchiveLinkQuery
) -> ExportArchive:
    """A link works until it expires, and only while its creator is an active admin."""
    expected_signature = sign_link(settings, archive_id, link.user_id, link.expires)
    is_current = link.expires > get_now().timestamp()
    if not is_current or not is_same_secret(link.signature, expected_signature):
        raise NotFoundError(UNAVAILABLE_MESSAGE)
    user = session.get(User, link.user_id)
    if user is None or not user.active or user.role != Role.ADMIN:
        raise NotFoundError(UNAVAILABLE_MESSAGE)
    return get_ready_archive(session, archive_id)
