from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts import service
from eavelight.accounts.access import Admin, Office, SignedIn
from eavelight.accounts.models import User
from eavelight.accounts.schemas import UserCreate, UserOut, UserUpdate
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
def list_users(context: Office, query: Annotated[PageQuery, Query()]) -> Page[UserOut]:
    return Page[UserOut].model_validate(service.list_members(context.session, query))


@router.post("", status_code=201)
def create_user(context: Admin, body: UserCreate, idempotency: Idempotency) -> UserOut:
    session = context.session
    user = idempotency.create_once(session, User, lambda: service.invite_member(session, body))
    return UserOut.model_validate(user)


@router.patch("/{id}")
def update_user(context: Admin, id: UUID, body: UserUpdate) -> UserOut:
    """Change a member. A new role or a deactivation ends their sessions and sockets."""
    return UserOut.model_validate(service.update_member(context.session, id, body))


@router.delete("/me", status_code=204)
def delete_own_sign_in(context: SignedIn) -> None:
    service.delete_sign_in(context.session, context.user.id)
