"""The work record (작업확인서): entered by the operator, confirmed by the client."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from hansap.errors import NotFoundError, check_field
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.job_totals import get_last_worked_date
from hansap.orders.permissions import (
    check_can_confirm_work_record,
    check_can_enter_work_record,
    check_is_party,
)
from hansap.orders.updates import announce_order_update
from hansap.orders.view import lock_order_view, read_order_view
from hansap.runtime import Transaction
from hansap.users.models import User
from hansap.work_records.errors import WorkRecordChangedError, WorkRecordConfirmedError
from hansap.work_records.models import WorkRecord
from hansap.work_records.schemas import WorkRecordContent, WorkRecordInput


async def load_work_records(
    transaction: Transaction, order_id: UUID, user: User
) -> Sequence[WorkRecord]:
    check_is_party(await read_order_view(transaction, order_id, user))
    records = await transaction.session.scalars(
        select(WorkRecord).where(WorkRecord.order_id == order_id).order_by(WorkRecord.work_date)
    )
    return records.all()


def check_is_unconfirmed(record: WorkRecord) -> None:
    if record.confirmed_at:
        raise WorkRecordConfirmedError(f"the record for {record.work_date} is confirmed")


async def save_work_record(
    transaction: Transaction, order_id: UUID, operator: User, record_input: WorkRecordInput
) -> WorkRecord:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_enter_work_record(view)
    order, work_date = view.order, record_input.work_date
    last_date = get_last_worked_date(order, order.closed_at or transaction.now)
    check_field(
        order.work_date <= work_date <= last_date,
        "workDate",
        "out_of_range",
        f"must be from {order.work_date} to {last_date}",
    )

    record = await transaction.session.get(WorkRecord, (order_id, work_date))
    if record is None:
        record = WorkRecord(order_id=order_id, work_date=work_date)
        transaction.session.add(record)
        kind = NotificationKind.WORK_RECORD_ENTERED
        notify_users(transaction, kind, [order.poster_id], order=order, actor_id=operator.id)
    check_is_unconfirmed(record)
    record.hours = record_input.hours
    record.note = record_input.note
    announce_order_update(transaction, order)
    return record


async def remove_work_record(
    transaction: Transaction, order_id: UUID, operator: User, work_date: date
) -> None:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_enter_work_record(view)
    record = await transaction.session.get(WorkRecord, (order_id, work_date))
    if record is None:
        raise NotFoundError(f"the order has no record for {work_date}")
    check_is_unconfirmed(record)
    await transaction.session.delete(record)
    announce_order_update(transaction, view.order)


async def confirm_work_record(
    transaction: Transaction,
    order_id: UUID,
    poster: User,
    work_date: date,
    expected: WorkRecordContent,
) -> WorkRecord:
    """Confirm the record only if it still holds `expected`, the content that the poster saw."""
    view = await lock_order_view(transaction, order_id, poster)
    check_can_confirm_work_record(view)
    order = view.order
    record = await transaction.session.get(WorkRecord, (order_id, work_date))
    if record is None or (record.hours, record.note) != (expected.hours, expected.note):
        raise WorkRecordChangedError(f"the record for {work_date} was edited or removed")
    if record.confirmed_at is None:
        record.confirmed_at = transaction.now
        kind = NotificationKind.WORK_RECORD_CONFIRMED
        notify_users(transaction, kind, [order.operator_id], order=order, actor_id=poster.id)
        announce_order_update(transaction, order)
    return record
