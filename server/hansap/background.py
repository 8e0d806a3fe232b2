"""The worker's activities: interval jobs, and the loops that drain the outbox."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from hansap.notifications.delivery import deliver_pushes
from hansap.notifications.expansion import expand_broadcast_event, expand_direct_events
from hansap.operators.licence import announce_licence_results
from hansap.orders.timers import (
    complete_due_orders,
    expire_due_orders,
    send_due_reminders,
    start_due_orders,
)
from hansap.retention import delete_expired_rows
from hansap.runtime import Runtime
from hansap.strikes.no_shows import resolve_no_show_reports
from hansap.subscriptions.receipts import renew_due_subscriptions

logger = structlog.get_logger()

Job = Callable[[Runtime], Awaitable[None]]
# Does one batch of work, and returns whether there was any.
OutboxStep = Callable[[Runtime], Awaitable[bool]]

JOB_INTERVAL_SECONDS: dict[Job, int] = {
    expire_due_orders: 5,
    start_due_orders: 5,
    resolve_no_show_reports: 5,
    complete_due_orders: 30,
    send_due_reminders: 30,
    announce_licence_results: 30,
    renew_due_subscriptions: 60,
    delete_expired_rows: 600,
}

POLL_INTERVAL_SECONDS = 0.1
FAILURE_DELAY_SECONDS = 1


@dataclass(frozen=True)
class Lane:
    expand: OutboxStep
    deliver: OutboxStep
    delivery_loop_count: int


# Direct and broadcast pushes have loops of their own, so a large broadcast delays no dispatch.
LANES = (
    Lane(expand_direct_events, partial(deliver_pushes, is_broadcast=False), 2),
    Lane(expand_broadcast_event, partial(deliver_pushes, is_broadcast=True), 3),
)


async def run_due_jobs(runtime: Runtime) -> None:
    """Run every interval job once."""
    for job in JOB_INTERVAL_SECONDS:
        await job(runtime)


async def drain_outbox(runtime: Runtime) -> None:
    """Expand every event and send every due push that no other loop has claimed."""
    for lane in LANES:
        for step in (lane.expand, lane.deliver):
            while await step(runtime):
                pass


async def run_outbox_loop(
    runtime: Runtime, step: OutboxStep, stop_event: asyncio.Event, wake_event: asyncio.Event
) -> None:
    while not stop_event.is_set():
        try:
            if await step(runtime):
                continue
            delay_seconds = POLL_INTERVAL_SECONDS
        except Exception:
            logger.exception("outbox_step_failed")
            delay_seconds = FAILURE_DELAY_SECONDS
        with suppress(TimeoutError):
            await asyncio.wait_for(wake_event.wait(), delay_seconds)


async def run_lane(runtime: Runtime, lane: Lane, stop_event: asyncio.Event) -> None:
    expansion_event = asyncio.Event()

    async def expand_and_wake(runtime: Runtime) -> bool:
        """Spare new deliveries the rest of the idle loops' poll interval."""
        if has_expanded := await lane.expand(runtime):
            expansion_event.set()
            expansion_event.clear()
        return has_expanded

    await asyncio.gather(
        run_outbox_loop(runtime, expand_and_wake, stop_event, stop_event),
        *(
            run_outbox_loop(runtime, lane.deliver, stop_event, expansion_event)
            for _ in range(lane.delivery_loop_count)
        ),
    )


async def run_job(runtime: Runtime, job: Job, running_tasks: set[asyncio.Task[None]]) -> None:
    """APScheduler cancels its tasks at shutdown, but does not wait for their rollback."""
    if task := asyncio.current_task():
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
    try:
        await job(runtime)
    except asyncio.CancelledError:
        logger.info("job_interrupted", job=job.__name__)
    except Exception:
        logger.exception("job_failed", job=job.__name__)


def create_scheduler(runtime: Runtime, running_tasks: set[asyncio.Task[None]]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in JOB_INTERVAL_SECONDS.items():
        scheduler.add_job(
            run_job,
            "interval",
            [runtime, job, running_tasks],
            name=job.__name__,
            seconds=seconds,
            next_run_time=datetime.now(UTC),
        )
    return scheduler


@asynccontextmanager
async def run_background_work(runtime: Runtime) -> AsyncIterator[None]:
    """Work until the block ends. Running push batches then finish, and running jobs roll back."""
    stop_event = asyncio.Event()
    job_tasks: set[asyncio.Task[None]] = set()
    scheduler = create_scheduler(runtime, job_tasks)
    scheduler.start()
    lane_tasks = [asyncio.create_task(run_lane(runtime, lane, stop_event)) for lane in LANES]
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        stop_event.set()
        await asyncio.gather(*lane_tasks, *job_tasks)
