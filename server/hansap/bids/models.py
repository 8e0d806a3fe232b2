from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from hansap.tables import Base, OrderId, UserId, UuidKey


class BidState(StrEnum):
    ACTIVE = "active"
    WON = "won"
    LOST = "lost"
    WITHDRAWN = "withdrawn"


class Bid(Base):
    __tablename__ = "bids"
    __table_args__ = (
        UniqueConstraint("order_id", "operator_id"),
        Index("ix_bids_one_won", "order_id", unique=True, postgresql_where=text("state = 'won'")),
        Index(None, "operator_id", "created_at", "id"),
        Index("ix_bids_active", "operator_id", postgresql_where=text("state = 'active'")),
    )

    id: Mapped[UuidKey]
    order_id: Mapped[OrderId]
    operator_id: Mapped[UserId]
    amount_krw: Mapped[int]
    note: Mapped[str]
    state: Mapped[BidState]
    created_at: Mapped[datetime]
