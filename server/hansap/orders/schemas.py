"""Response schemas of the order routes."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hansap.bids.schemas import OwnBid
from hansap.operators.enums import Attachment, BucketClass, Undercarriage
from hansap.orders.enums import OrderAction, OrderState, OrderType, OrderWarning, PaymentTerm
from hansap.pagination import Page
from hansap.profiles.schemas import PublicProfile
from hansap.ratings.schemas import RatingItem
from hansap.schemas import ApiModel
from hansap.strikes.models import NoShowStatus
from hansap.strikes.schemas import NoShowReportItem
from hansap.users.enums import Role
from hansap.users.schemas import UserSummary


class OrderSummary(ApiModel):
    """What anyone who may see the order can read."""

    id: UUID
    poster_id: UUID
    poster_role: Role
    type: OrderType
    state: OrderState
    site_address: str
    area_name: str
    site_lat: float
    site_lng: float
    work_date: date
    end_date: date | None
    start_time: str
    starts_at: datetime
    bucket_class: BucketClass
    undercarriage: Undercarriage | None
    attachments: list[Attachment]
    price_krw: int | None
    bidding_ends_at: datetime | None
    created_at: datetime


class NearbyOrder(OrderSummary):
    distance_km: float
    own_bid_amount_krw: int | None


class OrderItem(OrderSummary):
    """Only the poster and the assigned operator receive values in the fields with a default."""

    is_linked_handover: bool
    is_handed_over: bool = False
    """A colleague does this job, through a linked handover."""
    no_show_status: NoShowStatus | None = None
    assigned_operator_id: UUID | None = None
    agreed_price_krw: int | None = None
    counterpart: UserSummary | None = None
    thread_id: UUID | None = None
    bid_count: int | None = None
    """Active bids; for the poster only."""
    closed_at: datetime | None = None
    job_days: int | None = None
    total_krw: int | None = None
    paid_at: datetime | None = None
    """For the operator only."""
    rating_given: RatingItem | None = None
    rating_received: RatingItem | None = None
    is_rating_due: bool = False


class HandoverSummary(ApiModel):
    order_id: UUID | None
    """For the first operator only."""
    colleague: UserSummary | None


class OrderDetail(OrderItem):
    description: str
    payment_term: PaymentTerm | None
    work_ends_at: datetime
    allowed_actions: list[OrderAction]
    counterpart_profile: PublicProfile | None
    """The assigned operator for the poster; the poster for anyone else."""
    distance_km: float | None
    own_bid: OwnBid | None
    warnings: list[OrderWarning] = Field(default_factory=list)
    """What an operator should know before accepting or bidding."""

    access_note: str | None = None
    counterpart_phone: str | None = None
    is_counterpart_blocked: bool = False
    cancelled_by: UUID | None = None
    cancel_reason: str | None = None
    no_show_report: NoShowReportItem | None = None
    handover: HandoverSummary | None = None
    original_order_id: UUID | None = None
    operators_in_range: int | None = None
    remaining_price_raises: int | None = None


class BidWithOrder(OwnBid):
    order: OrderSummary


class WorkHistoryPage(Page[OrderItem]):
    total_job_days: int
    completed_job_count: int


class MonthlyEarnings(ApiModel):
    month: str
    """YYYY-MM of each job's last day."""
    job_count: int
    total_krw: int


class Earnings(ApiModel):
    months: list[MonthlyEarnings]
    """The last twelve months, oldest first."""
    unpaid_job_count: int
    unpaid_krw: int


class CancellationPreview(ApiModel):
    records_strike: bool
    strike_count: int
    """Strikes in the last 30 days, including the one that cancelling would record."""
    restricted_until: datetime | None
    """Set when cancelling would trigger a restriction."""


class PriceGuide(ApiModel):
    job_count: int
    low_krw: int | None
    """The 25th percentile; null below 10 jobs."""
    high_krw: int | None
    """The 75th percentile; null below 10 jobs."""
