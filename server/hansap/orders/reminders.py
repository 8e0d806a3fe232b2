"""The warning about an unfilled order, and the reminder on the evening before a job."""

from datetime import datetime, timedelta

from hansap.korean_time import combine_korean_time
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.models import Order
from hansap.runtime import Transaction

UNFILLED_WARNING_LEAD = timedelta(hours=12)
WORK_REMINDER_TIME = "18:00"


def schedule_reminder(order: Order, due_at: datetime, now: datetime) -> None:
    """Schedule nothing when `due_at` has passed: the user has only just acted on the order."""
    order.reminder_due_at = due_at if due_at > now else None


def schedule_unfilled_warning(order: Order, now: datetime) -> None:
    schedule_reminder(order, order.starts_at - UNFILLED_WARNING_LEAD, now)


def schedule_work_reminder(order: Order, now: datetime) -> None:
    previous_day = order.work_date - timedelta(days=1)
    schedule_reminder(order, combine_korean_time(previous_day, WORK_REMINDER_TIME), now)


async def send_reminder(transaction: Transaction, order: Order) -> None:
    order.reminder_due_at = None
    if transaction.now >= order.starts_at:
        return
    is_assigned = order.assigned_operator_id is not None
    kind = NotificationKind.WORK_REMINDER if is_assigned else NotificationKind.ORDER_UNFILLED
    notify_users(transaction, kind, order.party_ids, order=order)
