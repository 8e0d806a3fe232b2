"""Two requests that wait for the same order."""

from hansap.orders.timers import expire_due_orders
from tests.support.races import race_for_order
from tests.support.responses import get_error, get_json
from tests.support.times import MINUTE, SECOND


async def test_double_tap_on_accept_succeeds_twice_and_counts_once(marketplace, client, operator):
    order = await marketplace.post_order(client)

    responses = await race_for_order(
        marketplace, order, operator.accept_order(order), operator.accept_order(order)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert await operator.load_action_count() == 1


async def test_accept_over_the_cap_leaves_the_order_to_the_next_operator(
    marketplace, client, operator
):
    next_operator = await marketplace.create_operator()
    await marketplace.set_action_count(operator, 5)
    order = await marketplace.post_order(client)

    responses = await race_for_order(
        marketplace, order, operator.accept_order(order), next_operator.accept_order(order)
    )

    assert [response.status_code for response in responses] == [402, 200]


async def test_accept_behind_a_cancel_is_refused(marketplace, client, operator):
    order = await marketplace.post_order(client)

    _, response = await race_for_order(
        marketplace, order, client.cancel_order(order), operator.accept_order(order)
    )

    assert get_error(response) == (409, "order_closed")


async def test_accept_behind_a_price_raise_agrees_the_raised_price(marketplace, client, operator):
    order = await marketplace.post_order(client)

    _, response = await race_for_order(
        marketplace, order, client.raise_price(order, 500_000), operator.accept_order(order)
    )

    assert get_json(response)["agreedPriceKrw"] == 500_000


async def test_bid_in_the_last_second_prevents_the_expiry(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    marketplace.clock.now += 60 * MINUTE - SECOND

    async def expire_at_window_end():
        marketplace.clock.now += SECOND
        await expire_due_orders(marketplace.runtime)

    await race_for_order(marketplace, order, operator.submit_bid(order), expire_at_window_end())

    assert await client.load_state(order) == "bidding"


async def test_only_the_first_of_two_cancelling_parties_takes_a_strike(
    marketplace, client, operator
):
    job = await marketplace.create_job(client, operator)

    await race_for_order(marketplace, job, client.cancel_order(job), operator.cancel_order(job))

    assert await marketplace.get_strike_kinds(client) == ["cancel"]
    assert await marketplace.get_strike_kinds(operator) == []


async def test_concurrent_ratings_reveal_each_other(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)

    await race_for_order(marketplace, job, client.rate_order(job), operator.rate_order(job))

    assert len(await client.load_items(f"/orders/{job['id']}/ratings")) == 2


async def test_two_handovers_of_one_job_post_one_order(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    responses = await race_for_order(
        marketplace, job, operator.hand_over_job(job), operator.hand_over_job(job)
    )

    assert list(map(get_error, responses)) == [(201, None), (409, "handover_unavailable")]


async def test_cancel_behind_a_colleagues_accept_cancels_the_handover(
    marketplace, client, operator
):
    colleague = await marketplace.create_operator()
    job = await marketplace.create_job(client, operator)
    handover = get_json(await operator.hand_over_job(job), 201)

    await race_for_order(
        marketplace, handover, colleague.accept_order(handover), client.cancel_order(job)
    )

    assert await colleague.load_state(handover) == "cancelled"
    assert await marketplace.count_pushes(colleague, "order_cancelled") == 1


async def test_deletion_behind_an_accept_is_refused(marketplace, client, operator):
    order = await marketplace.post_order(client)

    _, response = await race_for_order(
        marketplace, order, operator.accept_order(order), client.delete("/me")
    )

    assert get_error(response) == (409, "deletion_blocked")
