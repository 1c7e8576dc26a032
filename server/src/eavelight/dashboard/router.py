from fastapi import APIRouter

from eavelight.accounts.access import Office
from eavelight.dashboard import service
from eavelight.dashboard.schemas import DashboardOut

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
def get_dashboard(context: Office) -> DashboardOut:
    return service.get_dashboard(context.session)
