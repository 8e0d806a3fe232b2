from datetime import datetime
from typing import Annotated

from pydantic import Field

from hansap.operators.enums import Tier
from hansap.schemas import ApiModel, Normalized


class ReceiptInput(ApiModel):
    receipt: Annotated[str, Field(min_length=1, max_length=30_000), Normalized]


class Plan(ApiModel):
    tier: Tier
    price_krw: int
    action_limit: int | None
    """Accepts plus bids per calendar month; null is unlimited."""


class Subscription(ApiModel):
    tier: Tier
    tier_expires_at: datetime | None
    monthly_action_count: int
    action_limit: int | None
    plans: list[Plan]
