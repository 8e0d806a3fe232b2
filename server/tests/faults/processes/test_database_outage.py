"""PostgreSQL refuses connections, or a row stays locked."""

import asyncio
import signal
from contextlib import asynccontextmanager
from functools import partial

from sqlalchemy import text

from tests.support.clusters import route_actor
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.races import has_lock_waiters
from tests.support.responses import get_error
from tests.support.sockets import get_error_code
from tests.support.waiting import wait_until

pytestmark = USES_MANY_CONNECTIONS

UNAVAILABLE = (503, "database_unavailable")


@asynccontextmanager
async def refuse_connections(marketplace):
    marketplace.allow_connections(False)
    try:
        await marketplace.drop_connections()
        yield
    finally:
        marketplace.allow_connections(True)


@asynccontextmanager
async def hold_order_lock(marketplace, order):
    async with marketplace.runtime.engine.begin() as connection:
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await connection.execute(text("SELECT FROM orders WHERE id = :id FOR UPDATE"), order)
        yield


async def check_health(http_client):
    return get_error(await http_client.get("/health"))


async def test_health_fails_during_an_outage_and_recovers_without_a_restart(marketplace):
    async with refuse_connections(marketplace):
        results = [await check_health(marketplace.http_client) for _ in range(2)]

    assert results == [UNAVAILABLE] * 2
    assert await check_health(marketplace.http_client) == (200, None)


async def test_first_requests_after_a_database_restart_succeed(marketplace, client):
    await asyncio.gather(*(client.get("/me") for _ in range(10)))

    await marketplace.drop_connections()

    responses = await asyncio.gather(*(client.get("/me") for _ in range(10)))
    assert {response.status_code for response in responses} == {200}


async def test_write_during_an_outage_gets_a_clear_error(marketplace, client):
    async with refuse_connections(marketplace):
        response = await marketplace.submit_order(client)

    assert get_error(response) == UNAVAILABLE


async def test_socket_reports_an_outage_and_works_after_it(marketplace, sockets, client, operator):
    job = await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(client)

    async with refuse_connections(marketplace):
        acknowledgement = await socket.send_message(job)

    assert get_error_code(acknowledgement) == "database_unavailable"
    assert get_error_code(await socket.send_message(job)) is None


async def test_socket_that_closes_during_an_outage_is_released(marketplace, apis, sockets, client):
    socket = await sockets.connect_user(client)

    async with refuse_connections(marketplace):
        await socket.client.disconnect()
        await wait_until(lambda: "socket_record_not_deleted" in apis[0].read_output())

    # Engine.IO logs this when an exception has interrupted its clean-up.
    assert "handler error" not in apis[0].read_output()


async def test_workers_resume_after_an_outage(marketplace, workers, client, operator):
    failure_counts = [worker.read_output().count("outbox_step_failed") for worker in workers]

    def have_both_workers_failed():
        counts = [worker.read_output().count("outbox_step_failed") for worker in workers]
        return all(map(int.__gt__, counts, failure_counts))

    async with refuse_connections(marketplace):
        await wait_until(have_both_workers_failed)
    await marketplace.create_job(client, operator)

    await marketplace.wait_until_outbox_is_empty()
    assert [worker.is_running for worker in workers] == [True, True]
    assert len(await client.load_items("/notifications")) == 1


async def test_request_that_waits_too_long_for_a_lock_gets_a_clear_error(
    marketplace, start_extra_api, client, operator
):
    _, http_client = await start_extra_api(database_timeout_seconds=1)
    order = await marketplace.post_order(client)

    async with hold_order_lock(marketplace, order):
        response = await route_actor(operator, http_client).accept_order(order)

    assert get_error(response) == UNAVAILABLE


async def test_frozen_process_loses_its_lock_and_acknowledges_nothing(
    marketplace, start_extra_api, client, operator
):
    api, http_client = await start_extra_api(database_timeout_seconds=3)
    frozen_operator = route_actor(await marketplace.create_operator(), http_client)
    order = await marketplace.post_order(client)
    await marketplace.wait_until_outbox_is_empty()
    async with hold_order_lock(marketplace, order):
        frozen_accept = asyncio.create_task(frozen_operator.accept_order(order))
        await wait_until(partial(has_lock_waiters, marketplace, 1))
        api.send_signal(signal.SIGSTOP)

    response = await operator.accept_order(order)
    api.send_signal(signal.SIGCONT)

    assert (response.status_code, get_error(await frozen_accept)) == (200, UNAVAILABLE)
