from dataclasses import replace

from celery.contrib.testing.worker import start_worker
from sqlalchemy import select

from eavelight.adapters.celery_queue import CeleryTaskQueue
from eavelight.core.outbox import OutboxTask
from eavelight.tasks import create_worker, sweep_outbox
from tests.support.company import SampleCompany, create_email
from tests.support.smtp import LocalSmtpServer, find_free_port


def invite_member(company):
    email = create_email()
    company.admin.post("/users", {"email": email, "name": "Sample", "role": "crew"})
    return email


def test_sign_in_code_travels_through_celery_and_smtp(
    anonymous, company, settings, adapters, use_adapters
):
    use_adapters(task_queue=CeleryTaskQueue(settings))
    with LocalSmtpServer() as smtp:
        worker = create_worker(settings, replace(adapters, mailer=smtp.mailer))
        with start_worker(worker, perform_ping_check=False, shutdown_timeout=60):
            anonymous.post("/auth/request", {"email": company.admin_email})

            message = smtp.wait_for_message()

    assert message["To"] == company.admin_email
    assert message["Subject"] == "Your Eavelight sign-in code"


def test_mail_is_delivered_after_the_smtp_server_comes_back(company, runtime, use_adapters):
    smtp = LocalSmtpServer()
    use_adapters(mailer=smtp.mailer)
    email = invite_member(company)

    with smtp:
        company.run_waiting_tasks()

        assert smtp.wait_for_message()["To"] == email


def test_sweep_runs_a_task_that_the_broker_never_received(
    company, runtime, settings, adapters, mailer, use_adapters
):
    broker_down = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"})
    use_adapters(task_queue=CeleryTaskQueue(broker_down))
    email = invite_member(company)

    use_adapters(task_queue=adapters.task_queue)
    sweep_outbox(runtime)

    assert len(mailer.list_mail(email)) == 1


def test_finished_task_leaves_the_outbox(company, runtime):
    invite_member(company)

    with runtime.begin(company.id) as session:
        assert session.scalars(select(OutboxTask)).all() == []


def test_company_name_stays_text_in_the_from_header(http, runtime, use_adapters):
    name = 'Zoë\'s "Lights", <other@example.com>'
    with LocalSmtpServer() as smtp:
        use_adapters(mailer=smtp.mailer)
        invite_member(SampleCompany(http, runtime, name))

        addresses = smtp.wait_for_message()["From"].addresses

    assert [(item.display_name, item.addr_spec) for item in addresses] == [
        (name, "mail@example.com")
    ]
