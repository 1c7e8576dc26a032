import re
from collections.abc import Sequence
from dataclasses import asdict
from decimal import Decimal
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, or_
from sqlalchemy.orm import Session

from eavelight.clients.models import Client
from eavelight.clients.property_service import check_property_owner
from eavelight.clients.search import match_client_search
from eavelight.companies.service import get_company
from eavelight.core.errors import InvalidFieldError
from eavelight.core.money import MAX_CENTS, format_currency, format_percent
from eavelight.core.records import apply_changes, get_record
from eavelight.documents.models import Document
from eavelight.documents.schemas import DocumentCreate, DocumentQuery, DocumentUpdate, LineItem
from eavelight.documents.totals import calculate_line_total, calculate_totals
from eavelight.projects.models import Project
from eavelight.projects.service import resolve_project

DocumentT = TypeVar("DocumentT", bound=Document)

NUMBER_PATTERN = re.compile(r"#?(\d{1,9})")


def match_document_search(model: type[Document], search: str) -> ColumnElement[bool]:
    matches_client = match_client_search(model.client_id, search)
    if number := NUMBER_PATTERN.fullmatch(search):
        has_number = model.number == int(number[1])
        return has_number if search.startswith("#") else or_(has_number, matches_client)
    return matches_client


def filter_documents(
    statement: Select[Any], model: type[Document], query: DocumentQuery
) -> Select[Any]:
    statement = statement.filter_by(**query.get_filters("client_id", "opportunity_id", "season"))
    if query.search:
        statement = statement.where(match_document_search(model, query.search))
    return statement


def get_project_tax_rate(session: Session, project: Project | None) -> Decimal | None:
    if project and project.project_type and get_company(session).project_numbers_beta:
        return project.project_type.tax_rate
    return None


def get_tax_note(tax_rate: Decimal, project_tax_rate: Decimal | None) -> str | None:
    if project_tax_rate is None or project_tax_rate == tax_rate:
        return None
    return f"Differs from project type rate ({format_percent(project_tax_rate)})"


def set_items(document: Document, items: Sequence[LineItem]) -> None:
    """Store `items` and the totals that follow from them and from the document's rates."""
    if document.discount_pct and document.discount_amount:
        raise InvalidFieldError("discountAmount", "Give a percent or a fixed discount, not both")
    line_totals = [calculate_line_total(item) for item in items]
    if sum(line_totals) > MAX_CENTS:
        message = f"The items add up to more than {format_currency(MAX_CENTS)}"
        raise InvalidFieldError("items", message)
    document.items = [
        {**item.model_dump(mode="json"), "line_total": line_total}
        for item, line_total in zip(items, line_totals, strict=True)
    ]
    totals = calculate_totals(
        items,
        tax_rate=document.tax_rate,
        deposit_pct=document.deposit_pct,
        discount_pct=document.discount_pct,
        discount_amount=document.discount_amount,
    )
    for name, amount in asdict(totals).items():
        setattr(document, name, amount)


def build_document(
    session: Session, model: type[DocumentT], body: DocumentCreate, default_deposit_pct: Decimal
) -> DocumentT:
    """Return a priced document that has no number yet and is not added to the session."""
    get_record(session, Client, body.client_id)
    check_property_owner(session, body.property_id, body.client_id)
    project = resolve_project(session, body.client_id, body.project_id, body.project_type_id)
    project_tax_rate = get_project_tax_rate(session, project)
    tax_rates = (body.tax_rate, project_tax_rate, get_company(session).default_tax_rate)
    tax_rate = next(rate for rate in tax_rates if rate is not None)
    document = model(
        client_id=body.client_id,
        property_id=body.property_id,
        project_id=project.id if project else None,
        tax_rate=tax_rate,
        tax_note=get_tax_note(tax_rate, project_tax_rate),
        deposit_pct=default_deposit_pct if body.deposit_pct is None else body.deposit_pct,
        discount_pct=body.discount_pct or Decimal(0),
        discount_amount=body.discount_amount,
        notes=body.notes,
    )
    set_items(document, body.items)
    return document


def edit_document(session: Session, document: Document, body: DocumentUpdate) -> None:
    """Apply `body` to a locked `document` and price it again."""
    check_property_owner(session, body.property_id, document.client_id)
    changes = body.get_changes("items", "project_type_id", "design_ids")
    project = document.project
    if "project_id" in changes or body.project_type_id:
        project = resolve_project(
            session, document.client_id, body.project_id, body.project_type_id
        )
        changes["project_id"] = project.id if project else None
    # A document keeps its note when only the project type's rate has changed since.
    tax_rate = changes.get("tax_rate", document.tax_rate)
    if tax_rate != document.tax_rate or project is not document.project:
        changes["tax_note"] = get_tax_note(tax_rate, get_project_tax_rate(session, project))
    apply_changes(document, changes, body.version)
    set_items(document, document.get_line_items() if body.items is None else body.items)
