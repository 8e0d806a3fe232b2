"""The orders that an operator can take, nearest first.

This is the most frequent request, so it is one statement that checks the session too.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    Integer,
    Select,
    Subquery,
    bindparam,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from hansap.auth.models import AuthSession
from hansap.auth.sessions import IS_LIVE_SESSION, load_session_user
from hansap.auth.tokens import TokenClaims
from hansap.bids.models import Bid, BidState
from hansap.distance import is_dispatch_distance, measure_distance_m, round_to_km
from hansap.operators.models import OperatorProfile
from hansap.operators.profile import check_has_yard
from hansap.orders.enums import OrderType
from hansap.orders.inputs import NearbyQuery
from hansap.orders.models import Order
from hansap.orders.schemas import NearbyOrder, OrderSummary
from hansap.orders.visibility import IS_NATIONWIDE, is_eligible_operator, is_open_to_operators
from hansap.pagination import NUMBER_CURSOR, Page
from hansap.runtime import Runtime
from hansap.tables import inline_enum
from hansap.users.models import User

FIRST_PAGE_KEY = (-1.0, UUID(int=0))

user_id = bindparam("user_id", type_=User.id.type)
row_limit = bindparam("row_limit", type_=Integer())
previous_key = tuple_(bindparam("last_m", type_=Float()), bindparam("last_id", type_=Order.id.type))

yard = (
    select(OperatorProfile.yard_point.label("point"))
    .join(AuthSession, AuthSession.user_id == OperatorProfile.user_id)
    .where(IS_LIVE_SESSION)
    .cte("yard")
)
# Null without a live session or without a yard.
yard_point = select(yard.c.point).scalar_subquery()
distance_m = measure_distance_m(Order.site_point, yard_point)


def select_branch(*conditions: ColumnElement[bool]) -> Select[UUID, float]:
    """Walk one partial index outwards from the yard."""
    return (
        select(Order.id, distance_m.label("distance_m"))
        .where(
            *conditions,
            is_open_to_operators(bindparam("now")),
            is_eligible_operator(user_id),
            tuple_(distance_m, Order.id) > previous_key,
        )
        # Sorting by id too would lose the index scan. WITH TIES keeps every order at the last
        # distance, so the outer sort can still cut the page by id.
        .order_by("distance_m")
        .fetch(row_limit, with_ties=True)
    )


def select_nearest_ids(order_type: OrderType | None, has_class_filter: bool) -> Subquery:
    filters = []
    if order_type:
        filters.append(Order.type == inline_enum(order_type))
    if has_class_filter:
        filters.append(Order.bucket_class == bindparam("bucket_class"))

    branches = []
    if order_type in (None, OrderType.MONTHLY):
        branches.append(select_branch(IS_NATIONWIDE, *filters))
    if order_type is not OrderType.MONTHLY:
        # The radius applies after the walk. Inside it, the planner would expect one row in range,
        # and fetch and sort all of them, which is thousands in the capital area.
        local = select_branch(~IS_NATIONWIDE, *filters).subquery("near")
        branches.append(select(local).where(is_dispatch_distance(local.c.distance_m)))
    return union_all(*branches).subquery("ids")


@cache
def build_statement(
    order_type: OrderType | None, has_class_filter: bool
) -> Select[list[dict[str, Any]] | None]:
    """Select the rows as one JSON array, which decodes faster than 21 columns a row."""
    nearest = select_nearest_ids(order_type, has_class_filter)
    own_bid_amount = select(Bid.amount_krw).where(
        Bid.order_id == Order.id,
        Bid.operator_id == user_id,
        Bid.state == inline_enum(BidState.ACTIVE),
    )
    page = (
        select(
            *(getattr(Order, name) for name in OrderSummary.model_fields),
            nearest.c.distance_m,
            own_bid_amount.scalar_subquery().label("own_bid_amount_krw"),
        )
        .join_from(nearest, Order, Order.id == nearest.c.id)
        .where(yard_point.is_not(None))
        .order_by(nearest.c.distance_m, nearest.c.id)
        .limit(row_limit)
        .subquery("page")
    )
    sorted_row = aggregate_order_by(page.table_valued(), page.c.distance_m, page.c.id)
    return select(func.json_agg(sorted_row))


async def search_nearby_orders(
    runtime: Runtime, claims: TokenClaims, query: NearbyQuery
) -> Page[NearbyOrder]:
    last_m, last_id = NUMBER_CURSOR.decode(query.cursor) if query.cursor else FIRST_PAGE_KEY
    async with runtime.autocommit_engine.connect() as connection:
        rows = await connection.scalar(
            build_statement(query.type, query.bucket_class is not None),
            {
                "session_id": claims.session_id,
                "user_id": claims.user_id,
                "now": runtime.adapters.clock.get_now(),
                "bucket_class": query.bucket_class,
                "last_m": last_m,
                "last_id": last_id,
                "row_limit": query.limit + 1,
            },
        )
    if rows is None:
        # Raise the error for a revoked session or a missing yard, if that is the cause.
        async with runtime.begin_reading() as transaction:
            check_has_yard(await load_session_user(transaction, claims))

    items, next_cursor = NUMBER_CURSOR.split_page(
        rows or [], query.limit, lambda row: (row["distance_m"], UUID(row["id"]))
    )
    for item in items:
        item["distance_km"] = round_to_km(item["distance_m"])
    return Page[NearbyOrder](items=items, next_cursor=next_cursor)
