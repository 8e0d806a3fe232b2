import asyncio
import re

import httpx2
import pytest
from pydantic import SecretStr

from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.sign_in import create_challenge, request_code, sign_in, submit_code
from tests.support.times import HOUR, MINUTE, SECOND


def replace_code(challenge):
    wrong_code = "000001" if challenge["code"] == "000000" else "000000"
    return challenge | {"code": wrong_code}


async def test_code_has_six_digits(market):
    assert len((await create_challenge(market))["code"]) == 6


async def test_first_sign_in_creates_an_account_that_needs_setup(market):
    result = get_json(await submit_code(market, await create_challenge(market, "kim@example.com")))

    assert result["user"]["signInDestination"] == "kim@example.com"
    assert result["user"]["displayName"] is None


async def test_code_is_stored_as_a_hash(market):
    await create_challenge(market)

    [(stored_value,)] = await market.execute_sql("SELECT code_hash FROM sign_in_challenges")

    assert re.fullmatch("[0-9a-f]{64}", stored_value)


async def test_stored_hash_depends_on_the_hash_secret(market):
    challenge = await create_challenge(market)

    market.runtime.settings.hash_secret = SecretStr("x" * 32)

    assert get_error(await submit_code(market, challenge)) == (401, "code_incorrect")


@pytest.mark.parametrize(
    ("delay", "expected"),
    [(10 * MINUTE - SECOND, (200, None)), (10 * MINUTE, (401, "code_expired"))],
)
async def test_code_expires_after_10_minutes(market, delay, expected):
    challenge = await create_challenge(market)
    market.clock.now += delay

    assert get_error(await submit_code(market, challenge)) == expected


async def test_code_works_once(market):
    challenge = await create_challenge(market)

    responses = await asyncio.gather(*(submit_code(market, challenge) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), *[(401, "code_expired")] * 2]


@pytest.mark.parametrize(
    ("wrong_count", "expected"), [(4, (200, None)), (5, (401, "code_expired"))]
)
async def test_code_allows_five_attempts(market, wrong_count, expected):
    challenge = await create_challenge(market)
    for _ in range(wrong_count):
        await submit_code(market, replace_code(challenge))

    assert get_error(await submit_code(market, challenge)) == expected


async def test_concurrent_wrong_codes_share_the_five_attempts(market):
    challenge = replace_code(await create_challenge(market))

    responses = await asyncio.gather(*(submit_code(market, challenge) for _ in range(12)))

    assert [get_error(response) for response in responses].count((401, "code_incorrect")) == 5


async def test_code_may_be_pasted_with_spaces(market):
    challenge = await create_challenge(market)

    response = await submit_code(market, challenge | {"code": " ".join(challenge["code"])})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "destinations",
    [
        ("010-1234-5678", "01012345678", "+82 10 1234 5678"),
        ("kim@example.com", "KIM@Example.COM", "  kim@example.com "),
    ],
)
async def test_spellings_of_one_destination_are_one_account(market, destinations):
    user_ids = {(await sign_in(market, destination)).id for destination in destinations}

    assert len(user_ids) == 1


async def test_contact_number_in_a_profile_is_not_used_for_sign_in(market, client):
    await client.update_account(phone="010-1234-5678")

    assert (await sign_in(market, "010-1234-5678")).id != client.id


async def test_response_does_not_reveal_whether_an_account_exists(market, client):
    known = get_json(await request_code(market, client.email))
    unknown = get_json(await request_code(market, "nobody@example.com"))

    assert known.keys() == unknown.keys() == {"challengeId"}


@pytest.mark.parametrize("destination", ["kim@", "02-123-4567", "+1 202 555 0143", "전화", ""])
async def test_invalid_destination_is_refused(market, destination):
    response = await request_code(market, destination)

    assert get_invalid_fields(response) == {"destination": "invalid_destination"}


async def test_code_is_sent_in_the_requested_language(market):
    await request_code(market, "kim@example.com", locale="en")

    assert market.fakes.email_sender.messages[-1].subject == "Your Hansap code"


async def test_failed_delivery_is_reported(market):
    market.fakes.email_sender.is_available = False

    response = await request_code(market, "kim@example.com")

    assert get_error(response) == (503, "code_delivery_failed")


async def test_sixth_code_to_one_destination_in_an_hour_is_refused(market):
    for _ in range(5):
        get_json(await request_code(market, "010-1234-5678"))

    response = await request_code(market, "+821012345678")

    assert get_error(response) == (429, "rate_limited")
    assert len(market.fakes.sms_sender.messages) == 5


@pytest.mark.parametrize(("delay", "expected_status"), [(HOUR - SECOND, 429), (HOUR, 200)])
async def test_destination_limit_ends_after_an_hour(market, delay, expected_status):
    market.runtime.settings.codes_per_destination_per_hour = 1
    await request_code(market, "kim@example.com")
    market.clock.now += delay

    assert (await request_code(market, "kim@example.com")).status_code == expected_status


async def test_codes_are_limited_per_ip_address(market):
    market.runtime.settings.codes_per_ip_per_hour = 2

    responses = [await request_code(market, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_limit_of_one_ip_address_does_not_affect_another(market, shared_app):
    market.runtime.settings.codes_per_ip_per_hour = 1
    await request_code(market, "kim@example.com")
    transport = httpx2.ASGITransport(shared_app, client=("127.0.0.2", 1234))

    async with httpx2.AsyncClient(transport=transport, base_url="http://hansap") as other_client:
        body = {"channel": "email", "destination": "lee@example.com"}
        response = await other_client.post("/auth/codes", json=body)

    assert response.status_code == 200
