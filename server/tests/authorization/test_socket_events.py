"""Every socket event, for each kind of caller who must not have a party's access."""

import json

import pytest

from tests.support.sockets import get_error_code
from tests.support.waiting import TIMEOUT_SECONDS

# The error code for a stranger, a losing bidder and the blocked assigned operator.
EXPECTED_CODES = {
    "join": ("not_found", "not_found", "thread_closed"),
    "message": ("not_found", "not_found", "thread_closed"),
    "read": ("not_found", "not_found", None),
    "leave": ("not_found", "not_found", None),
}


@pytest.fixture
def payload(scenario):
    """Valid for every event."""
    return {"threadId": scenario.job["threadId"], "text": "안녕하세요", "messageId": 1}


def test_every_event_has_an_expectation(shared_app):
    event_names = shared_app.state.runtime.socket_server.handlers["/"].keys()

    assert event_names == {"connect", "disconnect", *EXPECTED_CODES}


@pytest.mark.parametrize("event_name", EXPECTED_CODES)
async def test_stranger_losing_bidder_and_blocked_party(sockets, scenario, payload, event_name):
    codes = []

    for caller in (scenario.stranger, scenario.losing_bidder, scenario.blocked_party):
        socket = await sockets.connect_user(caller)
        codes.append(get_error_code(await socket.call_event(event_name, payload)))

    assert tuple(codes) == EXPECTED_CODES[event_name]


@pytest.mark.parametrize("event_name", EXPECTED_CODES)
async def test_session_revoked_behind_an_open_socket(
    marketplace, sockets, scenario, payload, event_name
):
    socket = await sockets.connect_user(scenario.client)

    await marketplace.execute_sql("DELETE FROM auth_sessions")

    assert get_error_code(await socket.call_event(event_name, payload)) == "unauthenticated"


async def test_revoked_session_cannot_connect(sockets, client):
    await client.sign_out()

    socket = await sockets.attempt_connection({"token": client.token})

    assert socket.connect_error["data"]["code"] == "unauthenticated"


async def test_events_of_an_anonymous_connection_are_ignored(sockets, payload):
    url = f"{sockets.url}/socket.io/?EIO=4&transport=websocket"
    event_with_acknowledgement, connect, connect_error = "421", "40", "44"

    async with sockets.http_session.ws_connect(url) as websocket:
        await websocket.receive_str(timeout=TIMEOUT_SECONDS)
        for event_name in EXPECTED_CODES:
            await websocket.send_str(event_with_acknowledgement + json.dumps([event_name, payload]))
        await websocket.send_str(connect)
        first_reply = await websocket.receive_str(timeout=TIMEOUT_SECONDS)

    assert first_reply.startswith(connect_error)


async def test_refused_join_delivers_no_message(marketplace, sockets, client, operator):
    job = await marketplace.create_job(client, operator)
    socket = await sockets.connect_user(await marketplace.create_operator())
    await socket.join_thread(job)

    await marketplace.send_message(client, job)

    assert await socket.collect_payloads("message:new") == []
