"""The client sends `{"token": ...}` once and then receives `{"topics": [...]}` messages."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from anyio import create_task_group
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from firnline.auth.dependencies import fetch_user_id
from firnline.auth.sessions import UnauthorizedError
from firnline.dependencies import AppContext, CurrentAppContext
from firnline.events.hub import EventHub
from firnline.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SEC = 10


class AuthenticationMessage(ApiModel):
    token: str


@asynccontextmanager
async def manage_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.context.settings.database_url)
    async with create_task_group() as task_group:
        task_group.start_soon(app.state.event_hub.run_listener)
        yield
        task_group.cancel_scope.cancel()


router = APIRouter(tags=["events"], lifespan=manage_event_hub)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def send_events(websocket: WebSocket, context: AppContext, token: str) -> None:
    event_hub: EventHub = websocket.app.state.event_hub
    with event_hub.subscribe_user(await fetch_user_id(context, token)) as subscription:
        while True:
            topics = await subscription.receive_topics()
            # The session can be revoked while the socket is open.
            await fetch_user_id(context, token)
            await websocket.send_json({"topics": topics})


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    token = await receive_token(websocket)
    sender = asyncio.create_task(send_events(websocket, context, token))
    # The client sends nothing after its token, so the next message is the disconnection.
    receiver = asyncio.create_task(websocket.receive())
    try:
        await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
        if not receiver.done():
            sender.result()
    finally:
        sender.cancel()
        receiver.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: CurrentAppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket, context)
        except (TimeoutError, ValidationError, UnauthorizedError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "A valid token is required")
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable")
