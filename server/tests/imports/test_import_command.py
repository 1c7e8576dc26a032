import pytest
from typer.testing import CliRunner

from eavelight import cli
from tests.support.sockets import open_socket, receive_events

CONTENT = "Name,Reach at\nAnn Lee,ann@example.com\n"


@pytest.fixture
def run_command(settings, company, tmp_path):
    def invoke(content, *options, company_name=None):
        path = tmp_path / "clients.csv"
        path.write_text(content)
        arguments = ["import-clients", str(path), "--company", company_name or str(company.id)]
        environment = {"DATABASE_URL": settings.database_url, "REDIS_URL": settings.redis_url}
        return CliRunner().invoke(cli.app, [*arguments, *options], env=environment)

    return invoke


def test_command_saves_nothing_without_commit(admin, run_command):
    result = run_command(CONTENT)

    assert ("new: 1" in result.output, admin.list("/clients")) == (True, [])


def test_command_imports_with_a_corrected_column(admin, run_command):
    run_command(CONTENT, "--column", "2=email", "--commit")

    assert [client["email"] for client in admin.list("/clients")] == ["ann@example.com"]


def test_command_publishes_a_live_event(company, run_command):
    with open_socket(company.admin) as socket:
        run_command(CONTENT, "--commit")

        assert [event["type"] for event in receive_events(socket, company)] == ["clientImport"]


def test_running_the_command_again_adds_nothing(run_command):
    run_command(CONTENT, "--commit")

    assert "Clients added: 0" in run_command(CONTENT, "--commit").output


def test_command_prints_the_row_and_cause_of_a_problem(run_command):
    result = run_command("Name,Phone\nAnn Lee,12\n")

    assert "Row 2 (Ann Lee): problem. Phone: “12” isn't a phone number." in result.output


def test_command_fails_for_an_unusable_file(run_command):
    result = run_command("")

    assert (result.exit_code, result.output) == (1, "This file is empty.\n")


def test_command_refuses_an_unknown_company(run_command):
    assert "No company has the name" in run_command(CONTENT, company_name="Unknown").output
