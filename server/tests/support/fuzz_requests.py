"""Turns Schemathesis's cases into requests that reach the services, and into boundary variants."""

import json
import re
from dataclasses import dataclass, replace
from datetime import timedelta
from math import inf, nan
from urllib.parse import urlencode

from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis.core import NotSet

from eavelight.core.clock import get_now
from tests.support.company import create_email
from tests.support.fieldwork import get_past_time
from tests.support.fuzz_records import REFERENCE, find_table
from tests.support.records import encode_photo

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
# Generated values of these fields are nearly always refused, which would hide the rest.
PLAUSIBLE_VALUES = {
    "version": [None, 1],
    "cursor": [None],
    "revision": [1],
    "season": [get_now().year + offset for offset in (-1, 0, 1)],
    "clockIn": [get_past_time(hours=5)],
    "clockOut": [get_past_time(hours=1)],
    "reason": ["Sample reason"],
    "phone": ["(630) 555-0100"],
    "timeZone": ["America/Denver"],
    "references": [[REFERENCE]],
    "points": [[[5, 20], [30, 5], [60, 20]]],
    "referenceIndex": [0],
    "file": [encode_photo(), b"Name,Email,Address\nSample,import@example.com,1 Sample St\n"],
}
PLAUSIBLE_VALUE_PROBABILITY = 0.9
BOUNDARY_NUMBERS = [0, -1, 1e-300, 0.01, 10**4, 10**6, 2**31, 2**63, 10**30, 1e308, nan, inf]
BOUNDARY_TEXTS = [
    "",
    " ",
    "a\x00b",
    "\ud800",
    "a\r\nb",
    "%_\\'\"<b>{0}",
    "\U0001f384" * 200,
    "x" * 300,
    "x" * 20_000,
]
BOUNDARY_DATES = [
    "0001-01-01",
    "2000-01-01",
    "2027-03-14",
    "2099-12-31",
    "2100-01-01",
    "9999-12-31",
]
BOUNDARY_TIMES = ["", "T00:00:00+23:59", "T02:30:00", "T23:59:59.999999-23:59"]


def is_number(value):
    return isinstance(value, int | float) and not isinstance(value, bool)


def encode_part(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


@dataclass(frozen=True)
class FuzzRequest:
    method: str
    path: str
    is_multipart: bool
    # {"query": ..., "body": ...}; a request without a body has no such key.
    values: dict

    def send(self, api):
        """Send through Python's encoders, which can write NaN and lone surrogates."""
        query = {name: value for name, value in self.values["query"].items() if value is not None}
        url = f"{self.path}?{urlencode(query, doseq=True, errors='surrogatepass')}"
        if "body" not in self.values:
            return api.send(self.method, url)
        if self.is_multipart:
            # A part with a file name is a file, and one without is a text field.
            parts = {
                name: ("upload" if name == "file" else None, encode_part(value))
                for name, value in self.values["body"].items()
                if value is not None
            }
            return api.send(self.method, url, files=parts)
        content = json.dumps(self.values["body"])
        headers = {"Content-Type": "application/json"}
        return api.send(self.method, url, content=content, headers=headers)


def generate_cases(operation, example_count, random_seed):
    cases = []

    @seed(random_seed)
    @settings(
        max_examples=example_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


class RequestBuilder:
    def __init__(self, random, ids_by_table):
        self.random = random
        self.ids_by_table = ids_by_table

    def choose_id(self, name, generated_id):
        record_ids = self.ids_by_table.get(find_table(name, self.ids_by_table))
        return self.random.choice(record_ids or [generated_id])

    def choose_plausible_value(self, name, value):
        if name == "email":
            return create_email()
        if is_number(value):
            return self.random.randint(1, 20)
        if not isinstance(value, str):
            return value
        if DATE_PATTERN.match(value):
            day = get_now().date() + timedelta(days=self.random.randint(-2, 2))
            return DATE_PATTERN.sub(day.isoformat(), value)
        if UUID_PATTERN.fullmatch(value):
            return self.choose_id(name, value)
        return value.strip() or "Sample"

    def replace_values(self, name, value):
        is_replaced = self.random.random() < PLAUSIBLE_VALUE_PROBABILITY
        if is_replaced and name in PLAUSIBLE_VALUES:
            return self.random.choice(PLAUSIBLE_VALUES[name])
        if isinstance(value, dict):
            return {key: self.replace_values(key, item) for key, item in value.items()}
        if isinstance(value, list):
            return [self.replace_values(name, item) for item in value]
        return self.choose_plausible_value(name, value) if is_replaced else value

    def build_request(self, case):
        def fill_parameter(match):
            collection, name = match.groups()
            return f"{collection}/{self.choose_id(collection, case.path_parameters[name])}"

        values = {"query": case.query or {}}
        if not isinstance(case.body, NotSet):
            values["body"] = case.body
        return FuzzRequest(
            case.method,
            re.sub(r"([\w-]+)/\{(\w+)\}", fill_parameter, case.path),
            case.media_type == "multipart/form-data",
            self.replace_values("", values),
        )


def list_boundary_values(value):
    if isinstance(value, str) and DATE_PATTERN.match(value):
        return [date + time for date in BOUNDARY_DATES for time in BOUNDARY_TIMES]
    if isinstance(value, str):
        return [] if UUID_PATTERN.fullmatch(value) else BOUNDARY_TEXTS
    return BOUNDARY_NUMBERS if is_number(value) else []


def iterate_variants(value):
    """Yield copies of `value` in which one nested value is a boundary value or is repeated."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in iterate_variants(item))
    elif isinstance(value, list) and value:
        yield from ([], [value[0], *value], [value[0]] * len(value))
        yield from ([variant, *value[1:]] for variant in iterate_variants(value[0]))
    else:
        yield from list_boundary_values(value)


def list_variants(request):
    return [replace(request, values=values) for values in iterate_variants(request.values)]
