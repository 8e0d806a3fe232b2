from typing import Annotated

from fastapi import APIRouter, Query

from hansap.auth.dependencies import CurrentUser
from hansap.bids import bidding
from hansap.bids.errors import BidChangedError, BiddingEndedError
from hansap.bids.lists import load_order_bids, load_own_bids
from hansap.bids.schemas import BidInput, BidPage, BidsQuery, ChoiceInput
from hansap.orders.presentation import load_order_detail
from hansap.orders.route_errors import ACTION_ERRORS, READ_ERRORS, TAKE_ERRORS
from hansap.orders.schemas import BidWithOrder, OrderDetail
from hansap.pagination import Page
from hansap.web.dependencies import OrderIdPath, PageParameters, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(tags=["bids"])


@router.put("/orders/{orderId}/bid", responses=describe_errors(*TAKE_ERRORS, BiddingEndedError))
async def submit_bid(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: BidInput
) -> OrderDetail:
    await bidding.submit_bid(transaction, order_id, user, body)
    return await load_order_detail(transaction, order_id, user)


@router.delete("/orders/{orderId}/bid", responses=describe_errors(*ACTION_ERRORS, BidChangedError))
async def withdraw_bid(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await bidding.withdraw_bid(transaction, order_id, user)
    return await load_order_detail(transaction, order_id, user)


@router.post("/orders/{orderId}/choose", responses=describe_errors(*ACTION_ERRORS, BidChangedError))
async def choose_bid(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: ChoiceInput
) -> OrderDetail:
    await bidding.choose_bid(transaction, order_id, user, body)
    return await load_order_detail(transaction, order_id, user)


@router.get("/orders/{orderId}/bids", responses=describe_errors(*READ_ERRORS))
async def list_order_bids(
    transaction: RequestTransaction,
    user: CurrentUser,
    order_id: OrderIdPath,
    query: Annotated[BidsQuery, Query()],
) -> BidPage:
    return await load_order_bids(transaction, order_id, user, query)


@router.get("/me/bids")
async def list_own_bids(
    transaction: RequestTransaction, user: CurrentUser, query: PageParameters
) -> Page[BidWithOrder]:
    return await load_own_bids(transaction, user, query)
