from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from hansap.limits import MAX_WORK_HOURS
from hansap.schemas import ApiModel, Note


class WorkRecordContent(ApiModel):
    hours: Annotated[float, Field(ge=0.5, le=MAX_WORK_HOURS, multiple_of=0.5)]
    note: Note = ""


class WorkRecordInput(WorkRecordContent):
    work_date: date


class WorkRecordItem(ApiModel):
    work_date: date
    hours: float
    note: str
    confirmed_at: datetime | None
