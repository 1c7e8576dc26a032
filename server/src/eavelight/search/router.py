from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.search import service
from eavelight.search.schemas import SearchQuery, SearchResultsOut

router = APIRouter(prefix="/search", tags=["search"])


@router.get("")
def search_records(context: Office, query: Annotated[SearchQuery, Query()]) -> SearchResultsOut:
    return service.search_records(context.session, query.text)
