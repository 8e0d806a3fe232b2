import pytest

from tests.support.responses import get_error, get_ids, get_json
from tests.support.times import HOUR, MINUTE, SECOND


@pytest.mark.parametrize(
    ("order_type", "minimum", "maximum"),
    [("urgent", 100_000, 3_000_000), ("monthly", 1_000_000, 60_000_000)],
)
async def test_amount_range_follows_the_type(
    marketplace, client, operator, order_type, minimum, maximum
):
    order = await marketplace.post_order(client, order_type)
    amounts = (minimum - 1, minimum, maximum, maximum + 1)

    responses = [await operator.submit_bid(order, amount_krw) for amount_krw in amounts]

    assert [response.status_code for response in responses] == [422, 200, 200, 422]


async def test_second_bid_edits_the_first(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    first = await marketplace.place_bid(operator, order, 700_000)

    await operator.submit_bid(order, 650_000, "바로 출발합니다")

    [bid] = await client.load_bids(order)
    assert (bid["id"], bid["amountKrw"], bid["note"]) == (first["id"], 650_000, "바로 출발합니다")


async def test_client_is_pushed_for_each_new_bid_but_not_for_an_edit(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order, 700_000)
    await marketplace.place_bid(operator, order, 650_000)
    await marketplace.place_bid(await marketplace.create_operator(), order)

    assert await marketplace.count_pushes(client, "bid_received") == 2


async def test_withdrawn_bid_leaves_the_clients_list(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await operator.withdraw_bid(order)

    assert await client.load_bids(order) == []


async def test_bidding_again_reactivates_the_withdrawn_bid(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    first = await marketplace.place_bid(operator, order)
    await operator.withdraw_bid(order)

    await operator.submit_bid(order)

    assert get_ids(await client.load_bids(order)) == [first["id"]]


async def test_bid_can_be_withdrawn_after_the_window(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    await marketplace.advance_by(2 * HOUR)

    assert get_json(await operator.withdraw_bid(order))["ownBid"]["state"] == "withdrawn"


async def test_chosen_bid_cannot_be_withdrawn_or_edited(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, "urgent")

    assert get_error(await operator.withdraw_bid(job)) == (409, "invalid_order_state")
    assert get_error(await operator.submit_bid(job, 2_000_000)) == (409, "invalid_order_state")


@pytest.mark.parametrize(
    ("order_type", "window"), [("urgent", 60 * MINUTE), ("monthly", 72 * HOUR)]
)
async def test_bid_is_editable_until_the_window_ends_without_the_worker(
    marketplace, client, operator, order_type, window
):
    order = await marketplace.post_order(client, order_type)

    marketplace.clock.now += window - SECOND
    assert get_error(await operator.submit_bid(order)) == (200, None)
    marketplace.clock.now += SECOND
    assert get_error(await operator.submit_bid(order, 2_000_000)) == (409, "bidding_ended")


@pytest.mark.parametrize(
    ("order_type", "distance_km", "expected_status"),
    [("urgent", 29.99, 200), ("urgent", 30.01, 404), ("monthly", 300, 200)],
)
async def test_urgent_takes_bids_within_30_km_and_monthly_nationwide(
    marketplace, client, order_type, distance_km, expected_status
):
    operator = await marketplace.create_operator(distance_km=distance_km)

    response = await operator.submit_bid(await marketplace.post_order(client, order_type))

    assert response.status_code == expected_status


async def test_monthly_bid_needs_a_yard(marketplace, client):
    user = await marketplace.create_client()

    response = await user.submit_bid(await marketplace.post_order(client, "monthly"))

    assert get_error(response) == (403, "yard_required")


async def test_poster_cannot_bid_on_their_own_order(marketplace, operator):
    response = await operator.submit_bid(await marketplace.post_order(operator, "urgent"))

    assert get_error(response) == (403, "own_order")


async def test_general_order_takes_no_bid(marketplace, client, operator):
    response = await operator.submit_bid(await marketplace.post_order(client))

    assert get_error(response) == (409, "invalid_order_state")
