"""Expiry, the start and completion."""

import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import DAY, HOUR, SECOND, get_start, parse_instant, parse_korean_time


async def load_stored_state(marketplace):
    [(state,)] = await marketplace.execute_sql("SELECT state FROM orders")
    return state


async def test_open_order_expires_at_its_start(marketplace, client):
    order = await marketplace.post_order(client)

    await marketplace.advance_to(get_start(order) - SECOND)
    assert await load_stored_state(marketplace) == "open"
    await marketplace.advance_to(get_start(order))
    assert await load_stored_state(marketplace) == "expired"
    assert await marketplace.count_pushes(client, "order_expired") == 1


async def test_assigned_order_is_in_progress_from_its_start(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    await marketplace.advance_to(get_start(job) - SECOND)
    assert await load_stored_state(marketplace) == "assigned"
    await marketplace.advance_to(get_start(job))
    assert await load_stored_state(marketplace) == "in_progress"


async def test_responses_show_the_start_before_the_worker_applies_it(marketplace, client, operator):
    order, job = (
        await marketplace.post_order(client),
        await marketplace.create_job(client, operator),
    )

    marketplace.clock.now = get_start(job)

    assert await client.load_state(order) == "expired"
    assert await client.load_state(job) == "in_progress"


@pytest.mark.parametrize(
    ("offset", "expected"), [(-SECOND, (409, "invalid_order_state")), (0 * SECOND, (200, None))]
)
async def test_completion_can_be_confirmed_from_the_start(
    marketplace, client, operator, offset, expected
):
    job = await marketplace.create_job(client, operator)
    marketplace.clock.now = get_start(job) + offset

    assert get_error(await client.complete_order(job)) == expected


async def test_operator_cannot_confirm_completion(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)

    assert get_error(await operator.complete_order(job)) == (403, "action_forbidden")


async def test_completed_job_cannot_be_completed_again(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)

    assert get_error(await client.complete_order(job)) == (409, "order_closed")


async def test_completion_prompts_both_parties_to_rate(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)

    for party in (client, operator):
        assert (await party.load_order(job))["isRatingDue"] is True


async def test_confirmed_completion_is_pushed_to_the_operator_only(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator)

    assert await marketplace.count_pushes(operator, "order_completed") == 1
    assert await marketplace.count_pushes(client, "order_completed") == 0


async def test_automatic_completion_is_pushed_to_both_parties(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    await marketplace.advance_to(parse_instant(job["workEndsAt"]) + 24 * HOUR)

    assert await marketplace.count_pushes(operator, "order_completed") == 1
    assert await marketplace.count_pushes(client, "order_completed") == 1


@pytest.mark.parametrize("order_type", ["general", "monthly"])
async def test_completion_is_automatic_24_hours_after_the_work_end(
    marketplace, client, operator, order_type
):
    job = await marketplace.create_job(client, operator, order_type)
    due_at = parse_instant(job["workEndsAt"]) + 24 * HOUR

    await marketplace.advance_to(due_at - SECOND)
    assert await client.load_state(job) == "in_progress"
    await marketplace.advance_to(due_at)
    assert await client.load_state(job) == "completed"


async def test_automatic_completion_is_dated_when_the_worker_applies_it(
    marketplace, client, operator
):
    job = await marketplace.create_job(client, operator)

    await marketplace.advance_by(5 * DAY)

    completed_job = await client.load_order(job)
    assert parse_instant(completed_job["closedAt"]) == marketplace.clock.now
    assert completed_job["jobDays"] == 1


@pytest.mark.usefixtures("time_zone")
@pytest.mark.parametrize(
    ("completed_at", "expected_days"),
    [("2027-03-24 23:59", 10), ("2027-03-25 00:00", 11), ("2027-04-16 09:00", 32)],
)
async def test_job_days_run_to_the_completion_date_or_the_last_work_day(
    marketplace, client, operator, completed_at, expected_days
):
    job = await marketplace.create_job(
        client, operator, "monthly", workDate="2027-03-15", endDate="2027-04-15"
    )
    marketplace.clock.now = parse_korean_time(completed_at)

    assert get_json(await client.complete_order(job))["jobDays"] == expected_days
