import pytest

from tests.support.admin_manual import decide_dispute
from tests.support.responses import get_error, get_json
from tests.support.times import DAY, HOUR, MINUTE, SECOND, get_start


@pytest.fixture
async def reported_job(marketplace, client, operator):
    return await marketplace.create_reported_job(client, operator)


@pytest.fixture
async def disputed_job(operator, reported_job):
    return get_json(await operator.dispute_no_show(reported_job))


async def load_statuses(client, job):
    """Return the order's state and the report's status."""
    order = await client.load_order(job)
    return order["state"], order["noShowReport"]["status"]


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (-SECOND, (409, "invalid_order_state")),
        (0 * SECOND, (200, None)),
        (2 * HOUR - SECOND, (200, None)),
        (2 * HOUR, (409, "deadline_passed")),
    ],
)
async def test_no_show_can_be_reported_for_2_hours_from_the_start(
    marketplace, client, operator, offset, expected
):
    job = await marketplace.create_job(client, operator)
    marketplace.clock.now = get_start(job) + offset

    assert get_error(await client.report_no_show(job)) == expected


async def test_operator_cannot_report(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)

    assert get_error(await operator.report_no_show(job)) == (403, "action_forbidden")


async def test_job_is_reported_once(client, disputed_job):
    assert get_error(await client.report_no_show(disputed_job)) == (409, "invalid_order_state")


@pytest.mark.usefixtures("disputed_job")
async def test_report_and_dispute_each_notify_the_other_party(marketplace, client, operator):
    assert await marketplace.count_pushes(operator, "no_show_reported") == 1
    assert await marketplace.count_pushes(client, "no_show_disputed") == 1


async def test_undisputed_report_records_the_strike_and_cancels_after_24_hours(
    marketplace, client, operator, reported_job
):
    await marketplace.advance_by(24 * HOUR - SECOND)
    assert await marketplace.get_strike_kinds(operator) == []

    await marketplace.advance_by(SECOND)

    assert await marketplace.get_strike_kinds(operator) == ["no_show"]
    assert await load_statuses(client, reported_job) == ("cancelled", "upheld")


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [(24 * HOUR - SECOND, (200, None)), (24 * HOUR, (409, "deadline_passed"))],
)
async def test_report_can_be_disputed_for_24_hours_without_the_worker(
    marketplace, operator, reported_job, elapsed, expected
):
    marketplace.clock.now += elapsed

    assert get_error(await operator.dispute_no_show(reported_job)) == expected


async def test_client_cannot_dispute(client, reported_job):
    assert get_error(await client.dispute_no_show(reported_job)) == (403, "action_forbidden")


async def test_operator_cannot_cancel_while_the_report_is_pending(operator, reported_job):
    assert get_error(await operator.cancel_order(reported_job)) == (409, "no_show_pending")


async def test_clients_cancel_is_strike_free_and_leaves_the_report_pending(
    marketplace, client, operator, reported_job
):
    await client.cancel_order(reported_job)
    assert await load_statuses(client, reported_job) == ("cancelled", "pending")

    await marketplace.advance_by(24 * HOUR)

    assert await marketplace.get_strike_kinds(client) == []
    assert await marketplace.get_strike_kinds(operator) == ["no_show"]


async def test_pending_report_lets_the_client_cancel_after_the_first_work_day(
    marketplace, client, reported_job
):
    marketplace.clock.now += 10 * HOUR

    assert get_error(await client.cancel_order(reported_job)) == (200, None)


async def test_completion_withdraws_the_report(marketplace, client, operator, reported_job):
    await client.complete_order(reported_job)

    await marketplace.advance_by(2 * DAY)

    assert await load_statuses(client, reported_job) == ("completed", "withdrawn")
    assert await marketplace.get_strike_kinds(operator) == []


async def test_disputed_report_records_no_strike_and_does_not_hold_up_completion(
    marketplace, client, operator, disputed_job
):
    await marketplace.advance_by(33 * HOUR)

    assert await client.load_state(disputed_job) == "completed"
    assert await marketplace.get_strike_kinds(operator) == []


async def test_disputed_report_lets_the_client_cancel_strike_free(
    marketplace, client, disputed_job
):
    get_json(await client.cancel_order(disputed_job))

    assert await marketplace.get_strike_kinds(client) == []


async def test_disputed_report_does_not_allow_a_cancel_after_the_first_work_day(
    marketplace, client, disputed_job
):
    marketplace.clock.now += 9 * HOUR

    assert get_error(await client.cancel_order(disputed_job)) == (409, "work_day_ended")


async def test_upheld_dispute_acts_as_an_undisputed_report(
    marketplace, client, operator, disputed_job
):
    await decide_dispute(marketplace, disputed_job, "upheld")

    await marketplace.advance_by(MINUTE)

    assert await load_statuses(client, disputed_job) == ("cancelled", "upheld")
    assert await marketplace.get_strike_kinds(operator) == ["no_show"]
    assert await marketplace.count_pushes(operator, "no_show_upheld") == 1


async def test_dismissed_dispute_leaves_the_job_in_progress_without_strikes(
    marketplace, client, disputed_job
):
    await decide_dispute(marketplace, disputed_job, "dismissed")

    await marketplace.advance_by(MINUTE)

    assert await load_statuses(client, disputed_job) == ("in_progress", "dismissed")
    assert await marketplace.count_rows("strikes") == 0
    assert await marketplace.count_pushes(client, "no_show_dismissed") == 1


async def test_dismissal_gives_a_client_who_cancelled_the_cancel_strike(
    marketplace, client, disputed_job
):
    await client.cancel_order(disputed_job)
    await decide_dispute(marketplace, disputed_job, "dismissed")

    await marketplace.advance_by(MINUTE)

    assert await marketplace.get_strike_kinds(client) == ["cancel"]


async def test_dismissal_spares_a_client_who_cancelled_after_blocking(
    marketplace, client, operator, disputed_job
):
    await client.block_user(operator)
    await client.cancel_order(disputed_job)
    await decide_dispute(marketplace, disputed_job, "dismissed")

    await marketplace.advance_by(MINUTE)

    assert await marketplace.get_strike_kinds(client) == []


async def test_report_cannot_be_upheld_after_completion(
    marketplace, client, operator, disputed_job
):
    await client.complete_order(disputed_job)

    changed_rows = await decide_dispute(marketplace, disputed_job, "upheld")
    await marketplace.advance_by(MINUTE)

    assert (changed_rows, await marketplace.get_strike_kinds(operator)) == ([], [])


async def test_order_list_shows_the_reports_status(marketplace, client, operator):
    await marketplace.create_reported_job(client, operator)

    [item] = await client.load_items("/me/orders")

    assert item["noShowStatus"] == "pending"
