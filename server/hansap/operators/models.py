from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hansap.distance import Cube, generate_point
from hansap.operators.enums import BucketClass, LicenceStatus, Tier, Undercarriage
from hansap.tables import Base, UserId, UuidKey


class OperatorProfile(Base):
    """Exists from the first switch to the operator role. The yard is null until it is set."""

    __tablename__ = "operator_profiles"
    __table_args__ = (
        CheckConstraint(
            "num_nulls(yard_address, yard_district, yard_lat, yard_lng) IN (0, 4)", name="yard"
        ),
        Index(None, "yard_point", postgresql_using="gist"),
        Index(
            "ix_operator_profiles_licence_result",
            "user_id",
            postgresql_where=text("is_awaiting_licence_result"),
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    yard_address: Mapped[str | None]
    yard_district: Mapped[str | None]
    yard_lat: Mapped[float | None]
    yard_lng: Mapped[float | None]
    yard_point: Mapped[str | None] = mapped_column(
        Cube(), generate_point("yard_lat", "yard_lng"), deferred=True, deferred_raiseload=True
    )
    years_experience: Mapped[int] = mapped_column(default=0)

    licence_image_key: Mapped[UUID | None]
    licence_status: Mapped[LicenceStatus] = mapped_column(default=LicenceStatus.NONE)
    licence_rejection_reason: Mapped[str | None]
    # True from an upload until the operator has been told the admin's decision.
    is_awaiting_licence_result: Mapped[bool] = mapped_column(default=False)

    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    monthly_action_count: Mapped[int] = mapped_column(default=0)
    # YYYY-MM in Korean time; empty before the first action.
    monthly_action_period: Mapped[str] = mapped_column(default="")


class Equipment(Base):
    __tablename__ = "equipment"

    id: Mapped[UuidKey]
    operator_id: Mapped[UserId] = mapped_column(index=True)
    bucket_class: Mapped[BucketClass]
    model: Mapped[str]
    year: Mapped[int]
    undercarriage: Mapped[Undercarriage | None]
    attachments: Mapped[list[str]]


class LicenceImage(Base):
    __tablename__ = "licence_images"

    key: Mapped[UuidKey]
    operator_id: Mapped[UserId] = mapped_column(unique=True)
    jpeg: Mapped[bytes]
    uploaded_at: Mapped[datetime]
