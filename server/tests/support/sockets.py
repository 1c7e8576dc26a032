from contextlib import contextmanager


@contextmanager
def open_socket(api):
    with api.http.websocket_connect("/events") as socket:
        socket.send_json({"token": api.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket
