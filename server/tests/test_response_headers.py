import pytest
from fastapi.testclient import TestClient

from eavelight.app import create_app
from tests.support.records import upload_photo


@pytest.mark.parametrize("path", ["/health", "/clients", "/no-such-page"])
def test_response_has_the_security_headers(http, path):
    headers = http.get(path).headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_unhandled_error_has_a_request_id_and_the_security_headers(settings, adapters):
    app = create_app(settings, adapters)
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert {"x-request-id", "content-security-policy"} <= set(response.headers)


def test_company_data_is_not_cached(admin):
    assert admin.send("GET", "/clients").headers["Cache-Control"] == "no-store"


def test_response_keeps_its_own_cache_policy(admin):
    response = admin.send("GET", f"/media/{upload_photo(admin)['key']}")

    assert response.headers["Cache-Control"] == "private, max-age=3600"


def test_portal_asset_is_cached_without_revalidation(http, settings):
    (settings.portal_directory / "assets").mkdir(exist_ok=True)
    (settings.portal_directory / "assets" / "main-1a2b.js").write_text("")

    assert "immutable" in http.get("/assets/main-1a2b.js").headers["Cache-Control"]
