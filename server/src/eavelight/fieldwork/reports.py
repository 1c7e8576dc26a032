"""Photos, notes and Mark done."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.core.clock import get_now
from eavelight.core.errors import InvalidFieldError
from eavelight.core.events import Event, queue_event
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.ports import MediaStorage
from eavelight.core.records import lock_record
from eavelight.fieldwork.intake import record_once
from eavelight.fieldwork.models import JobChange, JobCompletion, JobNote, JobPhoto
from eavelight.fieldwork.schemas import JobEventCreate, JobNoteCreate, JobPhotoCreate
from eavelight.jobs.booking import change_job
from eavelight.jobs.models import OPEN_STATUSES, Job, JobStatus, JobType
from eavelight.media.photos import decode_photo, encode_image
from eavelight.media.service import attach_media, store_encoded_image
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_activity

START_PAYMENT_TERMS = "start_payment_terms"


def add_note(session: Session, user: User, body: JobNoteCreate) -> JobNote:
    note = JobNote(text=body.text, recorded_at=body.recorded_at)
    return record_once(session, user, JobNote, body, lambda job, job_change: note)


def add_photo(
    session: Session, storage: MediaStorage, user: User, body: JobPhotoCreate
) -> JobPhoto:
    # Encoding is slow, so it precedes the lock on the job.
    image, _ = decode_photo(body.file.file)
    encoded = encode_image(image)

    def store_photo(job: Job, job_change: JobChange | None) -> JobPhoto:
        media = store_encoded_image(session, storage, encoded, user.id)
        attach_media(media, "job", job.id, client_id=None, field="file")
        return JobPhoto(media_id=media.id, recorded_at=body.recorded_at)

    return record_once(session, user, JobPhoto, body, store_photo)


def mark_done(session: Session, user: User, body: JobEventCreate) -> JobCompletion:
    """Finish the job. A cancelled job stays cancelled, and the completion is kept as flagged."""

    def finish_job(job: Job, job_change: JobChange | None) -> JobCompletion:
        if job.status in OPEN_STATUSES:
            change_job(session, job, {"status": JobStatus.DONE})
            record_activity(
                session, ActivityKind.JOB_DONE, job.client_id, job.id, job_type=job.type
            )
            if job.type == JobType.INSTALL and job.opportunity_id:
                enqueue_task(session, START_PAYMENT_TERMS, job.id, Queue.DEFAULT)
        return JobCompletion(recorded_at=body.recorded_at)

    return record_once(session, user, JobCompletion, body, finish_job)


def set_shared_photos(session: Session, job_id: UUID, photo_ids: list[UUID]) -> None:
    job = lock_record(session, Job, job_id)
    photos = session.scalars(select(JobPhoto).filter_by(job_id=job.id)).all()
    if not set(photo_ids) <= {photo.id for photo in photos}:
        raise InvalidFieldError("sharedPhotoIds", "Choose photos of this job")
    for photo in photos:
        is_shared = photo.id in photo_ids
        photo.shared_at = (photo.shared_at or get_now()) if is_shared else None
        photo.media.client_id = job.client_id if is_shared else None
    queue_event(session, Event(type="fieldwork", id=job.id, client_id=job.client_id))
