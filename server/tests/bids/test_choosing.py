import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import HOUR, MINUTE, SECOND, get_start

BID_CHANGED = (409, "bid_changed")


@pytest.fixture
async def order(marketplace, client):
    return await marketplace.post_order(client, "urgent")


@pytest.fixture
async def bid(marketplace, operator, order):
    return await marketplace.place_bid(operator, order, 700_000)


async def load_bid_state(operator):
    [own_bid] = await operator.load_items("/me/bids")
    return own_bid["state"]


async def test_choice_assigns_the_bidder_at_their_amount(client, operator, bid):
    job = get_json(await client.choose_bid(bid))

    assert (job["state"], job["assignedOperatorId"]) == ("assigned", operator.id)
    assert job["agreedPriceKrw"] == 700_000


async def test_chosen_bid_wins_and_the_other_active_bids_lose(
    marketplace, client, operator, order, bid
):
    loser, withdrawn_bidder = await marketplace.create_operators(2)
    await marketplace.place_bid(loser, order)
    await marketplace.place_bid(withdrawn_bidder, order)
    await withdrawn_bidder.withdraw_bid(order)

    await client.choose_bid(bid)

    states = [await load_bid_state(bidder) for bidder in (operator, loser, withdrawn_bidder)]
    assert states == ["won", "lost", "withdrawn"]


@pytest.mark.parametrize(
    ("offset", "expected"), [(-SECOND, (200, None)), (0 * SECOND, (409, "order_closed"))]
)
async def test_bid_can_be_chosen_after_the_window_until_the_start(
    marketplace, client, order, bid, offset, expected
):
    await marketplace.advance_by(2 * HOUR)
    marketplace.clock.now = get_start(order) + offset

    assert get_error(await client.choose_bid(bid)) == expected


async def test_edited_bid_cannot_be_chosen_at_its_old_amount(client, operator, order, bid):
    await operator.submit_bid(order, 900_000)

    assert get_error(await client.choose_bid(bid)) == BID_CHANGED


async def test_withdrawn_bid_cannot_be_chosen(client, operator, order, bid):
    await operator.withdraw_bid(order)

    assert get_error(await client.choose_bid(bid)) == BID_CHANGED


async def test_bid_of_another_order_cannot_be_chosen(marketplace, client, bid):
    other_order = await marketplace.post_order(client, "urgent")

    assert get_error(await client.choose_bid(bid | {"orderId": other_order["id"]})) == BID_CHANGED


async def test_bidder_cannot_choose(operator, bid):
    assert get_error(await operator.choose_bid(bid)) == (403, "action_forbidden")


async def test_order_without_bids_stays_in_bidding_until_the_window_ends(
    marketplace, client, order
):
    await marketplace.advance_by(60 * MINUTE - SECOND)

    assert await client.load_state(order) == "bidding"


async def test_monthly_order_without_bids_expires_after_72_hours(marketplace, client):
    order = await marketplace.post_order(client, "monthly")

    await marketplace.advance_by(72 * HOUR)

    assert await client.load_state(order) == "expired"


@pytest.mark.usefixtures("bid")
async def test_order_with_only_withdrawn_bids_expires_at_the_windows_end(
    marketplace, client, operator, order
):
    await operator.withdraw_bid(order)

    await marketplace.advance_by(60 * MINUTE)

    assert await client.load_state(order) == "expired"


@pytest.mark.usefixtures("bid")
async def test_unchosen_bids_lose_at_the_start_and_everyone_is_told(
    marketplace, client, operator, order
):
    await marketplace.advance_to(get_start(order))

    assert await load_bid_state(operator) == "lost"
    assert await marketplace.count_pushes(client, "order_expired") == 1
    assert await marketplace.count_pushes(operator, "order_expired") == 1


@pytest.mark.usefixtures("bid")
async def test_cancelling_the_order_makes_its_bids_lose(marketplace, client, operator, order):
    await client.cancel_order(order)

    assert await load_bid_state(operator) == "lost"
    assert await marketplace.count_pushes(operator, "order_cancelled") == 1
