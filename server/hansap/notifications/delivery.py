"""Sending leased pushes outside any transaction, and recording the outcomes."""

import asyncio
from datetime import timedelta
from enum import Enum, auto

import structlog
from sqlalchemy import delete, literal, update

from hansap.adapters.protocols import InvalidPushTokenError, PushSender, ServiceUnavailableError
from hansap.notifications.leasing import (
    MAX_ATTEMPT_COUNT,
    Push,
    lease_deliveries,
    load_relevant_pushes,
)
from hansap.notifications.models import DeviceToken, PushDelivery
from hansap.runtime import Runtime, Transaction

logger = structlog.get_logger()

# A batch is sent all at once, so this also bounds the concurrency of one delivery loop.
BATCH_SIZE = 150
RETRY_DELAY = timedelta(seconds=5)


class Outcome(Enum):
    SENT = auto()
    FAILED = auto()
    INVALID_TOKEN = auto()


async def deliver_pushes(runtime: Runtime, *, is_broadcast: bool) -> bool:
    """Send one batch from one lane; return whether there was any."""
    async with runtime.begin_transaction() as transaction:
        leased_ids = await lease_deliveries(
            transaction, is_broadcast=is_broadcast, limit=BATCH_SIZE
        )
        if not leased_ids:
            return False
        pushes = await load_relevant_pushes(transaction, leased_ids)

    sender = runtime.adapters.push_sender
    outcomes = await asyncio.gather(*(send_push(sender, push) for push in pushes))
    results = list(zip(pushes, outcomes, strict=True))
    failed = [push for push, outcome in results if outcome is Outcome.FAILED]
    rejected = [push for push, outcome in results if outcome is Outcome.INVALID_TOKEN]
    retry_ids = {push.delivery_id for push in failed if push.attempt_count < MAX_ATTEMPT_COUNT}
    if failed:
        logger.warning("pushes_failed", count=len(failed), dropped=len(failed) - len(retry_ids))

    async with runtime.begin_transaction() as transaction:
        await transaction.session.execute(
            delete(PushDelivery)
            .where(PushDelivery.id.in_(set(leased_ids) - retry_ids))
            .execution_options(synchronize_session=False)
        )
        if retry_ids:
            await schedule_retries(transaction, retry_ids)
        if rejected:
            tokens = [push.token.value for push in rejected]
            await transaction.session.execute(
                delete(DeviceToken).where(DeviceToken.token.in_(tokens))
            )
    return True


async def send_push(sender: PushSender, push: Push) -> Outcome:
    try:
        await sender.send(push.token, push.text.title, push.text.body, push.data)
    except InvalidPushTokenError:
        return Outcome.INVALID_TOKEN
    except ServiceUnavailableError:
        return Outcome.FAILED
    except Exception:
        # Raising would leave the whole batch leased, and its sent pushes would be sent again.
        logger.exception("push_sender_failed", delivery_id=push.delivery_id)
        return Outcome.FAILED
    return Outcome.SENT


async def schedule_retries(transaction: Transaction, delivery_ids: set[int]) -> None:
    """The delays after the first three attempts are 5, 20 and 45 seconds."""
    attempt_count = PushDelivery.attempt_count
    delay = literal(RETRY_DELAY).op("*")(attempt_count * attempt_count).self_group()
    await transaction.session.execute(
        update(PushDelivery)
        .where(PushDelivery.id.in_(delivery_ids))
        .values(available_at=literal(transaction.now) + delay)
        .execution_options(synchronize_session=False)
    )
