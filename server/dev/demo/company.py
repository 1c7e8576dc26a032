from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.bins import load_bins
from dev.demo.card_account import connect_card_account
from dev.demo.fieldwork import load_fieldwork
from dev.demo.households import HOUSEHOLDS
from dev.demo.imports import load_imported_clients
from dev.demo.installations import load_installations
from dev.demo.inventory import load_inventory_items, load_stock
from dev.demo.last_season import load_last_season, load_renewals
from dev.demo.messages import load_messages
from dev.demo.pipeline import load_pipeline_details
from dev.demo.sales import load_household
from dev.demo.schedule import load_schedule
from dev.demo.timeline import load_timeline
from dev.demo.timesheets import load_timesheets
from eavelight.accounts.models import Role, User
from eavelight.accounts.schemas import UserCreate
from eavelight.accounts.service import create_member
from eavelight.companies.schemas import CompanyCreate, CompanyUpdate
from eavelight.companies.service import update_company
from eavelight.core.clock import get_now
from eavelight.core.runtime import Runtime
from eavelight.estimates.models import Estimate, EstimateStatus
from eavelight.onboarding import create_company
from eavelight.payments.models import Payment
from eavelight.projects.schemas import ProjectTypeCreate
from eavelight.projects.service import create_project_type

DEMO_LOGINS = {
    "admin": "admin@demo.example",
    "office": "office@demo.example",
    "crew": "crew@demo.example",
    "client": "client@demo.example",
}


def is_demo_loaded(runtime: Runtime) -> bool:
    with runtime.begin(company_id=None) as session:
        return session.scalar(select(User.id).filter_by(email=DEMO_LOGINS["admin"])) is not None


def load_settings(session: Session) -> None:
    update_company(
        session,
        CompanyUpdate(
            email="office@demo.example",
            phone="(630) 555-0100",
            address="400 Depot St, Demoville, IL",
            default_tax_rate=Decimal("7.25"),
            payment_instructions="Make checks payable to North Star Demo Lighting, or hand "
            "payment to the crew on install day.",
        ),
    )
    create_project_type(session, ProjectTypeCreate(name="Residential"))
    create_project_type(session, ProjectTypeCreate(name="Commercial", tax_rate=Decimal("8.25")))


def backdate_history(runtime: Runtime, company_id: UUID) -> None:
    """Date signatures and payments with their sales. Only the tables' owner may update them."""
    with runtime.begin(company_id=None) as session:
        approved = select(Estimate).filter_by(company_id=company_id, status=EstimateStatus.APPROVED)
        for estimate in session.scalars(approved):
            estimate.signature.created_at = estimate.created_at + timedelta(hours=3)
        for payment in session.scalars(select(Payment).filter_by(company_id=company_id)):
            deposit_time = payment.invoice.created_at + timedelta(days=1)
            payment.at = deposit_time if payment.is_deposit else payment.invoice.jobs[0].end


def load_demo_company(runtime: Runtime) -> None:
    admin = create_company(
        runtime.engine,
        CompanyCreate(
            name="North Star Demo Lighting",
            time_zone="America/Chicago",
            admin_name="Alex Demo",
            admin_email=DEMO_LOGINS["admin"],
        ),
    )
    with runtime.begin(admin.company_id) as session:
        load_settings(session)
        load_inventory_items(session)
        connect_card_account(runtime, session, admin.email)
        office = create_member(
            session, UserCreate(email=DEMO_LOGINS["office"], name="Morgan Demo", role=Role.STAFF)
        )
        crew = create_member(
            session, UserCreate(email=DEMO_LOGINS["crew"], name="Riley Demo", role=Role.CREW)
        )
        office.last_sign_in_at = crew.last_sign_in_at = get_now()
        load_last_season(runtime, session, office.id, crew.id)
        for index, household in enumerate(HOUSEHOLDS):
            load_household(runtime, session, household, index, office.id, crew.id)
    backdate_history(runtime, admin.company_id)
    load_pipeline_details(runtime, admin.company_id)
    load_timeline(runtime, admin.company_id, office.id)
    load_stock(runtime, admin.company_id, office.id, crew.id)
    load_schedule(runtime, admin.company_id, office.id, crew.id)
    load_fieldwork(runtime, admin.company_id, crew.id)
    load_timesheets(runtime, admin.company_id, crew.id)
    load_installations(runtime, admin.company_id, crew.id)
    load_bins(runtime, admin.company_id)
    load_renewals(runtime, admin.company_id, office.id)
    load_imported_clients(runtime, admin.company_id)
    # Last, because it discards the notification tasks that the other loaders queue.
    load_messages(runtime, admin.company_id, office.id)
