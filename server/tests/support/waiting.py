import time
from contextlib import suppress

TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.2


def wait_until(predicate, retried_errors=(), timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(*retried_errors):
            if result := predicate():
                return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{predicate.__qualname__} was still false after {timeout_seconds} seconds")
