"""Creates and migrates the development database, and loads the demo company once."""

import shutil
import sys

import typer
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.adapters import create_dev_adapters
from dev.database import drop_database, prepare_database
from dev.demo.company import DEMO_LOGINS, is_demo_loaded, load_demo_company
from dev.settings import load_dev_settings
from eavelight.core.runtime import Runtime
from eavelight.core.settings import Settings


def prepare_redis(settings: Settings, reset: bool) -> None:
    redis = Redis.from_url(settings.redis_url, socket_connect_timeout=2)
    try:
        redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot use Redis. Start it, or set REDIS_URL in .env.\n{error}")
    if reset:
        for key in redis.scan_iter(f"{settings.redis_prefix}*"):
            redis.delete(key)


def prepare_postgresql(settings: Settings, reset: bool) -> None:
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        prepare_database(settings.database_url)
    except DBAPIError as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. Start it, or set "
            "DATABASE_URL in .env. Its user needs CREATEDB and CREATEROLE.\n"
            + str(error.orig).splitlines()[0]
        )


def prepare(reset: bool = False) -> None:
    settings = load_dev_settings()
    prepare_redis(settings, reset)
    prepare_postgresql(settings, reset)
    runtime = Runtime(settings, create_dev_adapters(settings))
    if not is_demo_loaded(runtime):
        load_demo_company(runtime)
    runtime.close()
    print("Test logins (the sign-in code is printed here when you request it):")
    for role, email in DEMO_LOGINS.items():
        print(f"  {role:<7} {email}")


if __name__ == "__main__":
    typer.run(prepare)
