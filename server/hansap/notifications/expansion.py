"""Expanding outbox events into inbox entries and one push delivery per device."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import any_, case, exists, func, insert, literal, select, update

from hansap.distance import is_within_dispatch_radius, measure_distance_m
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.models import DeviceToken, Notification, OutboxEvent, PushDelivery
from hansap.notifications.preferences import IS_EVENT_CHANNEL_ENABLED, accepts_new_order_push
from hansap.operators.models import OperatorProfile
from hansap.orders.models import Order
from hansap.orders.updates import announce_order_update
from hansap.orders.visibility import is_eligible_operator
from hansap.realtime.models import SocketConnection
from hansap.runtime import Runtime, Transaction
from hansap.users.models import User

DIRECT_BATCH_SIZE = 200
# A recipient who seems to be in the room is pushed only if the message stays unread this long,
# which covers a socket that died without closing.
IN_ROOM_PUSH_DELAY = timedelta(seconds=30)

DELIVERY_COLUMNS = ["event_id", "is_broadcast", "user_id", "token", "available_at", "distance_m"]
INBOX_COLUMNS = ["kind", "order_id", "actor_id", "amount_krw", "created_at"]


async def claim_events(
    transaction: Transaction, *, is_broadcast: bool, limit: int
) -> Sequence[OutboxEvent]:
    unexpanded = (
        select(OutboxEvent.id)
        .where(OutboxEvent.expanded_at.is_(None), OutboxEvent.is_broadcast == is_broadcast)
        .order_by(OutboxEvent.id)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    events = await transaction.session.scalars(
        update(OutboxEvent)
        .where(OutboxEvent.id == unexpanded.c.id)
        .values(expanded_at=transaction.now)
        .returning(OutboxEvent)
        .execution_options(synchronize_session=False)
    )
    return events.all()


async def expand_direct_events(runtime: Runtime) -> bool:
    """Expand one batch of events with named recipients; return whether there was any."""
    async with runtime.begin_transaction() as transaction:
        events = await claim_events(transaction, is_broadcast=False, limit=DIRECT_BATCH_SIZE)
        if events:
            event_ids = [event.id for event in events]
            await insert_inbox_entries(transaction, event_ids)
            await insert_direct_deliveries(transaction, event_ids)
        return bool(events)


IS_RECIPIENT = (
    (User.id == any_(OutboxEvent.recipient_ids))
    & User.deleted_at.is_(None)
    & ~OutboxEvent.is_hidden_from(User.id)
)


async def insert_inbox_entries(transaction: Transaction, event_ids: list[int]) -> None:
    entries = (
        select(*(getattr(OutboxEvent, name) for name in INBOX_COLUMNS), User.id)
        .join(User, IS_RECIPIENT)
        .where(OutboxEvent.id.in_(event_ids), OutboxEvent.kind != NotificationKind.CHAT_MESSAGE)
    )
    user_ids = await transaction.session.scalars(
        insert(Notification)
        .from_select([*INBOX_COLUMNS, "user_id"], entries)
        .returning(Notification.user_id)
    )
    transaction.socket_events.emit_to_users("notification:new", {}, set(user_ids))


async def insert_direct_deliveries(transaction: Transaction, event_ids: list[int]) -> None:
    is_in_room = exists().where(
        SocketConnection.user_id == User.id, SocketConnection.thread_id == OutboxEvent.thread_id
    )
    now = transaction.now
    available_at = case((is_in_room, now + IN_ROOM_PUSH_DELAY), else_=now)
    deliveries = (
        select(OutboxEvent.id, literal(False), User.id, DeviceToken.token, available_at, literal(0))
        .select_from(OutboxEvent)
        .join(User, IS_RECIPIENT)
        .join(DeviceToken, DeviceToken.user_id == User.id)
        .where(OutboxEvent.id.in_(event_ids), IS_EVENT_CHANNEL_ENABLED)
        .order_by(OutboxEvent.id)
    )
    await transaction.session.execute(
        insert(PushDelivery).from_select(DELIVERY_COLUMNS, deliveries)
    )


async def expand_broadcast_event(runtime: Runtime) -> bool:
    """Expand one alert to the operators in range; return whether there was one."""
    async with runtime.begin_transaction() as transaction:
        events = await claim_events(transaction, is_broadcast=True, limit=1)
        for event in events:
            await insert_broadcast_deliveries(transaction, event)
        return bool(events)


async def insert_broadcast_deliveries(transaction: Transaction, event: OutboxEvent) -> None:
    session = transaction.session
    order = await session.get_one(Order, event.order_id)
    operators = (
        select(
            OperatorProfile.user_id,
            measure_distance_m(OperatorProfile.yard_point, Order.site_point).label("distance_m"),
        )
        .join(Order, is_within_dispatch_radius(OperatorProfile.yard_point, Order.site_point))
        .where(Order.id == order.id, is_eligible_operator(OperatorProfile.user_id))
        .cte()
    )
    deliveries = (
        select(
            literal(event.id),
            literal(True),
            User.id,
            DeviceToken.token,
            literal(transaction.now),
            operators.c.distance_m,
        )
        .select_from(operators)
        .join(User, User.id == operators.c.user_id)
        .join(DeviceToken, DeviceToken.user_id == User.id)
        .where(accepts_new_order_push(order.bucket_class, transaction.now))
    )
    insert_deliveries = insert(PushDelivery).from_select(DELIVERY_COLUMNS, deliveries)
    # Updated last, at the commit, so that the order's row lock never delays an accept.
    order.operators_in_range = await session.scalar(
        select(func.count()).select_from(operators).add_cte(insert_deliveries.cte())
    )
    announce_order_update(transaction, order)
