"""Short read-only transactions, so that no connection is held while the model works."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import text
from sqlalchemy.orm import Session

from eavelight.accounts.access import FORBIDDEN_MESSAGE, Credentials, get_bearer_token
from eavelight.accounts.models import Role, User
from eavelight.accounts.sessions import SessionClaims, decode_session_token, get_active_session
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.errors import ForbiddenError
from eavelight.core.runtime import Runtime, get_runtime

T = TypeVar("T")


@dataclass(frozen=True)
class ToolContext:
    session: Session
    user: User
    time_zone: str
    today: date


@dataclass(frozen=True)
class Caller:
    runtime: Runtime
    claims: SessionClaims
    today: date


async def run_read_only(
    runtime: Runtime, claims: SessionClaims, read: Callable[[ToolContext], T]
) -> T:
    """Call `read` in a company-scoped transaction in which PostgreSQL refuses every write.

    The session and the role are checked each time, so a deactivation also stops an answer that is
    in progress.
    """

    def run_transaction() -> T:
        with runtime.begin(claims.company_id) as session:
            user = get_active_session(session, claims.session_id).user
            if user.role not in (Role.ADMIN, Role.STAFF):
                raise ForbiddenError(FORBIDDEN_MESSAGE)
            session.execute(text("SET TRANSACTION READ ONLY"))
            time_zone = get_company(session).time_zone
            return read(ToolContext(session, user, time_zone, get_today(time_zone)))

    async with runtime.connection_slots:
        return await run_in_threadpool(run_transaction)


async def authenticate_caller(request: Request, credentials: Credentials) -> Caller:
    runtime = get_runtime(request)
    claims = decode_session_token(runtime.settings, get_bearer_token(credentials))
    today = await run_read_only(runtime, claims, lambda context: context.today)
    return Caller(runtime, claims, today)


# Admits the same users as `Office`, whose transaction would stay open for the whole request.
OfficeCaller = Annotated[Caller, Depends(authenticate_caller)]
