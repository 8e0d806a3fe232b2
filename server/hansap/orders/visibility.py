"""Who is offered an order. The list, the detail, the writes and the pushes all use these."""

from datetime import datetime

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from hansap.blocks.conditions import UserIdExpression, is_blocked_pair
from hansap.operators.models import OperatorProfile
from hansap.orders.enums import UNASSIGNED_STATES, OrderType
from hansap.orders.models import Order, has_state
from hansap.tables import inline_enum

IS_NATIONWIDE = Order.type == inline_enum(OrderType.MONTHLY)


def select_yard_point(operator_id: UserIdExpression) -> ScalarSelect[str | None]:
    profile = aliased(OperatorProfile)
    return select(profile.yard_point).where(profile.user_id == operator_id).scalar_subquery()


def is_open_to_operators(now: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """Whether the order takes accepts or bids at `now`, even if the scheduler is late."""
    return (
        has_state(*UNASSIGNED_STATES)
        & (Order.starts_at > now)
        & (Order.bidding_ends_at.is_(None) | (Order.bidding_ends_at > now))
    )


def is_order_blocked_for(user_id: UserIdExpression) -> ColumnElement[bool]:
    """A block with a linked handover's original client hides it, like a block with its poster."""
    return is_blocked_pair(user_id, Order.poster_id) | is_blocked_pair(
        user_id, Order.original_client_id
    )


def is_eligible_operator(operator_id: UserIdExpression) -> ColumnElement[bool]:
    """Whether `operator_id` may take the order, distance aside."""
    return (
        (Order.poster_id != operator_id)
        & Order.original_client_id.is_distinct_from(operator_id)
        & ~is_order_blocked_for(operator_id)
    )
