"""Gives the demo company three crews and two weeks of bookings around today."""

from datetime import date, datetime, time, timedelta
from itertools import count
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.designs import design_lights
from dev.demo.properties import TOWN_CENTER, store_house_photo
from eavelight.accounts.actor import Actor, set_actor
from eavelight.accounts.models import Role
from eavelight.accounts.schemas import UserCreate
from eavelight.accounts.service import create_member
from eavelight.clients.property_service import create_property
from eavelight.clients.schemas import ClientCreate, PropertyCreate
from eavelight.clients.service import create_client
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.ports import MediaStorage
from eavelight.core.runtime import Runtime
from eavelight.crews.models import Crew, CrewColour
from eavelight.crews.schemas import CrewCreate
from eavelight.crews.service import create_crew
from eavelight.jobs.booking import create_job
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.schemas import JobCreate

# The first crew also holds the demo crew login.
CREWS = (
    ("North crew", CrewColour.VIOLET, ["Casey Lund"]),
    ("South crew", CrewColour.BLUE, ["Andre Wills", "Tomás Vega"]),
    ("Service van", CrewColour.PINK, ["Jo Pruitt"]),
)
FIRST_NAMES = (
    "Ava",
    "Ben",
    "Cora",
    "Dean",
    "Elena",
    "Felix",
    "Gwen",
    "Hugo",
    "Iris",
    "Joel",
    "Kira",
)
LAST_NAMES = (
    "Abbott",
    "Moreno",
    "Dalton",
    "Fischer",
    "Greene",
    "Ibarra",
    "Keller",
    "Patel",
    "Reed",
)
STREETS = ("Alder Ct", "Briar Ln", "Chestnut St", "Elm Ridge Dr", "Fern Way", "Hawthorn Rd")
NOTES = ("", "", "Outlet is on the left of the garage.", "", "Bring the 32 ft ladder.")
# House 1 belongs to the client login alone.
HOUSE_NUMBERS = (3, 5, 2, 4, 6)
DAY_OFFSETS = range(-2, 7)
UNSCHEDULED_JOB_COUNT = 9
DRIVE_TIME = timedelta(minutes=30)
LAST_START = time(13, 30)


def create_crews(session: Session, crew_user_id: UUID) -> list[Crew]:
    crews = []
    for index, (name, colour, member_names) in enumerate(CREWS):
        member_ids = [crew_user_id] if index == 0 else []
        for member_name in member_names:
            email = f"{member_name.split()[-1].lower()}@demo.example"
            body = UserCreate(email=email, name=member_name, role=Role.CREW)
            member_ids.append(create_member(session, body).id)
        crew_body = CrewCreate(
            name=name,
            colour=colour,
            member_ids=member_ids,
            lat=TOWN_CENTER[0],
            lng=TOWN_CENTER[1],
            # The demo has jobs today, whichever day that is.
            work_days=[1, 2, 3, 4, 5, 6, 7],
        )
        crews.append(create_crew(session, crew_body))
    return crews


class JobFactory:
    """Creates jobs, each for a new client, in the same order on every run."""

    def __init__(self, session: Session, storage: MediaStorage) -> None:
        self.session = session
        self.storage = storage
        self.random = Random(6)
        self.indexes = count()

    def create_job(self, **fields: object) -> Job:
        index = next(self.indexes)
        name = f"{FIRST_NAMES[index % len(FIRST_NAMES)]} {LAST_NAMES[index % len(LAST_NAMES)]}"
        client = create_client(
            self.session, ClientCreate(name=name, phone=f"(312) 555-01{index:02}")
        )
        address = f"{self.random.randint(10, 990)} {self.random.choice(STREETS)}, Demoville, IL"
        lat, lng = (round(value + self.random.uniform(-0.05, 0.05), 5) for value in TOWN_CENTER)
        house_number = HOUSE_NUMBERS[index % len(HOUSE_NUMBERS)]
        photo_key = store_house_photo(self.session, self.storage, house_number)
        body = PropertyCreate(
            client_id=client.id, address=address, lat=lat, lng=lng, photo_keys=[photo_key]
        )
        property_ = create_property(self.session, body)
        design_lights(self.session, self.storage, house_number, property_)
        site = {"client_id": client.id, "property_id": property_.id}
        notes = self.random.choice(NOTES)
        return create_job(
            self.session, JobCreate.model_validate({**site, **fields, "notes": notes})
        )

    def fill_day(self, crew: Crew, day: date, job_types: list[JobType]) -> list[Job]:
        jobs = []
        start = datetime.combine(day, time(8, self.random.choice((0, 30))))
        for job_type in job_types:
            if start.time() > LAST_START:
                break
            choices = (120, 150, 180) if job_type == JobType.INSTALL else (60, 90)
            end = start + timedelta(minutes=self.random.choice(choices))
            jobs.append(self.create_job(type=job_type, start=start, end=end, crew_id=crew.id))
            start = end + DRIVE_TIME
        return jobs


def load_schedule(runtime: Runtime, company_id: UUID, office_id: UUID, crew_user_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        set_actor(session, Actor(member_id=office_id))
        company = get_company(session)
        today = get_today(company.time_zone)
        north, south, service = create_crews(session, crew_user_id)
        for job in session.scalars(select(Job).where(Job.crew_ids.contains([crew_user_id]))):
            job.crew_id, job.crew_ids = north.id, north.member_ids
            job.duration_minutes = (job.end - job.start) // timedelta(minutes=1)

        factory = JobFactory(session, runtime.adapters.media_storage)
        # Loading the demo queues no mail.
        company.send_visit_emails = False
        for offset in DAY_OFFSETS:
            day = today + timedelta(days=offset)
            jobs = factory.fill_day(
                south, day, [JobType.INSTALL, JobType.TAKEDOWN, JobType.INSTALL]
            )
            if offset % 2 == 0:
                jobs += factory.fill_day(service, day, [JobType.SERVICE])
            if offset in (3, 4):
                jobs += factory.fill_day(north, day, [JobType.TAKEDOWN] * 3)
            for job in jobs:
                job.status = JobStatus.DONE if offset < 0 else JobStatus.SCHEDULED
        for index in range(UNSCHEDULED_JOB_COUNT):
            earliest_date = today + timedelta(days=2 + index)
            factory.create_job(
                duration_minutes=90 + 30 * (index % 4),
                earliest_date=earliest_date if index % 3 else None,
                latest_date=earliest_date + timedelta(days=12) if index % 2 else None,
            )
        company.send_visit_emails = True
