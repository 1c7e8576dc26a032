"""Development API entry point: `uvicorn dev.main:app`."""

from uuid import uuid4

from fastapi import APIRouter
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.card_processor_pages import router as card_processor_router
from dev.console_mailer import ConsoleMailer
from dev.settings import load_dev_settings
from eavelight.app import create_app
from eavelight.companies.schemas import CompanyCreate, TimeZone
from eavelight.core.ports import Mail
from eavelight.core.runtime import ReservedRuntime
from eavelight.core.schemas import Name, Schema
from eavelight.onboarding import create_company

settings = load_dev_settings()
inbox = ConsoleMailer(settings)
router = APIRouter(prefix="/dev", include_in_schema=False)


class EmptyCompanyCreate(Schema):
    name: Name = "Sample Lighting"
    time_zone: TimeZone = "America/Chicago"


@router.post("/companies", status_code=201)
def create_empty_company(runtime: ReservedRuntime, body: EmptyCompanyCreate) -> dict[str, str]:
    company = CompanyCreate(
        name=body.name,
        time_zone=body.time_zone,
        admin_name="Sample Owner",
        admin_email=f"owner-{uuid4().hex[:10]}@demo.example",
    )
    return {"adminEmail": create_company(runtime.engine, company).email}


@router.get("/mail")
def list_mail(to: str) -> dict[str, list[Mail]]:
    return {"items": inbox.list_mail(to.strip().lower())}


app = create_app(settings, create_dev_adapters(settings))
app.include_router(router)
app.include_router(card_processor_router)
# The preview runs on another port.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Location"],
)
