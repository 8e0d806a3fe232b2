"""The bids on an order, and an operator's own bids."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, cast, func, select, tuple_
from sqlalchemy.orm import contains_eager

from hansap.bids.models import Bid, BidState
from hansap.bids.schemas import BidItem, BidPage, BidsQuery, OwnBid
from hansap.distance import measure_distance_m, round_to_km
from hansap.operators.models import OperatorProfile
from hansap.orders.models import Order
from hansap.orders.overlaps import has_overlapping_job
from hansap.orders.presentation import get_summary_fields
from hansap.orders.schemas import BidWithOrder
from hansap.orders.view import read_order_view
from hansap.orders.visibility import is_order_blocked_for
from hansap.pagination import NUMBER_CURSOR, Page, PageQuery, load_time_page
from hansap.profiles.loading import load_profiles
from hansap.profiles.reputation import select_average_stars
from hansap.runtime import Transaction
from hansap.users.enums import Role
from hansap.users.models import User

DISTANCE_M = measure_distance_m(OperatorProfile.yard_point, Order.site_point)
HAS_OVERLAPPING_JOB = has_overlapping_job(Bid.operator_id)


def build_sort_value(transaction: Transaction, query: BidsQuery) -> ColumnElement[Any]:
    """Return the ascending sort value. It reaches the client in the cursor, so it is rounded."""
    if query.sort == "distance":
        return func.round(DISTANCE_M / 100)
    if query.sort == "rating":
        average_stars = select_average_stars(Bid.operator_id, Role.OPERATOR, transaction.now)
        return cast(-func.coalesce(average_stars, 0), Float)
    return cast(Bid.amount_krw, Float)


def get_bid_fields(bid: Bid) -> dict[str, object]:
    return {name: getattr(bid, name) for name in OwnBid.model_fields}


async def load_order_bids(
    transaction: Transaction, order_id: UUID, viewer: User, query: BidsQuery
) -> BidPage:
    """Bids are sealed: anyone but the poster receives only their own."""
    view = await read_order_view(transaction, order_id, viewer)
    is_listed = (Bid.order_id == order_id) & (Bid.state != BidState.WITHDRAWN)
    if view.is_poster:
        is_listed &= (Bid.state == BidState.WON) | ~is_order_blocked_for(Bid.operator_id)
    else:
        is_listed &= Bid.operator_id == viewer.id

    sort_value = build_sort_value(transaction, query)
    statement = (
        select(Bid, User, DISTANCE_M, HAS_OVERLAPPING_JOB, sort_value.label("sort_value"))
        .join(Order, Order.id == Bid.order_id)
        .join(User, User.id == Bid.operator_id)
        .join(User.operator_profile)
        .options(contains_eager(User.operator_profile))
        .where(is_listed)
        .order_by("sort_value", Bid.id)
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(sort_value, Bid.id) > NUMBER_CURSOR.decode(query.cursor))
    rows, next_cursor = NUMBER_CURSOR.split_page(
        (await transaction.session.execute(statement)).all(),
        query.limit,
        lambda row: (row.sort_value, row.Bid.id),
    )

    profiles = await load_profiles(transaction, [row.User for row in rows], Role.OPERATOR)
    items = [
        BidItem.model_validate(
            get_bid_fields(bid)
            | {
                "operator": profiles[operator.id],
                "distance_km": round_to_km(distance_m),
                "has_overlapping_job": has_overlap,
            }
        )
        for bid, operator, distance_m, has_overlap, _ in rows
    ]
    lowest_amount_krw = await transaction.session.scalar(
        select(func.min(Bid.amount_krw)).join(Order).where(is_listed)
    )
    return BidPage(items=items, next_cursor=next_cursor, lowest_amount_krw=lowest_amount_krw)


async def load_own_bids(
    transaction: Transaction, operator: User, query: PageQuery
) -> Page[BidWithOrder]:
    statement = (
        select(Bid, Order)
        .join(Order)
        .where(
            Bid.operator_id == operator.id,
            (Bid.state == BidState.WON) | ~is_order_blocked_for(operator.id),
        )
    )
    rows, next_cursor = await load_time_page(
        transaction.session, statement, query, (Bid.created_at, Bid.id)
    )
    items = [
        BidWithOrder.model_validate(
            get_bid_fields(row.Bid) | {"order": get_summary_fields(row.Order, transaction.now)}
        )
        for row in rows
    ]
    return Page[BidWithOrder](items=items, next_cursor=next_cursor)
