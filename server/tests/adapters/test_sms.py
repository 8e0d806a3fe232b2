import re

from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.sign_in import request_code, submit_code


async def load_channels(marketplace):
    return get_json(await marketplace.http_client.get("/auth/methods"))["channels"]


async def test_code_sent_through_the_gateway_signs_in(
    marketplace, service, use_production_adapters
):
    await use_production_adapters(sms_gateway_url=service.url, sms_gateway_token="sms-token")
    challenge = get_json(await request_code(marketplace, "010-1234-5678"))
    [payload] = service.payloads
    [code] = re.findall(r"\d{6}", payload["text"])

    response = await submit_code(marketplace, challenge | {"code": code})

    assert (payload["to"], service.authorizations) == ("+821012345678", ["Bearer sms-token"])
    assert response.status_code == 200


async def test_gateway_error_is_reported(marketplace, service, use_production_adapters):
    await use_production_adapters(sms_gateway_url=service.url)
    service.status = 500

    assert get_error(await request_code(marketplace, "010-1234-5678")) == (
        503,
        "code_delivery_failed",
    )


async def test_silent_gateway_times_out(marketplace, silent_port, use_production_adapters):
    url = f"http://127.0.0.1:{silent_port}/api"
    await use_production_adapters(sms_gateway_url=url, outbound_timeout_seconds=0.05)

    assert get_error(await request_code(marketplace, "010-1234-5678")) == (
        503,
        "code_delivery_failed",
    )


async def test_gateway_url_enables_phone_sign_in(marketplace, service, use_production_adapters):
    await use_production_adapters(sms_gateway_url=service.url)

    assert await load_channels(marketplace) == ["sms", "email"]


async def test_server_without_a_gateway_offers_email_only(marketplace, use_production_adapters):
    await use_production_adapters()

    assert await load_channels(marketplace) == ["email"]
    assert get_invalid_fields(await request_code(marketplace, "01012345678")) == {
        "channel": "unavailable"
    }
