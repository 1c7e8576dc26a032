"""Upload to an API whose disk is full. It needs Linux with user namespaces.

Usage: poetry run python -m faults.full_disk

The API gets a small tmpfs in its own mount namespace, so the machine's disks never fill.
"""

from pathlib import Path

import httpx2
import typer

from eavelight.core.body_limit import BYTES_PER_MEGABYTE
from faults.client import REQUEST_TIMEOUT_SECONDS, SignedInCompany
from faults.stack import Stack, run_stack
from tests.support.videos import encode_video

DISK_MEGABYTES = 4
MOUNT_AND_RUN = f'mount -t tmpfs -o size={DISK_MEGABYTES}m tmpfs "$0" && exec "$@"'


def restart_api_with_small_disk(stack: Stack, command: list[str], mount_point: Path) -> None:
    unshare = ["unshare", "--map-root-user", "--mount", "sh", "-c", MOUNT_AND_RUN, str(mount_point)]
    stack.api.kill()
    stack.api.command = [*unshare, *command]
    stack.api.start()
    stack.api.wait_until_ready()


def count_media_files(stack: Stack) -> int:
    """Count the files as the API sees them, through its mount namespace."""
    directory = Path(f"/proc/{stack.api.process.pid}/root{stack.media_directory}")
    return sum(path.is_file() for path in directory.rglob("*"))


def check_upload(stack: Stack, company: SignedInCompany, megabytes: int) -> bool:
    """An upload that fits adds one row and one file. Any other gets 507 and adds neither."""

    def count_stored() -> tuple[int, int]:
        return len(stack.query("SELECT id FROM media")), count_media_files(stack)

    row_count, file_count = count_stored()
    files = {"file": ("clip", encode_video(data_byte_count=megabytes * BYTES_PER_MEGABYTE))}
    response = company.admin.send("POST", "/media", files=files)
    actual = (response.status_code, *count_stored())
    is_fitting = megabytes < DISK_MEGABYTES
    expected = (201, row_count + 1, file_count + 1) if is_fitting else (507, row_count, file_count)
    print(
        f"  {megabytes} MB: {response.status_code} {response.json().get('message', '')}",
        "" if actual == expected else f"FAILED: expected {expected}, got {actual}",
    )
    return actual == expected


def run_full_disk() -> None:
    with run_stack() as stack:
        http = httpx2.Client(
            base_url=stack.api_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        company = SignedInCompany(stack, http)
        spool_directory = stack.media_directory.with_name("spool")
        spool_directory.mkdir()
        stack.environment["TMPDIR"] = str(spool_directory)
        command, results = stack.api.command, []
        for mount_point in (stack.media_directory, spool_directory):
            print(f"{DISK_MEGABYTES} MB for the {mount_point.name} directory")
            restart_api_with_small_disk(stack, command, mount_point)
            results += [check_upload(stack, company, megabytes) for megabytes in (6, 3)]
    if not all(results):
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(run_full_disk)
