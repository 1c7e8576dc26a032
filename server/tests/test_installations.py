import pytest

from tests.support.designs import EAVE, create_design
from tests.support.fieldwork import (
    add_job_photo,
    create_assigned_job,
    create_work_body,
    get_past_time,
    mark_done,
)
from tests.support.records import upload_photo

# One foot per pixel, so EAVE is 55 ft.
REFERENCES = [{"points": [[0, 0], [20, 0]], "feet": 20}]


@pytest.fixture
def job(company):
    return create_assigned_job(company)


def get_installation(admin, job):
    return admin.get(f"/properties/{job['propertyId']}/installation")


def send_edit(api, job, **fields):
    return api.send("POST", "/installation-edits", create_work_body(job, **fields))


def create_confirmed_design(admin, job, **scene_fields):
    design = create_design(admin, job["property"], **scene_fields)
    admin.patch(f"/designs/{design['id']}", {"linesConfirmed": True})


def create_measurement(admin, job):
    trace = {"photoKey": upload_photo(admin)["key"], "references": REFERENCES, "lines": [EAVE]}
    admin.post("/measurements", {"propertyId": job["propertyId"]} | trace)


def test_office_sees_the_edit_of_a_crew_member(company, job):
    send_edit(company.crew, job, gateCode="4821")

    details = get_installation(company.admin, job)["details"]

    assert (details["gateCode"], details["updatedBy"]["name"]) == ("4821", "Sample crew")


def test_late_edit_keeps_newer_fields_and_sets_the_others(company, job):
    company.admin.patch(f"/properties/{job['propertyId']}/installation", {"gateCode": "new"})

    send_edit(company.crew, job, gateCode="old", ladderNotes="28 ft", recordedAt=get_past_time(2))

    details = get_installation(company.admin, job)["details"]
    assert (details["gateCode"], details["ladderNotes"]) == ("new", "28 ft")


def test_unassigned_crew_member_can_neither_read_nor_edit(company, job):
    outsider = company.add_member("crew")

    assert outsider.list("/crew-installations") == []
    assert send_edit(outsider, job, gateCode="1").status_code == 404


def test_crew_gets_the_records_of_their_schedule(company, job):
    installations = company.crew.list("/crew-installations")

    assert [installation["propertyId"] for installation in installations] == [job["propertyId"]]


def test_cut_list_prefers_the_design_to_the_measurement(admin, job):
    create_measurement(admin, job)
    create_confirmed_design(admin, job, references=REFERENCES, lightType="mini")

    cut_list = get_installation(admin, job)["cutList"]

    assert (cut_list["source"], cut_list["bulbCount"]) == ("design", 165)


def test_cut_list_uses_the_measurement_if_the_design_has_no_scale(admin, job):
    create_measurement(admin, job)
    create_confirmed_design(admin, job)

    cut_list = get_installation(admin, job)["cutList"]

    assert (cut_list["source"], cut_list["bulbCount"]) == ("measurement", 55)


def test_record_keeps_the_photos_of_the_finished_install(company, job):
    photo = add_job_photo(company.crew, job)
    mark_done(company.crew, job)

    photos = get_installation(company.admin, job)["photos"]

    assert [media["key"] for media in photos] == [photo["media"]["key"]]
