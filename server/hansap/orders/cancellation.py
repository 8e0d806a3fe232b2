"""Cancelling by a party, and the strike that may follow."""

from datetime import timedelta
from uuid import UUID

from hansap.orders.closing import close_as_cancelled
from hansap.orders.permissions import check_can_cancel
from hansap.orders.schemas import CancellationPreview
from hansap.orders.view import OrderView, lock_order_view, read_order_view
from hansap.runtime import Transaction
from hansap.strikes.models import UNRESOLVED_STATUSES, StrikeKind
from hansap.strikes.restrictions import compute_restriction_end, load_recent_strikes, record_strike
from hansap.users.models import User

STRIKE_FREE_NOTICE = timedelta(hours=24)


def is_strike_due(view: OrderView) -> bool:
    order = view.order
    report = order.no_show_report
    has_reported_no_show = view.is_poster and report and report.status in UNRESOLVED_STATUSES
    return (
        order.assigned_operator_id is not None
        and order.starts_at - view.now < STRIKE_FREE_NOTICE
        and not view.has_blocked_counterpart
        and not has_reported_no_show
    )


async def cancel_order(transaction: Transaction, order_id: UUID, user: User, reason: str) -> None:
    view = await lock_order_view(transaction, order_id, user)
    check_can_cancel(view)
    records_strike = is_strike_due(view)
    view.order.is_cancelled_after_block = view.has_blocked_counterpart
    await close_as_cancelled(transaction, view.order, cancelled_by=user.id, reason=reason or None)
    if records_strike:
        await record_strike(transaction, view.order, user.id, StrikeKind.CANCEL)


async def preview_cancellation(
    transaction: Transaction, order_id: UUID, user: User
) -> CancellationPreview:
    view = await read_order_view(transaction, order_id, user)
    check_can_cancel(view)
    strikes = await load_recent_strikes(transaction, user.id)
    if not is_strike_due(view):
        return CancellationPreview(
            records_strike=False, strike_count=len(strikes), restricted_until=None
        )
    strikes.append(StrikeKind.CANCEL)
    return CancellationPreview(
        records_strike=True,
        strike_count=len(strikes),
        restricted_until=compute_restriction_end(user, strikes, transaction.now),
    )
