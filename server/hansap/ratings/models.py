from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from hansap.tables import Base, OrderId, UserId, UuidKey
from hansap.users.enums import Role


class RatingTag(StrEnum):
    ON_TIME = "on_time"
    SKILLED = "skilled"
    CLEAN_SITE = "clean_site"
    POLITE = "polite"
    CLEAR_INSTRUCTIONS = "clear_instructions"
    PAID_PROMPTLY = "paid_promptly"
    LATE = "late"
    RUDE = "rude"


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("order_id", "from_user_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "to_user_id", "to_side", "visible_at", postgresql_include=["stars", "tags"]),
    )

    id: Mapped[UuidKey]
    order_id: Mapped[OrderId]
    from_user_id: Mapped[UserId]
    to_user_id: Mapped[UserId]
    to_side: Mapped[Role]
    stars: Mapped[int]
    tags: Mapped[list[str]]
    created_at: Mapped[datetime]
    # The end of the rating window, brought forward when the other side rates too.
    visible_at: Mapped[datetime]
