from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from hansap.bids.models import Bid, BidState
from hansap.chat.models import ChatThread
from hansap.distance import Cube, generate_point
from hansap.operators.enums import BucketClass, Undercarriage
from hansap.orders.enums import UNASSIGNED_STATES, OrderState, OrderType, PaymentTerm
from hansap.ratings.models import Rating
from hansap.strikes.models import NoShowReport
from hansap.tables import Base, UserId, UuidKey, inline_enum
from hansap.users.enums import Role
from hansap.users.models import User

WORK_DAY_DURATION = timedelta(hours=9)
AUTO_COMPLETION_DELAY = timedelta(hours=24)

IS_UNASSIGNED = "state IN ('open', 'bidding')"
# The same rows as IS_UNASSIGNED, in the form of `is_open_to_operators`.
AWAITS_OPERATOR = "closed_at IS NULL AND assigned_operator_id IS NULL"
IS_UNDERWAY = "state IN ('assigned', 'in_progress')"
IS_ACTIVE = "state IN ('open', 'bidding', 'assigned', 'in_progress')"


def define_partial_index(name: str, *columns: str, where: str, **options: Any) -> Index:  # noqa: ANN401
    return Index(f"ix_orders_{name}", *columns, postgresql_where=text(where), **options)


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("poster_id", "idempotency_key"),
        CheckConstraint("(type = 'general') = (price_krw IS NOT NULL)", name="price"),
        CheckConstraint("(type = 'general') = (bidding_ends_at IS NULL)", name="bidding_window"),
        CheckConstraint("(type = 'monthly') = (end_date IS NOT NULL)", name="end_date"),
        CheckConstraint("assigned_operator_id <> poster_id", name="distinct_parties"),
        CheckConstraint(
            "(assigned_operator_id IS NULL) = (agreed_price_krw IS NULL)", name="agreed_price"
        ),
        CheckConstraint(
            "state = 'cancelled' OR (assigned_operator_id IS NOT NULL)"
            " = (state IN ('assigned', 'in_progress', 'completed'))",
            name="assignment",
        ),
        CheckConstraint(f"({IS_ACTIVE}) = (closed_at IS NULL)", name="closed_at"),
        # Nearby search.
        define_partial_index(
            "local_sites",
            "site_point",
            where=f"{AWAITS_OPERATOR} AND type <> 'monthly'",
            postgresql_using="gist",
        ),
        define_partial_index(
            "monthly_sites",
            "site_point",
            where=f"{AWAITS_OPERATOR} AND type = 'monthly'",
            postgresql_using="gist",
        ),
        # Each party's lists. The included columns answer profile totals from the index alone.
        Index(
            "ix_orders_posted",
            *("poster_id", "starts_at", "id"),
            postgresql_include=["state", "job_days", "assigned_operator_id"],
        ),
        define_partial_index(
            "jobs",
            *("assigned_operator_id", "starts_at", "id"),
            where="assigned_operator_id IS NOT NULL",
            postgresql_include=["state", "operator_job_days"],
        ),
        define_partial_index("active_posted", "poster_id", "starts_at", "id", where=IS_ACTIVE),
        define_partial_index(
            "active_jobs", "assigned_operator_id", "starts_at", "id", where=IS_ACTIVE
        ),
        # Scheduler jobs.
        define_partial_index("due_start", "starts_at", where=IS_ACTIVE),
        define_partial_index("due_bidding_end", "bidding_ends_at", where=IS_UNASSIGNED),
        define_partial_index("due_completion", "work_ends_at", where=IS_UNDERWAY),
        define_partial_index("due_reminder", "reminder_due_at", where=IS_ACTIVE),
        # Linked handovers.
        define_partial_index(
            "one_handover",
            "original_order_id",
            where="original_order_id IS NOT NULL AND state NOT IN ('cancelled', 'expired')",
            unique=True,
        ),
        define_partial_index(
            "original_client", "original_client_id", where="original_client_id IS NOT NULL"
        ),
    )

    id: Mapped[UuidKey]
    poster_id: Mapped[UserId]
    poster_role: Mapped[Role]
    type: Mapped[OrderType]
    state: Mapped[OrderState]
    created_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]

    site_address: Mapped[str]
    area_name: Mapped[str]
    site_lat: Mapped[float]
    site_lng: Mapped[float]
    site_point: Mapped[str] = mapped_column(
        Cube(), generate_point("site_lat", "site_lng"), deferred=True, deferred_raiseload=True
    )
    access_note: Mapped[str | None]

    work_date: Mapped[date]
    end_date: Mapped[date | None]
    start_time: Mapped[str]
    starts_at: Mapped[datetime]
    work_ends_at: Mapped[datetime]
    bidding_ends_at: Mapped[datetime | None]
    # The next reminder: to the poster while unassigned, and to both parties once assigned.
    reminder_due_at: Mapped[datetime | None]

    bucket_class: Mapped[BucketClass]
    undercarriage: Mapped[Undercarriage | None]
    attachments: Mapped[list[str]]
    description: Mapped[str]
    price_krw: Mapped[int | None]
    price_raise_count: Mapped[int] = mapped_column(default=0)
    payment_term: Mapped[PaymentTerm | None]
    # Counted by the worker at each alert, so that posting costs the same everywhere.
    operators_in_range: Mapped[int | None]

    # Set on a linked handover: the job that it passes on, and that job's poster.
    original_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    original_client_id: Mapped[UserId | None]

    assigned_operator_id: Mapped[UserId | None]
    agreed_price_krw: Mapped[int | None]

    closed_at: Mapped[datetime | None]
    cancelled_by: Mapped[UserId | None]
    cancel_reason: Mapped[str | None]
    is_cancelled_after_block: Mapped[bool] = mapped_column(default=False)

    # Set on completion. operator_job_days omits the days that went to a colleague.
    job_days: Mapped[int | None]
    operator_job_days: Mapped[int | None]
    total_krw: Mapped[int | None] = mapped_column(BigInteger)
    paid_at: Mapped[datetime | None]

    poster: Mapped[User] = relationship(foreign_keys="Order.poster_id", lazy="raise", viewonly=True)
    operator: Mapped[User | None] = relationship(
        foreign_keys="Order.assigned_operator_id", lazy="raise", viewonly=True
    )
    thread: Mapped[ChatThread | None] = relationship(lazy="raise", viewonly=True)
    no_show_report: Mapped[NoShowReport | None] = relationship(lazy="raise", viewonly=True)
    ratings: Mapped[list[Rating]] = relationship(lazy="raise", viewonly=True)
    active_bid_count: Mapped[int] = query_expression()
    is_handed_over: Mapped[bool] = query_expression()

    @property
    def party_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.poster_id, self.assigned_operator_id) if user_id]

    @property
    def operator_id(self) -> UUID:
        """The assigned operator, for code that has established that there is one."""
        if self.assigned_operator_id is None:
            raise ValueError(f"order {self.id} has no assigned operator")
        return self.assigned_operator_id

    @property
    def last_work_date(self) -> date:
        return self.end_date or self.work_date

    def get_state(self, now: datetime) -> OrderState:
        """Return the state at `now`, which includes a start that the scheduler has yet to apply."""
        if now >= self.starts_at:
            if self.state in UNASSIGNED_STATES:
                return OrderState.EXPIRED
            if self.state is OrderState.ASSIGNED:
                return OrderState.IN_PROGRESS
        return self.state

    def get_side(self, user_id: UUID) -> Role:
        """Return the side that `user_id` is on. An operator who posts is the order's client."""
        return Role.CLIENT if user_id == self.poster_id else Role.OPERATOR


def has_state(*states: OrderState) -> ColumnElement[bool]:
    return Order.state.in_([inline_enum(state) for state in states])


def get_party_column(side: Role) -> SQLColumnExpression[UUID | None]:
    return Order.poster_id if side is Role.CLIENT else Order.assigned_operator_id


ACTIVE_BID_COUNT = (
    select(func.count())
    .where(Bid.order_id == Order.id, Bid.state == inline_enum(BidState.ACTIVE))
    .correlate_except(Bid)
    .scalar_subquery()
)


class PriceTally(Base):
    """How many General jobs completed at one price on one day; the price guide reads this."""

    __tablename__ = "price_tallies"

    bucket_class: Mapped[BucketClass] = mapped_column(primary_key=True)
    completed_on: Mapped[date] = mapped_column(primary_key=True)
    price_krw: Mapped[int] = mapped_column(primary_key=True)
    job_count: Mapped[int]
