"""Recording a strike, which is the only time that a restriction is evaluated."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from hansap.bids.closing import withdraw_bids
from hansap.bids.models import Bid
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.models import Order
from hansap.runtime import Transaction
from hansap.strikes.models import Strike, StrikeKind
from hansap.users.access import lock_user
from hansap.users.models import User

STRIKE_PERIOD = timedelta(days=30)
STRIKE_THRESHOLD = 3
STRIKE_RESTRICTION = timedelta(days=7)
NO_SHOW_THRESHOLD = 2
NO_SHOW_RESTRICTION = timedelta(days=14)


async def load_recent_strikes(transaction: Transaction, user_id: UUID) -> list[StrikeKind]:
    kinds = await transaction.session.scalars(
        select(Strike.kind).where(
            Strike.user_id == user_id, Strike.created_at > transaction.now - STRIKE_PERIOD
        )
    )
    return list(kinds)


def compute_restriction_end(
    user: User, recent_strikes: list[StrikeKind], now: datetime
) -> datetime | None:
    """Return None if `recent_strikes` trigger nothing. A current restriction never shortens."""
    if recent_strikes.count(StrikeKind.NO_SHOW) >= NO_SHOW_THRESHOLD:
        duration = NO_SHOW_RESTRICTION
    elif len(recent_strikes) >= STRIKE_THRESHOLD:
        duration = STRIKE_RESTRICTION
    else:
        return None
    return max(now + duration, user.restricted_until or now)


async def record_strike(
    transaction: Transaction, order: Order, user_id: UUID, kind: StrikeKind
) -> None:
    # The lock makes each of two concurrent strikes count the other.
    user = await lock_user(transaction, user_id)
    transaction.session.add(
        Strike(
            user_id=user_id,
            order_id=order.id,
            kind=kind,
            side=order.get_side(user_id),
            created_at=transaction.now,
        )
    )
    recent_strikes = await load_recent_strikes(transaction, user_id)
    restriction_end = compute_restriction_end(user, recent_strikes, transaction.now)
    if restriction_end is None:
        return
    user.restricted_until = restriction_end
    await withdraw_bids(transaction, Bid.operator_id == user_id)
    notify_users(transaction, NotificationKind.USER_RESTRICTED, [user_id], order=order)
    transaction.socket_events.emit_to_users("account:updated", {}, [user_id])
