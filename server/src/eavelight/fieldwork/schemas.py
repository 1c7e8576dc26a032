from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import AfterValidator, AwareDatetime, Field

from eavelight.core.clock import get_now
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Blankable, Latitude, Longitude, Schema, Text
from eavelight.fieldwork.models import JobChange, ReviewFlag
from eavelight.jobs.schemas import JobOut, validate_year
from eavelight.media.schemas import MediaOut

DeviceTime = Annotated[AwareDatetime, AfterValidator(validate_year)]


class FieldRecordCreate(Schema):
    id: UUID = Field(
        default_factory=uuid4, description="From the device. A replay returns the first record."
    )
    job_id: UUID
    job_start: DeviceTime | None = Field(
        default=None, description="The job's start as the device knew it; reveals a moved job."
    )


class TimeEntryCreate(FieldRecordCreate):
    clock_in: DeviceTime = Field(default_factory=get_now)
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_meters: Annotated[float, Field(ge=0)] | None = None
    reason: Blankable[Text] = None


class ClockOutCreate(Schema):
    clock_out: DeviceTime = Field(default_factory=get_now)


class TimeEntryQuery(PageQuery):
    job_id: UUID | None = None
    user_id: UUID | None = None
    needs_review: bool | None = None


class JobEventCreate(FieldRecordCreate):
    recorded_at: DeviceTime = Field(default_factory=get_now)


class JobNoteCreate(JobEventCreate):
    text: Annotated[Text, Field(min_length=1)]


class JobPhotoCreate(JobEventCreate):
    file: UploadFile


class PhotoSharing(Schema):
    shared_photo_ids: list[UUID] = Field(
        max_length=500, description="The job's other photos are hidden from the client."
    )


class WorkerOut(Schema):
    id: UUID
    name: str


class FieldRecordOut(Schema):
    id: UUID
    job_id: UUID
    user_id: UUID
    user: WorkerOut
    job_change: JobChange | None
    created_at: datetime = Field(description="When the server received the record.")


class TimeEntryOut(FieldRecordOut):
    version: int
    clock_in: datetime
    clock_out: datetime | None
    device_clock_out: datetime | None
    clock_out_received_at: datetime | None
    lat: float | None
    lng: float | None
    accuracy_meters: float | None
    distance_meters: int | None
    reason: str
    flags: list[ReviewFlag]
    needs_review: bool


class JobEventOut(FieldRecordOut):
    recorded_at: datetime


class JobNoteOut(JobEventOut):
    text: str


class JobPhotoOut(JobEventOut):
    media: MediaOut
    shared_at: datetime | None


class JobWorkOut(Schema):
    """What crews recorded on a job, oldest first. A crew member gets only their own hours."""

    time_entries: list[TimeEntryOut]
    photos: list[JobPhotoOut]
    notes: list[JobNoteOut]
    completions: list[JobEventOut]


class CrewJobOut(Schema):
    job: JobOut
    work: JobWorkOut


class CrewScheduleOut(Schema):
    items: list[CrewJobOut]
