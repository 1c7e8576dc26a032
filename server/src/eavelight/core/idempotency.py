"""The Idempotency-Key header: a repeated request returns the row that the first one created."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import UniqueConstraint, select
from sqlalchemy.orm import Mapped, Session
from starlette.datastructures import FormData

from eavelight.core.errors import ConflictError
from eavelight.core.locks import acquire_company_lock
from eavelight.core.models import CompanyRecord
from eavelight.core.records import RecordT, get_record

KEY_LIFETIME = timedelta(days=7)
HASH_CHUNK_BYTES = 1024 * 1024
FORM_CONTENT_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")


class IdempotencyKey(CompanyRecord):
    __tablename__ = "idempotency_keys"
    __table_args__ = (UniqueConstraint("company_id", "key"),)

    key: Mapped[str]
    fingerprint: Mapped[str]
    record_id: Mapped[UUID]


@dataclass(frozen=True)
class IdempotentRequest:
    key: str | None
    fingerprint: str

    def create_once(
        self, session: Session, model: type[RecordT], create: Callable[[], RecordT]
    ) -> RecordT:
        if self.key is None:
            return create()

        # A concurrent request with the same key waits here until the first one commits.
        acquire_company_lock(session, f"idempotency:{self.key}")

        earlier = session.scalar(select(IdempotencyKey).where(IdempotencyKey.key == self.key))
        if earlier is None:
            record = create()
            session.add(
                IdempotencyKey(key=self.key, fingerprint=self.fingerprint, record_id=record.id)
            )
            return record
        if earlier.fingerprint != self.fingerprint:
            raise ConflictError(
                "This Idempotency-Key was used for a different request.", code="idempotency_reuse"
            )
        return get_record(session, model, earlier.record_id)


def hash_form(form: FormData) -> bytes:
    digest = hashlib.sha256()
    for name, value in form.multi_items():
        if isinstance(value, str):
            digest.update(repr((name, value)).encode())
        else:
            while chunk := value.file.read(HASH_CHUNK_BYTES):
                digest.update(chunk)
            value.file.seek(0)
    return digest.digest()


async def read_idempotent_request(
    request: Request,
    idempotency_key: Annotated[str | None, Header(max_length=200, include_in_schema=False)] = None,
) -> IdempotentRequest:
    # A multipart body has a new random boundary on each retry, so its fields are hashed instead.
    if request.headers.get("content-type", "").lower().startswith(FORM_CONTENT_TYPES):
        content = await run_in_threadpool(hash_form, await request.form())
    else:
        content = await request.body()
    fingerprint = hashlib.sha256(request.url.path.encode() + content).hexdigest()
    return IdempotentRequest(idempotency_key or None, fingerprint)


Idempotency = Annotated[IdempotentRequest, Depends(read_idempotent_request)]
