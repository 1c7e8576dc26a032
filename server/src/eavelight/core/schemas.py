"""Base classes and field types of request and response bodies."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any, TypeVar

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from eavelight.core.money import MAX_CENTS

T = TypeVar("T")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchSchema(Schema):
    """A PATCH body: omitted fields keep their values."""

    version: int | None = Field(
        default=None, description="The version that was loaded. A stale one gets 409."
    )

    def get_changes(self, *excluded: str) -> dict[str, Any]:
        names = self.model_fields_set - {"version", *excluded}
        return {name: getattr(self, name) for name in names}


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("Remove the unreadable character")
    return text


def reject_null(value: T | None) -> T:
    if value is None:
        raise ValueError("This is required")
    return value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_email(text: str) -> str:
    try:
        # test_environment admits the reserved .test domain, which staging servers use.
        result = validate_email(text, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address") from error
    return result.normalized.lower()


def validate_phone(text: str) -> str:
    if not phonenumbers.is_possible_number_string(text, "US"):
        raise ValueError("Enter a valid phone number")
    return text


# A PATCH field that may be left out, but not set to null.
Omittable = Annotated[T | None, AfterValidator(reject_null)]
# A form field that may be left empty. A blank string means null.
Blankable = Annotated[T | None, BeforeValidator(convert_blank_to_none)]

Text = Annotated[str, StringConstraints(max_length=20_000), AfterValidator(reject_nul)]
Line = Annotated[
    str,
    StringConstraints(max_length=300),
    AfterValidator(reject_nul),
    AfterValidator(collapse_whitespace),
]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=200),
    AfterValidator(reject_nul),
    AfterValidator(collapse_whitespace),
]
Email = Annotated[Line, AfterValidator(normalize_email)]
Phone = Annotated[Line, AfterValidator(validate_phone)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]

AS_JSON_NUMBER = PlainSerializer(float, return_type=float, when_used="json")
NUMBER_SCHEMA = WithJsonSchema({"type": "number"})

Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_CENTS)]
Quantity = Annotated[
    Decimal, Field(gt=0, le=1_000_000, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA
]
TaxRate = Annotated[Decimal, Field(ge=0, le=25, decimal_places=4), AS_JSON_NUMBER, NUMBER_SCHEMA]
Percent = Annotated[Decimal, Field(ge=0, le=100, decimal_places=4), AS_JSON_NUMBER, NUMBER_SCHEMA]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Coordinate = Annotated[float, Field(ge=-100_000, le=100_000)]
Point = tuple[Coordinate, Coordinate]

MAX_POINT_COUNT = 5_000
