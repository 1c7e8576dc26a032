import pytest

from tests.support.api import run_concurrently
from tests.support.bins import create_bin
from tests.support.queries import count_queries
from tests.support.records import create_client, create_property


def list_numbers(api, **params):
    return [bin_["number"] for bin_ in api.list("/storage-bins", **params)]


def test_bins_are_listed_in_natural_order_across_pages(company):
    for number in ("B-10", "B-9", "A-100"):
        create_bin(company.admin, number=number)

    first_page = company.admin.get("/storage-bins", limit=2)

    assert [bin_["number"] for bin_ in first_page["items"]] == ["A-100", "B-9"]
    assert list_numbers(company.admin, cursor=first_page["nextCursor"]) == ["B-10"]


@pytest.mark.parametrize(
    ("existing_numbers", "expected"),
    [([], "1"), (["B-09"], "B-10"), (["13", "12"], "14"), (["1", "Garage"], "2")],
)
def test_blank_number_becomes_the_next_free_one(company, existing_numbers, expected):
    for number in existing_numbers:
        create_bin(company.admin, number=number)

    assert create_bin(company.admin, number=" ")["number"] == expected


def test_concurrent_bins_get_distinct_numbers(company):
    bins = run_concurrently(3, lambda: create_bin(company.admin))

    assert sorted(bin_["number"] for bin_ in bins) == ["1", "2", "3"]


def test_number_in_use_is_refused_with_its_owner(company):
    create_bin(company.admin, number="B-12")
    body = {"propertyId": create_property(company.admin)["id"], "number": "b 12"}

    response = company.admin.send("POST", "/storage-bins", body)

    assert response.json()["fields"] == {"number": "Bin B-12 already belongs to Sample Homeowner"}


def test_renumbering_to_a_number_in_use_is_refused(company):
    create_bin(company.admin, number="1")
    bin_ = create_bin(company.admin, number="2")

    response = company.admin.send("PATCH", f"/storage-bins/{bin_['id']}", {"number": "1"})

    assert response.json()["code"] == "bin_number_taken"


def test_stale_edit_is_refused(company):
    bin_ = create_bin(company.admin)
    path = f"/storage-bins/{bin_['id']}"
    company.admin.patch(path, {"shelf": "A1"})

    response = company.admin.send("PATCH", path, {"shelf": "A2", "version": bin_["version"]})

    assert response.status_code == 409


@pytest.mark.parametrize("search", ["b12", "bin B-12", "rack 3", "WREATH", "nguyen", "larch"])
def test_search_matches_the_bin_and_its_client(company, search):
    client = create_client(company.admin, name="Nguyễn Thị Hương")
    property_ = create_property(company.admin, clientId=client["id"], address="8 Larch Way")
    details = {"number": "B-12", "shelf": "Rack 3", "contents": "Two wreaths"}
    create_bin(company.admin, propertyId=property_["id"], **details)
    other_client = create_client(company.admin, email=None)
    other_property = create_property(company.admin, clientId=other_client["id"], address="Elm St")
    create_bin(company.admin, propertyId=other_property["id"], number="C-7")

    assert list_numbers(company.admin, search=search) == ["B-12"]


def test_search_follows_an_edit(company):
    bin_ = create_bin(company.admin)

    company.admin.patch(f"/storage-bins/{bin_['id']}", {"contents": "Icicles"})

    assert list_numbers(company.admin, search="icicles") == ["1"]


@pytest.mark.parametrize("text", ["B-12", "b12", "bin b 12"])
def test_global_search_finds_a_bin_by_its_number(company, text):
    for number in ("B-12", "B-120"):
        create_bin(company.admin, number=number)

    bins = company.admin.get("/search", text=text)["bins"]

    assert [bin_["number"] for bin_ in bins] == ["B-12"]


def test_counts_equal_the_filtered_lists(company):
    create_bin(company.admin, condition="needs_repair")
    create_bin(company.admin)
    company.admin.patch(f"/storage-bins/{create_bin(company.admin)['id']}", {"status": "out"})

    counts = company.admin.get("/storage-bins/counts")

    assert counts == {"all": 3, "stored": 2, "out": 1, "damaged": 1}
    assert counts == {name: len(list_numbers(company.admin, filter=name)) for name in counts}


def test_deleting_a_property_deletes_its_bins(company):
    bin_ = create_bin(company.admin)

    company.admin.delete(f"/properties/{bin_['property']['id']}")

    assert list_numbers(company.admin) == []


def test_another_company_gets_404(company, other_company):
    path = f"/storage-bins/{create_bin(company.admin)['id']}"

    assert other_company.admin.send("GET", path).status_code == 404


def test_query_count_does_not_grow_with_bins(company):
    create_bin(company.admin)
    single_bin_count = count_queries(company, "/storage-bins")
    for _ in range(3):
        create_bin(company.admin)

    assert count_queries(company, "/storage-bins") == single_bin_count
