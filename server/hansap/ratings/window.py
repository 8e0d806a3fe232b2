"""When a party may rate, and which ratings of an order they may read."""

from datetime import datetime, timedelta
from uuid import UUID

from hansap.errors import DeadlinePassedError
from hansap.orders.enums import OrderState
from hansap.orders.errors import InvalidOrderStateError
from hansap.orders.models import Order
from hansap.ratings.errors import AlreadyRatedError
from hansap.ratings.models import Rating

RATING_WINDOW = timedelta(days=14)


def get_rating_deadline(order: Order) -> datetime:
    if order.state is not OrderState.COMPLETED or order.closed_at is None:
        raise InvalidOrderStateError(f"order state is {order.state}, expected completed")
    return order.closed_at + RATING_WINDOW


def find_given_rating(order: Order, user_id: UUID) -> Rating | None:
    return next((rating for rating in order.ratings if rating.from_user_id == user_id), None)


def find_visible_received_rating(order: Order, user_id: UUID, now: datetime) -> Rating | None:
    received = (rating for rating in order.ratings if rating.to_user_id == user_id)
    return next((rating for rating in received if rating.visible_at <= now), None)


def check_rating_window(order: Order, party_id: UUID, now: datetime) -> None:
    deadline = get_rating_deadline(order)
    if find_given_rating(order, party_id):
        raise AlreadyRatedError("each side rates an order once")
    if now >= deadline:
        raise DeadlinePassedError(f"the rating window ended at {deadline.isoformat()}")
