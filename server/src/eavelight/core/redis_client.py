import logging

from redis import Redis, RedisError

from eavelight.core.events import EventBatch
from eavelight.core.settings import RedisSettings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 2


def create_redis(settings: RedisSettings) -> Redis:
    return Redis.from_url(
        settings.redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
    )


def publish_events(redis: Redis, settings: RedisSettings, batch: EventBatch) -> None:
    try:
        redis.publish(settings.events_channel, batch.model_dump_json())
    except RedisError:
        # The transaction has committed, and apps refetch when their sockets reconnect.
        logger.exception("Failed to publish events for company_id=%s", batch.company_id)
