"""The poster's reminders about an unassigned order, and the reminder before a job."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from hansap.korean_time import combine_korean_time
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.models import Order
from hansap.runtime import Transaction

UNFILLED_WARNING_LEAD = timedelta(hours=12)
# From posting, for an order that is posted with less than the lead to go.
LATE_UNFILLED_WARNING_DELAY = timedelta(hours=1)
WORK_REMINDER_TIME = "18:00"


def schedule_next_reminder(
    order: Order, due_times: Iterable[datetime | None], now: datetime
) -> None:
    future_times = (due_at for due_at in due_times if due_at and due_at > now)
    order.reminder_due_at = min(future_times, default=None)


def compute_unfilled_warning_time(order: Order) -> datetime:
    due_at = order.starts_at - UNFILLED_WARNING_LEAD
    return due_at if due_at > order.created_at else order.created_at + LATE_UNFILLED_WARNING_DELAY


def schedule_poster_reminder(order: Order, now: datetime) -> None:
    due_times = (compute_unfilled_warning_time(order), order.bidding_ends_at)
    schedule_next_reminder(order, due_times, now)


def schedule_work_reminder(order: Order, now: datetime) -> None:
    previous_day = order.work_date - timedelta(days=1)
    schedule_next_reminder(order, [combine_korean_time(previous_day, WORK_REMINDER_TIME)], now)


async def send_reminder(transaction: Transaction, order: Order) -> None:
    if order.assigned_operator_id:
        send_work_reminder(transaction, order)
    else:
        send_poster_reminder(transaction, order)


def send_poster_reminder(transaction: Transaction, order: Order) -> None:
    is_bidding_end = order.reminder_due_at == order.bidding_ends_at
    kind = NotificationKind.BIDDING_ENDED if is_bidding_end else NotificationKind.ORDER_UNFILLED
    notify_users(transaction, kind, [order.poster_id], order=order)
    schedule_poster_reminder(order, transaction.now)


def send_work_reminder(transaction: Transaction, order: Order) -> None:
    order.reminder_due_at = None
    if transaction.now >= order.starts_at:
        return
    # A handover's poster is reminded of the original order instead.
    recipient_ids = [order.operator_id] if order.original_order_id else order.party_ids
    notify_users(transaction, NotificationKind.WORK_REMINDER, recipient_ids, order=order)
