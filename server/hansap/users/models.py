from datetime import datetime

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hansap.operators.enums import LicenceStatus
from hansap.operators.models import OperatorProfile
from hansap.tables import Base, UuidKey
from hansap.users.enums import Locale, Role


class User(Base):
    """An account. A deleted account keeps its row, without personal data, for others' history."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(auth_subject IS NULL) = (deleted_at IS NOT NULL)", name="auth_subject"),
        CheckConstraint("(quiet_start IS NULL) = (quiet_end IS NULL)", name="quiet_hours"),
        # PostgreSQL treats a column with a full unique index as a key. Clearing it at deletion
        # would then wait for other transactions' foreign-key checks, and could deadlock with them.
        Index(None, "auth_subject", unique=True, postgresql_where=text("auth_subject IS NOT NULL")),
        Index(None, "deleted_subject_hash", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    # "email:<address>" or "sms:<E.164 number>".
    auth_subject: Mapped[str | None]
    # Null until first-time setup, and after deletion.
    display_name: Mapped[str | None]
    # The contact number in E.164 form. It is never used for sign-in.
    phone: Mapped[str | None]
    active_role: Mapped[Role] = mapped_column(default=Role.CLIENT)
    locale: Mapped[Locale] = mapped_column(default=Locale.KOREAN)
    restricted_until: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # A keyed hash of auth_subject, kept until a deleted account's restriction ends or passes on.
    deleted_subject_hash: Mapped[str | None]

    notify_new_orders: Mapped[bool] = mapped_column(default=True)
    notify_bids: Mapped[bool] = mapped_column(default=True)
    notify_order_updates: Mapped[bool] = mapped_column(default=True)
    notify_chat: Mapped[bool] = mapped_column(default=True)
    notify_own_classes_only: Mapped[bool] = mapped_column(default=False)
    # HH:mm in Korean time.
    quiet_start: Mapped[str | None]
    quiet_end: Mapped[str | None]

    operator_profile: Mapped[OperatorProfile | None] = relationship(
        lazy="joined", cascade="all, delete-orphan"
    )

    @property
    def is_licence_verified(self) -> bool:
        profile = self.operator_profile
        return profile is not None and profile.licence_status is LicenceStatus.VERIFIED

    def get_restriction_end(self, now: datetime) -> datetime | None:
        """Return the end of the current restriction, or None if there is none at `now`."""
        if self.restricted_until and self.restricted_until > now:
            return self.restricted_until
        return None
