from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.pagination import Page
from eavelight.seasons.board import get_board
from eavelight.seasons.homes import list_homes
from eavelight.seasons.schemas import (
    SeasonBoardOut,
    SeasonBoardQuery,
    SeasonHomeOut,
    SeasonHomeQuery,
)

router = APIRouter(prefix="/seasons", tags=["seasons"])


@router.get("/board")
def get_season_board(
    context: Office, query: Annotated[SeasonBoardQuery, Query()]
) -> SeasonBoardOut:
    return get_board(context.session, query.season)


@router.get("/homes")
def list_season_homes(
    context: Office, query: Annotated[SeasonHomeQuery, Query()]
) -> Page[SeasonHomeOut]:
    """List the homes behind one count of the board, by client name."""
    return list_homes(context.session, query)
