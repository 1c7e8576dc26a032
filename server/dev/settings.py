import os
from pathlib import Path

from sqlalchemy import make_url

from eavelight.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://localhost:5432/eavelight_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def load_dev_settings() -> Settings:
    """Return the environment's settings, with local defaults for those that production needs."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        public_url=os.environ.get("PUBLIC_URL") or "http://127.0.0.1:8000",
        secret_key="development-only-secret-key-that-protects-nothing",
        media_directory=SERVER_DIRECTORY / "var" / "media" / str(make_url(database_url).database),
        portal_directory=os.environ.get("PORTAL_DIRECTORY")
        or SERVER_DIRECTORY.parent / "build" / "portal",
        sign_in_requests_per_ip=1_000_000,
    )
