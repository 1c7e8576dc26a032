from uuid import UUID

from fastapi import APIRouter, Response

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.designs.models import RooflineSearch
from eavelight.designs.photo_tasks import start_roofline_search
from eavelight.designs.schemas import RooflineSearchOut, RooflineSnap, RooflineSuggest

router = APIRouter(prefix="/rooflines", tags=["rooflines"])


def accept_search(search: RooflineSearch, response: Response) -> RooflineSearchOut:
    response.headers["Location"] = f"/rooflines/{search.id}"
    return RooflineSearchOut.model_validate(search)


@router.post("/suggest", status_code=202)
def suggest_rooflines(
    context: Office, body: RooflineSuggest, idempotency: Idempotency, response: Response
) -> RooflineSearchOut:
    """Start looking for rooflines. A photo that shows no roof is ready with no lines."""
    session = context.session
    search = idempotency.create_once(
        session, RooflineSearch, lambda: start_roofline_search(session, body.photo_key)
    )
    return accept_search(search, response)


@router.post("/snap", status_code=202)
def snap_roofline(
    context: Office, body: RooflineSnap, idempotency: Idempotency, response: Response
) -> RooflineSearchOut:
    """Start moving a segment onto the edge next to it. With no such edge, it stays as it is."""
    session = context.session
    search = idempotency.create_once(
        session, RooflineSearch, lambda: start_roofline_search(session, body.photo_key, body.points)
    )
    return accept_search(search, response)


@router.get("/{id}")
def get_roofline_search(context: Office, id: UUID) -> RooflineSearchOut:
    return RooflineSearchOut.model_validate(get_record(context.session, RooflineSearch, id))
