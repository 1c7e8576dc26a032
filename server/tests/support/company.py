from functools import cached_property
from uuid import uuid4

from sqlalchemy import select, update

from eavelight.accounts.models import User
from eavelight.accounts.sessions import start_session
from eavelight.companies.schemas import CompanyCreate
from eavelight.core.clock import get_now
from eavelight.core.outbox import OutboxTask
from eavelight.onboarding import create_company
from eavelight.tasks import sweep_outbox
from tests.support.api import Api


def create_email(prefix="user"):
    return f"{prefix}-{uuid4().hex[:12]}@example.com"


class SampleCompany:
    """A new company, with an `Api` for each kind of caller."""

    def __init__(self, http, runtime, name="Sample Lighting"):
        self.http = http
        self.runtime = runtime
        self.admin_email = create_email("admin")
        body = CompanyCreate(
            name=name,
            time_zone="America/Chicago",
            admin_name="Sample Admin",
            admin_email=self.admin_email,
        )
        admin = create_company(runtime.engine, body)
        self.id = admin.company_id
        self.admin = self.sign_in(id=admin.id)

    def sign_in(self, **user_columns):
        """Start a session without the emailed code."""
        with self.runtime.begin(self.id) as session:
            user = session.scalars(select(User).filter_by(**user_columns)).one()
            token = start_session(session, self.runtime.settings, user)
        return Api(self.http, token, str(user.id))

    def add_member(self, role):
        body = {"email": create_email(role), "name": f"Sample {role}", "role": role}
        return self.sign_in(id=self.admin.post("/users", body)["id"])

    def sign_in_client(self, client_id):
        return self.sign_in(client_id=client_id)

    def open_link(self, url):
        return Api(self.http, url.rpartition("/")[2])

    def run_waiting_tasks(self):
        """Run the company's delayed tasks and retries now."""
        with self.runtime.begin(self.id) as session:
            waiting_tasks = update(OutboxTask).where(OutboxTask.run_at.is_not(None))
            session.execute(waiting_tasks.values(run_at=get_now()))
        sweep_outbox(self.runtime)

    @cached_property
    def staff(self):
        return self.add_member("staff")

    @cached_property
    def crew(self):
        return self.add_member("crew")
