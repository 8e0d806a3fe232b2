"""Reporting, disputing and resolving a no-show."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.closing import close_as_cancelled
from hansap.orders.enums import UNDERWAY_STATES
from hansap.orders.models import Order
from hansap.orders.permissions import check_can_dispute_no_show, check_can_report_no_show
from hansap.orders.timers import process_due_orders
from hansap.orders.updates import announce_order_update
from hansap.orders.view import lock_order_view
from hansap.runtime import Runtime, Transaction
from hansap.strikes.models import (
    NoShowDecision,
    NoShowReport,
    NoShowStatus,
    StrikeKind,
    is_report_due,
)
from hansap.strikes.restrictions import record_strike
from hansap.users.models import User

DISPUTE_WINDOW = timedelta(hours=24)


async def report_no_show(transaction: Transaction, order_id: UUID, poster: User) -> None:
    view = await lock_order_view(transaction, order_id, poster)
    check_can_report_no_show(view)
    order = view.order
    transaction.session.add(
        NoShowReport(
            order_id=order_id,
            status=NoShowStatus.PENDING,
            created_at=transaction.now,
            dispute_deadline=transaction.now + DISPUTE_WINDOW,
        )
    )
    notify_users(transaction, NotificationKind.NO_SHOW_REPORTED, [order.operator_id], order=order)
    announce_order_update(transaction, order)


async def dispute_no_show(
    transaction: Transaction, order_id: UUID, operator: User, reason: str
) -> None:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_dispute_no_show(view)
    order = view.order
    report = await transaction.session.get_one(NoShowReport, order_id)
    report.status = NoShowStatus.DISPUTED
    report.dispute_reason = reason or None
    notify_users(transaction, NotificationKind.NO_SHOW_DISPUTED, [order.poster_id], order=order)
    announce_order_update(transaction, order)


def has_due_report(now: datetime) -> ColumnElement[bool]:
    return Order.no_show_report.has(is_report_due(now))


async def resolve_no_show_reports(runtime: Runtime) -> None:
    await process_due_orders(runtime, has_due_report, resolve_report)


async def resolve_report(transaction: Transaction, order: Order) -> None:
    report = await transaction.session.get_one(NoShowReport, order.id, with_for_update=True)
    if report.decision is NoShowDecision.DISMISSED:
        await dismiss_report(transaction, order, report)
    else:
        await uphold_report(transaction, order, report)
    announce_order_update(transaction, order)


async def uphold_report(transaction: Transaction, order: Order, report: NoShowReport) -> None:
    report.status = NoShowStatus.UPHELD
    notify_users(transaction, NotificationKind.NO_SHOW_UPHELD, order.party_ids, order=order)
    if order.state in UNDERWAY_STATES:
        await close_as_cancelled(transaction, order, cancelled_by=None, reason=None)
    await record_strike(transaction, order, order.operator_id, StrikeKind.NO_SHOW)


async def dismiss_report(transaction: Transaction, order: Order, report: NoShowReport) -> None:
    """A client who cancelled on the strength of the report takes the strike that it spared."""
    report.status = NoShowStatus.DISMISSED
    notify_users(transaction, NotificationKind.NO_SHOW_DISMISSED, order.party_ids, order=order)
    if order.cancelled_by == order.poster_id and not order.is_cancelled_after_block:
        await record_strike(transaction, order, order.poster_id, StrikeKind.CANCEL)
