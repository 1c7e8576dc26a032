from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import Office
from eavelight.accounts.links import get_link_url, revoke_links
from eavelight.accounts.models import AccessLink
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.documents.schemas import DocumentSend
from eavelight.estimates.models import Estimate
from eavelight.proposals import service
from eavelight.proposals.schemas import ProposalOut, ProposalSentOut

router = APIRouter(prefix="/estimates", tags=["estimates"])


@router.get("/{id}/proposal")
def preview_proposal(context: Office, id: UUID) -> ProposalOut:
    """Return the estimate as its client would see it."""
    return service.get_proposal(context.session, get_record(context.session, Estimate, id))


@router.post("/{id}/send")
def send_proposal(
    context: Office, id: UUID, idempotency: Idempotency, body: DocumentSend | None = None
) -> ProposalSentOut:
    session, settings = context.session, context.runtime.settings
    email = body is None or body.email
    link = idempotency.create_once(
        session, AccessLink, lambda: service.send_proposal(session, settings, id, email)
    )
    return ProposalSentOut(
        proposal_url=get_link_url(settings, link),
        emailed_to=get_record(session, Estimate, id).client.email if email else None,
    )


@router.delete("/{id}/links", status_code=204)
def revoke_proposal_links(context: Office, id: UUID) -> None:
    revoke_links(context.session, estimate_id=get_record(context.session, Estimate, id).id)
