"""The orders that an operator can take, nearest first."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, Integer, Select, bindparam, select, tuple_, union_all

from hansap.bids.models import Bid, BidState
from hansap.distance import is_within_dispatch_radius, measure_distance_m, round_to_km
from hansap.operators.profile import check_has_yard
from hansap.orders.enums import OrderType
from hansap.orders.inputs import NearbyQuery
from hansap.orders.models import Order
from hansap.orders.schemas import NearbyOrder, OrderSummary
from hansap.orders.visibility import (
    IS_NATIONWIDE,
    is_eligible_operator,
    is_open_to_operators,
    select_yard_point,
)
from hansap.pagination import NUMBER_CURSOR, Page
from hansap.runtime import Transaction
from hansap.tables import inline_enum
from hansap.users.models import User

FIRST_PAGE_KEY = (-1.0, UUID(int=0))

operator_id = bindparam("operator_id", type_=User.id.type)
now = bindparam("now", type_=Order.starts_at.type)
row_limit = bindparam("row_limit", type_=Integer())
previous_key = tuple_(
    bindparam("previous_distance_m", type_=Float()), bindparam("previous_id", type_=Order.id.type)
)
yard_point = select_yard_point(operator_id)
distance_m = measure_distance_m(Order.site_point, yard_point)

IS_LOCAL = ~IS_NATIONWIDE & is_within_dispatch_radius(Order.site_point, yard_point)


def select_branch(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Walk one partial index outwards from the yard."""
    return (
        select(
            *(getattr(Order, name) for name in OrderSummary.model_fields),
            distance_m.label("distance_m"),
        )
        .where(
            *conditions,
            is_open_to_operators(now),
            is_eligible_operator(operator_id),
            tuple_(distance_m, Order.id) > previous_key,
        )
        # Sorting by id too would lose the index scan. WITH TIES keeps every order at the last
        # distance, so the outer sort can still cut the page by id.
        .order_by(distance_m)
        .fetch(row_limit, with_ties=True)
    )


@cache
def build_statement(
    order_type: OrderType | None, has_class_filter: bool
) -> Select[*tuple[Any, ...]]:
    filters = []
    if order_type:
        filters.append(Order.type == inline_enum(order_type))
    if has_class_filter:
        filters.append(Order.bucket_class == bindparam("bucket_class"))
    branches = union_all(select_branch(IS_LOCAL, *filters), select_branch(IS_NATIONWIDE, *filters))
    orders = branches.subquery()
    own_bid_amount = select(Bid.amount_krw).where(
        Bid.order_id == orders.c.id,
        Bid.operator_id == operator_id,
        Bid.state == inline_enum(BidState.ACTIVE),
    )
    return (
        select(orders, own_bid_amount.scalar_subquery().label("own_bid_amount_krw"))
        .order_by(orders.c.distance_m, orders.c.id)
        .limit(row_limit)
    )


async def search_nearby_orders(
    transaction: Transaction, operator: User, query: NearbyQuery
) -> Page[NearbyOrder]:
    check_has_yard(operator)
    key = NUMBER_CURSOR.decode(query.cursor) if query.cursor else FIRST_PAGE_KEY
    result = await transaction.session.execute(
        build_statement(query.type, query.bucket_class is not None),
        {
            "operator_id": operator.id,
            "now": transaction.now,
            "bucket_class": query.bucket_class,
            "previous_distance_m": key[0],
            "previous_id": key[1],
            "row_limit": query.limit + 1,
        },
    )
    rows, next_cursor = NUMBER_CURSOR.split_page(
        result.all(), query.limit, lambda row: (row.distance_m, row.id)
    )
    items = [NearbyOrder(**row._asdict(), distance_km=round_to_km(row.distance_m)) for row in rows]
    return Page[NearbyOrder](items=items, next_cursor=next_cursor)
