from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta


@dataclass
class OffsetClock:
    """Runs with the system clock, ahead of it by `offset`."""

    offset: timedelta = field(default_factory=timedelta)

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset


@dataclass
class ManualClock:
    """Stands still at `now`."""

    now: datetime

    def get_now(self) -> datetime:
        return self.now.astimezone(UTC)
