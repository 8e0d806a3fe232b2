from typing import Annotated
from uuid import UUID

from pydantic import Field

from hansap.limits import MAX_EQUIPMENT_MODEL_LENGTH, MAX_YEARS_EXPERIENCE, MIN_EQUIPMENT_YEAR
from hansap.operators.enums import Attachment, BucketClass, LicenceStatus, Undercarriage
from hansap.schemas import Address, ApiModel, Deduplicated, Normalized

Attachments = Annotated[list[Attachment], Field(max_length=len(Attachment)), Deduplicated]


class OperatorProfileInput(ApiModel):
    yard_address: Address
    years_experience: Annotated[int, Field(ge=0, le=MAX_YEARS_EXPERIENCE)]


class Licence(ApiModel):
    licence_status: LicenceStatus
    licence_rejection_reason: str | None


class OwnOperatorProfile(Licence):
    """Only its owner receives this, because it holds the yard's address."""

    yard_address: str | None
    yard_district: str | None
    yard_lat: float | None
    yard_lng: float | None
    years_experience: int


class EquipmentInput(ApiModel):
    bucket_class: BucketClass
    model: Annotated[str, Field(min_length=1, max_length=MAX_EQUIPMENT_MODEL_LENGTH), Normalized]
    year: Annotated[int, Field(ge=MIN_EQUIPMENT_YEAR)]
    """At most next year."""
    undercarriage: Undercarriage | None = None
    attachments: Attachments = Field(default_factory=list)


class EquipmentItem(ApiModel):
    id: UUID
    bucket_class: BucketClass
    model: str
    year: int
    undercarriage: Undercarriage | None
    attachments: list[Attachment]
