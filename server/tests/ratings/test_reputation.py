"""The figures on a profile."""

import pytest

from tests.support.times import HOUR


@pytest.fixture
async def operator(marketplace):
    return await marketplace.create_operator(tier="vip")


async def add_visible_rating(marketplace, client, operator, stars, tags=()):
    """Complete a job in which the client gives `stars` and receives one star."""
    job = await marketplace.create_completed_job(client, operator)
    await client.rate_order(job, stars, tags)
    await operator.rate_order(job, 1)


async def create_jobs(marketplace, client, operator, count):
    for _ in range(count):
        await marketplace.create_job(client, operator)


async def load_cancellation_rate(viewer, user, role="operator"):
    return (await viewer.load_profile(user, role=role))["cancellationRate"]


async def test_average_is_rounded_half_up_to_one_decimal(marketplace, client, operator):
    for stars in (5, 4, 4, 4):
        await add_visible_rating(marketplace, client, operator, stars)

    profile = await client.load_profile(operator)

    assert (profile["averageStars"], profile["ratingCount"]) == (4.3, 4)


async def test_tag_totals_list_only_given_tags_most_frequent_first(marketplace, client, operator):
    await add_visible_rating(marketplace, client, operator, 5, ["on_time", "skilled", "on_time"])
    await add_visible_rating(marketplace, client, operator, 5, ["skilled"])

    tag_totals = (await client.load_profile(operator))["tagTotals"]

    assert list(tag_totals.items()) == [("skilled", 2), ("on_time", 1)]


async def test_ratings_as_operator_and_as_client_are_separate(marketplace, client, operator):
    await add_visible_rating(marketplace, client, operator, 5)
    await add_visible_rating(marketplace, operator, await marketplace.create_operator(), 5)

    as_operator = await client.load_profile(operator, role="operator")
    as_client = await client.load_profile(operator, role="client")

    assert (as_operator["averageStars"], as_client["averageStars"]) == (5.0, 1.0)


@pytest.mark.parametrize(("assignment_count", "expected_rate"), [(4, None), (5, 20), (8, 13)])
async def test_cancellation_rate_is_a_whole_percentage_from_5_assignments(
    marketplace, client, operator, assignment_count, expected_rate
):
    await marketplace.record_cancel_strikes(operator, 1, as_operator=True)

    await create_jobs(marketplace, client, operator, assignment_count - 1)

    assert await load_cancellation_rate(client, operator) == expected_rate


async def test_rate_counts_only_cancel_strikes_on_the_operator_side(marketplace, client, operator):
    await create_jobs(marketplace, client, operator, 2)
    await client.cancel_order(await marketplace.create_job(client, operator))
    early_job = await marketplace.create_job(client, operator, workDate=marketplace.get_date(5))
    await operator.cancel_order(early_job)
    await marketplace.record_cancel_strikes(operator, 1)
    await marketplace.create_reported_job(client, operator)
    await marketplace.advance_by(24 * HOUR)

    assert await marketplace.get_strike_kinds(operator) == ["cancel", "no_show"]
    assert await load_cancellation_rate(client, operator) == 0


async def test_clients_rate_ignores_orders_that_were_never_assigned(marketplace, client, operator):
    await marketplace.record_cancel_strikes(client, 1)
    await create_jobs(marketplace, client, operator, 4)

    await marketplace.post_order(client)

    assert await load_cancellation_rate(operator, client, "client") == 20
