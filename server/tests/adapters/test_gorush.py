"""Push delivery against a mock of gorush's `POST /api/push` in sync mode."""

import pytest

from hansap.background import drain_outbox
from tests.support.times import MINUTE


def build_response(*, error=None, count=1):
    logs = [{"type": "failed-push", "platform": "android", "token": "*", "error": error}]
    return {"success": "ok", "counts": count, "logs": logs if error else []}


@pytest.fixture
async def gateway(service, use_production_adapters):
    await use_production_adapters(push_gateway_url=service.url)
    service.body = build_response()
    return service


@pytest.fixture
async def order(marketplace, client, operator):
    return await marketplace.post_order(client)


async def exhaust_retries(marketplace):
    for _ in range(6):
        await drain_outbox(marketplace.runtime)
        marketplace.clock.now += MINUTE


async def has_device_token(marketplace, user):
    statement = "SELECT FROM device_tokens WHERE user_id = :id"
    return bool(await marketplace.execute_sql(statement, id=user.id))


def build_data(order):
    return {
        "kind": "new_order",
        "channelId": "new_orders",
        "role": "operator",
        "orderId": order["id"],
    }


async def test_android_push_has_flat_data_and_a_channel(marketplace, gateway, operator, order):
    await exhaust_retries(marketplace)

    expected = {
        "tokens": [operator.device_token],
        "platform": 2,
        "title": "새 일반 오더 · 400,000원",
        "message": "3월 9일 오전 7:00 · 용인시 처인구 포곡읍 · 0.3m³",
        "priority": "high",
        "sound": "default",
        "data": build_data(order),
        "android": {"notification": {"channel_id": "new_orders"}},
    }
    assert gateway.payloads == [{"notifications": [expected]}]


async def test_ios_push_has_the_topic_and_its_data_under_body(
    marketplace, gateway, operator, order
):
    await operator.put("/device-tokens", {"token": "apns-token", "platform": "ios"})

    await drain_outbox(marketplace.runtime)

    [notification] = gateway.payloads[0]["notifications"]
    assert (notification["platform"], notification["topic"]) == (1, "kr.hansap.app")
    assert notification["data"] == {"body": build_data(order)}


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(
    "error", ["BadDeviceToken", "Unregistered", "Requested entity was not found."]
)
async def test_token_that_the_gateway_reports_invalid_is_removed(
    marketplace, gateway, operator, error
):
    gateway.body = build_response(error=error)

    await exhaust_retries(marketplace)

    assert (len(gateway.payloads), await has_device_token(marketplace, operator)) == (1, False)


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(200, build_response(error="max capacity reached"), id="failure in logs"),
        pytest.param(200, build_response(count=0), id="platform disabled in the gateway"),
        pytest.param(200, "<html>", id="other service"),
        pytest.param(400, {"code": 400, "message": "Notifications field is empty."}, id="400"),
        pytest.param(502, None, id="502"),
    ],
)
async def test_other_failure_is_retried_three_times_and_keeps_the_token(
    marketplace, gateway, operator, status, body
):
    gateway.status, gateway.body = status, body

    await exhaust_retries(marketplace)

    assert (len(gateway.payloads), await has_device_token(marketplace, operator)) == (4, True)


@pytest.mark.usefixtures("order")
async def test_push_stays_queued_when_the_gateway_is_unreachable(
    marketplace, use_production_adapters
):
    await use_production_adapters()

    await drain_outbox(marketplace.runtime)

    assert await marketplace.execute_sql("SELECT attempt_count FROM push_deliveries") == [(1,)]
