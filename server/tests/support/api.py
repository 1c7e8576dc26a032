from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


class Api:
    """Calls the API with one bearer token.

    `send` returns the response whatever its status. The other methods expect success and return
    the decoded body.
    """

    def __init__(self, http, token=None, user_id=None):
        self.http = http
        self.token = token
        self.user_id = user_id

    def send(self, method, path, body=None, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        all_headers = authorization | (headers or {})
        return self.http.request(method, path, json=body, headers=all_headers, **options)

    def fetch(self, method, path, body=None, **options):
        response = self.send(method, path, body, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def get(self, path, **params):
        return self.fetch("GET", path, params=params or None)

    def list(self, path, **params):
        return self.get(path, **params)["items"]

    def post(self, path, body=None, **options):
        return self.fetch("POST", path, body, **options)

    def patch(self, path, body):
        return self.fetch("PATCH", path, body)

    def delete(self, path):
        return self.fetch("DELETE", path)


def run_concurrently(count, action):
    """Call `action` on `count` threads that start together, and return the results."""
    barrier = Barrier(count)

    def run_after_barrier(_):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))
