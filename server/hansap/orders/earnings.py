"""An operator's earnings from completed jobs, and their note that a job was paid."""

from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from hansap.korean_time import to_korean_date
from hansap.orders.enums import OrderState
from hansap.orders.models import Order, has_state
from hansap.orders.permissions import check_can_mark_paid
from hansap.orders.schemas import Earnings, MonthlyEarnings
from hansap.orders.view import lock_order_view
from hansap.runtime import Transaction
from hansap.users.models import User

MONTH_COUNT = 12


async def load_earnings(transaction: Transaction, operator: User) -> Earnings:
    last_worked_date = Order.work_date + (Order.job_days - 1)
    is_unpaid = Order.paid_at.is_(None)
    result = await transaction.session.execute(
        select(
            func.to_char(last_worked_date, "YYYY-MM").label("month"),
            func.count().label("job_count"),
            func.sum(Order.total_krw).label("total_krw"),
            func.count().filter(is_unpaid).label("unpaid_job_count"),
            func.coalesce(func.sum(Order.total_krw).filter(is_unpaid), 0).label("unpaid_krw"),
        )
        .where(Order.assigned_operator_id == operator.id, has_state(OrderState.COMPLETED))
        .group_by("month")
    )
    rows = result.all()
    earnings_by_month = {row.month: MonthlyEarnings.model_validate(row) for row in rows}

    today = to_korean_date(transaction.now)
    months = [f"{today - relativedelta(months=age):%Y-%m}" for age in reversed(range(MONTH_COUNT))]
    return Earnings(
        months=[
            earnings_by_month.get(month, MonthlyEarnings(month=month, job_count=0, total_krw=0))
            for month in months
        ],
        unpaid_job_count=sum(row.unpaid_job_count for row in rows),
        unpaid_krw=sum(row.unpaid_krw for row in rows),
    )


async def set_paid(
    transaction: Transaction, order_id: UUID, operator: User, *, is_paid: bool
) -> None:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_mark_paid(view)
    view.order.paid_at = (view.order.paid_at or transaction.now) if is_paid else None
