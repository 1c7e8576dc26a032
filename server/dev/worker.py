"""Development worker entry point: `celery -A dev.worker worker --beat --pool threads`."""

from dataclasses import replace

from dev.adapters import create_dev_adapters
from dev.settings import load_dev_settings
from eavelight.adapters.opencv_renderer import OpenCvRenderer
from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.tasks import create_worker

settings = load_dev_settings()
settings.media_directory.mkdir(parents=True, exist_ok=True)
celery = create_worker(
    settings,
    replace(create_dev_adapters(settings), renderer=OpenCvRenderer(), route_solver=PyVrpSolver()),
)
celery.conf.update(
    beat_schedule_filename=str(settings.media_directory / "celerybeat-schedule"),
    worker_redirect_stdouts=False,
)
