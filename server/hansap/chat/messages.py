"""Sending, reading and paging the messages of one thread."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, case, func, insert, select, update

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

# SQLAlchemy adds a parameter that has the name of a column to an UPDATE, so none here has one.
thread_id_parameter = bindparam("thread", type_=ChatThread.id.type)
user_id_parameter = bindparam("member", type_=User.id.type)
message_id_parameter = bindparam("message", type_=Message.id.type)
now_parameter = bindparam("now", type_=Message.created_at.type)

SELECT_MEMBERSHIP = (
    select(ChatThread, ThreadMember.counterpart_id, IS_CLOSED)
    .join(ThreadMember, ThreadMember.thread_id == ChatThread.id)
    .join(User, IS_COUNTERPART)
    .where(ChatThread.id == thread_id_parameter, ThreadMember.user_id == user_id_parameter)
)
LOCK_MEMBERSHIP = SELECT_MEMBERSHIP.with_for_update(
    of=ChatThread, key_share=True
).execution_options(populate_existing=True)

SELECT_RESENT_MESSAGE = select(Message).where(
    Message.sender_id == user_id_parameter,
    Message.thread_id == thread_id_parameter,
    Message.client_message_id == bindparam("resend_key"),
)

update_thread = (
    update(ChatThread)
    .where(ChatThread.id == thread_id_parameter)
    .values(last_message_id=message_id_parameter)
)
unread_increment = case((ThreadMember.user_id == user_id_parameter, 0), else_=1)
update_members = (
    update(ThreadMember)
    .where(ThreadMember.thread_id == thread_id_parameter)
    .values(
        last_activity_at=now_parameter, unread_count=ThreadMember.unread_count + unread_increment
    )
)
# One round trip for the three tables, because a round trip costs more than the writes.
STORE_MESSAGE = (
    insert(Message)
    .values(
        thread_id=thread_id_parameter,
        id=message_id_parameter,
        sender_id=user_id_parameter,
        client_message_id=bindparam("resend_key"),
        text=bindparam("message_text"),
        created_at=now_parameter,
    )
    .add_cte(update_thread.cte(), update_members.cte())
)

unread_count = select(func.count()).where(
    Message.thread_id == thread_id_parameter,
    Message.id > message_id_parameter,
    Message.sender_id != user_id_parameter,
)
MARK_READ = (
    update(ThreadMember)
    .where(
        ThreadMember.thread_id == thread_id_parameter,
        ThreadMember.user_id == user_id_parameter,
        ThreadMember.last_read_message_id < message_id_parameter,
    )
    .values(last_read_message_id=message_id_parameter, unread_count=unread_count.scalar_subquery())
)


@dataclass(frozen=True)
class Membership:
    thread: ChatThread
    counterpart_id: UUID
    is_closed: bool

    def check_is_open(self) -> None:
        if self.is_closed:
            raise ThreadClosedError(f"thread {self.thread.id} is closed")


async def load_membership(
    transaction: Transaction, user_id: UUID, thread_id: UUID, *, lock: bool = False
) -> Membership:
    """Raise NotFoundError unless `user_id` is one of the thread's two parties."""
    result = await transaction.session.execute(
        LOCK_MEMBERSHIP if lock else SELECT_MEMBERSHIP, {"thread": thread_id, "member": user_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return Membership(*row)


async def send_message(
    transaction: Transaction, sender_id: UUID, message_input: MessageInput
) -> MessageItem:
    """A resend with the same `clientMessageId` returns the stored message."""
    membership = await load_membership(transaction, sender_id, message_input.thread_id, lock=True)
    thread = membership.thread
    parameters = {
        "thread": thread.id,
        "member": sender_id,
        "resend_key": message_input.client_message_id,
    }
    if stored_message := await transaction.session.scalar(SELECT_RESENT_MESSAGE, parameters):
        return MessageItem.model_validate(stored_message)
    membership.check_is_open()

    message = MessageItem(
        **dict(message_input),
        id=thread.last_message_id + 1,
        sender_id=sender_id,
        created_at=transaction.now,
    )
    await (await transaction.session.connection()).execute(
        STORE_MESSAGE,
        {**parameters, "message": message.id, "message_text": message.text, "now": transaction.now},
    )
    notify_chat_message(transaction, thread, message, membership.counterpart_id)
    transaction.socket_events.emit_to_room("message:new", message, thread.external_id)
    transaction.socket_events.emit_to_users(
        "thread:updated", {"threadId": thread.id}, [sender_id, membership.counterpart_id]
    )
    return message


async def mark_messages_read(
    transaction: Transaction, user_id: UUID, read_input: ReadInput
) -> None:
    # The lock keeps a concurrent message from being left out of the new unread count.
    thread = (await load_membership(transaction, user_id, read_input.thread_id, lock=True)).thread
    message_id = min(read_input.message_id, thread.last_message_id)
    await (await transaction.session.connection()).execute(
        MARK_READ, {"thread": thread.id, "member": user_id, "message": message_id}
    )
    transaction.socket_events.emit_to_users("thread:updated", {"threadId": thread.id}, [user_id])


async def load_messages(
    transaction: Transaction, user: User, thread_id: UUID, query: MessagesQuery
) -> Page[MessageItem]:
    """Each page is in ascending id order, whichever way the pages go."""
    await load_membership(transaction, user.id, thread_id)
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
