from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from hansap.limits import MAX_DISPLAY_NAME_LENGTH
from hansap.operators.schemas import OwnOperatorProfile
from hansap.schemas import ApiModel, Normalized, TimeOfDay
from hansap.users.enums import Locale, Role
from hansap.users.phone_numbers import normalize_phone_number

DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), Normalized]
PhoneNumber = Annotated[str, Field(max_length=30), AfterValidator(normalize_phone_number)]


class QuietHours(ApiModel):
    """From `start` until just before `end`, in Korean time. The range may cross midnight."""

    start: TimeOfDay
    end: TimeOfDay

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if self.start == self.end:
            raise ValueError("start and end must differ")
        return self


class Account(ApiModel):
    """The caller's own account."""

    id: UUID
    sign_in_destination: str
    display_name: str | None
    """Null until first-time setup."""
    phone: str | None
    roles: list[Role]
    active_role: Role
    locale: Locale
    restricted_until: datetime | None
    """Null unless a restriction is in force."""
    operator_profile: OwnOperatorProfile | None
    notify_new_orders: bool
    notify_bids: bool
    notify_order_updates: bool
    notify_chat: bool
    notify_own_classes_only: bool
    quiet_hours: QuietHours | None
    created_at: datetime


class AccountUpdate(ApiModel):
    """An omitted field keeps its value. Null clears `phone` or `quietHours`."""

    display_name: DisplayName | None = None
    active_role: Role | None = None
    locale: Locale | None = None
    phone: PhoneNumber | None = None
    notify_new_orders: bool | None = None
    notify_bids: bool | None = None
    notify_order_updates: bool | None = None
    notify_chat: bool | None = None
    notify_own_classes_only: bool | None = None
    quiet_hours: QuietHours | None = None


class UserSummary(ApiModel):
    id: UUID
    display_name: str | None
    """Null for a deleted account."""
    is_licence_verified: bool
