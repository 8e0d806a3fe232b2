from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hansap.bids.models import BidState
from hansap.limits import MAX_MONTHLY_PRICE_KRW, MIN_DAILY_PRICE_KRW
from hansap.pagination import Page, PageQuery
from hansap.profiles.schemas import PublicProfile
from hansap.schemas import ApiModel, Note

BidAmount = Annotated[int, Field(ge=MIN_DAILY_PRICE_KRW, le=MAX_MONTHLY_PRICE_KRW)]


class BidInput(ApiModel):
    amount_krw: BidAmount
    """For the day on an Urgent order, and per month on a Monthly order. VAT is excluded."""
    note: Note = ""


class ChoiceInput(ApiModel):
    bid_id: UUID
    amount_krw: BidAmount
    """The amount that the poster saw."""


class BidsQuery(PageQuery):
    sort: Literal["price", "rating", "distance"] = "price"


class OwnBid(ApiModel):
    id: UUID
    order_id: UUID
    operator_id: UUID
    amount_krw: int
    note: str
    state: BidState
    created_at: datetime


class BidItem(OwnBid):
    operator: PublicProfile
    distance_km: float
    has_overlapping_job: bool
    """The operator already has another job during this order's working hours."""


class BidPage(Page[BidItem]):
    lowest_amount_krw: int | None
