"""Builds a release as the Dockerfile does, and runs the main job on it once."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from types import SimpleNamespace

import pytest

from deployment_tests.deployment import Deployment
from deployment_tests.host import Host
from dev.settings import SERVER_DIRECTORY
from tests.support.api import Api
from tests.support.deployment import DEPLOY_DIRECTORY, PROJECT_DIRECTORY, read_celery_commands
from tests.support.designs import generate_render
from tests.support.records import (
    create_estimate,
    create_property,
    record_payment,
    send_approval,
    upload_photo,
)
from tests.support.waiting import wait_until

HOUSE_PHOTO_PATH = SERVER_DIRECTORY / "dev" / "houses" / "demo_house_1.jpg"


def install_server(release_directory):
    environment_directory = release_directory / "venv"
    # Created by the unprivileged user, so that it links to an interpreter that this user can run.
    Host(environment_directory, program_directories=[]).run("python3", "-m", "venv", ".")
    options = {
        "cwd": SERVER_DIRECTORY,
        "env": os.environ | {"VIRTUAL_ENV": str(environment_directory)},
    }
    install_command = ["poetry", "install", "--only", "main", "--no-root", "--compile"]
    subprocess.check_call(install_command, **options)
    build_command = ["poetry", "build", "--format", "wheel", "--output", release_directory]
    subprocess.check_call(build_command, **options)
    (wheel_path,) = release_directory.glob("*.whl")
    subprocess.check_call([environment_directory / "bin/pip", "install", "--no-deps", wheel_path])


@pytest.fixture(scope="session")
def release_directory():
    # pytest's own temporary directory is closed to other users.
    with TemporaryDirectory(prefix="eavelight-") as name:
        directory = Path(name)
        directory.chmod(0o755)
        install_server(directory)
        shutil.copytree(PROJECT_DIRECTORY / "build" / "portal", directory / "portal")
        shutil.copytree(
            DEPLOY_DIRECTORY, directory / "deploy", ignore=shutil.ignore_patterns(".env")
        )
        yield directory


@pytest.fixture(scope="session")
def create_deployment(release_directory):
    postgres_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    programs = [release_directory / "venv" / "bin", Path(postgres_directory)]
    return lambda name: Deployment(release_directory / name, programs, release_directory)


@pytest.fixture(scope="session")
def deployment(create_deployment):
    with create_deployment("original") as deployment:
        deployment.start_database()
        deployment.run("eavelight", "migrate")
        deployment.start_application(read_celery_commands())
        yield deployment


def create_company(deployment, admin_email):
    company = ["--name", "Sample Lighting", "--time-zone", "America/Chicago"]
    admin = ["--admin-name", "Sample Owner", "--admin-email", admin_email]
    deployment.run("eavelight", "create-company", *company, *admin)
    return deployment.sign_in(admin_email)


def create_design(admin, property_):
    photo = upload_photo(admin, HOUSE_PHOTO_PATH.read_bytes())
    roofline = {"points": [[100, 400], [500, 100], [900, 400]]}
    render = generate_render(admin, photoKey=photo["key"], lines=[roofline])
    wait_until(lambda: admin.get(f"/renders/{render['id']}")["status"] != "pending")
    return admin.post("/designs", {"propertyId": property_["id"], "renderId": render["id"]})


@pytest.fixture(scope="session")
def other_admin(deployment):
    return create_company(deployment, "other-owner@example.com")


@pytest.fixture(scope="session")
def main_job(deployment):
    """From a house photo to a mockup, a proposal signed through its emailed link, and payment."""
    admin_email = "owner@example.com"
    admin = create_company(deployment, admin_email)
    property_ = create_property(admin)
    design = create_design(admin, property_)
    estimate = create_estimate(
        admin, clientId=property_["clientId"], propertyId=property_["id"], designIds=[design["id"]]
    )
    admin.post(f"/estimates/{estimate['id']}/send")
    proposal_url = deployment.read_mail("proposal", r"https://\S+")
    portal = Api(deployment.http, proposal_url.rpartition("/")[2])
    send_approval(portal, portal.get(f"/portal/estimates/{estimate['id']}")).raise_for_status()
    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")
    record_payment(admin, invoice, 25_680, method="check", checkNo="1001")
    record_payment(admin, invoice, 25_680)
    return SimpleNamespace(
        admin=admin,
        admin_email=admin_email,
        client_id=property_["clientId"],
        design=design,
        invoice_path=f"/invoices/{invoice['id']}",
        proposal_url=proposal_url,
        link_token=portal.token,
    )
