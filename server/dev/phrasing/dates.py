"""Reads the period arguments from a normalized question."""

import calendar
import re
from datetime import date, timedelta

from eavelight.payments.revenue import add_months

MONTHS = [name.lower() for name in calendar.month_name[1:]]
WEEKDAYS = [name.lower() for name in calendar.day_name]
MONTH = rf"(?:{'|'.join(MONTHS)}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)"
WEEKDAY = rf"(?:{'|'.join(WEEKDAYS)}|mon|tues?|wed|thur?s?|fri|sat|sun)"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
YEAR = r"(?P<year>20\d\d)"
DATE_PATTERNS = [
    rf"\b{YEAR}-(?P<month>\d\d)-{DAY}\b",
    rf"\b(?P<month>\d{{1,2}})/{DAY}(?:/{YEAR})?\b",
    rf"\b(?P<month>{MONTH})\.? (?:the )?{DAY}\b(?:,? {YEAR})?",
    rf"\b{DAY} (?:of )?(?P<month>{MONTH})\b(?:,? {YEAR})?",
]
NAMED_PERIODS = {
    r"day after (tomorrow|tmrw)": "day_after_tomorrow",
    r"tomm?orr?ows?|tmrw?": "tomorrow",
    r"yesterdays?": "yesterday",
    r"todays?|tonight|this (morning|afternoon|evening)": "today",
    r"next weekend": "next_weekend",
    r"weekends?": "this_weekend",
    r"next weeks?": "next_week",
    r"(last|past|previous) weeks?": "last_week",
    r"weeks?": "this_week",
    r"next months?": "next_month",
    r"(last|past) (12|twelve) months|by month|monthly": "last_12_months",
    r"(last|past|previous) months?": "last_month",
    r"months?": "this_month",
    r"(last|previous) quarters?": "last_quarter",
    r"quarters?": "this_quarter",
    r"(last|previous) (year|season)s?": "last_year",
    r"years?|ytd": "this_year",
}


def parse_month(text: str) -> int:
    return int(text) if text.isdigit() else [name[:3] for name in MONTHS].index(text[:3]) + 1


def choose_year(month: int, today: date, *, is_past: bool) -> int:
    """Return the year of the latest past `month`, or else that of the nearest one."""
    if is_past:
        return today.year - (month > today.month)
    month_offset = (month - today.month + 3) % 12 - 3
    return add_months(today, month_offset).year


def parse_dates(text: str, today: date, *, is_past: bool) -> list[str]:
    """Return ISO dates in order. The tool refuses one that does not exist."""
    for pattern in DATE_PATTERNS:
        dates = []
        for match in re.finditer(pattern, text):
            month = parse_month(match["month"])
            year = match["year"] or choose_year(month, today, is_past=is_past)
            dates.append(f"{year}-{month:02}-{int(match['day']):02}")
        if dates:
            return sorted(dates)
    if match := re.search(rf"\bthe {DAY}\b", text):
        day = int(match["day"])
        month_start = add_months(today, -(day > today.day) if is_past else int(day < today.day))
        return [f"{month_start:%Y-%m}-{day:02}"]
    return []


def parse_month_range(text: str, today: date, *, is_past: bool) -> list[date]:
    """Return the first and the last day of a named month, quarter or year."""
    year_match = re.search(rf"\b{YEAR}\b(?! ?(ft|feet))", text)
    if match := re.search(rf"\b({MONTH})\b(?! (i|we)\b)", text):
        month, month_count = parse_month(match[1]), 1
    elif match := re.search(r"\bq([1-4])\b", text):
        month, month_count = int(match[1]) * 3 - 2, 3
    elif year_match:
        month, month_count = 1, 12
    else:
        return []
    year = int(year_match["year"]) if year_match else choose_year(month, today, is_past=is_past)
    start = date(year, month, 1)
    return [start, add_months(start, month_count) - timedelta(days=1)]


def parse_period(text: str, today: date, *, is_past: bool) -> dict:
    """`is_past` makes a date without a year the latest such date, as a report needs."""
    if match := re.search(r"\b(next|last|past) (\d+|two|three|few) (day|week)s\b", text):
        count = int({"two": 2, "three": 3, "few": 3}.get(match[2], match[2]))
        name = "next_day_count" if match[1] == "next" else "past_day_count"
        return {name: count * (7 if match[3] == "week" else 1)}
    dates = parse_dates(text, today, is_past=is_past) or parse_month_range(
        text, today, is_past=is_past
    )
    if dates:
        last_day = today if re.search(r"\bsince\b", text) else dates[-1]
        return {"from_date": str(dates[0]), "to_date": str(last_day)}

    periods = (name for words, name in NAMED_PERIODS.items() if re.search(rf"\b({words})\b", text))
    period = next(periods, None)
    if match := re.search(rf"\b(?:(next|last) )?({WEEKDAY})s?\b", text):
        weekday = next(name for name in WEEKDAYS if name.startswith(match[2][:3]))
        return {"weekday": weekday, "period": f"{match[1]}_week" if match[1] else period}
    return {"period": period} if period else {}
