"""Two requests that wait for the same order."""

from hansap.orders.timers import expire_due_orders
from tests.support.races import race_for_order
from tests.support.responses import get_error, get_json
from tests.support.times import MINUTE, SECOND


async def test_double_tap_on_accept_succeeds_twice_and_counts_once(market, client, operator):
    order = await market.post_order(client)

    responses = await race_for_order(
        market, order, operator.accept_order(order), operator.accept_order(order)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert await operator.load_action_count() == 1


async def test_accept_over_the_cap_leaves_the_order_to_the_next_operator(market, client, operator):
    next_operator = await market.create_operator()
    await market.set_action_count(operator, 5)
    order = await market.post_order(client)

    responses = await race_for_order(
        market, order, operator.accept_order(order), next_operator.accept_order(order)
    )

    assert [response.status_code for response in responses] == [402, 200]


async def test_accept_behind_a_cancel_is_refused(market, client, operator):
    order = await market.post_order(client)

    _, response = await race_for_order(
        market, order, client.cancel_order(order), operator.accept_order(order)
    )

    assert get_error(response) == (409, "order_closed")


async def test_accept_behind_a_price_raise_agrees_the_raised_price(market, client, operator):
    order = await market.post_order(client)

    _, response = await race_for_order(
        market, order, client.raise_price(order, 500_000), operator.accept_order(order)
    )

    assert get_json(response)["agreedPriceKrw"] == 500_000


async def test_bid_in_the_last_second_prevents_the_expiry(market, client, operator):
    order = await market.post_order(client, "urgent")
    market.clock.now += 60 * MINUTE - SECOND

    async def expire_at_window_end():
        market.clock.now += SECOND
        await expire_due_orders(market.runtime)

    await race_for_order(market, order, operator.submit_bid(order), expire_at_window_end())

    assert await client.load_state(order) == "bidding"


async def test_only_the_first_of_two_cancelling_parties_takes_a_strike(market, client, operator):
    job = await market.create_job(client, operator)

    await race_for_order(market, job, client.cancel_order(job), operator.cancel_order(job))

    assert await market.get_strike_kinds(client) == ["cancel"]
    assert await market.get_strike_kinds(operator) == []


async def test_concurrent_ratings_reveal_each_other(market, client, operator):
    job = await market.create_completed_job(client, operator)

    await race_for_order(market, job, client.rate_order(job), operator.rate_order(job))

    assert len(await client.load_items(f"/orders/{job['id']}/ratings")) == 2


async def test_two_handovers_of_one_job_post_one_order(market, client, operator):
    job = await market.create_job(client, operator)

    responses = await race_for_order(
        market, job, operator.hand_over_job(job), operator.hand_over_job(job)
    )

    assert list(map(get_error, responses)) == [(201, None), (409, "handover_unavailable")]


async def test_cancel_behind_a_colleagues_accept_cancels_the_handover(market, client, operator):
    colleague = await market.create_operator()
    job = await market.create_job(client, operator)
    handover = get_json(await operator.hand_over_job(job), 201)

    await race_for_order(
        market, handover, colleague.accept_order(handover), client.cancel_order(job)
    )

    assert await colleague.load_state(handover) == "cancelled"
    assert await market.count_pushes(colleague, "order_cancelled") == 1


async def test_deletion_behind_an_accept_is_refused(market, client, operator):
    order = await market.post_order(client)

    _, response = await race_for_order(
        market, order, operator.accept_order(order), client.delete("/me")
    )

    assert get_error(response) == (409, "deletion_blocked")
