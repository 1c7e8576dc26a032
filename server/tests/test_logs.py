import json
import logging

import pytest

from eavelight.core.logs import JsonFormatter, redact_secrets
from tests.support.records import upload_photo


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "eavelight")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_under_the_id_in_its_response(http, read_log):
    response = http.get("/health")

    (entry,) = read_log()
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)


def test_each_request_has_its_own_id(http):
    assert len({http.get("/health").headers["X-Request-ID"] for _ in range(2)}) == 2


@pytest.mark.parametrize("path", ["/p/sample-token", "/p/sample-token/x", "/x?t=sample-token"])
def test_link_token_is_not_logged(http, read_log, path):
    http.get(path)

    (entry,) = read_log()
    assert "sample-token" not in str(entry)


def test_signed_media_url_is_logged_as_its_route(http, admin, read_log):
    url = upload_photo(admin)["url"]

    http.get(url)

    assert read_log()[-1]["route"] == "/media/{key}"
    assert url.rpartition("=")[2] not in str(read_log())


def test_exception_is_redacted_and_stays_on_one_line(read_log):
    error = ValueError("Refused:\nhttps://example.com/p/sample-token")

    logging.getLogger("eavelight.sample").error("Failed", exc_info=error)

    (entry,) = read_log()
    assert entry["exception"] == "ValueError: Refused:\nhttps://example.com/p/[redacted]"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ('"GET /media/1?size=full&signature=ab12" 200', '"GET /media/1?[redacted]" 200'),
        ("Bearer eyJhbGci.eyJzaWQi.c2ln-_", "Bearer [redacted]"),
        ("Invalid key: sk_live_51abc", "Invalid key: [redacted]"),
        ("redis://:pass@word@redis:6379/0", "redis://[redacted]@redis:6379/0"),
        ("550 No such user 'a.b+c@example.com'", "550 No such user '[email]'"),
        ("DETAIL:  Failing row contains (1, Sample).", "DETAIL: [redacted]"),
        ("input_value='Sample', input_type=str", "input_value=[redacted], input_type=str"),
        ("Failed to publish task_id=1", "Failed to publish task_id=1"),
    ],
)
def test_redact_secrets(text, expected):
    assert redact_secrets(text) == expected
