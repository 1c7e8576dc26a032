from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from eavelight.accounts.access import Credentials, get_bearer_token
from eavelight.accounts.sessions import decode_session_token, get_active_session
from eavelight.core.records import create_not_found_error, get_record
from eavelight.core.runtime import ReservedRuntime
from eavelight.downloads.access import can_download_media
from eavelight.media.models import Media, MediaKind
from eavelight.media.service import get_file_name
from eavelight.media.urls import SIGNING_PERIOD_SECONDS, MediaSize, is_valid_signature

router = APIRouter(prefix="/media", tags=["media"])


@router.get("/{key}", response_class=Response)
def get_media_file(
    runtime: ReservedRuntime,
    credentials: Credentials,
    key: UUID,
    size: MediaSize = MediaSize.FULL,
    expires: int = 0,
    signature: str | None = None,
) -> Response:
    """Serve a file, or a range of it, to the holder of a session token or of a signed URL."""
    if signature is not None:
        with runtime.begin(company_id=None) as session:
            media = get_record(session, Media, key)
        is_allowed = is_valid_signature(media.url_secret, expires, signature)
    else:
        claims = decode_session_token(runtime.settings, get_bearer_token(credentials))
        with runtime.begin(claims.company_id) as session:
            user = get_active_session(session, claims.session_id).user
            media = get_record(session, Media, key)
            is_allowed = can_download_media(session, user, media)
    if not is_allowed or (size == MediaSize.THUMBNAIL and media.kind == MediaKind.VIDEO):
        raise create_not_found_error(Media)
    return FileResponse(
        runtime.adapters.media_storage.get_path(get_file_name(key, size)),
        media_type=media.content_type,
        headers={
            "Cache-Control": f"private, max-age={SIGNING_PERIOD_SECONDS}",
            "Vary": "Authorization",
            "X-Content-Type-Options": "nosniff",
        },
    )
