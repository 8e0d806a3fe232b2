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


async def test_code_has_six_digits(marketplace):
    assert len((await create_challenge(marketplace))["code"]) == 6


async def test_first_sign_in_creates_an_account_that_needs_setup(marketplace):
    result = get_json(
        await submit_code(marketplace, await create_challenge(marketplace, "kim@example.com"))
    )

    assert result["user"]["signInDestination"] == "kim@example.com"
    assert result["user"]["displayName"] is None


async def test_code_is_stored_as_a_hash(marketplace):
    await create_challenge(marketplace)

    [(stored_value,)] = await marketplace.execute_sql("SELECT code_hash FROM sign_in_challenges")

    assert re.fullmatch("[0-9a-f]{64}", stored_value)


async def test_stored_hash_depends_on_the_hash_secret(marketplace):
    challenge = await create_challenge(marketplace)

    marketplace.runtime.settings.hash_secret = SecretStr("x" * 32)

    assert get_error(await submit_code(marketplace, challenge)) == (401, "code_incorrect")


@pytest.mark.parametrize(
    ("delay", "expected"),
    [(10 * MINUTE - SECOND, (200, None)), (10 * MINUTE, (401, "code_expired"))],
)
async def test_code_expires_after_10_minutes(marketplace, delay, expected):
    challenge = await create_challenge(marketplace)
    marketplace.clock.now += delay

    assert get_error(await submit_code(marketplace, challenge)) == expected


async def test_code_works_once(marketplace):
    challenge = await create_challenge(marketplace)

    responses = await asyncio.gather(*(submit_code(marketplace, challenge) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), *[(401, "code_expired")] * 2]


@pytest.mark.parametrize(
    ("wrong_count", "expected"), [(4, (200, None)), (5, (401, "code_expired"))]
)
async def test_code_allows_five_attempts(marketplace, wrong_count, expected):
    challenge = await create_challenge(marketplace)
    for _ in range(wrong_count):
        await submit_code(marketplace, replace_code(challenge))

    assert get_error(await submit_code(marketplace, challenge)) == expected


async def test_concurrent_wrong_codes_share_the_five_attempts(marketplace):
    challenge = replace_code(await create_challenge(marketplace))

    responses = await asyncio.gather(*(submit_code(marketplace, challenge) for _ in range(12)))

    assert [get_error(response) for response in responses].count((401, "code_incorrect")) == 5


async def test_code_may_be_pasted_with_spaces(marketplace):
    challenge = await create_challenge(marketplace)

    response = await submit_code(marketplace, challenge | {"code": " ".join(challenge["code"])})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "destinations",
    [
        ("010-1234-5678", "01012345678", "+82 10 1234 5678"),
        ("kim@example.com", "KIM@Example.COM", "  kim@example.com "),
    ],
)
async def test_spellings_of_one_destination_are_one_account(marketplace, destinations):
    user_ids = {(await sign_in(marketplace, destination)).id for destination in destinations}

    assert len(user_ids) == 1


async def test_contact_number_in_a_profile_is_not_used_for_sign_in(marketplace, client):
    await client.update_account(phone="010-1234-5678")

    assert (await sign_in(marketplace, "010-1234-5678")).id != client.id


async def test_response_does_not_reveal_whether_an_account_exists(marketplace, client):
    known = get_json(await request_code(marketplace, client.email))
    unknown = get_json(await request_code(marketplace, "nobody@example.com"))

    assert known.keys() == unknown.keys() == {"challengeId"}


@pytest.mark.parametrize("destination", ["kim@", "02-123-4567", "+1 202 555 0143", "전화", ""])
async def test_invalid_destination_is_refused(marketplace, destination):
    response = await request_code(marketplace, destination)

    assert get_invalid_fields(response) == {"destination": "invalid_destination"}


async def test_code_is_sent_in_the_requested_language(marketplace):
    await request_code(marketplace, "kim@example.com", locale="en")

    assert marketplace.fakes.email_sender.messages[-1].subject == "Your Hansap code"


async def test_failed_delivery_is_reported(marketplace):
    marketplace.fakes.email_sender.is_available = False

    response = await request_code(marketplace, "kim@example.com")

    assert get_error(response) == (503, "code_delivery_failed")


async def test_sixth_code_to_one_destination_in_an_hour_is_refused(marketplace):
    for _ in range(5):
        get_json(await request_code(marketplace, "010-1234-5678"))

    response = await request_code(marketplace, "+821012345678")

    assert get_error(response) == (429, "rate_limited")
    assert len(marketplace.fakes.sms_sender.messages) == 5


@pytest.mark.parametrize(("delay", "expected_status"), [(HOUR - SECOND, 429), (HOUR, 200)])
async def test_destination_limit_ends_after_an_hour(marketplace, delay, expected_status):
    marketplace.runtime.settings.codes_per_destination_per_hour = 1
    await request_code(marketplace, "kim@example.com")
    marketplace.clock.now += delay

    assert (await request_code(marketplace, "kim@example.com")).status_code == expected_status


async def test_codes_are_limited_per_ip_address(marketplace):
    marketplace.runtime.settings.codes_per_ip_per_hour = 2

    responses = [await request_code(marketplace, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_limit_of_one_ip_address_does_not_affect_another(marketplace, shared_app):
    marketplace.runtime.settings.codes_per_ip_per_hour = 1
    await request_code(marketplace, "kim@example.com")
    transport = httpx2.ASGITransport(shared_app, client=("127.0.0.2", 1234))

    async with httpx2.AsyncClient(transport=transport, base_url="http://hansap") as other_client:
        body = {"channel": "email", "destination": "lee@example.com"}
        response = await other_client.post("/auth/codes", json=body)

    assert response.status_code == 200
