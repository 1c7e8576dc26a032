"""Connecting a company to its own account at the card processor."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.checkouts.models import CardAccount
from eavelight.companies.models import Company
from eavelight.core.card_processor import AccountStatus, CardProcessor
from eavelight.core.database import get_company_id
from eavelight.core.errors import ConflictError
from eavelight.core.records import add_record, lock_record
from eavelight.core.runtime import Runtime

SYNC_CARD_ACCOUNT = "sync_card_account"
ONBOARDING_RETURN_PATH = "/card-account/return"


def get_processor(runtime: Runtime) -> CardProcessor:
    if runtime.adapters.card_processor is None:
        message = "Card payments aren't set up on this server."
        raise ConflictError(message, code="processor_not_configured")
    return runtime.adapters.card_processor


def find_account(session: Session) -> CardAccount | None:
    return session.scalar(select(CardAccount))


def find_ready_account(runtime: Runtime, session: Session) -> CardAccount | None:
    account = find_account(session) if runtime.adapters.card_processor else None
    return account if account and account.status == AccountStatus.READY else None


def sync_account(runtime: Runtime, session: Session, account_id: UUID) -> None:
    account = lock_record(session, CardAccount, account_id)
    status = get_processor(runtime).fetch_account_status(account.provider_ref)
    # Assigning an equal value would still publish a live event.
    if status != account.status:
        account.status = status


def start_onboarding(runtime: Runtime, session: Session, admin_email: str) -> str:
    """Return a single-use URL of the processor's onboarding form."""
    processor = get_processor(runtime)
    # Lock the company row so that concurrent requests create one account.
    company = lock_record(session, Company, get_company_id(session))
    account = find_account(session)
    if account is None or account.status == AccountStatus.NOT_CONNECTED:
        account = account or CardAccount()
        account.provider_ref = processor.create_account(company.name, admin_email)
        account.status = AccountStatus.INCOMPLETE
        add_record(session, account)
    return_url = runtime.settings.public_url + ONBOARDING_RETURN_PATH
    return processor.create_onboarding_url(account.provider_ref, return_url)
