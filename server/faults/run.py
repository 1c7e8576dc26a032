"""Kill and restart each service during mixed writes, then check that nothing is lost or doubled.

Usage: poetry run python -m faults.run [--seed N] [--round-count N]

The seed fixes each client's operations and the order and times of the kills. The exit status is 1
if a check fails.
"""

import time
from concurrent.futures import ThreadPoolExecutor
from random import Random
from threading import Event

import typer

from eavelight.media.service import DELETE_MEDIA_FILES
from faults.checks import list_proposal_recipients, run_checks
from faults.client import RetryingClient, SignedInCompany
from faults.stack import CONNECTION_ERRORS, Stack, run_stack
from faults.workload import Workload
from tests.support.waiting import wait_until

CLIENT_COUNT = 4
UPTIME_RANGE_SECONDS = (1, 4)
DOWNTIME_RANGE_SECONDS = (0.5, 3)
DRAIN_TIMEOUT_SECONDS = 180


def wait_for_sweep(stack: Stack) -> None:
    """Wait until the scheduler and the worker run a task that nothing has published."""
    [(task_id,)] = stack.query(f"""
        INSERT INTO outbox_tasks (id, created_at, name, subject_id, queue, attempt_count, run_at)
        SELECT id, now(), '{DELETE_MEDIA_FILES}', id, 'default', 0, now()
        FROM gen_random_uuid() AS id
        RETURNING id
    """)
    statement = f"SELECT id FROM outbox_tasks WHERE id = '{task_id}'"
    wait_until(lambda: not stack.query(statement), CONNECTION_ERRORS, DRAIN_TIMEOUT_SECONDS)


def kill_and_restart_services(stack: Stack, random: Random) -> None:
    for service in random.sample(stack.services, len(stack.services)):
        time.sleep(random.uniform(*UPTIME_RANGE_SECONDS))
        print(f"Killing {service.name}", flush=True)
        service.kill()
        time.sleep(random.uniform(*DOWNTIME_RANGE_SECONDS))
        service.start()
        service.wait_until_ready()
        if service in (stack.postgresql, stack.redis):
            # The other processes must reconnect by themselves, before their own restart hides it.
            wait_for_sweep(stack)


def run_workload_with_faults(stack: Stack, workload: Workload, seed: int, round_count: int) -> None:
    random, stop = Random(seed), Event()
    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        clients = [
            executor.submit(workload.run, Random(f"{seed}:{index}"), stop)
            for index in range(CLIENT_COUNT)
        ]
        try:
            for _ in range(round_count):
                kill_and_restart_services(stack, random)
        finally:
            stop.set()
    for client in clients:
        client.result()


def drain_outbox(stack: Stack) -> None:
    def is_empty() -> bool:
        # Mail about unread notifications is delayed by design, which the run does not wait out.
        stack.query("""
            UPDATE outbox_tasks SET run_at = now()
            WHERE queue = 'mail' AND attempt_count = 0 AND run_at > now() RETURNING id
        """)
        return not stack.query("SELECT id FROM outbox_tasks")

    wait_until(is_empty, CONNECTION_ERRORS, DRAIN_TIMEOUT_SECONDS)


def run_faults(seed: int = 1, round_count: int = 3) -> None:
    with run_stack() as stack:
        http = RetryingClient(stack.api_url)
        workload = Workload(SignedInCompany(stack, http))
        run_workload_with_faults(stack, workload, seed, round_count)
        drain_outbox(stack)
        comparisons = list(run_checks(stack, workload))
        recipients = list_proposal_recipients(stack)

    print(f"\nResponses: {dict(sorted(http.outcome_counts.items()))}")
    print(f"Repeated proposal mails: {len(recipients) - len(set(recipients))}\n")
    print(f"{'Check':<24}{'Expected':>9}{'Missing':>9}{'Extra':>7}")
    for item in comparisons:
        differences = [*item.missing, *item.unexpected]
        counts = f"{item.expected_count:>9}{len(item.missing):>9}{len(item.unexpected):>7}"
        print(f"{item.name:<24}{counts}", *differences[:3])
    if any(item.missing or item.unexpected or not item.expected_count for item in comparisons):
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(run_faults)
