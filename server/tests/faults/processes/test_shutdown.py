"""SIGTERM and SIGINT finish the running work, and end the process with status 0."""

import asyncio
import signal

import pytest
from sqlalchemy import text

from hansap_dev.cluster.processes import is_port_open
from tests.support.clusters import DAYS_AHEAD, list_pushes
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.races import COUNT_LOCK_WAITERS
from tests.support.times import DAY
from tests.support.waiting import wait_until

pytestmark = USES_MANY_CONNECTIONS


async def stop_processes(processes, signal_number=signal.SIGTERM):
    """Return the exit statuses, and the errors that the processes logged while stopping."""
    entry_counts = [len(process.read_log_entries()) for process in processes]
    for process in processes:
        process.send_signal(signal_number)
    statuses = [await process.wait_for_exit() for process in processes]
    errors = [
        entry
        for process, entry_count in zip(processes, entry_counts, strict=True)
        for entry in process.read_log_entries()[entry_count:]
        if entry["level"] == "error"
    ]
    return statuses, errors


@pytest.mark.usefixtures("marketplace")
@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
async def test_idle_processes_exit_cleanly(apis, workers, signal_number):
    assert await stop_processes([apis[1], workers[1]], signal_number) == ([0, 0], [])


async def test_api_finishes_a_running_request_and_accepts_no_new_one(
    cluster, marketplace, apis, operator
):
    verifier = cluster.services.receipt_verifier
    verifier.hang()
    request = asyncio.create_task(operator.submit_receipt(marketplace.issue_receipt("vip")))
    await wait_until(lambda: verifier.pending_count)

    apis[0].send_signal(signal.SIGTERM)
    await wait_until(lambda: not is_port_open(apis[0].port))
    verifier.recover()

    assert ((await request).json()["tier"], await apis[0].wait_for_exit()) == ("vip", 0)


async def test_api_closes_its_sockets_so_that_the_app_reconnects(
    marketplace, apis, sockets, client
):
    socket = await sockets.connect_user(client)
    reasons = []
    socket.client.on("disconnect", lambda reason: reasons.append(reason))

    result = await stop_processes(apis[:1])

    await socket.wait_until_disconnected()
    # A Socket.IO client does not reconnect after the reason "server disconnect".
    assert (result, reasons) == (([0], []), ["transport error"])
    assert await marketplace.count_rows("socket_connections") == 0


async def test_worker_finishes_the_pushes_that_it_is_sending(
    cluster, marketplace, workers, client, operator
):
    gateway = cluster.services.push_gateway
    gateway.hang()
    await marketplace.post_order(client)
    await wait_until(lambda: gateway.pending_count)

    stopping = asyncio.create_task(stop_processes(workers))
    await wait_until(lambda: all("worker_stopping" in worker.read_output() for worker in workers))
    gateway.recover()

    assert await stopping == ([0, 0], [])
    assert len(list_pushes(cluster, operator, "new_order")) == 1
    assert await marketplace.count_rows("push_deliveries") == 0


async def test_worker_stops_in_the_middle_of_a_job_without_applying_part_of_it(
    marketplace, workers, client
):
    for worker in workers:
        worker.kill()
    order = await marketplace.post_order(client)
    await marketplace.execute_sql("DELETE FROM outbox_events")
    await marketplace.move_order_back(order, (DAYS_AHEAD + 1) * DAY)

    async with marketplace.runtime.engine.begin() as connection:
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        # Expiry updates the order, and then its bids.
        await connection.execute(text("LOCK TABLE bids IN SHARE MODE"))
        await workers[0].start()
        await marketplace.wait_for_rows(
            f"{COUNT_LOCK_WAITERS} AND query LIKE 'UPDATE bids%' HAVING count(*) > 0"
        )
        result = await stop_processes(workers[:1])

    assert result == ([0], [])
    assert await marketplace.execute_sql("SELECT state FROM orders") == [("open",)]
