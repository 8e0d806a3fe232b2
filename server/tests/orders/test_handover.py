import pytest

from tests.support.admin_manual import decide_dispute
from tests.support.responses import get_error, get_invalid_fields, get_json, select_fields
from tests.support.times import DAY, HOUR, get_start

HANDOVER_UNAVAILABLE = (409, "handover_unavailable")
ORDER_NOT_FOUND = (404, "order_not_found")


@pytest.fixture
async def client(marketplace):
    """Also an operator in range, so that only the handover rules keep them from taking it."""
    client = await marketplace.create_operator("김소장")
    await client.update_account(activeRole="client")
    return client


@pytest.fixture
async def colleague(marketplace):
    return await marketplace.create_operator("박동료")


@pytest.fixture
async def job(marketplace, client, operator):
    return await marketplace.create_job(client, operator, accessNote="파란 대문")


@pytest.fixture
async def handover(operator, job):
    return get_json(await operator.hand_over_job(job, priceKrw=333_000), 201)


@pytest.fixture
async def taken_handover(colleague, handover):
    return get_json(await colleague.accept_order(handover))


async def test_handover_has_the_dates_time_and_site_of_the_job(job, handover):
    names = ("workDate", "startTime", "siteAddress", "siteLat", "bucketClass", "accessNote")

    assert select_fields(handover, names) == select_fields(job, names)
    assert (handover["originalOrderId"], handover["priceKrw"]) == (job["id"], 333_000)


async def test_handover_of_a_general_job_needs_a_price(operator, job):
    response = await operator.hand_over_job(job, priceKrw=None)

    assert get_invalid_fields(response) == {"priceKrw": "missing"}


async def test_handover_of_a_monthly_job_takes_bids(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, "monthly")

    handover = get_json(await operator.hand_over_job(job, priceKrw=None), 201)

    assert (handover["state"], handover["endDate"]) == ("bidding", job["endDate"])


async def test_client_cannot_hand_over(client, job):
    assert get_error(await client.hand_over_job(job)) == (403, "action_forbidden")


async def test_job_in_progress_cannot_be_handed_over(marketplace, operator, job):
    marketplace.clock.now = get_start(job)

    assert get_error(await operator.hand_over_job(job)) == (409, "invalid_order_state")


async def test_job_has_one_handover_at_a_time(operator, job, handover):
    assert get_error(await operator.hand_over_job(job)) == HANDOVER_UNAVAILABLE
    await operator.cancel_order(handover)
    assert (await operator.hand_over_job(job)).status_code == 201


async def test_handover_cannot_be_handed_on(colleague, taken_handover):
    assert get_error(await colleague.hand_over_job(taken_handover)) == HANDOVER_UNAVAILABLE


async def test_original_client_is_not_offered_the_handover(marketplace, client, handover):
    assert await client.load_items("/orders/nearby") == []
    assert await marketplace.count_pushes(client, "new_order") == 0
    assert get_error(await client.accept_order(handover)) == ORDER_NOT_FOUND


@pytest.mark.parametrize("is_client_the_blocker", [True, False])
async def test_user_in_a_block_with_the_client_is_not_offered_the_handover(
    marketplace, client, colleague, handover, is_client_the_blocker
):
    blocker, blocked = (client, colleague) if is_client_the_blocker else (colleague, client)

    await blocker.block_user(blocked)

    assert await colleague.load_items("/orders/nearby") == []
    assert await marketplace.get_pushes(colleague) == []
    assert get_error(await colleague.accept_order(handover)) == ORDER_NOT_FOUND


async def test_block_by_the_client_withdraws_a_bid_on_the_handover(
    marketplace, client, operator, colleague
):
    job = await marketplace.create_job(client, operator, "monthly")
    handover = get_json(await operator.hand_over_job(job, priceKrw=None), 201)
    bid = await marketplace.place_bid(colleague, handover)

    await client.block_user(colleague)

    assert get_error(await operator.choose_bid(bid)) == (409, "bid_changed")


async def test_client_is_not_told_of_a_handover_that_nobody_has_taken(client, job, handover):
    assert (await client.load_order(job))["handover"] is None


async def test_client_is_told_who_is_coming(marketplace, client, colleague, job, taken_handover):
    [push] = await marketplace.get_pushes(client, "handover_taken")

    assert ("박동료" in push.body, push.data["orderId"]) == (True, job["id"])
    assert (await client.load_order(job))["handover"]["colleague"]["id"] == colleague.id


async def test_client_never_sees_the_handover_price(marketplace, client, job, taken_handover):
    pushes = await marketplace.get_pushes(client)
    paths = (f"/orders/{job['id']}", "/me/orders", "/notifications", "/threads")

    text = str([pushes, [await client.load_json(path) for path in paths]])

    assert [value for value in ("333000", "333,000", taken_handover["id"]) if value in text] == []
    assert get_error(await client.get_order(taken_handover)) == ORDER_NOT_FOUND


async def test_colleague_cannot_read_the_original_order(colleague, job, taken_handover):
    assert (await colleague.get_order(job)).status_code == 404


async def test_first_operator_stays_responsible_to_the_client(
    marketplace, client, operator, colleague, job, taken_handover
):
    await marketplace.advance_to(get_start(job))
    await client.report_no_show(job)

    await marketplace.advance_by(24 * HOUR)

    assert await marketplace.get_strike_kinds(operator) == ["no_show"]
    assert await marketplace.get_strike_kinds(colleague) == []


async def test_completing_the_job_completes_the_handover(
    marketplace, client, colleague, job, taken_handover
):
    marketplace.clock.now = get_start(job)

    await client.complete_order(job)

    assert await colleague.load_state(taken_handover) == "completed"


async def test_completing_the_job_expires_an_untaken_handover(marketplace, client, job, handover):
    marketplace.clock.now = get_start(job)

    await client.complete_order(job)

    rows = await marketplace.execute_sql(
        "SELECT state FROM orders WHERE id = :id", id=handover["id"]
    )
    assert rows == [("expired",)]


@pytest.mark.usefixtures("taken_handover")
async def test_job_days_go_to_the_colleague(marketplace, client, operator, colleague):
    await marketplace.advance_by(3 * DAY)

    histories = [await user.load_json("/me/work-history") for user in (client, operator, colleague)]

    assert [history["totalJobDays"] for history in histories] == [1, 0, 1]


async def test_first_operator_keeps_the_job_when_the_handover_expires(
    marketplace, client, operator, job, handover
):
    await marketplace.advance_to(get_start(job))

    assert await operator.load_state(handover) == "expired"
    assert await operator.load_state(job) == "in_progress"
    assert await marketplace.count_pushes(operator, "handover_ended") == 1
    assert await marketplace.count_pushes(client, "colleague_withdrawn") == 0


async def test_colleagues_cancel_is_announced_to_the_first_operator_and_the_client(
    marketplace, client, operator, colleague, job, taken_handover
):
    await colleague.cancel_order(taken_handover)

    assert await marketplace.count_pushes(operator, "handover_ended") == 1
    assert await marketplace.count_pushes(client, "colleague_withdrawn") == 1
    original = await client.load_order(job)
    assert (original["state"], original["handover"]) == ("assigned", None)


async def test_job_days_return_to_the_first_operator_when_the_colleague_cancels(
    marketplace, operator, colleague, taken_handover
):
    await colleague.cancel_order(taken_handover)

    await marketplace.advance_by(3 * DAY)

    assert (await operator.load_json("/me/work-history"))["totalJobDays"] == 1


async def test_cancelling_the_job_cancels_the_handover(
    marketplace, client, colleague, job, taken_handover
):
    await client.cancel_order(job)

    assert await colleague.load_state(taken_handover) == "cancelled"
    assert await marketplace.count_pushes(colleague, "order_cancelled") == 1


@pytest.mark.usefixtures("taken_handover")
async def test_cascade_adds_no_strike(marketplace, operator, job):
    await operator.cancel_order(job)

    assert await marketplace.get_strike_kinds(operator) == ["cancel"]
    assert await marketplace.count_rows("strikes") == 1


async def test_upheld_no_show_of_the_colleague_leaves_the_job_with_the_first_operator(
    marketplace, operator, colleague, job, taken_handover
):
    await marketplace.advance_to(get_start(job))
    await operator.report_no_show(taken_handover)
    await colleague.dispute_no_show(taken_handover)

    await decide_dispute(marketplace, taken_handover, "upheld")
    await marketplace.advance_by(HOUR)

    assert await marketplace.get_strike_kinds(colleague) == ["no_show"]
    assert await operator.load_state(job) == "in_progress"


async def test_job_is_listed_as_handed_over_once_a_colleague_takes_it(client, colleague, handover):
    [job_before] = await client.load_items("/me/orders")

    await colleague.accept_order(handover)

    [job_after] = await client.load_items("/me/orders")
    assert (job_before["isHandedOver"], job_after["isHandedOver"]) == (False, True)


async def test_handover_is_listed_as_linked(operator, handover):
    [item] = await operator.load_items("/me/orders")

    assert (item["id"], item["isLinkedHandover"]) == (handover["id"], True)


@pytest.mark.usefixtures("taken_handover")
async def test_handed_over_job_causes_no_overlap_warning(marketplace, client, operator):
    order = await marketplace.post_order(client)

    assert "overlapping_job" not in (await operator.load_order(order))["warnings"]


@pytest.mark.usefixtures("taken_handover")
async def test_each_party_of_a_handover_gets_one_work_reminder(
    marketplace, client, operator, colleague, job
):
    await marketplace.advance_to(get_start(job) - HOUR)

    parties = (client, operator, colleague)
    assert [await marketplace.count_pushes(party, "work_reminder") for party in parties] == [
        1,
        1,
        1,
    ]


async def test_client_is_told_when_a_handover_ends_before_the_last_day(
    marketplace, client, operator, colleague
):
    job = await marketplace.create_job(client, operator, "monthly")
    handover = get_json(await operator.hand_over_job(job, priceKrw=None), 201)
    await operator.choose_bid(await marketplace.place_bid(colleague, handover))
    await marketplace.advance_to(get_start(job) + DAY)

    await operator.complete_order(handover)

    assert await marketplace.count_pushes(client, "colleague_withdrawn") == 1
    assert (await client.load_order(job))["handover"] is None


async def test_handover_completed_on_the_last_day_stays_with_the_colleague(
    marketplace, client, operator, job, taken_handover
):
    await marketplace.advance_to(get_start(job))

    await operator.complete_order(taken_handover)

    assert await marketplace.count_pushes(client, "colleague_withdrawn") == 0
    assert (await client.load_order(job))["isHandedOver"] is True
