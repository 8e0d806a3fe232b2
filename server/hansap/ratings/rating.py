from uuid import UUID

from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.permissions import check_can_rate, check_is_party
from hansap.orders.updates import announce_order_update
from hansap.orders.view import lock_order_view, read_order_view
from hansap.ratings.models import Rating
from hansap.ratings.schemas import RatingInput
from hansap.ratings.window import (
    find_given_rating,
    find_visible_received_rating,
    get_rating_deadline,
)
from hansap.runtime import Transaction
from hansap.users.models import User


async def submit_rating(
    transaction: Transaction, order_id: UUID, user: User, rating_input: RatingInput
) -> None:
    view = await lock_order_view(transaction, order_id, user)
    check_can_rate(view)
    order = view.order
    rated_user_id = order.operator_id if view.is_poster else order.poster_id
    rating = Rating(
        order_id=order_id,
        from_user_id=user.id,
        to_user_id=rated_user_id,
        to_side=order.get_side(rated_user_id),
        stars=rating_input.stars,
        tags=[tag.value for tag in rating_input.tags],
        created_at=transaction.now,
        visible_at=get_rating_deadline(order),
    )
    transaction.session.add(rating)

    kind = NotificationKind.RATING_RECEIVED
    if earlier_rating := find_given_rating(order, rated_user_id):
        rating.visible_at = earlier_rating.visible_at = transaction.now
        kind = NotificationKind.RATINGS_REVEALED
    notify_users(transaction, kind, [rated_user_id], order=order, actor_id=user.id)
    announce_order_update(transaction, order)


async def load_readable_ratings(
    transaction: Transaction, order_id: UUID, user: User
) -> list[Rating]:
    view = await read_order_view(transaction, order_id, user)
    check_is_party(view)
    given = find_given_rating(view.order, user.id)
    received = find_visible_received_rating(view.order, user.id, view.now)
    return [rating for rating in (given, received) if rating]
