from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.orm import Session, contains_eager, joinedload

from eavelight.bins.models import BinCondition, BinMovement, BinStatus, StorageBin
from eavelight.bins.numbers import derive_sort_number
from eavelight.bins.schemas import (
    MAX_LABEL_COUNT,
    BinCountsOut,
    BinFilter,
    BinLabelQuery,
    BinSelection,
    StorageBinQuery,
)
from eavelight.clients.models import Client, Property
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.search import match_search

SORT_KEY = (StorageBin.sort_number, StorageBin.id)
MAX_SEARCH_RESULT_COUNT = 10

FILTERS: dict[BinFilter, ColumnElement[bool]] = {
    BinFilter.ALL: true(),
    BinFilter.STORED: StorageBin.status == BinStatus.STORED,
    BinFilter.OUT: StorageBin.status == BinStatus.OUT,
    BinFilter.DAMAGED: StorageBin.condition != BinCondition.GOOD,
}


def select_bins(selection: BinSelection) -> Select[StorageBin]:
    # The prefix lets "bin 12" match, as the screens and labels write it.
    search_text = func.concat_ws(" ", "bin", StorageBin.search_text, Client.search_text)
    statement = (
        select(StorageBin)
        .join(StorageBin.property)
        .join(Property.client)
        .where(FILTERS[selection.filter], match_search(search_text, selection.search))
        .options(contains_eager(StorageBin.property).contains_eager(Property.client))
    )
    if selection.property_id:
        statement = statement.where(StorageBin.property_id == selection.property_id)
    return statement


def list_bins(session: Session, query: StorageBinQuery) -> RecordPage[StorageBin]:
    return paginate(session, select_bins(query), query, SORT_KEY)


def count_bins(session: Session, search: str) -> BinCountsOut:
    counts = [func.count().filter(condition).label(name) for name, condition in FILTERS.items()]
    statement = select_bins(BinSelection(search=search)).with_only_columns(*counts)
    return BinCountsOut.model_validate(session.execute(statement).one())


def list_labelled_bins(session: Session, query: BinLabelQuery) -> Sequence[StorageBin]:
    statement = select_bins(query).order_by(*SORT_KEY)
    if query.bin_id:
        statement = statement.where(StorageBin.id == query.bin_id)
    return session.scalars(statement.offset(query.offset).limit(MAX_LABEL_COUNT)).all()


def find_bins_by_number(session: Session, text: str) -> Sequence[StorageBin]:
    """Return the bins whose number is `text`, with or without the word "bin" before it."""
    sort_number = derive_sort_number(text)
    sort_numbers = {sort_number, sort_number.removeprefix("bin")} - {""}
    statement = (
        select(StorageBin)
        .where(StorageBin.sort_number.in_(sort_numbers))
        .options(joinedload(StorageBin.property).joinedload(Property.client))
        .order_by(*SORT_KEY)
    )
    return session.scalars(statement.limit(MAX_SEARCH_RESULT_COUNT)).all()


def load_property_bins(
    session: Session, property_ids: Collection[UUID]
) -> defaultdict[UUID, list[StorageBin]]:
    statement = select(StorageBin).where(StorageBin.property_id.in_(property_ids))
    bins_by_property_id: defaultdict[UUID, list[StorageBin]] = defaultdict(list)
    for bin_ in session.scalars(statement.order_by(*SORT_KEY)):
        bins_by_property_id[bin_.property_id].append(bin_)
    return bins_by_property_id


def list_movements(session: Session, bin_id: UUID, query: PageQuery) -> RecordPage[BinMovement]:
    statement = select(BinMovement).filter_by(bin_id=bin_id)
    sort_key = [BinMovement.recorded_at, BinMovement.id]
    return paginate(session, statement, query, sort_key, descending=True)
