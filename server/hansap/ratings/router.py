from fastapi import APIRouter

from hansap.auth.dependencies import CurrentUser
from hansap.errors import ActionForbiddenError, DeadlinePassedError
from hansap.orders.presentation import load_order_detail
from hansap.orders.route_errors import ACTION_ERRORS, READ_ERRORS
from hansap.orders.schemas import OrderDetail
from hansap.pagination import Page
from hansap.ratings.errors import AlreadyRatedError
from hansap.ratings.rating import load_readable_ratings, submit_rating
from hansap.ratings.schemas import RatingInput, RatingItem
from hansap.web.dependencies import OrderIdPath, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/orders/{orderId}/ratings", tags=["ratings"])


@router.post("", responses=describe_errors(*ACTION_ERRORS, AlreadyRatedError, DeadlinePassedError))
async def rate_order(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: RatingInput
) -> OrderDetail:
    await submit_rating(transaction, order_id, user, body)
    return await load_order_detail(transaction, order_id, user)


@router.get("", responses=describe_errors(*READ_ERRORS, ActionForbiddenError))
async def list_ratings(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> Page[RatingItem]:
    ratings = await load_readable_ratings(transaction, order_id, user)
    return Page(items=[RatingItem.model_validate(rating) for rating in ratings], next_cursor=None)
