"""Socket sessions, their limits, and the events that keep an open app current."""

import pytest

from hansap.background import drain_outbox
from hansap.realtime.server import MAX_SOCKET_PACKET_BYTES
from tests.support.sign_in import sign_in
from tests.support.sockets import get_error_code
from tests.support.times import DAY, MINUTE, get_start


@pytest.mark.parametrize("auth", [None, {"token": "not-a-token"}, {"token": 5}, ["token"]])
async def test_connection_without_a_valid_token_is_refused(sockets, auth):
    socket = await sockets.attempt_connection(auth)

    assert socket.connect_error["data"]["code"] == "unauthenticated"


async def test_sign_out_closes_only_the_sockets_of_that_session(marketplace, sockets):
    phone, tablet = await sign_in(marketplace), await sign_in(marketplace)
    phone_socket, tablet_socket = (
        await sockets.connect_user(phone),
        await sockets.connect_user(tablet),
    )

    await phone.sign_out()

    await phone_socket.wait_until_disconnected()
    assert get_error_code(await tablet_socket.call_event("join", {})) == "invalid_input"


async def test_account_deletion_closes_its_sockets(marketplace, sockets, client):
    socket = await sockets.connect_user(client)

    await client.delete("/me")

    await socket.wait_until_disconnected()
    assert await marketplace.count_rows("socket_connections") == 0


async def test_worker_closes_the_sockets_of_an_expired_session(marketplace, sockets, client):
    socket = await sockets.connect_user(client)

    await marketplace.advance_by(90 * DAY)

    await socket.wait_until_disconnected()
    assert await marketplace.count_rows("socket_connections") == 0


async def test_events_are_limited_per_account_and_minute(marketplace, sockets, client, operator):
    job = await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(client)
    marketplace.clock.now += MINUTE
    marketplace.runtime.settings.socket_events_per_minute = 2

    codes = [get_error_code(await socket.send_message(job)) for _ in range(3)]

    assert codes == [None, None, "rate_limited"]


async def test_connections_count_toward_the_event_limit(marketplace, sockets, client):
    marketplace.runtime.settings.socket_events_per_minute = 1
    await sockets.connect_user(client)

    socket = await sockets.attempt_connection({"token": client.token})

    assert socket.connect_error["data"]["code"] == "rate_limited"


async def test_oversized_packet_closes_the_socket(marketplace, sockets, client, operator):
    job = await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(client)
    payload = {
        "threadId": job["threadId"],
        "text": "안녕",
        "padding": "x" * MAX_SOCKET_PACKET_BYTES,
    }

    await socket.client.emit("message", payload)

    await socket.wait_until_disconnected()
    assert await marketplace.count_rows("messages") == 0


async def test_new_bid_emits_order_updated_to_the_poster_and_no_other_bidder(
    marketplace, sockets, client, operator
):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    poster_socket = await sockets.connect_user(client)
    bidder_socket = await sockets.connect_user(operator)

    await marketplace.place_bid(await marketplace.create_operator(), order)

    assert await poster_socket.collect_payloads("order:updated") == [{"orderId": order["id"]}]
    assert await bidder_socket.collect_payloads("order:updated") == []


async def test_choice_emits_order_updated_to_a_losing_bidder(
    marketplace, sockets, client, operator
):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    winning_bid = await marketplace.place_bid(await marketplace.create_operator(), order)
    socket = await sockets.connect_user(operator)

    await client.choose_bid(winning_bid)

    assert await socket.collect_payloads("order:updated") == [{"orderId": order["id"]}]


async def test_worker_emits_order_updated_at_the_start(marketplace, sockets, client, operator):
    job = await marketplace.create_job(client, operator)
    await drain_outbox(marketplace.runtime)
    socket = await sockets.connect_user(operator)

    await marketplace.advance_to(get_start(job))

    assert await socket.collect_payloads("order:updated") == [{"orderId": job["id"]}]


async def test_refused_accept_emits_nothing(marketplace, sockets, client, operator):
    await marketplace.set_action_count(operator, 5)
    order = await marketplace.post_order(client)
    socket = await sockets.connect_user(client)

    await operator.accept_order(order)

    assert await socket.collect_payloads("order:updated") == []


async def test_inbox_entry_emits_notification_new(marketplace, sockets, client, operator):
    await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(client)

    await drain_outbox(marketplace.runtime)

    assert await socket.collect_payloads("notification:new") == [{}]


async def test_restriction_emits_account_updated(marketplace, sockets, client):
    socket = await sockets.connect_user(client)

    await marketplace.record_cancel_strikes(client, 3)

    assert await socket.collect_payloads("account:updated") == [{}]


async def test_bystander_receives_no_event(marketplace, sockets, client, operator):
    socket = await sockets.connect_user(await marketplace.create_operator())

    job = await marketplace.create_job(client, operator)
    await marketplace.send_message(client, job)
    await drain_outbox(marketplace.runtime)
    await client.block_user(operator)

    assert await socket.collect_payloads("order:updated") == []
    assert socket.events == []
