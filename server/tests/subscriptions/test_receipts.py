import pytest

from tests.support.responses import get_error, get_json
from tests.support.times import DAY, HOUR, MINUTE, SECOND, parse_instant


async def load_tier(operator):
    return (await operator.load_json("/subscription"))["tier"]


@pytest.fixture
async def receipt(marketplace, operator):
    """A Lite receipt that `operator` has redeemed."""
    receipt = marketplace.issue_receipt("lite")
    get_json(await operator.submit_receipt(receipt))
    return receipt


@pytest.fixture
def verifier(marketplace):
    return marketplace.fakes.receipt_verifier


async def test_plans_have_the_default_prices_and_limits(operator):
    assert (await operator.load_json("/subscription"))["plans"] == [
        {"tier": "free", "priceKrw": 0, "actionLimit": 5},
        {"tier": "lite", "priceKrw": 19_900, "actionLimit": 30},
        {"tier": "vip", "priceKrw": 49_900, "actionLimit": None},
    ]


async def test_plan_prices_are_settings(marketplace, operator):
    marketplace.runtime.settings.lite_price_krw = 9_900

    _, lite_plan, _ = (await operator.load_json("/subscription"))["plans"]

    assert lite_plan["priceKrw"] == 9_900


async def test_verified_receipt_sets_the_tier_and_its_expiry(marketplace, operator):
    subscription = get_json(await operator.submit_receipt(marketplace.issue_receipt("vip")))

    assert subscription["tier"] == "vip"
    assert parse_instant(subscription["tierExpiresAt"]) == marketplace.clock.now + 30 * DAY


@pytest.mark.parametrize("invalid_receipt", ["forged", "sandbox:lite:never:1"])
async def test_rejected_receipt_leaves_the_tier_unchanged(operator, invalid_receipt):
    assert get_error(await operator.submit_receipt(invalid_receipt)) == (422, "receipt_invalid")
    assert await load_tier(operator) == "free"


async def test_unreachable_verifier_leaves_the_tier_unchanged(marketplace, operator, verifier):
    verifier.is_available = False

    response = await operator.submit_receipt(marketplace.issue_receipt("vip"))

    assert get_error(response) == (503, "receipt_verifier_unavailable")
    assert await load_tier(operator) == "free"


async def test_receipt_belongs_to_one_account(marketplace, receipt):
    other_operator = await marketplace.create_operator()

    assert get_error(await other_operator.submit_receipt(receipt)) == (409, "receipt_in_use")
    assert await load_tier(other_operator) == "free"


async def test_verifying_a_receipt_again_has_no_effect(marketplace, operator, receipt):
    subscription = await operator.load_json("/subscription")
    marketplace.clock.now += DAY

    assert get_json(await operator.submit_receipt(receipt)) == subscription


async def test_restoring_a_lite_receipt_does_not_downgrade_vip(marketplace, operator, receipt):
    await operator.submit_receipt(marketplace.issue_receipt("vip"))

    assert get_json(await operator.submit_receipt(receipt))["tier"] == "vip"


async def test_receipt_needs_an_operator_profile(marketplace, client):
    response = await client.submit_receipt(marketplace.issue_receipt("lite"))

    assert get_error(response) == (403, "operator_profile_required")


@pytest.mark.usefixtures("receipt")
@pytest.mark.parametrize(
    ("age", "expected_tier"), [(30 * DAY - SECOND, "lite"), (30 * DAY, "free")]
)
async def test_expired_tier_is_free(marketplace, operator, age, expected_tier):
    marketplace.clock.now += age

    assert await load_tier(operator) == expected_tier


async def test_renewal_is_applied_before_the_tier_expires(marketplace, operator, receipt, verifier):
    verifier.renewal_counts[receipt] = 1

    await marketplace.advance_by(30 * DAY - HOUR)

    marketplace.clock.now += DAY
    assert await load_tier(operator) == "lite"


async def test_late_renewal_restores_the_tier(marketplace, operator, receipt, verifier):
    await marketplace.advance_by(31 * DAY)
    verifier.renewal_counts[receipt] = 1

    await marketplace.advance_by(HOUR)

    assert await load_tier(operator) == "lite"


async def test_renewal_check_is_repeated_after_a_verifier_failure(
    marketplace, operator, receipt, verifier
):
    verifier.renewal_counts[receipt] = 1
    verifier.is_available = False
    await marketplace.advance_by(30 * DAY)
    verifier.is_available = True

    await marketplace.advance_by(5 * MINUTE)

    assert await load_tier(operator) == "lite"


async def test_refunded_receipt_ends_at_the_next_check(marketplace, operator, receipt, verifier):
    verifier.refunded_receipts.add(receipt)

    await marketplace.advance_by(30 * DAY - HOUR)

    assert await load_tier(operator) == "free"
