"""Finds the existing clients that a new lead is likely to repeat."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, false, func, or_, select, union_all
from sqlalchemy.orm import Session

from eavelight.clients.models import Client
from eavelight.clients.search import select_client_ids
from eavelight.clients.service import CLIENT_PROJECTION
from eavelight.core.search import normalize_phone, normalize_text
from eavelight.opportunities.models import CLOSED_STAGES, Opportunity
from eavelight.pipeline.schemas import DuplicateOut, DuplicateQuery, MatchedField

MAX_DUPLICATE_COUNT = 3
MIN_PHONE_DIGIT_COUNT = 7
MAX_CANDIDATE_COUNT = 200


@dataclass(frozen=True)
class Criterion:
    """`text` finds candidates through the search index, and `condition` is the exact test."""

    text: str
    condition: ColumnElement[bool]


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


def build_criteria(query: DuplicateQuery) -> dict[MatchedField, Criterion]:
    """Return a criterion for each usable field of `query`, the most reliable first."""
    criteria: dict[MatchedField, Criterion] = {}
    if len(digits := normalize_phone(query.phone)) >= MIN_PHONE_DIGIT_COUNT:
        criteria["phone"] = Criterion(digits, match_words(digits))
    if email := query.email.lower():
        has_email = func.coalesce(Client.email == email, false())
        criteria["email"] = Criterion(normalize_text(email), has_email)
    if street_key := get_street_key(query.address):
        criteria["address"] = Criterion(f" {street_key}", match_words(street_key))
    if name := normalize_text(query.name):
        criteria["name"] = Criterion(name, Client.sort_name == name)
    return criteria


def find_duplicates(session: Session, query: DuplicateQuery) -> list[DuplicateOut]:
    criteria = build_criteria(query)
    if not criteria:
        return []
    conditions = [criterion.condition for criterion in criteria.values()]
    candidate_ids = union_all(
        *(
            select_client_ids([criterion.text], MAX_CANDIDATE_COUNT)
            for criterion in criteria.values()
        )
    )
    open_opportunity_id = (
        select(Opportunity.id)
        .where(Opportunity.client_id == Client.id, Opportunity.stage.not_in(CLOSED_STAGES))
        .order_by(Opportunity.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    statement = (
        CLIENT_PROJECTION.statement.add_columns(open_opportunity_id, *conditions)
        .where(Client.id.in_(candidate_ids), or_(*conditions))
        .order_by(*(condition.desc() for condition in conditions), Client.created_at)
        .limit(MAX_DUPLICATE_COUNT)
    )
    return [
        DuplicateOut(
            client=client,
            open_opportunity_id=opportunity_id,
            matched_fields=[
                field for field, is_match in zip(criteria, matches, strict=True) if is_match
            ],
        )
        for client, opportunity_id, *matches in session.execute(statement)
    ]
