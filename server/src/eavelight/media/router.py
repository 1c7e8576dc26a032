from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from eavelight.accounts.access import Credentials, TeamMember, get_bearer_token
from eavelight.accounts.sessions import decode_session_token, get_active_session
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import create_not_found_error, get_record
from eavelight.core.runtime import ReservedRuntime
from eavelight.media import service
from eavelight.media.models import Media
from eavelight.media.photos import decode_photo
from eavelight.media.schemas import GpsPositionOut, UploadedMediaOut
from eavelight.media.urls import SIGNING_PERIOD_SECONDS, MediaSize, is_valid_signature

MAX_PHOTO_MEGABYTES = 30

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
def upload_media(
    context: TeamMember, file: UploadFile, idempotency: Idempotency
) -> UploadedMediaOut:
    """Store a photo without its metadata. `gps` holds the position that its GPS tag named."""
    session, storage = context.session, context.runtime.adapters.media_storage
    image, position = decode_photo(file.file)
    media = idempotency.create_once(
        session, Media, lambda: service.store_image(session, storage, image, context.user.id)
    )
    uploaded = UploadedMediaOut.model_validate(media)
    uploaded.gps = GpsPositionOut.model_validate(position) if position else None
    return uploaded


@router.get("/{key}", response_class=Response)
def get_media_file(
    runtime: ReservedRuntime,
    credentials: Credentials,
    key: UUID,
    size: MediaSize = MediaSize.FULL,
    expires: int = 0,
    signature: str | None = None,
) -> Response:
    """Serve a file to the holder of a session token or of a signed URL."""
    if signature is not None:
        with runtime.begin(company_id=None) as session:
            media = get_record(session, Media, key)
        is_allowed = is_valid_signature(media.url_secret, expires, signature)
    else:
        claims = decode_session_token(runtime.settings, get_bearer_token(credentials))
        with runtime.begin(claims.company_id) as session:
            user = get_active_session(session, claims.session_id).user
            media = get_record(session, Media, key)
        is_allowed = service.can_read_media(user, media)
    if not is_allowed:
        raise create_not_found_error(Media)
    return Response(
        service.read_media_file(runtime.adapters.media_storage, key, size),
        media_type=media.content_type,
        headers={
            "Cache-Control": f"private, max-age={SIGNING_PERIOD_SECONDS}",
            "Vary": "Authorization",
            "X-Content-Type-Options": "nosniff",
        },
    )
