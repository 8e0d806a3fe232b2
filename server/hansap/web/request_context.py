import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hansap.adapters.protocols import Clock
from hansap.web.error_responses import build_error_response

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-Id"
SERVER_TIME_HEADER = "X-Server-Time"


class RequestContextMiddleware:
    """Gives each request an id and a log line, and each response the time for countdowns."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        started_at = time.perf_counter()
        has_response_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                headers = MutableHeaders(scope=message)
                headers[REQUEST_ID_HEADER] = request_id
                headers[SERVER_TIME_HEADER] = self.clock.get_now().isoformat(
                    timespec="milliseconds"
                )
                # The query string is left out because it can hold an address.
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - started_at) * 1_000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception as error:
                # The body size limit, for one, sends its 413 and then raises to end the request.
                if has_response_started:
                    raise
                await build_error_response(error)(scope, receive, send_with_headers)
