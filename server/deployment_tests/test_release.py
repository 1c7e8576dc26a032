import io
import json
import re
from zipfile import ZipFile

from PIL import Image
from pypdf import PdfReader
from websockets.sync.client import connect

from tests.support.records import create_client
from tests.support.waiting import wait_until


def test_wheel_holds_only_the_package_and_its_migrations(release_directory):
    (wheel_path,) = release_directory.glob("*.whl")

    roots = {name.partition("/")[0] for name in ZipFile(wheel_path).namelist()}

    assert {root for root in roots if "dist-info" not in root} == {"eavelight", "migrations"}


def test_main_job_ends_in_a_paid_invoice(main_job):
    invoice = main_job.admin.get(main_job.invoice_path)

    assert (invoice["status"], invoice["paid"]) == ("paid", 51_360)


def test_mockup_is_served_at_its_signed_url(deployment, main_job):
    response = deployment.http.get(main_job.design["mockup"]["url"])

    assert Image.open(io.BytesIO(response.content)).width > 1000


def test_invoice_pdf_is_drawn_with_the_packaged_fonts(main_job):
    response = main_job.admin.send("GET", f"{main_job.invoice_path}/pdf")

    assert "$513.60" in PdfReader(io.BytesIO(response.content)).pages[0].extract_text()


def test_emailed_link_serves_the_portal(deployment, main_job):
    page = deployment.http.get(main_job.proposal_url)

    script = deployment.http.get(re.search(r"/assets/\S+\.js", page.text)[0])

    assert script.headers["Content-Type"].startswith("text/javascript")


def test_live_event_passes_the_proxy(deployment, main_job):
    url = deployment.environment["PUBLIC_URL"].replace("https", "wss") + "/events"
    with connect(url, ssl=deployment.tls, proxy=None) as socket:
        socket.send(json.dumps({"token": main_job.admin.token}))
        assert json.loads(socket.recv(30)) == {"type": "ready"}

        client = create_client(main_job.admin)

        wait_until(lambda: json.loads(socket.recv(30))["id"] == client["id"])


def test_scheduler_runs_a_task_that_was_never_published(deployment, main_job):
    deployment.query_database(
        """INSERT INTO outbox_tasks (id, company_id, name, subject_id, queue, attempt_count,
                                     run_at, created_at)
           SELECT gen_random_uuid(), company_id, 'send_invitation', id, 'mail', 0, now(), now()
           FROM users WHERE email = 'owner@example.com'"""
    )

    assert deployment.read_mail("join", r"\S+@example\.com") == main_job.admin_email


def test_dev_routes_are_absent(deployment):
    assert deployment.http.get("/dev/mail?to=owner@example.com").status_code == 404


def test_migrate_can_be_repeated(deployment):
    assert deployment.run("eavelight", "migrate") == "The database is up to date."
