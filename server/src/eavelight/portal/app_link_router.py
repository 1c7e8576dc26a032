"""The files that Android and iOS fetch before they let the app open this origin's links."""

from fastapi import APIRouter, Request

from eavelight.core.errors import NotFoundError
from eavelight.core.runtime import get_runtime

APPLICATION_ID = "com.eavelight.app"

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/assetlinks.json")
async def get_android_asset_links(request: Request) -> list[dict[str, object]]:
    fingerprints = get_runtime(request).settings.android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@router.get("/apple-app-site-association")
async def get_apple_site_association(request: Request) -> dict[str, object]:
    team_id = get_runtime(request).settings.apple_team_id
    if not team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set.")
    app = {"appIDs": [f"{team_id}.{APPLICATION_ID}"], "components": [{"/": "/p/*"}, {"/": "/b/*"}]}
    return {"applinks": {"details": [app]}}
