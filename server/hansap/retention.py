"""Deleting the rows that have served their purpose."""

from datetime import timedelta

from sqlalchemy import delete, update

from hansap.auth.models import AuthSession, SignInChallenge
from hansap.auth.sessions import revoke_sessions
from hansap.korean_time import to_korean_date
from hansap.notifications.models import Notification, OutboxEvent
from hansap.orders.models import PriceTally
from hansap.orders.price_guide import GUIDE_PERIOD
from hansap.rate_limits import RateLimitWindow
from hansap.runtime import Runtime
from hansap.users.models import User

OUTBOX_RETENTION = timedelta(days=7)
INBOX_RETENTION = timedelta(days=90)


async def delete_expired_rows(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    statements = (
        delete(SignInChallenge).where(SignInChallenge.expires_at <= now),
        delete(RateLimitWindow).where(RateLimitWindow.ends_at <= now),
        delete(OutboxEvent).where(OutboxEvent.expanded_at <= now - OUTBOX_RETENTION),
        delete(Notification).where(Notification.created_at <= now - INBOX_RETENTION),
        delete(PriceTally).where(PriceTally.completed_on <= to_korean_date(now) - GUIDE_PERIOD),
        update(User)
        .where(
            User.deleted_at.is_not(None),
            User.deleted_subject_hash.is_not(None),
            User.restricted_until.is_(None) | (User.restricted_until <= now),
        )
        .values(deleted_subject_hash=None),
    )
    # One transaction each, so that a long delete holds no lock on the other tables.
    for statement in statements:
        async with runtime.begin_transaction() as transaction:
            await transaction.session.execute(statement)
    async with runtime.begin_transaction() as transaction:
        await revoke_sessions(transaction, AuthSession.expires_at <= now)
