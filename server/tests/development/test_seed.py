import pytest

from hansap_dev.seed import seed_database
from tests.support.sign_in import sign_in
from tests.support.times import DAY, parse_korean_time


async def seed_at(marketplace, now, logs):
    marketplace.clock.now = now
    await seed_database(marketplace.runtime.settings, now)
    assert [entry for entry in logs if entry["event"] == "seeding_stopped"] == []


async def load_nearby_types(marketplace):
    operator = await sign_in(marketplace, "operator@example.com")
    return sorted(order["type"] for order in await operator.load_items("/orders/nearby"))


@pytest.mark.parametrize(
    ("now", "expected_urgent_count"),
    [
        ("2027-03-01 00:10", 1),
        ("2028-02-29 12:00", 1),
        ("2027-01-31 23:30", 0),
        ("2028-01-01 00:02", 0),
    ],
)
async def test_seed_fills_the_marketplace_at_any_time(
    marketplace, logs, now, expected_urgent_count
):
    await seed_at(marketplace, parse_korean_time(now), logs)

    expected_types = [*["general"] * 5, "monthly", *["urgent"] * expected_urgent_count]
    assert await load_nearby_types(marketplace) == expected_types


async def test_restart_adds_orders_only_once_the_seeded_ones_have_closed(marketplace, logs):
    await seed_at(marketplace, marketplace.clock.now, logs)
    order_count = await marketplace.count_rows("orders")

    await seed_at(marketplace, marketplace.clock.now + DAY, logs)
    assert await marketplace.count_rows("orders") == order_count

    await seed_at(marketplace, marketplace.clock.now + 40 * DAY, logs)
    assert (await load_nearby_types(marketplace)).count("general") == 5
