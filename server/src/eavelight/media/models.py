import secrets
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, synonym

from eavelight.core.models import (
    CompanyRecord,
    create_company_key,
    create_enum_check,
)


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class Media(CompanyRecord):
    __tablename__ = "media"
    __table_args__ = (create_company_key(), create_enum_check("kind", MediaKind))

    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    owner_type: Mapped[str | None]
    owner_id: Mapped[UUID | None] = mapped_column(index=True)
    # Order among the media of one owner.
    position: Mapped[int] = mapped_column(default=0)
    # The client who may read the file. client_id and uploaded_by have no foreign keys, since
    # companies, clients and users refer to each other through this table.
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    uploaded_by: Mapped[UUID | None]
    url_secret: Mapped[str] = mapped_column(default=secrets.token_urlsafe)

    key: Mapped[UUID] = synonym("id")
