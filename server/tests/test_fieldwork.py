from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from eavelight.core.clock import get_today
from eavelight.media.models import Media
from tests.support.fieldwork import (
    add_job_note,
    add_job_photo,
    clock_in,
    clock_out,
    create_assigned_job,
    create_work_body,
    get_past_time,
    mark_done,
)
from tests.support.queries import count_queries
from tests.support.schedule import TIME_ZONE, create_crew, create_job, create_window


def move_job(admin, job):
    admin.patch(f"/jobs/{job['id']}", create_window())


def reassign_job(admin, job):
    admin.patch(f"/jobs/{job['id']}", {"crewId": create_crew(admin)["id"]})


def cancel_job(admin, job):
    admin.post(f"/jobs/{job['id']}/cancel")


CHANGES = {"moved": move_job, "reassigned": reassign_job, "cancelled": cancel_job}
RECORDERS = {
    "timeEntries": clock_in,
    "notes": add_job_note,
    "photos": add_job_photo,
    "completions": mark_done,
}


@pytest.fixture
def job(company):
    return create_assigned_job(company)


def get_work(api, job):
    return api.get(f"/jobs/{job['id']}/work")


def get_status(api, job):
    return api.get(f"/jobs/{job['id']}")["status"]


def list_scheduled_ids(api):
    return [item["job"]["id"] for item in api.list("/crew-schedule")]


def share_photos(api, job, photos):
    body = {"sharedPhotoIds": [photo["id"] for photo in photos]}
    return api.send("PUT", f"/jobs/{job['id']}/shared-photos", body)


@pytest.mark.parametrize("change", CHANGES)
@pytest.mark.parametrize("collection", RECORDERS)
def test_work_on_a_changed_job_is_kept_and_flagged(company, job, change, collection):
    CHANGES[change](company.admin, job)

    RECORDERS[collection](company.crew, job)

    assert [record["jobChange"] for record in get_work(company.admin, job)[collection]] == [change]


@pytest.mark.parametrize("change", CHANGES)
def test_clock_in_on_a_changed_job_goes_to_review(company, job, change):
    CHANGES[change](company.admin, job)

    entry = clock_in(company.crew, job)

    assert (entry["flags"], entry["needsReview"]) == (["job_changed"], True)


@pytest.mark.parametrize("collection", RECORDERS)
def test_replay_stores_one_record(company, job, collection):
    record_id = str(uuid4())

    for _ in range(2):
        RECORDERS[collection](company.crew, job, id=record_id)

    assert [record["id"] for record in get_work(company.admin, job)[collection]] == [record_id]


def test_replayed_upload_stores_one_media_row(company, runtime, job):
    add_job_photo(company.crew, job, id=add_job_photo(company.crew, job)["id"])

    with runtime.begin(company.id) as session:
        assert session.scalar(select(func.count(Media.id))) == 1


def test_upload_that_is_not_a_photo_is_refused(company, job):
    response = company.crew.send(
        "POST", "/job-photos", data=create_work_body(job), files={"file": ("roof.jpg", b"text")}
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, ["file"])


def test_note_keeps_the_device_time(company, job):
    device_time = get_past_time(6)

    assert add_job_note(company.crew, job, recordedAt=device_time)["recordedAt"] == device_time


def test_mark_done_finishes_the_job(company, job):
    mark_done(company.crew, job)

    assert get_status(company.admin, job) == "done"


def test_mark_done_leaves_a_cancelled_job_cancelled(company, job):
    cancel_job(company.admin, job)

    mark_done(company.crew, job)

    assert get_status(company.admin, job) == "cancelled"


def test_schedule_holds_the_assigned_jobs_of_the_next_14_days(company, job):
    today = get_today(TIME_ZONE)
    last_job = create_assigned_job(company, **create_window(today + timedelta(days=13)))
    create_assigned_job(company, **create_window(today + timedelta(days=14)))
    create_assigned_job(company, **create_window(today - timedelta(days=1)))
    create_job(company.admin, **create_window(today))

    assert list_scheduled_ids(company.crew) == [job["id"], last_job["id"]]


def test_schedule_keeps_a_reassigned_job_until_the_member_clocks_out(company, job):
    entry = clock_in(company.crew, job)
    reassign_job(company.admin, job)
    assert list_scheduled_ids(company.crew) == [job["id"]]

    clock_out(company.crew, entry)

    assert list_scheduled_ids(company.crew) == []


def test_client_can_read_a_photo_only_while_it_is_shared(company, job):
    photo = add_job_photo(company.crew, job)
    client = company.sign_in_client(job["clientId"])
    statuses = []

    for photos in ([photo], []):
        share_photos(company.staff, job, photos).raise_for_status()
        statuses.append(client.send("GET", f"/media/{photo['media']['key']}").status_code)

    assert statuses == [200, 404]


def test_photo_of_another_job_cannot_be_shared(company, job):
    other_photo = add_job_photo(company.crew, create_assigned_job(company))

    assert share_photos(company.staff, job, [other_photo]).status_code == 422


def test_portal_lists_only_shared_photos(company, job):
    shared_photo, _ = add_job_photo(company.crew, job), add_job_photo(company.crew, job)
    share_photos(company.staff, job, [shared_photo]).raise_for_status()

    home = company.sign_in_client(job["clientId"]).get("/portal/home")

    assert [media["key"] for media in home["sharedPhotos"]] == [shared_photo["media"]["key"]]


def test_mark_done_notifies_the_office(company, job):
    staff = company.staff

    mark_done(company.crew, job)

    [notification] = [item for item in staff.list("/notifications") if item["kind"] == "job_done"]
    assert notification["title"] == "Install for Sample Homeowner is done"
    assert notification["recordId"] == job["id"]


def test_schedule_query_count_does_not_grow_with_its_jobs(company):
    crew = create_crew(company.admin, memberIds=[company.admin.user_id])
    query_counts = []

    for _ in range(2):
        job = create_assigned_job(company, crewId=crew["id"])
        for record_work in RECORDERS.values():
            record_work(company.admin, job)
        query_counts.append(count_queries(company, "/crew-schedule"))

    assert query_counts[0] == query_counts[1]


def test_another_company_cannot_record_work_on_the_job(other_company, job):
    body = create_work_body(job, text="Timer set")

    assert other_company.admin.send("POST", "/job-notes", body).status_code == 404
