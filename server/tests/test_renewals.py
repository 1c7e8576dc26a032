"""Who is renewed, what is carried over, and that nothing is doubled."""

import re

import pytest

from tests.support.api import run_concurrently
from tests.support.designs import create_design
from tests.support.queries import count_queries
from tests.support.records import (
    create_client,
    create_estimate,
    create_item,
    create_lead,
    create_property,
    send_approval,
    send_estimate,
)
from tests.support.seasons import (
    SEASON,
    create_renewal_body,
    get_day,
    import_home,
    preview_renewals,
    renew_all,
    sign_home,
)

C9_ITEM = create_item(unit="ft", lightType="c9")


def list_offer_ids(api, **terms):
    return [offer["id"] for offer in preview_renewals(api, **terms)["offers"]]


def set_c9_renewal_price(api, price):
    api.patch(f"/products/{api.list('/products')[0]['id']}", {"renewalPrice": price})


def test_renewal_applies_price_change_then_discount_then_tax(company, admin):
    sign_home(company)

    renewal = renew_all(admin, priceChangePct=5, discountPct=10, discountDeadline=get_day(7))

    totals = [renewal[name] for name in ("subtotal", "discount", "tax", "total")]
    assert totals == [50_400, 5_040, 3_175, 48_535]


def test_renewal_is_a_sent_proposal_of_a_returning_lead(company, admin):
    sign_home(company)

    renewal = renew_all(admin)

    opportunity = admin.get(f"/opportunities/{renewal['opportunityId']}")
    assert (renewal["status"], renewal["season"], renewal["number"]) == ("sent", SEASON, 2)
    assert (opportunity["stage"], opportunity["leadSource"]) == ("estimate_sent", "returning")
    assert opportunity["value"] == renewal["total"]


def test_client_signs_from_the_emailed_link(company, admin, mailer):
    sign_home(company)
    renewal = renew_all(admin)
    mail = mailer.list_mail(renewal["client"]["email"])[0]

    portal = company.open_link(re.search(r"Review and renew: (\S+)", mail.text)[1])

    assert send_approval(portal, renewal).json()["status"] == "approved"


def test_renewal_carries_over_design_and_footage(company, admin):
    property_ = create_property(admin)
    design = create_design(admin, property_)
    sign_home(company, property_, items=[C9_ITEM], designIds=[design["id"]])

    renewal = renew_all(admin)
    send_approval(send_estimate(company, renewal), renewal).raise_for_status()

    assert renewal["designIds"] == [design["id"]]
    jobs = admin.list("/jobs", opportunityId=renewal["opportunityId"])
    assert [(job["propertyId"], job["footage"]) for job in jobs] == [(property_["id"], 120)] * 2


def test_renewal_keeps_the_installation_record(company, admin):
    property_ = create_property(admin)
    sign_home(company, property_)
    admin.patch(f"/properties/{property_['id']}/installation", {"gateCode": "4821"})

    renewal = renew_all(admin)

    installation = admin.get(f"/properties/{renewal['propertyId']}/installation")
    assert installation["details"]["gateCode"] == "4821"


def test_last_seasons_discount_is_not_carried_over(company, admin):
    sign_home(company, discountPct=20)

    assert renew_all(admin)["total"] == 51_360


def test_two_signed_estimates_of_one_home_make_one_renewal(company, admin):
    property_ = create_property(admin)
    sign_home(company, property_)
    sign_home(company, property_, items=[create_item(description="Wreath", qty=1)])

    renewal = renew_all(admin)

    assert [item["description"] for item in renewal["items"]] == ["C9 roofline lights", "Wreath"]


def test_renewal_follows_the_signed_change(company, admin):
    property_ = create_property(admin)
    original = sign_home(company, property_)
    sign_home(company, property_, supersedesEstimateId=original["id"], items=[create_item(qty=90)])

    assert [item["qty"] for item in renew_all(admin)["items"]] == [90]


def test_estimate_without_a_property_is_renewed(company, admin):
    estimate = sign_home(company, propertyId=None)

    assert renew_all(admin)["clientId"] == estimate["clientId"]
    assert list_offer_ids(admin) == []


@pytest.mark.parametrize(("ownership", "expected_price"), [("sold", 250), ("leased", 400)])
def test_renewal_price_applies_only_to_sold_lights(company, admin, ownership, expected_price):
    set_c9_renewal_price(admin, 250)
    sign_home(company, items=[C9_ITEM], ownership=ownership)

    assert renew_all(admin)["items"][0]["unitPrice"] == expected_price


def test_second_renewal_builds_on_the_first_renewals_price(company, admin):
    set_c9_renewal_price(admin, 200)
    sign_home(company, items=[C9_ITEM], ownership="sold")
    first = renew_all(admin, priceChangePct=10)
    send_approval(send_estimate(company, first), first).raise_for_status()

    second = renew_all(admin, season=SEASON + 1, priceChangePct=10)

    assert second["items"][0]["unitPrice"] == 242


def test_preview_flags_sold_lights_without_a_renewal_price(company, admin):
    sign_home(company, items=[C9_ITEM], ownership="sold")

    assert preview_renewals(admin)["offers"][0]["lacksRenewalPrice"] is True


def test_imported_home_is_renewed_at_its_price_with_the_default_tax_rate(company, admin):
    admin.patch("/company", {"defaultTaxRate": 8})
    import_home(company, 100_000)

    assert renew_all(admin, priceChangePct=5)["total"] == 113_400


def test_imported_price_is_not_used_after_a_renewal_went_unanswered(company, admin):
    import_home(company, 100_000)
    renew_all(admin)

    assert list_offer_ids(admin, season=SEASON + 1) == []


def test_signed_estimate_takes_the_place_of_an_imported_price(company, admin):
    sign_home(company, import_home(company, 100_000))

    assert [offer["previousTotal"] for offer in preview_renewals(admin)["offers"]] == [51_360]


def test_permanent_lighting_is_not_renewed(company, admin):
    sign_home(company, items=[create_item(lightType="permanent")])

    assert list_offer_ids(admin) == []


def test_unsigned_estimate_is_not_renewed(company, admin):
    send_estimate(company, create_estimate(admin, season=SEASON - 1))

    assert list_offer_ids(admin) == []


def test_client_who_became_inactive_after_the_preview_is_skipped(company, admin):
    estimate = sign_home(company)
    body = create_renewal_body(admin)
    admin.patch(f"/clients/{estimate['clientId']}", {"status": "inactive"})

    batch = admin.post("/renewals", body)

    assert (batch["createdCount"], batch["skippedCount"]) == (0, 1)
    assert preview_renewals(admin)["inactiveCount"] == 1


def test_home_with_a_draft_for_the_season_is_left_out(company, admin):
    estimate = sign_home(company)
    create_estimate(admin, clientId=estimate["clientId"], propertyId=estimate["propertyId"])

    preview = preview_renewals(admin)

    assert (preview["offers"], preview["estimatedCount"]) == ([], 1)


def test_only_the_chosen_homes_are_renewed(company, admin):
    chosen, other = import_home(company, 100), import_home(company, 100)

    admin.post("/renewals", {"season": SEASON, "homes": [{"id": chosen["id"]}]})

    assert list_offer_ids(admin) == [other["id"]]


def test_another_companys_home_is_skipped(company, other_company):
    home = import_home(company, 100)

    batch = other_company.admin.post("/renewals", {"season": SEASON, "homes": [{"id": home["id"]}]})

    assert batch["createdCount"] == 0


def test_concurrent_renewals_create_one_proposal_a_home(company, admin):
    for _ in range(3):
        import_home(company, 100_000)
    body = create_renewal_body(admin)

    batches = run_concurrently(4, lambda: admin.post("/renewals", body))

    assert sorted(batch["createdCount"] for batch in batches) == [0, 0, 0, 3]
    assert [estimate["number"] for estimate in admin.list("/estimates")] == [3, 2, 1]


def test_retry_with_the_same_key_returns_the_first_outcome(company, admin):
    import_home(company, 100_000)
    body, headers = create_renewal_body(admin), {"Idempotency-Key": "renew"}

    batches = [admin.post("/renewals", body, headers=headers) for _ in range(2)]

    assert [batch["createdCount"] for batch in batches] == [1, 1]


def test_total_that_changed_since_the_preview_sends_nothing(company, admin):
    import_home(company, 100_000)
    body = create_renewal_body(admin)
    admin.patch("/company", {"defaultTaxRate": 8})

    response = admin.send("POST", "/renewals", body)

    assert (response.status_code, response.json()["code"]) == (409, "stale_preview")
    assert admin.list("/estimates") == []


def test_renewal_takes_over_the_homes_open_lead(company, admin):
    home = import_home(company, 100_000)
    lead = create_lead(admin, clientId=home["clientId"])

    assert renew_all(admin)["opportunityId"] == lead["id"]


def test_client_without_email_gets_a_proposal_but_no_mail(company, admin):
    import_home(company, 100_000, clientId=create_client(admin, email=None)["id"])

    batch = admin.post("/renewals", create_renewal_body(admin))

    assert (batch["createdCount"], batch["emailedCount"]) == (1, 0)


@pytest.mark.parametrize(
    ("terms", "field"),
    [
        ({"season": SEASON - 2}, "season"),
        ({"priceChangePct": -51}, "priceChangePct"),
        ({"discountPct": 10}, "discountDeadline"),
        ({"discountPct": 10, "discountDeadline": "2001-01-01"}, "discountDeadline"),
    ],
)
def test_invalid_terms_name_their_field(admin, terms, field):
    response = admin.send("GET", "/renewals/preview", params={"season": SEASON} | terms)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_preview_query_count_does_not_grow_with_homes(company):
    sign_home(company)
    initial_count = count_queries(company, "/renewals/preview", season=SEASON)
    sign_home(company)
    import_home(company, 100)

    assert count_queries(company, "/renewals/preview", season=SEASON) == initial_count
