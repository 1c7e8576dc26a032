import asyncio
from collections.abc import Sequence
from tempfile import TemporaryFile
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.companies.models import Company
from eavelight.core.background import TaskFailedError, TaskStatus, run_background_task
from eavelight.core.clock import get_now
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record, lock_record
from eavelight.core.runtime import Runtime
from eavelight.exports.archive import write_archive
from eavelight.exports.models import ARCHIVE_LIFETIME, ExportArchive, get_storage_name

BUILD_ARCHIVE = "build_export_archive"
DELETE_ARCHIVE = "delete_export_archive"


def list_archives(session: Session) -> Sequence[ExportArchive]:
    """Return the archives that have not expired, newest first."""
    is_current = ExportArchive.created_at > get_now() - ARCHIVE_LIFETIME
    statement = select(ExportArchive).where(is_current).order_by(ExportArchive.created_at.desc())
    return session.scalars(statement).all()


def request_archive(session: Session, user: User) -> ExportArchive:
    """Queue an archive, or return the one that is being built."""
    lock_record(session, Company, user.company_id)
    if pending := session.scalar(select(ExportArchive).filter_by(status=TaskStatus.PENDING)):
        return pending
    archive = add_record(session, ExportArchive(requested_by=user.id))
    enqueue_task(session, BUILD_ARCHIVE, archive.id, Queue.DEFAULT)
    enqueue_task(session, DELETE_ARCHIVE, archive.id, Queue.DEFAULT, delay=ARCHIVE_LIFETIME)
    return archive


def store_archive(runtime: Runtime, archive: ExportArchive) -> int:
    """Write the archive's file from one snapshot of the database, and return its size in bytes."""
    storage = runtime.adapters.media_storage
    with TemporaryFile() as file:
        with runtime.begin(archive.company_id) as snapshot:
            snapshot.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            write_archive(file, snapshot, storage)
        size_bytes = file.tell()
        file.seek(0)
        asyncio.run(storage.copy_file(get_storage_name(archive.id), file))
    return size_bytes


def build_archive(runtime: Runtime, session: Session, archive_id: UUID) -> None:
    archive = session.get(ExportArchive, archive_id)
    if archive is None:
        return

    def replace_earlier_archives() -> None:
        archive.size_bytes = store_archive(runtime, archive)
        for earlier in list_archives(session):
            if earlier is not archive:
                enqueue_task(session, DELETE_ARCHIVE, earlier.id, Queue.DEFAULT)

    failure = TaskFailedError("export_failed", "We couldn't prepare the export. Try again.")
    run_background_task(session, archive, replace_earlier_archives, failure)


def delete_archive(runtime: Runtime, session: Session, archive_id: UUID) -> None:
    asyncio.run(runtime.adapters.media_storage.delete(get_storage_name(archive_id)))
    if archive := session.get(ExportArchive, archive_id):
        session.delete(archive)
