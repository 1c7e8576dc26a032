"""Production worker entry point: `celery -A eavelight.worker worker`."""

from eavelight.adapters.production import create_production_adapters
from eavelight.core.settings import Settings
from eavelight.tasks import create_worker

settings = Settings()
celery = create_worker(settings, create_production_adapters(settings))
