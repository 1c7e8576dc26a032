"""Try each input limit against processes with capped memory. It needs Linux.

Usage: poetry run python -m faults.limits [--name TEXT]

The exit status is 1 if a case gets an unexpected status or exceeds the timeout.
"""

import re
import resource
import time
from pathlib import Path

import httpx2
import typer

from eavelight.core.body_limit import BYTES_PER_MEGABYTE
from faults.client import SignedInCompany
from faults.limit_cases import CASES, LimitCase
from faults.stack import Stack, run_stack

MEMORY_CAP_MEGABYTES = 2048
TIMEOUT_SECONDS = 60


def list_process_ids(stack: Stack) -> list[int]:
    """Return the ids of the API and of the worker's pool processes."""
    worker_id = stack.worker.process.pid
    pool_ids = Path(f"/proc/{worker_id}/task/{worker_id}/children").read_text().split()
    return [stack.api.process.pid, *map(int, pool_ids)]


def read_peak_megabytes(process_id: int) -> int:
    status = Path(f"/proc/{process_id}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) // 1024


def run_case(stack: Stack, company: SignedInCompany, case: LimitCase) -> bool:
    send = case.prepare(company)
    for process_id in list_process_ids(stack):
        resource.prlimit(
            process_id, resource.RLIMIT_DATA, (MEMORY_CAP_MEGABYTES * BYTES_PER_MEGABYTE,) * 2
        )
        # "5" resets the peak resident size; see proc(5).
        Path(f"/proc/{process_id}/clear_refs").write_text("5")
    start_time = time.monotonic()
    status = send()
    seconds = time.monotonic() - start_time
    api_peak, *worker_peaks = map(read_peak_megabytes, list_process_ids(stack))
    is_passed = status == case.expected_status and seconds < TIMEOUT_SECONDS
    figures = f"{status:>7}{seconds:>9.1f}{api_peak:>8}{max(worker_peaks):>11}"
    print(f"{case.name:<36}{figures}", "" if is_passed else "FAILED", flush=True)
    return is_passed


def run_limits(name: str = "") -> None:
    with run_stack() as stack:
        http = httpx2.Client(
            base_url=stack.api_url,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        company = SignedInCompany(stack, http)
        print(f"{'Case':<36}{'Status':>7}{'Seconds':>9}{'API MB':>8}{'Worker MB':>11}")
        results = [run_case(stack, company, case) for case in CASES if name in case.name]
    if not all(results):
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(run_limits)
