"""An order together with the facts about one viewer that decide what they may see and do."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload, with_expression

from hansap.bids.models import Bid
from hansap.blocks.conditions import has_blocked
from hansap.distance import is_within_dispatch_radius, measure_distance_m
from hansap.orders.enums import UNASSIGNED_STATES, OrderState
from hansap.orders.errors import OrderNotFoundError, TakenOrderHiddenError
from hansap.orders.handover_conditions import Handover, is_handed_over, is_handover_of
from hansap.orders.models import ACTIVE_BID_COUNT, Order
from hansap.orders.visibility import (
    IS_NATIONWIDE,
    is_eligible_operator,
    is_order_blocked_for,
    select_yard_point,
)
from hansap.runtime import Transaction
from hansap.users.models import User


@dataclass(frozen=True)
class OrderView:
    viewer: User
    now: datetime
    order: Order
    own_bid: Bid | None
    distance_m: float | None
    is_offered: bool
    """The viewer is an eligible operator whose yard is in range, whatever the order's state."""
    is_blocked: bool
    """A block hides the order from the viewer, unless the viewer is one of its parties."""
    has_blocked_counterpart: bool
    is_blocked_by_counterpart: bool
    handover_id: UUID | None
    """The linked handover that is neither cancelled nor expired."""

    @property
    def state(self) -> OrderState:
        return self.order.get_state(self.now)

    @property
    def is_poster(self) -> bool:
        return self.viewer.id == self.order.poster_id

    @property
    def is_operator(self) -> bool:
        return self.viewer.id == self.order.assigned_operator_id

    @property
    def is_party(self) -> bool:
        return self.is_poster or self.is_operator


ORDER_ITEM_OPTIONS = (
    joinedload(Order.poster),
    joinedload(Order.operator),
    joinedload(Order.thread),
    joinedload(Order.ratings),
    joinedload(Order.no_show_report),
    with_expression(Order.active_bid_count, ACTIVE_BID_COUNT),
    with_expression(Order.is_handed_over, is_handed_over(Order)),
)

viewer_id = bindparam("viewer_id", type_=User.id.type)
yard_point = select_yard_point(viewer_id)
is_in_range = is_within_dispatch_radius(Order.site_point, yard_point)
counterpart_id = func.coalesce(func.nullif(Order.poster_id, viewer_id), Order.assigned_operator_id)

SELECT_ORDER_VIEW = (
    select(
        Order,
        Bid,
        measure_distance_m(Order.site_point, yard_point),
        yard_point.is_not(None) & (IS_NATIONWIDE | is_in_range) & is_eligible_operator(viewer_id),
        is_order_blocked_for(viewer_id),
        has_blocked(viewer_id, counterpart_id),
        has_blocked(counterpart_id, viewer_id),
        select(Handover.id).where(is_handover_of(Order)).scalar_subquery(),
    )
    .outerjoin(Bid, (Bid.order_id == Order.id) & (Bid.operator_id == viewer_id))
    .where(Order.id == bindparam("order_id"))
    .options(*ORDER_ITEM_OPTIONS)
    .execution_options(populate_existing=True)
)


async def load_order_view(transaction: Transaction, order_id: UUID, viewer: User) -> OrderView:
    """Load the view without checking that `viewer` may read the order."""
    result = await transaction.session.execute(
        SELECT_ORDER_VIEW, {"order_id": order_id, "viewer_id": viewer.id}
    )
    row = result.unique().one_or_none()
    if row is None:
        raise OrderNotFoundError(f"order {order_id} does not exist")
    return OrderView(viewer, transaction.now, *row)


def check_can_read(view: OrderView) -> None:
    if view.is_party or (view.own_bid and not view.is_blocked):
        return
    if view.is_offered and view.state in UNASSIGNED_STATES:
        return
    if view.is_offered and view.order.assigned_operator_id:
        raise TakenOrderHiddenError(f"order {view.order.id} went to another operator")
    raise OrderNotFoundError(f"order {view.order.id} does not exist")


async def read_order_view(transaction: Transaction, order_id: UUID, viewer: User) -> OrderView:
    view = await load_order_view(transaction, order_id, viewer)
    check_can_read(view)
    return view


async def lock_order(transaction: Transaction, order_id: UUID) -> None:
    """Lock an original order before its handover, and any order before a user."""
    await transaction.session.execute(
        select(Order.id).where(Order.id == order_id).with_for_update(key_share=True)
    )


async def lock_order_view(transaction: Transaction, order_id: UUID, viewer: User) -> OrderView:
    """Lock the order, then read it as the previous lock holder left it."""
    await lock_order(transaction, order_id)
    return await read_order_view(transaction, order_id, viewer)
