import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import SECOND, get_start


async def test_first_accept_assigns_the_order_at_its_price(marketplace, client, operator):
    order = await marketplace.post_order(client)

    accepted = get_json(await operator.accept_order(order))

    assert accepted["state"] == "assigned"
    assert accepted["assignedOperatorId"] == operator.id
    assert accepted["agreedPriceKrw"] == 400_000


async def test_second_operator_gets_already_taken(marketplace, client, operator):
    job = await marketplace.create_job(client, await marketplace.create_operator())

    assert get_error(await operator.accept_order(job)) == (409, "order_already_taken")


async def test_accept_sends_a_dispatch_push_to_the_client(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    [push] = await marketplace.get_pushes(client)

    assert push.data["kind"] == "order_accepted"
    assert push.data["orderId"] == job["id"]


async def test_winners_repeated_accept_succeeds_without_a_second_dispatch(
    marketplace, client, operator
):
    job = await marketplace.create_job(client, operator)

    assert get_json(await operator.accept_order(job)) == job
    assert await marketplace.count_pushes(client, "order_accepted") == 1


@pytest.mark.parametrize(
    ("distance_km", "expected"), [(29.99, (200, None)), (30.01, (404, "order_not_found"))]
)
async def test_accept_checks_the_30_km_radius(marketplace, client, distance_km, expected):
    operator = await marketplace.create_operator(distance_km=distance_km)

    assert get_error(await operator.accept_order(await marketplace.post_order(client))) == expected


async def test_accept_needs_a_yard(marketplace, client):
    user = await marketplace.create_client()
    await user.update_account(activeRole="operator")

    response = await user.accept_order(await marketplace.post_order(client))

    assert get_error(response) == (403, "yard_required")


async def test_poster_cannot_accept_their_own_order(marketplace, operator):
    response = await operator.accept_order(await marketplace.post_order(operator))

    assert get_error(response) == (403, "own_order")


@pytest.mark.parametrize("order_type", ["urgent", "monthly"])
async def test_order_that_takes_bids_cannot_be_accepted(marketplace, client, operator, order_type):
    response = await operator.accept_order(await marketplace.post_order(client, order_type))

    assert get_error(response) == (409, "invalid_order_state")


async def test_cancelled_order_cannot_be_accepted(marketplace, client, operator):
    order = await marketplace.post_order(client)
    await client.cancel_order(order)

    assert get_error(await operator.accept_order(order)) == (409, "order_closed")


@pytest.mark.parametrize(
    ("offset", "expected"), [(-SECOND, (200, None)), (0 * SECOND, (409, "order_closed"))]
)
async def test_accept_is_refused_from_the_start_without_the_worker(
    marketplace, client, operator, offset, expected
):
    order = await marketplace.post_order(client)
    marketplace.clock.now = get_start(order) + offset

    assert get_error(await operator.accept_order(order)) == expected


async def test_missing_equipment_is_a_warning_and_no_refusal(marketplace, client, operator):
    await operator.add_equipment(bucketClass="0.6")
    order = await marketplace.post_order(client, bucketClass="0.3")

    assert (await operator.load_order(order))["warnings"] == ["missing_equipment"]
    assert (await operator.accept_order(order)).status_code == 200


async def test_breaker_attachment_counts_as_the_breaker_class(marketplace, client, operator):
    await operator.add_equipment(bucketClass="0.6", attachments=["breaker"])

    order = await marketplace.post_order(client, bucketClass="breaker")

    assert (await operator.load_order(order))["warnings"] == []


@pytest.mark.parametrize(
    ("start_time", "expected_warnings"), [("15:59", ["overlapping_job"]), ("16:00", [])]
)
async def test_overlapping_job_is_a_warning_and_no_refusal(
    marketplace, client, operator, start_time, expected_warnings
):
    await operator.add_equipment()
    await marketplace.create_job(client, operator, startTime="07:00")
    order = await marketplace.post_order(client, startTime=start_time)

    assert (await operator.load_order(order))["warnings"] == expected_warnings
    assert (await operator.accept_order(order)).status_code == 200


async def test_active_bid_at_the_same_time_is_a_warning(marketplace, client, operator):
    await operator.add_equipment()
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))

    order = await marketplace.post_order(client, "urgent")

    assert (await operator.load_order(order))["warnings"] == ["overlapping_bid"]


async def test_bid_on_the_order_itself_is_no_warning(marketplace, client, operator):
    await operator.add_equipment()
    order = await marketplace.post_order(client, "urgent")

    await marketplace.place_bid(operator, order)

    assert (await operator.load_order(order))["warnings"] == []
