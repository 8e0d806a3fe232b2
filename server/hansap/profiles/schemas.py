from hansap.operators.schemas import EquipmentItem
from hansap.ratings.models import RatingTag
from hansap.schemas import ApiModel
from hansap.users.enums import Role
from hansap.users.schemas import UserSummary


class Reputation(ApiModel):
    """One user's record on one side of orders. Hidden ratings are left out."""

    average_stars: float | None
    rating_count: int
    tag_totals: dict[RatingTag, int]
    """Most frequent first."""
    job_days: int
    completed_job_count: int
    cancellation_rate: int | None
    """A percentage; null, shown as "new", below 5 assignments."""


class PublicProfile(UserSummary, Reputation):
    role: Role
    years_experience: int | None
    yard_district: str | None
    equipment: list[EquipmentItem]
