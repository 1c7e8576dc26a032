"""Stripe's hosted Checkout, with direct charges on each company's connected account."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import stripe
from stripe.params.checkout import SessionCreateParams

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
    ProcessorUnavailableError,
    RefundTerms,
)
from eavelight.core.settings import StripeSettings

logger = logging.getLogger(__name__)

API_VERSION = "2026-12-16.endive"
# The SDK's default is 80 seconds, and the app abandons a request after 15.
TIMEOUT_SECONDS = 6
CHECKOUT_ID_KEY = "eavelight_checkout_id"
EXTERNAL_REFUND_REASON = "Refunded in Stripe"


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (stripe.InvalidRequestError, stripe.CardError) as error:
        raise ProcessorRefusalError(error.user_message or "Stripe refused the request.") from error
    except stripe.StripeError as error:
        # These messages are for operators, and can quote part of the API key.
        logger.error("Stripe request failed: %r", error)
        raise ProcessorUnavailableError from error


def get_checkout_status(
    session: stripe.checkout.Session, intent: stripe.PaymentIntent | None
) -> CheckoutStatus:
    if session.payment_status == "paid":
        return CheckoutStatus.SUCCEEDED
    if session.status == "open":
        return CheckoutStatus.OPEN
    has_failed = intent is not None and intent.status in ("requires_payment_method", "canceled")
    if session.status == "complete" and not has_failed:
        return CheckoutStatus.PROCESSING
    return CheckoutStatus.CLOSED


def get_card_label(intent: stripe.PaymentIntent) -> str | None:
    charge = intent.latest_charge
    details = charge.payment_method_details if isinstance(charge, stripe.Charge) else None
    card = getattr(details, "card", None)
    return f"{(card.brand or 'card').title()} ending in {card.last4}" if card else None


def convert_refund(refund: stripe.Refund) -> ProcessorRefund:
    metadata = refund.to_dict().get("metadata") or {}
    terms = RefundTerms(
        amount=refund.amount,
        reason=metadata.get("reason", EXTERNAL_REFUND_REASON),
        is_credited=metadata.get("is_credited") != "false",
    )
    return ProcessorRefund(refund.id, terms, has_failed=refund.status in ("failed", "canceled"))


class StripeProcessor:
    def __init__(self, settings: StripeSettings, api_url: str = stripe.DEFAULT_API_BASE) -> None:
        secret_key = settings.secret_key.get_secret_value()
        self.is_live = "_live_" in secret_key
        self.webhook_secret = settings.webhook_secret
        self.client = stripe.StripeClient(
            secret_key,
            stripe_version=API_VERSION,
            base_addresses={"api": api_url},
            http_client=stripe.RequestsClient(timeout=TIMEOUT_SECONDS),
            max_network_retries=1,
        )

    @translate_errors()
    def create_account(self, company_name: str, email: str) -> str:
        # By default the account has the full Stripe Dashboard and pays its own fees.
        account = self.client.v1.accounts.create(
            {"country": "US", "email": email, "business_profile": {"name": company_name}}
        )
        return account.id

    @translate_errors()
    def create_onboarding_url(self, account_ref: str, return_url: str) -> str:
        link = self.client.v1.account_links.create(
            {
                "account": account_ref,
                "type": "account_onboarding",
                "return_url": return_url,
                "refresh_url": return_url,
            }
        )
        return link.url

    @translate_errors()
    def fetch_account_status(self, account_ref: str) -> AccountStatus:
        try:
            account = self.client.v1.accounts.retrieve(account_ref)
        except stripe.PermissionError as error:
            if getattr(error.error, "code", None) != "account_invalid":
                raise
            return AccountStatus.NOT_CONNECTED
        return AccountStatus.READY if account.charges_enabled else AccountStatus.INCOMPLETE

    @translate_errors()
    def create_checkout(self, account_ref: str, request: CheckoutRequest) -> HostedCheckout:
        metadata = {CHECKOUT_ID_KEY: str(request.checkout_id)}
        params: SessionCreateParams = {
            "mode": "payment",
            "allowed_payment_method_types": ["card"],
            "line_items": [
                {
                    "quantity": 1,
                    "price_data": {
                        "currency": "usd",
                        "unit_amount": request.amount,
                        "product_data": {"name": request.description},
                    },
                }
            ],
            # Otherwise Stripe may offer the client another currency.
            "adaptive_pricing": {"enabled": False},
            "metadata": metadata,
            "payment_intent_data": {"metadata": metadata, "description": request.description},
            "success_url": request.return_url,
            "cancel_url": request.return_url,
            "expires_at": int(request.expires_at.timestamp()),
        }
        if request.client_email:
            params["customer_email"] = request.client_email
        session = self.client.v1.checkout.sessions.create(
            params, {"stripe_account": account_ref, "idempotency_key": str(request.checkout_id)}
        )
        return HostedCheckout(session.id, str(session.url))

    @translate_errors()
    def fetch_checkout(self, account_ref: str, checkout_ref: str) -> CheckoutState:
        options: stripe.RequestOptions = {"stripe_account": account_ref}
        session = self.client.v1.checkout.sessions.retrieve(
            checkout_ref, {"expand": ["payment_intent.latest_charge"]}, options
        )
        amount = session.amount_total or 0
        intent = session.payment_intent
        # A session has no payment intent until a card is submitted.
        if not isinstance(intent, stripe.PaymentIntent):
            return CheckoutState(get_checkout_status(session, None), amount)
        status = get_checkout_status(session, intent)
        if status != CheckoutStatus.SUCCEEDED:
            error = intent.last_payment_error
            return CheckoutState(status, amount, failure_reason=error.message if error else None)
        refunds = self.client.v1.refunds.list({"payment_intent": intent.id, "limit": 100}, options)
        return CheckoutState(
            status,
            amount,
            payment_ref=intent.id,
            card_label=get_card_label(intent),
            # Stripe lists the newest first.
            refunds=tuple(map(convert_refund, reversed(list(refunds.auto_paging_iter())))),
        )

    @translate_errors()
    def expire_checkout(self, account_ref: str, checkout_ref: str) -> None:
        try:
            self.client.v1.checkout.sessions.expire(
                checkout_ref, options={"stripe_account": account_ref}
            )
        except stripe.InvalidRequestError:
            logger.info("Checkout checkout_ref=%s was no longer open", checkout_ref)

    @translate_errors()
    def create_refund(
        self, account_ref: str, payment_ref: str, terms: RefundTerms, idempotency_key: str
    ) -> ProcessorRefund:
        metadata = {"reason": terms.reason, "is_credited": str(terms.is_credited).lower()}
        refund = self.client.v1.refunds.create(
            {"payment_intent": payment_ref, "amount": terms.amount, "metadata": metadata},
            {"stripe_account": account_ref, "idempotency_key": idempotency_key},
        )
        return convert_refund(refund)

    def parse_event(self, payload: bytes, signature: str) -> ProcessorEvent | None:
        secret = self.webhook_secret.get_secret_value()
        try:
            event = self.client.construct_event(payload, signature, secret)
        except (stripe.SignatureVerificationError, ValueError, TypeError) as error:
            raise InvalidWebhookError from error
        account_ref = getattr(event, "account", None)
        # A live Connect endpoint also receives its accounts' test events.
        if account_ref is None or event.livemode != self.is_live:
            return None
        subject = event.to_dict()["data"]["object"]
        if event.type.startswith("account."):
            return ProcessorEvent(account_ref)
        if event.type.startswith("refund.") and subject.get("payment_intent"):
            return ProcessorEvent(account_ref, payment_ref=subject["payment_intent"])
        try:
            return ProcessorEvent(account_ref, UUID(subject["metadata"][CHECKOUT_ID_KEY]))
        except (KeyError, TypeError, ValueError):
            # The company also takes payments that Eavelight did not start.
            return None
