"""Building order responses. A field is added only for the viewers who may read it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hansap.distance import round_to_km
from hansap.errors import is_allowed
from hansap.limits import MAX_PRICE_RAISE_COUNT
from hansap.operators.equipment import owns_bucket_class
from hansap.orders.allowed_actions import list_allowed_actions
from hansap.orders.enums import UNASSIGNED_STATES, OrderWarning
from hansap.orders.models import Order
from hansap.orders.overlaps import has_overlapping_bid, has_overlapping_job
from hansap.orders.schemas import HandoverSummary, OrderDetail, OrderItem, OrderSummary
from hansap.orders.view import OrderView, read_order_view
from hansap.profiles.loading import load_profiles
from hansap.profiles.schemas import PublicProfile
from hansap.ratings.window import (
    check_rating_window,
    find_given_rating,
    find_visible_received_rating,
)
from hansap.runtime import Transaction
from hansap.users.models import User
from hansap.users.phone_numbers import format_phone_number

Fields = dict[str, object]


def get_summary_fields(order: Order, now: datetime) -> Fields:
    fields = {name: getattr(order, name) for name in OrderSummary.model_fields}
    return fields | {"state": order.get_state(now)}


def get_public_item_fields(order: Order, now: datetime) -> Fields:
    is_linked_handover = order.original_order_id is not None
    return get_summary_fields(order, now) | {"is_linked_handover": is_linked_handover}


def get_counterpart(order: Order, viewer_id: UUID) -> User | None:
    return order.operator if viewer_id == order.poster_id else order.poster


def get_party_item_fields(order: Order, party_id: UUID, now: datetime) -> Fields:
    is_poster = party_id == order.poster_id
    return {
        "is_handed_over": order.is_handed_over,
        "no_show_status": order.no_show_report.status if order.no_show_report else None,
        "assigned_operator_id": order.assigned_operator_id,
        "agreed_price_krw": order.agreed_price_krw,
        "counterpart": get_counterpart(order, party_id),
        "thread_id": order.thread.id if order.thread else None,
        "bid_count": order.active_bid_count if is_poster else None,
        "closed_at": order.closed_at,
        "job_days": order.job_days if is_poster else order.operator_job_days,
        "total_krw": order.total_krw,
        "paid_at": None if is_poster else order.paid_at,
        "rating_given": find_given_rating(order, party_id),
        "rating_received": find_visible_received_rating(order, party_id, now),
        "is_rating_due": is_allowed(check_rating_window, order, party_id, now),
    }


def build_order_item(order: Order, party_id: UUID, now: datetime) -> OrderItem:
    """`order` must be loaded with ORDER_ITEM_OPTIONS."""
    fields = get_public_item_fields(order, now) | get_party_item_fields(order, party_id, now)
    return OrderItem.model_validate(fields)


def get_party_detail_fields(view: OrderView) -> Fields:
    order = view.order
    counterpart = get_counterpart(order, view.viewer.id)
    is_blocked = view.has_blocked_counterpart or view.is_blocked_by_counterpart
    phone = counterpart.phone if counterpart and not is_blocked else None
    return get_party_item_fields(order, view.viewer.id, view.now) | {
        "access_note": order.access_note,
        "counterpart_phone": format_phone_number(phone) if phone else None,
        "is_counterpart_blocked": view.has_blocked_counterpart,
        "cancelled_by": order.cancelled_by,
        "cancel_reason": order.cancel_reason,
        "no_show_report": order.no_show_report,
    }


def get_poster_detail_fields(order: Order) -> Fields:
    return {
        "original_order_id": order.original_order_id,
        "operators_in_range": order.operators_in_range,
        "remaining_price_raises": MAX_PRICE_RAISE_COUNT - order.price_raise_count,
    }


async def load_order_detail(transaction: Transaction, order_id: UUID, viewer: User) -> OrderDetail:
    view = await read_order_view(transaction, order_id, viewer)
    order = view.order
    has_distance = view.distance_m is not None and not view.is_poster
    fields = get_public_item_fields(order, view.now) | {
        "description": order.description,
        "payment_term": order.payment_term,
        "work_ends_at": order.work_ends_at,
        "allowed_actions": list_allowed_actions(view),
        "counterpart_profile": await load_counterpart_profile(transaction, view),
        "distance_km": round_to_km(view.distance_m or 0) if has_distance else None,
        "own_bid": view.own_bid,
    }
    if view.is_party:
        fields |= get_party_detail_fields(view)
        fields["handover"] = await load_handover_summary(transaction, view)
    elif view.state in UNASSIGNED_STATES:
        fields["warnings"] = await load_warnings(transaction, view)
    if view.is_poster:
        fields |= get_poster_detail_fields(order)
    return OrderDetail.model_validate(fields)


async def load_counterpart_profile(
    transaction: Transaction, view: OrderView
) -> PublicProfile | None:
    counterpart = get_counterpart(view.order, view.viewer.id)
    if counterpart is None:
        return None
    profiles = await load_profiles(transaction, [counterpart], view.order.get_side(counterpart.id))
    return profiles[counterpart.id]


async def load_handover_summary(
    transaction: Transaction, view: OrderView
) -> HandoverSummary | None:
    """The original client learns of a handover only while a colleague does the job."""
    if view.handover_id is None or (view.is_poster and not view.order.is_handed_over):
        return None
    handover = await transaction.session.get_one(
        Order, view.handover_id, options=[joinedload(Order.operator)], populate_existing=True
    )
    return HandoverSummary(
        order_id=handover.id if view.is_operator else None, colleague=handover.operator
    )


async def load_warnings(transaction: Transaction, view: OrderView) -> list[OrderWarning]:
    operator_id = view.viewer.id
    conditions = {
        OrderWarning.MISSING_EQUIPMENT: ~owns_bucket_class(operator_id, view.order.bucket_class),
        OrderWarning.OVERLAPPING_JOB: has_overlapping_job(operator_id),
        OrderWarning.OVERLAPPING_BID: has_overlapping_bid(operator_id),
    }
    result = await transaction.session.execute(
        select(*conditions.values()).where(Order.id == view.order.id)
    )
    return [warning for warning, applies in zip(conditions, result.one(), strict=True) if applies]
