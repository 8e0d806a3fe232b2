from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hansap.adapters.protocols import Platform
from hansap.notifications.kinds import NotificationKind
from hansap.schemas import ApiModel
from hansap.users.enums import Role


class DeviceTokenInput(ApiModel):
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1_024)]
    platform: Platform


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    order_id: UUID | None
    role: Role
    """The role in which the recipient opens it."""
    created_at: datetime
    is_read: bool


class ReadNotificationsInput(ApiModel):
    notification_id: UUID | None = None
    """Omit it to mark every notification read."""
