import pytest

from tests.support.responses import get_error, get_invalid_fields
from tests.support.times import DAY, SECOND

FIVE_TAGS = ["on_time", "skilled", "clean_site", "polite", "clear_instructions"]


@pytest.fixture
async def job(marketplace, client, operator):
    return await marketplace.create_completed_job(client, operator)


async def load_ratings(user, job):
    return await user.load_items(f"/orders/{job['id']}/ratings")


async def test_author_reads_their_own_rating_at_once(client, job):
    await client.rate_order(job, 4, FIVE_TAGS)

    [rating] = await load_ratings(client, job)

    assert (rating["stars"], rating["tags"]) == (4, FIVE_TAGS)


@pytest.mark.parametrize(
    ("stars", "tags", "expected_field"),
    [(0, [], "stars"), (6, [], "stars"), (5, [*FIVE_TAGS, "late"], "tags"), (5, ["tall"], "tags")],
)
async def test_rating_has_1_to_5_stars_and_up_to_5_known_tags(
    client, job, stars, tags, expected_field
):
    assert get_invalid_fields(await client.rate_order(job, stars, tags)).keys() == {expected_field}


async def test_each_side_rates_once(client, job):
    await client.rate_order(job)

    assert get_error(await client.rate_order(job, stars=1)) == (409, "already_rated")


async def test_unfinished_job_cannot_be_rated(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)

    assert get_error(await client.rate_order(job)) == (409, "invalid_order_state")


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [(14 * DAY - SECOND, (200, None)), (14 * DAY, (409, "deadline_passed"))],
)
async def test_rating_is_allowed_for_14_days(marketplace, operator, job, elapsed, expected):
    marketplace.clock.now += elapsed

    assert get_error(await operator.rate_order(job)) == expected


@pytest.mark.parametrize(("elapsed", "expected_count"), [(14 * DAY - SECOND, 0), (14 * DAY, 1)])
async def test_one_sided_rating_becomes_visible_14_days_after_completion(
    marketplace, client, operator, job, elapsed, expected_count
):
    completed_at = marketplace.clock.now
    marketplace.clock.now += 5 * DAY
    await client.rate_order(job)

    marketplace.clock.now = completed_at + elapsed

    assert len(await load_ratings(operator, job)) == expected_count
    assert (await client.load_profile(operator))["ratingCount"] == expected_count


async def test_hidden_rating_is_absent_from_the_profile_and_the_history(client, operator, job):
    await client.rate_order(job, 1, ["late"])

    profile = await operator.load_profile(operator)
    [entry] = await operator.load_items("/me/work-history")

    assert (profile["averageStars"], profile["ratingCount"], profile["tagTotals"]) == (None, 0, {})
    assert entry["ratingReceived"] is None


async def test_second_rating_reveals_both(client, operator, job):
    await client.rate_order(job)
    await operator.rate_order(job)

    assert [len(await load_ratings(party, job)) for party in (client, operator)] == [2, 2]


async def test_each_rating_notifies_the_rated_party(marketplace, client, operator, job):
    await client.rate_order(job)
    await operator.rate_order(job)

    assert await marketplace.count_pushes(operator, "rating_received") == 1
    assert await marketplace.count_pushes(client, "ratings_revealed") == 1
