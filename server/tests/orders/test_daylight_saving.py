"""Deadlines are fixed durations, even when the database session's zone changes its offset."""

import pytest

from tests.support.responses import get_error
from tests.support.times import DAY, HOUR, SECOND, get_start

pytestmark = pytest.mark.usefixtures("time_zone")

# Los Angeles skips an hour on 14 March 2027 at 19:00 Korean time.
BEFORE_OFFSET_CHANGE = {"workDate": "2027-03-14", "startTime": "18:00"}


async def test_rating_window_is_14_full_days(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator, **BEFORE_OFFSET_CHANGE)
    marketplace.clock.now += 14 * DAY - SECOND

    assert get_error(await client.rate_order(job)) == (200, None)


async def test_first_work_day_is_9_full_hours(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, **BEFORE_OFFSET_CHANGE)
    marketplace.clock.now = get_start(job) + 9 * HOUR - SECOND

    assert get_error(await client.cancel_order(job)) == (200, None)
