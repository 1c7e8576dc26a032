import httpx2
import pytest

from deployment_tests.deployment import CLIENT_IP
from tests.support.deployment import read_celery_commands
from tests.support.waiting import wait_until

LOG_NAMES = ["api", "proxy", *read_celery_commands()]


def wait_for_entry(deployment, log_name, response):
    request_id = response.headers["X-Request-ID"]

    def find_entry():
        entries = deployment.read_log(log_name)
        return next((entry for entry in entries if entry["request_id"] == request_id), None)

    return wait_until(find_entry)


def test_client_address_comes_from_the_proxy_and_not_from_the_client(deployment):
    response = deployment.http.get("/health", headers={"X-Forwarded-For": "192.0.2.1"})

    assert wait_for_entry(deployment, "api", response)["client_ip"] == CLIENT_IP


def test_task_is_logged_under_the_id_of_its_request(deployment, main_job):
    member = {"email": "crew@example.com", "name": "Sample Crew", "role": "crew"}

    response = main_job.admin.send("POST", "/users", member)

    assert "send_invitation" in wait_for_entry(deployment, "mail-worker", response)["message"]
    deployment.read_mail("join", "crew@")


def test_refused_mail_is_logged_without_its_address(deployment, main_job):
    member = {"email": "unknown@example.com", "name": "Sample Crew", "role": "crew"}
    deployment.smtp.unknown_addresses.add(member["email"])

    response = main_job.admin.send("POST", "/users", member)

    exception = wait_for_entry(deployment, "mail-worker", response)["exception"]
    assert "No such user" in exception
    assert member["email"] not in exception


@pytest.mark.parametrize("log_name", LOG_NAMES)
def test_log_is_json_without_secrets(deployment, main_job, log_name):
    signed_url = main_job.design["mockup"]["url"]
    deployment.http.get(signed_url)
    wait_for_entry(deployment, "api", deployment.http.get(main_job.proposal_url))
    secrets = [
        main_job.admin.token,
        main_job.admin_email,
        main_job.link_token,
        signed_url.rpartition("=")[2],
        deployment.environment["SECRET_KEY"],
        deployment.environment["PGPASSWORD"],
    ]

    log = str(deployment.read_log(log_name))

    assert [secret for secret in secrets if secret in log] == []


def test_proxy_logs_an_api_outage_without_the_link_token(create_deployment):
    with create_deployment("outage") as deployment:
        deployment.start_proxy()

        wait_until(
            lambda: deployment.http.get("/p/sample-token").status_code == 502,
            [httpx2.TransportError],
        )

        wait_until(
            lambda: any(entry.get("status") == 502 for entry in deployment.read_log("proxy"))
        )
        assert "sample-token" not in str(deployment.read_log("proxy"))
