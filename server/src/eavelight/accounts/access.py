"""Request dependencies that authenticate the caller, check the role and open the transaction."""

from collections.abc import Awaitable, Callable, Iterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from eavelight.accounts.actor import Actor, set_actor
from eavelight.accounts.links import get_valid_link
from eavelight.accounts.models import AccessLink, Role, User, UserSession
from eavelight.accounts.sessions import decode_session_token, get_active_session
from eavelight.core.errors import ForbiddenError, UnauthenticatedError
from eavelight.core.runtime import ReservedRuntime, Runtime

FORBIDDEN_MESSAGE = "Your account doesn't have access to this."

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class UserContext:
    runtime: Runtime
    session: Session
    user_session: UserSession

    @property
    def user(self) -> User:
        return self.user_session.user


@dataclass(frozen=True)
class ClientContext:
    """A client, either signed in or holding `link`, which limits them to its document."""

    runtime: Runtime
    session: Session
    client_id: UUID
    link: AccessLink | None = None


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthenticatedError("Sign in to continue.")
    return credentials.credentials


def open_user_context(runtime: ReservedRuntime, credentials: Credentials) -> Iterator[UserContext]:
    claims = decode_session_token(runtime.settings, get_bearer_token(credentials))
    with runtime.begin(claims.company_id) as session:
        user_session = get_active_session(session, claims.session_id)
        user = user_session.user
        set_actor(session, Actor(is_client=True) if user.client_id else Actor(member_id=user.id))
        yield UserContext(runtime, session, user_session)


def open_client_context(
    runtime: ReservedRuntime, credentials: Credentials
) -> Iterator[ClientContext]:
    token = get_bearer_token(credentials)
    is_session_token = "." in token
    if is_session_token:
        claims = decode_session_token(runtime.settings, token)
        with runtime.begin(claims.company_id) as session:
            client_id = get_active_session(session, claims.session_id).user.client_id
            if client_id is None:
                raise ForbiddenError(FORBIDDEN_MESSAGE)
            set_actor(session, Actor(is_client=True))
            yield ClientContext(runtime, session, client_id)
    else:
        with runtime.begin(company_id=None) as session:
            link = get_valid_link(session, token)
        with runtime.begin(link.company_id) as session:
            set_actor(session, Actor(is_client=True))
            yield ClientContext(runtime, session, link.client_id, link)


# scope="function" commits before the response is sent, so a failed commit is not answered with 200.
SignedIn = Annotated[UserContext, Depends(open_user_context, scope="function")]
PortalClient = Annotated[ClientContext, Depends(open_client_context, scope="function")]


def require_role(*roles: Role) -> Callable[[UserContext], Awaitable[UserContext]]:
    async def check_role(context: SignedIn) -> UserContext:
        if context.user.role not in roles:
            raise ForbiddenError(FORBIDDEN_MESSAGE)
        return context

    return check_role


Admin = Annotated[UserContext, Depends(require_role(Role.ADMIN))]
Office = Annotated[UserContext, Depends(require_role(Role.ADMIN, Role.STAFF))]
TeamMember = Annotated[UserContext, Depends(require_role(Role.ADMIN, Role.STAFF, Role.CREW))]
