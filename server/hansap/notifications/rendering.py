"""The text of a notification, for pushes and the inbox alike."""

import json
from dataclasses import dataclass
from functools import cache
from importlib import resources
from typing import Any
from uuid import UUID

from sqlalchemy.orm import aliased, load_only

from hansap.korean_time import to_korean_time
from hansap.notifications.kinds import NotificationKind
from hansap.orders.models import Order
from hansap.users.enums import Locale, Role
from hansap.users.models import User

MAX_MESSAGE_PREVIEW_LENGTH = 120

Actor = aliased(User)

# The order's columns that `render_notification` and `get_recipient_role` read.
RENDERED_ORDER_COLUMNS = load_only(
    Order.type,
    Order.area_name,
    Order.starts_at,
    Order.bucket_class,
    Order.poster_id,
    Order.poster_role,
    raiseload=True,
)


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


@cache
def load_translations(locale: Locale) -> dict[str, Any]:
    path = resources.files("hansap.notifications") / "locales" / f"{locale}.json"
    translations: dict[str, Any] = json.loads(path.read_text(encoding="utf-8"))
    return translations


def format_order_values(order: Order, translations: dict[str, Any]) -> dict[str, str]:
    start = to_korean_time(order.starts_at)
    return {
        "type": translations["orderTypes"][order.type],
        "machine": translations["bucketClasses"][order.bucket_class],
        "area": order.area_name,
        "start": translations["start"].format(
            month=translations["months"][start.month - 1],
            day=start.day,
            period=translations["dayPeriods"][start.hour // 12],
            hour=start.hour % 12 or 12,
            minute=start.minute,
        ),
    }


def render_notification(
    kind: NotificationKind,
    locale: Locale,
    *,
    order: Order | None,
    actor_name: str | None,
    amount_krw: int | None,
    message_text: str = "",
) -> NotificationText:
    translations = load_translations(locale)
    values = {
        "name": actor_name or translations["deletedUser"],
        "amount": (
            translations["amount"].format(amount_krw) if amount_krw else translations["openToBids"]
        ),
        "message": message_text[:MAX_MESSAGE_PREVIEW_LENGTH],
        **(format_order_values(order, translations) if order else {}),
    }
    title, body = translations["kinds"][kind]
    return NotificationText(title.format_map(values), body.format_map(values))


def get_recipient_role(order: Order | None, recipient_id: UUID) -> Role:
    """The poster opens an order in the role that posted it; anyone else is an operator."""
    if order and order.poster_id == recipient_id:
        return order.poster_role
    return Role.OPERATOR
