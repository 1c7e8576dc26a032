import json
from uuid import uuid4

import pytest

from eavelight.imports import processing
from tests.support.api import run_concurrently
from tests.support.imports import (
    SAMPLE_DIRECTORY,
    commit_import,
    import_file,
    preview_file,
    send_file,
)
from tests.support.records import create_client

EXPECTED_CLIENTS = json.loads((SAMPLE_DIRECTORY / "expected.json").read_text())
TWO_CLIENTS = "Name,Email\nAnn Lee,ann@example.com\nBo Diaz,bo@example.com\n"


class DiscardingTaskQueue:
    def publish(self, task_id, queue):
        pass


def list_clients(api):
    return api.list("/clients", status="all")


def list_entries(api, client_import, outcome):
    entries = api.list(f"/imports/{client_import['id']}/entries", outcome=outcome)
    return [(entry["rowNumber"], entry["message"]) for entry in entries]


@pytest.mark.parametrize("name", EXPECTED_CLIENTS)
def test_sample_gives_the_expected_clients(admin, name):
    import_file(admin, (SAMPLE_DIRECTORY / name).read_bytes())

    clients = {client["name"]: client for client in list_clients(admin)}
    assert clients.keys() == {expected["name"] for expected in EXPECTED_CLIENTS[name]}
    for expected in EXPECTED_CLIENTS[name]:
        client = clients[expected["name"]]
        assert (client["email"], client["status"]) == (expected["email"], expected["status"])
        for property_, part in zip(client["properties"], expected["addressesContain"], strict=True):
            assert part in property_["address"]


@pytest.mark.parametrize("name", EXPECTED_CLIENTS)
def test_importing_a_sample_again_adds_nothing(admin, name):
    content = (SAMPLE_DIRECTORY / name).read_bytes()
    import_file(admin, content)
    clients = list_clients(admin)

    result = import_file(admin, content)

    assert (result["status"], result["counts"]["new"]) == ("ready", 0)
    assert list_clients(admin) == clients


def test_preview_adds_no_client(admin):
    preview = preview_file(admin, TWO_CLIENTS)

    assert (preview["counts"]["new"], list_clients(admin)) == (2, [])


def test_preview_gives_the_row_and_cause_of_a_problem(admin):
    preview = preview_file(admin, "Name,Email\n\nAnn Lee,ann.example.com\n")

    assert list_entries(admin, preview, "problem") == [
        (3, "Email: “ann.example.com” isn't an email address.")
    ]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("A. Lee,ANN@example.com,,", "Already here as Ann Lee, with the same email."),
        ("Ann Lee,,+1 555 010 0101,", "Already a client, with the same name and phone."),
        ("Ann Lee,,,12 Elm Street", "Already a client, with the same name and address."),
        ("Ann Lee,,,", "Already a client, with the same name."),
    ],
)
def test_preview_finds_a_saved_client(admin, row, expected_message):
    contact = {"email": "ann@example.com", "phone": "555-010-0101", "address": "12 Elm St, Plano"}
    create_client(admin, name="Ann Lee", **contact)

    preview = preview_file(admin, f"Name,Email,Phone,Address\n{row}\n")

    assert list_entries(admin, preview, "duplicate") == [(2, expected_message)]


def test_another_companys_client_is_no_duplicate(admin, other_company):
    import_file(other_company.admin, TWO_CLIENTS)

    assert preview_file(admin, TWO_CLIENTS)["counts"]["new"] == 2


@pytest.mark.parametrize("route", ["GET ", "GET /entries", "POST /commit"])
def test_another_companys_import_is_not_found(admin, other_company, route):
    method, suffix = route.split(" ")
    preview = preview_file(other_company.admin, TWO_CLIENTS)

    assert admin.send(method, f"/imports/{preview['id']}{suffix}").status_code == 404


def test_corrected_column_is_imported(admin):
    preview = preview_file(admin, "Who,Reach at\nAnn Lee,ann@example.com\n")
    columns = [{"index": 0, "field": "name"}, {"index": 1, "field": "email"}]

    commit_import(admin, admin.patch(f"/imports/{preview['id']}", {"columns": columns}))

    assert [client["email"] for client in list_clients(admin)] == ["ann@example.com"]


def test_correction_of_an_unknown_column_is_refused(admin):
    preview = preview_file(admin, TWO_CLIENTS)
    body = {"columns": [{"index": 7, "field": "name"}]}

    response = admin.send("PATCH", f"/imports/{preview['id']}", body)

    assert response.json()["fields"] == {"columns": "The file has no column 7"}


def test_commit_without_a_name_column_is_refused(admin):
    preview = preview_file(admin, "Who,Email\nAnn Lee,ann@example.com\n")

    response = admin.send("POST", f"/imports/{preview['id']}/commit")

    assert (response.status_code, response.json()["code"]) == (409, "no_name_column")


def test_commit_before_the_preview_is_ready_is_refused(admin, use_adapters):
    use_adapters(task_queue=DiscardingTaskQueue())
    preview = preview_file(admin, TWO_CLIENTS)

    assert admin.send("POST", f"/imports/{preview['id']}/commit").status_code == 409


def test_repeated_upload_returns_the_same_import(admin):
    headers = {"Idempotency-Key": str(uuid4())}

    ids = {send_file(admin, TWO_CLIENTS, headers=headers).json()["id"] for _ in range(2)}

    assert len(ids) == 1


def test_repeated_commit_keeps_the_first_result(admin):
    result = import_file(admin, TWO_CLIENTS)

    assert commit_import(admin, result) == result


def test_concurrent_imports_of_one_file_add_each_client_once(admin):
    previews = [preview_file(admin, TWO_CLIENTS) for _ in range(2)]

    results = run_concurrently(2, lambda: commit_import(admin, previews.pop()))

    assert sorted(result["counts"]["new"] for result in results) == [0, 2]
    assert len(list_clients(admin)) == 2


@pytest.fixture
def failed_import(admin, monkeypatch):
    """An import whose second batch raised an error, after the first had been inserted."""
    insert_clients = processing.insert_clients

    def fail_on_second_client(session, drafts):
        if drafts[0].name == "Bo Diaz":
            raise OSError("No space left on device")
        insert_clients(session, drafts)

    with monkeypatch.context() as patch:
        patch.setattr(processing, "BATCH_SIZE", 1)
        patch.setattr(processing, "insert_clients", fail_on_second_client)
        return import_file(admin, TWO_CLIENTS)


def test_failed_commit_adds_nothing(admin, failed_import):
    assert (failed_import["status"], list_clients(admin)) == ("failed", [])


def test_failed_commit_can_be_retried(admin, failed_import):
    commit_import(admin, failed_import)

    assert len(list_clients(admin)) == 2


def test_progress_is_visible_during_the_commit(admin, monkeypatch):
    preview = preview_file(admin, TWO_CLIENTS)
    fractions = []

    def record_progress(session, drafts):
        fractions.append(admin.get(f"/imports/{preview['id']}")["progress"])

    monkeypatch.setattr(processing, "BATCH_SIZE", 1)
    monkeypatch.setattr(processing, "insert_clients", record_progress)

    commit_import(admin, preview)

    assert fractions == [0, 0.5]


def test_commit_publishes_one_live_event(admin, runtime, monkeypatch):
    preview = preview_file(admin, TWO_CLIENTS)
    events = []
    monkeypatch.setattr(runtime, "publish_events", lambda batch: events.extend(batch.events))

    commit_import(admin, preview)

    assert [event.type for event in events] == ["clientImport"]


def test_imported_client_is_searchable(admin):
    import_file(admin, "Name,Address\nAnn Lee,12 Elm St\nBo Diaz,9 Oak Ave\n")

    assert [client["name"] for client in admin.list("/clients", search="elm")] == ["Ann Lee"]


def test_imported_client_can_request_a_sign_in_code(admin, anonymous):
    email = f"{uuid4()}@example.com"
    import_file(admin, f"Name,Email\nAnn Lee,{email}\n")

    assert anonymous.send("POST", "/auth/request", {"email": email}).status_code == 200


def test_needs_pin_list_holds_unpinned_properties_of_active_clients(admin):
    rows = ["Ann,1 Elm St,33.1,-96.7,", "Bo,2 Elm St,,,", "Cy,3 Elm St,,,Inactive"]
    import_file(admin, "\n".join(["Name,Address,Lat,Lng,Status", *rows]))

    assert [item["address"] for item in admin.list("/properties", needsPin=True)] == ["2 Elm St"]
    assert admin.get("/properties/counts") == {"needsPin": 1}


def test_file_over_20_megabytes_is_refused(admin):
    response = send_file(admin, b"x" * (21 * 1024 * 1024))

    assert (response.status_code, "20 MB" in response.json()["message"]) == (413, True)


def test_file_over_50000_rows_is_refused_on_upload(admin):
    response = send_file(admin, "Name\n" + "Ann\n" * 50_001)

    assert (response.status_code, response.json()["code"]) == (422, "too_many_rows")


def test_bin_that_is_listed_twice_is_added_once(admin):
    import_file(admin, "Name,Address,Bin\nAnn Lee,12 Elm St,7; 8; 7\n")

    assert [storage_bin["number"] for storage_bin in admin.list("/storage-bins")] == ["7", "8"]
