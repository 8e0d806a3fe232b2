"""Sending, reading and paging the messages of one thread."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, case, func, select, update

from hansap.chat.errors import ThreadClosedError
from hansap.chat.models import ChatThread, Message, ThreadMember
from hansap.chat.schemas import MessageId, MessageInput, MessageItem, MessagesQuery, ReadInput
from hansap.chat.threads import IS_CLOSED, IS_COUNTERPART
from hansap.errors import NotFoundError
from hansap.notifications.outbox import notify_chat_message
from hansap.pagination import CursorCodec, Page
from hansap.runtime import Transaction
from hansap.users.models import User

MESSAGE_CURSOR = CursorCodec(TypeAdapter[int](MessageId))

SELECT_MEMBERSHIP = (
    select(ChatThread, ThreadMember.counterpart_id, IS_CLOSED)
    .join(ThreadMember, ThreadMember.thread_id == ChatThread.id)
    .join(User, IS_COUNTERPART)
    .where(ChatThread.id == bindparam("thread_id"), ThreadMember.user_id == bindparam("user_id"))
)
LOCK_MEMBERSHIP = SELECT_MEMBERSHIP.with_for_update(of=ChatThread, key_share=True)


@dataclass(frozen=True)
class Membership:
    thread: ChatThread
    counterpart_id: UUID
    is_closed: bool

    def check_is_open(self) -> None:
        if self.is_closed:
            raise ThreadClosedError(f"thread {self.thread.id} is closed")


async def load_membership(
    transaction: Transaction, user: User, thread_id: UUID, *, lock: bool = False
) -> Membership:
    """Raise NotFoundError unless `user` is one of the thread's two parties."""
    result = await transaction.session.execute(
        LOCK_MEMBERSHIP if lock else SELECT_MEMBERSHIP, {"thread_id": thread_id, "user_id": user.id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return Membership(*row)


async def send_message(
    transaction: Transaction, sender: User, message_input: MessageInput
) -> MessageItem:
    """A resend with the same `clientMessageId` returns the stored message."""
    membership = await load_membership(transaction, sender, message_input.thread_id, lock=True)
    if stored_message := await find_resent_message(transaction, sender, message_input):
        return MessageItem.model_validate(stored_message)
    membership.check_is_open()

    thread = membership.thread
    thread.last_message_id += 1
    message = Message(
        thread_id=thread.id,
        id=thread.last_message_id,
        sender_id=sender.id,
        client_message_id=message_input.client_message_id,
        text=message_input.text,
        created_at=transaction.now,
    )
    transaction.session.add(message)
    unread_increment = case((ThreadMember.user_id == sender.id, 0), else_=1)
    await transaction.session.execute(
        update(ThreadMember)
        .where(ThreadMember.thread_id == thread.id)
        .values(
            last_activity_at=transaction.now,
            unread_count=ThreadMember.unread_count + unread_increment,
        )
        .execution_options(synchronize_session=False)
    )
    notify_chat_message(transaction, thread, message, membership.counterpart_id)

    item = MessageItem.model_validate(message)
    transaction.socket_events.emit_to_room("message:new", item, thread.external_id)
    transaction.socket_events.emit_to_users(
        "thread:updated", {"threadId": thread.id}, [sender.id, membership.counterpart_id]
    )
    return item


async def find_resent_message(
    transaction: Transaction, sender: User, message_input: MessageInput
) -> Message | None:
    if message_input.client_message_id is None:
        return None
    return await transaction.session.scalar(
        select(Message).where(
            Message.sender_id == sender.id,
            Message.thread_id == message_input.thread_id,
            Message.client_message_id == message_input.client_message_id,
        )
    )


async def mark_messages_read(transaction: Transaction, user: User, read_input: ReadInput) -> None:
    # The lock keeps a concurrent message from being left out of the new unread count.
    thread = (await load_membership(transaction, user, read_input.thread_id, lock=True)).thread
    message_id = min(read_input.message_id, thread.last_message_id)
    unread_count = select(func.count()).where(
        Message.thread_id == thread.id, Message.id > message_id, Message.sender_id != user.id
    )
    await transaction.session.execute(
        update(ThreadMember)
        .where(
            ThreadMember.thread_id == thread.id,
            ThreadMember.user_id == user.id,
            ThreadMember.last_read_message_id < message_id,
        )
        .values(last_read_message_id=message_id, unread_count=unread_count.scalar_subquery())
        .execution_options(synchronize_session=False)
    )
    transaction.socket_events.emit_to_users("thread:updated", {"threadId": thread.id}, [user.id])


async def load_messages(
    transaction: Transaction, user: User, thread_id: UUID, query: MessagesQuery
) -> Page[MessageItem]:
    """Each page is in ascending id order, whichever way the pages go."""
    await load_membership(transaction, user, thread_id)
    cursor_id = MESSAGE_CURSOR.decode(query.cursor) if query.cursor else None
    statement = select(Message).where(Message.thread_id == thread_id).limit(query.limit + 1)
    if query.after_id is not None:
        statement = statement.where(Message.id > (cursor_id or query.after_id)).order_by(Message.id)
    elif cursor_id is not None:
        statement = statement.where(Message.id < cursor_id).order_by(Message.id.desc())
    else:
        statement = statement.order_by(Message.id.desc())

    rows = (await transaction.session.scalars(statement)).all()
    messages, next_cursor = MESSAGE_CURSOR.split_page(rows, query.limit, lambda row: row.id)
    items = sorted(map(MessageItem.model_validate, messages), key=lambda item: item.id)
    return Page[MessageItem](items=items, next_cursor=next_cursor)
