"""Who may call each route. A route that is missing from ALLOWED_CALLERS fails the suite."""

import re
from uuid import uuid4

import pytest

from eavelight.app import create_api
from tests.support.api import Api
from tests.support.company import SampleCompany
from tests.support.records import create_estimate, send_estimate

ADMIN = {"admin"}
OFFICE = ADMIN | {"staff"}
TEAM = OFFICE | {"crew"}
SIGNED_IN = TEAM | {"client"}
PORTAL = {"client", "link"}
PUBLIC = SIGNED_IN | {"link", "anonymous"}

ALLOWED_CALLERS = {
    "GET /health": PUBLIC,
    "POST /auth/request": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "GET /auth/me": SIGNED_IN,
    "POST /auth/switch": SIGNED_IN,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /company": OFFICE,
    "PATCH /company": ADMIN,
    "GET /company/time-zones": OFFICE,
    "GET /company/logos/{key}": PUBLIC,
    "GET /users": OFFICE,
    "POST /users": ADMIN,
    "PATCH /users/{id}": ADMIN,
    "DELETE /users/me": SIGNED_IN,
    "POST /media": SIGNED_IN,
    "GET /media/{key}": SIGNED_IN,
    "GET /search": OFFICE,
    "GET /assistant": OFFICE,
    "POST /assistant": OFFICE,
    "GET /inventory/items": TEAM,
    "POST /inventory/items": OFFICE,
    "GET /inventory/items/{id}": TEAM,
    "PATCH /inventory/items/{id}": OFFICE,
    "DELETE /inventory/items/{id}": OFFICE,
    "GET /inventory/locations": TEAM,
    "POST /inventory/locations": OFFICE,
    "PATCH /inventory/locations/{id}": OFFICE,
    "DELETE /inventory/locations/{id}": OFFICE,
    "POST /inventory/receipts": OFFICE,
    "POST /inventory/transfers": TEAM,
    "POST /inventory/adjustments": OFFICE,
    "POST /inventory/usages": TEAM,
    "GET /inventory/movements": TEAM,
    "POST /inventory/movements/{id}/review": ADMIN,
    "GET /inventory/demand": OFFICE,
    "GET /inventory/crew-stock": TEAM,
    "GET /reports/revenue": OFFICE,
    "GET /reports/revenue/records": OFFICE,
    "GET /reports/aging": OFFICE,
    "GET /reports/aging/records": OFFICE,
    "GET /reports/sales-tax": OFFICE,
    "GET /reports/sales-tax/records": OFFICE,
    "GET /reports/win-rate": OFFICE,
    "GET /reports/win-rate/records": OFFICE,
    "GET /reports/crew-hours": OFFICE,
    "GET /reports/crew-hours/records": OFFICE,
    "GET /reports/csv": OFFICE,
    "GET /timesheets": OFFICE,
    "GET /timesheets/csv": OFFICE,
    "GET /timesheets/reviews": OFFICE,
    "POST /timesheets/entries": ADMIN,
    "GET /timesheets/entries/{id}": OFFICE,
    "POST /timesheets/entries/{id}/corrections": ADMIN,
    "POST /timesheets/entries/{id}/approve": ADMIN,
    "GET /properties/{id}/installation": OFFICE,
    "PATCH /properties/{id}/installation": OFFICE,
    "GET /crew-installations": TEAM,
    "POST /installation-edits": TEAM,
    "GET /storage-bins": OFFICE,
    "POST /storage-bins": OFFICE,
    "GET /storage-bins/counts": OFFICE,
    "GET /storage-bins/labels": OFFICE,
    "GET /storage-bins/{id}": OFFICE,
    "PATCH /storage-bins/{id}": OFFICE,
    "DELETE /storage-bins/{id}": OFFICE,
    "GET /storage-bins/{id}/movements": OFFICE,
    "POST /bin-movements": TEAM,
    "GET /exports/invoice-lines.csv": OFFICE,
    "GET /exports/payments.csv": OFFICE,
    "GET /exports/tax.csv": OFFICE,
    "GET /exports/archives": ADMIN,
    "POST /exports/archives": ADMIN,
    "GET /exports/archives/{id}": ADMIN,
    "POST /exports/archives/{id}/link": ADMIN,
    "GET /exports/archives/{id}/file": PUBLIC,
    "GET /timeline": OFFICE,
    "POST /timeline/notes": OFFICE,
    "PATCH /timeline/notes/{id}": OFFICE,
    "DELETE /timeline/notes/{id}": OFFICE,
    "POST /imports/clients": OFFICE,
    "GET /imports/{id}": OFFICE,
    "PATCH /imports/{id}": OFFICE,
    "GET /imports/{id}/entries": OFFICE,
    "POST /imports/{id}/commit": OFFICE,
    "GET /exports/clients.csv": OFFICE,
    "GET /properties/counts": OFFICE,
    "GET /clients": OFFICE,
    "POST /clients": OFFICE,
    "GET /clients/counts": OFFICE,
    "GET /clients/{id}": OFFICE,
    "PATCH /clients/{id}": OFFICE,
    "DELETE /clients/{id}": OFFICE,
    "GET /properties": OFFICE,
    "POST /properties": OFFICE,
    "GET /properties/{id}": OFFICE,
    "PATCH /properties/{id}": OFFICE,
    "DELETE /properties/{id}": OFFICE,
    "POST /properties/{id}/photos": OFFICE,
    "GET /measurements": OFFICE,
    "POST /measurements": OFFICE,
    "GET /measurements/{id}": OFFICE,
    "PATCH /measurements/{id}": OFFICE,
    "DELETE /measurements/{id}": OFFICE,
    "POST /rooflines/suggest": OFFICE,
    "POST /rooflines/snap": OFFICE,
    "GET /rooflines/{id}": OFFICE,
    "POST /designs/generate": OFFICE,
    "GET /renders/{id}": OFFICE,
    "GET /designs": OFFICE,
    "POST /designs": OFFICE,
    "GET /designs/{id}": OFFICE,
    "PATCH /designs/{id}": OFFICE,
    "DELETE /designs/{id}": OFFICE,
    "POST /designs/{id}/send": OFFICE,
    "DELETE /designs/{id}/links": OFFICE,
    "POST /designs/{id}/video": OFFICE,
    "GET /products": OFFICE,
    "POST /products": ADMIN,
    "PATCH /products/{id}": ADMIN,
    "DELETE /products/{id}": ADMIN,
    "GET /project-types": OFFICE,
    "POST /project-types": ADMIN,
    "PATCH /project-types/{id}": ADMIN,
    "DELETE /project-types/{id}": ADMIN,
    "GET /projects": OFFICE,
    "POST /projects": OFFICE,
    "GET /opportunities": OFFICE,
    "GET /opportunities/totals": OFFICE,
    "GET /opportunities/{id}": OFFICE,
    "PATCH /opportunities/{id}": OFFICE,
    "POST /opportunities/{id}/move": OFFICE,
    "POST /leads": OFFICE,
    "GET /leads/duplicates": OFFICE,
    "GET /jobs": TEAM,
    "GET /jobs/{id}": TEAM,
    "POST /jobs": OFFICE,
    "GET /jobs/warnings": OFFICE,
    "GET /jobs/suggested-duration": OFFICE,
    "PATCH /jobs/{id}": OFFICE,
    "POST /jobs/{id}/cancel": OFFICE,
    "POST /jobs/{id}/restore": OFFICE,
    "GET /schedule": OFFICE,
    "GET /schedule/unscheduled": OFFICE,
    "GET /schedule/rain-day": OFFICE,
    "GET /schedule/batch": OFFICE,
    "POST /schedule/moves": OFFICE,
    "GET /routes": OFFICE,
    "PATCH /routes": OFFICE,
    "POST /routes/optimize": OFFICE,
    "GET /routes/optimizations/{id}": OFFICE,
    "POST /season-plans": OFFICE,
    "GET /season-plans/{id}": OFFICE,
    "POST /season-plans/{id}/apply": OFFICE,
    "GET /seasons/board": OFFICE,
    "GET /seasons/homes": OFFICE,
    "GET /renewals/preview": OFFICE,
    "POST /renewals": OFFICE,
    "GET /renewals/reminders": OFFICE,
    "POST /renewals/reminders": OFFICE,
    "GET /crews": OFFICE,
    "POST /crews": ADMIN,
    "GET /crews/{id}": OFFICE,
    "GET /time-entries": TEAM,
    "POST /time-entries": TEAM,
    "POST /time-entries/{id}/clock-out": TEAM,
    "POST /time-entries/{id}/confirm-pin": ADMIN,
    "GET /crew-schedule": TEAM,
    "GET /jobs/{id}/work": TEAM,
    "PUT /jobs/{id}/shared-photos": OFFICE,
    "POST /job-notes": TEAM,
    "POST /job-photos": TEAM,
    "POST /job-completions": TEAM,
    "PATCH /crews/{id}": ADMIN,
    "DELETE /crews/{id}": ADMIN,
    "GET /estimates": OFFICE,
    "POST /estimates": OFFICE,
    "GET /estimates/counts": OFFICE,
    "GET /estimates/{id}": OFFICE,
    "PATCH /estimates/{id}": OFFICE,
    "DELETE /estimates/{id}": OFFICE,
    "GET /estimates/{id}/proposal": OFFICE,
    "POST /estimates/{id}/send": OFFICE,
    "DELETE /estimates/{id}/links": OFFICE,
    "GET /invoices": OFFICE,
    "POST /invoices": OFFICE,
    "GET /invoices/counts": OFFICE,
    "POST /estimates/{id}/invoice": OFFICE,
    "GET /invoices/{id}": OFFICE,
    "PATCH /invoices/{id}": OFFICE,
    "POST /invoices/{id}/send": OFFICE,
    "POST /invoices/{id}/void": OFFICE,
    "DELETE /invoices/{id}/links": OFFICE,
    "GET /payments": OFFICE,
    "GET /invoices/{id}/payments": OFFICE,
    "POST /invoices/{id}/payments": OFFICE,
    "POST /payments/{id}/reverse": OFFICE,
    "POST /payments/{id}/refund": ADMIN,
    "POST /payments/{id}/receipt": OFFICE,
    "GET /card-account": OFFICE,
    "POST /card-account/onboarding": ADMIN,
    "POST /card-account/refresh": ADMIN,
    "GET /invoices/{id}/card-attempts": OFFICE,
    "GET /estimates/{id}/pdf": OFFICE,
    "GET /invoices/{id}/pdf": OFFICE,
    "GET /payments/{id}/pdf": OFFICE,
    "GET /portal/invoices/{id}/card-payment": PORTAL,
    "POST /portal/invoices/{id}/checkouts": PORTAL,
    "POST /portal/invoices/{id}/checkouts/refresh": PORTAL,
    "GET /portal/estimates/{id}/pdf": PORTAL,
    "GET /portal/invoices/{id}/pdf": PORTAL,
    "GET /portal/invoices/{id}/payments/{payment_id}/pdf": PORTAL,
    "GET /portal/link": PORTAL,
    "GET /portal/home": {"client"},
    "GET /portal/designs/{id}": PORTAL,
    "POST /portal/designs/{id}/approve": PORTAL,
    "GET /portal/estimates": PORTAL,
    "GET /portal/estimates/{id}": PORTAL,
    "POST /portal/estimates/{id}/view": PORTAL,
    "POST /portal/estimates/{id}/approve": PORTAL,
    "POST /portal/estimates/{id}/decline": PORTAL,
    "POST /portal/estimates/{id}/invoice": PORTAL,
    "GET /portal/invoices": PORTAL,
    "GET /portal/invoices/{id}": PORTAL,
    "GET /portal/messages": {"client"},
    "POST /portal/messages": {"client"},
    "GET /portal/messages/counts": {"client"},
    "POST /portal/messages/read": {"client"},
    "POST /portal/estimates/{id}/change-requests": PORTAL,
    "GET /portal/properties": {"client"},
    "POST /portal/problems": {"client"},
    "GET /threads": OFFICE,
    "GET /messages": OFFICE,
    "POST /messages": OFFICE,
    "GET /messages/counts": OFFICE,
    "POST /clients/{id}/messages/read": OFFICE,
    "GET /notifications": SIGNED_IN,
    "GET /notifications/counts": SIGNED_IN,
    "POST /notifications/read": SIGNED_IN,
    "GET /notifications/{id}": SIGNED_IN,
    "POST /notifications/{id}/read": SIGNED_IN,
    "GET /dashboard": OFFICE,
}


@pytest.fixture(scope="module")
def sample_company(http, runtime):
    return SampleCompany(http, runtime)


@pytest.fixture(scope="module")
def sample_estimate(sample_company):
    return create_estimate(sample_company.admin)


@pytest.fixture
def callers(route, http, runtime, sample_company, sample_estimate):
    """New sessions for each route, since one route signs out."""
    if route == "DELETE /users/me":
        # This route deletes its callers, so it cannot use the shared accounts.
        sample_company = SampleCompany(http, runtime)
        sample_estimate = create_estimate(sample_company.admin)
    return {
        "admin": sample_company.sign_in(id=sample_company.admin.user_id),
        "staff": sample_company.sign_in(id=sample_company.staff.user_id),
        "crew": sample_company.sign_in(id=sample_company.crew.user_id),
        "client": sample_company.sign_in_client(sample_estimate["clientId"]),
        "link": send_estimate(sample_company, sample_estimate),
        "anonymous": Api(http),
    }


def test_every_route_is_in_the_table():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(ALLOWED_CALLERS)


@pytest.mark.parametrize("route", ALLOWED_CALLERS)
def test_route_admits_only_its_callers(route, callers):
    method, path_template = route.split()
    path = re.sub(r"\{\w+\}", str(uuid4()), path_template)

    statuses = {name: api.send(method, path).status_code for name, api in callers.items()}

    admitted = {name for name, status in statuses.items() if status not in (401, 403)}
    assert admitted == ALLOWED_CALLERS[route]
