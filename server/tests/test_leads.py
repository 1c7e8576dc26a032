import pytest

from eavelight.pipeline.duplicates import get_street_key
from tests.support.records import create_client, create_lead

EXISTING_CLIENT = {
    "name": "Renée Dubois",
    "phone": "(630) 555-0142",
    "email": "renee@example.com",
    "address": "342 Foxglove Dr, Aurora",
}


def test_create_lead_creates_client_property_and_new_opportunity(admin):
    lead = create_lead(admin, name="Mia Chen", address="12 Elm St", leadSource="yard_sign")

    client = admin.get(f"/clients/{lead['clientId']}")
    assert (lead["stage"], lead["leadSource"]) == ("new", "yard_sign")
    assert (client["name"], client["properties"]) == ("Mia Chen", [lead["property"]])
    assert lead["property"]["address"] == "12 Elm St"


def test_create_lead_makes_the_caller_its_owner(company):
    assert create_lead(company.staff)["ownerId"] == company.staff.user_id


def test_create_lead_requires_phone_or_email(admin):
    response = admin.send("POST", "/leads", {"name": "Mia Chen", "phone": " "})

    assert response.status_code == 422
    assert response.json()["fields"] == {"phone": "Enter a phone number or an email address"}


def test_create_lead_with_repeated_idempotency_key_creates_one_client(admin):
    body = {"name": "Mia Chen", "phone": "630 555 0100"}
    for _ in range(2):
        admin.post("/leads", body, headers={"Idempotency-Key": "lead-1"})

    assert len(admin.list("/clients")) == 1


def test_create_lead_for_existing_client_reuses_matching_property(admin):
    client = create_client(admin, **EXISTING_CLIENT)

    lead = create_lead(admin, clientId=client["id"], address="342 foxglove drive")

    assert lead["propertyId"] == client["properties"][0]["id"]


def test_create_lead_for_existing_client_adds_a_different_address(admin):
    client = create_client(admin, **EXISTING_CLIENT)

    create_lead(admin, clientId=client["id"], address="9 Lake Rd")

    addresses = [item["address"] for item in admin.list("/properties", clientId=client["id"])]
    assert addresses == ["342 Foxglove Dr, Aurora", "9 Lake Rd"]


def test_create_lead_for_existing_client_fills_only_missing_contact_details(admin):
    client = create_client(admin, email="renee@example.com")

    lead = create_lead(admin, clientId=client["id"], email="new@example.com", phone="6305550199")

    assert (lead["client"]["email"], lead["client"]["phone"]) == ("renee@example.com", "6305550199")


def test_create_lead_reactivates_inactive_client(admin):
    client = create_client(admin, status="inactive")

    create_lead(admin, clientId=client["id"])

    assert admin.get(f"/clients/{client['id']}")["status"] == "active"


def test_create_lead_rejects_client_of_other_company(admin, other_company):
    client = create_client(other_company.admin)

    body = {"name": "Mia Chen", "phone": "6305550199", "clientId": client["id"]}

    assert admin.send("POST", "/leads", body).status_code == 404


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("phone", "+1 630.555.0142"),
        ("email", " Renee@Example.com"),
        ("address", "342 foxglove drive"),
        ("name", "renee  DUBOIS"),
    ],
)
def test_find_duplicates_matches_differently_typed_field(admin, field, text):
    client = create_client(admin, **EXISTING_CLIENT)

    [duplicate] = admin.get("/leads/duplicates", **{field: text})

    assert (duplicate["client"]["id"], duplicate["matchedFields"]) == (client["id"], [field])


@pytest.mark.parametrize(
    "query",
    [{}, {"address": "42 Foxglove Dr"}, {"address": "Aurora"}, {"phone": "630"}, {"name": "Renée"}],
)
def test_find_duplicates_ignores_partial_matches(admin, query):
    create_client(admin, **EXISTING_CLIENT)

    assert admin.get("/leads/duplicates", **query) == []


def test_find_duplicates_ranks_phone_match_above_name_match(admin):
    create_client(admin, name="Mia Chen")
    create_client(admin, **EXISTING_CLIENT)

    duplicates = admin.get("/leads/duplicates", name="Mia Chen", phone="6305550142")

    assert [item["matchedFields"] for item in duplicates] == [["phone"], ["name"]]


def test_find_duplicates_names_the_open_lead(admin):
    lead = create_lead(admin, name="Mia Chen")

    [duplicate] = admin.get("/leads/duplicates", name="Mia Chen")

    assert duplicate["openOpportunityId"] == lead["id"]


def test_find_duplicates_excludes_other_companies(admin, other_company):
    create_client(other_company.admin, **EXISTING_CLIENT)

    assert admin.get("/leads/duplicates", **EXISTING_CLIENT) == []


@pytest.mark.parametrize(
    ("address", "expected"),
    [("124 N Main St, Aurora", "124 n main"), ("9 Broadway", "9 broadway"), ("The Mill", None)],
)
def test_get_street_key_omits_city_and_street_type(address, expected):
    assert get_street_key(address) == expected
