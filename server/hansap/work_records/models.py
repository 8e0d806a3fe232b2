from datetime import date, datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hansap.tables import Base, OrderId


class WorkRecord(Base):
    """The operator's hours on one work day. The client's confirmation freezes the row."""

    __tablename__ = "work_records"
    __table_args__ = (CheckConstraint("hours > 0 AND hours <= 24", name="hours"),)

    order_id: Mapped[OrderId] = mapped_column(primary_key=True)
    work_date: Mapped[date] = mapped_column(primary_key=True)
    # A multiple of 0.5, which a float holds exactly.
    hours: Mapped[float]
    note: Mapped[str]
    confirmed_at: Mapped[datetime | None]
