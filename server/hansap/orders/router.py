"""Routes that create, read or act on one order. Each answers with the order."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header

from hansap.addresses.errors import AddressNotFoundError
from hansap.auth.dependencies import Claims, CurrentUser
from hansap.orders import assignment, cancellation, completion, earnings, posting
from hansap.orders.errors import (
    HandoverUnavailableError,
    IdempotencyKeyReusedError,
    NoShowPendingError,
    PriceRaiseLimitReachedError,
    WorkDayEndedError,
)
from hansap.orders.inputs import CancellationInput, HandoverInput, OrderInput, PriceRaiseInput
from hansap.orders.presentation import load_order_detail
from hansap.orders.route_errors import ACTION_ERRORS, READ_ERRORS, TAKE_ERRORS, TRADE_ERRORS
from hansap.orders.schemas import CancellationPreview, OrderDetail
from hansap.rate_limits import HOUR, enforce_rate_limit
from hansap.web.dependencies import AppRuntime, OrderIdPath, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/orders", tags=["orders"])

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]
CANCEL_ERRORS = (*ACTION_ERRORS, NoShowPendingError, WorkDayEndedError)


async def enforce_posting_limit(runtime: AppRuntime, claims: Claims) -> None:
    """Each order alerts every operator in range, so posting has a lower limit than other writes."""
    limit = runtime.settings.orders_per_hour
    await enforce_rate_limit(
        runtime, name="orders", subject=claims.user_id, limit=limit, window=HOUR
    )


@router.post(
    "",
    status_code=201,
    dependencies=[Depends(enforce_posting_limit)],
    responses=describe_errors(*TRADE_ERRORS, AddressNotFoundError, IdempotencyKeyReusedError),
)
async def post_order(
    transaction: RequestTransaction,
    user: CurrentUser,
    body: OrderInput,
    idempotency_key: IdempotencyKey = None,
) -> OrderDetail:
    order_id = await posting.post_order(transaction, user, body, idempotency_key)
    return await load_order_detail(transaction, order_id, user)


@router.get("/{orderId}", responses=describe_errors(*READ_ERRORS))
async def get_order(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    return await load_order_detail(transaction, order_id, user)


@router.post("/{orderId}/accept", responses=describe_errors(*TAKE_ERRORS))
async def accept_order(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await assignment.accept_order(transaction, order_id, user)
    return await load_order_detail(transaction, order_id, user)


@router.post(
    "/{orderId}/raise-price",
    responses=describe_errors(*ACTION_ERRORS, PriceRaiseLimitReachedError),
)
async def raise_price(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: PriceRaiseInput
) -> OrderDetail:
    await posting.raise_price(transaction, order_id, user, body.price_krw)
    return await load_order_detail(transaction, order_id, user)


@router.post(
    "/{orderId}/handover",
    status_code=201,
    dependencies=[Depends(enforce_posting_limit)],
    responses=describe_errors(*ACTION_ERRORS, *TRADE_ERRORS, HandoverUnavailableError),
)
async def hand_over_job(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: HandoverInput
) -> OrderDetail:
    """Post an order linked to the caller's job, and answer with the new order."""
    handover_id = await posting.hand_over_job(transaction, order_id, user, body)
    return await load_order_detail(transaction, handover_id, user)


@router.get("/{orderId}/cancellation-preview", responses=describe_errors(*CANCEL_ERRORS))
async def preview_cancellation(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> CancellationPreview:
    return await cancellation.preview_cancellation(transaction, order_id, user)


@router.post("/{orderId}/cancel", responses=describe_errors(*CANCEL_ERRORS))
async def cancel_order(
    transaction: RequestTransaction,
    user: CurrentUser,
    order_id: OrderIdPath,
    body: CancellationInput,
) -> OrderDetail:
    await cancellation.cancel_order(transaction, order_id, user, body.reason)
    return await load_order_detail(transaction, order_id, user)


@router.post("/{orderId}/complete", responses=describe_errors(*ACTION_ERRORS))
async def complete_order(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await completion.confirm_completion(transaction, order_id, user)
    return await load_order_detail(transaction, order_id, user)


@router.put("/{orderId}/payment", responses=describe_errors(*ACTION_ERRORS))
async def mark_paid(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await earnings.set_paid(transaction, order_id, user, is_paid=True)
    return await load_order_detail(transaction, order_id, user)


@router.delete("/{orderId}/payment", responses=describe_errors(*ACTION_ERRORS))
async def mark_unpaid(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await earnings.set_paid(transaction, order_id, user, is_paid=False)
    return await load_order_detail(transaction, order_id, user)
