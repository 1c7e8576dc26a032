from sqlalchemy.orm import Session

from eavelight.companies.lighting import LightingDefaults
from eavelight.companies.models import Company
from eavelight.companies.schemas import CompanyUpdate, get_time_zone_names
from eavelight.core.database import get_company_id
from eavelight.core.records import apply_changes, get_record, lock_record, reload_record
from eavelight.media.service import attach_media, get_photo

# The other areas of the time zone database, such as US and Etc, hold only aliases and offsets.
GEOGRAPHIC_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


def get_company(session: Session) -> Company:
    # The identity map holds weak references; session.info keeps the row for the transaction.
    company = session.info["company"] = get_record(session, Company, get_company_id(session))
    return company


def get_lighting_defaults(session: Session) -> LightingDefaults:
    return LightingDefaults.model_validate(get_company(session).lighting_defaults)


def update_company(session: Session, body: CompanyUpdate) -> Company:
    company = lock_record(session, Company, get_company_id(session))
    changes = body.get_changes("logo_key")
    if "logo_key" in body.model_fields_set:
        changes["logo_id"] = body.logo_key
    if body.logo_key is not None:
        logo = get_photo(session, body.logo_key, field="logoKey")
        attach_media(logo, "company", company.id, client_id=None, field="logoKey")
    if body.lighting_defaults is not None:
        changes["lighting_defaults"] = body.lighting_defaults.model_dump(mode="json")
    apply_changes(company, changes, body.version)
    return reload_record(session, company)


def list_city_time_zones() -> list[str]:
    return sorted(name for name in get_time_zone_names() if name.startswith(GEOGRAPHIC_AREAS))
