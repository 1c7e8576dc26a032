"""Runs outbox tasks in the Celery worker.

A handler's writes commit together with the deletion of its task, so they happen once. Its effects
outside the database, such as a mail, repeat if the worker dies before that commit.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from celery import Celery
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import AccessLink, UserSession
from eavelight.accounts.service import SEND_INVITATION
from eavelight.adapters.celery_queue import RUN_OUTBOX_TASK, create_celery
from eavelight.auth.mail import send_invitation, send_sign_in_code
from eavelight.auth.models import SignInCode
from eavelight.auth.service import SEND_SIGN_IN_CODE
from eavelight.checkouts.accounts import SYNC_CARD_ACCOUNT, sync_account
from eavelight.checkouts.sync import (
    SYNC_CHECKOUT,
    expire_stale_checkouts,
    reconcile_checkouts,
    sync_checkout,
)
from eavelight.clients.service import ANNOUNCE_CLIENT_JOBS
from eavelight.core.background import UNUSED_TASK_LIFETIME
from eavelight.core.clock import get_now
from eavelight.core.idempotency import KEY_LIFETIME, IdempotencyKey
from eavelight.core.outbox import OutboxTask, lock_due_task
from eavelight.core.ports import Adapters, MailError
from eavelight.core.runtime import Runtime
from eavelight.core.settings import Settings
from eavelight.designs.photo_tasks import RUN_RENDER, RUN_ROOFLINE_SEARCH, purge_photo_tasks
from eavelight.designs.rendering import run_render, run_roofline_search
from eavelight.designs.sharing import SEND_DESIGN_MAIL, send_design_mail
from eavelight.estimates.discount_deadline import remove_expired_discounts
from eavelight.exports.service import BUILD_ARCHIVE, DELETE_ARCHIVE, build_archive, delete_archive
from eavelight.fieldwork.reports import START_PAYMENT_TERMS
from eavelight.imports.models import ClientImport
from eavelight.imports.processing import run_client_import
from eavelight.imports.service import RUN_CLIENT_IMPORT
from eavelight.invoices.due_dates import start_payment_terms
from eavelight.invoices.mail import send_invoice_mail
from eavelight.invoices.service import EXPIRE_STALE_CHECKOUTS, SEND_INVOICE_MAIL
from eavelight.jobs.booking import SEND_VISIT_UPDATE
from eavelight.jobs.client_changes import announce_client_jobs
from eavelight.jobs.mail import (
    SEND_VISIT_REMINDER,
    queue_visit_reminders,
    send_visit_reminder,
    send_visit_update,
)
from eavelight.media.purge import purge_unattached_media
from eavelight.media.service import DELETE_MEDIA_FILES, delete_media_files
from eavelight.messages.mail import send_unread_messages_mail
from eavelight.messages.service import SEND_UNREAD_MESSAGES_MAIL, post_sent_document
from eavelight.notifications.activities import notify_of_activity
from eavelight.notifications.mail import notify_of_failed_mail, send_notification_mail
from eavelight.notifications.service import SEND_NOTIFICATION_MAIL, purge_notifications
from eavelight.payments.mail import send_receipt_mail
from eavelight.payments.service import SEND_RECEIPT_MAIL
from eavelight.planning.models import SeasonPlan
from eavelight.planning.proposal import run_season_plan
from eavelight.planning.service import RUN_SEASON_PLAN
from eavelight.proposals.mail import send_proposal_mail
from eavelight.proposals.service import SEND_PROPOSAL_MAIL
from eavelight.renewals.mail import send_renewal_mail, send_renewal_reminder
from eavelight.renewals.reminders import SEND_RENEWAL_REMINDER
from eavelight.renewals.sending import SEND_RENEWAL_MAIL
from eavelight.routing.models import RouteOptimization
from eavelight.routing.optimization import run_route_optimization
from eavelight.routing.service import RUN_ROUTE_OPTIMIZATION
from eavelight.timeline.recording import NOTIFY_OF_ACTIVITY, POST_SENT_DOCUMENT

logger = logging.getLogger(__name__)

TASK_HANDLERS: dict[str, Callable[[Runtime, Session, UUID], None]] = {
    ANNOUNCE_CLIENT_JOBS: announce_client_jobs,
    BUILD_ARCHIVE: build_archive,
    DELETE_ARCHIVE: delete_archive,
    DELETE_MEDIA_FILES: delete_media_files,
    NOTIFY_OF_ACTIVITY: notify_of_activity,
    POST_SENT_DOCUMENT: post_sent_document,
    RUN_CLIENT_IMPORT: run_client_import,
    RUN_RENDER: run_render,
    RUN_ROOFLINE_SEARCH: run_roofline_search,
    EXPIRE_STALE_CHECKOUTS: expire_stale_checkouts,
    SEND_DESIGN_MAIL: send_design_mail,
    RUN_ROUTE_OPTIMIZATION: run_route_optimization,
    RUN_SEASON_PLAN: run_season_plan,
    SEND_INVITATION: send_invitation,
    SEND_INVOICE_MAIL: send_invoice_mail,
    SEND_NOTIFICATION_MAIL: send_notification_mail,
    SEND_PROPOSAL_MAIL: send_proposal_mail,
    SEND_RECEIPT_MAIL: send_receipt_mail,
    SEND_RENEWAL_MAIL: send_renewal_mail,
    SEND_RENEWAL_REMINDER: send_renewal_reminder,
    SEND_SIGN_IN_CODE: send_sign_in_code,
    SEND_UNREAD_MESSAGES_MAIL: send_unread_messages_mail,
    SEND_VISIT_REMINDER: send_visit_reminder,
    SEND_VISIT_UPDATE: send_visit_update,
    START_PAYMENT_TERMS: start_payment_terms,
    SYNC_CARD_ACCOUNT: sync_account,
    SYNC_CHECKOUT: sync_checkout,
}

MAX_ATTEMPTS = 12
FIRST_RETRY_DELAY = timedelta(seconds=15)
SWEEP_INTERVAL = timedelta(seconds=15)
SWEEP_BATCH_SIZE = 500
RECONCILIATION_INTERVAL = timedelta(minutes=5)
PURGE_INTERVAL = timedelta(hours=1)
DISCOUNT_EXPIRY_INTERVAL = timedelta(minutes=15)
REMINDER_INTERVAL = timedelta(minutes=15)
MISSED_INTERVAL_COUNT = 4


def schedule_retry(task: OutboxTask, error: Exception) -> None:
    delay = FIRST_RETRY_DELAY * 2**task.attempt_count
    task.attempt_count += 1
    task.last_error = repr(error)
    is_permanent = isinstance(error, MailError) and error.is_permanent
    is_final = is_permanent or task.attempt_count >= MAX_ATTEMPTS
    task.run_at = None if is_final else get_now() + delay


def record_failure(runtime: Runtime, failed_task: OutboxTask, error: Exception) -> None:
    with runtime.begin(failed_task.company_id) as session:
        task = lock_due_task(session, failed_task.id)
        if task is None:
            return
        schedule_retry(task, error)
        if task.run_at is None and task.company_id and isinstance(error, MailError):
            notify_of_failed_mail(session, error.mail, task.requested_by)


def run_task(runtime: Runtime, task_id: UUID) -> None:
    with runtime.begin(company_id=None) as session:
        task = session.get(OutboxTask, task_id)
    if task is None:
        return
    try:
        with runtime.begin(task.company_id) as session:
            locked_task = lock_due_task(session, task_id)
            if locked_task is None:
                return
            TASK_HANDLERS[task.name](runtime, session, task.subject_id)
            session.delete(locked_task)
    except Exception as error:
        logger.exception("Task name=%s failed for subject_id=%s", task.name, task.subject_id)
        record_failure(runtime, task, error)
    else:
        logger.info("Task name=%s finished for subject_id=%s", task.name, task.subject_id)


def sweep_outbox(runtime: Runtime) -> None:
    """Publish the tasks that are due: retries, and those whose first publication was lost."""
    with runtime.begin(company_id=None) as session:
        tasks = session.scalars(
            select(OutboxTask)
            .where(OutboxTask.run_at <= get_now())
            .order_by(OutboxTask.run_at)
            .limit(SWEEP_BATCH_SIZE)
        ).all()
    for task in tasks:
        runtime.adapters.task_queue.publish(task.id, task.queue)


def purge_expired_rows(runtime: Runtime) -> None:
    now = get_now()
    with runtime.begin(company_id=None) as session:
        for model in (SignInCode, UserSession, AccessLink):
            session.execute(delete(model).where(model.expires_at < now))
        session.execute(
            delete(IdempotencyKey).where(IdempotencyKey.created_at < now - KEY_LIFETIME)
        )
        for task_model in (ClientImport, RouteOptimization, SeasonPlan):
            is_old = task_model.created_at < now - UNUSED_TASK_LIFETIME
            session.execute(delete(task_model).where(is_old))
        purge_photo_tasks(session)
        purge_unattached_media(session)
        purge_notifications(session)


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    runtime = Runtime(settings, adapters)
    celery = create_celery(settings)

    @celery.task(name=RUN_OUTBOX_TASK, shared=False)
    def run_outbox_task(task_id: str) -> None:
        run_task(runtime, UUID(task_id))

    @celery.task(name="sweep_outbox", shared=False)
    def run_sweep() -> None:
        sweep_outbox(runtime)

    @celery.task(name="purge_expired_rows", shared=False)
    def run_purge() -> None:
        purge_expired_rows(runtime)

    @celery.task(name="queue_visit_reminders", shared=False)
    def run_visit_reminders() -> None:
        queue_visit_reminders(runtime, get_now())

    @celery.task(name="remove_expired_discounts", shared=False)
    def run_discount_expiry() -> None:
        remove_expired_discounts(runtime)

    @celery.task(name="reconcile_checkouts", shared=False)
    def run_reconciliation() -> None:
        reconcile_checkouts(runtime)

    # Without an expiry, a worker that returns from an outage would run every missed sweep.
    celery.conf.beat_schedule = {
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": MISSED_INTERVAL_COUNT * interval.total_seconds()},
        }
        for task, interval in (
            (run_sweep, SWEEP_INTERVAL),
            (run_purge, PURGE_INTERVAL),
            (run_visit_reminders, REMINDER_INTERVAL),
            (run_discount_expiry, DISCOUNT_EXPIRY_INTERVAL),
            (run_reconciliation, RECONCILIATION_INTERVAL),
        )
    }
    return celery
