"""A stand-in for the card processor. Its state is in Redis, so the API and the worker share it."""

import json
from dataclasses import asdict, replace
from typing import Any
from uuid import UUID, uuid4

from redis import Redis

from eavelight.core.card_processor import (
    AccountStatus,
    CheckoutRequest,
    CheckoutState,
    CheckoutStatus,
    HostedCheckout,
    InvalidWebhookError,
    ProcessorEvent,
    ProcessorRefund,
    ProcessorRefusalError,
    RefundTerms,
)
from eavelight.core.clock import get_now
from eavelight.core.settings import Settings

PAGE_PATH = "/dev/card-processor"
CARD_LABEL = "Visa ending in 4242"
DECLINE_REASON = "Your card has insufficient funds."


class FakeCardProcessor:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_prefix}dev-card-processor:"
        self.page_url = settings.public_url + PAGE_PATH

    def load(self, ref: str) -> dict[str, Any]:
        stored = self.redis.get(self.key_prefix + ref)
        if stored is None:
            raise ProcessorRefusalError(f"No such object: {ref}")
        return json.loads(stored)

    def save(self, ref: str, fields: dict[str, Any]) -> None:
        self.redis.set(self.key_prefix + ref, json.dumps(fields, default=str))

    def update(self, ref: str, **changes: Any) -> None:
        self.save(ref, self.load(ref) | changes)

    def create_account(self, company_name: str, email: str) -> str:
        account_ref = f"account_{uuid4().hex}"
        self.save(account_ref, {"name": company_name, "status": AccountStatus.INCOMPLETE})
        return account_ref

    def create_onboarding_url(self, account_ref: str, return_url: str) -> str:
        self.update(account_ref, return_url=return_url)
        return f"{self.page_url}/accounts/{account_ref}"

    def fetch_account_status(self, account_ref: str) -> AccountStatus:
        if not self.redis.exists(self.key_prefix + account_ref):
            return AccountStatus.NOT_CONNECTED
        return AccountStatus(self.load(account_ref)["status"])

    def create_checkout(self, account_ref: str, request: CheckoutRequest) -> HostedCheckout:
        checkout_ref = f"checkout_{uuid4().hex}"
        state = {
            "account_ref": account_ref,
            "status": CheckoutStatus.OPEN,
            "failure_reason": None,
            "expires_at": request.expires_at.timestamp(),
            "refunds": {},
        }
        self.save(checkout_ref, asdict(request) | state)
        return HostedCheckout(checkout_ref, f"{self.page_url}/checkouts/{checkout_ref}")

    def get_status(self, checkout_ref: str) -> CheckoutStatus:
        checkout, now = self.load(checkout_ref), get_now().timestamp()
        if checkout["status"] == CheckoutStatus.PROCESSING and checkout["confirms_at"] <= now:
            return CheckoutStatus.SUCCEEDED
        if checkout["status"] == CheckoutStatus.OPEN and checkout["expires_at"] <= now:
            return CheckoutStatus.CLOSED
        return CheckoutStatus(checkout["status"])

    def list_refunds(self, checkout_ref: str) -> tuple[ProcessorRefund, ...]:
        return tuple(
            ProcessorRefund(refund["ref"], RefundTerms(**refund["terms"]), refund["has_failed"])
            for refund in self.load(checkout_ref)["refunds"].values()
        )

    def fetch_checkout(self, account_ref: str, checkout_ref: str) -> CheckoutState:
        checkout, status = self.load(checkout_ref), self.get_status(checkout_ref)
        state = CheckoutState(status, checkout["amount"], checkout["failure_reason"])
        if status != CheckoutStatus.SUCCEEDED:
            return state
        # A checkout and its payment share one ref here.
        refunds = self.list_refunds(checkout_ref)
        return replace(state, payment_ref=checkout_ref, card_label=CARD_LABEL, refunds=refunds)

    def expire_checkout(self, account_ref: str, checkout_ref: str) -> None:
        if self.get_status(checkout_ref) == CheckoutStatus.OPEN:
            self.update(checkout_ref, status=CheckoutStatus.CLOSED)

    def create_refund(
        self, account_ref: str, payment_ref: str, terms: RefundTerms, idempotency_key: str
    ) -> ProcessorRefund:
        checkout = self.load(payment_ref)
        refunds = checkout["refunds"]
        if idempotency_key not in refunds:
            earlier = self.list_refunds(payment_ref)
            refunded = sum(refund.terms.amount for refund in earlier if not refund.has_failed)
            if refunded + terms.amount > checkout["amount"]:
                raise ProcessorRefusalError("The refund is greater than the unrefunded amount.")
            refunds[idempotency_key] = asdict(ProcessorRefund(f"refund_{uuid4().hex}", terms))
            self.update(payment_ref, refunds=refunds)
        return ProcessorRefund(refunds[idempotency_key]["ref"], terms)

    def parse_event(self, payload: bytes, signature: str) -> ProcessorEvent | None:
        # The stand-in's pages deliver their events in process.
        raise InvalidWebhookError

    # The methods below are what people and banks do at a real processor.

    def approve_account(self, account_ref: str) -> ProcessorEvent:
        self.update(account_ref, status=AccountStatus.READY)
        return ProcessorEvent(account_ref)

    def change_open_checkout(self, checkout_ref: str, **changes: Any) -> ProcessorEvent:
        if self.get_status(checkout_ref) != CheckoutStatus.OPEN:
            raise ProcessorRefusalError("This checkout is no longer open.")
        self.update(checkout_ref, **changes)
        checkout = self.load(checkout_ref)
        return ProcessorEvent(checkout["account_ref"], UUID(checkout["checkout_id"]))

    def pay(self, checkout_ref: str, delay_seconds: float = 0) -> ProcessorEvent:
        return self.change_open_checkout(
            checkout_ref,
            status=CheckoutStatus.PROCESSING,
            confirms_at=get_now().timestamp() + delay_seconds,
            failure_reason=None,
        )

    def decline(self, checkout_ref: str) -> ProcessorEvent:
        return self.change_open_checkout(checkout_ref, failure_reason=DECLINE_REASON)

    def fail_refunds(self, payment_ref: str) -> ProcessorEvent:
        checkout = self.load(payment_ref)
        for refund in checkout["refunds"].values():
            refund["has_failed"] = True
        self.save(payment_ref, checkout)
        return ProcessorEvent(checkout["account_ref"], payment_ref=payment_ref)
