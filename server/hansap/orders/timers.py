"""Scheduler jobs that apply due transitions. Any number of workers may run them at once."""

from collections.abc import Awaitable, Callable
from datetime import datetime

import structlog
from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import aliased

from hansap.orders.closing import close_as_completed, close_as_expired
from hansap.orders.enums import ACTIVE_STATES, UNASSIGNED_STATES, UNDERWAY_STATES, OrderState
from hansap.orders.models import ACTIVE_BID_COUNT, AUTO_COMPLETION_DELAY, Order, has_state
from hansap.orders.reminders import send_reminder
from hansap.orders.updates import announce_order_update
from hansap.orders.view import lock_order
from hansap.runtime import Runtime, Transaction
from hansap.strikes.models import NoShowReport, is_report_due

logger = structlog.get_logger()

START_BATCH_SIZE = 200


async def process_due_orders(
    runtime: Runtime,
    is_due: Callable[[datetime], ColumnElement[bool]],
    process: Callable[[Transaction, Order], Awaitable[None]],
) -> None:
    """Process each due order in its own transaction, so that a failure delays no other order."""
    async with runtime.begin_transaction() as transaction:
        condition = is_due(transaction.now)
        order_ids = (await transaction.session.scalars(select(Order.id).where(condition))).all()

    for order_id in order_ids:
        try:
            async with runtime.begin_transaction() as transaction:
                await lock_order(transaction, order_id)
                # A request or another worker may have changed the order since the first query.
                statement = select(Order).where(Order.id == order_id, condition)
                if order := await transaction.session.scalar(statement):
                    await process(transaction, order)
        except Exception:
            logger.exception("due_order_failed", order_id=str(order_id))


def is_expiry_due(now: datetime) -> ColumnElement[bool]:
    # A null comparison would not stop PostgreSQL from counting the bids of every General order.
    has_bidding_ended = Order.bidding_ends_at.is_not(None) & (Order.bidding_ends_at <= now)
    has_ended_without_bids = has_bidding_ended & (ACTIVE_BID_COUNT == 0)
    return has_state(*UNASSIGNED_STATES) & ((Order.starts_at <= now) | has_ended_without_bids)


def is_completion_due(now: datetime) -> ColumnElement[bool]:
    """A due no-show report on the order or a linked one comes first, however late the worker is."""
    reported = aliased(Order)
    has_due_report = exists().where(
        is_report_due(now),
        NoShowReport.order_id == reported.id,
        func.coalesce(reported.original_order_id, reported.id)
        == func.coalesce(Order.original_order_id, Order.id),
    )
    return (
        has_state(*UNDERWAY_STATES)
        & (Order.work_ends_at <= now - AUTO_COMPLETION_DELAY)
        & ~has_due_report
    )


def is_reminder_due(now: datetime) -> ColumnElement[bool]:
    return has_state(*ACTIVE_STATES) & (Order.reminder_due_at <= now) & ~is_expiry_due(now)


async def start_order_batch(transaction: Transaction) -> int:
    """Return how many started. The next run starts an order that a request has locked."""
    due = (
        select(Order.id)
        .where(has_state(OrderState.ASSIGNED), Order.starts_at <= transaction.now)
        .limit(START_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .cte()
    )
    result = await transaction.session.scalars(
        update(Order)
        .where(Order.id == due.c.id)
        .values(state=OrderState.IN_PROGRESS)
        .returning(Order)
        .execution_options(synchronize_session=False)
    )
    orders = result.all()
    for order in orders:
        announce_order_update(transaction, order)
    return len(orders)


async def expire_due_orders(runtime: Runtime) -> None:
    await process_due_orders(runtime, is_expiry_due, close_as_expired)


async def start_due_orders(runtime: Runtime) -> None:
    """Start orders in batches, because most of a day's jobs start in the same minute."""
    started_count = START_BATCH_SIZE
    while started_count == START_BATCH_SIZE:
        async with runtime.begin_transaction() as transaction:
            started_count = await start_order_batch(transaction)


async def complete_due_orders(runtime: Runtime) -> None:
    await process_due_orders(runtime, is_completion_due, close_as_completed)


async def send_due_reminders(runtime: Runtime) -> None:
    await process_due_orders(runtime, is_reminder_due, send_reminder)
