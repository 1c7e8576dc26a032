from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = (
    "default-src 'self'",
    # React Native for Web and Reanimated create <style> elements at run time.
    "style-src 'self' 'unsafe-inline'",
    # Vite inlines small images, and a picked attachment is previewed from a blob.
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
)

DEFAULT_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": "; ".join(CONTENT_SECURITY_POLICY).encode(),
    # The path of a link holds its token.
    b"referrer-policy": b"no-referrer",
    # Browsers ignore this one over plain HTTP.
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
    b"x-robots-tag": b"noindex",
}


class SecurityHeadersMiddleware:
    """Adds each of DEFAULT_HEADERS that the response does not set itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = message["headers"]
                names = {name for name, _ in headers}
                defaults = [header for header in DEFAULT_HEADERS.items() if header[0] not in names]
                message["headers"] = [*headers, *defaults]
            await send(message)

        await self.app(scope, receive, send_with_headers)
