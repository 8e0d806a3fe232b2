import logging

import socketio
from pydantic import RedisDsn

from hansap.realtime.redis_manager import QueuedRedisManager

MAX_SOCKET_PACKET_BYTES = 32 * 1024


def create_socket_server(redis_url: RedisDsn | None) -> socketio.AsyncServer:
    """With `redis_url`, events reach the sockets of every API process."""
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=QueuedRedisManager(str(redis_url)) if redis_url else None,
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_PACKET_BYTES,
        # Handle each socket's events one at a time, which keeps a sender's messages in order.
        async_handlers=False,
        # A socket proves its identity with a token, never a cookie, so its origin is irrelevant.
        cors_allowed_origins=[],
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


async def close_socket_server(socket_server: socketio.AsyncServer) -> None:
    await socket_server.shutdown()
    if isinstance(socket_server.manager, QueuedRedisManager):
        await socket_server.manager.close()
