"""The interface of a card processor with hosted checkout. Card numbers never reach this server.

A `*_ref` is the processor's id of an object. Each company has its own account at the processor.
"""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from eavelight.core.errors import ApiError

MIN_CHARGE_CENTS = 50
MAX_CHARGE_CENTS = 99_999_999


class ProcessorUnavailableError(ApiError):
    """The outcome of the call is unknown, so it may be retried with the same idempotency key."""

    status_code = 503
    code = "processor_unavailable"

    def __init__(self) -> None:
        super().__init__("The card processor isn't responding. Try again in a moment.")


class ProcessorRefusalError(ApiError):
    status_code = 409
    code = "processor_refused"


class InvalidWebhookError(ApiError):
    status_code = 400
    code = "invalid_webhook"

    def __init__(self) -> None:
        super().__init__("The webhook's signature is not valid.")


class AccountStatus(StrEnum):
    NOT_CONNECTED = "not_connected"
    INCOMPLETE = "incomplete"
    READY = "ready"


class CheckoutStatus(StrEnum):
    OPEN = "open"
    # The client has submitted a card, and the processor has not confirmed the charge yet.
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    CLOSED = "closed"


@dataclass(frozen=True)
class CheckoutRequest:
    checkout_id: UUID
    amount: int
    description: str
    client_email: str | None
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class HostedCheckout:
    ref: str
    url: str


@dataclass(frozen=True)
class RefundTerms:
    """Stored at the processor, so that a refund whose response was lost is recorded as asked."""

    amount: int
    reason: str
    is_credited: bool


@dataclass(frozen=True)
class ProcessorRefund:
    ref: str
    terms: RefundTerms
    has_failed: bool = False


@dataclass(frozen=True)
class CheckoutState:
    status: CheckoutStatus
    amount: int
    # Why the last card was declined, in words for the client.
    failure_reason: str | None = None
    payment_ref: str | None = None
    card_label: str | None = None
    refunds: tuple[ProcessorRefund, ...] = ()


@dataclass(frozen=True)
class ProcessorEvent:
    """Names what changed: a checkout, a payment or, with neither, the account.

    Events arrive late, twice and out of order, so they carry no state.
    """

    account_ref: str
    checkout_id: UUID | None = None
    payment_ref: str | None = None


class CardProcessor(Protocol):
    def create_account(self, company_name: str, email: str) -> str: ...

    def create_onboarding_url(self, account_ref: str, return_url: str) -> str: ...

    def fetch_account_status(self, account_ref: str) -> AccountStatus: ...

    def create_checkout(self, account_ref: str, request: CheckoutRequest) -> HostedCheckout: ...

    def fetch_checkout(self, account_ref: str, checkout_ref: str) -> CheckoutState: ...

    def expire_checkout(self, account_ref: str, checkout_ref: str) -> None:
        """Close the checkout if it is still open, and otherwise do nothing."""

    def create_refund(
        self, account_ref: str, payment_ref: str, terms: RefundTerms, idempotency_key: str
    ) -> ProcessorRefund: ...

    def parse_event(self, payload: bytes, signature: str) -> ProcessorEvent | None:
        """Verify a webhook. Return None for an authentic one that concerns nothing of ours."""
