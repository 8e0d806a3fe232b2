import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import parse_instant

VALID_RESPONSE = {
    "valid": True,
    "subscriptionId": "GPA.1234",
    "tier": "vip",
    "expiresAt": "2027-04-08T00:00:00Z",
}


@pytest.fixture
async def verifier(service, use_production_adapters):
    await use_production_adapters(
        receipt_verifier_url=service.url, receipt_verifier_token="verifier-token"
    )
    return service


async def test_verifiers_answer_sets_the_tier_and_its_expiry(verifier, operator):
    verifier.body = VALID_RESPONSE

    subscription = get_json(await operator.submit_receipt("store-receipt"))

    assert subscription["tier"] == "vip"
    assert parse_instant(subscription["tierExpiresAt"]) == parse_instant("2027-04-08T00:00:00Z")


async def test_request_carries_the_receipt_and_the_bearer_token(verifier, operator):
    await operator.submit_receipt("store-receipt")

    assert verifier.payloads == [{"receipt": "store-receipt"}]
    assert verifier.authorizations == ["Bearer verifier-token"]


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(500, VALID_RESPONSE, id="500"),
        pytest.param(200, {"valid": True}, id="incomplete"),
        pytest.param(200, VALID_RESPONSE | {"tier": "gold"}, id="unknown tier"),
        pytest.param(200, VALID_RESPONSE | {"expiresAt": "2027-04-08T00:00"}, id="no offset"),
    ],
)
async def test_unusable_answer_counts_as_unavailable(verifier, operator, status, body):
    verifier.status, verifier.body = status, body

    response = await operator.submit_receipt("store-receipt")

    assert get_error(response) == (503, "receipt_verifier_unavailable")


async def test_sandbox_receipt_is_refused_when_the_verifier_rejects_it(
    marketplace, verifier, operator
):
    verifier.body = {"valid": False}

    response = await operator.submit_receipt(marketplace.issue_receipt("vip"))

    assert get_error(response) == (422, "receipt_invalid")


async def test_sandbox_receipt_is_refused_without_a_verifier(
    marketplace, operator, use_production_adapters
):
    await use_production_adapters()

    response = await operator.submit_receipt(marketplace.issue_receipt("vip"))

    assert get_error(response) == (422, "receipt_invalid")
