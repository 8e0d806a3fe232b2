import pytest

from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.times import DAY, HOUR, get_start

RECORD_CONFIRMED = (409, "work_record_confirmed")
FORBIDDEN = (403, "action_forbidden")


@pytest.fixture
async def job(marketplace, client, operator):
    """A Monthly job on its first day, 15 March."""
    return await marketplace.create_started_job(client, operator, "monthly")


@pytest.fixture
async def record(operator, job):
    return get_json(await operator.save_work_record(job))


async def load_records(user, job):
    return await user.load_items(f"/orders/{job['id']}/work-records")


async def delete_record(user, job):
    return await user.delete(f"/orders/{job['id']}/work-records/{job['workDate']}")


async def test_both_parties_read_an_unconfirmed_entry(client, operator, job):
    await operator.save_work_record(job, hours=7.5, note="<b>암반</b> & 잔토")

    expected = {
        "workDate": "2027-03-15",
        "hours": 7.5,
        "note": "<b>암반</b> & 잔토",
        "confirmedAt": None,
    }
    assert await load_records(client, job) == await load_records(operator, job) == [expected]


@pytest.mark.usefixtures("record")
async def test_work_day_has_one_entry(marketplace, client, operator, job):
    marketplace.clock.now += DAY
    await operator.save_work_record(job, workDate="2027-03-16", hours=4)

    await operator.save_work_record(job, hours=10)

    assert [entry["hours"] for entry in await load_records(client, job)] == [10, 4]


@pytest.mark.parametrize("hours", [0, 7.25, 24.5])
async def test_hours_are_half_hours_up_to_24(operator, job, hours):
    assert get_invalid_fields(await operator.save_work_record(job, hours=hours)).keys() == {"hours"}


@pytest.mark.parametrize("work_date", ["2027-03-14", "2027-03-16"])
async def test_entry_is_for_a_work_day_that_has_come(operator, job, work_date):
    response = await operator.save_work_record(job, workDate=work_date)

    assert get_invalid_fields(response) == {"workDate": "out_of_range"}


async def test_day_after_an_early_completion_takes_no_entry(marketplace, client, operator, job):
    await client.complete_order(job)
    marketplace.clock.now += DAY

    response = await operator.save_work_record(job, workDate="2027-03-16")

    assert get_invalid_fields(response) == {"workDate": "out_of_range"}


async def test_job_that_has_not_started_takes_no_entry(marketplace, client, operator):
    response = await operator.save_work_record(await marketplace.create_job(client, operator))

    assert get_error(response) == (409, "invalid_order_state")


async def test_job_cancelled_before_its_start_takes_no_entry(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)
    marketplace.clock.now = get_start(job) - HOUR
    await client.cancel_order(job)
    marketplace.clock.now += 2 * HOUR

    assert get_error(await operator.save_work_record(job)) == (409, "invalid_order_state")


@pytest.mark.usefixtures("record")
async def test_unconfirmed_entry_can_be_deleted(operator, job):
    await delete_record(operator, job)

    assert await load_records(operator, job) == []


async def test_confirmation_freezes_the_entry(client, operator, job, record):
    confirmed = get_json(await client.confirm_work_record(job, record))

    assert get_error(await operator.save_work_record(job, hours=12)) == RECORD_CONFIRMED
    assert get_error(await delete_record(operator, job)) == RECORD_CONFIRMED
    assert await load_records(operator, job) == [confirmed]


async def test_entry_edited_since_the_client_read_it_is_not_confirmed(
    client, operator, job, record
):
    await operator.save_work_record(job, hours=12)

    assert get_error(await client.confirm_work_record(job, record)) == (409, "work_record_changed")


async def test_entry_and_confirmation_each_notify_the_other_party_once(
    marketplace, client, operator, job, record
):
    await operator.save_work_record(job)
    await client.confirm_work_record(job, record)
    await client.confirm_work_record(job, record)

    assert await marketplace.count_pushes(client, "work_record_entered") == 1
    assert await marketplace.count_pushes(operator, "work_record_confirmed") == 1


@pytest.mark.usefixtures("record")
async def test_client_cannot_enter_or_delete(client, job):
    assert get_error(await client.save_work_record(job)) == FORBIDDEN
    assert get_error(await delete_record(client, job)) == FORBIDDEN


async def test_operator_cannot_confirm(operator, job, record):
    assert get_error(await operator.confirm_work_record(job, record)) == FORBIDDEN


async def test_entries_survive_a_block_and_a_cancellation(
    marketplace, client, operator, job, record
):
    marketplace.clock.now += HOUR
    await client.block_user(operator)

    get_json(await client.cancel_order(job))

    assert await load_records(client, job) == await load_records(operator, job) == [record]
