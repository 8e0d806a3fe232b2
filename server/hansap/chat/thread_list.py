"""The caller's threads, as the chat list shows them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, literal_column, select

from hansap.chat.models import ChatThread, Message, ThreadMember
from hansap.chat.schemas import ThreadItem
from hansap.chat.threads import IS_CLOSED, IS_COUNTERPART
from hansap.errors import NotFoundError
from hansap.orders.models import Order
from hansap.orders.presentation import get_summary_fields
from hansap.pagination import Page, PageQuery, load_time_page
from hansap.runtime import Transaction
from hansap.users.models import User

SELECT_THREADS = (
    select(ThreadMember, Order, User, Message, IS_CLOSED.label("is_closed"))
    .select_from(ThreadMember)
    .join(ChatThread, ChatThread.id == ThreadMember.thread_id)
    .join(Order, Order.id == ChatThread.order_id)
    .join(User, IS_COUNTERPART)
    .outerjoin(
        Message, (Message.thread_id == ChatThread.id) & (Message.id == ChatThread.last_message_id)
    )
)


def build_thread_item(row: Row[*tuple[Any, ...]], now: datetime) -> ThreadItem:
    return ThreadItem(
        id=row.ThreadMember.thread_id,
        order_id=row.Order.id,
        order=get_summary_fields(row.Order, now),
        agreed_price_krw=row.Order.agreed_price_krw,
        counterpart=row.User,
        last_message=row.Message,
        last_activity_at=row.ThreadMember.last_activity_at,
        unread_count=row.ThreadMember.unread_count,
        is_closed=row.is_closed,
    )


async def load_threads(transaction: Transaction, user: User, query: PageQuery) -> Page[ThreadItem]:
    rows, next_cursor = await load_time_page(
        transaction.session,
        SELECT_THREADS.where(ThreadMember.user_id == user.id),
        query,
        (ThreadMember.last_activity_at, ThreadMember.thread_id),
    )
    items = [build_thread_item(row, transaction.now) for row in rows]
    return Page[ThreadItem](items=items, next_cursor=next_cursor)


async def load_thread(transaction: Transaction, user: User, thread_id: UUID) -> ThreadItem:
    result = await transaction.session.execute(
        SELECT_THREADS.where(ThreadMember.user_id == user.id, ThreadMember.thread_id == thread_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return build_thread_item(row, transaction.now)


async def count_unread_messages(transaction: Transaction, user: User) -> int:
    result = await transaction.session.execute(
        select(func.coalesce(func.sum(ThreadMember.unread_count), 0)).where(
            ThreadMember.user_id == user.id, ThreadMember.unread_count > literal_column("0")
        )
    )
    return result.scalar_one()
