"""Sign-in sessions and the JWTs that name them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User, UserSession
from eavelight.core.clock import get_now
from eavelight.core.database import OpeningQuery
from eavelight.core.errors import UnauthenticatedError
from eavelight.core.events import SESSION_ENDED, Event, queue_event
from eavelight.core.records import add_record
from eavelight.core.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"
VERIFIED_TOKEN_COUNT = 1024
SESSION_ENDED_MESSAGE = "You've been signed out. Sign in again."

SESSION_QUERY = OpeningQuery(
    UserSession, select(UserSession).where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    company_id: UUID
    expires_at: datetime


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


def start_session(session: Session, settings: Settings, user: User) -> str:
    """Create a session for `user` and return its token."""
    user.last_sign_in_at = get_now()
    user_session = add_record(
        session,
        UserSession(
            company_id=user.company_id,
            user_id=user.id,
            verified_email=user.email,
            expires_at=get_now() + SESSION_LIFETIME,
        ),
    )
    claims = {
        "sid": str(user_session.id),
        "cid": str(user.company_id),
        "exp": user_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key), JWT_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_COUNT)
def verify_token(secret_key: SecretStr, token: str) -> SessionClaims:
    """Cached, since a device repeats its token. The session and user are still loaded each time."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE) from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return SessionClaims(UUID(claims["sid"]), UUID(claims["cid"]), expires_at)


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    claims = verify_token(settings.secret_key, token)
    if claims.expires_at <= get_now():
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE)
    return claims


def get_active_session(session: Session, session_id: UUID) -> UserSession:
    user_session = SESSION_QUERY.find_record(session, session_id=session_id)
    if user_session is None or not user_session.user.active:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE)
    return user_session


def end_session(session: Session, user_session: UserSession) -> None:
    session.delete(user_session)
    queue_event(session, Event(type=SESSION_ENDED, id=user_session.id))


def end_user_sessions(session: Session, user_id: UUID) -> None:
    for user_session in session.scalars(select(UserSession).filter_by(user_id=user_id)):
        end_session(session, user_session)
    session.flush()
