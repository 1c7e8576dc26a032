"""Signed URLs, for image and video views that cannot send the bearer header."""

from enum import StrEnum
from uuid import UUID

from eavelight.core.clock import get_now
from eavelight.core.signing import calculate_signature, is_same_secret

SIGNING_PERIOD_SECONDS = 3600


class MediaSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def sign_expiry(url_secret: str, expires: int) -> str:
    return calculate_signature(url_secret, str(expires)).hex()[:32]


def create_signed_url(key: UUID, url_secret: str, size: MediaSize) -> str:
    """Return a path that is valid for one to two periods, and constant within one, for caching."""
    period_index = int(get_now().timestamp()) // SIGNING_PERIOD_SECONDS
    expires = (period_index + 2) * SIGNING_PERIOD_SECONDS
    signature = sign_expiry(url_secret, expires)
    return f"/media/{key}?size={size}&expires={expires}&signature={signature}"


def is_valid_signature(url_secret: str, expires: int, signature: str) -> bool:
    is_current = expires > get_now().timestamp()
    return is_current and is_same_secret(signature, sign_expiry(url_secret, expires))
