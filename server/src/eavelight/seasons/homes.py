"""How far each home has come in a season. The board's counts and lists share this one query."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Subquery,
    Text,
    and_,
    case,
    cast,
    func,
    literal,
    not_,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Bundle, Session

from eavelight.clients.models import Client, Property
from eavelight.core.pagination import Page, paginate
from eavelight.core.search import match_search
from eavelight.estimates.models import AWAITING_STATUSES, Estimate, EstimateStatus
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import IS_UNPAID, UNPAID_BALANCE
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.seasons.previous_homes import build_home_id
from eavelight.seasons.schemas import HomeStage, SeasonHomeOut, SeasonHomeQuery

FURTHEST_STAGES_FIRST = (
    HomeStage.TAKEN_DOWN,
    HomeStage.STILL_UP,
    HomeStage.INSTALLED,
    HomeStage.SCHEDULED,
    HomeStage.SIGNED,
    HomeStage.AWAITING,
    HomeStage.DECLINED,
)


def select_season_records(season: int) -> Subquery:
    """Select the season's proposals, jobs and unpaid invoices. A job's `kind` is its type."""
    no_start = cast(null(), DateTime(timezone=True))
    proposals = select(
        *(Estimate.id, Estimate.client_id, Estimate.property_id, Estimate.created_at),
        literal("proposal").label("kind"),
        cast(Estimate.status, Text).label("status"),
        Estimate.total.label("amount"),
        no_start.label("start"),
    ).where(
        Estimate.season == season,
        Estimate.status != EstimateStatus.DRAFT,
        Estimate.superseded_by_estimate_id.is_(None),
    )
    jobs = select(
        *(Job.id, Job.client_id, Job.property_id, Job.created_at),
        *(Job.type, Job.status, literal(0), Job.start),
    ).where(
        Job.season == season,
        or_(Job.status != JobStatus.CANCELLED, Job.opportunity_id.is_not(None)),
    )
    invoices = select(
        *(Invoice.id, Invoice.client_id, Invoice.property_id, Invoice.created_at),
        *(literal("invoice"), Invoice.status, UNPAID_BALANCE, no_start),
    ).where(Invoice.season == season, IS_UNPAID)
    return union_all(proposals, jobs, invoices).subquery()


def select_homes(season: int) -> Subquery:
    """Select one row a home: the columns of SeasonHomeOut, and a boolean for each HomeStage."""
    record = select_season_records(season).c
    is_proposal, is_invoice = record.kind == "proposal", record.kind == "invoice"
    is_signed = and_(is_proposal, record.status == EstimateStatus.APPROVED)
    is_awaiting = and_(is_proposal, record.status.in_(AWAITING_STATUSES))
    is_install = and_(record.kind == JobType.INSTALL, record.status != JobStatus.CANCELLED)
    is_takedown = and_(record.kind == JobType.TAKEDOWN, record.status != JobStatus.CANCELLED)
    is_done = record.status == JobStatus.DONE

    def select_first(column: ColumnElement[Any], condition: ColumnElement[bool]) -> Any:
        """Prefer a signed or awaiting proposal, then an open job, then the newest record."""
        ordering = (is_signed.desc(), is_awaiting.desc(), is_done, record.created_at.desc())
        return func.array_agg(aggregate_order_by(column, *ordering)).filter(condition)[1]

    has_signed, has_awaiting = func.bool_or(is_signed), func.bool_or(is_awaiting)
    is_installed = func.bool_or(and_(is_install, is_done))
    is_permanent = and_(has_signed, not_(func.bool_or(record.kind == JobType.TAKEDOWN)))
    is_taken_down = func.coalesce(func.bool_and(is_done).filter(is_takedown), False)
    stages = {
        HomeStage.OFFERED: func.bool_or(is_proposal),
        HomeStage.AWAITING: and_(has_awaiting, not_(has_signed)),
        HomeStage.DECLINED: and_(func.bool_or(is_proposal), not_(or_(has_signed, has_awaiting))),
        HomeStage.SIGNED: has_signed,
        HomeStage.SCHEDULED: func.bool_or(and_(is_install, record.start.is_not(None))),
        HomeStage.INSTALLED: is_installed,
        HomeStage.STILL_UP: and_(is_installed, not_(or_(is_permanent, is_taken_down))),
        HomeStage.TAKEN_DOWN: is_taken_down,
        HomeStage.UNPAID: func.bool_or(is_invoice),
    }
    signed_total = func.sum(record.amount).filter(is_signed)
    return (
        select(
            build_home_id(record.property_id, record.client_id).label("id"),
            record.client_id,
            record.property_id,
            *(condition.label(stage) for stage, condition in stages.items()),
            case(*((stages[stage], stage.value) for stage in FURTHEST_STAGES_FIRST)).label("stage"),
            func.coalesce(signed_total, select_first(record.amount, is_proposal), 0).label("total"),
            func.coalesce(func.sum(record.amount).filter(is_invoice), 0).label("balance"),
            select_first(record.id, is_proposal).label("estimate_id"),
            select_first(record.id, is_invoice).label("invoice_id"),
            select_first(record.id, is_install).label("install_id"),
            select_first(record.start, is_install).label("install_start"),
            select_first(record.id, is_takedown).label("takedown_id"),
            select_first(record.start, is_takedown).label("takedown_start"),
        )
        .group_by(record.client_id, record.property_id)
        .subquery()
    )


def list_homes(session: Session, query: SeasonHomeQuery) -> Page[SeasonHomeOut]:
    """Page by stage alone, then compute the costlier columns for that page's clients only."""
    homes = select_homes(query.season)
    statement = (
        select(Bundle[Any]("key", homes.c.id, homes.c.client_id, Client.sort_name))
        .join_from(homes, Client, Client.id == homes.c.client_id)
        .where(homes.c[query.stage], match_search(Client.search_text, query.search))
    )
    page = paginate(session, statement, query, [Client.sort_name, homes.c.id.label("id")])
    rows = session.execute(
        select(homes, Client, Property)
        .join_from(homes, Client, Client.id == homes.c.client_id)
        .outerjoin(Property, Property.id == homes.c.property_id)
        .where(
            homes.c.client_id.in_([key.client_id for key in page.items]),
            homes.c.id.in_([key.id for key in page.items]),
        )
        .order_by(Client.sort_name, homes.c.id)
    )
    items = [row._asdict() | {"client": row.Client, "property": row.Property} for row in rows]
    return Page[SeasonHomeOut].model_validate({"items": items, "next_cursor": page.next_cursor})
