"""Who is pushed, and in which order."""

import pytest

from hansap.background import drain_outbox
from hansap.notifications import delivery
from tests.support.times import HOUR, parse_korean_time

TOGGLES_BY_KIND = {
    "new_order": "notifyNewOrders",
    "bid_received": "notifyBids",
    "order_accepted": "notifyOrderUpdates",
    "chat_message": "notifyChat",
}


@pytest.mark.parametrize("order_type", ["general", "urgent", "monthly"])
async def test_new_order_is_pushed_within_30_km(marketplace, client, order_type):
    operators = [await marketplace.create_operator(distance_km=km) for km in (29.99, 30.01)]

    await marketplace.post_order(client, order_type)

    assert [await marketplace.count_pushes(operator) for operator in operators] == [1, 0]


async def test_new_order_is_pushed_nearest_first_across_batches(marketplace, client, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 2)
    operators = {km: await marketplace.create_operator(distance_km=km) for km in (20, 5, 25, 1, 12)}
    await marketplace.post_order(client)

    await drain_outbox(marketplace.runtime)

    expected_tokens = [operators[km].device_token for km in sorted(operators)]
    assert [push.token for push in marketplace.fakes.push_sender.pushes] == expected_tokens


async def test_poster_is_not_pushed_their_own_order(marketplace, operator):
    await marketplace.post_order(operator)

    assert await marketplace.get_pushes(operator) == []


async def test_push_names_the_role_in_which_its_recipient_opens_the_order(
    marketplace, client, operator
):
    other_operator = await marketplace.create_operator()
    await marketplace.create_job(client, other_operator)
    await marketplace.create_job(operator, other_operator)

    [client_push], [operator_push] = (
        await marketplace.get_pushes(client),
        await marketplace.get_pushes(operator),
    )

    assert (client_push.data["role"], operator_push.data["role"]) == ("client", "operator")


@pytest.mark.parametrize("disabled_kind", TOGGLES_BY_KIND)
async def test_toggle_silences_only_its_own_channel(marketplace, client, operator, disabled_kind):
    other_operator = await marketplace.create_operator()
    await operator.update_account(**{TOGGLES_BY_KIND[disabled_kind]: False})

    await marketplace.post_order(client)
    await marketplace.place_bid(other_operator, await marketplace.post_order(operator, "urgent"))
    await marketplace.send_message(
        other_operator, await marketplace.create_job(operator, other_operator)
    )

    kinds = {push.data["kind"] for push in await marketplace.get_pushes(operator)}
    assert kinds == TOGGLES_BY_KIND.keys() - {disabled_kind}


@pytest.mark.parametrize(
    ("is_enabled", "bucket_class", "expected_count"),
    [(False, "0.3", 1), (True, "0.3", 0), (True, "0.6", 1)],
)
async def test_own_classes_filter_is_opt_in(
    marketplace, client, operator, is_enabled, bucket_class, expected_count
):
    await operator.add_equipment(bucketClass="0.6")
    if is_enabled:
        await operator.update_account(notifyOwnClassesOnly=True)

    await marketplace.post_order(client, bucketClass=bucket_class)

    assert await marketplace.count_pushes(operator) == expected_count


async def test_own_classes_filter_is_ignored_without_equipment(marketplace, client, operator):
    await operator.update_account(notifyOwnClassesOnly=True)

    await marketplace.post_order(client)

    assert await marketplace.count_pushes(operator) == 1


@pytest.mark.usefixtures("time_zone")
@pytest.mark.parametrize(
    ("start", "end", "times"),
    [
        ("22:00", "06:00", ["08 21:59", "08 22:00", "09 05:59", "09 06:00"]),
        ("12:00", "13:00", ["08 11:59", "08 12:00", "08 12:59", "08 13:00"]),
    ],
)
async def test_quiet_hours_run_from_their_start_until_just_before_their_end(
    marketplace, client, operator, start, end, times
):
    await operator.update_account(quietHours={"start": start, "end": end})
    push_totals = []

    for day_and_time in times:
        marketplace.clock.now = parse_korean_time(f"2027-03-{day_and_time}")
        await marketplace.post_order(client, workDate="2027-03-20")
        push_totals.append(await marketplace.count_pushes(operator))

    assert push_totals == [1, 1, 1, 2]


async def test_push_skipped_in_quiet_hours_is_not_sent_later(marketplace, client, operator):
    await operator.update_account(quietHours={"start": "08:00", "end": "10:00"})
    await marketplace.post_order(client)

    await marketplace.advance_by(2 * HOUR)

    assert await marketplace.get_pushes(operator) == []


async def test_alert_settings_apply_to_new_orders_only(marketplace, client, operator):
    quiet_hours = {"start": "08:00", "end": "10:00"}
    await operator.update_account(quietHours=quiet_hours, notifyOwnClassesOnly=True)

    await marketplace.create_job(client, operator, "urgent")

    assert await marketplace.count_pushes(operator, "bid_won") == 1
