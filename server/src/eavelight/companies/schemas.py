from decimal import Decimal
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, HttpUrl

from eavelight.companies.lighting import LightingDefaults
from eavelight.core.schemas import (
    AS_JSON_NUMBER,
    NUMBER_SCHEMA,
    Blankable,
    Email,
    Line,
    Name,
    Omittable,
    PatchSchema,
    Percent,
    Phone,
    Schema,
    TaxRate,
    Text,
)
from eavelight.media.schemas import MediaOut

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Choose a time zone such as America/Chicago")
    return name


def validate_web_address(text: str) -> str:
    try:
        return str(HttpUrl(text))
    except ValueError as error:
        raise ValueError("Enter a web address that starts with https://") from error


MinutesPerFoot = Annotated[
    Decimal, Field(gt=0, le=60, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA
]
RoadFactor = Annotated[Decimal, Field(ge=1, le=3, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA]
DriveSpeed = Annotated[int, Field(ge=5, le=75)]
TimeZone = Annotated[Line, AfterValidator(validate_time_zone)]
WebAddress = Annotated[Text, AfterValidator(validate_web_address)]


class CompanyCreate(Schema):
    name: Name
    time_zone: TimeZone
    admin_name: Name
    admin_email: Email


class CompanyUpdate(PatchSchema):
    name: Omittable[Name] = None
    time_zone: Omittable[TimeZone] = None
    email: Blankable[Email] = None
    phone: Blankable[Phone] = None
    address: Omittable[Line] = None
    logo_key: UUID | None = None
    review_url: Blankable[WebAddress] = None
    default_tax_rate: Omittable[TaxRate] = None
    default_deposit_pct: Omittable[Percent] = None
    invoice_due_days: Omittable[Annotated[int, Field(ge=0, le=365)]] = None
    terms: Omittable[Text] = None
    payment_instructions: Omittable[Text] = None
    project_numbers_beta: Omittable[bool] = None
    send_visit_emails: Omittable[bool] = None
    install_minutes_per_foot: Omittable[MinutesPerFoot] = None
    takedown_labour_pct: Omittable[Percent] = None
    lighting_defaults: Omittable[LightingDefaults] = None
    road_factor: Omittable[RoadFactor] = None
    drive_speed_mph: Omittable[DriveSpeed] = None


class CompanyProfileOut(Schema):
    """The part of a company that crews and clients see."""

    id: UUID
    name: str
    time_zone: str
    email: str | None
    phone: str | None
    address: str
    logo: MediaOut | None
    project_numbers_beta: bool


class CompanyOut(CompanyProfileOut):
    version: int
    currency: str
    review_url: str | None
    default_tax_rate: TaxRate
    default_deposit_pct: Percent
    invoice_due_days: int
    terms: str
    payment_instructions: str
    send_visit_emails: bool
    install_minutes_per_foot: MinutesPerFoot
    takedown_labour_pct: Percent
    lighting_defaults: LightingDefaults
    road_factor: RoadFactor
    drive_speed_mph: int


class TimeZonesOut(Schema):
    names: list[str]
