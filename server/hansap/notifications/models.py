from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, Uuid, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hansap.adapters.protocols import Platform
from hansap.blocks.conditions import UserIdExpression, is_blocked_pair
from hansap.notifications.kinds import BLOCKABLE_KINDS, NotificationKind
from hansap.tables import Base, OrderId, UserId

SerialKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[Platform]
    updated_at: Mapped[datetime]


class NotificationContent:
    """What happened. The text is rendered later, in the recipient's current language."""

    kind: Mapped[NotificationKind]
    order_id: Mapped[OrderId | None]
    actor_id: Mapped[UserId | None]
    amount_krw: Mapped[int | None]
    created_at: Mapped[datetime]

    @classmethod
    def is_hidden_from(cls, user_id: UserIdExpression) -> ColumnElement[bool]:
        return cls.kind.in_(BLOCKABLE_KINDS) & is_blocked_pair(user_id, cls.actor_id)


class OutboxEvent(NotificationContent, Base):
    """Written in the transaction of a state change, and expanded to recipients by the worker."""

    __tablename__ = "outbox_events"
    __table_args__ = (
        Index(
            "ix_outbox_events_unexpanded",
            *("is_broadcast", "id"),
            postgresql_where=text("expanded_at IS NULL"),
        ),
        Index(None, "expanded_at"),
    )

    id: Mapped[SerialKey]
    is_broadcast: Mapped[bool]
    recipient_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    thread_id: Mapped[UUID | None]
    message_id: Mapped[int | None]
    expanded_at: Mapped[datetime | None]


class PushDelivery(Base):
    """A push that is yet to be sent to one device.

    The table has no foreign keys, whose checks would slow a large broadcast. Delivery joins the
    event and the token, and drops a row that has lost either.
    """

    __tablename__ = "push_deliveries"
    __table_args__ = (Index(None, "is_broadcast", "distance_m", "id"),)

    id: Mapped[SerialKey]
    event_id: Mapped[int] = mapped_column(BigInteger)
    user_id: Mapped[UUID]
    token: Mapped[str]
    is_broadcast: Mapped[bool]
    # The send order within a lane: the yard's distance for a broadcast, and 0 otherwise.
    distance_m: Mapped[int] = mapped_column(server_default="0")
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # The end of a worker's lease, or the time of the next attempt.
    available_at: Mapped[datetime]


class Notification(NotificationContent, Base):
    """An entry in a user's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UserId]
    read_at: Mapped[datetime | None]
