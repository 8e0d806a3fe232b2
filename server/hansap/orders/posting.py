"""Posting an order, handing a job over, and raising a price."""

import hashlib
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from hansap.addresses.lookup import locate_address
from hansap.errors import check_field
from hansap.korean_time import combine_korean_time
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import alert_nearby_operators
from hansap.orders.enums import OrderState, OrderType
from hansap.orders.errors import IdempotencyKeyReusedError
from hansap.orders.inputs import HandoverInput, OrderInput
from hansap.orders.models import WORK_DAY_DURATION, Order
from hansap.orders.permissions import check_can_hand_over, check_can_raise_price
from hansap.orders.reminders import schedule_poster_reminder
from hansap.orders.updates import announce_order_update
from hansap.orders.validation import validate_order_input, validate_price
from hansap.orders.view import lock_order_view
from hansap.runtime import Transaction
from hansap.users.access import check_can_trade, lock_current_user
from hansap.users.enums import Role
from hansap.users.models import User

BIDDING_WINDOWS = {
    OrderType.URGENT: timedelta(minutes=60),
    OrderType.MONTHLY: timedelta(hours=72),
}

# What a linked handover copies from the job that it passes on.
HANDOVER_FIELDS = (
    *("site_address", "area_name", "site_lat", "site_lng", "access_note"),
    *("work_date", "end_date", "start_time", "starts_at", "work_ends_at"),
    *("bucket_class", "undercarriage", "attachments"),
)


async def post_order(
    transaction: Transaction, poster: User, order_input: OrderInput, idempotency_key: str | None
) -> UUID:
    """Return the id of the new order, or of the first order with the same `idempotency_key`."""
    # The lock also makes a concurrent retry wait for the first request's order.
    await lock_current_user(transaction, poster)
    request_hash = hashlib.sha256(order_input.model_dump_json().encode()).hexdigest()
    if idempotency_key and (first := await find_order(transaction, poster, idempotency_key)):
        if first.request_hash != request_hash:
            raise IdempotencyKeyReusedError("Idempotency-Key was used with a different order")
        return first.id

    check_can_trade(poster, transaction.now)
    validate_order_input(order_input, transaction.now)
    location = locate_address(order_input.site_address, field_name="siteAddress")
    last_work_date = order_input.end_date or order_input.work_date
    order = Order(
        **order_input.model_dump(by_alias=False),
        poster_id=poster.id,
        poster_role=poster.active_role,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        area_name=location.area_name,
        site_lat=location.lat,
        site_lng=location.lng,
        starts_at=combine_korean_time(order_input.work_date, order_input.start_time),
        work_ends_at=combine_korean_time(last_work_date, order_input.start_time)
        + WORK_DAY_DURATION,
    )
    await publish_order(transaction, order)
    return order.id


async def find_order(transaction: Transaction, poster: User, idempotency_key: str) -> Order | None:
    return await transaction.session.scalar(
        select(Order).where(Order.poster_id == poster.id, Order.idempotency_key == idempotency_key)
    )


async def hand_over_job(
    transaction: Transaction, order_id: UUID, operator: User, handover_input: HandoverInput
) -> UUID:
    """Post an order linked to the operator's job, and return the new order's id."""
    view = await lock_order_view(transaction, order_id, operator)
    check_can_hand_over(view)
    original = view.order
    order_type = OrderType.MONTHLY if original.type is OrderType.MONTHLY else OrderType.GENERAL
    validate_price(order_type, handover_input.price_krw)
    description = handover_input.description
    handover = Order(
        **{name: getattr(original, name) for name in HANDOVER_FIELDS},
        type=order_type,
        poster_id=operator.id,
        poster_role=Role.OPERATOR,
        original_order_id=original.id,
        original_client_id=original.poster_id,
        price_krw=handover_input.price_krw,
        payment_term=handover_input.payment_term,
        description=original.description if description is None else description,
    )
    await publish_order(transaction, handover)
    return handover.id


async def publish_order(transaction: Transaction, order: Order) -> None:
    order.id = uuid4()
    order.created_at = transaction.now
    order.state = OrderState.OPEN if order.type is OrderType.GENERAL else OrderState.BIDDING
    order.bidding_ends_at = compute_bidding_end(order, transaction.now)
    schedule_poster_reminder(order, transaction.now)
    transaction.session.add(order)
    await transaction.session.flush()
    alert_nearby_operators(transaction, NotificationKind.NEW_ORDER, order)


def compute_bidding_end(order: Order, now: datetime) -> datetime | None:
    window = BIDDING_WINDOWS.get(order.type)
    return min(now + window, order.starts_at) if window else None


async def raise_price(
    transaction: Transaction, order_id: UUID, poster: User, price_krw: int
) -> None:
    view = await lock_order_view(transaction, order_id, poster)
    check_can_raise_price(view)
    order = view.order
    is_higher = order.price_krw is not None and price_krw > order.price_krw
    check_field(is_higher, "priceKrw", "not_higher", f"must exceed {order.price_krw}")
    order.price_krw = price_krw
    order.price_raise_count += 1
    alert_nearby_operators(transaction, NotificationKind.PRICE_RAISED, order)
    announce_order_update(transaction, order)
