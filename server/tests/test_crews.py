import pytest

from tests.support.records import create_client
from tests.support.schedule import create_crew, create_job
from tests.support.sockets import open_socket, receive_events


def test_crew_needs_only_the_fixed_fields(admin):
    crew = create_crew(admin)
    assert (crew["workStart"], crew["workEnd"]) == ("08:00", "17:00")


def test_new_crews_get_different_colours(admin):
    assert create_crew(admin)["colour"] != create_crew(admin)["colour"]


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"workStart": "17:00", "workEnd": "08:00"}, "workEnd"),
        ({"workStart": "08:00Z"}, "workStart"),
        ({"workDays": []}, "workDays"),
        ({"lat": 41.9}, "lng"),
    ],
)
def test_invalid_crew_is_refused_with_its_field(admin, fields, field):
    response = admin.send("POST", "/crews", {"name": "Crew A"} | fields)
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_member_of_another_company_is_refused(admin, other_company):
    body = {"name": "Crew A", "memberIds": [other_company.crew.user_id]}
    assert admin.send("POST", "/crews", body).status_code == 422


def test_client_cannot_be_a_member(company, admin):
    client = company.sign_in_client(create_client(admin)["id"])
    body = {"name": "Crew A", "memberIds": [client.user_id]}
    assert admin.send("POST", "/crews", body).status_code == 422


def test_new_member_sees_the_open_jobs_of_the_crew(company, admin):
    crew = create_crew(admin)
    job = create_job(admin, crewId=crew["id"])
    admin.patch(f"/crews/{crew['id']}", {"memberIds": [company.crew.user_id]})
    assert [item["id"] for item in company.crew.list("/jobs")] == [job["id"]]


def test_member_who_is_taken_off_a_job_receives_its_event(company, admin):
    job = create_job(admin, crewId=create_crew(admin, memberIds=[company.crew.user_id])["id"])
    with open_socket(company.crew) as socket:
        admin.patch(f"/jobs/{job['id']}", {"crewId": None})
        expected_event = {"type": "job", "id": job["id"], "clientId": job["clientId"]}
        assert expected_event in receive_events(socket, company)


def test_jobs_of_a_removed_crew_keep_their_windows(admin):
    job = create_job(admin, crewId=create_crew(admin)["id"])
    admin.delete(f"/crews/{job['crewId']}")
    saved_job = admin.get(f"/jobs/{job['id']}")
    assert (saved_job["crewId"], saved_job["start"]) == (None, job["start"])


def test_removed_crew_is_not_listed(admin):
    admin.delete(f"/crews/{create_crew(admin)['id']}")
    assert admin.list("/crews") == []
