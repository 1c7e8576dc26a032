"""Serves the browser build of the client portal."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from eavelight.core.errors import NotFoundError

PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    # The path of a link holds its token.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "Content-Security-Policy": "script-src 'self'; object-src 'none'; frame-ancestors 'none'",
}


def mount_portal(app: FastAPI, portal_directory: Path) -> None:
    async def get_portal_page() -> FileResponse:
        index_path = portal_directory / "index.html"
        if not index_path.is_file():
            raise NotFoundError("The portal is not built. Run `npm run build:portal`.")
        return FileResponse(index_path, headers=PAGE_HEADERS)

    for path in ("/", "/inbox", "/p/{token}"):
        app.add_api_route(path, get_portal_page, methods=["GET", "HEAD"], include_in_schema=False)
    assets = StaticFiles(directory=portal_directory / "assets", check_dir=False)
    app.mount("/assets", GZipMiddleware(assets, compresslevel=6))
