"""What a device stores so that its user can log materials offline."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.catalog.models import InventoryItem
from eavelight.fieldwork.queries import list_crew_jobs
from eavelight.inventory.history import describe_movement, select_movements
from eavelight.inventory.items import describe_items
from eavelight.inventory.models import Location, Movement
from eavelight.inventory.schemas import CrewStockOut


def build_crew_stock(session: Session, user: User) -> CrewStockOut:
    job_ids = [item.job.id for item in list_crew_jobs(session, user)]
    items = select(InventoryItem).filter_by(archived=False).order_by(InventoryItem.search_text)
    locations = select(Location).filter_by(archived=False).order_by(Location.created_at)
    usages = select_movements().where(Movement.job_id.in_(job_ids)).order_by(Movement.at)
    return CrewStockOut.model_validate(
        {
            "items": describe_items(session, session.scalars(items).all()),
            "locations": session.scalars(locations).all(),
            "usages": [describe_movement(usage, user) for usage in session.scalars(usages)],
        }
    )
