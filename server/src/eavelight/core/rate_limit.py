from datetime import timedelta

from eavelight.core.errors import RateLimitedError
from eavelight.core.runtime import Runtime

WINDOW = timedelta(minutes=15)


def get_counter_key(runtime: Runtime, name: str) -> str:
    return f"{runtime.settings.redis_prefix}rate-limit:{name}"


def enforce_rate_limit(runtime: Runtime, name: str, limit: int) -> None:
    """Count one request under `name` and refuse it once the window holds more than `limit`."""
    key = get_counter_key(runtime, name)
    pipeline = runtime.redis.pipeline()
    pipeline.set(key, 0, ex=WINDOW, nx=True)
    pipeline.incr(key)
    _, request_count = pipeline.execute()
    if request_count > limit:
        raise RateLimitedError("Too many tries. Wait 15 minutes, then try again.")


def reset_rate_limit(runtime: Runtime, name: str) -> None:
    runtime.redis.delete(get_counter_key(runtime, name))
