from fastapi import APIRouter, Request

from eavelight.accounts.access import SignedIn
from eavelight.accounts.schemas import UserOut
from eavelight.accounts.sessions import end_session
from eavelight.auth import service
from eavelight.auth.schemas import (
    AccountSwitch,
    CodeRequest,
    CodeRequestOut,
    CodeVerification,
    ProfileOut,
    SessionOut,
)
from eavelight.companies.schemas import CompanyProfileOut
from eavelight.companies.service import get_company
from eavelight.core.errors import UnauthenticatedError
from eavelight.core.rate_limit import enforce_rate_limit, reset_rate_limit
from eavelight.core.runtime import ReservedRuntime, Runtime

CODE_REQUESTS_PER_EMAIL = 5

router = APIRouter(prefix="/auth", tags=["auth"])


def enforce_ip_limit(runtime: Runtime, request: Request) -> None:
    ip_address = request.client.host if request.client else "unknown"
    enforce_rate_limit(runtime, f"ip:{ip_address}", runtime.settings.sign_in_requests_per_ip)


@router.post("/request")
def request_code(runtime: ReservedRuntime, request: Request, body: CodeRequest) -> CodeRequestOut:
    enforce_ip_limit(runtime, request)
    enforce_rate_limit(runtime, f"email:{body.email}", CODE_REQUESTS_PER_EMAIL)
    with runtime.begin(company_id=None) as session:
        service.request_code(session, body.email)
    return CodeRequestOut(expires_in_seconds=service.CODE_LIFETIME.seconds)


@router.post("/verify")
def verify_code(runtime: ReservedRuntime, request: Request, body: CodeVerification) -> SessionOut:
    enforce_ip_limit(runtime, request)
    with runtime.begin(company_id=None) as session:
        if service.consume_code(session, runtime.settings, body.email, body.code):
            reset_rate_limit(runtime, f"email:{body.email}")
            return service.sign_in(session, runtime.settings, body.email)
    message = "That code isn't right. Check it and try again."
    raise UnauthenticatedError(message, code="invalid_code", fields={"code": message})


@router.get("/me")
def get_profile(context: SignedIn) -> ProfileOut:
    with context.runtime.begin(company_id=None) as unscoped_session:
        accounts = service.list_accounts(unscoped_session, context.user_session.verified_email)
    return ProfileOut(
        user=UserOut.model_validate(context.user),
        company=CompanyProfileOut.model_validate(get_company(context.session)),
        accounts=accounts,
    )


@router.post("/switch")
def switch_account(context: SignedIn, body: AccountSwitch) -> SessionOut:
    """Start a session for another account of the same address.

    The current session stays valid until it is signed out, so a lost response signs nobody out.
    """
    runtime, email = context.runtime, context.user_session.verified_email
    with runtime.begin(company_id=None) as unscoped_session:
        return service.sign_in(unscoped_session, runtime.settings, email, body.user_id)


@router.post("/sign-out", status_code=204)
def sign_out(context: SignedIn) -> None:
    end_session(context.session, context.user_session)
