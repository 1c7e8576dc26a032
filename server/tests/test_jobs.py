from datetime import timedelta

import pytest

from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_item,
    create_property,
)
from tests.support.schedule import MONDAY, create_crew, create_job, create_window

TUESDAY = MONDAY + timedelta(days=1)


def get_warning_kinds(job):
    return [warning["kind"] for warning in job["warnings"]]


def get_timeline_kinds(api, job):
    return [entry["kind"] for entry in api.list("/timeline", clientId=job["clientId"])]


def list_approved_jobs(company, feet):
    estimate = create_approved_estimate(company, items=[create_item(qty=feet, unit="ft")])
    jobs = company.admin.list("/jobs", clientId=estimate["clientId"])
    return {job["type"]: job for job in jobs}


def test_job_takes_the_members_of_its_crew(company, admin):
    crew = create_crew(admin, memberIds=[company.crew.user_id])
    assert create_job(admin, crewId=crew["id"])["crewIds"] == [company.crew.user_id]


def test_duration_defaults_to_the_window_length(admin):
    assert create_job(admin, **create_window(end="10:30"))["durationMinutes"] == 90


def test_approval_sets_durations_from_the_footage(company):
    jobs = list_approved_jobs(company, feet=240)
    assert (jobs["install"]["durationMinutes"], jobs["takedown"]["durationMinutes"]) == (240, 60)


def test_suggested_duration_is_divided_among_the_crew(company, admin):
    job = list_approved_jobs(company, feet=240)["install"]
    member_ids = [company.add_member("crew").user_id for _ in range(4)]
    crew = create_crew(admin, memberIds=member_ids)
    result = admin.get(
        "/jobs/suggested-duration", type="install", jobId=job["id"], crewId=crew["id"]
    )
    assert result == {"durationMinutes": 120, "footage": 240}


def test_suggested_duration_follows_the_labour_setting(company, admin):
    admin.patch("/company", {"installMinutesPerFoot": 1})
    assert list_approved_jobs(company, feet=240)["install"]["durationMinutes"] == 120


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        (create_window(start="11:00", end="09:00"), "end"),
        ({"start": f"{MONDAY}T09:00"}, "end"),
        ({"start": "0001-01-01T00:00:00+14:00", "end": f"{MONDAY}T09:00"}, "start"),
        ({"durationMinutes": 0}, "durationMinutes"),
        ({"earliestDate": str(TUESDAY), "latestDate": str(MONDAY)}, "latestDate"),
    ],
)
def test_invalid_job_is_refused_with_its_field(admin, fields, field):
    response = admin.send("POST", "/jobs", {"clientId": create_client(admin)["id"]} | fields)
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_property_of_another_client_is_refused(admin):
    body = {"clientId": create_client(admin)["id"], "propertyId": create_property(admin)["id"]}
    assert admin.send("POST", "/jobs", body).status_code == 422


def test_crew_of_another_company_is_not_found(admin, other_company):
    body = {"crewId": create_crew(other_company.admin)["id"]}
    assert admin.send("PATCH", f"/jobs/{create_job(admin)['id']}", body).status_code == 404


def test_stale_version_is_refused(admin):
    job = create_job(admin)
    admin.patch(f"/jobs/{job['id']}", {"notes": "Gate code 1234"})
    response = admin.send("PATCH", f"/jobs/{job['id']}", {"notes": "", "version": job["version"]})
    assert response.json()["code"] == "version_conflict"


def test_schedule_changes_are_on_the_timeline(admin):
    job = create_job(admin)
    admin.patch(f"/jobs/{job['id']}", create_window(TUESDAY))
    admin.patch(f"/jobs/{job['id']}", {"notes": "Dog in the yard"})
    admin.post(f"/jobs/{job['id']}/cancel")
    expected = ["job_cancelled", "job_rescheduled", "job_scheduled", "client_added"]
    assert get_timeline_kinds(admin, job) == expected


def test_restored_job_is_unscheduled(admin):
    job = create_job(admin)
    admin.post(f"/jobs/{job['id']}/cancel")
    admin.post(f"/jobs/{job['id']}/restore")
    assert [item["id"] for item in admin.list("/jobs", unscheduled=True)] == [job["id"]]


def test_list_filters_by_date_range(admin):
    jobs = [create_job(admin, **create_window(MONDAY + timedelta(days=n))) for n in range(4)]
    items = admin.list("/jobs", fromDate=TUESDAY, toDate=TUESDAY + timedelta(days=1))
    assert [item["id"] for item in items] == [job["id"] for job in jobs[1:3]]


def test_double_booked_crew_is_saved_with_a_warning_that_names_the_other_job(admin):
    crew = create_crew(admin)
    client = create_client(admin, name="Dana First")
    first = create_job(admin, crewId=crew["id"], clientId=client["id"])
    second = create_job(admin, crewId=crew["id"], **create_window(start="10:00", end="12:00"))
    assert second["warnings"] == [
        {
            "kind": "crew_double_booked",
            "message": "Crew A is already on Dana First's install, 9:00 AM to 11:00 AM.",
            "jobId": first["id"],
        }
    ]


def test_adjacent_jobs_have_no_warning(admin):
    crew = create_crew(admin)
    create_job(admin, crewId=crew["id"])
    job = create_job(admin, crewId=crew["id"], **create_window(start="11:00", end="12:00"))
    assert job["warnings"] == []


def test_short_jobs_can_share_a_window(admin):
    fields = {"crewId": create_crew(admin)["id"], "durationMinutes": 60}
    create_job(admin, **fields)
    assert create_job(admin, **fields)["warnings"] == []


def test_cancelled_job_causes_no_warning(admin):
    crew = create_crew(admin)
    admin.post(f"/jobs/{create_job(admin, crewId=crew['id'])['id']}/cancel")
    assert create_job(admin, crewId=crew["id"])["warnings"] == []


def test_member_of_two_crews_is_double_booked(company, admin):
    crews = [create_crew(admin, memberIds=[company.crew.user_id]) for _ in range(2)]
    jobs = [create_job(admin, crewId=crew["id"]) for crew in crews]
    assert get_warning_kinds(jobs[1]) == ["member_double_booked"]


def test_takedown_before_install_has_a_warning(admin):
    install = create_job(admin, **create_window(TUESDAY))
    takedown = create_job(admin, type="takedown", clientId=install["clientId"])
    assert get_warning_kinds(takedown) == ["takedown_before_install"]


def test_takedown_of_the_previous_season_has_no_warning(admin):
    install = create_job(admin, **create_window(MONDAY + timedelta(days=280)))
    assert create_job(admin, type="takedown", clientId=install["clientId"])["warnings"] == []


def test_day_over_capacity_has_a_warning(admin):
    crew = create_crew(admin, workStart="09:00", workEnd="12:00")
    create_job(admin, crewId=crew["id"])
    job = create_job(admin, crewId=crew["id"], **create_window(start="11:00", end="13:00"))
    assert get_warning_kinds(job) == ["over_capacity"]


def test_day_off_has_a_warning(admin):
    crew = create_crew(admin, workDays=[2, 3])
    assert get_warning_kinds(create_job(admin, crewId=crew["id"])) == ["day_off"]


def test_day_outside_the_client_dates_has_a_warning(admin):
    job = create_job(admin, earliestDate=str(TUESDAY))
    assert get_warning_kinds(job) == ["outside_client_dates"]


def test_check_reports_a_conflict_and_saves_nothing(admin):
    job = create_job(admin, crewId=create_crew(admin)["id"])
    query = {name: job[name] for name in ("clientId", "crewId", "start", "end", "durationMinutes")}
    assert get_warning_kinds(admin.get("/jobs/warnings", **query)) == ["crew_double_booked"]
    assert len(admin.list("/jobs")) == 1


def test_check_does_not_compare_a_job_with_itself(admin):
    job = create_job(admin, crewId=create_crew(admin)["id"])
    query = {name: job[name] for name in ("clientId", "crewId", "start", "end", "durationMinutes")}
    assert admin.get("/jobs/warnings", jobId=job["id"], **query)["warnings"] == []
