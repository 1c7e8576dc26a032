from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from eavelight.accounts.access import Admin, Office
from eavelight.checkouts import accounts, service
from eavelight.checkouts.models import Checkout
from eavelight.checkouts.schemas import CardAccountOut, CheckoutOut, OnboardingOut
from eavelight.checkouts.sync import receive_event
from eavelight.core.app_link_page import create_app_link_page
from eavelight.core.card_processor import AccountStatus, CheckoutStatus
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery, paginate
from eavelight.core.records import get_record
from eavelight.core.runtime import ReservedRuntime
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment
from eavelight.payments.schemas import PaymentOut, RefundCreate

router = APIRouter()


@router.get("/card-account", tags=["company"])
def get_card_account(context: Office) -> CardAccountOut:
    if context.runtime.adapters.card_processor is None:
        return CardAccountOut(status="unavailable")
    account = accounts.find_account(context.session)
    return CardAccountOut(status=account.status if account else AccountStatus.NOT_CONNECTED)


@router.post("/card-account/onboarding", tags=["company"])
def start_card_onboarding(context: Admin) -> OnboardingOut:
    url = accounts.start_onboarding(context.runtime, context.session, context.user.email)
    return OnboardingOut(url=url)


@router.post("/card-account/refresh", tags=["company"], status_code=204)
def refresh_card_account(context: Admin) -> None:
    """Ask the processor for the account's status, in case its webhook is late."""
    if account := accounts.find_account(context.session):
        accounts.sync_account(context.runtime, context.session, account.id)


@router.get(accounts.ONBOARDING_RETURN_PATH, include_in_schema=False)
def get_onboarding_return_page() -> HTMLResponse:
    return create_app_link_page(
        "Back to Eavelight",
        "Card payments in Settings shows whether your account is ready, or lets you continue.",
    )


@router.get("/invoices/{id}/card-attempts", tags=["invoices"])
def list_card_attempts(
    context: Office, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[CheckoutOut]:
    """List the checkouts that were declined or await confirmation. Neither is a payment."""
    statement = select(Checkout).where(
        Checkout.invoice_id == get_record(context.session, Invoice, id).id,
        (Checkout.status == CheckoutStatus.PROCESSING) | Checkout.failure_reason.is_not(None),
    )
    sort_key = (Checkout.created_at, Checkout.id)
    page = paginate(context.session, statement, query, sort_key, descending=True)
    return Page[CheckoutOut].model_validate(page)


@router.post("/payments/{id}/refund", tags=["payments"], status_code=201)
def refund_payment(
    context: Admin, id: UUID, body: RefundCreate, idempotency: Idempotency
) -> PaymentOut:
    """Return money to the card, or record that cash or a check was paid back."""
    runtime, session = context.runtime, context.session
    refund = idempotency.create_once(
        session,
        Payment,
        lambda: service.refund_payment(
            runtime, session, id, body, context.user.id, idempotency.key
        ),
    )
    return PaymentOut.model_validate(refund)


async def read_body(request: Request) -> bytes:
    return await request.body()


@router.post("/webhooks/stripe", status_code=204, include_in_schema=False)
def receive_stripe_webhook(
    payload: Annotated[bytes, Depends(read_body)],
    runtime: ReservedRuntime,
    stripe_signature: Annotated[str, Header()] = "",
) -> None:
    if event := accounts.get_processor(runtime).parse_event(payload, stripe_signature):
        receive_event(runtime, event)
