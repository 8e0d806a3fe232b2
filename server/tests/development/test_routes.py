"""The routes that only the development entry point has."""

import re

import httpx2
import pytest

from hansap_dev.__main__ import create_development_app
from tests.support.actor import Actor
from tests.support.databases import build_settings
from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_json
from tests.support.times import DAY, parse_instant


@pytest.fixture(scope="module")
def development_app(database_url):
    return create_development_app(build_settings(database_url))


@pytest.fixture
async def development_client(marketplace, development_app):
    transport = httpx2.ASGITransport(development_app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://hansap") as http_client:
        yield http_client
    await development_app.state.runtime.engine.dispose()


async def sign_in_without_code(http_client, email="kim@example.com"):
    result = get_json(await http_client.post("/dev/sessions", json={"email": email}))
    return Actor(http_client, result["user"]["id"], result["token"])


async def advance_clock(http_client, duration):
    body = {"advanceSeconds": duration.total_seconds()}
    return parse_instant(get_json(await http_client.post("/dev/clock", json=body))["now"])


async def test_session_route_signs_in_to_one_account_per_address(development_client):
    first = await sign_in_without_code(development_client, "kim@example.com")

    second = await sign_in_without_code(development_client, " KIM@example.com")

    assert (await second.load_json("/me"))["id"] == first.id


async def test_login_list_offers_both_roles(development_client):
    logins = get_json(await development_client.get("/dev/logins"))["items"]

    assert {login["role"] for login in logins} == {"client", "operator"}


@pytest.mark.parametrize(
    ("channel", "destination"), [("email", "Lee@example.com"), ("sms", "010-1234-5678")]
)
async def test_message_route_shows_the_code_that_signs_in(development_client, channel, destination):
    body = {"channel": channel, "destination": destination}
    challenge = get_json(await development_client.post("/auth/codes", json=body))

    response = await development_client.get("/dev/messages", params={"destination": destination})

    [message] = get_json(response)["items"]
    body = challenge | {"code": re.search(r"\d{6}", message["text"])[0]}
    assert (await development_client.post("/auth/sessions", json=body)).status_code == 200


async def test_clock_route_runs_the_due_jobs_and_delivers_their_pushes(
    marketplace, development_client
):
    client = await sign_in_without_code(development_client)
    await client.put("/device-tokens", {"token": "device", "platform": "ios"})
    marketplace.clock.now = await advance_clock(development_client, 0 * DAY)
    order = await marketplace.post_order(client, workDate=marketplace.get_date(2))

    await advance_clock(development_client, 3 * DAY)

    [push] = await client.load_items("/dev/pushes", token="device")
    assert (push["data"]["kind"], push["data"]["orderId"]) == ("order_expired", order["id"])


async def test_clock_does_not_go_back(development_client):
    response = await development_client.post("/dev/clock", json={"advanceSeconds": -1})

    assert response.status_code == 422


async def test_sandbox_purchase_gives_a_receipt_that_verifies(development_client):
    operator = await sign_in_without_code(development_client)
    await operator.put("/me/operator-profile", {"yardAddress": SITE_ADDRESS, "yearsExperience": 1})

    receipt = get_json(await operator.post("/dev/receipts", {"tier": "lite"}))["receipt"]

    assert get_json(await operator.submit_receipt(receipt))["tier"] == "lite"


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
async def test_only_the_local_browser_preview_may_call_the_api(
    development_client, origin, is_allowed
):
    response = await development_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
