from uuid import UUID

from eavelight.accounts.models import Role
from eavelight.accounts.schemas import UserOut
from eavelight.companies.schemas import CompanyProfileOut
from eavelight.core.schemas import Email, Name, Schema


class CodeRequest(Schema):
    email: Email


class CodeRequestOut(Schema):
    expires_in_seconds: int


class CodeVerification(Schema):
    email: Email
    code: Name


class AccountSwitch(Schema):
    user_id: UUID


class SessionOut(Schema):
    token: str
    role: Role


class AccountOut(Schema):
    id: UUID
    role: Role
    name: str
    company_name: str


class ProfileOut(Schema):
    user: UserOut
    company: CompanyProfileOut
    accounts: list[AccountOut]
