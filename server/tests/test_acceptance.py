"""The eleven acceptance checks of the product, as far as the server takes part in them."""

import asyncio

from tests.support.admin_manual import verify_pending_licence
from tests.support.images import encode_image
from tests.support.responses import get_error, get_ids, get_invalid_fields, get_json
from tests.support.sign_in import sign_in
from tests.support.sockets import get_error_code
from tests.support.times import DAY, HOUR, MINUTE, get_start


async def test_01_first_order_is_open_and_pushed_to_an_operator_10_km_away(marketplace):
    operator = await marketplace.create_operator(distance_km=10)
    client = await sign_in(marketplace)
    await client.update_account(displayName="김소장", activeRole="client")

    order = await marketplace.post_order(client, priceKrw=400_000, workDate=marketplace.get_date(1))

    [listed_order] = await client.load_items("/me/orders")
    assert (listed_order["id"], listed_order["state"]) == (order["id"], "open")
    [push] = await marketplace.get_pushes(operator)
    assert (push.data["kind"], push.data["orderId"]) == ("new_order", order["id"])


async def test_02_first_accept_wins(marketplace, client):
    operators = await marketplace.create_operators(2)
    order = await marketplace.post_order(client)

    responses = await asyncio.gather(*(operator.accept_order(order) for operator in operators))

    results = [get_error(response) for response in responses]
    assert sorted(results) == [(200, None), (409, "order_already_taken")]
    winner = operators[results.index((200, None))]
    assert (await client.load_order(order))["assignedOperatorId"] == winner.id


async def test_03_urgent_order_reaches_25_km_but_not_35_km(marketplace, client):
    near_operator = await marketplace.create_operator(distance_km=25)
    far_operator = await marketplace.create_operator(distance_km=35)

    order = await marketplace.post_order(client, "urgent")

    assert get_ids(await near_operator.load_items("/orders/nearby")) == [order["id"]]
    assert await marketplace.count_pushes(near_operator, "new_order") == 1
    assert await far_operator.load_items("/orders/nearby") == []
    assert await marketplace.get_pushes(far_operator) == []


async def test_04_urgent_order_without_bids_expires_after_60_minutes(marketplace, client):
    order = await marketplace.post_order(client, "urgent")

    await marketplace.advance_by(60 * MINUTE)

    assert await client.load_state(order) == "expired"
    assert await marketplace.count_pushes(client, "order_expired") == 1


async def test_05_choosing_a_bid_pushes_the_results_and_opens_the_chat(
    marketplace, client, sockets
):
    winner, *losers = operators = await marketplace.create_operators(3)
    order = await marketplace.post_order(client, "urgent")
    winning_bid, *_ = [await marketplace.place_bid(operator, order) for operator in operators]

    job = get_json(await client.choose_bid(winning_bid))

    assert await marketplace.count_pushes(winner, "bid_won") == 1
    assert [await marketplace.count_pushes(loser, "bid_lost") for loser in losers] == [1, 1]
    client_socket = await sockets.connect_to_thread(client, job)
    winner_socket = await sockets.connect_to_thread(winner, job)
    await client_socket.send_message(job, "잘 부탁드립니다")
    [message] = await winner_socket.collect_payloads("message:new")
    assert message["text"] == "잘 부탁드립니다"


async def test_06_monthly_order_of_20_days_is_refused_on_its_end_date(marketplace, client):
    response = await marketplace.submit_order(
        client, "monthly", workDate=marketplace.get_date(1), endDate=marketplace.get_date(20)
    )

    assert get_invalid_fields(response) == {"endDate": "too_early"}


async def test_07_sixth_action_on_free_needs_a_lite_purchase(marketplace, client, operator):
    for _ in range(5):
        await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))
    order = await marketplace.post_order(client, "urgent")
    assert get_error(await operator.submit_bid(order)) == (402, "action_limit_reached")

    await operator.submit_receipt(marketplace.issue_receipt("lite"))

    assert get_json(await operator.submit_bid(order))["ownBid"]["state"] == "active"


async def test_08_third_cancel_strike_restricts_posting_for_7_days(marketplace, client, operator):
    await marketplace.record_cancel_strikes(client, 2)
    job = await marketplace.create_job(client, operator)
    await marketplace.advance_to(get_start(job) - 10 * HOUR)

    await client.cancel_order(job)

    assert await client.load_restriction_end() == marketplace.clock.now + 7 * DAY
    assert get_error(await marketplace.submit_order(client)) == (403, "user_restricted")


async def test_09_block_closes_the_chat_and_hides_the_orders(
    marketplace, client, operator, sockets
):
    job = await marketplace.create_job(client, operator)
    await marketplace.post_order(client)
    client_socket = await sockets.connect_to_thread(client, job)
    operator_socket = await sockets.connect_to_thread(operator, job)
    assert len(await operator.load_items("/orders/nearby")) == 1

    await operator.block_user(client, job)

    for socket in (client_socket, operator_socket):
        assert await socket.collect_payloads("thread:closed") == [{"threadId": job["threadId"]}]
        assert get_error_code(await socket.send_message(job)) == "thread_closed"
    assert await operator.load_items("/orders/nearby") == []


async def test_10_rating_is_hidden_until_the_operator_rates(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await client.rate_order(job, stars=2)
    assert (await operator.load_order(job))["ratingReceived"] is None

    await operator.rate_order(job)

    assert (await operator.load_order(job))["ratingReceived"]["stars"] == 2


async def test_10_rating_is_hidden_until_14_days_pass(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await client.rate_order(job, stars=2)
    assert (await operator.load_order(job))["ratingReceived"] is None

    await marketplace.advance_by(14 * DAY)

    assert (await operator.load_order(job))["ratingReceived"]["stars"] == 2


async def test_11_verified_licence_puts_the_badge_on_bids(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    await operator.upload_licence(encode_image())
    [bid] = await client.load_bids(order)
    assert bid["operator"]["isLicenceVerified"] is False

    await verify_pending_licence(marketplace)

    [bid] = await client.load_bids(order)
    assert bid["operator"]["isLicenceVerified"] is True
