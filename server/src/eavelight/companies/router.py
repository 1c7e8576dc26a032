from fastapi import APIRouter

from eavelight.accounts.access import Admin, Office
from eavelight.companies import service
from eavelight.companies.schemas import CompanyOut, CompanyUpdate, TimeZonesOut

router = APIRouter(prefix="/company", tags=["company"])


@router.get("")
def get_company(context: Office) -> CompanyOut:
    return CompanyOut.model_validate(service.get_company(context.session))


@router.patch("")
def update_company(context: Admin, body: CompanyUpdate) -> CompanyOut:
    return CompanyOut.model_validate(service.update_company(context.session, body))


@router.get("/time-zones")
def list_time_zones(context: Office) -> TimeZonesOut:
    return TimeZonesOut(names=service.list_city_time_zones())
