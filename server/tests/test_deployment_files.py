"""Keeps the configuration reference and the compose file in step with the code."""

import re

from pydantic_settings import BaseSettings

from eavelight.core import settings
from eavelight.core.outbox import Queue
from tests.support.deployment import (
    COMPOSE_PATH,
    DEPLOY_DIRECTORY,
    PROJECT_DIRECTORY,
    read_celery_commands,
)

UVICORN_VARIABLES = {"FORWARDED_ALLOW_IPS", "WEB_CONCURRENCY"}


def list_server_variables():
    classes = [value for value in vars(settings).values() if isinstance(value, type)]
    return {
        (settings_class.model_config["env_prefix"] + name).upper()
        for settings_class in classes
        if issubclass(settings_class, BaseSettings)
        for name in settings_class.model_fields
    }


def list_documented_variables():
    reference = (PROJECT_DIRECTORY / "docs" / "configuration.md").read_text()
    return set(re.findall(r"^\| `(\w+)`", reference, re.MULTILINE))


def test_configuration_reference_lists_exactly_the_variables_that_are_read():
    compose_variables = set(re.findall(r"\$\{(\w+)", COMPOSE_PATH.read_text()))

    expected = list_server_variables() | compose_variables | UVICORN_VARIABLES

    assert list_documented_variables() == expected


def test_example_environment_sets_only_documented_variables():
    example = (DEPLOY_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"^(\w+)=", example, re.MULTILINE)) <= list_documented_variables()


def test_compose_file_has_a_worker_for_every_queue():
    workers = [command for command in read_celery_commands().values() if "worker" in command]

    assert {command[command.index("--queues") + 1] for command in workers} == set(Queue)
