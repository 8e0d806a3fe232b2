"""Routes that list or summarise orders."""

from typing import Annotated

from fastapi import APIRouter, Query

from hansap.auth.dependencies import Claims, CurrentUser
from hansap.operators.enums import BucketClass
from hansap.operators.errors import YardRequiredError
from hansap.orders.earnings import load_earnings
from hansap.orders.inputs import NearbyQuery, OwnOrdersQuery, WorkHistoryQuery
from hansap.orders.nearby_search import search_nearby_orders
from hansap.orders.own_lists import load_own_orders, load_work_history
from hansap.orders.price_guide import load_price_guide
from hansap.orders.schemas import Earnings, NearbyOrder, OrderItem, PriceGuide, WorkHistoryPage
from hansap.pagination import Page
from hansap.users.enums import Role
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(tags=["orders"])


@router.get("/orders/nearby", responses=describe_errors(YardRequiredError))
async def list_nearby_orders(
    runtime: AppRuntime, claims: Claims, query: Annotated[NearbyQuery, Query()]
) -> Page[NearbyOrder]:
    return await search_nearby_orders(runtime, claims, query)


@router.get("/me/orders")
async def list_posted_orders(
    transaction: RequestTransaction, user: CurrentUser, query: Annotated[OwnOrdersQuery, Query()]
) -> Page[OrderItem]:
    return await load_own_orders(transaction, user, Role.CLIENT, query)


@router.get("/me/jobs")
async def list_jobs(
    transaction: RequestTransaction, user: CurrentUser, query: Annotated[OwnOrdersQuery, Query()]
) -> Page[OrderItem]:
    return await load_own_orders(transaction, user, Role.OPERATOR, query)


@router.get("/me/work-history")
async def list_work_history(
    transaction: RequestTransaction, user: CurrentUser, query: Annotated[WorkHistoryQuery, Query()]
) -> WorkHistoryPage:
    return await load_work_history(transaction, user, query)


@router.get("/me/earnings")
async def get_earnings(transaction: RequestTransaction, user: CurrentUser) -> Earnings:
    return await load_earnings(transaction, user)


@router.get("/price-guide")
async def get_price_guide(
    transaction: RequestTransaction,
    _user: CurrentUser,
    bucket_class: Annotated[BucketClass, Query(alias="bucketClass")],
) -> PriceGuide:
    return await load_price_guide(transaction, bucket_class)
