"""Global search. The number of queries does not depend on the number of rows or results."""

import re

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from eavelight.bins.queries import find_bins_by_number
from eavelight.bins.schemas import StorageBinOut
from eavelight.clients.schemas import ClientOut, ClientQuery
from eavelight.clients.service import list_clients
from eavelight.companies.service import get_company
from eavelight.core.search import normalize_text
from eavelight.estimates.schemas import EstimateQuery, EstimateSummaryOut
from eavelight.estimates.service import list_estimates
from eavelight.invoices.queries import list_invoices
from eavelight.invoices.schemas import InvoiceQuery, InvoiceSummaryOut
from eavelight.projects.models import Project
from eavelight.search.schemas import ProjectResultOut, SearchResultsOut

MAX_CLIENT_COUNT = 20

# Matches "12", "#12", "invoice 12" and "EST-12". `prefix` abbreviates a kind of record.
NUMBER_PATTERN = re.compile(r"(?P<prefix>[a-z]*)[ #-]*(?P<number>[0-9]{1,9})")


def find_estimates(session: Session, number: int) -> list[EstimateSummaryOut]:
    return list_estimates(session, EstimateQuery(search=f"#{number}")).items


def find_invoices(session: Session, number: int) -> list[InvoiceSummaryOut]:
    return list_invoices(session, InvoiceQuery(search=f"#{number}")).items


def find_projects(session: Session, number: int) -> list[ProjectResultOut]:
    if not get_company(session).project_numbers_beta:
        return []
    statement = select(Project).filter_by(number=number).options(joinedload(Project.client))
    return [ProjectResultOut.model_validate(project) for project in session.scalars(statement)]


def sort_properties_by_match(client: ClientOut, text: str) -> None:
    """Put the address with the most words of `text` first, which is the one that a row shows."""
    words = normalize_text(text).split()
    client.properties.sort(
        key=lambda property_: sum(word in normalize_text(property_.address) for word in words),
        reverse=True,
    )


def search_records(session: Session, text: str) -> SearchResultsOut:
    results = SearchResultsOut()
    if match := NUMBER_PATTERN.fullmatch(text.lower()):
        prefix, number = match["prefix"], int(match["number"])
        if "estimate".startswith(prefix):
            results.estimates = find_estimates(session, number)
        if "invoice".startswith(prefix):
            results.invoices = find_invoices(session, number)
        if "project".startswith(prefix):
            results.projects = find_projects(session, number)
    if normalize_text(text).strip():
        results.bins = list(map(StorageBinOut.model_validate, find_bins_by_number(session, text)))
        page = list_clients(session, ClientQuery(status="all", search=text, limit=MAX_CLIENT_COUNT))
        results.clients = page.items
        results.has_more_clients = page.next_cursor is not None
        for client in results.clients:
            sort_properties_by_match(client, text)
    return results
