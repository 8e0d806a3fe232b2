"""A user's push settings, as SQL conditions on the users table."""

from datetime import datetime

from sqlalchemy import ColumnElement, case, exists, or_

from hansap.korean_time import to_korean_time
from hansap.notifications.kinds import NotificationKind, PushChannel, get_channel
from hansap.notifications.models import OutboxEvent
from hansap.operators.enums import BucketClass
from hansap.operators.equipment import owns_bucket_class
from hansap.operators.models import Equipment
from hansap.users.models import User

TOGGLES = {
    PushChannel.NEW_ORDERS: User.notify_new_orders,
    PushChannel.BIDS: User.notify_bids,
    PushChannel.ORDER_UPDATES: User.notify_order_updates,
    PushChannel.CHAT: User.notify_chat,
}


def list_kinds(channel: PushChannel) -> list[NotificationKind]:
    return [kind for kind in NotificationKind if get_channel(kind) is channel]


IS_EVENT_CHANNEL_ENABLED = or_(
    *(toggle & OutboxEvent.kind.in_(list_kinds(channel)) for channel, toggle in TOGGLES.items())
)


def is_in_quiet_hours(now: datetime) -> ColumnElement[bool]:
    time_of_day = f"{to_korean_time(now):%H:%M}"
    is_after_start = User.quiet_start <= time_of_day
    is_before_end = User.quiet_end > time_of_day
    return case(
        (User.quiet_start.is_(None), False),
        (User.quiet_start < User.quiet_end, is_after_start & is_before_end),
        else_=is_after_start | is_before_end,
    )


def accepts_new_order_push(bucket_class: BucketClass, now: datetime) -> ColumnElement[bool]:
    """The class filter needs a registered machine; without one it would silence every order."""
    filters_classes = User.notify_own_classes_only & exists().where(
        Equipment.operator_id == User.id
    )
    is_class_accepted = ~filters_classes | owns_bucket_class(User.id, bucket_class)
    return TOGGLES[PushChannel.NEW_ORDERS] & is_class_accepted & ~is_in_quiet_hours(now)
