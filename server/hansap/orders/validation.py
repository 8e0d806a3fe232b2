"""The rules that relate an order's fields to its type and to the current time."""

from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from hansap.errors import check_field
from hansap.korean_time import combine_korean_time, to_korean_date
from hansap.limits import MAX_ADVANCE_YEARS, MAX_DURATION_YEARS, URGENT_LEAD_MINUTES
from hansap.orders.enums import OrderType
from hansap.orders.inputs import OrderInput


def validate_order_input(order_input: OrderInput, now: datetime) -> None:
    validate_work_date(order_input, to_korean_date(now))
    validate_start_time(order_input, now)
    validate_end_date(order_input)
    validate_price(order_input.type, order_input.price_krw)


def validate_work_date(order_input: OrderInput, today: date) -> None:
    work_date = order_input.work_date
    last_date = today + relativedelta(years=MAX_ADVANCE_YEARS)
    check_field(work_date >= today, "workDate", "too_early", f"must be {today} or later")
    check_field(work_date <= last_date, "workDate", "too_late", f"must be {last_date} or earlier")
    if order_input.type is OrderType.URGENT:
        check_field(work_date == today, "workDate", "not_today", f"must be {today} for Urgent")
    if order_input.type is OrderType.MONTHLY:
        check_field(work_date > today, "workDate", "too_early", f"must follow {today} for Monthly")


def validate_start_time(order_input: OrderInput, now: datetime) -> None:
    starts_at = combine_korean_time(order_input.work_date, order_input.start_time)
    if order_input.type is OrderType.URGENT:
        check_field(
            starts_at - now >= timedelta(minutes=URGENT_LEAD_MINUTES),
            "startTime",
            "too_soon",
            f"must be at least {URGENT_LEAD_MINUTES} minutes ahead for Urgent",
        )
    check_field(starts_at > now, "startTime", "too_early", "must be in the future")


def validate_end_date(order_input: OrderInput) -> None:
    end_date = order_input.end_date
    is_monthly = order_input.type is OrderType.MONTHLY
    if end_date is None:
        check_field(not is_monthly, "endDate", "missing", "is required for Monthly")
        return
    check_field(is_monthly, "endDate", "not_allowed", "is for Monthly only")
    first_date = order_input.work_date + relativedelta(months=1)
    last_date = order_input.work_date + relativedelta(years=MAX_DURATION_YEARS)
    check_field(end_date >= first_date, "endDate", "too_early", f"must be {first_date} or later")
    check_field(end_date <= last_date, "endDate", "too_late", f"must be {last_date} or earlier")


def validate_price(order_type: OrderType, price_krw: int | None) -> None:
    if order_type is OrderType.GENERAL:
        check_field(price_krw is not None, "priceKrw", "missing", "is required for General")
    else:
        check_field(price_krw is None, "priceKrw", "not_allowed", "is for General only")
