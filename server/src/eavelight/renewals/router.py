from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.renewals import offers, reminders, sending
from eavelight.renewals.models import RenewalBatch
from eavelight.renewals.schemas import (
    ReminderQuery,
    RemindersOut,
    RenewalBatchOut,
    RenewalCreate,
    RenewalPreviewOut,
    RenewalTerms,
)

router = APIRouter(prefix="/renewals", tags=["seasons"])


@router.get("/preview")
def preview_renewals(context: Office, terms: Annotated[RenewalTerms, Query()]) -> RenewalPreviewOut:
    """Price each of last season's homes that has no estimate in the season yet."""
    return offers.preview_renewals(context.session, terms)


@router.post("", status_code=201)
def send_renewals(
    context: Office, body: RenewalCreate, idempotency: Idempotency
) -> RenewalBatchOut:
    """Create and send a proposal for each home, all or nothing."""
    session, settings = context.session, context.runtime.settings
    batch = idempotency.create_once(
        session, RenewalBatch, lambda: sending.send_renewals(session, settings, body)
    )
    return RenewalBatchOut.model_validate(batch)


@router.get("/reminders")
def count_renewal_reminders(
    context: Office, query: Annotated[ReminderQuery, Query()]
) -> RemindersOut:
    """Return how many reminders a POST would send now."""
    return RemindersOut(reminder_count=reminders.count_reminders(context.session, query.season))


@router.post("/reminders")
def send_renewal_reminders(context: Office, body: ReminderQuery) -> RemindersOut:
    """Email the homes that have not answered, each at most once in 24 hours."""
    count = reminders.send_reminders(context.session, context.runtime.settings, body.season)
    return RemindersOut(reminder_count=count)
