import logging
from secrets import token_hex
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from eavelight.core.logs import current_request_id

logger = logging.getLogger(__name__)


def log_request(scope: Scope, status_code: int | None, duration_seconds: float) -> None:
    # The route's template stands in for the path and the query, which can hold a link token, a
    # media signature or a search for a client's name.
    route = scope.get("route")
    client = scope.get("client")
    fields = {
        "method": scope["method"],
        "route": route.path if route else None,
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
        "client_ip": client[0] if client else None,
    }
    logger.info("Request finished", extra={"fields": fields})


class RequestLogMiddleware:
    """Gives each HTTP request an id, returns it as X-Request-ID, and logs the outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = token_hex(8)
        # Not reset afterwards: uvicorn logs an unhandled exception later, in this same task.
        current_request_id.set(request_id)
        status_code = None
        start_seconds = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            return await self.app(scope, receive, send_with_request_id)
        finally:
            log_request(scope, status_code, perf_counter() - start_seconds)
