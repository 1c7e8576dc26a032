"""Serves the browser build of the client portal."""

from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from eavelight.core.errors import NotFoundError


class ImmutableFiles(StaticFiles):
    """Vite names each asset after its content, so browsers can cache it without revalidation."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def mount_portal(app: FastAPI, portal_directory: Path) -> None:
    async def get_portal_page() -> FileResponse:
        index_path = portal_directory / "index.html"
        if not index_path.is_file():
            raise NotFoundError("The portal is not built. Run `npm run build:portal`.")
        return FileResponse(index_path, headers={"Cache-Control": "no-cache"})

    for path in ("/", "/inbox", "/p/{token}"):
        app.add_api_route(path, get_portal_page, methods=["GET", "HEAD"], include_in_schema=False)
    assets = ImmutableFiles(directory=portal_directory / "assets", check_dir=False)
    app.mount("/assets", GZipMiddleware(assets, compresslevel=6))
