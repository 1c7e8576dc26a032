from contextlib import contextmanager


@contextmanager
def open_socket(api):
    with api.http.websocket_connect("/events") as socket:
        socket.send_json({"token": api.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_events(socket, company):
    """Return the events up to a company change, which every socket of the company receives."""
    company.admin.patch("/company", {})
    return list(iter(socket.receive_json, {"type": "company", "id": str(company.id)}))
