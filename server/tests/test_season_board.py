import pytest
from sqlalchemy import update

from eavelight.jobs.models import Job, JobStatus
from tests.support.queries import count_queries
from tests.support.records import (
    create_client,
    create_estimate,
    create_item,
    create_property,
    record_payment,
    send_estimate,
)
from tests.support.seasons import SEASON, import_home, sign_change, sign_home


def get_board(api):
    return api.get("/seasons/board", season=SEASON)


def list_stages(api):
    """Return the stages that have a home, after checking each count against its list."""
    counts = get_board(api)["homeCounts"]
    for stage, count in counts.items():
        assert len(api.list("/seasons/homes", season=SEASON, stage=stage)) == count
    return {stage for stage, count in counts.items() if count}


def schedule_job(api, job):
    window = {"start": f"{SEASON}-11-10T09:00", "end": f"{SEASON}-11-10T11:00"}
    api.patch(f"/jobs/{job['id']}", window)


def finish_job(company, job):
    schedule_job(company.admin, job)
    with company.runtime.begin(company.id) as session:
        session.execute(update(Job).filter_by(id=job["id"]).values(status=JobStatus.DONE))


@pytest.fixture
def signed(company):
    return sign_home(company, season=SEASON)


def test_draft_is_in_no_stage(admin):
    create_estimate(admin)

    assert list_stages(admin) == set()


def test_sent_proposal_is_offered_and_awaiting(company, admin):
    send_estimate(company, create_estimate(admin))

    assert list_stages(admin) == {"offered", "awaiting"}


def test_declined_proposal_is_offered_and_declined(company, admin):
    estimate = create_estimate(admin)

    send_estimate(company, estimate).post(f"/portal/estimates/{estimate['id']}/decline", {})

    assert list_stages(admin) == {"offered", "declined"}


def test_booked_install_is_scheduled(admin, signed):
    schedule_job(admin, signed["jobs"][0])

    assert list_stages(admin) == {"offered", "signed", "scheduled"}


def test_cancelled_install_is_not_scheduled(admin, signed):
    schedule_job(admin, signed["jobs"][0])

    admin.post(f"/jobs/{signed['jobs'][0]['id']}/cancel")

    assert list_stages(admin) == {"offered", "signed"}


def test_finished_install_is_still_up(company, admin, signed):
    finish_job(company, signed["jobs"][0])

    assert list_stages(admin) == {"offered", "signed", "scheduled", "installed", "stillUp"}


def test_finished_takedown_is_no_longer_up(company, admin, signed):
    for job in signed["jobs"]:
        finish_job(company, job)

    assert list_stages(admin) == {"offered", "signed", "scheduled", "installed", "takenDown"}


def test_permanent_lighting_does_not_count_as_still_up(company, admin):
    estimate = sign_home(company, season=SEASON, items=[create_item(lightType="permanent")])

    finish_job(company, estimate["jobs"][0])

    assert list_stages(admin) == {"offered", "signed", "scheduled", "installed"}


def test_home_changed_to_permanent_lighting_does_not_count_as_still_up(company, admin):
    original = sign_home(company, season=SEASON)
    change = sign_change(company, original, "permanent")

    finish_job(company, change["jobs"][0])

    assert list_stages(admin) == {"offered", "signed", "scheduled", "installed"}


def test_unpaid_home_has_its_invoice_and_balance(admin, signed):
    invoice = admin.post(f"/estimates/{signed['id']}/invoice")
    record_payment(admin, invoice, 10_000)

    (home,) = admin.list("/seasons/homes", season=SEASON, stage="unpaid")

    assert (home["invoiceId"], home["balance"]) == (invoice["id"], 41_360)
    assert get_board(admin)["unpaidBalance"] == 41_360


def test_home_with_two_signed_estimates_counts_once(company, admin):
    property_ = create_property(admin)
    for _ in range(2):
        sign_home(company, property_, season=SEASON)

    (home,) = admin.list("/seasons/homes", season=SEASON, stage="signed")

    assert home["total"] == 2 * 51_360


def test_renewal_rate_counts_last_seasons_homes_that_signed_again(company, admin):
    returning = create_property(admin)
    sign_home(company, returning)
    sign_home(company, returning, season=SEASON)
    import_home(company, 100_000)
    sign_home(company, season=SEASON)

    board = get_board(admin)

    assert (board["returnedHomeCount"], board["previousHomeCount"]) == (1, 2)
    assert board["renewable"] == {"season": SEASON, "homeCount": 1}


def test_revenue_is_after_discount_and_before_tax(company, admin):
    sign_home(company)
    import_home(company, 100_000)
    sign_home(company, season=SEASON, discountPct=10)

    board = get_board(admin)

    assert (board["revenue"], board["previousRevenue"]) == (43_200, 148_000)


def test_homes_are_paged_by_client_name(company, admin):
    for name in ("Cole", "Abel", "Bird"):
        client_id = create_client(admin, name=name)["id"]
        send_estimate(company, create_estimate(admin, clientId=client_id))
    query = {"season": SEASON, "stage": "offered", "limit": 2}

    first_page = admin.get("/seasons/homes", **query)
    homes = first_page["items"] + admin.list(
        "/seasons/homes", cursor=first_page["nextCursor"], **query
    )

    assert [home["client"]["name"] for home in homes] == ["Abel", "Bird", "Cole"]


def test_list_query_count_does_not_grow_with_homes(company, signed):
    query = {"season": SEASON, "stage": "signed"}
    initial_count = count_queries(company, "/seasons/homes", **query)
    sign_home(company, season=SEASON)

    assert count_queries(company, "/seasons/homes", **query) == initial_count


def test_season_with_only_a_service_call_is_not_listed(admin):
    window = {"start": "2021-12-10T09:00", "end": "2021-12-10T10:00"}
    admin.post("/jobs", {"clientId": create_client(admin)["id"], "type": "service"} | window)

    assert 2021 not in get_board(admin)["seasons"]
