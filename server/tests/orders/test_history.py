"""The caller's own lists, work history, payment marks and earnings."""

import pytest

from tests.support.responses import get_error, get_ids, get_json, select_fields
from tests.support.times import DAY, parse_korean_time


async def test_active_orders_come_soonest_first_across_pages(marketplace, client):
    orders = [
        await marketplace.post_order(client, workDate=marketplace.get_date(days))
        for days in (3, 1, 2)
    ]

    pages = await client.load_pages("/me/orders", phase="active", limit=2)

    assert list(map(get_ids, pages)) == [get_ids(orders[1:]), get_ids(orders[:1])]


async def test_phase_separates_active_from_past_jobs(marketplace, client, operator):
    past_job = await marketplace.create_completed_job(client, operator)
    active_job = await marketplace.create_job(client, operator)

    assert get_ids(await operator.load_items("/me/jobs", phase="past")) == [past_job["id"]]
    assert get_ids(await operator.load_items("/me/jobs", phase="active")) == [active_job["id"]]


async def test_posted_orders_can_be_filtered_by_the_posting_role(marketplace, operator):
    order = await marketplace.post_order(operator)
    await operator.update_account(activeRole="client")
    await marketplace.post_order(operator)

    assert get_ids(await operator.load_items("/me/orders", posterRole="operator")) == [order["id"]]


async def test_completed_job_enters_both_histories_with_its_ratings(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await client.rate_order(job, stars=4)
    await operator.rate_order(job, stars=3)

    for party, expected_stars in ((client, (4, 3)), (operator, (3, 4))):
        [entry] = await party.load_items("/me/work-history")
        expected = {"workDate": "2027-03-09", "areaName": "용인시 처인구 포곡읍", "type": "general"}
        assert select_fields(entry, expected) == expected
        assert (entry["ratingGiven"]["stars"], entry["ratingReceived"]["stars"]) == expected_stars


async def test_history_omits_unfinished_and_cancelled_jobs(marketplace, client, operator):
    await client.cancel_order(await marketplace.create_job(client, operator))
    await marketplace.create_started_job(client, operator)

    history = await operator.load_json("/me/work-history")

    assert (history["items"], history["totalJobDays"]) == ([], 0)


async def test_total_job_days_cover_every_page(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator)
    monthly_job = await marketplace.create_started_job(client, operator, "monthly")
    marketplace.clock.now += 9 * DAY
    await client.complete_order(monthly_job)

    history = await operator.load_json("/me/work-history", limit=1)

    assert (history["totalJobDays"], history["completedJobCount"]) == (11, 2)
    assert (await client.load_profile(operator))["jobDays"] == 11


async def test_history_is_kept_per_role(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator)

    assert await operator.load_items("/me/work-history", role="client") == []


async def test_paid_job_leaves_the_unpaid_list_and_total(marketplace, client, operator):
    paid_job = await marketplace.create_completed_job(client, operator, priceKrw=500_000)
    unpaid_job = await marketplace.create_completed_job(client, operator, priceKrw=600_000)

    await operator.put(f"/orders/{paid_job['id']}/payment")

    assert get_ids(await operator.load_items("/me/work-history", unpaid=True)) == [unpaid_job["id"]]
    earnings = await operator.load_json("/me/earnings")
    assert (earnings["unpaidJobCount"], earnings["unpaidKrw"]) == (1, 600_000)


async def test_payment_mark_can_be_removed(marketplace, client, operator):
    path = f"/orders/{(await marketplace.create_completed_job(client, operator))['id']}/payment"
    assert get_json(await operator.put(path))["paidAt"] is not None

    assert get_json(await operator.delete(path))["paidAt"] is None


async def test_payment_mark_is_private_to_the_operator(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await operator.put(f"/orders/{job['id']}/payment")

    assert (await client.load_order(job))["paidAt"] is None
    assert get_error(await client.delete(f"/orders/{job['id']}/payment")) == (
        403,
        "action_forbidden",
    )


async def test_unfinished_job_cannot_be_marked_paid(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)

    response = await operator.put(f"/orders/{job['id']}/payment")

    assert get_error(response) == (409, "invalid_order_state")


@pytest.mark.usefixtures("time_zone")
async def test_earnings_are_grouped_by_the_month_of_the_work(marketplace, client, operator):
    await marketplace.create_completed_job(
        client, operator, workDate="2027-03-31", priceKrw=500_000
    )
    await marketplace.create_completed_job(
        client, operator, workDate="2027-04-01", priceKrw=600_000
    )

    months = (await operator.load_json("/me/earnings"))["months"]

    assert len(months) == 12
    assert months[-3:] == [
        {"month": "2027-02", "jobCount": 0, "totalKrw": 0},
        {"month": "2027-03", "jobCount": 1, "totalKrw": 500_000},
        {"month": "2027-04", "jobCount": 1, "totalKrw": 600_000},
    ]


@pytest.mark.parametrize(
    ("last_date", "expected_krw"),
    [("2027-03-24", 3_000_000), ("2027-04-14", 9_000_000), ("2027-04-17", 9_900_000)],
)
async def test_monthly_job_earns_whole_months_plus_a_thirtieth_per_day(
    marketplace, client, operator, last_date, expected_krw
):
    order = await marketplace.post_order(client, "monthly", workDate="2027-03-15")
    await client.choose_bid(await marketplace.place_bid(operator, order, 9_000_000))
    marketplace.clock.now = parse_korean_time(f"{last_date} 17:00")

    assert get_json(await client.complete_order(order))["totalKrw"] == expected_krw
