"""Socket authentication and the record of open sockets."""

from typing import Any

import socketio
import structlog
from sqlalchemy import delete, update

from hansap.auth.sessions import load_session_user_id
from hansap.auth.tokens import decode_token
from hansap.error_conversion import convert_to_api_error
from hansap.rate_limits import MINUTE, enforce_rate_limit
from hansap.realtime.events import get_user_room
from hansap.realtime.models import SocketConnection
from hansap.runtime import Runtime

logger = structlog.get_logger()


async def enforce_socket_rate_limit(runtime: Runtime, subject: object) -> None:
    await enforce_rate_limit(
        runtime,
        name="socket_events",
        subject=subject,
        limit=runtime.settings.socket_events_per_minute,
        window=MINUTE,
    )


async def open_connection(runtime: Runtime, socket_id: str, token: str) -> None:
    claims = decode_token(runtime.settings, token)
    await enforce_socket_rate_limit(runtime, claims.user_id)
    async with runtime.begin_transaction() as transaction:
        await load_session_user_id(transaction, claims)
        # An earlier socket of this session may have died with its process while in a thread.
        await transaction.session.execute(
            update(SocketConnection)
            .where(SocketConnection.session_id == claims.session_id)
            .values(thread_id=None)
        )
        transaction.session.add(
            SocketConnection(
                socket_id=socket_id, session_id=claims.session_id, user_id=claims.user_id
            )
        )
    await runtime.socket_server.save_session(socket_id, {"claims": claims})
    await runtime.socket_server.enter_room(socket_id, get_user_room(claims.user_id))


async def close_connection(runtime: Runtime, socket_id: str) -> None:
    async with runtime.begin_transaction() as transaction:
        await transaction.session.execute(
            delete(SocketConnection).where(SocketConnection.socket_id == socket_id)
        )


def register_connection_handlers(runtime: Runtime) -> None:
    async def handle_connect(socket_id: str, _environ: dict[str, Any], auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            await open_connection(runtime, socket_id, token if isinstance(token, str) else "")
        except Exception as error:
            response = convert_to_api_error(error).response
            raise socketio.exceptions.ConnectionRefusedError(
                response.code, response.model_dump(exclude_none=True)
            ) from None

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        try:
            await close_connection(runtime, socket_id)
        except Exception:
            # After an exception here, python-socketio would keep the socket's state for good.
            logger.exception("socket_record_not_deleted")

    runtime.socket_server.on("connect", handle_connect)
    runtime.socket_server.on("disconnect", handle_disconnect)
