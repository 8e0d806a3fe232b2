"""The days and the amount that a completed job adds to the work history."""

from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from hansap.korean_time import to_korean_date
from hansap.orders.enums import OrderType
from hansap.orders.models import Order

PRORATED_DAYS_PER_MONTH = 30


def get_last_worked_date(order: Order, closed_at: datetime) -> date:
    return min(order.last_work_date, to_korean_date(closed_at))


def count_job_days(order: Order, completed_at: datetime) -> int:
    return (get_last_worked_date(order, completed_at) - order.work_date).days + 1


def compute_total_krw(order: Order, job_days: int) -> int:
    """A Monthly job earns its rate per whole calendar month, and a thirtieth per further day."""
    price_krw = order.agreed_price_krw or 0
    if order.type is not OrderType.MONTHLY:
        return price_krw
    span = relativedelta(order.work_date + timedelta(days=job_days), order.work_date)
    month_count = span.years * 12 + span.months
    return price_krw * month_count + price_krw * span.days // PRORATED_DAYS_PER_MONTH
