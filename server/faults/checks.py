"""Compares the database, the media directory and the mailbox with what was acknowledged."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from PIL import Image

from eavelight.adapters.disk_storage import DiskMediaStorage
from eavelight.media.service import get_file_name
from eavelight.media.urls import MediaSize
from faults.stack import Stack
from faults.workload import Workload

ESTIMATE_JOBS = "SELECT estimates.id FROM estimates JOIN jobs USING (opportunity_id)"
WRITE_QUERIES = {
    "payments": "SELECT id FROM payments",
    "estimates": "SELECT id FROM estimates",
    "signatures": "SELECT estimate_id FROM signatures",
    "install jobs": f"{ESTIMATE_JOBS} WHERE jobs.type = 'install'",
    "takedown jobs": f"{ESTIMATE_JOBS} WHERE jobs.type = 'takedown'",
    "stock movements": "SELECT id FROM inventory_movements",
    "uploads": "SELECT id FROM media WHERE owner_id IS NULL",
    "closed time entries": "SELECT id FROM time_entries WHERE clock_out IS NOT NULL",
    "job notes": "SELECT id FROM job_notes",
    "job photos": "SELECT id FROM job_photos",
    "finished renders": """
        SELECT renders.id FROM renders JOIN media ON owner_id = renders.id WHERE status = 'ready'
    """,
}

# Each pair of queries must return the same rows.
LEDGER_QUERIES = {
    "invoice balances": (
        "SELECT invoice_id, sum(amount) FROM payments GROUP BY 1",
        "SELECT id, paid FROM invoices WHERE paid BETWEEN 1 AND total",
    ),
    "stock levels": (
        """
        SELECT location_id, sum(change) FROM inventory_movements,
            LATERAL (VALUES (to_location_id, qty), (from_location_id, -qty))
                AS entry (location_id, change)
        WHERE location_id IS NOT NULL GROUP BY 1
        """,
        "SELECT location_id, qty FROM inventory_stock",
    ),
    "estimate numbers": (
        "SELECT generate_series(min(number), min(number) + count(*) - 1) FROM estimates",
        "SELECT number FROM estimates",
    ),
    "payment notifications": (
        "SELECT 'payment_received' FROM payments",
        "SELECT kind FROM notifications WHERE kind = 'payment_received'",
    ),
}


@dataclass(frozen=True)
class Comparison:
    name: str
    expected_count: int
    missing: list
    unexpected: list


def compare(name: str, expected: Iterable, actual: Iterable) -> Comparison:
    expected_counts, actual_counts = Counter(expected), Counter(actual)
    return Comparison(
        name,
        expected_counts.total(),
        missing=list((expected_counts - actual_counts).elements()),
        unexpected=list((actual_counts - expected_counts).elements()),
    )


def compare_media_files(stack: Stack, workload: Workload) -> Iterator[Comparison]:
    storage = DiskMediaStorage(stack.media_directory)
    photo_paths = [
        storage.get_path(get_file_name(key, size))
        for (key,) in stack.query("SELECT id FROM media WHERE kind = 'photo'")
        for size in MediaSize
    ]
    video_contents = {
        storage.get_path(get_file_name(key, MediaSize.FULL)): content
        for key, content in workload.video_contents.items()
    }
    stored_paths = {path for path in stack.media_directory.rglob("*") if path.is_file()}
    yield compare("media files", [*photo_paths, *video_contents], stored_paths)

    for path in stored_paths.intersection(photo_paths):
        # Decoding raises OSError for a truncated file.
        with Image.open(path) as image:
            image.load()
    intact_paths = [
        path
        for path in stored_paths.intersection(video_contents)
        if path.read_bytes() == video_contents[path]
    ]
    yield compare("intact videos", video_contents.keys(), intact_paths)


def list_proposal_recipients(stack: Stack) -> list[str]:
    messages = stack.smtp.messages.queue
    return [item["To"] for item in messages if item["Subject"].startswith("Your lighting proposal")]


def run_checks(stack: Stack, workload: Workload) -> Iterator[Comparison]:
    for name, statement in WRITE_QUERIES.items():
        stored_ids = [str(record_id) for (record_id,) in stack.query(statement)]
        yield compare(name, workload.acknowledged_ids[name], stored_ids)
    for name, (ledger_statement, total_statement) in LEDGER_QUERIES.items():
        yield compare(name, stack.query(ledger_statement), stack.query(total_statement))
    yield from compare_media_files(stack, workload)
    # SMTP cannot deliver exactly once, so a repeated mail is not a failure.
    recipients = set(list_proposal_recipients(stack))
    yield compare("proposal mails", workload.proposal_recipients, recipients)
