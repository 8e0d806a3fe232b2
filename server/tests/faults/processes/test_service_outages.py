"""The SMTP server, the SMS gateway, the receipt verifier or the push gateway hangs or fails."""

import asyncio
from dataclasses import dataclass

import pytest

from tests.support.clusters import list_pushes, route_actor
from tests.support.databases import USES_MANY_CONNECTIONS
from tests.support.responses import get_error
from tests.support.waiting import wait_until

pytestmark = USES_MANY_CONNECTIONS

SELECT_OPEN_TRANSACTIONS = (
    "SELECT FROM pg_stat_activity WHERE datname = current_database()"
    " AND backend_type = 'client backend' AND pid <> pg_backend_pid() AND xact_start IS NOT NULL"
)


@dataclass(frozen=True)
class OutboundCall:
    service_name: str
    path: str
    body: dict
    error_code: str


CALLS = (
    OutboundCall(
        "smtp_server",
        "/auth/codes",
        {"channel": "email", "destination": "kim@example.com"},
        "code_delivery_failed",
    ),
    OutboundCall(
        "sms_gateway",
        "/auth/codes",
        {"channel": "sms", "destination": "010-1234-5678"},
        "code_delivery_failed",
    ),
    OutboundCall(
        "receipt_verifier",
        "/subscription/receipts",
        {"receipt": "sandbox:lite:4000000000:subscription"},
        "receipt_verifier_unavailable",
    ),
)


@pytest.fixture(params=CALLS, ids=lambda call: call.service_name)
def call(request):
    return request.param


@pytest.fixture
def service(cluster, call):
    return getattr(cluster.services, call.service_name)


async def assert_no_transaction_waits_for(marketplace, service):
    """The workers' polling opens short transactions, so wait for an instant without any."""
    await wait_until(lambda: service.pending_count)
    await marketplace.wait_for_no_rows(SELECT_OPEN_TRANSACTIONS)
    assert service.pending_count > 0


async def test_failing_service_gives_a_clear_error(service, call, operator):
    service.is_failing = True

    assert get_error(await operator.post(call.path, call.body)) == (503, call.error_code)


async def test_hanging_services_time_out_with_a_clear_error(cluster, start_extra_api, operator):
    _, http_client = await start_extra_api(outbound_timeout_seconds=0.5)
    caller = route_actor(operator, http_client)
    for call in CALLS:
        getattr(cluster.services, call.service_name).hang()

    results = [get_error(await caller.post(call.path, call.body)) for call in CALLS]

    assert results == [(503, call.error_code) for call in CALLS]


async def test_no_transaction_is_open_while_a_service_hangs(marketplace, service, call, operator):
    service.hang()

    request = asyncio.create_task(operator.post(call.path, call.body))

    await assert_no_transaction_waits_for(marketplace, service)
    service.recover()
    assert (await request).status_code == 200


async def test_no_transaction_is_open_while_a_renewal_check_hangs(
    cluster, marketplace, workers, operator
):
    await operator.submit_receipt(marketplace.issue_receipt("lite"))
    workers[0].kill()
    await marketplace.execute_sql("UPDATE receipts SET next_check_at = now()")
    cluster.services.receipt_verifier.hang()

    # A worker runs every job when it starts.
    await workers[0].start()

    await assert_no_transaction_waits_for(marketplace, cluster.services.receipt_verifier)


async def test_hanging_push_gateway_affects_no_caller_and_holds_no_transaction(
    cluster, marketplace, client, operator
):
    cluster.services.push_gateway.hang()

    job = await marketplace.create_job(client, operator)

    assert job["state"] == "assigned"
    await assert_no_transaction_waits_for(marketplace, cluster.services.push_gateway)


async def test_push_that_the_gateway_refused_is_delivered_once_after_it_recovers(
    cluster, marketplace, client, operator
):
    gateway = cluster.services.push_gateway
    gateway.is_failing = True
    await marketplace.post_order(client)
    await wait_until(lambda: gateway.refused_count)

    gateway.recover()

    await marketplace.wait_until_outbox_is_empty()
    assert len(list_pushes(cluster, operator, "new_order")) == 1
