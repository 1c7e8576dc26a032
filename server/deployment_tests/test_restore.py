"""Restores a backup into a new cluster, which has no application role, and an empty directory."""

from subprocess import CalledProcessError

import pytest

from tests.support.api import Api
from tests.support.records import create_invoice


@pytest.fixture(scope="module")
def backup_directory(deployment, main_job, other_admin):
    return deployment.run(deployment.deploy_directory / "backup.sh", deployment.directory)


@pytest.fixture(scope="module")
def restored(create_deployment, backup_directory):
    with create_deployment("restored") as deployment:
        deployment.start_database()
        deployment.run(deployment.deploy_directory / "restore.sh", backup_directory)
        deployment.run("eavelight", "migrate")
        deployment.start_application(["mail-worker"])
        yield deployment


@pytest.fixture(scope="module")
def restored_admin(restored, main_job):
    return restored.sign_in(main_job.admin_email)


def test_invoice_is_restored(restored_admin, main_job):
    assert restored_admin.get(main_job.invoice_path) == main_job.admin.get(main_job.invoice_path)


def test_media_is_restored(deployment, restored, main_job):
    url = main_job.design["mockup"]["url"]

    assert restored.http.get(url).raise_for_status().content == deployment.http.get(url).content


def test_emailed_link_still_works(restored, main_job):
    link = Api(restored.http, main_job.link_token)

    assert link.get(f"/portal{main_job.invoice_path}")["status"] == "paid"


def test_invoice_numbers_continue(restored_admin, main_job):
    last_number = restored_admin.get(main_job.invoice_path)["number"]

    assert create_invoice(restored_admin)["number"] == last_number + 1


def test_client_search_works(restored_admin, main_job):
    clients = restored_admin.list("/clients", search="homeowner")

    assert main_job.client_id in [client["id"] for client in clients]


def test_companies_stay_apart(restored, other_admin, main_job):
    response = Api(restored.http, other_admin.token).send("GET", main_job.invoice_path)

    assert response.status_code == 404


def test_application_role_has_the_same_grants(deployment, restored):
    statement = """
        SELECT table_name, column_name, privilege_type FROM information_schema.column_privileges
        WHERE grantee = 'eavelight_app'
        UNION SELECT table_name, '', privilege_type FROM information_schema.table_privileges
        WHERE grantee = 'eavelight_app' ORDER BY 1, 2, 3
    """

    grants = restored.query_database(statement)

    assert "payments||INSERT" in grants
    assert grants == deployment.query_database(statement)


def test_restore_works_in_a_cluster_that_has_the_role(deployment, backup_directory):
    deployment.run("createdb", *deployment.superuser_options, "-O", "eavelight", "eavelight_copy")

    deployment.run(
        deployment.deploy_directory / "restore.sh",
        backup_directory,
        DATABASE_URL=deployment.environment["DATABASE_URL"] + "_copy",
        MEDIA_DIRECTORY="media_copy",
    )

    assert deployment.query_database("SELECT sum(amount) FROM payments", "_copy") == "51360"


def test_restore_refuses_a_database_with_tables(deployment, backup_directory, capfd):
    with pytest.raises(CalledProcessError):
        deployment.run(deployment.deploy_directory / "restore.sh", backup_directory)

    assert "must name an empty database" in capfd.readouterr().err


def test_failed_backup_leaves_no_directory(deployment):
    deployment.run("mkdir", "failed")

    with pytest.raises(CalledProcessError):
        deployment.run(
            deployment.deploy_directory / "backup.sh", "failed", MEDIA_DIRECTORY="absent"
        )

    assert list((deployment.directory / "failed").iterdir()) == []
