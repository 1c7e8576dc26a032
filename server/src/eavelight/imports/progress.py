"""Progress is kept in Redis, because the transaction that makes it is not yet visible."""

import logging
from datetime import timedelta

from redis import RedisError

from eavelight.core.runtime import Runtime
from eavelight.imports.models import ClientImport

logger = logging.getLogger(__name__)

PROGRESS_LIFETIME = timedelta(minutes=10)


def get_progress_key(runtime: Runtime, client_import: ClientImport) -> str:
    # queued_at makes each step, and each retry, start from 0.
    run = f"{client_import.id}:{client_import.queued_at.timestamp()}"
    return f"{runtime.settings.redis_prefix}import-progress:{run}"


def write_progress(runtime: Runtime, client_import: ClientImport, fraction: float) -> None:
    try:
        runtime.redis.set(get_progress_key(runtime, client_import), fraction, ex=PROGRESS_LIFETIME)
    except RedisError:
        logger.exception("Failed to write the progress of import_id=%s", client_import.id)


def read_progress(runtime: Runtime, client_import: ClientImport) -> float:
    return float(runtime.redis.get(get_progress_key(runtime, client_import)) or 0)
