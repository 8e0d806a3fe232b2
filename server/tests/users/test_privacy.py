"""What one user's responses say about another."""

import pytest

from tests.support.images import encode_image
from tests.support.marketplace import YARD_ADDRESS
from tests.support.responses import get_error, get_json
from tests.support.times import get_start

CLIENT_PHONE, OPERATOR_PHONE = "010-1111-2222", "010-3333-4444"
ACCESS_NOTE = "대문 비밀번호 7788"


@pytest.fixture(autouse=True)
async def contact_numbers(client, operator):
    await client.update_account(phone=CLIENT_PHONE)
    await operator.update_account(phone=OPERATOR_PHONE)


async def read_every_response(viewer, other_user, order):
    """Return the text of every response that can describe `other_user` or `order`."""
    order_paths = ("", "/bids", "/ratings", "/work-records", "/cancellation-preview")
    paths = (
        *(f"/orders/{order['id']}{suffix}" for suffix in order_paths),
        *(f"/users/{other_user.id}?role={role}" for role in ("client", "operator")),
        *("/orders/nearby", "/me/orders", "/me/jobs", "/me/bids", "/me/work-history"),
        *("/threads", "/blocks", "/notifications"),
    )
    return "\n".join([(await viewer.request("GET", path)).text for path in paths])


async def test_client_never_receives_the_yard_tier_licence_image_or_email(
    marketplace, client, operator
):
    await operator.submit_receipt(marketplace.issue_receipt("vip"))
    await operator.upload_licence(encode_image())
    [(image_key,)] = await marketplace.execute_sql("SELECT key FROM licence_images")
    yard_lat = (await operator.load_json("/me"))["operatorProfile"]["yardLat"]
    job = await marketplace.create_job(client, operator, "urgent")
    marketplace.clock.now = get_start(job)
    await client.complete_order(job)
    await client.block_user(operator)

    text = await read_every_response(client, operator, job)

    private_values = (YARD_ADDRESS, str(yard_lat), str(image_key), operator.email)
    private_names = ('"yardAddress"', "yardLat", "yardLng", "tier", "vip", "licenceImage")
    assert "이기사" in text
    assert [value for value in (*private_values, *private_names) if value in text] == []


async def test_operator_never_receives_the_clients_email(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    text = await read_every_response(operator, client, job)

    assert "김소장" in text
    assert client.email not in text


async def test_phone_numbers_are_hidden_before_the_match(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    assert "3333-4444" not in await read_every_response(client, operator, order)
    assert "1111-2222" not in await read_every_response(operator, client, order)


async def test_matched_parties_see_each_others_phone_number(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    assert (await client.load_order(job))["counterpartPhone"] == OPERATOR_PHONE
    assert (await operator.load_order(job))["counterpartPhone"] == CLIENT_PHONE


async def test_block_hides_the_phone_number_from_both_parties(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    await client.block_user(operator)

    assert (await client.load_order(job))["counterpartPhone"] is None
    assert (await operator.load_order(job))["counterpartPhone"] is None


async def test_access_note_is_hidden_from_a_bidder(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent", accessNote=ACCESS_NOTE)
    await marketplace.place_bid(operator, order)

    assert ACCESS_NOTE not in await read_every_response(operator, client, order)


async def test_access_note_is_shown_to_the_assigned_operator(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, accessNote=ACCESS_NOTE)

    assert (await operator.load_order(job))["accessNote"] == ACCESS_NOTE


async def test_losing_bidder_learns_nothing_about_the_winner_or_the_job(
    marketplace, client, operator
):
    loser = await marketplace.create_operator()
    order = await marketplace.post_order(client, "urgent", accessNote=ACCESS_NOTE)
    await marketplace.place_bid(loser, order, 900_000)
    job = get_json(await client.choose_bid(await marketplace.place_bid(operator, order, 777_000)))

    text = await read_every_response(loser, client, order)

    private_values = (operator.id, "777000", "777,000", job["threadId"], ACCESS_NOTE, CLIENT_PHONE)
    assert [value for value in private_values if value in text] == []


async def test_late_operator_is_told_already_taken_without_details(marketplace, client, operator):
    late_operator = await marketplace.create_operator()
    job = await marketplace.create_job(client, operator)

    response = await late_operator.get_order(job)

    assert get_error(response) == (404, "order_already_taken")
    assert response.json().keys() == {"code", "message"}


async def test_operator_out_of_range_is_not_told_that_the_order_exists(
    marketplace, client, operator
):
    far_operator = await marketplace.create_operator(distance_km=35)
    job = await marketplace.create_job(client, operator)

    assert get_error(await far_operator.get_order(job)) == (404, "order_not_found")


async def test_cancelled_order_is_readable_only_by_its_poster_and_bidders(
    marketplace, client, operator
):
    other_operator = await marketplace.create_operator()
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await client.cancel_order(order)

    assert await client.load_state(order) == await operator.load_state(order) == "cancelled"
    assert get_error(await other_operator.get_order(order)) == (404, "order_not_found")


async def test_open_order_is_hidden_from_another_client(marketplace, client):
    other_client = await marketplace.create_client()

    response = await other_client.get_order(await marketplace.post_order(client))

    assert get_error(response) == (404, "order_not_found")
