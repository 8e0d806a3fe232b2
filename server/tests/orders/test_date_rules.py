"""The calendar rules of posting. Every test runs with the server in three time zones."""

import pytest

from tests.support.times import get_start, parse_korean_time

pytestmark = pytest.mark.usefixtures("time_zone")


async def collect_refusals(marketplace, now, order_type, field_name, values, **overrides):
    """Post at the Korean time `now`, and return each value's failed rule, or None if accepted."""
    marketplace.clock.now = parse_korean_time(now)
    client = await marketplace.create_client()
    refusals = {}
    for value in values:
        response = await marketplace.submit_order(
            client, order_type, **overrides, **{field_name: value}
        )
        assert response.status_code in (201, 422), response.text
        refusals[value] = response.json().get("fields", {}).get(field_name)
        assert (refusals[value] is None) == response.is_success, response.text
    return refusals


async def test_start_is_in_korean_time(marketplace, client):
    order = await marketplace.post_order(client, workDate="2027-03-09", startTime="07:00")

    assert get_start(order) == parse_korean_time("2027-03-09 07:00")


async def test_today_is_the_korean_date_just_after_midnight(marketplace):
    expected = {"2027-03-08": "too_early", "2027-03-09": None}

    refusals = await collect_refusals(
        marketplace, "2027-03-09 00:00", "general", "workDate", expected
    )

    assert refusals == expected


async def test_general_start_must_be_in_the_future(marketplace):
    expected = {"23:58": "too_early", "23:59": None}

    refusals = await collect_refusals(
        marketplace, "2027-03-08 23:58", "general", "startTime", expected, workDate="2027-03-08"
    )

    assert refusals == expected


async def test_work_date_is_at_most_one_year_ahead(marketplace):
    expected = {"2028-03-08": None, "2028-03-09": "too_late"}

    refusals = await collect_refusals(
        marketplace, "2027-03-08 00:00", "general", "workDate", expected
    )

    assert refusals == expected


async def test_urgent_work_date_is_today(marketplace):
    expected = {"2027-03-08": None, "2027-03-09": "not_today"}

    refusals = await collect_refusals(
        marketplace, "2027-03-08 06:00", "urgent", "workDate", expected
    )

    assert refusals == expected


async def test_urgent_start_is_at_least_90_minutes_ahead(marketplace):
    expected = {"10:29": "too_soon", "10:30": None}

    refusals = await collect_refusals(
        marketplace, "2027-03-08 09:00", "urgent", "startTime", expected
    )

    assert refusals == expected


@pytest.mark.parametrize(("now", "expected_rule"), [("22:29", None), ("22:30", "too_soon")])
async def test_no_urgent_order_is_possible_from_22_30(marketplace, now, expected_rule):
    refusals = await collect_refusals(
        marketplace, f"2027-03-08 {now}", "urgent", "startTime", ["23:59"]
    )

    assert refusals == {"23:59": expected_rule}


async def test_monthly_work_date_is_at_least_tomorrow(marketplace):
    expected = {"2027-03-08": "too_early", "2027-03-09": None}

    refusals = await collect_refusals(
        marketplace, "2027-03-08 00:00", "monthly", "workDate", expected
    )

    assert refusals == expected


@pytest.mark.parametrize(
    ("work_date", "expected"),
    [
        ("2027-03-15", {"2027-04-14": "too_early", "2027-04-15": None}),
        ("2027-01-31", {"2027-02-27": "too_early", "2027-02-28": None}),
        ("2028-01-31", {"2028-02-28": "too_early", "2028-02-29": None}),
        ("2027-03-15", {"2029-03-15": None, "2029-03-16": "too_late"}),
    ],
)
async def test_monthly_end_date_is_one_calendar_month_to_two_years_later(
    marketplace, work_date, expected
):
    now = f"{work_date[:4]}-01-30 23:59"

    refusals = await collect_refusals(
        marketplace, now, "monthly", "endDate", expected, workDate=work_date
    )

    assert refusals == expected
