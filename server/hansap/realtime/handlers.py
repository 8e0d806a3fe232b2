"""Registration of socket event handlers with the checks that every event needs."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import ValidationError
from structlog.contextvars import bound_contextvars

from hansap.auth.sessions import load_session_user_id
from hansap.error_conversion import convert_to_api_error, convert_validation_error
from hansap.realtime.connections import enforce_socket_rate_limit
from hansap.runtime import Runtime, Transaction
from hansap.schemas import ApiModel

PayloadT = TypeVar("PayloadT", bound=ApiModel)


@dataclass(frozen=True)
class SocketRequest:
    runtime: Runtime
    transaction: Transaction
    socket_id: str
    user_id: UUID


def parse_payload(payload_class: type[PayloadT], payload: object) -> PayloadT:
    try:
        return payload_class.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def register_event_handler(
    runtime: Runtime,
    name: str,
    payload_class: type[PayloadT],
    handle: Callable[[SocketRequest, PayloadT], Awaitable[ApiModel | None]],
) -> None:
    """Run `handle` in a transaction, after checking the rate, the session and the payload.

    The acknowledgement is `{ok: true, data}` after the commit, or `{ok: false, error}`.
    """

    async def handle_event(socket_id: str, payload: object = None, *_: object) -> dict[str, Any]:
        with bound_contextvars(request_id=uuid4().hex, socket_event=name):
            return await build_acknowledgement(socket_id, payload)

    async def build_acknowledgement(socket_id: str, payload: object) -> dict[str, Any]:
        try:
            claims = (await runtime.socket_server.get_session(socket_id))["claims"]
            await enforce_socket_rate_limit(runtime, claims.user_id)
            async with runtime.begin_transaction() as transaction:
                user_id = await load_session_user_id(transaction, claims)
                request = SocketRequest(runtime, transaction, socket_id, user_id)
                result = await handle(request, parse_payload(payload_class, payload))
        except Exception as error:
            response = convert_to_api_error(error).response
            return {"ok": False, "error": response.model_dump(exclude_none=True)}
        return {"ok": True, "data": result.model_dump(mode="json") if result else None}

    runtime.socket_server.on(name, handle_event)
