"""Who is offered an order. The list, the detail, the writes and the pushes all use these."""

from datetime import datetime

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.orm import aliased

from hansap.blocks.conditions import UserIdExpression, list_pair_blocks
from hansap.operators.models import OperatorProfile
from hansap.orders.enums import OrderType
from hansap.orders.models import Order
from hansap.tables import inline_enum

IS_NATIONWIDE = Order.type == inline_enum(OrderType.MONTHLY)


def select_yard_point(operator_id: UserIdExpression) -> ScalarSelect[str | None]:
    profile = aliased(OperatorProfile)
    return select(profile.yard_point).where(profile.user_id == operator_id).scalar_subquery()


def is_open_to_operators(now: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """Whether the order takes accepts or bids at `now`, even if the scheduler is late."""
    # Only the two site indexes match this form. A condition on `state`, or on either time alone,
    # also matches the scheduler's indexes, which the planner then prefers to a nearest-first walk.
    deadline = func.least(Order.starts_at, Order.bidding_ends_at)
    return Order.closed_at.is_(None) & Order.assigned_operator_id.is_(None) & (deadline > now)


def list_order_blocks(user_id: UserIdExpression) -> list[ColumnElement[bool]]:
    """A block with a linked handover's original client hides it, like a block with its poster."""
    return [
        *list_pair_blocks(user_id, Order.poster_id),
        *list_pair_blocks(user_id, Order.original_client_id),
    ]


def is_order_blocked_for(user_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(*list_order_blocks(user_id))


def is_eligible_operator(operator_id: UserIdExpression) -> ColumnElement[bool]:
    """Whether `operator_id` may take the order, distance aside."""
    return and_(
        Order.poster_id != operator_id,
        Order.original_client_id.is_distinct_from(operator_id),
        # The planner joins each NOT EXISTS, but guesses that a negated OR removes most rows.
        *(~has_block for has_block in list_order_blocks(operator_id)),
    )
