"""The per-user row lock, and the checks on who may trade."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hansap.runtime import Transaction
from hansap.users.errors import SetupRequiredError, UnauthenticatedError, UserRestrictedError
from hansap.users.models import User


async def lock_user(transaction: Transaction, user_id: UUID) -> User:
    """Lock the user's row and reload it with its profile. Lock any order before its user."""
    session = transaction.session
    # FOR NO KEY UPDATE does not block the foreign-key checks of other transactions.
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    # A separate statement sees what the previous lock holder committed to the joined profile.
    return await session.get_one(User, user_id, populate_existing=True)


async def lock_current_user(transaction: Transaction, user: User) -> None:
    """Lock the caller's row, which a concurrent request may have deleted since sign-in."""
    await lock_user(transaction, user.id)
    if user.deleted_at:
        raise UnauthenticatedError("the account has been deleted")


def check_can_trade(user: User, now: datetime) -> None:
    """Raise unless `user` may post, accept and bid."""
    if user.display_name is None:
        raise SetupRequiredError("set displayName with PATCH /me first")
    if restriction_end := user.get_restriction_end(now):
        raise UserRestrictedError(f"the user is restricted until {restriction_end.isoformat()}")
