from datetime import datetime
from uuid import UUID

from hansap.schemas import ApiModel, Reason


class BlockInput(ApiModel):
    blocked_id: UUID
    reason: Reason
    order_id: UUID | None = None


class BlockItem(ApiModel):
    id: UUID
    blocked_id: UUID
    blocked_name: str | None
    reason: str
    order_id: UUID | None
    created_at: datetime
