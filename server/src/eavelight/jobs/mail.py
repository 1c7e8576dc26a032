"""Emails that tell a client about a visit."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.companies.mail import send_company_mail
from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now, get_today
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.runtime import Runtime
from eavelight.jobs.booking import lock_jobs
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.service import match_day
from eavelight.jobs.windows import convert_to_wall_clock, format_day, format_window, get_local_date
from eavelight.mail.compose import MailContent

SEND_VISIT_REMINDER = "send_visit_reminder"
REMINDER_HOUR = 9
VISIT_NOUNS = {
    JobType.INSTALL: "light installation",
    JobType.TAKEDOWN: "light takedown",
    JobType.SERVICE: "service visit",
}


def send_visit_mail(
    runtime: Runtime, session: Session, job: Job, subject: str, sentence: str
) -> None:
    if not job.client.email:
        return
    company = get_company(session)
    highlight = None
    paragraphs = [f"Hi {job.client.name},", sentence]
    if job.start and job.end and job.status == JobStatus.SCHEDULED:
        highlight = format_day(get_local_date(job.start, company.time_zone))
        location = f"at {job.property.address}" if job.property else "there"
        window = format_window(job.start, job.end, company.time_zone)
        paragraphs.append(f"Expect our crew {location} from {window} on:")
    content = MailContent(
        subject=subject,
        paragraphs=paragraphs,
        highlight=highlight,
        footer=f"Need a different day? Contact {company.name}"
        + (f" at {company.phone}." if company.phone else "."),
    )
    send_company_mail(runtime, session, job.client.email, content)


def send_visit_update(runtime: Runtime, session: Session, job_id: UUID) -> None:
    """Email the difference between the job and what its client was last told, if there is one."""
    company = get_company(session)
    # The list is empty if the job was deleted with its client.
    for job in lock_jobs(session, Job.id == job_id):
        start, end = (None, None) if job.status == JobStatus.CANCELLED else (job.start, job.end)
        window_end = end or job.emailed_end
        is_upcoming = window_end is not None and window_end > get_now()
        if not is_upcoming or (start, end) == (job.emailed_start, job.emailed_end):
            return

        noun = VISIT_NOUNS[job.type]
        if start:
            day = get_local_date(start, company.time_zone)
            outcome = "has moved to" if job.emailed_start else "is booked for"
            subject = f"Your {noun} {outcome} {format_day(day)}"
            # A visit that is announced the day before needs no reminder.
            is_imminent = day <= get_today(company.time_zone) + timedelta(days=1)
            job.reminded_date = day if is_imminent else None
        elif job.status == JobStatus.CANCELLED:
            subject = f"Your {noun} is cancelled"
        else:
            subject = f"Your {noun} will be rescheduled"
        job.emailed_start, job.emailed_end = start, end
        send_visit_mail(runtime, session, job, subject, f"{subject}.")


def send_visit_reminder(runtime: Runtime, session: Session, job_id: UUID) -> None:
    company = get_company(session)
    job = session.get(Job, job_id)
    if job is None or job.start is None or job.status != JobStatus.SCHEDULED:
        return
    # The job may have moved since the task was queued.
    if get_local_date(job.start, company.time_zone) == job.reminded_date:
        noun = VISIT_NOUNS[job.type]
        sentence = f"This is a reminder that your {noun} is tomorrow."
        send_visit_mail(runtime, session, job, f"Your {noun} is tomorrow", sentence)


def queue_visit_reminders(runtime: Runtime, now: datetime) -> None:
    """From REMINDER_HOUR in each company's time zone, queue one reminder per visit tomorrow."""
    with runtime.begin(company_id=None) as session:
        companies = session.scalars(select(Company).filter_by(send_visit_emails=True)).all()
    for company in companies:
        local_now = convert_to_wall_clock(now, company.time_zone)
        if local_now.hour < REMINDER_HOUR:
            continue
        tomorrow = local_now.date() + timedelta(days=1)
        with runtime.begin(company.id) as session:
            for job in lock_jobs(
                session,
                match_day(tomorrow, company.time_zone),
                Job.status == JobStatus.SCHEDULED,
                Job.reminded_date.is_distinct_from(tomorrow),
            ):
                job.reminded_date = tomorrow
                enqueue_task(session, SEND_VISIT_REMINDER, job.id, Queue.MAIL)
