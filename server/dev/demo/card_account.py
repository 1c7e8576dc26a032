from sqlalchemy.orm import Session

from eavelight.checkouts.accounts import find_account, start_onboarding, sync_account
from eavelight.core.runtime import Runtime


def connect_card_account(runtime: Runtime, session: Session, admin_email: str) -> None:
    start_onboarding(runtime, session, admin_email)
    account = find_account(session)
    runtime.adapters.card_processor.approve_account(account.provider_ref)
    sync_account(runtime, session, account.id)
