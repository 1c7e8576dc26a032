import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from eavelight.accounts.models import UserSession
from eavelight.accounts.sessions import SessionClaims, decode_session_token, get_active_session
from eavelight.core.errors import UnauthenticatedError
from eavelight.core.runtime import Runtime, get_runtime
from eavelight.core.schemas import Schema
from eavelight.realtime.hub import (
    CLOSE_SESSION_ENDED,
    CLOSE_TRY_AGAIN,
    EventHub,
    Subscriber,
    is_session_end,
    is_visible,
)

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


class Handshake(Schema):
    """The first message of a socket. It carries the token, which must stay out of URLs."""

    token: str


def load_user_session(runtime: Runtime, claims: SessionClaims) -> UserSession:
    with runtime.begin(claims.company_id) as session:
        return get_active_session(session, claims.session_id)


async def forward_events(
    websocket: WebSocket, subscriber: Subscriber, user_session: UserSession
) -> int:
    """Send events until the socket has to close, and return its close code."""
    while True:
        message = await subscriber.messages.get()
        if isinstance(message, int):
            return message
        if is_session_end(message, user_session):
            return CLOSE_SESSION_ENDED
        if is_visible(message, user_session):
            await websocket.send_json(message.format_message())


async def watch_for_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    subscriber.messages.put_nowait(CLOSE_TRY_AGAIN)


async def serve_socket(websocket: WebSocket, runtime: Runtime, hub: EventHub) -> int:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        first_message = await websocket.receive()
        await hub.is_listening.wait()
    handshake = Handshake.model_validate_json(first_message.get("text") or "")
    claims = decode_session_token(runtime.settings, handshake.token)
    # Subscribing first means that a sign-out during the session check is not missed.
    with hub.subscribe(claims.company_id) as subscriber:
        async with runtime.connection_slots:
            user_session = await run_in_threadpool(load_user_session, runtime, claims)
        await websocket.send_json({"type": "ready"})
        watcher = asyncio.create_task(watch_for_disconnect(websocket, subscriber))
        try:
            return await forward_events(websocket, subscriber, user_session)
        finally:
            watcher.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        close_code = await serve_socket(websocket, get_runtime(websocket), websocket.app.state.hub)
    except (UnauthenticatedError, ValidationError):
        close_code = CLOSE_SESSION_ENDED
    except (TimeoutError, WebSocketDisconnect):
        close_code = CLOSE_TRY_AGAIN
    # Closing fails if the peer has already gone.
    with suppress(RuntimeError, WebSocketDisconnect):
        await websocket.close(close_code)
