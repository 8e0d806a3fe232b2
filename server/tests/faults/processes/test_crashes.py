"""Every acknowledged order, bid and message survives a crash, and its push is delivered."""

import pytest

from tests.faults.processes.load import run_load
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.waiting import wait_until

pytestmark = USES_MANY_CONNECTIONS


@pytest.fixture
def assert_nothing_is_lost(cluster, marketplace):
    async def check_load(load):
        await marketplace.end_push_delays()
        await marketplace.wait_until_outbox_is_empty()
        assert await load.list_lost_writes() == []
        assert load.list_lost_pushes(cluster) == []

    return check_load


async def test_api_is_killed_under_load(marketplace, sockets, apis, assert_nothing_is_lost):
    async with run_load(marketplace, sockets) as load:
        apis[0].kill()
        await apis[0].start()

    await assert_nothing_is_lost(load)


async def test_both_workers_are_killed_while_they_send_pushes(
    cluster, marketplace, sockets, workers, assert_nothing_is_lost
):
    gateway = cluster.services.push_gateway

    async with run_load(marketplace, sockets) as load:
        gateway.hang()
        await wait_until(lambda: gateway.pending_count >= 10)
        for worker in workers:
            worker.kill()
        await wait_until(lambda: gateway.pending_count == 0)
        gateway.recover()
        await cluster.start()

    await assert_nothing_is_lost(load)


async def test_database_connections_are_dropped_under_load(
    marketplace, sockets, assert_nothing_is_lost
):
    async with run_load(marketplace, sockets) as load:
        for _ in range(3):
            await marketplace.drop_connections()
            await load.wait_for_progress()

    await assert_nothing_is_lost(load)
