"""The middle half of recent General prices, read from daily tallies so that its cost is bounded."""

from bisect import bisect_left
from datetime import timedelta
from itertools import accumulate

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from hansap.korean_time import to_korean_date
from hansap.operators.enums import BucketClass
from hansap.orders.enums import OrderType
from hansap.orders.models import Order, PriceTally
from hansap.orders.schemas import PriceGuide
from hansap.runtime import Transaction
from hansap.users.enums import Role

GUIDE_PERIOD = timedelta(days=90)
MIN_JOB_COUNT = 10


async def tally_completed_order(transaction: Transaction, order: Order) -> None:
    """Count a client's General order. An order that an operator posts is a handover."""
    if order.type is not OrderType.GENERAL or order.poster_role is not Role.CLIENT:
        return
    await transaction.session.execute(
        insert(PriceTally)
        .values(
            bucket_class=order.bucket_class,
            completed_on=to_korean_date(transaction.now),
            price_krw=order.agreed_price_krw,
            job_count=1,
        )
        .on_conflict_do_update(
            constraint="pk_price_tallies", set_={"job_count": PriceTally.job_count + 1}
        )
    )


async def load_price_guide(transaction: Transaction, bucket_class: BucketClass) -> PriceGuide:
    result = await transaction.session.execute(
        select(PriceTally.price_krw, func.sum(PriceTally.job_count))
        .where(
            PriceTally.bucket_class == bucket_class,
            PriceTally.completed_on > to_korean_date(transaction.now) - GUIDE_PERIOD,
        )
        .group_by(PriceTally.price_krw)
        .order_by(PriceTally.price_krw)
    )
    rows = result.all()
    prices = [price_krw for price_krw, _ in rows]
    cumulative_counts = list(accumulate(count for _, count in rows))
    job_count = cumulative_counts[-1] if rows else 0
    if job_count < MIN_JOB_COUNT:
        return PriceGuide(job_count=job_count, low_krw=None, high_krw=None)
    # Nearest-rank percentiles are always prices that were really agreed.
    return PriceGuide(
        job_count=job_count,
        low_krw=prices[bisect_left(cumulative_counts, job_count * 0.25)],
        high_krw=prices[bisect_left(cumulative_counts, job_count * 0.75)],
    )
