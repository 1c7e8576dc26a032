import subprocess
import sys
from datetime import timedelta
from typing import get_args
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from eavelight import imaging
from eavelight.companies.lighting import INITIAL_LIGHTING_DEFAULTS
from eavelight.core.clock import get_now
from eavelight.core.outbox import OutboxTask, Queue
from eavelight.designs.conversion import convert_scene
from eavelight.designs.models import Render
from eavelight.designs.scene import BulbColour, DesignScene
from eavelight.tasks import purge_expired_rows, run_task
from tests.support.designs import EAVE, create_design, generate_render, run_in_background
from tests.support.records import upload_photo

GARAGE_DOOR = {"points": [[0, 40], [32, 40]], "feet": 16}


@pytest.fixture
def published_tasks(adapters, monkeypatch):
    """Holds tasks back from the worker, and lists them as (task_id, queue)."""
    tasks = []
    monkeypatch.setattr(adapters.task_queue, "publish", lambda *task: tasks.append(task))
    return tasks


def backdate_render(runtime, render_id, age):
    with runtime.begin(company_id=None) as session:
        session.execute(update(Render).filter_by(id=render_id).values(created_at=get_now() - age))


def test_generate_is_pending_until_the_imaging_queue_runs_it(admin, published_tasks):
    render = generate_render(admin)

    assert (render["status"], render["mockupKey"]) == ("pending", None)
    assert [queue for _, queue in published_tasks] == [Queue.IMAGING]


def test_ready_render_names_a_jpeg(admin):
    render = generate_render(admin)

    assert render["status"] == "ready"
    assert admin.send("GET", f"/media/{render['mockupKey']}").content.startswith(b"\xff\xd8")


def test_generate_without_lines_lights_the_suggested_ones(admin):
    render = generate_render(admin, lines=[])

    assert render["scene"]["lines"][0]["points"] == [[16, 24], [32, 12], [48, 24]]


def test_animated_render_has_keyframes_and_their_timing(admin):
    render = generate_render(admin, animation="chase")

    assert len(render["frames"]) == 2
    assert render["timing"] == {"sequence": [0, 1], "stepMs": 500}


def test_generate_asks_for_a_trace_when_no_roofline_is_found(admin, adapters, monkeypatch):
    monkeypatch.setattr(adapters.renderer, "suggest_rooflines", Mock(return_value=()))

    render = generate_render(admin, lines=[])

    assert (render["status"], render["code"]) == ("failed", "no_roofline")
    assert "Trace" in render["message"]


def test_renderer_error_fails_the_render_without_a_retry(admin, adapters, runtime, monkeypatch):
    monkeypatch.setattr(adapters.renderer, "render_keyframes", Mock(side_effect=MemoryError))

    render = generate_render(admin, animation="fade")

    assert (render["status"], render["mockup"]) == ("failed", None)
    with runtime.begin(company_id=None) as session:
        retries = select(func.count()).where(OutboxTask.subject_id == UUID(render["id"]))
        assert session.scalar(retries) == 0


def test_render_that_outlives_its_timeout_fails(admin, runtime, published_tasks):
    render = generate_render(admin)
    backdate_render(runtime, render["id"], timedelta(minutes=3))

    run_task(runtime, published_tasks[0][0])

    assert admin.get(f"/renders/{render['id']}")["code"] == "timeout"


@pytest.mark.parametrize(
    "fields",
    [
        {"colour": "plaid"},
        {"colour": "custom", "customColours": []},
        {"lightType": "laser"},
        {"lines": [{"points": [[1, 1]]}]},
        {"lines": [{"points": [[1, 1]] * 3000}] * 2},
        {"references": [{"points": [[1, 1], [1, 1]], "feet": 16}]},
    ],
)
def test_generate_rejects_an_invalid_scene(admin, fields):
    body = {"photoKey": upload_photo(admin)["key"]} | fields

    assert admin.send("POST", "/designs/generate", body).status_code == 422


@pytest.mark.parametrize("path", ["/designs/generate", "/rooflines/suggest"])
def test_photo_of_another_company_is_not_found(admin, other_company, path):
    body = {"photoKey": upload_photo(other_company.admin)["key"]}

    assert admin.send("POST", path, body).status_code == 404


def test_suggest_returns_the_renderers_lines(admin):
    body = {"photoKey": upload_photo(admin)["key"]}

    search = run_in_background(admin, "/rooflines/suggest", body)

    assert search["status"] == "ready"
    assert search["lines"] == [{"points": [[16, 24], [32, 12], [48, 24]]}]


def test_snap_returns_the_moved_segment(admin):
    body = {"photoKey": upload_photo(admin)["key"], "points": [[4.8, 20.2], [60.1, 19.9]]}

    assert run_in_background(admin, "/rooflines/snap", body)["lines"] == [EAVE]


def test_purge_deletes_an_old_unsaved_render_with_its_images(admin, runtime):
    render = generate_render(admin)
    backdate_render(runtime, render["id"], timedelta(days=3))

    purge_expired_rows(runtime)

    assert admin.send("GET", f"/renders/{render['id']}").status_code == 404
    assert admin.send("GET", f"/media/{render['mockupKey']}").status_code == 404


def test_purge_keeps_the_render_of_a_design(admin, runtime):
    design = create_design(admin)
    backdate_render(runtime, design["renderId"], timedelta(days=3))

    purge_expired_rows(runtime)

    assert admin.send("GET", design["mockup"]["url"]).status_code == 200


def test_line_overrides_the_designs_light_type_and_colours():
    own_line = EAVE | {"lightType": "icicle", "palette": {"colour": "blue"}}
    scene = DesignScene(colour="candy_cane", pattern="blocks", lines=[EAVE, own_line])

    styles = [line.style for line in convert_scene(scene, INITIAL_LIGHTING_DEFAULTS).lines]

    assert styles == [
        imaging.LightStyle("c9", ("red", "cool_white"), "blocks", spacing_inches=12),
        imaging.LightStyle("icicle", ("blue",), "solid"),
    ]


def test_scale_reference_sizes_the_bulbs():
    scene = DesignScene(references=[GARAGE_DOOR], lines=[EAVE])

    assert convert_scene(scene, INITIAL_LIGHTING_DEFAULTS).feet_per_px == 0.5


def test_renderer_knows_every_bulb_colour():
    assert set(get_args(BulbColour)) <= set(imaging.NAMED_COLOURS)


def test_api_process_does_not_import_opencv():
    imports = "import sys, eavelight.app, eavelight.adapters.production"

    subprocess.run([sys.executable, "-c", f"{imports}; sys.exit('cv2' in sys.modules)"], check=True)
