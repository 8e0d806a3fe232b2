import pytest

from tests.support.responses import get_error, get_ids, get_invalid_fields, get_json, select_fields
from tests.support.times import HOUR, MINUTE, get_start, parse_instant, parse_korean_time


async def post_with_key(marketplace, poster, key, **overrides):
    body = marketplace.build_order_input(**overrides)
    return await poster.post("/orders", body, headers={"Idempotency-Key": key})


@pytest.mark.parametrize(
    ("order_type", "expected_state"),
    [("general", "open"), ("urgent", "bidding"), ("monthly", "bidding")],
)
async def test_initial_state_follows_the_type(marketplace, client, order_type, expected_state):
    assert (await marketplace.post_order(client, order_type))["state"] == expected_state


@pytest.mark.parametrize(
    ("order_type", "window"), [("urgent", 60 * MINUTE), ("monthly", 72 * HOUR)]
)
async def test_bidding_window_follows_the_type(marketplace, client, order_type, window):
    order = await marketplace.post_order(client, order_type)

    assert parse_instant(order["biddingEndsAt"]) == marketplace.clock.now + window


async def test_bidding_ends_at_the_start_when_that_comes_first(marketplace, client):
    order = await marketplace.post_order(client, "monthly", workDate=marketplace.get_date(1))

    assert parse_instant(order["biddingEndsAt"]) == get_start(order)


async def test_work_ends_9_hours_after_the_start_time_on_the_last_day(marketplace, client):
    order = await marketplace.post_order(client, "monthly", endDate="2027-04-30", startTime="20:00")

    assert parse_instant(order["workEndsAt"]) == parse_korean_time("2027-05-01 05:00")


async def test_machine_details_and_payment_term_reach_the_operator(marketplace, client, operator):
    fields = {
        "undercarriage": "tracked",
        "attachments": ["grapple", "narrow_bucket"],
        "paymentTerm": "month_end",
    }

    order = await marketplace.post_order(client, **fields)

    assert select_fields(await operator.load_order(order), fields) == fields


@pytest.mark.parametrize(
    ("price_krw", "expected_status"),
    [(99_999, 422), (100_000, 201), (3_000_000, 201), (3_000_001, 422)],
)
async def test_general_price_range(marketplace, client, price_krw, expected_status):
    assert (
        await marketplace.submit_order(client, priceKrw=price_krw)
    ).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(1_000, 201), (1_001, 422)])
async def test_description_has_at_most_1000_characters(
    marketplace, client, length, expected_status
):
    response = await marketplace.submit_order(client, description="가" * length)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("order_type", "field_name", "value", "expected_rule"),
    [
        ("general", "priceKrw", None, "missing"),
        ("urgent", "priceKrw", 400_000, "not_allowed"),
        ("monthly", "priceKrw", 400_000, "not_allowed"),
        ("monthly", "endDate", None, "missing"),
        ("general", "endDate", "2027-06-01", "not_allowed"),
        ("general", "startTime", "24:00", "string_pattern_mismatch"),
        ("general", "bucketClass", "0.2", "enum"),
        ("general", "siteAddress", "중앙로 10", "address_not_found"),
    ],
)
async def test_refusal_names_the_field_and_its_rule(
    marketplace, client, order_type, field_name, value, expected_rule
):
    response = await marketplace.submit_order(client, order_type, **{field_name: value})

    assert get_invalid_fields(response) == {field_name: expected_rule}


async def test_retry_with_the_same_key_returns_the_first_order(marketplace, client, operator):
    first = get_json(await post_with_key(marketplace, client, "key-1"), 201)

    retry = get_json(await post_with_key(marketplace, client, "key-1"), 201)

    assert get_ids(await client.load_items("/me/orders")) == [first["id"]] == [retry["id"]]
    assert await marketplace.count_pushes(operator) == 1


async def test_retry_succeeds_after_the_input_has_become_invalid(marketplace, client):
    fields = {"order_type": "urgent", "startTime": "10:30"}
    first = get_json(await post_with_key(marketplace, client, "key-1", **fields), 201)
    marketplace.clock.now += MINUTE

    retry = get_json(await post_with_key(marketplace, client, "key-1", **fields), 201)

    assert retry["id"] == first["id"]


async def test_key_reused_with_another_body_is_refused(marketplace, client):
    await post_with_key(marketplace, client, "key-1")

    response = await post_with_key(marketplace, client, "key-1", priceKrw=500_000)

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_key_is_scoped_to_its_poster(marketplace, client, operator):
    await post_with_key(marketplace, client, "key-1")

    order = get_json(await post_with_key(marketplace, operator, "key-1"), 201)

    assert order["posterId"] == operator.id


async def test_posts_without_a_key_are_separate_orders(marketplace, client):
    assert (await marketplace.post_order(client))["id"] != (await marketplace.post_order(client))[
        "id"
    ]


async def test_posting_is_limited_per_hour(marketplace, client):
    marketplace.runtime.settings.orders_per_hour = 1
    await marketplace.post_order(client)

    assert get_error(await marketplace.submit_order(client)) == (429, "rate_limited")


async def test_order_records_the_role_that_posted_it(marketplace, client, operator):
    assert (await marketplace.post_order(client))["posterRole"] == "client"
    assert (await marketplace.post_order(operator))["posterRole"] == "operator"
