"""Production API entry point: `uvicorn eavelight.main:app`."""

from eavelight.adapters.production import create_production_adapters
from eavelight.app import create_app
from eavelight.core.logs import configure_logging
from eavelight.core.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, create_production_adapters(settings))
