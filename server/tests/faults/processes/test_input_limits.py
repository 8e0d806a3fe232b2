"""The stated limits on size and length, and values that PostgreSQL cannot store."""

import base64
import json
from uuid import uuid4

import pytest

from hansap import limits
from hansap.app import MAX_BODY_BYTES
from hansap.realtime.server import MAX_SOCKET_PACKET_BYTES
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_error, get_invalid_fields
from tests.support.sockets import get_error_code

pytestmark = USES_MANY_CONNECTIONS

JSON_HEADERS = {"Content-Type": "application/json"}
HUGE_INTEGERS = (2**31, 2**63, -(2**63) - 1, 10**400)
UNKNOWN_ID = str(uuid4())
ORDER_PATH = f"/orders/{UNKNOWN_ID}"

# Method, path, field and maximum length. Validation precedes the lookup of the unknown order.
TEXT_FIELDS = (
    ("POST", "/orders", "siteAddress", limits.MAX_ADDRESS_LENGTH),
    ("POST", "/orders", "description", limits.MAX_DESCRIPTION_LENGTH),
    ("POST", "/orders", "accessNote", limits.MAX_NOTE_LENGTH),
    ("POST", f"{ORDER_PATH}/handover", "description", limits.MAX_DESCRIPTION_LENGTH),
    ("PUT", f"{ORDER_PATH}/bid", "note", limits.MAX_NOTE_LENGTH),
    ("POST", f"{ORDER_PATH}/cancel", "reason", limits.MAX_NOTE_LENGTH),
    ("POST", f"{ORDER_PATH}/no-show/dispute", "reason", limits.MAX_NOTE_LENGTH),
    ("POST", f"{ORDER_PATH}/work-records", "note", limits.MAX_NOTE_LENGTH),
    ("POST", "/blocks", "reason", limits.MAX_NOTE_LENGTH),
    ("PATCH", "/me", "displayName", limits.MAX_DISPLAY_NAME_LENGTH),
    ("PUT", "/me/operator-profile", "yardAddress", limits.MAX_ADDRESS_LENGTH),
    ("POST", "/me/equipment", "model", limits.MAX_EQUIPMENT_MODEL_LENGTH),
    ("PUT", "/device-tokens", "token", 1_024),
    ("POST", "/subscription/receipts", "receipt", 30_000),
)
INTEGER_FIELDS = (
    ("POST", f"{ORDER_PATH}/raise-price", "priceKrw", {}),
    ("POST", f"{ORDER_PATH}/handover", "priceKrw", {}),
    ("PUT", f"{ORDER_PATH}/bid", "amountKrw", {}),
    ("POST", f"{ORDER_PATH}/choose", "amountKrw", {"bidId": UNKNOWN_ID}),
    ("POST", f"{ORDER_PATH}/ratings", "stars", {}),
    ("POST", f"{ORDER_PATH}/work-records", "hours", {"workDate": "2027-03-08"}),
    ("POST", "/orders", "priceKrw", {}),
    ("PUT", "/me/operator-profile", "yearsExperience", {"yardAddress": SITE_ADDRESS}),
    ("POST", "/me/equipment", "year", {"bucketClass": "0.3", "model": "DX55W"}),
)
LIST_PATHS = (
    *("/orders/nearby", "/me/orders", "/me/jobs", "/me/work-history", "/me/bids", "/blocks"),
    *("/notifications", "/threads", f"/threads/{UNKNOWN_ID}/messages", f"{ORDER_PATH}/bids"),
)


async def get_failed_rule(user, method, path, field_name, value, other_fields=None):
    """Return the rule of a 422 that names `field_name`, or None."""
    response = await user.request(method, path, {**(other_fields or {}), field_name: value})
    assert response.status_code < 500
    is_invalid = response.status_code == 422
    return response.json().get("fields", {}).get(field_name) if is_invalid else None


def build_padded_body(byte_count):
    return b"{}".ljust(byte_count)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 200), (MAX_BODY_BYTES + 1, 413)]
)
async def test_body_size(client, byte_count, expected_status):
    content = build_padded_body(byte_count)

    response = await client.request("PATCH", "/me", headers=JSON_HEADERS, content=content)

    assert response.status_code == expected_status


async def test_body_size_without_a_content_length(client):
    async def stream_body():
        yield build_padded_body(MAX_BODY_BYTES)
        yield b" "

    response = await client.request("PATCH", "/me", headers=JSON_HEADERS, content=stream_body())

    assert response.status_code == 413


async def test_text_length(operator):
    for method, path, name, max_length in TEXT_FIELDS:
        rules = [
            await get_failed_rule(operator, method, path, name, "x" * length)
            for length in (max_length, max_length + 1)
        ]
        assert [rule == "string_too_long" for rule in rules] == [False, True], (path, name)


async def test_nul_character_in_a_body(operator):
    for method, path, name, _ in (*TEXT_FIELDS, ("POST", "/auth/codes", "destination", None)):
        assert await get_failed_rule(operator, method, path, name, "a\0b"), (path, name)


@pytest.mark.parametrize(
    ("path", "name"),
    [
        ("/addresses/suggestions", "query"),
        ("/addresses/geocode", "address"),
        ("/threads", "cursor"),
    ],
)
async def test_nul_character_in_a_query(client, path, name):
    assert name in get_invalid_fields(await client.get(path, **{name: "둔\0전"}))


async def test_huge_integer_in_a_body(operator):
    for method, path, name, other_fields in INTEGER_FIELDS:
        for value in HUGE_INTEGERS:
            rule = await get_failed_rule(operator, method, path, name, value, other_fields)
            assert rule, (path, name, value)


async def test_integer_too_long_to_parse_in_a_body(operator):
    content = b'{"amountKrw": ' + b"9" * 10_000 + b"}"

    response = await operator.request(
        "PUT", f"{ORDER_PATH}/bid", headers=JSON_HEADERS, content=content
    )

    assert get_error(response) == (422, "invalid_input")


async def test_huge_integer_in_a_query_or_a_cursor(marketplace, client, operator):
    path = f"/threads/{(await marketplace.create_job(client, operator))['threadId']}/messages"

    for value in HUGE_INTEGERS:
        cursor = base64.urlsafe_b64encode(json.dumps(value).encode()).decode()
        assert "afterId" in get_invalid_fields(await client.get(path, afterId=value))
        assert "cursor" in get_invalid_fields(await client.get(path, cursor=cursor))


async def test_page_size(operator):
    for path in LIST_PATHS:
        responses = [
            await operator.get(path, limit=limit)
            for limit in (0, limits.MAX_PAGE_SIZE, limits.MAX_PAGE_SIZE + 1, 2**63)
        ]
        is_refused = [response.status_code == 422 for response in responses]
        assert is_refused == [True, False, True, True], path


@pytest.mark.parametrize(
    ("event_name", "fields", "expected_code"),
    [
        ("message", {"text": "가" * limits.MAX_MESSAGE_LENGTH}, None),
        ("message", {"text": "🚧" * limits.MAX_MESSAGE_LENGTH}, None),
        ("message", {"text": "가" * (limits.MAX_MESSAGE_LENGTH + 1)}, "invalid_input"),
        ("message", {"text": "a\0b"}, "invalid_input"),
        ("message", {"text": "\ud83d"}, "invalid_input"),
        ("message", {"text": "안녕", "clientMessageId": "a\0b"}, "invalid_input"),
        ("read", {"messageId": 2**63}, "invalid_input"),
    ],
    ids=["longest", "longest emoji", "too long", "NUL", "surrogate", "NUL in id", "huge integer"],
)
async def test_socket_payload(
    marketplace, sockets, client, operator, event_name, fields, expected_code
):
    job = await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(client)

    acknowledgement = await socket.call_event(event_name, {"threadId": job["threadId"], **fields})

    assert get_error_code(acknowledgement) == expected_code


async def test_oversized_packet_closes_only_its_own_socket(sockets, client, operator):
    socket, other_socket = await sockets.connect_user(client), await sockets.connect_user(operator)

    await socket.client.emit("message", "x" * MAX_SOCKET_PACKET_BYTES)

    await socket.wait_until_disconnected()
    assert get_error_code(await other_socket.call_event("join", {})) == "invalid_input"
