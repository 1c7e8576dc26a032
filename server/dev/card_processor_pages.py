"""The hosted onboarding and checkout pages of the stand-in card processor."""

from pathlib import Path
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Template

from dev.fake_card_processor import PAGE_PATH
from eavelight.checkouts.sync import receive_event
from eavelight.core.card_processor import CheckoutStatus
from eavelight.core.money import format_currency
from eavelight.core.runtime import ReservedRuntime

LATE_CONFIRMATION_SECONDS = 8
CHECKOUT_ACTIONS = {"pay": "Pay", "decline": "Decline the card", "late": "Pay, and confirm late"}
PAGE = Template(Path(__file__).with_suffix(".html").read_text(), autoescape=True)

router = APIRouter(prefix=PAGE_PATH, include_in_schema=False)


def render_page(**variables: Any) -> HTMLResponse:
    return HTMLResponse(PAGE.render(variables))


@router.get("/accounts/{ref}")
def get_onboarding_page(runtime: ReservedRuntime, ref: str) -> HTMLResponse:
    account = runtime.adapters.card_processor.load(ref)
    return render_page(
        caption=account["name"],
        heading="Set up card payments",
        actions={"approve": "Approve this account"},
        return_url=account["return_url"],
    )


@router.post("/accounts/{ref}")
def approve_account(runtime: ReservedRuntime, ref: str) -> RedirectResponse:
    processor = runtime.adapters.card_processor
    receive_event(runtime, processor.approve_account(ref))
    return RedirectResponse(processor.load(ref)["return_url"], 303)


@router.get("/checkouts/{ref}")
def get_checkout_page(runtime: ReservedRuntime, ref: str) -> HTMLResponse:
    processor = runtime.adapters.card_processor
    checkout = processor.load(ref)
    is_open = processor.get_status(ref) == CheckoutStatus.OPEN
    return render_page(
        caption=checkout["description"],
        heading=format_currency(checkout["amount"]),
        error=checkout["failure_reason"] if is_open else "This checkout is no longer open.",
        actions=CHECKOUT_ACTIONS if is_open else {},
        return_url=checkout["return_url"],
    )


@router.post("/checkouts/{ref}")
def submit_checkout(
    runtime: ReservedRuntime, ref: str, action: Annotated[Literal["pay", "decline", "late"], Form()]
) -> RedirectResponse:
    processor = runtime.adapters.card_processor
    if action == "decline":
        receive_event(runtime, processor.decline(ref))
        return RedirectResponse(f"{PAGE_PATH}/checkouts/{ref}", 303)
    if action == "late":
        # No event follows, so only polling or reconciliation finds this payment.
        processor.pay(ref, LATE_CONFIRMATION_SECONDS)
    else:
        receive_event(runtime, processor.pay(ref))
    return RedirectResponse(processor.load(ref)["return_url"], 303)
