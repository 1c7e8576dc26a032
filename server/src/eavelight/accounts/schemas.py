from typing import Literal
from uuid import UUID

from eavelight.accounts.models import Role
from eavelight.core.schemas import Email, Name, Schema


class UserCreate(Schema):
    email: Email
    name: Name
    role: Literal[Role.ADMIN, Role.STAFF, Role.CREW]


class UserOut(Schema):
    id: UUID
    email: str
    name: str
    role: Role
    client_id: UUID | None
    active: bool
