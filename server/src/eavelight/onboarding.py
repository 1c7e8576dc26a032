from uuid import uuid4

from sqlalchemy import Engine

from eavelight.accounts.models import Role, User
from eavelight.accounts.schemas import UserCreate
from eavelight.accounts.service import create_member
from eavelight.catalog.service import create_starter_products
from eavelight.companies.models import Company
from eavelight.companies.schemas import CompanyCreate
from eavelight.core.database import create_session
from eavelight.core.records import add_record


def create_company(engine: Engine, body: CompanyCreate) -> User:
    """Create a company with the starter price book, and return its first admin."""
    company = Company(id=uuid4(), name=body.name, time_zone=body.time_zone)
    with create_session(engine, company.id) as session, session.begin():
        add_record(session, company)
        create_starter_products(session)
        admin = UserCreate(email=body.admin_email, name=body.admin_name, role=Role.ADMIN)
        return create_member(session, admin)
