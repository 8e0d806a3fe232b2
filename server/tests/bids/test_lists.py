import pytest

from tests.support.responses import get_ids, select_fields
from tests.support.times import MINUTE


async def test_bid_shows_what_the_client_compares(marketplace, client, operator):
    await operator.add_equipment(model="DX55W")
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order, 700_000)

    [bid] = await client.load_bids(order)

    expected_profile = {
        "isLicenceVerified": False,
        "yearsExperience": 7,
        "averageStars": None,
        "cancellationRate": None,
    }
    assert (bid["amountKrw"], bid["distanceKm"]) == (700_000, 10.0)
    assert select_fields(bid["operator"], expected_profile) == expected_profile
    assert [machine["model"] for machine in bid["operator"]["equipment"]] == ["DX55W"]


async def test_bid_shows_that_its_operator_has_an_overlapping_job(marketplace, client, operator):
    await marketplace.create_job(await marketplace.create_client(), operator, "urgent")
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order, 500_000)
    await marketplace.place_bid(await marketplace.create_operator(), order, 600_000)

    bids = await client.load_bids(order)

    assert [bid["hasOverlappingJob"] for bid in bids] == [True, False]


async def test_bidder_sees_only_their_own_bid(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(await marketplace.create_operator(), order, 500_000)
    own_bid = await marketplace.place_bid(operator, order, 700_000)

    page = await operator.load_json(f"/orders/{order['id']}/bids")

    assert (get_ids(page["items"]), page["lowestAmountKrw"]) == ([own_bid["id"]], 700_000)
    assert (await operator.load_order(order))["bidCount"] is None


async def test_operator_without_a_bid_sees_none(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(await marketplace.create_operator(), order)

    page = await operator.load_json(f"/orders/{order['id']}/bids")

    assert (page["items"], page["lowestAmountKrw"]) == ([], None)


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("price", ["cheapest", "nearest", "best rated"]),
        ("distance", ["nearest", "best rated", "cheapest"]),
        ("rating", ["best rated", "cheapest", "nearest"]),
    ],
)
async def test_bids_are_sorted_across_pages(marketplace, client, sort, expected_names):
    cheapest = await marketplace.create_operator("cheapest", distance_km=20)
    nearest = await marketplace.create_operator("nearest", distance_km=5)
    best_rated = await marketplace.create_operator("best rated", distance_km=10)
    for operator, stars in ((cheapest, 3), (best_rated, 5)):
        job = await marketplace.create_completed_job(client, operator)
        await client.rate_order(job, stars)
        await operator.rate_order(job)
    order = await marketplace.post_order(client, "urgent")
    for operator, amount_krw in ((nearest, 600_000), (best_rated, 700_000), (cheapest, 500_000)):
        await marketplace.place_bid(operator, order, amount_krw)

    pages = await client.load_pages(f"/orders/{order['id']}/bids", sort=sort, limit=1)

    assert [bid["operator"]["displayName"] for [bid] in pages] == expected_names


async def test_own_bids_come_latest_first_with_their_orders(marketplace, client, operator):
    await marketplace.create_job(client, operator, "urgent")
    await marketplace.advance_by(MINUTE)
    await marketplace.place_bid(operator, await marketplace.post_order(client, "monthly"))

    bids = await operator.load_items("/me/bids")

    outcomes = [(bid["state"], bid["order"]["type"]) for bid in bids]
    assert outcomes == [("active", "monthly"), ("won", "urgent")]
