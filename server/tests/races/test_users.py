"""Two requests that wait for the same user."""

from tests.support.races import race_for_order, race_for_user
from tests.support.responses import get_error, get_json
from tests.support.times import DAY


async def test_two_concurrent_cancellations_trigger_the_restriction(marketplace, client, operator):
    await marketplace.record_cancel_strikes(client, 1)
    jobs = [await marketplace.create_job(client, operator) for _ in range(2)]

    await race_for_user(marketplace, client, *map(client.cancel_order, jobs))

    assert await client.load_restriction_end() == marketplace.clock.now + 7 * DAY


async def test_concurrent_posts_with_one_key_create_one_order(marketplace, client):
    body, headers = marketplace.build_order_input(), {"Idempotency-Key": "key-1"}
    requests = [client.post("/orders", body, headers=headers) for _ in range(2)]

    first, second = await race_for_user(marketplace, client, *requests)

    assert get_json(first, 201)["id"] == get_json(second, 201)["id"]
    assert await marketplace.count_rows("orders") == 1


async def test_bid_ahead_of_a_block_is_withdrawn(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")

    await race_for_user(
        marketplace, operator, operator.submit_bid(order), client.block_user(operator)
    )

    assert await marketplace.execute_sql("SELECT state FROM bids") == [("withdrawn",)]


async def test_choice_behind_a_block_is_refused(marketplace, client, operator):
    bid = await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))

    _, response = await race_for_user(
        marketplace, operator, operator.block_user(client), client.choose_bid(bid)
    )

    assert get_error(response) == (409, "bid_changed")


async def test_bid_behind_a_block_is_refused(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")

    _, response = await race_for_user(
        marketplace, operator, client.block_user(operator), operator.submit_bid(order)
    )

    assert get_error(response) == (404, "order_not_found")


async def test_bid_concurrent_with_a_restriction_does_not_stay_active(
    marketplace, client, operator
):
    await marketplace.record_cancel_strikes(operator, 2, as_operator=True)
    job = await marketplace.create_job(client, operator)
    order = await marketplace.post_order(client, "urgent")

    await race_for_user(
        marketplace, operator, operator.cancel_order(job), operator.submit_bid(order)
    )

    assert await client.load_bids(order) == []


async def test_accept_during_the_accounts_deletion_is_refused(marketplace, client, operator):
    order = await marketplace.post_order(client)
    # The deletion waits for this order while it holds the operator's row.
    past_order = get_json(await operator.cancel_order(await marketplace.post_order(operator)))

    responses = await race_for_order(
        marketplace, past_order, operator.delete("/me"), operator.accept_order(order)
    )

    assert [response.status_code for response in responses] == [204, 401]
    assert await client.load_state(order) == "open"


async def test_accept_ahead_of_the_posters_deletion_blocks_it(marketplace, client, operator):
    order = await marketplace.post_order(client)

    _, response = await race_for_order(
        marketplace, order, operator.accept_order(order), client.delete("/me")
    )

    assert get_error(response) == (409, "deletion_blocked")


async def test_order_posted_ahead_of_a_deletion_is_cancelled(marketplace, client):
    await race_for_user(marketplace, client, marketplace.submit_order(client), client.delete("/me"))

    assert await marketplace.execute_sql("SELECT state FROM orders") == [("cancelled",)]


async def test_users_who_block_each_other_at_once_both_succeed(marketplace, client, operator):
    responses = await race_for_user(
        marketplace, client, client.block_user(operator), operator.block_user(client)
    )

    assert [response.status_code for response in responses] == [201, 201]
