"""Requests and tasks while a service is down. `faults/` kills the real processes."""

import pytest
from redis import Redis
from sqlalchemy import event, func, make_url, select, text
from sqlalchemy.orm import object_session

from eavelight.core.database import create_database_engine
from eavelight.core.outbox import OutboxTask
from eavelight.notifications.models import Notification
from eavelight.payments.models import Payment
from tests.support.records import create_invoice, record_payment
from tests.support.smtp import find_free_port


@pytest.fixture
def stop_postgresql(runtime, monkeypatch):
    url = make_url(runtime.settings.database_url).set(host="127.0.0.1", port=find_free_port())
    engine = create_database_engine(url.render_as_string(hide_password=False))
    return lambda: monkeypatch.setattr(runtime, "engine", engine)


@pytest.fixture
def stopped_redis(runtime, monkeypatch):
    redis = Redis.from_url(f"redis://127.0.0.1:{find_free_port()}")
    monkeypatch.setattr(runtime, "redis", redis)


@pytest.fixture
def interrupt_task_deletion():
    """Fail the first deletion of a finished task, as a worker's death at that moment would."""

    def raise_error(*arguments):
        raise RuntimeError("Simulated failure before the task's row is deleted")

    def interrupt():
        event.listen(OutboxTask, "before_delete", raise_error, once=True)

    yield interrupt
    event.remove(OutboxTask, "before_delete", raise_error)


def test_request_without_postgresql_gets_503(admin, stop_postgresql):
    stop_postgresql()

    response = admin.send("GET", "/clients")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_connection_lost_while_building_the_response_gets_503(admin, monkeypatch):
    def terminate_connection(payment):
        # The application role may not terminate a backend, not even its own.
        statement = "RESET ROLE; SELECT pg_terminate_backend(pg_backend_pid())"
        object_session(payment).execute(text(statement))

    path = f"/invoices/{create_invoice(admin)['id']}/payments"
    monkeypatch.setattr(Payment, "is_reversed", property(terminate_connection))

    response = admin.send("POST", path, {"amount": 100, "method": "cash"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.usefixtures("stopped_redis")
def test_sign_in_without_redis_gets_503(anonymous, company):
    response = anonymous.send("POST", "/auth/request", {"email": company.admin_email})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.usefixtures("stopped_redis")
def test_payment_is_recorded_without_redis(admin):
    invoice = create_invoice(admin)

    record_payment(admin, invoice, 100)

    assert admin.get(f"/invoices/{invoice['id']}")["paid"] == 100


def test_interrupted_task_writes_once(company, runtime, interrupt_task_deletion):
    invoice, staff = create_invoice(company.admin), company.staff
    interrupt_task_deletion()
    record_payment(staff, invoice, 100)

    company.run_waiting_tasks()

    with runtime.begin(company.id) as session:
        assert session.scalar(select(func.count(Notification.id))) == 1
