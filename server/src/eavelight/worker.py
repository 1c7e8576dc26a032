"""Production worker entry point: `celery -A eavelight.worker worker`."""

from dataclasses import replace
from typing import Any

from celery import Task, signals

from eavelight.adapters.opencv_renderer import OpenCvRenderer
from eavelight.adapters.production import create_production_adapters
from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.core.logs import configure_logging, current_request_id
from eavelight.core.settings import Settings
from eavelight.tasks import create_worker

settings = Settings()
adapters = replace(
    create_production_adapters(settings), renderer=OpenCvRenderer(), route_solver=PyVrpSolver()
)
celery = create_worker(settings, adapters)


@signals.setup_logging.connect
def replace_celery_logging(**signal_arguments: object) -> None:
    configure_logging(settings.log_level)


@signals.task_prerun.connect
def restore_request_id(task: "Task[Any, Any]", **signal_arguments: object) -> None:
    """Log a task under the id of the request that published it."""
    current_request_id.set(task.request.get("request_id"))
