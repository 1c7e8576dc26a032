from datetime import datetime
from typing import Literal
from uuid import UUID

from eavelight.accounts.models import Role
from eavelight.core.schemas import Email, Name, Omittable, Schema

MemberRole = Literal[Role.ADMIN, Role.STAFF, Role.CREW]


class UserCreate(Schema):
    email: Email
    name: Name
    role: MemberRole


class UserUpdate(Schema):
    name: Omittable[Name] = None
    role: Omittable[MemberRole] = None
    active: Omittable[bool] = None


class UserOut(Schema):
    id: UUID
    email: str
    name: str
    role: Role
    client_id: UUID | None
    active: bool
    last_sign_in_at: datetime | None
