"""Request schemas of the order routes."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from hansap.limits import MAX_DAILY_PRICE_KRW, MAX_DESCRIPTION_LENGTH, MIN_DAILY_PRICE_KRW
from hansap.operators.enums import BucketClass, Undercarriage
from hansap.operators.schemas import Attachments
from hansap.orders.enums import OrderType, PaymentTerm
from hansap.pagination import PageQuery
from hansap.schemas import Address, ApiModel, Normalized, Note, TimeOfDay
from hansap.users.enums import Role

DailyPrice = Annotated[int, Field(ge=MIN_DAILY_PRICE_KRW, le=MAX_DAILY_PRICE_KRW)]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), Normalized]


class OrderInput(ApiModel):
    type: OrderType
    work_date: date
    end_date: date | None = None
    """Monthly only."""
    start_time: TimeOfDay
    site_address: Address
    bucket_class: BucketClass
    price_krw: DailyPrice | None = None
    """General only: the price of one day, VAT excluded."""
    description: Description = ""
    undercarriage: Undercarriage | None = None
    attachments: Attachments = Field(default_factory=list)
    payment_term: PaymentTerm | None = None
    access_note: Note | None = None
    """Shown only to the assigned operator."""


class HandoverInput(ApiModel):
    price_krw: DailyPrice | None = None
    """Required unless the job is Monthly, whose handover takes bids."""
    description: Description | None = None
    """Defaults to the original order's description."""
    payment_term: PaymentTerm | None = None


class PriceRaiseInput(ApiModel):
    price_krw: DailyPrice


class CancellationInput(ApiModel):
    reason: Note = ""


class NearbyQuery(PageQuery):
    type: OrderType | None = None
    bucket_class: BucketClass | None = None


class OwnOrdersQuery(PageQuery):
    phase: Literal["active", "past"] | None = None
    """Active orders come soonest first; any other list comes latest first."""
    poster_role: Role | None = None


class WorkHistoryQuery(PageQuery):
    role: Role | None = None
    """Defaults to the caller's active role."""
    unpaid: bool = False
    """Only the operator's jobs that are not marked paid."""
