"""Production worker entry point: `celery -A eavelight.worker worker`."""

from dataclasses import replace

from eavelight.adapters.opencv_renderer import OpenCvRenderer
from eavelight.adapters.production import create_production_adapters
from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.core.settings import Settings
from eavelight.tasks import create_worker

settings = Settings()
adapters = replace(
    create_production_adapters(settings), renderer=OpenCvRenderer(), route_solver=PyVrpSolver()
)
celery = create_worker(settings, adapters)
