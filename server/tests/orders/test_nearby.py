from uuid import uuid4

import pytest

from hansap.orders.nearby_search import build_statement
from tests.support.responses import get_error, get_ids
from tests.support.times import DAY, MINUTE, SECOND, get_start

# The operator's yard is 10 km north of the default site.
ADDRESS_3_KM_AWAY = "경기도 광주시 오포읍 고산리 10"
ADDRESS_20_KM_AWAY = "경기도 용인시 처인구 원삼면 고당리 7"
BUSAN_ADDRESS = "부산광역시 해운대구 우동 1408"


async def load_nearby_ids(operator, **parameters):
    return get_ids(await operator.load_items("/orders/nearby", **parameters))


async def test_orders_of_every_type_are_merged_nearest_first(marketplace, client, operator):
    farthest = await marketplace.post_order(client, "monthly", siteAddress=BUSAN_ADDRESS)
    third = await marketplace.post_order(client, "urgent", siteAddress=ADDRESS_20_KM_AWAY)
    nearest = await marketplace.post_order(client, siteAddress=ADDRESS_3_KM_AWAY)
    second = await marketplace.post_order(client, "monthly")

    assert await load_nearby_ids(operator) == get_ids([nearest, second, third, farthest])


async def test_distance_is_measured_from_the_yard(marketplace, client):
    operator = await marketplace.create_operator(distance_km=12.34)
    await marketplace.post_order(client)

    [order] = await operator.load_items("/orders/nearby")

    assert order["distanceKm"] == 12.3


async def test_revoked_session_receives_no_orders(marketplace, client, operator):
    await marketplace.post_order(client, "monthly")
    await operator.sign_out()

    assert get_error(await operator.get("/orders/nearby")) == (401, "unauthenticated")


async def test_expired_session_receives_no_orders(marketplace, client, operator):
    await marketplace.post_order(client, workDate=marketplace.get_date(100))
    marketplace.clock.now += 90 * DAY

    assert get_error(await operator.get("/orders/nearby")) == (401, "unauthenticated")


async def test_statement_matches_the_predicates_of_both_site_indexes(marketplace):
    engine = marketplace.runtime.engine
    statement = build_statement(None, False).compile(engine)
    parameters = dict.fromkeys(statement.params) | {
        **dict.fromkeys(("session_id", "user_id", "last_id"), uuid4()),
        **{"now": marketplace.clock.now, "last_m": 0.0, "row_limit": 1, "distance_m_1": 1.0},
    }

    async with engine.begin() as connection:
        await connection.exec_driver_sql("SET LOCAL enable_seqscan = off")
        plan = "".join(
            (await connection.exec_driver_sql(f"EXPLAIN {statement}", parameters)).scalars()
        )

    assert {"ix_orders_local_sites", "ix_orders_monthly_sites"} <= set(plan.split())


@pytest.mark.parametrize("order_type", ["general", "urgent"])
@pytest.mark.parametrize(("distance_km", "expected_count"), [(29.99, 1), (30.01, 0)])
async def test_general_and_urgent_orders_are_listed_within_30_km(
    marketplace, client, order_type, distance_km, expected_count
):
    operator = await marketplace.create_operator(distance_km=distance_km)

    await marketplace.post_order(client, order_type)

    assert len(await load_nearby_ids(operator)) == expected_count


async def test_radius_is_a_circle_in_every_direction(marketplace, client, operator):
    order = await marketplace.post_order(client)
    listed_counts = []

    # A degree of longitude is 88.5 km at the site's latitude.
    for east_km in (-30.2, -29.8, 29.8, 30.2):
        await marketplace.execute_sql(
            "UPDATE operator_profiles SET yard_lat = :lat, yard_lng = :lng",
            lat=order["siteLat"],
            lng=order["siteLng"] + east_km / 88.5,
        )
        listed_counts.append(len(await load_nearby_ids(operator)))

    assert listed_counts == [0, 1, 1, 0]


@pytest.mark.parametrize("order_type", ["general", "urgent", "monthly"])
async def test_type_filter(marketplace, client, operator, order_type):
    orders = {
        name: await marketplace.post_order(client, name)
        for name in ("general", "urgent", "monthly")
    }

    assert await load_nearby_ids(operator, type=order_type) == [orders[order_type]["id"]]


async def test_class_filter(marketplace, client, operator):
    await marketplace.post_order(client, bucketClass="0.3")
    order = await marketplace.post_order(client, bucketClass="breaker")

    assert await load_nearby_ids(operator, bucketClass="breaker") == [order["id"]]


async def test_pages_hold_each_order_once_when_distances_are_equal(marketplace, client, operator):
    orders = [await marketplace.post_order(client, name) for name in ("general", "monthly") * 3]
    orders.append(await marketplace.post_order(client, siteAddress=ADDRESS_20_KM_AWAY))

    pages = await operator.load_pages("/orders/nearby", limit=2)

    assert [len(page) for page in pages] == [2, 2, 2, 1]
    assert sorted(order["id"] for page in pages for order in page) == sorted(get_ids(orders))


async def test_own_order_is_not_listed(marketplace, operator):
    await marketplace.post_order(operator)

    assert await load_nearby_ids(operator) == []


async def test_assigned_and_cancelled_orders_are_not_listed(marketplace, client, operator):
    await marketplace.create_job(client, await marketplace.create_operator())
    await client.cancel_order(await marketplace.post_order(client))

    assert await load_nearby_ids(operator) == []


async def test_order_leaves_the_list_at_its_start_without_the_worker(marketplace, client, operator):
    order = await marketplace.post_order(client)

    marketplace.clock.now = get_start(order) - SECOND
    assert await load_nearby_ids(operator) == [order["id"]]
    marketplace.clock.now = get_start(order)
    assert await load_nearby_ids(operator) == []


async def test_order_leaves_the_list_when_bidding_ends(marketplace, client, operator):
    await marketplace.place_bid(
        await marketplace.create_operator(), await marketplace.post_order(client, "urgent")
    )

    await marketplace.advance_by(60 * MINUTE)

    assert await load_nearby_ids(operator) == []


async def test_list_shows_only_the_callers_own_bid(marketplace, client, operator):
    other_operator = await marketplace.create_operator()
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"), 700_000)

    [own_view] = await operator.load_items("/orders/nearby")
    [other_view] = await other_operator.load_items("/orders/nearby")

    assert (own_view["ownBidAmountKrw"], other_view["ownBidAmountKrw"]) == (700_000, None)


async def test_list_needs_a_yard(client):
    await client.update_account(activeRole="operator")

    assert get_error(await client.get("/orders/nearby")) == (403, "yard_required")
