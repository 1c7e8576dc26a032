from uuid import uuid4

import pytest

from tests.support.fieldwork import create_assigned_job
from tests.support.inventory import Stockroom
from tests.support.queries import count_queries
from tests.support.records import create_approved_estimate, create_estimate, create_item
from tests.support.schedule import create_crew, create_job


@pytest.fixture
def stockroom(admin):
    stockroom = Stockroom(admin, lowStockQty=4)
    stockroom.receive_stock(10)
    return stockroom


@pytest.fixture
def job(company):
    crew = create_crew(company.admin, memberIds=[company.crew.user_id])
    return create_job(company.admin, crewId=crew["id"])


def test_transfer_moves_stock_between_locations(stockroom):
    stockroom.transfer_stock(4)

    assert stockroom.get_quantities() == (6, 4)


def test_transfer_above_stock_is_refused_and_changes_nothing(stockroom):
    response = stockroom.transfer_stock(12)

    assert response.json()["fields"] == {"qty": "Not enough stock. Warehouse has 10."}
    assert stockroom.get_quantities() == (10, 0)


def test_transfer_to_its_own_source_is_refused(stockroom):
    response = stockroom.transfer_stock(1, to_id=stockroom.warehouse_id)

    assert list(response.json()["fields"]) == ["toLocationId"]


@pytest.mark.parametrize("qty", [0, -1, 1.5, True, 10**30])
def test_transfer_rejects_invalid_quantity(stockroom, qty):
    assert list(stockroom.transfer_stock(qty).json()["fields"]) == ["qty"]


def test_transfer_rejects_location_of_another_company(stockroom, other_company):
    response = stockroom.transfer_stock(1, to_id=Stockroom(other_company.admin).truck_id)

    assert list(response.json()["fields"]) == ["toLocationId"]


def test_retried_transfer_is_recorded_once(stockroom):
    headers = {"Idempotency-Key": str(uuid4())}

    stockroom.transfer_stock(3, headers=headers)
    stockroom.transfer_stock(3, headers=headers)

    assert stockroom.get_quantities() == (7, 3)


@pytest.mark.parametrize("counted_qty", [0, 10, 13])
def test_count_sets_the_stock(stockroom, counted_qty):
    stockroom.count_stock(counted_qty)

    assert stockroom.get_quantities() == (counted_qty, 0)


def test_usage_within_stock_needs_no_review(company, stockroom, job):
    usage = stockroom.log_usage(3, job, company.crew).json()

    assert not usage["needsReview"]
    assert stockroom.get_quantities() == (7, 0)


def test_usage_shortfall_takes_stock_to_zero_and_goes_to_review(company, stockroom, job):
    usage = stockroom.log_usage(13, job, company.crew).json()

    assert (usage["qty"], usage["shortfallQty"]) == (10, 3)
    assert stockroom.get_quantities() == (0, 0)
    assert company.admin.get("/dashboard")["usageReviewCount"] == 1


def test_reviewed_usage_leaves_the_review_list(admin, stockroom, job):
    usage = stockroom.log_usage(13, job).json()

    admin.post(f"/inventory/movements/{usage['id']}/review")

    assert admin.list("/inventory/movements", needsReview=True) == []


def test_replayed_usage_is_recorded_once(company, stockroom, job):
    usage_id = str(uuid4())

    responses = [stockroom.log_usage(3, job, company.crew, id=usage_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert stockroom.get_quantities() == (7, 0)


def test_usage_keeps_the_device_time(stockroom, job):
    usage = stockroom.log_usage(1, job, recordedAt="2025-11-03T15:00:00Z").json()

    assert usage["at"] == "2025-11-03T15:00:00Z"


def test_usage_on_a_reassigned_job_is_kept_and_flagged(company, stockroom, job):
    company.admin.patch(f"/jobs/{job['id']}", {"crewId": None})

    usage = stockroom.log_usage(3, job, company.crew).json()

    assert (usage["qty"], usage["isJobChanged"], usage["needsReview"]) == (3, True, True)


def test_crew_stock_has_the_usages_of_scheduled_jobs_only(company, stockroom):
    scheduled_usage = stockroom.log_usage(1, create_assigned_job(company)).json()
    stockroom.log_usage(1, create_job(company.admin))

    usages = company.crew.get("/inventory/crew-stock")["usages"]

    assert [usage["id"] for usage in usages] == [scheduled_usage["id"]]


def test_history_hides_unassigned_jobs_from_crew(company, stockroom):
    stockroom.log_usage(1, create_job(company.admin))

    assert company.crew.list("/inventory/movements")[0]["job"] is None


@pytest.mark.parametrize(("on_hand", "expected_count"), [(5, 0), (4, 1)])
def test_item_is_low_at_its_threshold(admin, stockroom, on_hand, expected_count):
    stockroom.count_stock(on_hand)

    assert stockroom.get_item()["isLow"] == bool(expected_count)
    assert len(admin.list("/inventory/items", lowStock=True)) == expected_count
    assert admin.get("/dashboard")["lowStockCount"] == expected_count


def test_items_are_found_by_sku(admin, stockroom):
    admin.post("/inventory/items", {"name": "Clips"})

    items = admin.list("/inventory/items", search="c9-ww")

    assert [item["id"] for item in items] == [stockroom.item_id]


def test_duplicate_sku_is_refused(admin, stockroom):
    response = admin.send("POST", "/inventory/items", {"name": "Clips", "sku": "c9-ww"})

    assert response.json()["fields"] == {"sku": "C9 bulbs already has this SKU"}


def test_location_with_stock_cannot_be_archived(admin, stockroom):
    assert admin.send("DELETE", f"/inventory/locations/{stockroom.warehouse_id}").status_code == 409


def test_archiving_an_item_unlinks_its_products(admin, stockroom):
    admin.post("/products", {"name": "C9", "unitPrice": 1, "inventoryItemId": stockroom.item_id})
    stockroom.count_stock(0)

    admin.delete(f"/inventory/items/{stockroom.item_id}")

    assert {product["inventoryItemId"] for product in admin.list("/products")} == {None}


def test_client_with_logged_materials_cannot_be_deleted(admin, stockroom, job):
    stockroom.log_usage(1, job)

    assert admin.send("DELETE", f"/clients/{job['clientId']}").status_code == 409


def test_demand_sums_included_lines_of_approved_estimates(company, stockroom):
    line = create_item(qty=12.5, inventoryItemId=stockroom.item_id)
    create_approved_estimate(company, items=[line, line | {"optional": True}])
    create_estimate(company.admin, items=[line])

    [demand] = company.admin.list("/inventory/demand")

    assert (demand["neededQty"], demand["onHand"], demand["missingQty"]) == (13, 10, 3)


def test_demand_subtracts_what_the_job_used(company, stockroom):
    line = create_item(qty=8, inventoryItemId=stockroom.item_id)
    estimate = create_approved_estimate(company, items=[line])

    stockroom.log_usage(5, estimate["jobs"][0])

    assert company.admin.list("/inventory/demand")[0]["neededQty"] == 3


@pytest.mark.parametrize("path", ["items", "movements", "demand"])
def test_query_count_does_not_grow_with_rows(company, stockroom, path):
    def add_used_item():
        item_id = company.admin.post("/inventory/items", {"name": "Clips"})["id"]
        estimate = create_approved_estimate(company, items=[create_item(inventoryItemId=item_id)])
        stockroom.log_usage(1, estimate["jobs"][0], itemId=item_id)

    add_used_item()
    expected_count = count_queries(company, f"/inventory/{path}")
    add_used_item()

    assert count_queries(company, f"/inventory/{path}") == expected_count
