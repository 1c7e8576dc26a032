"""Amounts are cents. A report's `total` is the sum of its rows."""

from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    computed_field,
)

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Schema, TaxRate
from eavelight.crews.schemas import CrewSummaryOut
from eavelight.jobs.models import JobType
from eavelight.opportunities.models import LeadSource
from eavelight.payments.models import PaymentMethod
from eavelight.reports.ranges import DateRange

# The filter value for records that have no lead source or no crew.
UNSET: Literal["none"] = "none"


def merge_union_errors(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Report one error for the field, where Pydantic reports one under each member's type name."""
    try:
        return handler(value)
    except ValidationError as error:
        raise ValueError("Use a value from one of the report's rows") from error


ONE_ERROR = WrapValidator(merge_union_errors)


class ReportName(StrEnum):
    REVENUE = "revenue"
    AGING = "aging"
    SALES_TAX = "sales-tax"
    WIN_RATE = "win-rate"
    CREW_HOURS = "crew-hours"


class ReportExportQuery(DateRange):
    report: ReportName


class RecordQuery(DateRange, PageQuery):
    """Without its other filters, a query lists the records of the report's total."""


class RevenueFiguresOut(Schema):
    card: int = 0
    cash: int = 0
    check: int = 0
    amount: int = Field(default=0, description="The three methods together, net of `returned`.")
    returned: int = Field(default=0, description="Refunds and reversals, as a negative amount.")
    entry_count: int = 0


class RevenueMonthOut(RevenueFiguresOut):
    from_date: date = Field(description="The month's first day within the range.")
    to_date: date = Field(description="The month's last day within the range.")


class RevenueReportOut(Schema):
    rows: list[RevenueMonthOut]
    total: RevenueFiguresOut


class RevenueRecordQuery(RecordQuery):
    method: PaymentMethod | None = None
    is_returned: bool | None = None


class AgeBucket(StrEnum):
    """Days past the due date."""

    CURRENT = "current"
    DAYS_1_TO_30 = "days_1_to_30"
    DAYS_31_TO_60 = "days_31_to_60"
    DAYS_61_TO_90 = "days_61_to_90"
    OVER_90_DAYS = "over_90_days"


class AgingFiguresOut(Schema):
    invoice_count: int = 0
    balance: int = 0


class AgingBucketOut(AgingFiguresOut):
    bucket: AgeBucket


class AgingReportOut(Schema):
    today: date
    rows: list[AgingBucketOut]
    total: AgingFiguresOut
    overdue: AgingFiguresOut


class AgingRecordQuery(RecordQuery):
    bucket: Annotated[AgeBucket | Literal["overdue"] | None, ONE_ERROR] = None


class TaxAmountsOut(Schema):
    taxable_sales: int
    non_taxable_sales: int
    tax: int


class TaxFiguresOut(TaxAmountsOut):
    invoice_count: int
    credit_count: int


class TaxRateOut(TaxFiguresOut):
    tax_rate: TaxRate


class SalesTaxReportOut(Schema):
    rows: list[TaxRateOut]
    total: TaxFiguresOut


class SalesTaxRecordQuery(RecordQuery):
    tax_rate: TaxRate | None = None


class TaxEntryOut(TaxAmountsOut):
    """An issued invoice, or the credit of a refund. A credit's amounts are negative."""

    id: UUID
    is_credit: bool
    at: datetime
    tax_rate: TaxRate
    invoice_id: UUID
    invoice_number: int
    client_name: str


class WinFiguresOut(Schema):
    lead_count: int
    won_count: int
    lost_count: int
    open_count: int
    won_value: int

    @computed_field(description="Percent of won and lost leads that were won. Null without any.")  # type: ignore[prop-decorator]
    @property
    def win_rate(self) -> float | None:
        closed_count = self.won_count + self.lost_count
        if closed_count == 0:
            return None
        percent = Decimal(100 * self.won_count) / closed_count
        return float(percent.quantize(Decimal("0.1"), ROUND_HALF_UP))


class LeadSourceOut(WinFiguresOut):
    lead_source: LeadSource | None


class WinRateReportOut(Schema):
    rows: list[LeadSourceOut]
    total: WinFiguresOut


class WinRateRecordQuery(RecordQuery):
    lead_source: Annotated[LeadSource | Literal["none"] | None, ONE_ERROR] = None
    outcome: Literal["won", "lost", "open"] | None = None


class LabourOut(Schema):
    """Minutes added over people: two installers for an hour are 120."""

    estimated_minutes: int
    worked_minutes: int


class HoursFiguresOut(LabourOut):
    job_count: int
    untimed_job_count: int = Field(
        description="Done jobs with no clock-in or an open one. The other figures leave them out."
    )


class CrewHoursOut(HoursFiguresOut):
    crew: CrewSummaryOut | None


class CrewHoursReportOut(Schema):
    rows: list[CrewHoursOut]
    total: HoursFiguresOut


class CrewHoursRecordQuery(RecordQuery):
    crew_id: Annotated[UUID | Literal["none"] | None, ONE_ERROR] = None
    is_timed: bool = Field(default=True, description="False lists the untimed jobs.")


class JobLabourOut(LabourOut):
    id: UUID
    type: JobType
    start: datetime | None
    client_name: str
