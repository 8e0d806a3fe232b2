import pytest

from tests.support.admin_manual import run_admin_statement
from tests.support.responses import get_error
from tests.support.times import DAY, HOUR, SECOND

RESTRICTED = (403, "user_restricted")


async def record_no_show_strike(marketplace, operator):
    await marketplace.create_reported_job(await marketplace.create_client(), operator)
    await marketplace.advance_by(24 * HOUR)


async def test_two_strikes_restrict_nothing(marketplace, client):
    await marketplace.record_cancel_strikes(client, 2)

    assert await client.load_restriction_end() is None


@pytest.mark.parametrize(("age", "is_restricted"), [(30 * DAY - SECOND, True), (30 * DAY, False)])
async def test_strikes_count_for_a_rolling_30_days(marketplace, client, age, is_restricted):
    await marketplace.record_cancel_strikes(client, 2)
    marketplace.clock.now += age

    await marketplace.record_cancel_strikes(client, 1)

    assert (await client.load_restriction_end() is not None) is is_restricted


async def test_both_kinds_of_strike_count_toward_three(marketplace, operator):
    await marketplace.record_cancel_strikes(operator, 2, as_operator=True)

    await record_no_show_strike(marketplace, operator)

    assert await operator.load_restriction_end() == marketplace.clock.now + 7 * DAY


async def test_strikes_from_both_roles_count_together(marketplace, operator):
    await marketplace.record_cancel_strikes(operator, 2, as_operator=True)

    await marketplace.record_cancel_strikes(operator, 1)

    assert await operator.load_restriction_end() == marketplace.clock.now + 7 * DAY


async def test_second_no_show_restricts_for_14_days(marketplace, operator):
    await record_no_show_strike(marketplace, operator)
    assert await operator.load_restriction_end() is None

    await record_no_show_strike(marketplace, operator)

    assert await operator.load_restriction_end() == marketplace.clock.now + 14 * DAY


async def test_new_restriction_never_shortens_the_current_one(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    await marketplace.record_cancel_strikes(client, 2)
    current_end = marketplace.clock.now + 10 * DAY
    await marketplace.execute_sql(
        "UPDATE users SET restricted_until = :end WHERE id = :id", end=current_end, id=client.id
    )

    await client.cancel_order(job)

    assert await client.load_restriction_end() == current_end


async def test_restricted_user_cannot_post_accept_bid_or_hand_over(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    general, urgent = (
        await marketplace.post_order(client),
        await marketplace.post_order(client, "urgent"),
    )

    await marketplace.record_cancel_strikes(operator, 3, as_operator=True)

    assert get_error(await marketplace.submit_order(operator)) == RESTRICTED
    assert get_error(await operator.accept_order(general)) == RESTRICTED
    assert get_error(await operator.submit_bid(urgent)) == RESTRICTED
    assert get_error(await operator.hand_over_job(job)) == RESTRICTED


@pytest.mark.parametrize(
    ("elapsed", "expected"), [(7 * DAY - SECOND, RESTRICTED), (7 * DAY, (201, None))]
)
async def test_restriction_ends_after_7_days(marketplace, client, elapsed, expected):
    await marketplace.record_cancel_strikes(client, 3)
    marketplace.clock.now += elapsed

    assert get_error(await marketplace.submit_order(client)) == expected


async def test_restriction_withdraws_active_bids(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await marketplace.record_cancel_strikes(operator, 3, as_operator=True)

    assert (await operator.load_order(order))["ownBid"]["state"] == "withdrawn"


async def test_restricted_user_is_notified(marketplace, client):
    await marketplace.record_cancel_strikes(client, 3)

    assert await marketplace.count_pushes(client, "user_restricted") == 1


async def test_lifted_restriction_stays_lifted(marketplace, client):
    await marketplace.record_cancel_strikes(client, 3)

    await run_admin_statement(marketplace, "Lift a restriction", user_id=client.id)
    await marketplace.advance_by(HOUR)

    assert (await marketplace.submit_order(client)).status_code == 201
