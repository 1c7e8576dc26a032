"""Gives the demo crew's finished jobs their hours, a photo and a note."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.core.ports import MediaStorage
from eavelight.core.runtime import Runtime
from eavelight.fieldwork.models import JobCompletion, JobNote, JobPhoto, TimeEntry
from eavelight.jobs.models import Job, JobStatus
from eavelight.media.photos import EncodedImage
from eavelight.media.service import attach_media, read_media_file, store_encoded_image
from eavelight.media.urls import MediaSize

NOTE_TEXT = "Timer is on the garage outlet, set for dusk to 11 PM. Spare bulbs are in the bin."


def add_shared_photo(session: Session, storage: MediaStorage, job: Job, user_id: UUID) -> None:
    source = job.property.cover_photo
    if source is None:
        return
    encoded = EncodedImage(
        full=read_media_file(storage, source.id, MediaSize.FULL),
        thumbnail=read_media_file(storage, source.id, MediaSize.THUMBNAIL),
        content_type=source.content_type,
        width=source.width,
        height=source.height,
    )
    media = store_encoded_image(session, storage, encoded, user_id)
    attach_media(media, "job", job.id, job.client_id, field="file")
    times = {"recorded_at": job.end, "shared_at": job.end}
    session.add(JobPhoto(job_id=job.id, user_id=user_id, media_id=media.id, **times))


def load_fieldwork(runtime: Runtime, company_id: UUID, crew_user_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        finished = select(Job).where(
            Job.status == JobStatus.DONE, Job.crew_ids.contains([crew_user_id])
        )
        for job in session.scalars(finished).all():
            record = {"job_id": job.id, "user_id": crew_user_id, "created_at": job.end}
            site = {"lat": job.property.lat, "lng": job.property.lng, "distance_meters": 0}
            clock_in = job.start + timedelta(minutes=4)
            session.add(TimeEntry(**record, **site, clock_in=clock_in, clock_out=job.end))
            session.add(JobNote(**record, text=NOTE_TEXT, recorded_at=job.end))
            session.add(JobCompletion(**record, recorded_at=job.end))
            add_shared_photo(session, runtime.adapters.media_storage, job, crew_user_id)
