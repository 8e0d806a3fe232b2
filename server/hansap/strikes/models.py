from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from hansap.tables import Base, OrderId, UserId, UuidKey, inline_enum
from hansap.users.enums import Role


class StrikeKind(StrEnum):
    CANCEL = "cancel"
    NO_SHOW = "no_show"


class Strike(Base):
    __tablename__ = "strikes"
    __table_args__ = (UniqueConstraint("user_id", "order_id", "kind"),)

    id: Mapped[UuidKey]
    user_id: Mapped[UserId]
    order_id: Mapped[OrderId]
    kind: Mapped[StrikeKind]
    # The user's side of the order; each side has its own cancellation rate.
    side: Mapped[Role]
    created_at: Mapped[datetime]


class NoShowStatus(StrEnum):
    PENDING = "pending"
    DISPUTED = "disputed"
    UPHELD = "upheld"
    DISMISSED = "dismissed"
    WITHDRAWN = "withdrawn"


class NoShowDecision(StrEnum):
    UPHELD = "upheld"
    DISMISSED = "dismissed"


UNRESOLVED_STATUSES = (NoShowStatus.PENDING, NoShowStatus.DISPUTED)


class NoShowReport(Base):
    __tablename__ = "no_show_reports"
    __table_args__ = (
        CheckConstraint(
            "decision IS NULL OR status = 'disputed' OR status = decision", name="decision"
        ),
        Index(
            "ix_no_show_reports_unresolved",
            "dispute_deadline",
            postgresql_where=text("status IN ('pending', 'disputed')"),
        ),
    )

    order_id: Mapped[OrderId] = mapped_column(primary_key=True)
    status: Mapped[NoShowStatus]
    created_at: Mapped[datetime]
    dispute_deadline: Mapped[datetime]
    dispute_reason: Mapped[str | None]
    # The admin sets this on a disputed report, and the scheduler applies it to `status`.
    decision: Mapped[NoShowDecision | None]


def is_report_due(now: datetime) -> ColumnElement[bool]:
    is_pending = NoShowReport.status == inline_enum(NoShowStatus.PENDING)
    is_disputed = NoShowReport.status == inline_enum(NoShowStatus.DISPUTED)
    is_undisputed = is_pending & (NoShowReport.dispute_deadline <= now)
    return is_undisputed | (is_disputed & NoShowReport.decision.is_not(None))
