"""What every route has in common."""

import base64
import json
from uuid import uuid4

import pytest

from scripts.export_api import OPENAPI_PATH
from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.times import parse_instant

JSON_HEADERS = {"Content-Type": "application/json"}


def encode_cursor(*key):
    return base64.urlsafe_b64encode(json.dumps(key).encode()).decode()


def test_committed_openapi_file_is_current(shared_app):
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == shared_app.openapi()


async def test_health_check_answers(marketplace):
    assert get_json(await marketplace.http_client.get("/health")) == {"status": "ok"}


async def test_response_carries_the_servers_time_for_countdowns(marketplace, client):
    response = await client.get("/me")

    assert parse_instant(response.headers["X-Server-Time"]) == marketplace.clock.now


async def test_unknown_route_answers_in_the_error_format(client):
    assert get_error(await client.get("/missing")) == (404, "not_found")


async def test_production_application_has_no_development_route(client):
    response = await client.post("/dev/sessions", {"email": "kim@example.com"})

    assert get_error(response) == (404, "not_found")


async def test_unknown_order_is_not_found(client):
    assert get_error(await client.get(f"/orders/{uuid4()}")) == (404, "order_not_found")


@pytest.mark.parametrize(
    "content", [b"{", b"[]", b'{"displayName": NaN}', b'{"displayName": "\\ud83d"}']
)
async def test_unusable_json_is_invalid_input(client, content):
    response = await client.request("PATCH", "/me", headers=JSON_HEADERS, content=content)

    assert get_error(response) == (422, "invalid_input")


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.update_account(phone="010-9999")

    assert (response.status_code, "9999" in response.text) == (422, False)


async def test_oversized_body_gets_413(client):
    assert (await client.update_account(displayName="x" * 70_000)).status_code == 413


@pytest.mark.parametrize("path", ["/me/orders", "/orders/nearby"])
@pytest.mark.parametrize("cursor", ["abc", "커서", encode_cursor("x", "y")])
async def test_invalid_cursor_is_refused(operator, path, cursor):
    response = await operator.get(path, cursor=cursor)

    assert get_invalid_fields(response) == {"cursor": "invalid_cursor"}


async def test_cursor_with_an_extreme_time_gives_an_empty_page(client):
    cursor = encode_cursor("0001-01-01T00:00:00+23:00", str(uuid4()))

    assert await client.load_items("/me/orders", cursor=cursor) == []
