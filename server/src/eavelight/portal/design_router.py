from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import PortalClient
from eavelight.portal.designs import approve_client_design, describe_design, get_design
from eavelight.portal.schemas import DesignApproval, PortalDesignOut

router = APIRouter(prefix="/portal/designs", tags=["portal"])


@router.get("/{id}")
def get_portal_design(context: PortalClient, id: UUID) -> PortalDesignOut:
    return describe_design(context.session, get_design(context, id))


@router.post("/{id}/approve")
def approve_portal_design(context: PortalClient, id: UUID, body: DesignApproval) -> PortalDesignOut:
    """Approve the render that the client saw. If it has been replaced, the answer is 409."""
    return describe_design(context.session, approve_client_design(context, id, body.render_id))
