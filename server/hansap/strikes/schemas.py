from datetime import datetime

from hansap.schemas import ApiModel, Note
from hansap.strikes.models import NoShowStatus


class DisputeInput(ApiModel):
    reason: Note = ""


class NoShowReportItem(ApiModel):
    status: NoShowStatus
    created_at: datetime
    dispute_deadline: datetime
    dispute_reason: str | None
