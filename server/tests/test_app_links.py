import pytest
from pydantic import ValidationError

from dev.settings import load_dev_settings

FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "0C")]


def test_asset_links_name_each_signing_certificate(http, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", FINGERPRINTS)

    (statement,) = http.get("/.well-known/assetlinks.json").json()

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.eavelight.app",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }


def test_site_association_opens_link_paths_in_the_app(http, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    association = http.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.eavelight.app"], "components": [{"/": "/p/*"}, {"/": "/b/*"}]}
    ]


@pytest.mark.parametrize("name", ["assetlinks.json", "apple-app-site-association"])
def test_file_is_absent_without_its_setting(http, name):
    assert http.get(f"/.well-known/{name}").status_code == 404


def test_fingerprints_are_read_from_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ", ".join(FINGERPRINTS).lower())

    assert load_dev_settings().android_certificate_fingerprints == FINGERPRINTS


def test_sha1_fingerprint_is_refused(monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ":".join(["AB"] * 20))

    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        load_dev_settings()
