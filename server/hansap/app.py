"""Assembly of the HTTP and socket application from settings and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Receive, Scope, Send

from hansap.adapters.protocols import Adapters
from hansap.addresses.router import router as addresses_router
from hansap.addresses.table import load_address_table
from hansap.auth.router import router as auth_router
from hansap.bids.router import router as bids_router
from hansap.blocks.router import router as blocks_router
from hansap.chat.router import router as chat_router
from hansap.chat.socket_handlers import register_chat_handlers
from hansap.garbage_collector import configure_garbage_collector
from hansap.notifications.router import router as notifications_router
from hansap.operators.router import router as operators_router
from hansap.orders.list_router import router as order_lists_router
from hansap.orders.router import router as orders_router
from hansap.profiles.router import router as profiles_router
from hansap.ratings.router import router as ratings_router
from hansap.realtime.connections import register_connection_handlers
from hansap.runtime import Runtime
from hansap.settings import Settings
from hansap.strikes.router import router as no_shows_router
from hansap.subscriptions.router import router as subscriptions_router
from hansap.users.errors import UnauthenticatedError
from hansap.users.router import router as account_router
from hansap.web.error_responses import COMMON_RESPONSES, describe_errors, register_error_handlers
from hansap.web.health import router as health_router
from hansap.web.request_context import RequestContextMiddleware
from hansap.work_records.router import router as work_records_router

MAX_BODY_BYTES = 64 * 1024
SOCKET_PATH = "/socket.io/"

PUBLIC_ROUTERS = (health_router, auth_router)
# /orders/nearby must precede /orders/{orderId}.
SIGNED_IN_ROUTERS = (
    order_lists_router,
    orders_router,
    bids_router,
    no_shows_router,
    ratings_router,
    work_records_router,
    account_router,
    operators_router,
    profiles_router,
    addresses_router,
    chat_router,
    blocks_router,
    notifications_router,
    subscriptions_router,
)


class Application(FastAPI):
    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Pass sockets straight to Socket.IO. The middleware would hold 7 KB for each open one."""
        if scope["type"] == "websocket" and scope["path"] == SOCKET_PATH:
            await self.state.socket_app(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    load_address_table()
    configure_garbage_collector()
    yield
    await app.state.runtime.close()


def create_api() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI file needs."""
    app = Application(
        title="Hansap",
        version="1.0.0",
        lifespan=manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses=COMMON_RESPONSES,
        generate_unique_id_function=get_operation_id,
        # The interactive pages load their scripts from a third-party host.
        docs=None,
    )
    register_error_handlers(app)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in SIGNED_IN_ROUTERS:
        app.include_router(router, responses=describe_errors(UnauthenticatedError))
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters)
    register_connection_handlers(runtime)
    register_chat_handlers(runtime)

    app = create_api()
    app.state.runtime = runtime
    app.add_middleware(RequestContextMiddleware, clock=adapters.clock)
    app.state.socket_app = socketio.ASGIApp(runtime.socket_server, socketio_path=None)
    return app
