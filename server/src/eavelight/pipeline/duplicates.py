"""Finds the existing clients that a new lead is likely to repeat."""

from sqlalchemy import ColumnElement, false, func, or_, select
from sqlalchemy.orm import Session, selectinload

from eavelight.clients.models import Client
from eavelight.core.search import normalize_phone, normalize_text
from eavelight.opportunities.models import CLOSED_STAGES, Opportunity
from eavelight.pipeline.schemas import DuplicateOut, DuplicateQuery, MatchedField

MAX_DUPLICATE_COUNT = 3
MIN_PHONE_DIGIT_COUNT = 7


def get_street_key(address: str) -> str | None:
    """Return "124 holly" for "124 Holly Ln, Aurora", or None without a house number.

    The key omits the street's last word, because people abbreviate it in different ways.
    """
    words = normalize_text(address).partition(",")[0].split()
    if len(words) < 2 or not words[0][0].isdigit():
        return None
    return " ".join(words[:-1] if len(words) > 2 else words)


def match_words(words: str) -> ColumnElement[bool]:
    return (Client.search_text + " ").contains(f" {words} ", autoescape=True)


def build_conditions(query: DuplicateQuery) -> dict[MatchedField, ColumnElement[bool]]:
    """Return a condition for each usable field of `query`, the most reliable first."""
    conditions: dict[MatchedField, ColumnElement[bool]] = {}
    if len(digits := normalize_phone(query.phone)) >= MIN_PHONE_DIGIT_COUNT:
        conditions["phone"] = match_words(digits)
    if query.email:
        conditions["email"] = func.coalesce(Client.email == query.email.lower(), false())
    if street_key := get_street_key(query.address):
        conditions["address"] = match_words(street_key)
    if query.name:
        conditions["name"] = Client.sort_name == normalize_text(query.name)
    return conditions


def find_duplicates(session: Session, query: DuplicateQuery) -> list[DuplicateOut]:
    conditions = build_conditions(query)
    open_opportunity_id = (
        select(Opportunity.id)
        .where(Opportunity.client_id == Client.id, Opportunity.stage.not_in(CLOSED_STAGES))
        .order_by(Opportunity.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    statement = (
        select(Client, open_opportunity_id, *conditions.values())
        .where(or_(false(), *conditions.values()))
        .order_by(*(condition.desc() for condition in conditions.values()), Client.created_at)
        .limit(MAX_DUPLICATE_COUNT)
        .options(selectinload(Client.properties))
    )
    return [
        DuplicateOut(
            client=client,
            open_opportunity_id=opportunity_id,
            matched_fields=[
                field for field, is_match in zip(conditions, matches, strict=True) if is_match
            ],
        )
        for client, opportunity_id, *matches in session.execute(statement)
    ]
