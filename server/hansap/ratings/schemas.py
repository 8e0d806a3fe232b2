from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hansap.limits import MAX_RATING_TAG_COUNT
from hansap.ratings.models import RatingTag
from hansap.schemas import ApiModel, Deduplicated


class RatingInput(ApiModel):
    stars: Annotated[int, Field(ge=1, le=5)]
    tags: Annotated[list[RatingTag], Field(max_length=MAX_RATING_TAG_COUNT), Deduplicated] = Field(
        default_factory=list
    )


class RatingItem(ApiModel):
    id: UUID
    order_id: UUID
    from_user_id: UUID
    to_user_id: UUID
    stars: int
    tags: list[RatingTag]
    created_at: datetime
