"""Verifying receipts and following their renewals. No transaction is open during a verification."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hansap.adapters.protocols import ServiceUnavailableError, VerifiedReceipt
from hansap.operators.enums import Tier
from hansap.operators.models import OperatorProfile
from hansap.operators.profile import get_operator_profile
from hansap.runtime import Runtime, Transaction
from hansap.subscriptions.errors import (
    ReceiptInUseError,
    ReceiptInvalidError,
    ReceiptVerifierUnavailableError,
)
from hansap.subscriptions.models import Receipt
from hansap.users.access import lock_user
from hansap.users.models import User

logger = structlog.get_logger()

CHECK_INTERVAL = timedelta(hours=1)
# A store retries a failed payment, so a subscription can still renew after it has expired.
LATE_RENEWAL_PERIOD = timedelta(days=3)
FAILED_CHECK_DELAY = timedelta(minutes=5)


def compute_next_check(expires_at: datetime, now: datetime) -> datetime | None:
    """Check an hour before expiry, at expiry, and then hourly while a late renewal is possible."""
    for check_at in (expires_at - CHECK_INTERVAL, expires_at):
        if check_at > now:
            return check_at
    return now + CHECK_INTERVAL if now < expires_at + LATE_RENEWAL_PERIOD else None


async def call_verifier(runtime: Runtime, receipt: str) -> VerifiedReceipt | None:
    verifier = runtime.adapters.receipt_verifier
    if verifier is None:
        raise ReceiptInvalidError("the server has no receipt verifier, and refuses every receipt")
    try:
        return await verifier.verify(receipt)
    except ServiceUnavailableError as error:
        logger.error("receipt_verification_failed", reason=str(error))
        raise ReceiptVerifierUnavailableError("the receipt verifier did not answer") from None


async def redeem_receipt(runtime: Runtime, user: User, receipt: str) -> OperatorProfile:
    get_operator_profile(user)
    verified = await call_verifier(runtime, receipt)
    if verified is None:
        raise ReceiptInvalidError("the store rejected receipt")
    async with runtime.begin_transaction() as transaction:
        profile = get_operator_profile(await lock_user(transaction, user.id))
        await store_receipt(transaction, user.id, receipt, verified)
        await apply_best_receipt(transaction, profile)
        return profile


async def store_receipt(
    transaction: Transaction, user_id: UUID, receipt: str, verified: VerifiedReceipt
) -> None:
    values = {
        "receipt": receipt,
        "tier": Tier(verified.tier),
        "expires_at": verified.expires_at,
        "next_check_at": compute_next_check(verified.expires_at, transaction.now),
    }
    subscription_id = await transaction.session.scalar(
        insert(Receipt)
        .values(subscription_id=verified.subscription_id, user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=[Receipt.subscription_id], set_=values, where=Receipt.user_id == user_id
        )
        .returning(Receipt.subscription_id)
    )
    if subscription_id is None:
        raise ReceiptInUseError("receipt belongs to another account")


async def apply_best_receipt(transaction: Transaction, profile: OperatorProfile) -> None:
    best = await transaction.session.scalar(
        select(Receipt)
        .where(Receipt.user_id == profile.user_id, Receipt.expires_at > transaction.now)
        .order_by((Receipt.tier == Tier.VIP).desc(), Receipt.expires_at.desc())
        .limit(1)
    )
    profile.tier = best.tier if best else Tier.FREE
    profile.tier_expires_at = best.expires_at if best else None


async def renew_due_subscriptions(runtime: Runtime) -> None:
    while receipt := await lease_due_receipt(runtime):
        try:
            verified = await call_verifier(runtime, receipt.receipt)
        except (ReceiptInvalidError, ReceiptVerifierUnavailableError):
            return
        await apply_renewal(runtime, receipt, verified)


async def lease_due_receipt(runtime: Runtime) -> Receipt | None:
    async with runtime.begin_transaction() as transaction:
        receipt = await transaction.session.scalar(
            select(Receipt)
            .where(Receipt.next_check_at <= transaction.now)
            .order_by(Receipt.next_check_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if receipt:
            receipt.next_check_at = transaction.now + FAILED_CHECK_DELAY
        return receipt


async def apply_renewal(
    runtime: Runtime, leased_receipt: Receipt, verified: VerifiedReceipt | None
) -> None:
    """A receipt that the store now rejects, as after a refund, ends at once."""
    async with runtime.begin_transaction() as transaction:
        user = await lock_user(transaction, leased_receipt.user_id)
        receipt = await transaction.session.get(Receipt, leased_receipt.subscription_id)
        if receipt is None or user.operator_profile is None:
            return
        if verified:
            receipt.tier = Tier(verified.tier)
            receipt.expires_at = verified.expires_at
            receipt.next_check_at = compute_next_check(verified.expires_at, transaction.now)
        else:
            receipt.expires_at = min(receipt.expires_at, transaction.now)
            receipt.next_check_at = None
        await apply_best_receipt(transaction, user.operator_profile)
