"""Last season's homes, and this season's renewals of most of them."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.households import Household, Progress
from dev.demo.sales import INSTALL_DURATION, load_household
from eavelight.accounts.actor import Actor, set_actor
from eavelight.catalog.models import Product
from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.runtime import Runtime
from eavelight.core.season import get_current_season
from eavelight.estimates.models import Estimate, Ownership
from eavelight.jobs.models import JobStatus
from eavelight.proposals.approval import approve_proposal
from eavelight.proposals.schemas import ProposalApproval, SignatureIn
from eavelight.proposals.service import decline_proposal
from eavelight.renewals.schemas import RenewalCreate, RenewalHome
from eavelight.renewals.sending import send_renewals

FIRST_HOUSEHOLD_INDEX = 30
RENEWAL_PRICES = {"C9 roofline lights": 450, "Timer and extension cords": 0}
# Name, street, house number, and the answer to this season's renewal. None was not offered one.
HOMES = [
    ("Elena Vasquez", "214 Hawthorne Rd", 2, Progress.APPROVED),
    ("Tom Abernathy", "88 Millrace Ct", 5, Progress.APPROVED),
    ("Ruth Adeyemi", "1630 Fieldstone Dr", 4, Progress.APPROVED),
    ("Victor Lindgren", "47 Old Orchard Ln", 3, Progress.APPROVED),
    ("June Nakamura", "902 Bluebell Way", 6, Progress.SENT),
    ("Patrick Doyle", "355 Canal St", None, Progress.DECLINED),
    ("Simone Archer", "71 Winterberry Pl", 4, None),
    ("Omar Siddiqui", "1288 Lakeview Ter", 5, None),
]


def find_estimate(session: Session, client_name: str, season: int) -> Estimate:
    statement = select(Estimate).join(Estimate.client).where(Client.name == client_name)
    return session.scalars(statement.where(Estimate.season == season)).one()


def load_last_season(runtime: Runtime, session: Session, office_id: UUID, crew_id: UUID) -> None:
    time_zone = get_company(session).time_zone
    season, today = get_current_season(time_zone) - 1, get_today(time_zone)
    for product in session.scalars(select(Product).where(Product.name.in_(RENEWAL_PRICES))):
        product.renewal_price = RENEWAL_PRICES[product.name]
    for index, (name, street, house_number, _) in enumerate(HOMES):
        install_offset = (date(season, 11, 3 + 3 * index) - today).days
        household = Household(
            name,
            street,
            Progress.PAID,
            30 - install_offset,
            house_number,
            install=(install_offset, 9),
            seasons_ago=1,
        )
        load_household(
            runtime, session, household, FIRST_HOUSEHOLD_INDEX + index, office_id, crew_id
        )
        estimate = find_estimate(session, name, season)
        estimate.ownership = Ownership.SOLD if index % 3 == 0 else Ownership.LEASED
        takedown = estimate.jobs[1]
        takedown_day = date(season + 1, 1, 5 + index)
        takedown.start = datetime.combine(takedown_day, time(9), ZoneInfo(time_zone))
        takedown.end = takedown.start + INSTALL_DURATION
        takedown.status, takedown.crew_ids = JobStatus.DONE, [crew_id]


def load_renewals(runtime: Runtime, company_id: UUID, office_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        time_zone = get_company(session).time_zone
        season = get_current_season(time_zone)
        answers = {name: answer for name, _, _, answer in HOMES if answer}
        body = RenewalCreate(
            season=season,
            price_change_pct=Decimal(4),
            discount_pct=Decimal(10),
            discount_deadline=get_today(time_zone) + timedelta(days=14),
            homes=[
                RenewalHome(id=find_estimate(session, name, season - 1).property_id)
                for name in answers
            ],
        )
        set_actor(session, Actor(member_id=office_id))
        send_renewals(session, runtime.settings, body)
        set_actor(session, Actor(is_client=True))
        for name, answer in answers.items():
            renewal_id = find_estimate(session, name, season).id
            if answer == Progress.APPROVED:
                approval = ProposalApproval(revision=1, signature=SignatureIn(name=name))
                approve_proposal(session, runtime.adapters.media_storage, renewal_id, approval)
            elif answer == Progress.DECLINED:
                decline_proposal(session, renewal_id, "We've sold the house.")
