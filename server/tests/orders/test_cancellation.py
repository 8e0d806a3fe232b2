import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import DAY, HOUR, SECOND, get_start, parse_instant


async def load_preview(user, order):
    return await user.load_json(f"/orders/{order['id']}/cancellation-preview")


@pytest.mark.parametrize("order_type", ["general", "urgent"])
async def test_cancelling_an_unassigned_order_records_no_strike(marketplace, client, order_type):
    order = await marketplace.post_order(client, order_type)

    assert get_json(await client.cancel_order(order))["state"] == "cancelled"
    assert await marketplace.get_strike_kinds(client) == []


@pytest.mark.parametrize("side", ["client", "operator"])
@pytest.mark.parametrize(
    ("notice", "expected_strikes"),
    [(24 * HOUR, []), (24 * HOUR - SECOND, ["cancel"]), (-HOUR, ["cancel"])],
)
async def test_cancelling_with_less_than_24_hours_notice_records_a_strike(
    marketplace, client, operator, side, notice, expected_strikes
):
    canceller, other_party = (client, operator) if side == "client" else (operator, client)
    job = await marketplace.create_job(client, operator, workDate=marketplace.get_date(3))
    marketplace.clock.now = get_start(job) - notice

    get_json(await canceller.cancel_order(job))

    assert await marketplace.get_strike_kinds(canceller) == expected_strikes
    assert await marketplace.get_strike_kinds(other_party) == []


async def test_other_party_sees_who_cancelled_and_why(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    await operator.cancel_order(job, "장비 고장")

    cancelled = await client.load_order(job)
    assert (cancelled["cancelledBy"], cancelled["cancelReason"]) == (operator.id, "장비 고장")


async def test_only_the_other_party_is_notified(marketplace, client, operator):
    await client.cancel_order(await marketplace.create_job(client, operator))

    assert await marketplace.count_pushes(operator, "order_cancelled") == 1
    assert await marketplace.count_pushes(client, "order_cancelled") == 0


async def test_repeated_cancel_records_no_second_strike(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    await client.cancel_order(job)

    assert get_error(await client.cancel_order(job)) == (409, "order_closed")
    assert await marketplace.get_strike_kinds(client) == ["cancel"]


async def test_operator_cannot_cancel_an_order_that_is_not_theirs(marketplace, client, operator):
    response = await operator.cancel_order(await marketplace.post_order(client))

    assert get_error(response) == (403, "action_forbidden")


@pytest.mark.parametrize("order_type", ["general", "monthly"])
@pytest.mark.parametrize(
    ("elapsed", "expected"), [(9 * HOUR - SECOND, (200, None)), (9 * HOUR, (409, "work_day_ended"))]
)
async def test_client_cannot_cancel_once_the_first_work_day_has_ended(
    marketplace, client, operator, order_type, elapsed, expected
):
    job = await marketplace.create_job(client, operator, order_type)
    marketplace.clock.now = get_start(job) + elapsed

    assert get_error(await client.cancel_order(job)) == expected


async def test_operator_can_cancel_after_the_first_work_day(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator, "monthly")
    marketplace.clock.now += 3 * DAY

    assert get_json(await operator.cancel_order(job))["state"] == "cancelled"


async def test_job_due_for_automatic_completion_cannot_be_cancelled(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    marketplace.clock.now = parse_instant(job["workEndsAt"]) + 24 * HOUR

    assert get_error(await operator.cancel_order(job)) == (409, "order_closed")


async def test_preview_of_a_strike_free_cancel(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, workDate=marketplace.get_date(3))

    expected = {"recordsStrike": False, "strikeCount": 0, "restrictedUntil": None}
    assert await load_preview(client, job) == expected


async def test_preview_of_a_first_strike(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    expected = {"recordsStrike": True, "strikeCount": 1, "restrictedUntil": None}
    assert await load_preview(client, job) == expected


async def test_preview_shows_the_restriction_without_applying_it(marketplace, client, operator):
    await marketplace.record_cancel_strikes(client, 2)
    job = await marketplace.create_job(client, operator)

    preview = await load_preview(client, job)

    assert parse_instant(preview["restrictedUntil"]) == marketplace.clock.now + 7 * DAY
    assert await client.load_restriction_end() is None
