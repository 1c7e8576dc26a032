import pytest
from redis import Redis

from eavelight.core.database import create_database_engine
from tests.support.smtp import find_free_port


@pytest.fixture
def stop_database(runtime, monkeypatch):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/stopped")
    monkeypatch.setattr(runtime, "engine", engine)


def test_ready_reports_every_dependency(http):
    response = http.get("/ready")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "ok", "media": "ok"}


@pytest.mark.usefixtures("stop_database")
def test_ready_fails_without_the_database(http):
    response = http.get("/ready")

    assert (response.status_code, response.json()["database"]) == (503, "failed")


def test_ready_fails_without_redis(http, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "redis", Redis("127.0.0.1", find_free_port(), retry=None))

    response = http.get("/ready")

    assert (response.status_code, response.json()["redis"]) == (503, "failed")


def test_ready_fails_without_the_media_directory(http, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path / "unmounted")

    response = http.get("/ready")

    assert (response.status_code, response.json()["media"]) == (503, "failed")


@pytest.mark.usefixtures("stop_database")
def test_health_needs_no_database(http):
    assert http.get("/health").status_code == 200
