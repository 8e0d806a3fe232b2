"""Retries, drops and leases of push delivery."""

import asyncio
from dataclasses import replace

import pytest

from hansap.background import drain_outbox, run_background_work
from hansap.notifications.delivery import deliver_pushes
from hansap.notifications.expansion import expand_broadcast_event
from hansap.notifications.leasing import LEASE_DURATION, lease_deliveries
from tests.support.times import HOUR, MINUTE, SECOND, get_start
from tests.support.waiting import wait_until


@pytest.fixture
def push_sender(marketplace):
    return marketplace.fakes.push_sender


class InterceptingPushSender:
    """Awaits `intercept(token, data)` before it passes each push on to the fake."""

    def __init__(self, marketplace, intercept):
        self.push_sender = marketplace.fakes.push_sender
        self.intercept = intercept

    async def send(self, token, title, body, data):
        await self.intercept(token, data)
        await self.push_sender.send(token, title, body, data)


def intercept_pushes(marketplace, intercept):
    sender = InterceptingPushSender(marketplace, intercept)
    marketplace.runtime.adapters = replace(marketplace.runtime.adapters, push_sender=sender)


@pytest.mark.usefixtures("operator")
async def test_failed_push_is_retried_three_times_and_then_dropped(
    marketplace, client, push_sender
):
    push_sender.is_available = False
    await marketplace.post_order(client)
    attempt_counts = []

    for delay_seconds in (0, 4, 1, 19, 1, 44, 1, 3_600):
        marketplace.clock.now += delay_seconds * SECOND
        await drain_outbox(marketplace.runtime)
        attempt_counts.append(push_sender.attempt_count)

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4, 4]
    assert await marketplace.count_rows("push_deliveries") == 0


async def test_retry_delivers_once_when_the_service_recovers(
    marketplace, client, operator, push_sender
):
    push_sender.is_available = False
    await marketplace.post_order(client)
    await drain_outbox(marketplace.runtime)
    push_sender.is_available = True

    await marketplace.advance_by(MINUTE)
    await marketplace.advance_by(MINUTE)

    assert await marketplace.count_pushes(operator) == 1


async def test_failing_push_service_does_not_affect_the_order(
    marketplace, client, operator, push_sender
):
    push_sender.is_available = False
    order = await marketplace.post_order(client)

    await marketplace.advance_by(MINUTE)

    assert (await operator.accept_order(order)).status_code == 200


async def test_invalid_token_is_removed_without_a_retry(marketplace, client, operator, push_sender):
    push_sender.invalid_tokens.add(operator.device_token)
    await marketplace.post_order(client)

    await marketplace.advance_by(MINUTE)
    await drain_outbox(marketplace.runtime)

    assert push_sender.attempt_count == 1
    assert await marketplace.execute_sql("SELECT token FROM device_tokens") == [
        (client.device_token,)
    ]


async def test_unexpected_error_in_one_push_does_not_repeat_the_others(
    marketplace, client, operator
):
    other_operator = await marketplace.create_operator()

    async def fail_for_other_operator(token, _data):
        if token.value == other_operator.device_token:
            raise RuntimeError("defect in the push sender")

    intercept_pushes(marketplace, fail_for_other_operator)
    await marketplace.post_order(client)

    await marketplace.advance_by(MINUTE)

    assert await marketplace.count_pushes(operator) == 1


async def test_unsent_alert_is_dropped_when_the_order_is_taken(marketplace, client, operator):
    order = await marketplace.post_order(client)
    await expand_broadcast_event(marketplace.runtime)

    await (await marketplace.create_operator()).accept_order(order)

    assert await marketplace.get_pushes(operator) == []


async def test_unsent_alert_is_dropped_at_the_start_without_the_expiry_job(
    marketplace, client, operator
):
    marketplace.clock.now = get_start(await marketplace.post_order(client))

    assert await marketplace.get_pushes(operator) == []


async def test_unsent_alert_is_dropped_when_bidding_has_ended(marketplace, client, operator):
    await marketplace.post_order(client, "urgent")

    marketplace.clock.now += HOUR

    assert await marketplace.get_pushes(operator) == []


async def test_unsent_alert_is_dropped_after_a_block(marketplace, client, operator):
    await marketplace.post_order(client)
    await expand_broadcast_event(marketplace.runtime)

    await operator.block_user(client)

    assert await marketplace.get_pushes(operator) == []


async def test_unsent_push_does_not_reach_the_devices_next_account(marketplace, client, operator):
    await marketplace.post_order(client)
    await expand_broadcast_event(marketplace.runtime)

    await client.put("/device-tokens", {"token": operator.device_token, "platform": "android"})

    assert await marketplace.get_pushes(operator) == []


async def test_batch_of_a_stopped_worker_is_sent_when_its_lease_ends(marketplace, client, operator):
    await marketplace.post_order(client)
    await expand_broadcast_event(marketplace.runtime)
    async with marketplace.runtime.begin_transaction() as transaction:
        await lease_deliveries(transaction, is_broadcast=True, limit=10)
    assert await marketplace.count_pushes(operator) == 0

    marketplace.clock.now += LEASE_DURATION

    assert await marketplace.count_pushes(operator) == 1


@pytest.mark.usefixtures("operator")
async def test_no_transaction_is_open_during_a_send(marketplace, client):
    connection_counts = []

    async def count_connections(_token, _data):
        connection_counts.append(marketplace.runtime.engine.pool.checkedout())

    intercept_pushes(marketplace, count_connections)
    await marketplace.post_order(client)
    await expand_broadcast_event(marketplace.runtime)

    await deliver_pushes(marketplace.runtime, is_broadcast=True)

    assert connection_counts == [0]


async def test_stalled_broadcast_does_not_delay_a_dispatch_push(
    marketplace, client, operator, push_sender
):
    broadcast_started, broadcast_released = asyncio.Event(), asyncio.Event()

    async def stall_broadcast(_token, data):
        if data["kind"] == "new_order":
            broadcast_started.set()
            await broadcast_released.wait()

    intercept_pushes(marketplace, stall_broadcast)
    order = await marketplace.post_order(client)

    async with run_background_work(marketplace.runtime):
        try:
            await wait_until(broadcast_started.is_set)
            await operator.accept_order(order)
            await wait_until(lambda: push_sender.pushes)
        finally:
            broadcast_released.set()

    assert [push.data["kind"] for push in push_sender.pushes] == ["order_accepted", "new_order"]
