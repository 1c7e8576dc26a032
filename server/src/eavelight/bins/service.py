from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from eavelight.bins.models import StorageBin
from eavelight.bins.numbers import parse_bin_text


def add_missing_bins(session: Session, bins: Iterable[tuple[UUID, str]]) -> None:
    """Insert a bin for each (property id, text) that does not exist. Publishes no live event."""
    rows = [{"property_id": property_id, **parse_bin_text(text)} for property_id, text in bins]
    if rows:
        session.execute(insert(StorageBin).on_conflict_do_nothing().returning(StorageBin.id), rows)
