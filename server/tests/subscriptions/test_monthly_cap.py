import pytest

from tests.support.responses import get_error
from tests.support.times import DAY, SECOND, parse_korean_time

LIMIT_REACHED = (402, "action_limit_reached")


@pytest.mark.parametrize(("tier", "action_limit"), [("free", 5), ("lite", 30)])
async def test_accepts_and_bids_share_the_tiers_cap(marketplace, client, tier, action_limit):
    operator = await marketplace.create_operator(tier=tier)
    await marketplace.set_action_count(operator, action_limit - 2)
    await marketplace.create_job(client, operator)
    await marketplace.place_bid(operator, await marketplace.post_order(client, "urgent"))

    general, urgent = (
        await marketplace.post_order(client),
        await marketplace.post_order(client, "urgent"),
    )

    assert get_error(await operator.accept_order(general)) == LIMIT_REACHED
    assert get_error(await operator.submit_bid(urgent)) == LIMIT_REACHED


async def test_vip_has_no_cap(marketplace, client):
    operator = await marketplace.create_operator(tier="vip")
    await marketplace.set_action_count(operator, 10_000)

    assert (await operator.accept_order(await marketplace.post_order(client))).status_code == 200


async def test_accept_over_the_cap_leaves_the_order_open(marketplace, client, operator):
    await marketplace.set_action_count(operator, 5)
    order = await marketplace.post_order(client)

    await operator.accept_order(order)

    assert await client.load_state(order) == "open"
    assert await marketplace.get_pushes(client) == []


async def test_lost_accept_does_not_count(marketplace, client, operator):
    await operator.accept_order(
        await marketplace.create_job(client, await marketplace.create_operator())
    )

    assert await operator.load_action_count() == 0


async def test_repeated_accept_does_not_count(marketplace, client, operator):
    await operator.accept_order(await marketplace.create_job(client, operator))

    assert await operator.load_action_count() == 1


async def test_being_chosen_does_not_count_again(marketplace, client, operator):
    await marketplace.create_job(client, operator, "urgent")

    assert await operator.load_action_count() == 1


async def test_withdrawal_is_not_refunded(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await operator.withdraw_bid(order)

    assert await operator.load_action_count() == 1


async def test_bid_can_be_edited_and_reactivated_at_the_cap(marketplace, client, operator):
    await marketplace.set_action_count(operator, 4)
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    edit = await operator.submit_bid(order, 900_000)
    await operator.withdraw_bid(order)
    reactivation = await operator.submit_bid(order)

    assert (edit.status_code, reactivation.status_code) == (200, 200)
    assert await operator.load_action_count() == 5


@pytest.mark.usefixtures("time_zone")
async def test_cap_resets_at_korean_midnight_on_the_first(marketplace, client, operator):
    await marketplace.set_action_count(operator, 5)
    order = await marketplace.post_order(client, workDate="2027-04-02")

    marketplace.clock.now = parse_korean_time("2027-03-31 23:59:59")
    assert get_error(await operator.accept_order(order)) == LIMIT_REACHED
    marketplace.clock.now = parse_korean_time("2027-04-01 00:00")
    assert get_error(await operator.accept_order(order)) == (200, None)
    assert await operator.load_action_count() == 1


async def test_late_request_from_the_previous_month_does_not_reset_the_new_count(
    marketplace, client, operator
):
    order = await marketplace.post_order(client, workDate="2027-04-02")
    midnight = marketplace.clock.now = parse_korean_time("2027-04-01 00:00")
    await marketplace.set_action_count(operator, 3)

    marketplace.clock.now = midnight - SECOND
    await operator.accept_order(order)

    marketplace.clock.now = midnight
    assert await operator.load_action_count() == 4


async def test_expired_tier_has_the_free_cap_without_the_worker(marketplace, client, operator):
    await operator.submit_receipt(marketplace.issue_receipt("vip"))
    marketplace.clock.now += 30 * DAY
    await marketplace.set_action_count(operator, 5)

    assert (
        get_error(await operator.accept_order(await marketplace.post_order(client)))
        == LIMIT_REACHED
    )
