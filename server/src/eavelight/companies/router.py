from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from eavelight.accounts.access import Admin, Office
from eavelight.companies import service
from eavelight.companies.models import Company
from eavelight.companies.schemas import CompanyOut, CompanyUpdate, TimeZonesOut
from eavelight.core.errors import NotFoundError
from eavelight.core.runtime import ReservedRuntime
from eavelight.media.models import Media
from eavelight.media.service import read_media_file
from eavelight.media.urls import MediaSize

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


@router.get("/logos/{key}", response_class=Response)
def get_company_logo(runtime: ReservedRuntime, key: UUID) -> Response:
    """Serve a company's current logo to anyone, since emails outlive signed URLs."""
    with runtime.begin(company_id=None) as session:
        logo = session.scalar(
            select(Media).join(Company, Company.logo_id == Media.id).where(Media.id == key)
        )
    if logo is None:
        raise NotFoundError("Logo not found")
    return Response(
        read_media_file(runtime.adapters.media_storage, key, MediaSize.THUMBNAIL),
        media_type=logo.content_type,
        headers={"Cache-Control": "public, max-age=86400", "X-Content-Type-Options": "nosniff"},
    )
