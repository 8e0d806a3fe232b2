"""Opening and closing threads."""

from uuid import UUID, uuid4

from sqlalchemy import select

from hansap.blocks.conditions import is_blocked_pair
from hansap.chat.models import ChatThread, ThreadMember
from hansap.orders.models import Order
from hansap.runtime import Transaction
from hansap.users.models import User

IS_COUNTERPART = User.id == ThreadMember.counterpart_id
# For a statement that joins a ThreadMember to its counterpart's User row.
IS_CLOSED = User.deleted_at.is_not(None) | is_blocked_pair(ThreadMember.user_id, User.id)


async def open_thread(transaction: Transaction, order: Order) -> None:
    client_id, operator_id = order.poster_id, order.operator_id
    thread = ChatThread(id=uuid4(), order_id=order.id, client_id=client_id, operator_id=operator_id)
    transaction.session.add(thread)
    await transaction.session.flush()
    transaction.session.add_all(
        ThreadMember(
            thread_id=thread.id,
            user_id=user_id,
            counterpart_id=counterpart_id,
            last_activity_at=transaction.now,
        )
        for user_id, counterpart_id in ((client_id, operator_id), (operator_id, client_id))
    )
    transaction.socket_events.emit_to_users(
        "thread:updated", {"threadId": thread.id}, order.party_ids
    )


async def announce_closed_threads(
    transaction: Transaction, *, user_id: UUID, counterpart_id: UUID | None = None
) -> None:
    """Emit `thread:closed` for the user's threads with `counterpart_id`, or for all of them."""
    statement = select(ThreadMember).where(ThreadMember.user_id == user_id)
    if counterpart_id:
        statement = statement.where(ThreadMember.counterpart_id == counterpart_id)
    for member in await transaction.session.scalars(statement):
        transaction.socket_events.emit_to_users(
            "thread:closed", {"threadId": member.thread_id}, [user_id, member.counterpart_id]
        )
