from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.responses import FileResponse

from eavelight.accounts.access import Credentials, SignedIn, get_bearer_token
from eavelight.accounts.sessions import decode_session_token, get_active_session
from eavelight.core.body_limit import check_body_size
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import create_not_found_error, get_record
from eavelight.core.runtime import ReservedRuntime
from eavelight.media import service
from eavelight.media.models import Media
from eavelight.media.photos import decode_photo
from eavelight.media.schemas import GpsPositionOut, UploadedMediaOut
from eavelight.media.urls import SIGNING_PERIOD_SECONDS, MediaSize, is_valid_signature
from eavelight.media.videos import read_video_format

MAX_PHOTO_MEGABYTES = 30
MAX_VIDEO_MEGABYTES = 200

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
def upload_media(context: SignedIn, file: UploadFile, idempotency: Idempotency) -> UploadedMediaOut:
    """Store a video, or a photo without its metadata. `gps` holds the photo's GPS tag."""
    session, storage = context.session, context.runtime.adapters.media_storage
    position = None
    if video := read_video_format(file.file):
        store = partial(service.store_video, session, storage, file.file, video, context.user.id)
    else:
        check_body_size(file.size or 0, MAX_PHOTO_MEGABYTES)
        image, position = decode_photo(file.file)
        store = partial(service.store_image, session, storage, image, context.user.id)
    media = idempotency.create_once(session, Media, store)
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
        is_allowed = service.can_read_media(user, media)
    if not is_allowed or (size == MediaSize.THUMBNAIL and media.thumbnail_url is None):
        raise create_not_found_error(Media)
    return FileResponse(
        runtime.adapters.media_storage.get_path(service.get_file_name(key, size)),
        media_type=media.content_type,
        headers={
            "Cache-Control": f"private, max-age={SIGNING_PERIOD_SECONDS}",
            "Vary": "Authorization",
            "X-Content-Type-Options": "nosniff",
        },
    )
