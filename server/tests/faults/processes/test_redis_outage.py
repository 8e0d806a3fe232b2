"""Redis carries only socket events, so everything else works without it."""

import signal
from contextlib import contextmanager

import pytest

from tests.support.clusters import list_pushes, wait_until_subscribed
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.sockets import get_error_code

pytestmark = USES_MANY_CONNECTIONS


@contextmanager
def kill_redis(cluster):
    cluster.redis.kill()
    yield


@contextmanager
def freeze_redis(cluster):
    cluster.redis.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        cluster.redis.send_signal(signal.SIGCONT)


@pytest.mark.parametrize("stop_redis", [kill_redis, freeze_redis])
async def test_orders_are_dispatched_and_pushed_without_redis(
    cluster, marketplace, client, stop_redis
):
    operator = await marketplace.create_operator(tier="vip")

    with stop_redis(cluster):
        jobs = [await marketplace.create_job(client, operator, "monthly") for _ in range(5)]
        await marketplace.wait_until_outbox_is_empty()

    assert len(list_pushes(cluster, operator, "bid_won")) == len(jobs)


async def test_chat_within_one_process_works_while_redis_hangs(
    cluster, marketplace, sockets, client, operator
):
    job = await marketplace.create_job(client, operator)
    sender = await sockets.connect_to_thread(client, job)
    recipient = await sockets.connect_to_thread(operator, job)

    with freeze_redis(cluster):
        codes = [get_error_code(await sender.send_message(job)) for _ in range(5)]
        payloads = await recipient.collect_payloads("message:new")

    assert (codes, len(payloads)) == ([None] * 5, 5)


async def test_events_cross_processes_again_after_a_redis_restart(
    cluster, marketplace, apis, socket_factories, client, operator
):
    job = await marketplace.create_job(client, operator)
    sender = await socket_factories[0].connect_to_thread(client, job)
    recipient = await socket_factories[1].connect_to_thread(operator, job)
    cluster.redis.kill()
    await sender.send_message(job, "장애 중")

    await cluster.redis.start()
    await wait_until_subscribed(cluster, len(apis))
    await sender.send_message(job, "복구 후")

    assert (await recipient.wait_for_event("message:new", text="복구 후"))["id"] == 2


async def test_api_starts_and_is_healthy_without_redis(cluster, start_extra_api):
    cluster.redis.kill()

    _, http_client = await start_extra_api()

    assert (await http_client.get("/health")).status_code == 200
