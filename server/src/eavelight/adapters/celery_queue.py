import logging
from uuid import UUID

from celery import Celery
from kombu import Queue as BrokerQueue
from kombu.exceptions import OperationalError

from eavelight.core.logs import current_request_id
from eavelight.core.outbox import Queue
from eavelight.core.settings import Settings

logger = logging.getLogger(__name__)

RUN_OUTBOX_TASK = "run_outbox_task"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("eavelight", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": 2,
            "max_retries": 0,
        },
        task_queues=[BrokerQueue(queue.value) for queue in Queue],
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery = create_celery(settings)

    def publish(self, task_id: UUID, queue: Queue) -> None:
        try:
            self.celery.send_task(
                RUN_OUTBOX_TASK,
                args=[str(task_id)],
                queue=queue.value,
                headers={"request_id": current_request_id.get()},
            )
        except OperationalError:
            logger.exception("Failed to publish task_id=%s; the outbox sweep retries it", task_id)
