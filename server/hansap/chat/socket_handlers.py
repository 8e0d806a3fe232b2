"""The socket events that a client sends: join, leave, message and read."""

from sqlalchemy import update

from hansap.chat.messages import load_membership, mark_messages_read, send_message
from hansap.chat.schemas import MessageInput, MessageItem, ReadInput, ThreadReference
from hansap.realtime.handlers import SocketRequest, register_event_handler
from hansap.realtime.models import SocketConnection
from hansap.runtime import Runtime


async def handle_join(request: SocketRequest, payload: ThreadReference) -> None:
    membership = await load_membership(request.transaction, request.user_id, payload.thread_id)
    membership.check_is_open()
    await request.transaction.session.execute(
        update(SocketConnection)
        .where(SocketConnection.socket_id == request.socket_id)
        .values(thread_id=payload.thread_id)
    )
    await request.runtime.socket_server.enter_room(request.socket_id, membership.thread.external_id)


async def handle_leave(request: SocketRequest, payload: ThreadReference) -> None:
    membership = await load_membership(request.transaction, request.user_id, payload.thread_id)
    await request.transaction.session.execute(
        update(SocketConnection)
        .where(
            SocketConnection.socket_id == request.socket_id,
            SocketConnection.thread_id == payload.thread_id,
        )
        .values(thread_id=None)
    )
    await request.runtime.socket_server.leave_room(request.socket_id, membership.thread.external_id)


async def handle_message(request: SocketRequest, payload: MessageInput) -> MessageItem:
    return await send_message(request.transaction, request.user_id, payload)


async def handle_read(request: SocketRequest, payload: ReadInput) -> None:
    await mark_messages_read(request.transaction, request.user_id, payload)


def register_chat_handlers(runtime: Runtime) -> None:
    register_event_handler(runtime, "join", ThreadReference, handle_join)
    register_event_handler(runtime, "leave", ThreadReference, handle_leave)
    register_event_handler(runtime, "message", MessageInput, handle_message)
    register_event_handler(runtime, "read", ReadInput, handle_read)
