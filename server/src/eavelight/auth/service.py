"""Sign-in by emailed code. These functions take a session without a company scope."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.accounts.sessions import start_session
from eavelight.auth.models import SignInCode
from eavelight.auth.schemas import AccountOut, SessionOut
from eavelight.companies.models import Company
from eavelight.core.clock import get_now
from eavelight.core.errors import NotFoundError, RateLimitedError, UnauthenticatedError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record
from eavelight.core.settings import Settings
from eavelight.core.signing import calculate_signature, is_same_secret

SEND_SIGN_IN_CODE = "send_sign_in_code"
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
NO_ACCOUNT_MESSAGE = "No account found"


def derive_code(settings: Settings, code_id: UUID) -> str:
    signature = calculate_signature(settings.secret_key.get_secret_value(), f"code:{code_id}")
    return f"{int.from_bytes(signature) % 1_000_000:06d}"


def list_accounts(session: Session, email: str) -> list[AccountOut]:
    """Return the active accounts of `email`, the most recently used first."""
    statement = (
        select(User.id, User.role, User.name, Company.name.label("company_name"))
        .join(Company, Company.id == User.company_id)
        .where(User.email == email, User.active)
        .order_by(
            User.last_sign_in_at.desc().nulls_last(), User.role == Role.CLIENT, User.created_at
        )
    )
    return [AccountOut.model_validate(row) for row in session.execute(statement)]


def request_code(session: Session, email: str) -> None:
    if not list_accounts(session, email):
        raise NotFoundError(NO_ACCOUNT_MESSAGE)
    session.execute(delete(SignInCode).filter_by(email=email))
    code = add_record(session, SignInCode(email=email, expires_at=get_now() + CODE_LIFETIME))
    enqueue_task(session, SEND_SIGN_IN_CODE, code.id, Queue.MAIL)


def consume_code(session: Session, settings: Settings, email: str, typed_code: str) -> bool:
    """Return whether `typed_code` is right. The caller commits either way, to count the attempt."""
    code = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > get_now())
        .order_by(SignInCode.created_at.desc())
        .with_for_update()
    )
    if code is None:
        raise UnauthenticatedError("That code has expired. Send a new one.", code="code_expired")
    if code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise RateLimitedError("Too many wrong codes. Send a new one.")
    code.attempt_count += 1
    if not is_same_secret(typed_code.replace(" ", ""), derive_code(settings, code.id)):
        return False
    session.execute(delete(SignInCode).filter_by(email=email))
    return True


def sign_in(
    session: Session, settings: Settings, verified_email: str, user_id: UUID | None = None
) -> SessionOut:
    """Start a session for the account `user_id`, or for the most recently used account."""
    accounts = list_accounts(session, verified_email)
    account = next((account for account in accounts if user_id in (None, account.id)), None)
    if account is None:
        raise NotFoundError(NO_ACCOUNT_MESSAGE)
    token = start_session(session, settings, session.get_one(User, account.id))
    return SessionOut(token=token, role=account.role)
