"""Socket events that a transaction publishes after its commit."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

import socketio
from pydantic_core import to_jsonable_python

SocketEventName = Literal[
    "account:updated",
    "message:new",
    "notification:new",
    "order:updated",
    "thread:closed",
    "thread:updated",
]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class SocketEventQueue:
    def __init__(self) -> None:
        self._events: list[tuple[SocketEventName, object, list[str]]] = []
        self._socket_ids_to_disconnect: list[str] = []

    def emit_to_room(self, name: SocketEventName, payload: object, room: str) -> None:
        self._events.append((name, payload, [room]))

    def emit_to_users(
        self, name: SocketEventName, payload: object, user_ids: Iterable[UUID]
    ) -> None:
        rooms = [get_user_room(user_id) for user_id in user_ids]
        # python-socketio treats an empty room list as a broadcast to every socket.
        if rooms:
            self._events.append((name, payload, rooms))

    def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        self._socket_ids_to_disconnect.extend(socket_ids)

    async def publish(self, socket_server: socketio.AsyncServer) -> None:
        for name, payload, rooms in self._events:
            await socket_server.emit(name, to_jsonable_python(payload), to=rooms)
        for socket_id in self._socket_ids_to_disconnect:
            await socket_server.disconnect(socket_id)
