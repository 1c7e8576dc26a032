"""Stock equals the sum of its ledger and is never negative, in any order of movements."""

from collections import Counter
from queue import SimpleQueue

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, update
from sqlalchemy.exc import ProgrammingError

from eavelight.inventory.models import Movement
from tests.support.api import run_concurrently
from tests.support.company import SampleCompany
from tests.support.inventory import Stockroom
from tests.support.schedule import create_job

# kind, index of the location, quantity
MOVEMENTS = st.tuples(
    st.sampled_from(["receipt", "transfer", "usage", "adjustment"]),
    st.integers(0, 1),
    st.integers(1, 20),
)


def sum_ledger(stockroom):
    quantities = Counter()
    for movement in stockroom.list_movements():
        quantities[movement["fromLocationId"]] -= movement["qty"]
        quantities[movement["toLocationId"]] += movement["qty"]
    return quantities[stockroom.warehouse_id], quantities[stockroom.truck_id]


def send_movement(stockroom, job, kind, location_index, qty):
    location_ids = [stockroom.warehouse_id, stockroom.truck_id]
    location_id = location_ids[location_index]
    match kind:
        case "receipt":
            return stockroom.receive_stock(qty, location_id)
        case "transfer":
            return stockroom.transfer_stock(qty, location_id, location_ids[1 - location_index])
        case "usage":
            return stockroom.log_usage(qty, job, locationId=location_id)
    return stockroom.count_stock(qty, location_id)


@settings(max_examples=12, suppress_health_check=[HealthCheck.too_slow])
@given(movements=st.lists(MOVEMENTS, min_size=6, max_size=12))
def test_stock_equals_its_ledger_and_is_never_negative(http, runtime, movements):
    admin = SampleCompany(http, runtime).admin
    stockroom, job = Stockroom(admin), create_job(admin)

    for movement in movements:
        response = send_movement(stockroom, job, *movement)

        assert response.is_success or response.json()["code"] == "insufficient_stock"
        assert min(stockroom.get_quantities()) >= 0
    assert stockroom.get_quantities() == sum_ledger(stockroom)


def test_simultaneous_opposite_transfers_neither_deadlock_nor_overdraw(admin):
    stockroom = Stockroom(admin)
    location_ids = (stockroom.warehouse_id, stockroom.truck_id)
    for location_id in location_ids:
        stockroom.receive_stock(10, location_id)
    directions = SimpleQueue()
    for direction in [location_ids, location_ids[::-1]] * 8:
        directions.put(direction)

    responses = run_concurrently(16, lambda: stockroom.transfer_stock(7, *directions.get()))

    quantities = stockroom.get_quantities()
    assert {response.status_code for response in responses} <= {201, 422}
    assert sorted(quantities) in ([10, 10], [3, 17])
    assert quantities == sum_ledger(stockroom)


def test_simultaneous_transfers_take_the_stock_once(admin):
    stockroom = Stockroom(admin)
    stockroom.receive_stock(10)

    responses = run_concurrently(8, lambda: stockroom.transfer_stock(3))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [422] * 5
    assert stockroom.get_quantities() == (1, 9)


@pytest.mark.parametrize("statement", [update(Movement).values(qty=1), delete(Movement)])
def test_application_role_cannot_rewrite_the_ledger(company, runtime, statement):
    with (
        pytest.raises(ProgrammingError, match="permission denied"),
        runtime.begin(company.id) as session,
    ):
        session.execute(statement)
