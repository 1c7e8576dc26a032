import pytest
from sqlalchemy import insert, text

from eavelight.clients.models import Client
from tests.support.queries import count_queries
from tests.support.records import create_client, create_estimate, create_invoice, create_property

SEARCH_ALL_IDS = text("SELECT search_client_ids(:patterns, NULL, NULL, NULL, NULL, 100)")


def list_client_names(api, search):
    return [client["name"] for client in api.get("/search", text=search)["clients"]]


def list_groups(api, search):
    return {group for group, results in api.get("/search", text=search).items() if results}


def list_all_pages(api, **params):
    page = api.get("/clients", **params)
    names = [client["name"] for client in page["items"]]
    if page["nextCursor"] is None:
        return names
    return names + list_all_pages(api, **params | {"cursor": page["nextCursor"]})


def insert_clients(company, names):
    rows = [{"name": name, "sort_name": name, "search_text": name} for name in names]
    with company.runtime.begin(company.id) as session:
        session.execute(insert(Client), rows)


@pytest.fixture
def numbered_records(admin):
    """Estimate 1, invoice 1 and project 1, of a client whose details hold no digit."""
    client_id = create_client(admin, email=None)["id"]
    admin.patch("/company", {"projectNumbersBeta": True})
    admin.post("/projects", {"clientId": client_id})
    create_estimate(admin, clientId=client_id)
    create_invoice(admin, clientId=client_id)


@pytest.mark.parametrize("search", ["NGUYEN", "holly 12", "(555) 010-0199", "0100199", "thi@"])
def test_search_finds_a_client(admin, search):
    fields = {"phone": "555.010.0199", "address": "12 Holly Ln", "email": "thi@example.com"}
    create_client(admin, name="Nguyễn Thị Hương", **fields)
    create_client(admin, name="Other", email=None)

    assert list_client_names(admin, search) == ["Nguyễn Thị Hương"]


def test_search_includes_inactive_clients(admin):
    create_client(admin, name="Dormant", status="inactive")

    assert list_client_names(admin, "dormant") == ["Dormant"]


def test_matching_address_comes_first(admin):
    client_id = create_client(admin, address="1 First St")["id"]
    create_property(admin, clientId=client_id, address="9 Lake Rd")

    [client] = admin.get("/search", text="lake")["clients"]

    assert client["properties"][0]["address"] == "9 Lake Rd"


@pytest.mark.parametrize(
    ("search", "expected_groups"),
    [
        ("1", {"estimates", "invoices", "projects"}),
        ("#001", {"estimates", "invoices", "projects"}),
        ("EST-1", {"estimates"}),
        ("invoice #1", {"invoices"}),
        ("project 1", {"projects"}),
        ("2", set()),
        ("9" * 30, set()),
    ],
)
def test_search_finds_records_by_number(admin, numbered_records, search, expected_groups):
    assert list_groups(admin, search) == expected_groups


def test_search_hides_projects_while_the_beta_is_off(admin, numbered_records):
    admin.patch("/company", {"projectNumbersBeta": False})

    assert list_groups(admin, "project 1") == set()


@pytest.mark.parametrize("search", ["", "'", "%", "_", "\\", "$query$", "$1", "x) OR (true"])
def test_special_characters_match_nothing(admin, search):
    create_client(admin)

    assert list_groups(admin, search) == set()


def test_search_reports_more_clients_than_it_returns(company, admin):
    insert_clients(company, [f"smith {index}" for index in range(21)])

    results = admin.get("/search", text="smith")

    assert (len(results["clients"]), results["hasMoreClients"]) == (20, True)


@pytest.mark.parametrize("match_count", [450, 2_100], ids=["sparse", "dense"])
def test_client_search_pages_through_every_match_in_order(company, admin, match_count):
    expected_names = [f"smith {index:04d}" for index in range(match_count)]
    insert_clients(company, ["jones", *reversed(expected_names)])

    assert list_all_pages(admin, search="smith", limit=200) == expected_names


def test_client_search_applies_the_status_before_the_limit(admin):
    for name in ("Smith A", "Smith B"):
        create_client(admin, name=name, status="inactive")
    create_client(admin, name="Smith C")

    assert [client["name"] for client in admin.list("/clients", search="smith", limit=1)] == [
        "Smith C"
    ]


def test_query_count_does_not_grow_with_the_results(company, admin):
    create_client(admin, address="1 Elm St")
    initial_count = count_queries(company, "/search", text="1")

    for _ in range(5):
        create_client(admin, address="1 Elm St")

    assert count_queries(company, "/search", text="1") == initial_count


@pytest.mark.parametrize("search", ["1", "sample"])
def test_another_company_finds_nothing(numbered_records, other_company, search):
    assert list_groups(other_company.admin, search) == set()


def test_search_function_returns_only_the_current_companys_ids(company, other_company, runtime):
    create_client(company.admin)
    expected_id = create_client(other_company.admin)["id"]

    with runtime.begin(other_company.id) as session:
        client_ids = session.scalars(SEARCH_ALL_IDS, {"patterns": ["%"]}).all()

    assert list(map(str, client_ids)) == [expected_id]


def test_search_function_returns_nothing_without_a_company(admin, runtime):
    create_client(admin)

    with runtime.begin(company_id=None) as session:
        assert session.scalars(SEARCH_ALL_IDS, {"patterns": ["%"]}).all() == []


def test_search_function_quotes_its_patterns(company, other_company, runtime):
    create_client(company.admin)

    with runtime.begin(other_company.id) as session:
        assert session.scalars(SEARCH_ALL_IDS, {"patterns": ["')) OR ((''='"]}).all() == []


def test_search_function_has_a_fixed_search_path(runtime):
    statement = text("SELECT proconfig FROM pg_proc WHERE proname = 'search_client_ids'")

    with runtime.begin(company_id=None) as session:
        assert "search_path=pg_catalog, pg_temp" in session.scalar(statement)
