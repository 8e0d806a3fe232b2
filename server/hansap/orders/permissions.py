"""When each action on an order is allowed. Each check raises the error that refuses the action.

Services call these checks, and `allowedActions` lists the ones that pass.
"""

from datetime import timedelta

from hansap.bids.errors import BidChangedError, BiddingEndedError
from hansap.bids.models import BidState
from hansap.errors import ActionForbiddenError, DeadlinePassedError
from hansap.limits import MAX_PRICE_RAISE_COUNT
from hansap.operators.profile import check_has_yard
from hansap.orders.enums import ACTIVE_STATES, OrderState, OrderType
from hansap.orders.errors import (
    HandoverUnavailableError,
    InvalidOrderStateError,
    NoShowPendingError,
    OrderAlreadyTakenError,
    OrderClosedError,
    OrderNotFoundError,
    OwnOrderError,
    PriceRaiseLimitReachedError,
    WorkDayEndedError,
)
from hansap.orders.models import AUTO_COMPLETION_DELAY, WORK_DAY_DURATION
from hansap.orders.view import OrderView
from hansap.ratings.window import check_rating_window
from hansap.strikes.models import UNRESOLVED_STATUSES, NoShowStatus
from hansap.users.access import check_can_trade

NO_SHOW_REPORT_WINDOW = timedelta(hours=2)


def check_is_poster(view: OrderView) -> None:
    if not view.is_poster:
        raise ActionForbiddenError("only the order's poster can do this")


def check_is_operator(view: OrderView) -> None:
    if not view.is_operator:
        raise ActionForbiddenError("only the order's assigned operator can do this")


def check_is_party(view: OrderView) -> None:
    if not view.is_party:
        raise ActionForbiddenError("only the order's poster or assigned operator can do this")


def check_state(view: OrderView, expected_state: OrderState) -> None:
    if view.state is expected_state:
        return
    is_closed = view.state not in ACTIVE_STATES
    error_class = OrderClosedError if is_closed else InvalidOrderStateError
    raise error_class(f"order state is {view.state}, expected {expected_state}")


def has_pending_no_show(view: OrderView) -> bool:
    report = view.order.no_show_report
    return report is not None and report.status is NoShowStatus.PENDING


def has_unresolved_no_show(view: OrderView) -> bool:
    report = view.order.no_show_report
    return report is not None and report.status in UNRESOLVED_STATUSES


def check_can_take(view: OrderView, expected_state: OrderState) -> None:
    """The rules that accepting and bidding share."""
    if view.is_poster:
        raise OwnOrderError("the poster cannot accept or bid on their own order")
    check_has_yard(view.viewer)
    if not view.is_offered:
        raise OrderNotFoundError(f"order {view.order.id} does not exist")
    if view.order.assigned_operator_id and not view.is_operator:
        raise OrderAlreadyTakenError("Already taken")
    check_state(view, expected_state)
    check_can_trade(view.viewer, view.now)


def check_can_accept(view: OrderView) -> None:
    check_can_take(view, OrderState.OPEN)


def check_can_bid(view: OrderView) -> None:
    check_can_take(view, OrderState.BIDDING)
    if view.order.bidding_ends_at and view.now >= view.order.bidding_ends_at:
        raise BiddingEndedError(f"bidding ended at {view.order.bidding_ends_at.isoformat()}")


def check_can_withdraw_bid(view: OrderView) -> None:
    check_state(view, OrderState.BIDDING)
    if view.own_bid is None or view.own_bid.state is not BidState.ACTIVE:
        raise BidChangedError("the caller has no active bid on this order")


def check_can_choose(view: OrderView) -> None:
    check_is_poster(view)
    check_state(view, OrderState.BIDDING)


def check_can_raise_price(view: OrderView) -> None:
    check_is_poster(view)
    if view.order.type is not OrderType.GENERAL:
        raise InvalidOrderStateError(f"a {view.order.type} order has no price")
    check_state(view, OrderState.OPEN)
    if view.order.price_raise_count >= MAX_PRICE_RAISE_COUNT:
        raise PriceRaiseLimitReachedError(f"priceKrw can rise {MAX_PRICE_RAISE_COUNT} times")


def check_can_cancel(view: OrderView) -> None:
    check_is_party(view)
    order = view.order
    if view.state not in ACTIVE_STATES or view.now >= order.work_ends_at + AUTO_COMPLETION_DELAY:
        raise OrderClosedError("the order is closed, or due for automatic completion")
    if view.is_operator and has_pending_no_show(view):
        raise NoShowPendingError("the operator cannot cancel while a no-show report is pending")
    has_first_day_ended = view.now >= order.starts_at + WORK_DAY_DURATION
    if view.is_poster and has_first_day_ended and not has_pending_no_show(view):
        raise WorkDayEndedError("the first work day has ended; complete the order instead")


def check_can_chat(view: OrderView) -> None:
    check_is_party(view)
    if view.order.thread is None:
        raise InvalidOrderStateError("the order has no operator")


def check_can_hand_over(view: OrderView) -> None:
    check_is_operator(view)
    check_state(view, OrderState.ASSIGNED)
    if view.order.original_order_id:
        raise HandoverUnavailableError("a linked handover cannot be handed on again")
    if view.handover_id:
        raise HandoverUnavailableError(f"the job already has handover {view.handover_id}")
    check_can_trade(view.viewer, view.now)


def check_can_complete(view: OrderView) -> None:
    check_is_poster(view)
    check_state(view, OrderState.IN_PROGRESS)


def check_can_report_no_show(view: OrderView) -> None:
    check_is_poster(view)
    check_state(view, OrderState.IN_PROGRESS)
    if view.order.no_show_report:
        raise InvalidOrderStateError("the order already has a no-show report")
    if view.now >= view.order.starts_at + NO_SHOW_REPORT_WINDOW:
        raise DeadlinePassedError("a no-show can be reported until 2 hours after the start")


def check_can_dispute_no_show(view: OrderView) -> None:
    check_is_operator(view)
    report = view.order.no_show_report
    if report is None or not has_pending_no_show(view):
        raise InvalidOrderStateError("the order has no pending no-show report")
    if view.now >= report.dispute_deadline:
        raise DeadlinePassedError("a no-show report can be disputed for 24 hours")


def check_work_has_started(view: OrderView) -> None:
    """True for good once the job has started, even if it is cancelled later."""
    order = view.order
    if order.assigned_operator_id is None or (order.closed_at or view.now) < order.starts_at:
        raise InvalidOrderStateError("the job has not started")


def check_can_enter_work_record(view: OrderView) -> None:
    check_is_operator(view)
    check_work_has_started(view)


def check_can_confirm_work_record(view: OrderView) -> None:
    check_is_poster(view)
    check_work_has_started(view)


def check_can_rate(view: OrderView) -> None:
    check_is_party(view)
    check_rating_window(view.order, view.viewer.id, view.now)


def check_can_mark_paid(view: OrderView) -> None:
    check_is_operator(view)
    check_state(view, OrderState.COMPLETED)


def check_can_post_again(view: OrderView) -> None:
    check_is_poster(view)
    if view.order.original_order_id:
        raise InvalidOrderStateError("a linked handover is posted from its original order")
    if view.state in ACTIVE_STATES and not has_unresolved_no_show(view):
        raise InvalidOrderStateError("the order is still active")
    check_can_trade(view.viewer, view.now)
