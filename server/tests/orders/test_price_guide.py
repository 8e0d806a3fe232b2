import pytest

from tests.support.times import DAY, get_start, parse_korean_time


async def load_guide(market, bucket_class="0.3"):
    reader = await market.create_client()
    return await reader.load_json("/price-guide", bucketClass=bucket_class)


async def complete_jobs(market, client, prices_krw):
    operator = await market.create_operator(tier="vip")
    for price_krw in prices_krw:
        await market.create_completed_job(client, operator, priceKrw=price_krw)


async def test_guide_gives_prices_only_from_10_jobs(market, client):
    await complete_jobs(market, client, [500_000] * 9)
    assert await load_guide(market) == {"jobCount": 9, "lowKrw": None, "highKrw": None}

    await complete_jobs(market, client, [500_000])

    assert await load_guide(market) == {"jobCount": 10, "lowKrw": 500_000, "highKrw": 500_000}


async def test_guide_is_the_middle_half_of_the_prices(market, client):
    prices_krw = [100_000, *range(520_000, 600_000, 10_000), 3_000_000]

    await complete_jobs(market, client, prices_krw)

    assert await load_guide(market) == {"jobCount": 10, "lowKrw": 530_000, "highKrw": 580_000}


async def test_jobs_at_one_price_on_one_day_each_count(market, client, operator):
    for _ in range(2):
        await market.create_job(client, operator)

    await market.advance_by(3 * DAY)

    assert (await load_guide(market))["jobCount"] == 2


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-06-06 23:59:59", 1), ("2027-06-07 00:00", 0)]
)
async def test_guide_covers_90_korean_days(market, client, operator, now, expected_count):
    await market.create_completed_job(client, operator, workDate="2027-03-09")

    market.clock.now = parse_korean_time(now)

    assert (await load_guide(market))["jobCount"] == expected_count


async def test_guide_is_per_class(market, client, operator):
    await market.create_completed_job(client, operator, bucketClass="0.6")

    assert (await load_guide(market, "0.3"))["jobCount"] == 0
    assert (await load_guide(market, "0.6"))["jobCount"] == 1


async def test_urgent_and_unfinished_jobs_are_excluded(market, client, operator):
    await market.create_job(client, operator)
    await client.complete_order(await market.create_started_job(client, operator, "urgent"))

    assert (await load_guide(market))["jobCount"] == 0


async def test_order_posted_from_the_operator_role_is_excluded(market, operator):
    await market.create_completed_job(operator, await market.create_operator())

    assert (await load_guide(market))["jobCount"] == 0


async def test_job_with_a_linked_handover_counts_once(market, client, operator):
    colleague = await market.create_operator()
    job = await market.create_job(client, operator)
    await colleague.accept_order((await operator.hand_over_job(job)).json())
    market.clock.now = get_start(job)

    await client.complete_order(job)

    assert (await load_guide(market))["jobCount"] == 1
