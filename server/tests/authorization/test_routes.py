"""Every route, for each kind of caller who must not have a party's access."""

import json

import pytest

from hansap.background import drain_outbox
from scripts.export_api import OPENAPI_PATH
from tests.support.images import encode_image
from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_error

PUBLIC_OPERATIONS = {"checkHealth", "getSignInMethods", "requestCode", "signIn"}

OWN_DATA_OPERATIONS = {
    200: (
        *("getAccount", "updateAccount", "updateOperatorProfile", "listEquipment"),
        *("getLicence", "uploadLicence", "getSubscription", "submitReceipt"),
        *("listNearbyOrders", "listPostedOrders", "listJobs", "listOwnBids"),
        *("listWorkHistory", "getEarnings", "getPriceGuide", "listBlocks"),
        *("listAddressSuggestions", "getAddressLocation", "listThreads", "getUnreadMessageCount"),
        *("listNotifications", "getUnreadNotificationCount"),
    ),
    201: ("postOrder", "createEquipment"),
    204: ("signOut", "registerDeviceToken", "readNotifications"),
}

# The status for a stranger in range, a losing bidder and the blocked assigned operator.
EXPECTED_STATUSES = {
    **{name: (status,) * 3 for status, names in OWN_DATA_OPERATIONS.items() for name in names},
    "deleteOwnAccount": (204, 204, 409),
    "updateEquipment": (404, 404, 404),
    "deleteEquipment": (404, 404, 404),
    "getProfile": (200, 200, 404),
    "getOrder": (404, 200, 200),
    "acceptOrder": (409, 409, 200),
    "raisePrice": (404, 403, 403),
    "handOverJob": (404, 403, 409),
    "previewCancellation": (404, 403, 200),
    "cancelOrder": (404, 403, 200),
    "completeOrder": (404, 403, 403),
    "markPaid": (404, 403, 409),
    "markUnpaid": (404, 403, 409),
    "submitBid": (409, 409, 404),
    "withdrawBid": (404, 409, 409),
    "chooseBid": (404, 403, 403),
    "listOrderBids": (404, 200, 200),
    "reportNoShow": (404, 403, 403),
    "disputeNoShow": (404, 403, 409),
    "rateOrder": (404, 403, 409),
    "listRatings": (404, 403, 200),
    "listWorkRecords": (404, 403, 200),
    "saveWorkRecord": (404, 403, 200),
    "deleteWorkRecord": (404, 403, 204),
    "confirmWorkRecord": (404, 403, 403),
    "getThread": (404, 404, 200),
    "listMessages": (404, 404, 200),
    "createBlock": (404, 201, 201),
    "deleteBlock": (404, 404, 404),
}

# test_http_conventions.py checks that this file is current.
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"].items()
    for method, operation in operations.items()
}
SIGNED_IN_OPERATIONS = sorted(ROUTES.keys() - PUBLIC_OPERATIONS)


def build_request(marketplace, scenario, operation_id):
    """Return the arguments of a request with valid input, so that only the caller decides."""
    job, winning_bid = scenario.job, scenario.winning_bid
    equipment = {"bucketClass": "0.6", "model": "DX140W", "year": 2022}
    bodies = {
        "postOrder": marketplace.build_order_input(),
        "raisePrice": {"priceKrw": 500_000},
        "handOverJob": {"priceKrw": 500_000},
        "submitBid": {"amountKrw": 500_000},
        "chooseBid": {"bidId": winning_bid["id"], "amountKrw": winning_bid["amountKrw"]},
        "rateOrder": {"stars": 1},
        "saveWorkRecord": {"workDate": job["workDate"], "hours": 1},
        "confirmWorkRecord": {"hours": 8, "note": "터파기"},
        "updateOperatorProfile": {"yardAddress": SITE_ADDRESS, "yearsExperience": 1},
        "createEquipment": equipment,
        "updateEquipment": equipment,
        "createBlock": {"blockedId": scenario.client.id, "reason": "욕설", "orderId": job["id"]},
        "registerDeviceToken": {"token": "device", "platform": "ios"},
        "submitReceipt": {"receipt": marketplace.issue_receipt("lite")},
    }
    other_inputs = {
        "uploadLicence": {"files": {"file": encode_image()}},
        "getPriceGuide": {"params": {"bucketClass": "0.3"}},
        "listAddressSuggestions": {"params": {"query": "둔전"}},
        "getAddressLocation": {"params": {"address": SITE_ADDRESS}},
    }
    method, path = ROUTES[operation_id]
    inputs = other_inputs.get(operation_id, {"json": bodies.get(operation_id, {})})
    return {"method": method, "path": path.format(**scenario.path_values), **inputs}


def test_every_route_has_an_expectation():
    assert ROUTES.keys() == PUBLIC_OPERATIONS | EXPECTED_STATUSES.keys()


async def test_every_signed_in_route_refuses_an_anonymous_user(marketplace, scenario):
    results = {}

    for operation_id in SIGNED_IN_OPERATIONS:
        request = build_request(marketplace, scenario, operation_id)
        response = await marketplace.http_client.request(url=request.pop("path"), **request)
        results[operation_id] = get_error(response)

    assert results == dict.fromkeys(SIGNED_IN_OPERATIONS, (401, "unauthenticated"))


async def test_every_signed_in_route_refuses_a_revoked_session(marketplace, scenario):
    await scenario.client.sign_out()
    results = {}

    for operation_id in SIGNED_IN_OPERATIONS:
        response = await scenario.client.request(
            **build_request(marketplace, scenario, operation_id)
        )
        results[operation_id] = get_error(response)

    assert results == dict.fromkeys(SIGNED_IN_OPERATIONS, (401, "unauthenticated"))


@pytest.mark.parametrize("operation_id", SIGNED_IN_OPERATIONS)
async def test_stranger_losing_bidder_and_blocked_party(marketplace, scenario, operation_id):
    callers = (scenario.stranger, scenario.losing_bidder, scenario.blocked_party)

    responses = [
        await caller.request(**build_request(marketplace, scenario, operation_id))
        for caller in callers
    ]

    assert tuple(response.status_code for response in responses) == EXPECTED_STATUSES[operation_id]


async def test_no_list_shows_a_stranger_anything_of_the_job(marketplace, scenario):
    await drain_outbox(marketplace.runtime)
    operation_ids = [name for name in OWN_DATA_OPERATIONS[200] if ROUTES[name][0] == "GET"]

    responses = [
        await scenario.stranger.request(**build_request(marketplace, scenario, operation_id))
        for operation_id in operation_ids
    ]

    text = "".join(response.text for response in responses)
    resource_ids = [value for name, value in scenario.path_values.items() if name.endswith("Id")]
    assert [resource_id for resource_id in resource_ids if resource_id in text] == []
