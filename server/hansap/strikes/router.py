from fastapi import APIRouter

from hansap.auth.dependencies import CurrentUser
from hansap.errors import DeadlinePassedError
from hansap.orders.presentation import load_order_detail
from hansap.orders.route_errors import ACTION_ERRORS
from hansap.orders.schemas import OrderDetail
from hansap.strikes import no_shows
from hansap.strikes.schemas import DisputeInput
from hansap.web.dependencies import OrderIdPath, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(
    prefix="/orders/{orderId}/no-show",
    tags=["no-shows"],
    responses=describe_errors(*ACTION_ERRORS, DeadlinePassedError),
)


@router.post("")
async def report_no_show(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> OrderDetail:
    await no_shows.report_no_show(transaction, order_id, user)
    return await load_order_detail(transaction, order_id, user)


@router.post("/dispute")
async def dispute_no_show(
    transaction: RequestTransaction,
    user: CurrentUser,
    order_id: OrderIdPath,
    body: DisputeInput | None = None,
) -> OrderDetail:
    await no_shows.dispute_no_show(transaction, order_id, user, body.reason if body else "")
    return await load_order_detail(transaction, order_id, user)
