"""Logs are JSON lines with a request id, and hold no code, token or contact detail."""

import re

import pytest

from tests.support.actor import Actor
from tests.support.clusters import route_actor
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_error, get_json
from tests.support.sockets import SocketFactory

pytestmark = USES_MANY_CONNECTIONS

PHONE_NUMBER = "010-9876-5432"
PHONE_SPELLINGS = ("9876-5432", "1098765432")
EMAIL_ADDRESS = "kim@example.com"


def find_logged_values(processes, values):
    output = "".join(process.read_output() for process in processes)
    return [value for value in values if value in output]


def find_request_entries(api, response):
    request_id = response.headers["X-Request-Id"]
    return [entry for entry in api.read_log_entries() if entry.get("request_id") == request_id]


async def request_code(marketplace, channel, destination):
    body = {"channel": channel, "destination": destination}
    return await marketplace.http_client.post("/auth/codes", json=body)


async def test_request_has_one_line_with_the_id_of_its_response(apis, client):
    response = await client.get("/addresses/geocode", address=SITE_ADDRESS)

    [entry] = find_request_entries(apis[0], response)
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/addresses/geocode", 200)


async def test_error_line_carries_the_id_of_its_request(cluster, marketplace, apis):
    cluster.services.smtp_server.is_failing = True

    response = await request_code(marketplace, "email", EMAIL_ADDRESS)

    events = [entry["event"] for entry in find_request_entries(apis[0], response)]
    assert events == ["code_delivery_failed", "request"]


@pytest.mark.usefixtures("marketplace")
async def test_every_line_is_json_with_a_level_and_a_time(cluster):
    entries = [entry for process in cluster.processes for entry in process.read_log_entries()]

    assert entries != []
    assert [entry for entry in entries if not {"event", "level", "timestamp"} <= entry.keys()] == []


async def test_sign_in_chat_and_push_log_no_secret(cluster, marketplace, apis, sockets, operator):
    challenge = get_json(await request_code(marketplace, "sms", PHONE_NUMBER))
    [code] = re.findall(r"\d{6}", cluster.services.sms_gateway.requests[-1].payload["text"])
    session = get_json(
        await marketplace.http_client.post("/auth/sessions", json=challenge | {"code": code})
    )
    user = Actor(marketplace.http_client, session["user"]["id"], session["token"])
    await user.update_account(displayName="김소장")
    job = await marketplace.create_job(user, operator)
    socket = await sockets.connect_to_thread(user, job)
    await socket.send_message(job, f"전화 {PHONE_NUMBER}")
    await marketplace.wait_until_outbox_is_empty()

    secrets = (user.token, operator.device_token, *PHONE_SPELLINGS)
    assert find_logged_values(cluster.processes, secrets) == []
    # Six digits can occur by chance inside an id, or as a timestamp's microseconds.
    assert [api for api in apis if re.search(rf"\b{code}\b", api.read_output())] == []


async def test_failing_services_log_no_recipient(cluster, marketplace, client, operator):
    services = cluster.services
    for service in (services.smtp_server, services.sms_gateway, services.push_gateway):
        service.is_failing = True

    await request_code(marketplace, "email", EMAIL_ADDRESS)
    await request_code(marketplace, "sms", PHONE_NUMBER)
    await marketplace.post_order(client)

    await marketplace.wait_for_rows(
        "SELECT FROM push_deliveries WHERE attempt_count = 1"
        " AND available_at < now() + interval '6 seconds'"
    )
    secrets = (EMAIL_ADDRESS, operator.device_token, *PHONE_SPELLINGS)
    assert find_logged_values(cluster.processes, secrets) == []


@pytest.fixture
async def rejecting_constraints(marketplace):
    """Make PostgreSQL raise errors whose detail quotes the whole rejected row."""
    for table, column in (("users", "phone"), ("messages", "text")):
        await marketplace.execute_sql(
            f"ALTER TABLE {table} ADD CONSTRAINT rejects CHECK ({column} = '')"
        )
    yield
    for table in ("users", "messages"):
        await marketplace.execute_sql(f"ALTER TABLE {table} DROP CONSTRAINT rejects")


@pytest.mark.usefixtures("rejecting_constraints")
async def test_database_error_is_logged_without_the_rows_values(start_extra_api, client):
    api, http_client = await start_extra_api()

    response = await route_actor(client, http_client).update_account(phone=PHONE_NUMBER)

    assert get_error(response) == (500, "internal_error")
    assert "CheckViolation" in find_request_entries(api, response)[0]["exception"]
    assert find_logged_values([api], (client.email, *PHONE_SPELLINGS)) == []


@pytest.mark.usefixtures("rejecting_constraints")
async def test_failed_socket_event_is_logged_with_an_id_and_without_its_text(
    marketplace, start_extra_api, client, operator
):
    api, _ = await start_extra_api()
    job = await marketplace.create_job(client, operator)
    sockets = SocketFactory(marketplace, api.url)

    await (await sockets.connect_user(client)).send_message(job, f"전화\n{PHONE_NUMBER}")

    await sockets.disconnect_sockets()
    [entry] = [entry for entry in api.read_log_entries() if entry["event"] == "unhandled_error"]
    assert (entry["socket_event"], len(entry["request_id"])) == ("message", 32)
    assert find_logged_values([api], PHONE_SPELLINGS) == []
