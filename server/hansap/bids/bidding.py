"""Placing, withdrawing and choosing a bid."""

from uuid import UUID

from hansap.bids.closing import mark_active_bids_lost
from hansap.bids.errors import BidChangedError
from hansap.bids.models import Bid, BidState
from hansap.bids.schemas import BidInput, ChoiceInput
from hansap.errors import check_field
from hansap.limits import (
    MAX_DAILY_PRICE_KRW,
    MAX_MONTHLY_PRICE_KRW,
    MIN_DAILY_PRICE_KRW,
    MIN_MONTHLY_PRICE_KRW,
)
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.assignment import claim_order, finish_assignment
from hansap.orders.enums import OrderType
from hansap.orders.permissions import check_can_bid, check_can_choose, check_can_withdraw_bid
from hansap.orders.updates import announce_order_update
from hansap.orders.view import load_order_view, lock_order, lock_order_view
from hansap.runtime import Transaction
from hansap.subscriptions.usage import consume_monthly_action
from hansap.users.access import lock_current_user, lock_user
from hansap.users.models import User

AMOUNT_RANGES = {
    OrderType.URGENT: (MIN_DAILY_PRICE_KRW, MAX_DAILY_PRICE_KRW),
    OrderType.MONTHLY: (MIN_MONTHLY_PRICE_KRW, MAX_MONTHLY_PRICE_KRW),
}


def validate_amount(order_type: OrderType, amount_krw: int) -> None:
    minimum, maximum = AMOUNT_RANGES[order_type]
    is_in_range = minimum <= amount_krw <= maximum
    check_field(is_in_range, "amountKrw", "out_of_range", f"must be {minimum} to {maximum}")


async def submit_bid(
    transaction: Transaction, order_id: UUID, operator: User, bid_input: BidInput
) -> None:
    """Create, edit or reactivate the operator's one bid. Only creating it counts to the cap."""
    await lock_order(transaction, order_id)
    # A block or a restriction holds this lock while it withdraws bids, so none escapes it.
    await lock_current_user(transaction, operator)
    view = await load_order_view(transaction, order_id, operator)
    check_can_bid(view)
    validate_amount(view.order.type, bid_input.amount_krw)

    bid = view.own_bid
    if bid is None:
        consume_monthly_action(operator, transaction.now)
        bid = Bid(order_id=order_id, operator_id=operator.id, created_at=transaction.now)
        transaction.session.add(bid)
    if bid.state is not BidState.ACTIVE:
        notify_users(
            transaction,
            NotificationKind.BID_RECEIVED,
            [view.order.poster_id],
            order=view.order,
            actor_id=operator.id,
            amount_krw=bid_input.amount_krw,
        )
    bid.state = BidState.ACTIVE
    bid.amount_krw = bid_input.amount_krw
    bid.note = bid_input.note
    announce_order_update(transaction, view.order, [operator.id])


async def withdraw_bid(transaction: Transaction, order_id: UUID, operator: User) -> None:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_withdraw_bid(view)
    if view.own_bid:
        view.own_bid.state = BidState.WITHDRAWN
    announce_order_update(transaction, view.order, [operator.id])


async def choose_bid(
    transaction: Transaction, order_id: UUID, poster: User, choice: ChoiceInput
) -> None:
    view = await lock_order_view(transaction, order_id, poster)
    check_can_choose(view)
    order = view.order
    bid = await load_chosen_bid(transaction, order_id, choice)

    bid.state = BidState.WON
    loser_ids = await mark_active_bids_lost(transaction, order_id)
    await claim_order(transaction, order_id, bid.operator_id, bid.amount_krw)
    await finish_assignment(transaction, order)
    notify_users(
        transaction,
        NotificationKind.BID_WON,
        [bid.operator_id],
        order=order,
        amount_krw=bid.amount_krw,
    )
    notify_users(transaction, NotificationKind.BID_LOST, loser_ids, order=order, actor_id=poster.id)
    announce_order_update(transaction, order, loser_ids)


async def load_chosen_bid(transaction: Transaction, order_id: UUID, choice: ChoiceInput) -> Bid:
    bid = await transaction.session.get(Bid, choice.bid_id)
    if bid is None or bid.order_id != order_id:
        raise BidChangedError(f"bid {choice.bid_id} is not on this order")
    # Wait for a block, restriction or deletion that may be withdrawing this bid.
    await lock_user(transaction, bid.operator_id)
    await transaction.session.refresh(bid)
    if bid.state is not BidState.ACTIVE or bid.amount_krw != choice.amount_krw:
        raise BidChangedError(f"bid {bid.id} was edited or withdrawn")
    return bid
