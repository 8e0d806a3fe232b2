"""The figures on a profile, computed from the underlying rows so that they are always exact."""

from collections.abc import Collection
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from hansap.orders.enums import OrderState
from hansap.orders.models import Order, get_party_column, has_state
from hansap.profiles.schemas import Reputation
from hansap.ratings.models import Rating
from hansap.runtime import Transaction
from hansap.strikes.models import Strike, StrikeKind
from hansap.users.enums import Role
from hansap.users.models import User

MIN_ASSIGNMENTS_FOR_RATE = 5

AVERAGE_STARS = func.round(func.avg(Rating.stars), 1)

Instant = datetime | SQLColumnExpression[datetime]


def is_visible_rating_of(
    user_id: SQLColumnExpression[UUID], side: Role, now: Instant
) -> ColumnElement[bool]:
    return (Rating.to_user_id == user_id) & (Rating.to_side == side) & (Rating.visible_at <= now)


def select_average_stars(
    user_id: SQLColumnExpression[UUID], side: Role, now: Instant
) -> ScalarSelect[Any]:
    return select(AVERAGE_STARS).where(is_visible_rating_of(user_id, side, now)).scalar_subquery()


def select_tag_totals(is_counted: ColumnElement[bool]) -> ScalarSelect[Any]:
    totals = (
        select(func.unnest(Rating.tags).label("tag"), func.count().label("total"))
        .where(is_counted)
        .group_by("tag")
        .correlate(User)
        .subquery()
    )
    sorted_total = aggregate_order_by(totals.c.total, totals.c.total.desc(), totals.c.tag)
    return select(func.json_object_agg(totals.c.tag, sorted_total)).scalar_subquery()


@cache
def build_statement(side: Role) -> Select[*tuple[Any, ...]]:
    is_counted = is_visible_rating_of(User.id, side, bindparam("now"))
    ratings = (
        select(AVERAGE_STARS.label("average_stars"), func.count().label("rating_count"))
        .where(is_counted)
        .lateral()
    )
    job_days = Order.job_days if side is Role.CLIENT else Order.operator_job_days
    orders = (
        select(
            func.count(Order.assigned_operator_id).label("assignment_count"),
            func.count().filter(has_state(OrderState.COMPLETED)).label("completed_job_count"),
            func.coalesce(func.sum(job_days), 0).label("job_days"),
        )
        .where(get_party_column(side) == User.id)
        .lateral()
    )
    cancel_strike_count = select(func.count()).where(
        Strike.user_id == User.id, Strike.side == side, Strike.kind == StrikeKind.CANCEL
    )
    return (
        select(
            User.id,
            ratings,
            orders,
            select_tag_totals(is_counted).label("tag_totals"),
            cancel_strike_count.scalar_subquery().label("cancel_strike_count"),
        )
        .select_from(User)
        .join(ratings, true())
        .join(orders, true())
        .where(User.id == any_(bindparam("user_ids", type_=ARRAY(User.id.type))))
    )


def compute_cancellation_rate(cancel_strike_count: int, assignment_count: int) -> int | None:
    if assignment_count < MIN_ASSIGNMENTS_FOR_RATE:
        return None
    percentage = Decimal(100 * cancel_strike_count) / assignment_count
    return int(percentage.to_integral_value(ROUND_HALF_UP))


async def load_reputations(
    transaction: Transaction, user_ids: Collection[UUID], side: Role
) -> dict[UUID, Reputation]:
    rows = await transaction.session.execute(
        build_statement(side), {"user_ids": list(user_ids), "now": transaction.now}
    )
    return {
        row.id: Reputation(
            average_stars=row.average_stars,
            rating_count=row.rating_count,
            tag_totals=row.tag_totals or {},
            job_days=row.job_days,
            completed_job_count=row.completed_job_count,
            cancellation_rate=compute_cancellation_rate(
                row.cancel_strike_count, row.assignment_count
            ),
        )
        for row in rows
    }
