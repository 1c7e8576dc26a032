import json
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from eavelight.core.language_model import ChatMessage, ToolCall


def ask(api, message, *earlier_answers):
    history = [answer["turn"] for answer in earlier_answers]
    return api.post("/assistant", {"message": message, "history": history})


def call_tool(api, name, **arguments):
    tool_request = {"name": name, "arguments": json.dumps(arguments)}
    return api.post("/assistant", {"message": "Sample question", "toolRequest": tool_request})


def create_call(name, **arguments):
    return ToolCall(f"call_{name}", name, json.dumps(arguments))


class ScriptedModel:
    """Returns each of `replies` in turn (text, or a list of tool calls), then empty text."""

    def __init__(self, *replies):
        self.replies = list(replies)
        self.messages = []

    async def complete_chat(self, messages, tools):
        self.messages = list(messages)
        reply = self.replies.pop(0) if self.replies else ""
        if isinstance(reply, str):
            return ChatMessage("assistant", reply)
        return ChatMessage("assistant", tool_calls=tuple(reply))

    def list_tool_contents(self):
        return [json.loads(item.content) for item in self.messages if item.role == "tool"]


@dataclass
class ModelResponse:
    body: object
    status: int = 200
    # A stalled response is not sent until the server stops.
    is_stalled: bool = False


def create_completion(content=None, calls=()):
    """Return a chat completion. `calls` holds pairs of a tool name and its arguments."""
    message = {"role": "assistant", "content": content, "refusal": None}
    if calls:
        message["tool_calls"] = [
            {
                "id": f"call_{index}",
                "type": "function",
                "function": {"name": name, "arguments": text},
            }
            for index, (name, text) in enumerate(calls)
        ]
    finish_reason = "tool_calls" if calls else "stop"
    choice = {"index": 0, "message": message, "logprobs": None, "finish_reason": finish_reason}
    header = {"id": "chatcmpl-1", "object": "chat.completion", "created": 1, "model": "sample"}
    return ModelResponse(header | {"choices": [choice]})


@dataclass
class ModelRequest:
    path: str
    authorization: str | None
    body: dict = field(repr=False)


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(ModelRequest(self.path, self.headers["Authorization"], body))
        response = self.server.responses.pop(0)
        if response.is_stalled:
            self.server.stopped.wait()
            return
        self.send_response(response.status)
        self.end_headers()
        self.wfile.write(json.dumps(response.body).encode())


class LocalModelServer(ThreadingHTTPServer):
    """Answers the real adapter on loopback with `responses` in turn, and keeps its requests."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.responses = []
        self.stopped = Event()
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def __exit__(self, *exception):
        self.stopped.set()
        self.shutdown()
        self.server_close()
