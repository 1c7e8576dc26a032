from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from eavelight.core.card_processor import AccountStatus, CheckoutStatus
from eavelight.core.schemas import Schema
from eavelight.payments.schemas import PositiveCents


class CardAccountOut(Schema):
    status: AccountStatus | Literal["unavailable"] = Field(
        description="unavailable means that the server has no card processor."
    )


class OnboardingOut(Schema):
    url: str


class CheckoutCreate(Schema):
    amount: PositiveCents


class CheckoutOut(Schema):
    id: UUID
    amount: int
    status: CheckoutStatus
    failure_reason: str | None
    created_at: datetime


class StartedCheckoutOut(CheckoutOut):
    url: str = Field(description="The processor's payment page, while status is open.")


class CardPaymentOut(Schema):
    is_available: bool
    checkout: CheckoutOut | None = Field(description="The latest attempt, if pending or recent.")
