import re
from datetime import UTC, datetime

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from firnline.schemas import serialize_timestamp

SERVER_TIME_HEADER = "X-Server-Time"
MAX_BODY_BYTES = 1024 * 1024
MAX_TRACK_UPLOAD_BYTES = 16 * 1024 * 1024
TRACK_UPLOAD_PATH = re.compile(r"/days/[^/]+/track")


class ServerTimeMiddleware:
    """Adds the time in Unix milliseconds to every response.

    The app corrects its clock from the header, and treats a response without it as coming from a
    proxy or captive portal. Cache-Control defaults to no-store: a phone's HTTP cache would keep
    private data on disk, and could replay a response with an outdated time.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                now_ms = serialize_timestamp(datetime.now(UTC))
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = str(now_ms)
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)


class BodySizeLimitMiddleware:
    """Stops reading an oversized body. Unlike Starlette's own, the refusal names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_track_upload = TRACK_UPLOAD_PATH.fullmatch(scope["path"]) is not None
        max_bytes = MAX_TRACK_UPLOAD_BYTES if is_track_upload else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", "0"))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds max_bytes={max_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
