"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from hansap.errors import RateLimitedError
from hansap.runtime import Runtime
from hansap.tables import Base

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"
    # Losing the counters in a database crash is harmless, and unlogged writes need no disk flush.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    ends_at: Mapped[datetime]


has_window_ended = RateLimitWindow.ends_at <= bindparam("now")
COUNT_REQUEST = (
    insert(RateLimitWindow)
    .values(key=bindparam("window_key"), request_count=1, ends_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitWindow.key],
        set_={
            "request_count": case((has_window_ended, 1), else_=RateLimitWindow.request_count + 1),
            "ends_at": case(
                (has_window_ended, bindparam("window_end")), else_=RateLimitWindow.ends_at
            ),
        },
    )
    .returning(RateLimitWindow.request_count)
)


async def enforce_rate_limit(
    runtime: Runtime, *, name: str, subject: object, limit: int, window: timedelta
) -> None:
    """Count one request of `subject`. Call this before the request's transaction runs a query.

    The count commits on its own, so a refused request counts too and holds no row lock.
    """
    now = runtime.adapters.clock.get_now()
    parameters = {"window_key": f"{name}:{subject}", "now": now, "window_end": now + window}
    async with runtime.autocommit_engine.connect() as connection:
        request_count = (await connection.execute(COUNT_REQUEST, parameters)).scalar_one()
    if request_count > limit:
        raise RateLimitedError(f"{name} exceeds {limit} per {window.total_seconds():.0f} seconds")
