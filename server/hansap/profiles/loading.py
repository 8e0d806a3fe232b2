"""What one user may learn about another."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from hansap.blocks.conditions import has_blocked
from hansap.errors import NotFoundError
from hansap.operators.equipment import load_equipment
from hansap.profiles.reputation import load_reputations
from hansap.profiles.schemas import PublicProfile
from hansap.runtime import Transaction
from hansap.users.enums import Role
from hansap.users.models import User


async def load_profiles(
    transaction: Transaction, users: Sequence[User], role: Role
) -> dict[UUID, PublicProfile]:
    """Load the profiles of `users` in `role`, in a fixed number of queries."""
    user_ids = [user.id for user in users]
    is_operator = role is Role.OPERATOR
    reputations = await load_reputations(transaction, user_ids, role)
    equipment = await load_equipment(transaction, user_ids) if is_operator else []

    profiles = {}
    for user in users:
        operator_profile = user.operator_profile if is_operator else None
        profiles[user.id] = PublicProfile(
            **dict(reputations[user.id]),
            id=user.id,
            display_name=user.display_name,
            is_licence_verified=user.is_licence_verified,
            role=role,
            years_experience=operator_profile.years_experience if operator_profile else None,
            yard_district=operator_profile.yard_district if operator_profile else None,
            equipment=[item for item in equipment if item.operator_id == user.id],
        )
    return profiles


async def load_profile(
    transaction: Transaction, viewer: User, user_id: UUID, role: Role | None
) -> PublicProfile:
    user = await transaction.session.scalar(
        select(User).where(
            User.id == user_id, User.deleted_at.is_(None), ~has_blocked(user_id, viewer.id)
        )
    )
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    default_role = Role.OPERATOR if user.operator_profile else Role.CLIENT
    return (await load_profiles(transaction, [user], role or default_role))[user_id]
