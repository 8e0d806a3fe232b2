"""A choice against each competing action, in both lock orders."""

import pytest

from hansap.orders.timers import expire_due_orders
from tests.support.races import race_for_order
from tests.support.responses import get_error
from tests.support.times import SECOND, get_start

SUCCESS = (200, None)
BID_CHANGED = (409, "bid_changed")
INVALID_STATE = (409, "invalid_order_state")
ORDER_CLOSED = (409, "order_closed")


@pytest.fixture
async def order(marketplace, client):
    return await marketplace.post_order(client, "urgent")


@pytest.fixture
async def bid(marketplace, operator, order):
    return await marketplace.place_bid(operator, order, 700_000)


async def race_requests(marketplace, order, first_request, second_request):
    responses = await race_for_order(marketplace, order, first_request, second_request)
    return [get_error(response) for response in responses]


async def load_outcome(operator, order):
    """Return the order's state, the bid's state and the agreed price."""
    view = await operator.load_order(order)
    return view["state"], view["ownBid"]["state"], view["agreedPriceKrw"]


async def choose_just_before_start(marketplace, client, order, bid):
    marketplace.clock.now = get_start(order) - SECOND
    return await client.choose_bid(bid)


async def expire_at_start(marketplace, order):
    marketplace.clock.now = get_start(order)
    await expire_due_orders(marketplace.runtime)


async def test_edit_before_choice(marketplace, client, operator, order, bid):
    requests = operator.submit_bid(order, 900_000), client.choose_bid(bid)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, BID_CHANGED]
    assert await load_outcome(operator, order) == ("bidding", "active", None)


async def test_choice_before_edit(marketplace, client, operator, order, bid):
    requests = client.choose_bid(bid), operator.submit_bid(order, 900_000)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, INVALID_STATE]
    assert await load_outcome(operator, order) == ("assigned", "won", 700_000)


async def test_withdrawal_before_choice(marketplace, client, operator, order, bid):
    requests = operator.withdraw_bid(order), client.choose_bid(bid)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, BID_CHANGED]
    assert await load_outcome(operator, order) == ("bidding", "withdrawn", None)


async def test_choice_before_withdrawal(marketplace, client, operator, order, bid):
    requests = client.choose_bid(bid), operator.withdraw_bid(order)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, INVALID_STATE]
    assert await load_outcome(operator, order) == ("assigned", "won", 700_000)


async def test_cancel_before_choice(marketplace, client, operator, order, bid):
    requests = client.cancel_order(order), client.choose_bid(bid)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, ORDER_CLOSED]
    assert await load_outcome(operator, order) == ("cancelled", "lost", None)


async def test_choice_before_cancel(marketplace, client, operator, order, bid):
    requests = client.choose_bid(bid), client.cancel_order(order)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, SUCCESS]
    assert await load_outcome(operator, order) == ("cancelled", "won", 700_000)
    assert await marketplace.get_strike_kinds(client) == ["cancel"]


async def test_expiry_before_choice(marketplace, client, operator, order, bid):
    calls = (
        expire_at_start(marketplace, order),
        choose_just_before_start(marketplace, client, order, bid),
    )

    _, response = await race_for_order(marketplace, order, *calls)

    assert get_error(response) == ORDER_CLOSED
    assert await load_outcome(operator, order) == ("expired", "lost", None)


async def test_choice_before_expiry(marketplace, client, operator, order, bid):
    calls = (
        choose_just_before_start(marketplace, client, order, bid),
        expire_at_start(marketplace, order),
    )

    response, _ = await race_for_order(marketplace, order, *calls)

    assert get_error(response) == SUCCESS
    assert await load_outcome(operator, order) == ("in_progress", "won", 700_000)


async def test_two_choices_assign_one_bidder(marketplace, client, operator, order, bid):
    other_operator = await marketplace.create_operator()
    other_bid = await marketplace.place_bid(other_operator, order)
    requests = client.choose_bid(bid), client.choose_bid(other_bid)

    assert await race_requests(marketplace, order, *requests) == [SUCCESS, INVALID_STATE]
    assert await load_outcome(operator, order) == ("assigned", "won", 700_000)
    assert await load_outcome(other_operator, order) == ("assigned", "lost", None)
