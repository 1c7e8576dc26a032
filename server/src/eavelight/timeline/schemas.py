from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, StringConstraints

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import PatchSchema, Schema, Text
from eavelight.timeline.models import ActivityKind

NoteText = Annotated[Text, StringConstraints(min_length=1)]


class ActivityDetails(Schema):
    model_config = ConfigDict(extra="forbid")

    number: int | None = None
    amount: int | None = None
    balance: int | None = None
    method: str | None = None
    stage: str | None = None
    signer_name: str | None = None
    job_type: str | None = None
    start: str | None = None


class ActivityQuery(PageQuery):
    client_id: UUID
    kind: ActivityKind | None = None


class NoteCreate(Schema):
    client_id: UUID
    text: NoteText


class NoteUpdate(PatchSchema):
    text: NoteText


class AuthorOut(Schema):
    id: UUID
    name: str


class ActivityOut(Schema):
    id: UUID
    version: int
    kind: ActivityKind
    record_id: UUID | None
    text: str
    details: ActivityDetails
    user: AuthorOut | None
    is_by_client: bool
    created_at: datetime
    edited_at: datetime | None
