import pytest
from pydantic import SecretStr

from hansap.auth.tokens import decode_token, encode_token
from tests.support.responses import get_error, get_json
from tests.support.sign_in import sign_in
from tests.support.times import DAY, MINUTE, SECOND


@pytest.mark.parametrize(
    ("age", "expected"), [(90 * DAY - SECOND, (200, None)), (90 * DAY, (401, "unauthenticated"))]
)
async def test_session_lasts_90_days(marketplace, age, expected):
    user = await sign_in(marketplace)
    marketplace.clock.now += age

    assert get_error(await user.get("/me")) == expected


async def test_token_signed_with_another_secret_is_refused(marketplace, client):
    settings = marketplace.runtime.settings
    other_settings = settings.model_copy(update={"session_secret": SecretStr("x" * 32)})
    client.token = encode_token(other_settings, decode_token(settings, client.token))

    assert get_error(await client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_revokes_only_the_current_session(marketplace):
    phone, tablet = await sign_in(marketplace), await sign_in(marketplace)

    await phone.sign_out()

    assert get_error(await phone.get("/me")) == (401, "unauthenticated")
    assert (await tablet.get("/me")).status_code == 200


async def test_sign_out_removes_the_device_token(marketplace, client, operator):
    await operator.sign_out()

    await marketplace.post_order(client)

    assert await marketplace.get_pushes(operator) == []


async def test_device_token_belongs_to_the_last_account_that_registered_it(
    marketplace, client, operator
):
    next_user = await marketplace.create_client()
    body = {"token": operator.device_token, "platform": "android"}

    await next_user.put("/device-tokens", body)

    await marketplace.post_order(client)
    assert await marketplace.get_pushes(operator) == []


async def test_new_device_token_replaces_the_previous_one_of_the_session(
    marketplace, client, operator
):
    await operator.put("/device-tokens", {"token": "refreshed-token", "platform": "ios"})

    await marketplace.post_order(client)

    assert await marketplace.get_pushes(operator) == []
    assert [push.token for push in marketplace.fakes.push_sender.pushes] == ["refreshed-token"]


async def test_writes_are_limited_per_account_and_minute(marketplace, client, operator):
    marketplace.runtime.settings.writes_per_minute = 1
    get_json(await client.update_account(locale="en"))

    assert get_error(await client.update_account(locale="ko")) == (429, "rate_limited")
    assert (await operator.update_account(locale="en")).status_code == 200
    marketplace.clock.now += MINUTE
    assert (await client.update_account(locale="ko")).status_code == 200
