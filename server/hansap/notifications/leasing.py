"""Leasing a batch of due push deliveries, and rendering the ones that are still relevant."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import BigInteger, Row, any_, bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from hansap.adapters.protocols import PushToken
from hansap.chat.models import Message, ThreadMember
from hansap.notifications.kinds import get_channel
from hansap.notifications.models import DeviceToken, OutboxEvent, PushDelivery
from hansap.notifications.rendering import (
    RENDERED_ORDER_COLUMNS,
    Actor,
    NotificationText,
    get_recipient_role,
    render_notification,
)
from hansap.orders.models import Order
from hansap.orders.visibility import is_open_to_operators
from hansap.runtime import Transaction
from hansap.users.models import User

# Longer than the outbound timeout. A batch whose worker died becomes available after this.
LEASE_DURATION = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 4


@dataclass(frozen=True)
class Push:
    delivery_id: int
    attempt_count: int
    token: PushToken
    text: NotificationText
    data: dict[str, str]


is_message_unread = Message.id.is_not(None) & exists().where(
    ThreadMember.thread_id == OutboxEvent.thread_id,
    ThreadMember.user_id == PushDelivery.user_id,
    ThreadMember.last_read_message_id < OutboxEvent.message_id,
)

SELECT_RELEVANT_PUSHES = (
    select(
        PushDelivery.id,
        PushDelivery.attempt_count,
        PushDelivery.user_id,
        DeviceToken.token,
        DeviceToken.platform,
        User.locale,
        OutboxEvent.kind,
        OutboxEvent.amount_krw,
        OutboxEvent.thread_id,
        Order,
        Actor.display_name.label("actor_name"),
        Message.text.label("message_text"),
    )
    .select_from(PushDelivery)
    .join(OutboxEvent, OutboxEvent.id == PushDelivery.event_id)
    .join(User, User.id == PushDelivery.user_id)
    .join(DeviceToken, (DeviceToken.token == PushDelivery.token) & (DeviceToken.user_id == User.id))
    .outerjoin(Order, Order.id == OutboxEvent.order_id)
    .outerjoin(Actor, Actor.id == OutboxEvent.actor_id)
    .outerjoin(
        Message,
        (Message.thread_id == OutboxEvent.thread_id) & (Message.id == OutboxEvent.message_id),
    )
    .where(
        PushDelivery.id == any_(bindparam("delivery_ids", type_=ARRAY(BigInteger))),
        PushDelivery.attempt_count <= MAX_ATTEMPT_COUNT,
        ~PushDelivery.is_broadcast | is_open_to_operators(bindparam("now")),
        OutboxEvent.message_id.is_(None) | is_message_unread,
        ~OutboxEvent.is_hidden_from(PushDelivery.user_id),
    )
    .order_by(PushDelivery.distance_m, PushDelivery.id)
    .options(RENDERED_ORDER_COLUMNS)
)


async def lease_deliveries(
    transaction: Transaction, *, is_broadcast: bool, limit: int
) -> Sequence[int]:
    due = (
        select(PushDelivery.id)
        .where(
            PushDelivery.is_broadcast == is_broadcast, PushDelivery.available_at <= transaction.now
        )
        .order_by(PushDelivery.distance_m, PushDelivery.id)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    delivery_ids = await transaction.session.scalars(
        update(PushDelivery)
        .where(PushDelivery.id == due.c.id)
        .values(
            available_at=transaction.now + LEASE_DURATION,
            attempt_count=PushDelivery.attempt_count + 1,
        )
        .returning(PushDelivery.id)
        .execution_options(synchronize_session=False)
    )
    return delivery_ids.all()


async def load_relevant_pushes(transaction: Transaction, delivery_ids: Sequence[int]) -> list[Push]:
    """Leave out a closed order's alert, a read message, a blocked sender and a removed token."""
    rows = await transaction.session.execute(
        SELECT_RELEVANT_PUSHES, {"delivery_ids": delivery_ids, "now": transaction.now}
    )
    return [build_push(row) for row in rows]


def build_push(row: Row[*tuple[Any, ...]]) -> Push:
    data = {
        "kind": row.kind,
        "channelId": get_channel(row.kind),
        "role": get_recipient_role(row.Order, row.user_id),
        "orderId": row.Order.id if row.Order else None,
        "threadId": row.thread_id,
    }
    return Push(
        delivery_id=row.id,
        attempt_count=row.attempt_count,
        token=PushToken(row.token, row.platform),
        text=render_notification(
            row.kind,
            row.locale,
            order=row.Order,
            actor_name=row.actor_name,
            amount_krw=row.amount_krw,
            message_text=row.message_text or "",
        ),
        data={key: str(value) for key, value in data.items() if value is not None},
    )
