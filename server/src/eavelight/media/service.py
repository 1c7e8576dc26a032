import asyncio
from typing import IO
from uuid import UUID

from PIL import Image
from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.core.errors import InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_rollback_task, enqueue_task
from eavelight.core.ports import MediaStorage
from eavelight.core.records import add_record, get_record
from eavelight.core.runtime import Runtime
from eavelight.media.models import Media, MediaKind
from eavelight.media.photos import EncodedImage, encode_image
from eavelight.media.urls import MediaSize
from eavelight.media.videos import VideoFormat

DELETE_MEDIA_FILES = "delete_media_files"


def get_file_name(key: UUID, size: MediaSize) -> str:
    return f"{key}-{size}"


def add_media(session: Session, media: Media) -> Media:
    """Insert `media`. Its files, written after this call, are deleted unless the row commits."""
    add_record(session, media)
    enqueue_rollback_task(session, DELETE_MEDIA_FILES, media.id)
    return media


def store_image(
    session: Session, storage: MediaStorage, image: Image.Image, uploaded_by: UUID | None = None
) -> Media:
    return store_encoded_image(session, storage, encode_image(image), uploaded_by)


def store_encoded_image(
    session: Session, storage: MediaStorage, encoded: EncodedImage, uploaded_by: UUID | None = None
) -> Media:
    media = add_media(
        session,
        Media(
            kind=MediaKind.PHOTO,
            content_type=encoded.content_type,
            width=encoded.width,
            height=encoded.height,
            uploaded_by=uploaded_by,
        ),
    )
    asyncio.run(storage.write(get_file_name(media.id, MediaSize.FULL), encoded.full))
    asyncio.run(storage.write(get_file_name(media.id, MediaSize.THUMBNAIL), encoded.thumbnail))
    return media


def store_video(
    session: Session, storage: MediaStorage, file: IO[bytes], video: VideoFormat, uploaded_by: UUID
) -> Media:
    media = add_media(
        session,
        Media(
            kind=MediaKind.VIDEO,
            content_type=video.content_type,
            width=video.width,
            height=video.height,
            uploaded_by=uploaded_by,
        ),
    )
    asyncio.run(storage.copy_file(get_file_name(media.id, MediaSize.FULL), file))
    return media


def get_photo(session: Session, key: UUID, field: str) -> Media:
    """Return the media row unless it is a video. `field` names the request field for the error."""
    media = get_record(session, Media, key)
    if media.kind != MediaKind.PHOTO:
        raise InvalidFieldError(field, "Choose a photo, not a video")
    return media


def read_media_file(storage: MediaStorage, key: UUID, size: MediaSize) -> bytes:
    return asyncio.run(storage.read(get_file_name(key, size)))


def attach_media(
    media: Media, owner_type: str, owner_id: UUID, client_id: UUID | None, field: str
) -> None:
    """Give `media` an owner. `field` names the request field for the error."""
    belongs_elsewhere = media.owner_id not in (None, owner_id)
    if belongs_elsewhere or media.client_id not in (None, client_id):
        raise InvalidFieldError(field, f"This {media.kind} already belongs to another record")
    media.owner_type = owner_type
    media.owner_id = owner_id
    media.client_id = client_id


def detach_media(media: Media) -> None:
    """Remove the owner but keep the file, which measurements may still show."""
    media.owner_type = None
    media.owner_id = None


def can_read_media(user: User, media: Media) -> bool:
    if user.role in (Role.ADMIN, Role.STAFF) or media.uploaded_by == user.id:
        return True
    return user.client_id is not None and media.client_id == user.client_id


def delete_media(session: Session, *conditions: ColumnElement[bool]) -> None:
    for key in session.scalars(delete(Media).where(*conditions).returning(Media.id)):
        enqueue_task(session, DELETE_MEDIA_FILES, key, Queue.DEFAULT)


def delete_client_media(session: Session, client_id: UUID) -> None:
    delete_media(session, Media.client_id == client_id)


def delete_media_files(runtime: Runtime, session: Session, key: UUID) -> None:
    for size in MediaSize:
        asyncio.run(runtime.adapters.media_storage.delete(get_file_name(key, size)))
