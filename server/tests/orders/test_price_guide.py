import pytest

from tests.support.times import DAY, get_start, parse_korean_time


async def load_guide(marketplace, bucket_class="0.3"):
    reader = await marketplace.create_client()
    return await reader.load_json("/price-guide", bucketClass=bucket_class)


async def complete_jobs(marketplace, client, prices_krw):
    operator = await marketplace.create_operator(tier="vip")
    for price_krw in prices_krw:
        await marketplace.create_completed_job(client, operator, priceKrw=price_krw)


async def test_guide_gives_prices_only_from_10_jobs(marketplace, client):
    await complete_jobs(marketplace, client, [500_000] * 9)
    assert await load_guide(marketplace) == {"jobCount": 9, "lowKrw": None, "highKrw": None}

    await complete_jobs(marketplace, client, [500_000])

    assert await load_guide(marketplace) == {"jobCount": 10, "lowKrw": 500_000, "highKrw": 500_000}


async def test_guide_is_the_middle_half_of_the_prices(marketplace, client):
    prices_krw = [100_000, *range(520_000, 600_000, 10_000), 3_000_000]

    await complete_jobs(marketplace, client, prices_krw)

    assert await load_guide(marketplace) == {"jobCount": 10, "lowKrw": 530_000, "highKrw": 580_000}


async def test_jobs_at_one_price_on_one_day_each_count(marketplace, client, operator):
    for _ in range(2):
        await marketplace.create_job(client, operator)

    await marketplace.advance_by(3 * DAY)

    assert (await load_guide(marketplace))["jobCount"] == 2


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-06-06 23:59:59", 1), ("2027-06-07 00:00", 0)]
)
async def test_guide_covers_90_korean_days(marketplace, client, operator, now, expected_count):
    await marketplace.create_completed_job(client, operator, workDate="2027-03-09")

    marketplace.clock.now = parse_korean_time(now)

    assert (await load_guide(marketplace))["jobCount"] == expected_count


async def test_guide_is_per_class(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator, bucketClass="0.6")

    assert (await load_guide(marketplace, "0.3"))["jobCount"] == 0
    assert (await load_guide(marketplace, "0.6"))["jobCount"] == 1


async def test_urgent_and_unfinished_jobs_are_excluded(marketplace, client, operator):
    await marketplace.create_job(client, operator)
    await client.complete_order(await marketplace.create_started_job(client, operator, "urgent"))

    assert (await load_guide(marketplace))["jobCount"] == 0


async def test_order_posted_from_the_operator_role_is_excluded(marketplace, operator):
    await marketplace.create_completed_job(operator, await marketplace.create_operator())

    assert (await load_guide(marketplace))["jobCount"] == 0


async def test_job_with_a_linked_handover_counts_once(marketplace, client, operator):
    colleague = await marketplace.create_operator()
    job = await marketplace.create_job(client, operator)
    await colleague.accept_order((await operator.hand_over_job(job)).json())
    marketplace.clock.now = get_start(job)

    await client.complete_order(job)

    assert (await load_guide(marketplace))["jobCount"] == 1
