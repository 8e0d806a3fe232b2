"""Each transition is applied once and each notification sent once, however workers run."""

import asyncio
from collections import Counter

import pytest

from hansap.background import JOB_INTERVAL_SECONDS, drain_outbox, run_due_jobs
from hansap.orders.timers import complete_due_orders, expire_due_orders
from hansap.strikes.no_shows import resolve_no_show_reports
from tests.support.admin_manual import verify_pending_licence
from tests.support.images import encode_image
from tests.support.races import race_for_order
from tests.support.responses import get_json
from tests.support.times import DAY, get_start

EXPECTED_STATES = {"expired": 2, "completed": 1, "cancelled": 1, "in_progress": 1, "assigned": 1}
EXPECTED_CLIENT_PUSHES = {
    "order_expired": 2,
    "order_completed": 1,
    "no_show_upheld": 1,
    "order_cancelled": 1,
    "work_reminder": 1,
}
EXPECTED_OPERATOR_PUSHES = EXPECTED_CLIENT_PUSHES | {"order_expired": 1, "licence_verified": 1}


@pytest.fixture
async def operator(marketplace):
    return await marketplace.create_operator(tier="vip")


@pytest.fixture
async def backlog(marketplace, client, operator):
    """One case for each interval job, after three days in which no worker has run."""
    await marketplace.create_reported_job(client, operator)
    await marketplace.post_order(client)
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))
    await marketplace.create_job(client, operator)
    await marketplace.create_job(client, operator, workDate=marketplace.get_date(3))
    await marketplace.create_job(client, operator, workDate=marketplace.get_date(4))
    await operator.upload_licence(encode_image())
    await verify_pending_licence(marketplace)
    await drain_outbox(marketplace.runtime)
    marketplace.fakes.push_sender.pushes.clear()
    marketplace.clock.now += 3.5 * DAY


async def run_worker(marketplace, jobs):
    for job in jobs:
        await job(marketplace.runtime)
        await drain_outbox(marketplace.runtime)


async def count_push_kinds(marketplace, user):
    return Counter(push.data["kind"] for push in await marketplace.get_pushes(user))


async def assert_backlog_was_applied_once(marketplace, client, operator):
    rows = await marketplace.execute_sql("SELECT state FROM orders")
    assert Counter(row.state for row in rows) == EXPECTED_STATES
    assert await marketplace.get_strike_kinds(operator) == ["no_show"]
    assert await marketplace.execute_sql("SELECT job_count FROM price_tallies") == [(1,)]
    assert await count_push_kinds(marketplace, client) == EXPECTED_CLIENT_PUSHES
    assert await count_push_kinds(marketplace, operator) == EXPECTED_OPERATOR_PUSHES


@pytest.mark.usefixtures("backlog")
@pytest.mark.parametrize("arrange_jobs", [list, reversed])
async def test_worker_stopped_for_three_days_catches_up_in_any_job_order(
    marketplace, client, operator, arrange_jobs
):
    await run_worker(marketplace, arrange_jobs(JOB_INTERVAL_SECONDS))
    await run_due_jobs(marketplace.runtime)

    await assert_backlog_was_applied_once(marketplace, client, operator)


@pytest.mark.usefixtures("backlog")
async def test_two_workers_share_the_backlog(marketplace, client, operator):
    await asyncio.gather(*(run_worker(marketplace, JOB_INTERVAL_SECONDS) for _ in range(2)))

    await assert_backlog_was_applied_once(marketplace, client, operator)


async def test_two_workers_waiting_for_one_order_expire_it_once(marketplace, client):
    order = await marketplace.post_order(client)
    marketplace.clock.now = get_start(order)

    await race_for_order(
        marketplace, order, *(expire_due_orders(marketplace.runtime) for _ in range(2))
    )

    assert await marketplace.count_pushes(client, "order_expired") == 1


async def test_two_workers_send_a_broadcast_once(marketplace, client):
    operators = await marketplace.create_operators(10)
    await marketplace.post_order(client)

    await asyncio.gather(*(drain_outbox(marketplace.runtime) for _ in range(2)))

    assert [await marketplace.count_pushes(operator) for operator in operators] == [1] * 10


@pytest.fixture
async def colleague(marketplace):
    return await marketplace.create_operator()


@pytest.fixture
async def linked_orders(marketplace, client, operator, colleague):
    """A job and its taken handover, with the clock at their start."""
    job = await marketplace.create_job(client, operator)
    handover = get_json(await operator.hand_over_job(job), 201)
    await colleague.accept_order(handover)
    marketplace.clock.now = get_start(job)
    return job, handover


async def run_late_worker_with_completion_first(marketplace):
    marketplace.clock.now += 3 * DAY
    await run_worker(
        marketplace, [complete_due_orders, resolve_no_show_reports, complete_due_orders]
    )


async def test_late_completion_waits_for_a_due_report_on_the_handover(
    marketplace, client, operator, colleague, linked_orders
):
    job, handover = linked_orders
    await operator.report_no_show(handover)

    await run_late_worker_with_completion_first(marketplace)

    assert await marketplace.get_strike_kinds(colleague) == ["no_show"]
    assert await client.load_state(job) == "completed"


async def test_late_completion_waits_for_a_due_report_on_the_original(
    marketplace, client, colleague, linked_orders
):
    job, handover = linked_orders
    await client.report_no_show(job)

    await run_late_worker_with_completion_first(marketplace)

    assert await colleague.load_state(handover) == "cancelled"
