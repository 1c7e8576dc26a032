import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import ASGIApp

from eavelight.accounts.router import router as users_router
from eavelight.assistant.router import router as assistant_router
from eavelight.auth.router import router as auth_router
from eavelight.bins.router import router as bins_router
from eavelight.catalog.router import router as products_router
from eavelight.checkouts.router import router as checkouts_router
from eavelight.clients.property_router import router as properties_router
from eavelight.clients.router import router as clients_router
from eavelight.companies.router import router as company_router
from eavelight.core.body_limit import BodyLimitMiddleware
from eavelight.core.error_handlers import ErrorBody, register_error_handlers
from eavelight.core.ports import Adapters
from eavelight.core.request_log import RequestLogMiddleware
from eavelight.core.runtime import Runtime
from eavelight.core.security_headers import SecurityHeadersMiddleware
from eavelight.core.settings import Settings
from eavelight.dashboard.router import router as dashboard_router
from eavelight.designs.render_router import router as renders_router
from eavelight.designs.roofline_router import router as rooflines_router
from eavelight.designs.router import router as designs_router
from eavelight.downloads.router import router as downloads_router
from eavelight.estimates.design_router import router as estimate_designs_router
from eavelight.estimates.router import router as estimates_router
from eavelight.exports.router import router as exports_router
from eavelight.fieldwork.router import router as fieldwork_router
from eavelight.fieldwork.router import time_entry_router
from eavelight.health.router import router as health_router
from eavelight.imports.file_checks import MAX_FILE_MEGABYTES
from eavelight.imports.router import router as imports_router
from eavelight.installations.router import router as installations_router
from eavelight.inventory.router import router as inventory_router
from eavelight.invoices.router import router as invoices_router
from eavelight.jobs.router import router as jobs_router
from eavelight.measurements.router import router as measurements_router
from eavelight.media.router import MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES
from eavelight.media.router import router as media_router
from eavelight.messages.router import router as messages_router
from eavelight.notifications.router import router as notifications_router
from eavelight.opportunities.router import router as opportunities_router
from eavelight.payments.router import router as payments_router
from eavelight.pdf.router import router as pdf_router
from eavelight.pipeline.router import router as pipeline_router
from eavelight.planning.router import router as season_plans_router
from eavelight.portal.app_link_router import router as app_links_router
from eavelight.portal.design_router import router as portal_designs_router
from eavelight.portal.message_router import router as portal_messages_router
from eavelight.portal.pages import mount_portal
from eavelight.portal.payment_router import router as portal_payments_router
from eavelight.portal.router import router as portal_router
from eavelight.projects.router import router as projects_router
from eavelight.projects.router import type_router as project_types_router
from eavelight.proposals.router import router as proposals_router
from eavelight.realtime.hub import EventHub
from eavelight.realtime.router import router as events_router
from eavelight.renewals.router import router as renewals_router
from eavelight.reports.router import router as reports_router
from eavelight.routing.router import router as routes_router
from eavelight.scheduling.crew_router import router as crews_router
from eavelight.scheduling.router import router as schedule_router
from eavelight.search.router import router as search_router
from eavelight.seasons.router import router as seasons_router
from eavelight.timeline.router import router as timeline_router
from eavelight.timesheets.router import router as timesheets_router

ROUTERS = [
    health_router,
    auth_router,
    company_router,
    users_router,
    media_router,
    downloads_router,
    clients_router,
    properties_router,
    imports_router,
    measurements_router,
    rooflines_router,
    renders_router,
    designs_router,
    products_router,
    project_types_router,
    projects_router,
    opportunities_router,
    pipeline_router,
    jobs_router,
    crews_router,
    fieldwork_router,
    time_entry_router,
    schedule_router,
    routes_router,
    season_plans_router,
    seasons_router,
    renewals_router,
    estimates_router,
    estimate_designs_router,
    proposals_router,
    invoices_router,
    payments_router,
    checkouts_router,
    pdf_router,
    portal_payments_router,
    portal_router,
    messages_router,
    portal_messages_router,
    notifications_router,
    portal_designs_router,
    inventory_router,
    installations_router,
    bins_router,
    exports_router,
    timesheets_router,
    dashboard_router,
    reports_router,
    search_router,
    assistant_router,
    timeline_router,
    events_router,
    app_links_router,
]


class Application(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # add_middleware would put these inside the handler that answers 500, so they would miss it.
        return RequestLogMiddleware(SecurityHeadersMiddleware(super().build_middleware_stack()))


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Without this, each full garbage collection traverses every module, route and schema.
    gc.freeze()
    hub_task = asyncio.create_task(app.state.hub.run())
    yield
    hub_task.cancel()
    await asyncio.wait([hub_task])
    app.state.runtime.close()


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to write the OpenAPI file."""
    app = Application(
        title="Eavelight",
        version=version("eavelight"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, adapters)
    app.state.hub = EventHub(settings.redis_url, settings.events_channel)
    app.add_middleware(
        BodyLimitMiddleware,
        megabytes_by_path={
            "/media": MAX_VIDEO_MEGABYTES,
            "/job-photos": MAX_PHOTO_MEGABYTES,
            "/imports/clients": MAX_FILE_MEGABYTES,
        },
    )
    register_error_handlers(app)
    mount_portal(app, settings.portal_directory)
    return app
