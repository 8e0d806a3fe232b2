"""The three ways that a locked order closes, and their effect on a linked handover."""

from uuid import UUID

from sqlalchemy import select, update

from hansap.bids.closing import mark_active_bids_lost
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.enums import (
    ABANDONED_STATES,
    ACTIVE_STATES,
    UNASSIGNED_STATES,
    UNDERWAY_STATES,
    OrderState,
)
from hansap.orders.job_totals import compute_total_krw, count_job_days
from hansap.orders.models import Order, has_state
from hansap.orders.price_guide import tally_completed_order
from hansap.orders.updates import announce_order_update
from hansap.runtime import Transaction
from hansap.strikes.models import UNRESOLVED_STATUSES, NoShowReport, NoShowStatus

ABANDONMENT_KINDS = {
    OrderState.CANCELLED: NotificationKind.ORDER_CANCELLED,
    OrderState.EXPIRED: NotificationKind.ORDER_EXPIRED,
}


async def close_as_expired(transaction: Transaction, order: Order) -> None:
    await abandon_order(transaction, order, OrderState.EXPIRED)
    await announce_ended_handover(transaction, order)


async def close_as_cancelled(
    transaction: Transaction, order: Order, *, cancelled_by: UUID | None, reason: str | None
) -> None:
    """`cancelled_by` is None when the system cancels. Strikes are the caller's concern."""
    handover = await lock_handover(transaction, order)
    order.cancelled_by = cancelled_by
    order.cancel_reason = reason
    await abandon_order(transaction, order, OrderState.CANCELLED)
    await announce_ended_handover(transaction, order)
    if handover and handover.state in ACTIVE_STATES:
        await abandon_order(transaction, handover, OrderState.CANCELLED)


async def close_as_completed(
    transaction: Transaction, order: Order, *, is_confirmed_by_poster: bool = False
) -> None:
    handover = await lock_handover(transaction, order)
    if handover and handover.state in UNASSIGNED_STATES:
        await abandon_order(transaction, handover, OrderState.EXPIRED)
    if handover and handover.state in UNDERWAY_STATES:
        await close_as_completed(transaction, handover)
    colleague_job_days = (handover.job_days or 0) if handover else 0

    order.state = OrderState.COMPLETED
    order.closed_at = transaction.now
    order.job_days = count_job_days(order, transaction.now)
    order.operator_job_days = order.job_days - colleague_job_days
    order.total_krw = compute_total_krw(order, order.job_days)
    await withdraw_no_show_report(transaction, order)
    await tally_completed_order(transaction, order)
    recipient_ids = [order.operator_id] if is_confirmed_by_poster else order.party_ids
    notify_users(transaction, NotificationKind.ORDER_COMPLETED, recipient_ids, order=order)
    announce_order_update(transaction, order)


async def lock_handover(transaction: Transaction, order: Order) -> Order | None:
    return await transaction.session.scalar(
        select(Order)
        .where(Order.original_order_id == order.id, ~has_state(*ABANDONED_STATES))
        .with_for_update(key_share=True)
    )


async def abandon_order(transaction: Transaction, order: Order, state: OrderState) -> None:
    order.state = state
    order.closed_at = transaction.now
    bidder_ids = await mark_active_bids_lost(transaction, order.id)
    recipient_ids = {*order.party_ids, *bidder_ids} - {order.cancelled_by}
    if order.original_order_id:
        # A handover's poster is told about the original order instead.
        recipient_ids.discard(order.poster_id)
    notify_users(transaction, ABANDONMENT_KINDS[state], recipient_ids, order=order)
    announce_order_update(transaction, order, bidder_ids)


async def announce_ended_handover(transaction: Transaction, order: Order) -> None:
    """If `order` is a handover, say that the first operator keeps the job."""
    if order.original_order_id is None:
        return
    original = await transaction.session.get_one(Order, order.original_order_id)
    notify_users(transaction, NotificationKind.HANDOVER_ENDED, [order.poster_id], order=original)
    if order.assigned_operator_id:
        await announce_withdrawn_colleague(transaction, order)


async def announce_withdrawn_colleague(transaction: Transaction, handover: Order) -> None:
    original = await transaction.session.get_one(Order, handover.original_order_id)
    notify_users(
        transaction,
        NotificationKind.COLLEAGUE_WITHDRAWN,
        [original.poster_id],
        order=original,
        actor_id=handover.poster_id,
    )
    announce_order_update(transaction, original)


async def withdraw_no_show_report(transaction: Transaction, order: Order) -> None:
    await transaction.session.execute(
        update(NoShowReport)
        .where(NoShowReport.order_id == order.id, NoShowReport.status.in_(UNRESOLVED_STATUSES))
        .values(status=NoShowStatus.WITHDRAWN, decision=None)
    )
