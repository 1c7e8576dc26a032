import os
import subprocess
import sys

import pytest
from alembic import command
from typer.testing import CliRunner

from dev.database import get_alembic_config
from dev.demo.company import DEMO_LOGINS, load_demo_company
from eavelight import cli


def import_production_app(settings, **overrides):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": "x" * 32,
        "PUBLIC_URL": "https://lights.example.com",
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "mail@example.com",
    }
    return subprocess.run(
        [sys.executable, "-c", "import eavelight.main"],
        env=os.environ | environment | overrides,
        capture_output=True,
        text=True,
    )


def run_create_company(settings, time_zone):
    arguments = ["--name", "Sample", "--admin-name", "Owner", "--admin-email", "cli@example.com"]
    return CliRunner().invoke(
        cli.app,
        ["create-company", *arguments, "--time-zone", time_zone],
        env={"DATABASE_URL": settings.database_url},
    )


def test_production_starts_with_its_settings(settings):
    result = import_production_app(settings)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("variable", "expected_name"), [("SECRET_KEY", "secret_key"), ("SMTP_HOST", "host")]
)
def test_production_refuses_to_start_without_a_setting(settings, variable, expected_name):
    result = import_production_app(settings, **{variable: ""})

    assert f"{expected_name}\n  Field required" in result.stderr


def test_created_admin_can_request_a_code(settings, anonymous):
    run_create_company(settings, "America/Denver")

    assert anonymous.send("POST", "/auth/request", {"email": "cli@example.com"}).status_code == 200


def test_create_company_names_a_bad_option(settings):
    assert "Choose a time zone" in run_create_company(settings, "Denver").output


def test_migrations_match_the_models(settings, capsys):
    config = get_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_every_demo_login_has_an_account(runtime, anonymous):
    load_demo_company(runtime)

    statuses = {
        anonymous.send("POST", "/auth/request", {"email": email}).status_code
        for email in DEMO_LOGINS.values()
    }

    assert statuses == {200}


def test_link_page_serves_the_portal_without_a_referrer(http, settings):
    (settings.portal_directory / "index.html").write_text("<title>Portal</title>")

    response = http.get("/p/any-token")

    assert response.text == "<title>Portal</title>"
    assert response.headers["Referrer-Policy"] == "no-referrer"
