from decimal import ROUND_HALF_UP, Decimal

MAX_CENTS = 9_999_999_999


def round_cents(amount: Decimal) -> int:
    return int(amount.to_integral_value(rounding=ROUND_HALF_UP))


def calculate_percentage(amount_cents: int, percent: Decimal) -> int:
    return round_cents(amount_cents * percent / 100)


def convert_to_dollars(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def format_currency(amount_cents: int) -> str:
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}${convert_to_dollars(abs(amount_cents)):,.2f}"


def format_percent(percent: Decimal) -> str:
    return f"{percent.normalize():f}%"
