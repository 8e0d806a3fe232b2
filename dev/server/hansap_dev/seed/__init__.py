"""Seed data. It is written through the real services, so it obeys every rule."""

from datetime import datetime

import structlog
from sqlalchemy import exists, select

from hansap.background import drain_outbox, run_due_jobs
from hansap.errors import ApiError
from hansap.orders.enums import OrderState
from hansap.orders.models import has_state
from hansap.settings import Settings
from hansap.users.models import User
from hansap_dev.seed.history import seed_history
from hansap_dev.seed.marketplace import seed_marketplace
from hansap_dev.seed.seeder import Seeder

logger = structlog.get_logger()


async def seed_database(settings: Settings, now: datetime) -> None:
    """Seed the history of an empty database, and fresh orders whenever none is open."""
    seeder = Seeder(settings, now)
    await run_due_jobs(seeder.runtime)
    async with seeder.runtime.begin_transaction() as transaction:
        has_users = await transaction.session.scalar(select(exists(User)))
        is_open = exists().where(has_state(OrderState.OPEN))
        has_open_order = await transaction.session.scalar(select(is_open))
    try:
        if not has_users:
            await seed_history(seeder, now)
        if not has_open_order:
            await seed_marketplace(seeder, now)
    except ApiError as error:
        # Trying the app can restrict, block or delete the seeded accounts.
        logger.warning("seeding_stopped", reason=str(error))
    await drain_outbox(seeder.runtime)
    await seeder.runtime.close()
