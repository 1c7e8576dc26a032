from uuid import UUID

from fastapi import APIRouter, Response

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.designs.models import Render
from eavelight.designs.photo_tasks import start_render
from eavelight.designs.schemas import RenderCreate, RenderOut

router = APIRouter(tags=["renders"])


@router.post("/designs/generate", status_code=202)
def generate_design(
    context: Office, body: RenderCreate, idempotency: Idempotency, response: Response
) -> RenderOut:
    """Start rendering a mockup. With nothing to light, the suggested rooflines are lit."""
    session = context.session
    render = idempotency.create_once(session, Render, lambda: start_render(session, body))
    response.headers["Location"] = f"/renders/{render.id}"
    return RenderOut.model_validate(render)


@router.get("/renders/{id}")
def get_render(context: Office, id: UUID) -> RenderOut:
    return RenderOut.model_validate(get_record(context.session, Render, id))
