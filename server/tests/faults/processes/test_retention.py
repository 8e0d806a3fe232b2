"""A worker deletes the rows that are past their retention period, and no others."""

from tests.support.databases import USES_MANY_CONNECTIONS

pytestmark = USES_MANY_CONNECTIONS

# Table, time column, and that column's age at which a row is deleted.
RETENTION_PERIODS = (
    ("outbox_events", "expanded_at", "7 days"),
    ("notifications", "created_at", "90 days"),
    ("sign_in_challenges", "expires_at", "0 days"),
    ("rate_limit_windows", "ends_at", "0 days"),
    ("auth_sessions", "expires_at", "0 days"),
)


async def set_ages(marketplace, margin):
    """Make every row older than its retention period by `margin`."""
    for table, column, period in RETENTION_PERIODS:
        await marketplace.execute_sql(
            f"UPDATE {table} SET {column} = now() - interval '{period}' - interval '{margin}'"
        )


async def fill_tables(marketplace):
    await marketplace.create_job(
        await marketplace.create_client(), await marketplace.create_operator()
    )
    body = {"channel": "email", "destination": "kim@example.com"}
    await marketplace.http_client.post("/auth/codes", json=body)
    await marketplace.wait_until_outbox_is_empty()


async def count_table_rows(marketplace):
    return {table: await marketplace.count_rows(table) for table, _, _ in RETENTION_PERIODS}


async def restart_worker(worker):
    """A worker runs every job when it starts."""
    worker.kill()
    await worker.start()


async def test_rows_past_their_period_are_deleted(marketplace, workers):
    await fill_tables(marketplace)
    assert 0 not in (await count_table_rows(marketplace)).values()
    await set_ages(marketplace, "1 minute")

    await restart_worker(workers[0])

    # Sessions are the job's last step.
    await marketplace.wait_for_no_rows("SELECT FROM auth_sessions")
    assert set((await count_table_rows(marketplace)).values()) == {0}
    assert (
        await marketplace.count_rows("device_tokens"),
        await marketplace.count_rows("orders"),
    ) == (0, 1)


async def test_rows_within_their_period_are_kept(marketplace, workers):
    await fill_tables(marketplace)
    await set_ages(marketplace, "-10 minutes")
    expected_counts = await count_table_rows(marketplace)
    marker = await marketplace.create_client()
    await marketplace.execute_sql(
        "UPDATE auth_sessions SET expires_at = now() WHERE user_id = :id", id=marker.id
    )

    await restart_worker(workers[0])

    await marketplace.wait_for_no_rows(
        "SELECT FROM auth_sessions WHERE user_id = :id", id=marker.id
    )
    assert await count_table_rows(marketplace) == expected_counts
