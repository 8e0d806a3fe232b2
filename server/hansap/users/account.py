"""Reading and editing the caller's own account."""

from datetime import datetime

from hansap.operators.profile import ensure_operator_profile
from hansap.runtime import Transaction
from hansap.users.access import lock_current_user
from hansap.users.enums import Role
from hansap.users.models import User
from hansap.users.phone_numbers import format_phone_number
from hansap.users.schemas import Account, AccountUpdate, QuietHours


def build_account(user: User, now: datetime) -> Account:
    channel, _, destination = (user.auth_subject or "").partition(":")
    quiet_hours = None
    if user.quiet_start and user.quiet_end:
        quiet_hours = QuietHours(start=user.quiet_start, end=user.quiet_end)
    return Account(
        id=user.id,
        sign_in_destination=format_phone_number(destination) if channel == "sms" else destination,
        display_name=user.display_name,
        phone=format_phone_number(user.phone) if user.phone else None,
        roles=[Role.CLIENT, Role.OPERATOR] if user.operator_profile else [Role.CLIENT],
        active_role=user.active_role,
        locale=user.locale,
        restricted_until=user.get_restriction_end(now),
        operator_profile=user.operator_profile,
        notify_new_orders=user.notify_new_orders,
        notify_bids=user.notify_bids,
        notify_order_updates=user.notify_order_updates,
        notify_chat=user.notify_chat,
        notify_own_classes_only=user.notify_own_classes_only,
        quiet_hours=quiet_hours,
        created_at=user.created_at,
    )


async def apply_account_update(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    await lock_current_user(transaction, user)
    changes = update.model_dump(by_alias=False, exclude_none=True, exclude={"phone", "quiet_hours"})
    for name, value in changes.items():
        setattr(user, name, value)
    if "phone" in update.model_fields_set:
        user.phone = update.phone
    if "quiet_hours" in update.model_fields_set:
        user.quiet_start = update.quiet_hours.start if update.quiet_hours else None
        user.quiet_end = update.quiet_hours.end if update.quiet_hours else None
    if update.active_role is Role.OPERATOR:
        ensure_operator_profile(user)
