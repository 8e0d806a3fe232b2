"""Operators in range, price raises and reminders."""

import pytest

from hansap.background import drain_outbox
from hansap.orders.timers import send_due_reminders
from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.times import DAY, HOUR, SECOND, get_start, parse_korean_time


async def test_poster_sees_how_many_eligible_operators_are_in_range(marketplace, client, operator):
    await marketplace.create_operator(notify_new_orders=False)
    await marketplace.create_operator(distance_km=31)
    await client.block_user(await marketplace.create_operator())
    order = await marketplace.post_order(client)

    await drain_outbox(marketplace.runtime)

    assert (await client.load_order(order))["operatorsInRange"] == 2
    assert (await operator.load_order(order))["operatorsInRange"] is None


async def test_price_raise_alerts_operators_again(marketplace, client, operator):
    order = await marketplace.post_order(client)

    await client.raise_price(order, 450_000)

    [push] = await marketplace.get_pushes(operator, "price_raised")
    assert "450,000원" in push.title


async def test_accept_after_a_raise_agrees_the_raised_price(marketplace, client, operator):
    order = await marketplace.post_order(client)
    await client.raise_price(order, 450_000)

    assert get_json(await operator.accept_order(order))["agreedPriceKrw"] == 450_000


async def test_price_can_be_raised_three_times(marketplace, client):
    order = await marketplace.post_order(client)

    responses = [await client.raise_price(order, 410_000 + step * 10_000) for step in range(4)]

    assert [get_json(response)["remainingPriceRaises"] for response in responses[:3]] == [2, 1, 0]
    assert get_error(responses[3]) == (409, "price_raise_limit_reached")


@pytest.mark.parametrize("price_krw", [399_000, 400_000, 3_000_001])
async def test_new_price_must_be_higher_and_in_range(marketplace, client, price_krw):
    response = await client.raise_price(await marketplace.post_order(client), price_krw)

    assert get_invalid_fields(response).keys() == {"priceKrw"}


async def test_only_an_open_general_order_can_have_its_price_raised(marketplace, client, operator):
    orders = [
        await marketplace.post_order(client, "urgent"),
        await marketplace.create_job(client, operator),
    ]

    responses = [await client.raise_price(order, 500_000) for order in orders]

    assert [get_error(response) for response in responses] == [(409, "invalid_order_state")] * 2


async def test_operator_cannot_raise_the_price(marketplace, client, operator):
    response = await operator.raise_price(await marketplace.post_order(client), 500_000)

    assert get_error(response) == (403, "action_forbidden")


async def test_poster_is_warned_once_12_hours_before_the_start(marketplace, client):
    order = await marketplace.post_order(client)
    warning_counts = []

    for lead in (12 * HOUR + SECOND, 12 * HOUR, 11 * HOUR):
        await marketplace.advance_to(get_start(order) - lead)
        warning_counts.append(await marketplace.count_pushes(client, "order_unfilled"))

    assert warning_counts == [0, 1, 1]


async def test_assigned_order_gets_no_unfilled_warning(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    await marketplace.advance_to(get_start(job) - HOUR)

    assert await marketplace.count_pushes(client, "order_unfilled") == 0


async def test_order_posted_within_12_hours_of_its_start_is_warned_after_an_hour(
    marketplace, client
):
    await marketplace.post_order(client, workDate=marketplace.get_date(0), startTime="20:00")
    warning_counts = []

    for duration in (HOUR - SECOND, SECOND, HOUR):
        await marketplace.advance_by(duration)
        warning_counts.append(await marketplace.count_pushes(client, "order_unfilled"))

    assert warning_counts == [0, 1, 1]


async def test_poster_is_told_once_that_bidding_has_ended(marketplace, client, operator):
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))

    for _ in range(2):
        await marketplace.advance_by(HOUR)

    kinds = [push.data["kind"] for push in await marketplace.get_pushes(client)]
    assert kinds == ["bid_received", "bidding_ended"]


async def test_bidding_end_without_bids_sends_no_reminder_ahead_of_the_expiry(marketplace, client):
    await marketplace.post_order(client, "urgent")
    marketplace.clock.now += HOUR

    await send_due_reminders(marketplace.runtime)

    assert await marketplace.get_pushes(client) == []


async def test_unchosen_monthly_order_is_warned_after_its_bidding_end(
    marketplace, client, operator
):
    order = await marketplace.post_order(client, "monthly")
    await marketplace.place_bid(operator, order)

    await marketplace.advance_by(72 * HOUR)
    await marketplace.advance_to(get_start(order) - 12 * HOUR)

    kinds = [push.data["kind"] for push in await marketplace.get_pushes(client)]
    assert kinds == ["bid_received", "bidding_ended", "order_unfilled"]


@pytest.mark.usefixtures("time_zone")
async def test_both_parties_are_reminded_once_at_18_00_the_evening_before(
    marketplace, client, operator
):
    await marketplace.create_job(client, operator, workDate="2027-03-10")
    reminder_counts = []

    for time_of_day in ("17:59:59", "18:00", "19:00"):
        await marketplace.advance_to(parse_korean_time(f"2027-03-09 {time_of_day}"))
        reminder_counts.append(
            [await marketplace.count_pushes(party, "work_reminder") for party in (client, operator)]
        )

    assert reminder_counts == [[0, 0], [1, 1], [1, 1]]


async def test_job_assigned_after_18_00_gets_no_reminder(marketplace, client, operator):
    marketplace.clock.now = parse_korean_time("2027-03-08 18:30")
    await marketplace.create_job(client, operator)

    await marketplace.advance_by(HOUR)

    assert await marketplace.count_pushes(operator, "work_reminder") == 0


async def test_cancelled_job_gets_no_reminder(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    await client.cancel_order(job)

    await marketplace.advance_to(get_start(job) - HOUR)

    assert await marketplace.count_pushes(operator, "work_reminder") == 0


async def test_late_worker_sends_no_reminder_after_the_start(marketplace, client, operator):
    await marketplace.create_job(client, operator)

    await marketplace.advance_by(DAY)

    assert await marketplace.count_pushes(operator, "work_reminder") == 0
