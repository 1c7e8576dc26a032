import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit


@dataclass
class StripeRequest:
    route: str
    headers: dict[str, str]
    params: dict[str, str]


class StripeHandler(BaseHTTPRequestHandler):
    def respond(self):
        url = urlsplit(self.path)
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        route = f"{self.command} {url.path}"
        params = dict(parse_qsl(body or url.query))
        self.server.requests.append(StripeRequest(route, dict(self.headers), params))
        status, response = self.server.responses[route]
        self.send_response(status)
        self.send_header("Stripe-Should-Retry", "false")
        self.end_headers()
        self.wfile.write(json.dumps(response).encode())

    do_GET = do_POST = respond  # noqa: N815


class LocalStripeServer(HTTPServer):
    """Answers the real SDK on loopback with preset responses, and keeps its requests."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StripeHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.responses = {}
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def set_response(self, route, body, status=200):
        self.responses[route] = (status, body)

    def get_last_request(self, route):
        return next(request for request in reversed(self.requests) if request.route == route)

    def __exit__(self, *exception):
        self.shutdown()
        self.server_close()
