from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path

from hansap.auth.dependencies import CurrentUser
from hansap.errors import ActionForbiddenError, NotFoundError
from hansap.orders.route_errors import ACTION_ERRORS, READ_ERRORS
from hansap.pagination import Page
from hansap.web.dependencies import OrderIdPath, RequestTransaction
from hansap.web.error_responses import describe_errors
from hansap.work_records import records
from hansap.work_records.errors import WorkRecordChangedError, WorkRecordConfirmedError
from hansap.work_records.schemas import WorkRecordContent, WorkRecordInput, WorkRecordItem

router = APIRouter(prefix="/orders/{orderId}/work-records", tags=["work-records"])

WorkDatePath = Annotated[date, Path(alias="workDate")]


@router.get("", responses=describe_errors(*READ_ERRORS, ActionForbiddenError))
async def list_work_records(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath
) -> Page[WorkRecordItem]:
    """All of the order's records in one page: there is at most one per day of the job."""
    rows = await records.load_work_records(transaction, order_id, user)
    return Page(items=[WorkRecordItem.model_validate(row) for row in rows], next_cursor=None)


@router.post("", responses=describe_errors(*ACTION_ERRORS, WorkRecordConfirmedError))
async def save_work_record(
    transaction: RequestTransaction, user: CurrentUser, order_id: OrderIdPath, body: WorkRecordInput
) -> WorkRecordItem:
    """Create or replace the record for `workDate`."""
    record = await records.save_work_record(transaction, order_id, user, body)
    return WorkRecordItem.model_validate(record)


@router.delete(
    "/{workDate}",
    status_code=204,
    responses=describe_errors(*ACTION_ERRORS, NotFoundError, WorkRecordConfirmedError),
)
async def delete_work_record(
    transaction: RequestTransaction,
    user: CurrentUser,
    order_id: OrderIdPath,
    work_date: WorkDatePath,
) -> None:
    await records.remove_work_record(transaction, order_id, user, work_date)


@router.post(
    "/{workDate}/confirm", responses=describe_errors(*ACTION_ERRORS, WorkRecordChangedError)
)
async def confirm_work_record(
    transaction: RequestTransaction,
    user: CurrentUser,
    order_id: OrderIdPath,
    work_date: WorkDatePath,
    body: WorkRecordContent,
) -> WorkRecordItem:
    """The body repeats the hours and note that the client saw."""
    record = await records.confirm_work_record(transaction, order_id, user, work_date, body)
    return WorkRecordItem.model_validate(record)
