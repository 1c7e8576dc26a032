"""What the open installs of approved estimates still need, against what is on hand."""

import math
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload, load_only

from eavelight.catalog.models import InventoryItem
from eavelight.clients.models import Client
from eavelight.documents.schemas import LineItem
from eavelight.estimates.models import IS_SIGNED, Estimate
from eavelight.inventory.items import ON_HAND
from eavelight.inventory.models import Movement
from eavelight.inventory.schemas import ItemDemandOut, JobDemandOut, MovementJobOut
from eavelight.jobs.models import OPEN_STATUSES, Job, JobType


def sum_linked_quantities(lines: Sequence[LineItem]) -> dict[UUID, int]:
    """Return the included lines' quantity by inventory item id, rounded up to whole units."""
    quantities: dict[UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        if line.inventory_item_id and line.is_included:
            quantities[line.inventory_item_id] += line.qty
    return {item_id: math.ceil(qty) for item_id, qty in quantities.items()}


def list_open_installs(session: Session) -> list[tuple[Job, Estimate]]:
    """Return each approved estimate that has an open install, with its earliest one."""
    statement = (
        select(Job, Estimate)
        .join(Estimate, Estimate.opportunity_id == Job.opportunity_id)
        .where(
            Job.type == JobType.INSTALL,
            Job.status.in_(OPEN_STATUSES),
            IS_SIGNED,
        )
        .options(
            load_only(Job.start),
            load_only(Estimate.opportunity_id, Estimate.items),
            joinedload(Job.client).load_only(Client.name),
        )
        .order_by(Job.sort_time, Job.created_at)
    )
    installs_by_estimate_id: dict[UUID, tuple[Job, Estimate]] = {}
    for job, estimate in session.execute(statement):
        installs_by_estimate_id.setdefault(estimate.id, (job, estimate))
    return list(installs_by_estimate_id.values())


def sum_usage(session: Session, opportunity_ids: list[UUID]) -> dict[tuple[UUID | None, UUID], int]:
    """Return the logged quantity by opportunity id and item id."""
    statement = (
        select(
            Job.opportunity_id, Movement.item_id, func.sum(Movement.qty + Movement.shortfall_qty)
        )
        .join(Movement.job)
        .where(Job.opportunity_id.in_(opportunity_ids))
        .group_by(Job.opportunity_id, Movement.item_id)
    )
    rows = session.execute(statement)
    return {(opportunity_id, item_id): int(qty) for opportunity_id, item_id, qty in rows}


def group_job_demand_by_item(session: Session) -> dict[UUID, list[JobDemandOut]]:
    installs = list_open_installs(session)
    used_quantities = sum_usage(session, [estimate.opportunity_id for _, estimate in installs])
    jobs_by_item_id = defaultdict(list)
    for job, estimate in installs:
        for item_id, sold_qty in sum_linked_quantities(estimate.get_line_items()).items():
            qty = sold_qty - used_quantities.get((estimate.opportunity_id, item_id), 0)
            if qty > 0:
                demand = JobDemandOut(job=MovementJobOut.model_validate(job), qty=qty)
                jobs_by_item_id[item_id].append(demand)
    return jobs_by_item_id


def describe_demand(item: InventoryItem, on_hand: int, jobs: list[JobDemandOut]) -> ItemDemandOut:
    needed_qty = sum(job.qty for job in jobs)
    return ItemDemandOut(
        id=item.id,
        name=item.name,
        sku=item.sku,
        unit=item.unit,
        needed_qty=needed_qty,
        on_hand=on_hand,
        missing_qty=max(needed_qty - on_hand, 0),
        jobs=jobs,
    )


def calculate_demand(session: Session) -> list[ItemDemandOut]:
    """Return the needed items by name, those with too little on hand first."""
    jobs_by_item_id = group_job_demand_by_item(session)
    statement = (
        select(InventoryItem, ON_HAND)
        .where(InventoryItem.id.in_(jobs_by_item_id), ~InventoryItem.archived)
        .order_by(InventoryItem.search_text)
    )
    demands = [
        describe_demand(item, int(on_hand), jobs_by_item_id[item.id])
        for item, on_hand in session.execute(statement)
    ]
    return sorted(demands, key=lambda demand: demand.missing_qty == 0)
