import logging

import socketio
from pydantic import RedisDsn

MAX_SOCKET_PACKET_BYTES = 32 * 1024
REDIS_CONNECT_TIMEOUT_SECONDS = 1


def create_socket_server(redis_url: RedisDsn | None) -> socketio.AsyncServer:
    """With `redis_url`, events reach the sockets of every API process."""
    client_manager = None
    if redis_url:
        client_manager = socketio.AsyncRedisManager(
            str(redis_url),
            redis_options={"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS},
        )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_PACKET_BYTES,
        # Handle each socket's events one at a time, which keeps a sender's messages in order.
        async_handlers=False,
        # A socket proves its identity with a token, never a cookie, so its origin is irrelevant.
        cors_allowed_origins=[],
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
