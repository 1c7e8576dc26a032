from functools import partial

from fastapi import APIRouter, UploadFile

from eavelight.accounts.access import SignedIn
from eavelight.core.body_limit import check_body_size
from eavelight.core.idempotency import Idempotency
from eavelight.media import service
from eavelight.media.models import Media
from eavelight.media.photos import decode_photo
from eavelight.media.schemas import GpsPositionOut, UploadedMediaOut
from eavelight.media.videos import erase_metadata, read_video_format

MAX_PHOTO_MEGABYTES = 30
MAX_VIDEO_MEGABYTES = 200

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
def upload_media(context: SignedIn, file: UploadFile, idempotency: Idempotency) -> UploadedMediaOut:
    """Store a video or a photo without its metadata. `gps` holds the photo's GPS tag."""
    session, storage = context.session, context.runtime.adapters.media_storage
    position = None
    if video := read_video_format(file.file):
        erase_metadata(file.file)
        store = partial(service.store_video, session, storage, file.file, video, context.user.id)
    else:
        check_body_size(file.size or 0, MAX_PHOTO_MEGABYTES)
        image, position = decode_photo(file.file)
        store = partial(service.store_image, session, storage, image, context.user.id)
    media = idempotency.create_once(session, Media, store)
    uploaded = UploadedMediaOut.model_validate(media)
    uploaded.gps = GpsPositionOut.model_validate(position) if position else None
    return uploaded
