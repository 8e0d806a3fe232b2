from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hansap.operators.enums import Tier
from hansap.tables import Base, UserId


class Receipt(Base):
    """A verified store subscription. Its key ties it to one account."""

    __tablename__ = "receipts"

    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    receipt: Mapped[str]
    tier: Mapped[Tier]
    expires_at: Mapped[datetime]
    # When to ask the verifier about a renewal; null once the subscription has lapsed.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
