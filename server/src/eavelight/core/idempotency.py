"""The Idempotency-Key header: a repeated request returns the row that the first one created."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy import UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, Session

from eavelight.core.database import get_company_id
from eavelight.core.errors import ConflictError
from eavelight.core.models import CompanyRecord
from eavelight.core.records import RecordT, get_record

KEY_LIFETIME = timedelta(days=7)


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
        lock_id = func.hashtextextended(f"{get_company_id(session)}:{self.key}", 0)
        session.execute(select(func.pg_advisory_xact_lock(lock_id)))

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


async def read_idempotent_request(
    request: Request,
    idempotency_key: Annotated[str | None, Header(max_length=200, include_in_schema=False)] = None,
) -> IdempotentRequest:
    digest = hashlib.sha256(request.url.path.encode())
    # A multipart body has a new random boundary on each retry, so it cannot identify a request.
    if not request.headers.get("content-type", "").startswith("multipart/"):
        digest.update(await request.body())
    return IdempotentRequest(idempotency_key or None, digest.hexdigest())


Idempotency = Annotated[IdempotentRequest, Depends(read_idempotent_request)]
