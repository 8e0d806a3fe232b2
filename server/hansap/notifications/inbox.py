from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from hansap.notifications.models import Notification
from hansap.notifications.rendering import (
    RENDERED_ORDER_COLUMNS,
    Actor,
    get_recipient_role,
    render_notification,
)
from hansap.notifications.schemas import NotificationItem
from hansap.orders.models import Order
from hansap.pagination import Page, PageQuery, load_time_page
from hansap.runtime import Transaction
from hansap.users.models import User


def is_in_inbox_of(user: User) -> ColumnElement[bool]:
    return (Notification.user_id == user.id) & ~Notification.is_hidden_from(user.id)


def build_notification_item(
    user: User, notification: Notification, order: Order | None, actor_name: str | None
) -> NotificationItem:
    text = render_notification(
        notification.kind,
        user.locale,
        order=order,
        actor_name=actor_name,
        amount_krw=notification.amount_krw,
    )
    return NotificationItem(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        order_id=notification.order_id,
        role=get_recipient_role(order, user.id),
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )


async def load_notifications(
    transaction: Transaction, user: User, query: PageQuery
) -> Page[NotificationItem]:
    statement = (
        select(Notification, Order, Actor.display_name)
        .outerjoin(Order, Order.id == Notification.order_id)
        .outerjoin(Actor, Actor.id == Notification.actor_id)
        .where(is_in_inbox_of(user))
        .options(RENDERED_ORDER_COLUMNS)
    )
    rows, next_cursor = await load_time_page(
        transaction.session, statement, query, (Notification.created_at, Notification.id)
    )
    items = [
        build_notification_item(user, row.Notification, row.Order, row.display_name) for row in rows
    ]
    return Page[NotificationItem](items=items, next_cursor=next_cursor)


async def count_unread_notifications(transaction: Transaction, user: User) -> int:
    result = await transaction.session.execute(
        select(func.count()).where(is_in_inbox_of(user), Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notifications_read(
    transaction: Transaction, user: User, notification_id: UUID | None
) -> None:
    """Mark one notification read, or all of them when `notification_id` is None."""
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await transaction.session.execute(statement.values(read_at=transaction.now))
