"""Each test process gets its own database and Redis prefix, and each test its own company."""

from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from dev.database import drop_database, prepare_database
from dev.fake_card_processor import FakeCardProcessor
from dev.settings import load_dev_settings
from dev.tint_renderer import TintRenderer
from eavelight.adapters.disk_storage import DiskMediaStorage
from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.app import create_app
from eavelight.core.ports import Adapters
from tests.support.adapters import InlineTaskQueue, RecordingMailer
from tests.support.api import Api
from tests.support.company import SampleCompany

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_addoption(parser):
    group = parser.getgroup("test_fuzzed_routes.py")
    group.addoption("--fuzz-example-count", type=int, default=2, help="Examples per route.")
    group.addoption("--fuzz-variant-count", type=int, default=4, help="Variants per route.")
    group.addoption("--fuzz-seed", type=int, default=1)
    group.addoption("--fuzz-route", default="", help="Only the routes that match this pattern.")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    dev_settings = load_dev_settings()
    url = make_url(dev_settings.database_url).set(database=f"eavelight_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    yield dev_settings.model_copy(
        update={
            "database_url": database_url,
            "media_directory": tmp_path_factory.mktemp("media"),
            "portal_directory": tmp_path_factory.mktemp("portal"),
        }
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def adapters(settings):
    return Adapters(
        mailer=RecordingMailer(),
        media_storage=DiskMediaStorage(settings.media_directory),
        task_queue=InlineTaskQueue(),
        card_processor=FakeCardProcessor(settings),
        renderer=TintRenderer(),
        route_solver=PyVrpSolver(),
    )


@pytest.fixture(scope="session")
def http(settings, adapters):
    app = create_app(settings, adapters)
    runtime = adapters.task_queue.runtime = app.state.runtime
    with TestClient(app) as client:
        yield client
        for key in runtime.redis.scan_iter(f"{settings.redis_prefix}*"):
            runtime.redis.delete(key)


@pytest.fixture(scope="session")
def runtime(http):
    return http.app.state.runtime


@pytest.fixture(scope="session")
def mailer(adapters):
    return adapters.mailer


@pytest.fixture(scope="session")
def card_processor(adapters):
    return adapters.card_processor


@pytest.fixture
def use_adapters(runtime, monkeypatch):
    def replace_adapters(**adapters):
        monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, **adapters))

    return replace_adapters


@pytest.fixture
def anonymous(http):
    return Api(http)


@pytest.fixture
def company(http, runtime):
    return SampleCompany(http, runtime)


@pytest.fixture
def other_company(http, runtime):
    return SampleCompany(http, runtime, name="Other Lighting")


@pytest.fixture
def admin(company):
    return company.admin
