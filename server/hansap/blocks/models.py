from datetime import datetime

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped

from hansap.tables import Base, OrderId, UserId, UuidKey


class Block(Base):
    """A report and its block. Unblocking sets `lifted_at`, which keeps the report for the admin."""

    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(
            None,
            "blocker_id",
            "blocked_id",
            unique=True,
            postgresql_where=text("lifted_at IS NULL"),
        ),
        Index(None, "blocked_id", "blocker_id", postgresql_where=text("lifted_at IS NULL")),
    )

    id: Mapped[UuidKey]
    blocker_id: Mapped[UserId]
    blocked_id: Mapped[UserId]
    reason: Mapped[str]
    order_id: Mapped[OrderId | None]
    created_at: Mapped[datetime]
    lifted_at: Mapped[datetime | None]
