"""Events reach the sockets of every process, and each transition happens once."""

import asyncio
from collections import Counter

from sqlalchemy import text

from tests.support.clusters import DAYS_AHEAD, PROCESS_POOL_SIZE, list_pushes, route_actor
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.races import COUNT_LOCK_WAITERS
from tests.support.responses import get_error, get_json
from tests.support.times import DAY

pytestmark = USES_MANY_CONNECTIONS


async def test_messages_cross_processes_once_and_in_order(
    marketplace, socket_factories, client, operator
):
    job = await marketplace.create_job(client, operator)
    sender = await socket_factories[0].connect_to_thread(client, job)
    recipient = await socket_factories[1].connect_to_thread(operator, job)
    texts = [f"메시지 {index}" for index in range(20)]

    for message_text in texts:
        await sender.send_message(job, message_text)

    await recipient.wait_for_event("message:new", text=texts[-1])
    assert [item["text"] for item in await recipient.collect_payloads("message:new")] == texts


async def test_accept_reaches_the_posters_socket_in_the_other_process(
    marketplace, socket_factories, client, operator
):
    order = await marketplace.post_order(client)
    socket = await socket_factories[1].connect_user(client)

    job = get_json(await operator.accept_order(order))

    assert await socket.wait_for_event("thread:updated") == {"threadId": job["threadId"]}
    assert await socket.wait_for_event("order:updated") == {"orderId": job["id"]}


async def test_workers_event_reaches_the_sockets_of_both_processes(
    marketplace, socket_factories, client, operator
):
    sockets = [await factory.connect_user(client) for factory in socket_factories]

    await marketplace.create_job(client, operator)

    assert [await socket.wait_for_event("notification:new") for socket in sockets] == [{}, {}]


async def test_sign_out_closes_the_socket_in_the_other_process(
    marketplace, socket_factories, client
):
    socket = await socket_factories[1].connect_user(client)

    await client.sign_out()

    await socket.wait_until_disconnected()
    assert await marketplace.count_rows("socket_connections") == 0


async def test_accepts_spread_over_both_processes_have_one_winner(
    marketplace, second_http_client, client
):
    operators = await marketplace.create_operators(10)
    operators += [
        route_actor(operator, second_http_client)
        for operator in await marketplace.create_operators(10)
    ]
    order = await marketplace.post_order(client)

    responses = await asyncio.gather(*(operator.accept_order(order) for operator in operators))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "order_already_taken"): 19}


async def start_workers_together(marketplace, workers):
    """Hold both workers at their first query of orders, then release them at once."""
    async with marketplace.runtime.engine.begin() as connection:
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await connection.execute(text("LOCK TABLE orders"))
        await asyncio.gather(*(worker.start() for worker in workers))
        await marketplace.wait_for_rows(
            f"{COUNT_LOCK_WAITERS} HAVING count(*) > {PROCESS_POOL_SIZE}"
        )


async def test_two_workers_apply_and_announce_each_transition_once(
    cluster, marketplace, workers, client
):
    operator = await marketplace.create_operator(tier="vip")
    for worker in workers:
        worker.kill()
    unfilled_orders = [await marketplace.post_order(client) for _ in range(15)]
    jobs = [await marketplace.create_job(client, operator) for _ in range(15)]
    for order in (*unfilled_orders, *jobs):
        await marketplace.move_order_back(order, (DAYS_AHEAD + 3) * DAY)

    await start_workers_together(marketplace, workers)

    await marketplace.wait_for_no_rows("SELECT FROM orders WHERE closed_at IS NULL")
    await marketplace.wait_until_outbox_is_empty()
    for kind, orders in (("order_expired", unfilled_orders), ("order_completed", jobs)):
        order_ids = [push["data"]["orderId"] for push in list_pushes(cluster, client, kind)]
        assert sorted(order_ids) == sorted(order["id"] for order in orders)
    assert await marketplace.execute_sql("SELECT sum(job_count) FROM price_tallies") == [
        (len(jobs),)
    ]


async def test_two_workers_send_a_broadcast_once_to_each_device(cluster, marketplace, client):
    operators = await marketplace.create_operators(40)
    orders = [await marketplace.post_order(client) for _ in range(10)]

    await marketplace.wait_until_outbox_is_empty()

    push_counts = {len(list_pushes(cluster, operator, "new_order")) for operator in operators}
    assert push_counts == {len(orders)}
