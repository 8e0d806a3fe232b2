"""Forces two transactions to overlap, and decides which one gets the contested row first."""

import asyncio
from functools import partial

from sqlalchemy import text

from tests.support.waiting import wait_until

COUNT_LOCK_WAITERS = (
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def has_lock_waiters(marketplace, expected_count):
    return await marketplace.execute_sql(COUNT_LOCK_WAITERS) == [(expected_count,)]


async def race_for_row(marketplace, table_name, row_id, first_call, second_call):
    """Hold the row's lock until both coroutines wait for a lock, and return their results.

    They get the row in the given order, unless one has already written a foreign key to it:
    PostgreSQL lets that transaction bypass the queue.
    """
    tasks = []
    async with marketplace.runtime.engine.begin() as connection:
        await connection.execute(
            text(f"SELECT FROM {table_name} WHERE id = :id FOR NO KEY UPDATE"), {"id": row_id}
        )
        for call in (first_call, second_call):
            tasks.append(asyncio.create_task(call))
            await wait_until(partial(has_lock_waiters, marketplace, len(tasks)))
    return await asyncio.gather(*tasks)


async def race_for_order(marketplace, order, first_call, second_call):
    return await race_for_row(marketplace, "orders", order["id"], first_call, second_call)


async def race_for_user(marketplace, user, first_call, second_call):
    return await race_for_row(marketplace, "users", user.id, first_call, second_call)
