"""Liveness and readiness probes."""

import logging
from tempfile import TemporaryFile
from uuid import uuid4

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from eavelight.companies.models import Company
from eavelight.core.runtime import ReservedRuntime, Runtime

logger = logging.getLogger(__name__)

router = APIRouter()


def check_database(runtime: Runtime) -> None:
    # A scoped query also needs the schema, the application role and its grants.
    with runtime.begin(company_id=uuid4()) as session:
        session.execute(select(Company.id))


def check_redis(runtime: Runtime) -> None:
    runtime.redis.ping()


def check_media_directory(runtime: Runtime) -> None:
    TemporaryFile(dir=runtime.settings.media_directory).close()


READINESS_CHECKS = {
    "database": check_database,
    "redis": check_redis,
    "media": check_media_directory,
}


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready", include_in_schema=False)
def get_readiness(runtime: ReservedRuntime) -> JSONResponse:
    results = {}
    for name, check in READINESS_CHECKS.items():
        try:
            check(runtime)
            results[name] = "ok"
        except (SQLAlchemyError, RedisError, OSError) as error:
            logger.warning("Readiness check name=%s failed: %s", name, error)
            results[name] = "failed"
    return JSONResponse(results, 503 if "failed" in results.values() else 200)
