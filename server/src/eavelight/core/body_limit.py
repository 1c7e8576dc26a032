from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MEGABYTES = 1


def check_body_size(byte_count: int, megabytes: int) -> None:
    if byte_count > megabytes * BYTES_PER_MEGABYTE:
        raise HTTPException(413, f"That is too large to send. The limit is {megabytes} MB.")


class BodyLimitMiddleware:
    """Refuses oversized request bodies before they are read.

    Starlette's own limiter answers in plain text; this one raises, so that the response has the
    API's error format.
    """

    def __init__(self, app: ASGIApp, megabytes_by_path: dict[str, int]) -> None:
        self.app = app
        self.megabytes_by_path = megabytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        megabytes = self.megabytes_by_path.get(scope["path"], DEFAULT_LIMIT_MEGABYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, megabytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, megabytes)
            return message

        return await self.app(scope, receive_within_limit, send)
