"""SQL conditions on an operator's other commitments during an order's working hours."""

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased

from hansap.bids.models import Bid, BidState
from hansap.blocks.conditions import UserIdExpression
from hansap.orders.enums import UNDERWAY_STATES
from hansap.orders.handover_conditions import is_handed_over
from hansap.orders.models import Order
from hansap.tables import inline_enum

OtherOrder = aliased(Order)

IS_OVERLAPPING = (
    (OtherOrder.id != Order.id)
    & (OtherOrder.starts_at < Order.work_ends_at)
    & (OtherOrder.work_ends_at > Order.starts_at)
)


def has_overlapping_job(operator_id: UserIdExpression) -> ColumnElement[bool]:
    """A job that a colleague has taken over leaves the operator free."""
    return (
        exists()
        .where(
            OtherOrder.assigned_operator_id == operator_id,
            OtherOrder.state.in_([inline_enum(state) for state in UNDERWAY_STATES]),
            IS_OVERLAPPING,
            ~is_handed_over(OtherOrder),
        )
        .correlate_except(OtherOrder)
    )


def has_overlapping_bid(operator_id: UserIdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            Bid.operator_id == operator_id,
            Bid.state == inline_enum(BidState.ACTIVE),
            Bid.order_id == OtherOrder.id,
            IS_OVERLAPPING,
        )
        .correlate_except(Bid, OtherOrder)
    )
