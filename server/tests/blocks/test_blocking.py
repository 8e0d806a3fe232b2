import pytest

from tests.support.responses import get_error, get_ids, get_invalid_fields, get_json

ORDER_NOT_FOUND = (404, "order_not_found")


@pytest.fixture(params=["client blocks", "operator blocks"])
def pair(request, client, operator):
    """The blocker and the blocked user, in both directions."""
    return (client, operator) if request.param == "client blocks" else (operator, client)


async def create_block(pair):
    blocker, blocked = pair
    return get_json(await blocker.block_user(blocked), 201)


@pytest.mark.parametrize("order_type", ["general", "monthly"])
async def test_order_is_hidden_from_the_list_and_the_direct_link(
    marketplace, client, operator, pair, order_type
):
    order = await marketplace.post_order(client, order_type)

    await create_block(pair)

    assert await operator.load_items("/orders/nearby") == []
    assert get_error(await operator.get_order(order)) == ORDER_NOT_FOUND


async def test_accept_and_bid_are_refused(marketplace, client, operator, pair):
    general, urgent = (
        await marketplace.post_order(client),
        await marketplace.post_order(client, "urgent"),
    )

    await create_block(pair)

    assert get_error(await operator.accept_order(general)) == ORDER_NOT_FOUND
    assert get_error(await operator.submit_bid(urgent)) == ORDER_NOT_FOUND


async def test_new_order_is_not_pushed(marketplace, client, operator, pair):
    await create_block(pair)

    await marketplace.post_order(client)

    assert await marketplace.get_pushes(operator) == []


async def test_bid_is_hidden_on_both_sides(marketplace, client, operator, pair):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await create_block(pair)

    assert await client.load_bids(order) == []
    assert await operator.load_items("/me/bids") == []
    assert get_error(await operator.get_order(order)) == ORDER_NOT_FOUND


async def test_only_the_bids_between_the_pair_are_withdrawn(marketplace, client, operator, pair):
    other_order = await marketplace.post_order(await marketplace.create_client(), "urgent")
    await marketplace.place_bid(operator, other_order)
    bid = await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))

    await create_block(pair)

    assert get_error(await client.choose_bid(bid)) == (409, "bid_changed")
    assert (await operator.load_order(other_order))["ownBid"]["state"] == "active"


async def test_lost_bid_is_hidden_from_the_client(marketplace, client, operator, pair):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    winning_bid = await marketplace.place_bid(await marketplace.create_operator(), order)
    await client.choose_bid(winning_bid)

    await create_block(pair)

    assert get_ids(await client.load_bids(order)) == [winning_bid["id"]]


async def test_bid_notification_leaves_the_inbox(marketplace, client, operator, pair):
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))
    assert await marketplace.count_pushes(client, "bid_received") == 1

    await create_block(pair)

    assert await client.load_items("/notifications") == []
    assert await client.load_json("/notifications/unread-count") == {"count": 0}


async def test_assigned_job_stays_visible_to_both(marketplace, client, operator, pair):
    job = await marketplace.create_job(client, operator)

    await create_block(pair)

    assert await client.load_state(job) == await operator.load_state(job) == "assigned"


async def test_blocker_cancels_without_a_strike_and_the_other_party_is_told(
    marketplace, client, operator, pair
):
    job = await marketplace.create_job(client, operator)
    await create_block(pair)
    blocker, blocked = pair

    await blocker.cancel_order(job)

    assert await marketplace.get_strike_kinds(blocker) == []
    assert await marketplace.count_pushes(blocked, "order_cancelled") == 1


async def test_blocked_party_takes_the_usual_strike(marketplace, client, operator, pair):
    job = await marketplace.create_job(client, operator)
    await create_block(pair)
    _, blocked = pair

    await blocked.cancel_order(job)

    assert await marketplace.get_strike_kinds(blocked) == ["cancel"]


async def test_blocked_user_cannot_read_the_blockers_profile(client, operator):
    await client.block_user(operator)

    assert get_error(await operator.get(f"/users/{client.id}")) == (404, "not_found")


async def test_only_the_blocker_lists_the_block(client, operator):
    await client.block_user(operator)

    [block] = await client.load_items("/blocks")

    assert (block["blockedName"], block["reason"]) == ("이기사", "욕설")
    assert await operator.load_items("/blocks") == []


async def test_repeated_block_returns_the_first(client, operator):
    assert await create_block((client, operator)) == await create_block((client, operator))


async def test_block_needs_a_reason(client, operator):
    response = await client.post("/blocks", {"blockedId": operator.id, "reason": " "})

    assert get_invalid_fields(response).keys() == {"reason"}


async def test_user_cannot_block_themselves(client):
    assert get_invalid_fields(await client.block_user(client)) == {"blockedId": "not_allowed"}


async def test_unblocking_shows_the_orders_and_reopens_the_thread(marketplace, client, operator):
    await marketplace.create_job(client, operator)
    order = await marketplace.post_order(client)
    block = await create_block((client, operator))

    await client.delete(f"/blocks/{block['id']}")

    assert get_ids(await operator.load_items("/orders/nearby")) == [order["id"]]
    assert [thread["isClosed"] for thread in await operator.load_items("/threads")] == [False]


async def test_thread_stays_closed_while_the_other_block_exists(marketplace, client, operator):
    await marketplace.create_job(client, operator)
    block = await create_block((client, operator))
    await operator.block_user(client)

    await client.delete(f"/blocks/{block['id']}")

    assert [thread["isClosed"] for thread in await client.load_items("/threads")] == [True]
