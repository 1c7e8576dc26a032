"""The designs that a client may read: those sent to them, alone or in a proposal."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session, aliased

from eavelight.accounts.access import ClientContext
from eavelight.clients.models import Property
from eavelight.companies.service import get_company
from eavelight.core.records import create_not_found_error
from eavelight.designs.models import Design
from eavelight.designs.service import approve_design
from eavelight.designs.sharing import lock_design_with_render
from eavelight.estimates.models import Estimate, EstimateDesign
from eavelight.notifications.models import NotificationKind
from eavelight.notifications.service import NotificationContent, list_office_user_ids, notify_users
from eavelight.portal.schemas import PortalDesignContentOut, PortalDesignOut
from eavelight.portal.service import select_estimates


def select_designs(context: ClientContext) -> Select[Design]:
    estimate_ids = select_estimates(context).with_only_columns(Estimate.id)
    is_in_proposal = Design.id.in_(
        select(EstimateDesign.design_id).where(EstimateDesign.estimate_id.in_(estimate_ids))
    )
    is_sent = Design.id == context.link.design_id if context.link else Design.sent_at.is_not(None)
    property_ids = select(Property.id).filter_by(client_id=context.client_id)
    return select(Design).where(Design.property_id.in_(property_ids), is_sent | is_in_proposal)


def select_awaiting_designs(context: ClientContext) -> Select[Design]:
    """Approving one of a property's designs also settles the others that were sent before."""
    sibling = aliased(Design)
    is_settled = exists().where(
        sibling.property_id == Design.property_id, sibling.approved_at > Design.sent_at
    )
    return (
        select_designs(context)
        .where(Design.sent_at.is_not(None), Design.approved_at.is_(None), ~is_settled)
        .order_by(Design.sent_at.desc())
    )


def select_approved_designs(context: ClientContext) -> Select[Design]:
    statement = select_designs(context).where(Design.approved_at.is_not(None))
    return statement.order_by(Design.approved_at.desc())


def get_design(context: ClientContext, design_id: UUID) -> Design:
    design = context.session.scalar(select_designs(context).where(Design.id == design_id))
    if design is None:
        raise create_not_found_error(Design)
    return design


def approve_client_design(context: ClientContext, design_id: UUID, render_id: UUID) -> Design:
    """Approve the design and notify the office. Approving it again changes nothing."""
    session = context.session
    design = lock_design_with_render(session, get_design(context, design_id).id, render_id)
    if design.approved_at is not None:
        return design
    content = NotificationContent(
        NotificationKind.DESIGN_APPROVED,
        title=f"{design.property.client.name} approved a design",
        body=design.property.address,
        client_id=context.client_id,
        record_id=context.client_id,
    )
    notify_users(session, list_office_user_ids(session), content, email=True)
    return approve_design(session, design.id)


def describe_design(session: Session, design: Design) -> PortalDesignOut:
    content = PortalDesignContentOut.model_validate(design)
    return PortalDesignOut.model_validate({**dict(content), "company": get_company(session)})
