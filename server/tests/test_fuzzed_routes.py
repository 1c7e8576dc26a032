"""No request causes a 500 or a failed task. The routes and their inputs come from OpenAPI.

docs/reliability.md has the options for a longer run.
"""

import logging
import re
import traceback
from collections import Counter, defaultdict
from datetime import UTC, datetime
from itertools import cycle
from random import Random

import schemathesis

from dev.demo.card_account import connect_card_account
from dev.fake_assistant import FakeAssistant
from eavelight.app import create_api
from tests.support.fuzz_records import add_sample, load_record_ids
from tests.support.fuzz_requests import RequestBuilder, generate_cases, list_variants
from tests.test_permissions import ALLOWED_CALLERS

EPOCH = datetime.fromtimestamp(0, UTC)
SESSION_ENDING_ROUTES = ("POST /auth/sign-out", "DELETE /users/me")


def get_phase(operation):
    """Create first and delete last, so that the other routes find records to work on."""
    method = operation.method.upper()
    if operation.label in SESSION_ENDING_ROUTES:
        return 4
    if method == "POST" and "{" not in operation.path:
        return 0
    return {"GET": 2, "DELETE": 3}.get(method, 1)


def list_operations(route_pattern):
    disabled_options = ("allow-extra-parameters", "with-security-parameters", "allow-x00")
    config = schemathesis.Config.from_dict({"generation": dict.fromkeys(disabled_options, False)})
    openapi = create_api().openapi()
    # The API ignores unknown fields, so generating them would only take time.
    for component in openapi["components"]["schemas"].values():
        if "properties" in component:
            component["additionalProperties"] = False
    schema = schemathesis.openapi.from_dict(openapi, config=config)
    operations = [result.ok() for result in schema.get_all_operations()]
    return sorted(
        (item for item in operations if re.search(route_pattern, item.label)), key=get_phase
    )


class RouteFuzzer:
    def __init__(self, company, caplog, options):
        self.company = company
        self.caplog = caplog
        self.options = options
        self.sample = add_sample(company)
        self.status_counts = defaultdict(Counter)
        self.failures = {}

    def send_request(self, route, caller, request):
        """Return whether `request` was accepted, and record a server error or a failed task."""
        self.caplog.clear()
        try:
            status_code = request.send(self.sample.callers[caller]).status_code
            is_error_logged = any(item.levelno >= logging.ERROR for item in self.caplog.records)
            failure = self.caplog.text if is_error_logged or status_code >= 500 else None
        except Exception as error:
            status_code, failure = 500, "".join(traceback.format_exception(error))
        self.status_counts[route][status_code] += 1
        if failure is not None:
            self.failures.setdefault(route, f"{caller}: {request!a:.1500}\n{failure[-2500:]}")
        return status_code < 300

    def build_examples(self, operation, random):
        """Return pairs of a caller's name and a request."""
        # The sample's records refer to each other, so DELETE also gets those of earlier requests.
        created_after = EPOCH if operation.method == "delete" else self.sample.start_time
        ids_by_table = load_record_ids(self.company, created_after) | self.sample.extra_ids
        builder = RequestBuilder(random, ids_by_table)
        callers = [name for name in self.sample.callers if name in ALLOWED_CALLERS[operation.label]]
        cases = generate_cases(operation, self.options.fuzz_example_count, self.options.fuzz_seed)
        return list(zip(cycle(callers), map(builder.build_request, cases)))

    def send_examples(self, operation, random):
        """Return all examples, and those that were accepted."""
        examples = self.build_examples(operation, random)
        return examples, [item for item in examples if self.send_request(operation.label, *item)]

    def is_sample_stale(self, operation):
        """Return whether earlier requests may have voided, approved or revoked the sample."""
        statuses = self.status_counts[operation.label]
        if operation.path.startswith("/portal/") and 401 in statuses:
            return True
        return operation.method != "delete" and 409 in statuses

    def fuzz_operation(self, operation):
        route, random = operation.label, Random(f"{self.options.fuzz_seed} {operation.label}")
        examples, accepted_examples = self.send_examples(operation, random)
        if not accepted_examples and self.is_sample_stale(operation):
            self.sample = add_sample(self.company)
            examples, accepted_examples = self.send_examples(operation, random)
        # A variant of an accepted request is the most likely to get past validation.
        variants = [
            (caller, variant)
            for caller, request in accepted_examples or examples
            for variant in list_variants(request)
        ]
        for variant in random.sample(variants, min(len(variants), self.options.fuzz_variant_count)):
            self.send_request(route, *variant)


def print_coverage(status_counts):
    totals = sum(status_counts.values(), Counter())
    print(f"\n{totals.total()} requests to {len(status_counts)} routes: {dict(totals)}")
    for route, counts in status_counts.items():
        if min(counts) >= 300:
            print(f"Never accepted: {route} {dict(counts)}")


def test_no_request_causes_a_server_error(company, runtime, use_adapters, caplog, pytestconfig):
    use_adapters(language_model=FakeAssistant())
    with runtime.begin(company.id) as session:
        connect_card_account(runtime, session, company.admin_email)
    fuzzer = RouteFuzzer(company, caplog, pytestconfig.option)

    for operation in list_operations(pytestconfig.option.fuzz_route):
        fuzzer.fuzz_operation(operation)

    print_coverage(fuzzer.status_counts)
    assert list(fuzzer.failures) == [], "\n\n".join(fuzzer.failures.values())
