from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts import service
from eavelight.accounts.access import Admin, Office
from eavelight.accounts.models import User
from eavelight.accounts.schemas import UserCreate, UserOut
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
