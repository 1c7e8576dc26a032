import pytest

from tests.support.bins import create_bin
from tests.support.fieldwork import create_assigned_job, create_work_body, get_past_time


@pytest.fixture
def job(company):
    return create_assigned_job(company)


@pytest.fixture
def bin_(company, job):
    return create_bin(company.admin, propertyId=job["propertyId"], number="B-12", shelf="A3")


def create_movement_body(job, bin_, status, **fields):
    return create_work_body(job, binId=bin_["id"], number=bin_["number"], status=status) | fields


def move_bin(api, job, bin_, status, **fields):
    return api.send("POST", "/bin-movements", create_movement_body(job, bin_, status, **fields))


def get_bin(company, bin_):
    return company.admin.get(f"/storage-bins/{bin_['id']}")


def list_crew_bins(company):
    return company.crew.list("/crew-installations")[0]["bins"]


def test_crew_takes_a_bin_out(company, job, bin_):
    move_bin(company.crew, job, bin_, "out")

    assert [(item["status"], item["shelf"]) for item in list_crew_bins(company)] == [("out", "A3")]


def test_crew_reports_shelf_and_condition_on_return(company, job, bin_):
    move_bin(company.crew, job, bin_, "stored", shelf="C1", condition="needs_repair")

    stored = get_bin(company, bin_)
    assert (stored["shelf"], stored["condition"]) == ("C1", "needs_repair")


def test_replay_does_not_undo_a_later_edit(company, job, bin_):
    body = create_movement_body(job, bin_, "stored", condition="needs_repair")
    company.crew.post("/bin-movements", body)
    company.admin.patch(f"/storage-bins/{bin_['id']}", {"condition": "good"})

    company.crew.post("/bin-movements", body)

    assert get_bin(company, bin_)["condition"] == "good"
    assert len(company.admin.list(f"/storage-bins/{bin_['id']}/movements")) == 1


def test_late_movement_joins_the_history_without_moving_the_bin(company, job, bin_):
    move_bin(company.crew, job, bin_, "stored", recordedAt=get_past_time(1))

    move_bin(company.crew, job, bin_, "out", recordedAt=get_past_time(5))

    history = company.admin.list(f"/storage-bins/{bin_['id']}/movements")
    assert [movement["status"] for movement in history] == ["stored", "out"]
    assert get_bin(company, bin_)["status"] == "stored"


def test_device_clock_that_is_ahead_blocks_no_later_movement(company, job, bin_):
    move_bin(company.crew, job, bin_, "out", recordedAt=get_past_time(-5))

    move_bin(company.crew, job, bin_, "stored")

    assert get_bin(company, bin_)["status"] == "stored"


def test_two_crew_reports_of_a_new_number_add_one_bin(company, job):
    for number in ("C-4", "c4"):
        company.crew.post("/bin-movements", create_work_body(job, number=number, status="stored"))

    assert [item["number"] for item in list_crew_bins(company)] == ["C-4"]


def test_bin_of_another_property_gets_404(company, job):
    assert move_bin(company.crew, job, create_bin(company.admin), "out").status_code == 404


def test_unassigned_crew_member_gets_404(company, job, bin_):
    assert move_bin(company.add_member("crew"), job, bin_, "out").status_code == 404


def test_site_details_queued_by_an_earlier_app_version_add_the_bin(company, job):
    for _ in range(2):
        company.crew.post("/installation-edits", create_work_body(job, storageBin="B-12"))

    assert [item["number"] for item in list_crew_bins(company)] == ["B-12"]


def test_moved_bin_keeps_its_client_from_being_deleted(company, job, bin_):
    move_bin(company.crew, job, bin_, "out")

    response = company.admin.send("DELETE", f"/clients/{job['clientId']}")

    assert (response.status_code, response.json()["code"]) == (409, "client_has_history")
