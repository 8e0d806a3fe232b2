"""The default rate limits hold across processes, and count the address that a proxy reports."""

import asyncio
from collections import Counter
from itertools import cycle, islice

import pytest

from hansap.settings import Settings
from tests.support.clusters import create_http_client, route_actor
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.sockets import SocketFactory, get_error_code

pytestmark = USES_MANY_CONNECTIONS

# The figures that docs/deployment.md states.
DEFAULT_LIMITS = {
    "codes_per_destination_per_hour": 5,
    "codes_per_ip_per_hour": 60,
    "writes_per_minute": 120,
    "orders_per_hour": 60,
    "socket_events_per_minute": 240,
}
# Addresses reserved for documentation. They appear only in headers and settings.
FIRST_ADDRESS, SECOND_ADDRESS, PROXY_ADDRESS = "192.0.2.1", "192.0.2.2", "192.0.2.200"


@pytest.fixture(scope="module")
def limited_apis(cluster):
    defaults = {name: Settings.model_fields[name].default for name in DEFAULT_LIMITS}
    apis = [cluster.add_api(**defaults), cluster.add_api(**defaults)]
    yield apis
    for api in apis:
        cluster.remove_process(api)


@pytest.fixture
async def http_clients(limited_apis, marketplace):
    async with (
        create_http_client(limited_apis[0]) as first,
        create_http_client(limited_apis[1]) as second,
    ):
        yield [first, second]


async def count_statuses(callers, request_count, send_request):
    """Send `request_count` requests at once, through `callers` in turn."""
    indexed_callers = enumerate(islice(cycle(callers), request_count))
    responses = await asyncio.gather(
        *(send_request(caller, index) for index, caller in indexed_callers)
    )
    return Counter(response.status_code for response in responses)


async def request_code(http_client, index, forwarded_for=FIRST_ADDRESS):
    body = {"channel": "sms", "destination": f"010-2000-{index:04}"}
    headers = {"X-Forwarded-For": forwarded_for}
    return await http_client.post("/auth/codes", json=body, headers=headers)


async def test_writes_per_account(http_clients, client):
    callers = [route_actor(client, http_client) for http_client in http_clients]
    limit = DEFAULT_LIMITS["writes_per_minute"]

    statuses = await count_statuses(
        callers, limit + 3, lambda caller, _: caller.post("/notifications/read", {})
    )

    assert statuses == {204: limit, 429: 3}
    assert (await callers[0].get("/me")).status_code == 200


async def test_orders_per_account(marketplace, http_clients, client):
    callers = [route_actor(client, http_client) for http_client in http_clients]
    limit = DEFAULT_LIMITS["orders_per_hour"]

    statuses = await count_statuses(
        callers, limit + 3, lambda caller, _: marketplace.submit_order(caller)
    )

    assert statuses == {201: limit, 429: 3}


async def test_socket_events_per_account(marketplace, limited_apis, client):
    factories = [SocketFactory(marketplace, api.url) for api in limited_apis]
    sockets = [await factory.connect_user(client) for factory in factories]
    limit = DEFAULT_LIMITS["socket_events_per_minute"]

    acknowledgements = [
        await socket.call_event("join", {}) for socket in islice(cycle(sockets), limit)
    ]

    for factory in factories:
        await factory.disconnect_sockets()
    # Each of the two connections counts as an event.
    codes = Counter(map(get_error_code, acknowledgements))
    assert codes == {"invalid_input": limit - 2, "rate_limited": 2}


async def test_codes_per_destination(http_clients):
    limit = DEFAULT_LIMITS["codes_per_destination_per_hour"]

    statuses = await count_statuses(
        http_clients, limit + 3, lambda http_client, _: request_code(http_client, 0)
    )

    assert statuses == {200: limit, 429: 3}


async def test_codes_per_forwarded_address(http_clients):
    limit = DEFAULT_LIMITS["codes_per_ip_per_hour"]

    statuses = await count_statuses(http_clients, limit + 3, request_code)

    assert statuses == {200: limit, 429: 3}
    assert (await request_code(http_clients[0], 0, SECOND_ADDRESS)).status_code == 200


async def test_address_that_the_client_put_before_the_proxys_entry_is_ignored(start_extra_api):
    _, http_client = await start_extra_api(codes_per_ip_per_hour=1)
    await request_code(http_client, 0, FIRST_ADDRESS)

    response = await request_code(http_client, 1, f"{SECOND_ADDRESS}, {FIRST_ADDRESS}")

    assert response.status_code == 429


async def test_forwarded_address_from_an_unlisted_peer_is_ignored(start_extra_api):
    _, http_client = await start_extra_api(
        codes_per_ip_per_hour=1, forwarded_allow_ips=PROXY_ADDRESS
    )
    await request_code(http_client, 0, FIRST_ADDRESS)

    response = await request_code(http_client, 1, SECOND_ADDRESS)

    assert response.status_code == 429
