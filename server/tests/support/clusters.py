"""The test helpers, directed at production processes instead of the in-process application."""

import os
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import UTC, datetime

import httpx2
from redis.asyncio import Redis
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from hansap.runtime import Runtime
from hansap_dev.clocks import ManualClock
from hansap_dev.cluster import open_cluster
from hansap_dev.databases import connect_for_maintenance
from hansap_dev.fakes import Fakes
from tests.support.databases import build_settings, delete_all_rows, open_test_database
from tests.support.marketplace import Marketplace
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

PROCESS_POOL_SIZE = 3
# The processes run on the system clock. An order this far ahead is valid at any time of day.
DAYS_AHEAD = 5


@asynccontextmanager
async def open_test_cluster(name, log_directory):
    with open_test_database(f"hansap_test_{name}_{os.getpid()}") as database_url:
        settings = build_settings(database_url, pool_size=PROCESS_POOL_SIZE)
        async with open_cluster(settings, log_directory) as cluster:
            yield cluster


def create_http_client(api):
    return httpx2.AsyncClient(base_url=api.url, timeout=TIMEOUT_SECONDS, trust_env=False)


def route_actor(actor, http_client):
    """Return the same signed-in user, calling another API process."""
    return replace(actor, http_client=http_client)


class ClusterMarketplace(Marketplace):
    def build_order_input(self, order_type="general", **overrides):
        defaults = {"workDate": self.get_date(DAYS_AHEAD)}
        return super().build_order_input(order_type, **defaults | overrides)

    async def move_order_back(self, order, duration):
        """Make `duration` pass for one order."""
        columns = ("starts_at", "work_ends_at", "bidding_ends_at", "reminder_due_at")
        changes = ", ".join(f"{column} = {column} - :duration" for column in columns)
        await self.execute_sql(
            f"UPDATE orders SET {changes}, work_date = work_date - :days WHERE id = :id",
            duration=duration,
            days=duration.days,
            id=order["id"],
        )

    async def end_push_delays(self):
        """Make every lease, retry delay and in-room delay end now."""
        # A chat event that the worker expanded after the update would keep its in-room delay.
        await self.wait_for_no_rows("SELECT FROM outbox_events WHERE expanded_at IS NULL")
        await self.execute_sql(
            "UPDATE push_deliveries SET available_at = now()"
            " WHERE id IN (SELECT id FROM push_deliveries FOR UPDATE SKIP LOCKED)"
        )

    async def wait_until_outbox_is_empty(self):
        statement = (
            "SELECT FROM outbox_events WHERE expanded_at IS NULL"
            " UNION ALL SELECT FROM push_deliveries"
        )
        await self.wait_for_no_rows(statement)

    async def try_to_delete_all_rows(self):
        """Return False after a conflict with a job that a worker is still running."""
        try:
            await delete_all_rows(self.runtime)
        except DBAPIError:
            return False
        return True

    async def wait_for_no_rows(self, statement, **parameters):
        async def has_no_rows():
            return not await self.execute_sql(statement, **parameters)

        await wait_until(has_no_rows)

    async def wait_for_rows(self, statement, **parameters):
        return await wait_until(lambda: self.execute_sql(statement, **parameters))

    async def drop_connections(self):
        """Terminate every connection to this marketplace's own database."""
        await self.runtime.engine.dispose()
        database_url = self.runtime.settings.database_url
        with connect_for_maintenance(database_url) as (connection, _):
            pids = connection.scalars(
                text(
                    "SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = :name AND backend_type = 'client backend'"
                ),
                {"name": make_url(database_url).database},
            ).all()
            select_remaining = text("SELECT pid FROM pg_stat_activity WHERE pid = ANY(:pids)")
            await wait_until(lambda: not connection.scalar(select_remaining, {"pids": pids}))

    def allow_connections(self, is_allowed):
        with connect_for_maintenance(self.runtime.settings.database_url) as (connection, name):
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_allowed}")


@asynccontextmanager
async def open_cluster_marketplace(cluster, api):
    """Yield a marketplace whose requests go to `api`."""
    clock, fakes = ManualClock(datetime.now(UTC)), Fakes()
    runtime = Runtime(cluster.settings, fakes.build_adapters(clock))
    try:
        async with create_http_client(api) as http_client:
            yield ClusterMarketplace(runtime, http_client, clock, fakes)
    finally:
        await runtime.close()


def list_pushes(cluster, actor, kind):
    """Return the notifications of `kind` that the gateway has accepted for `actor`'s device."""
    notifications = (request.payload for request in cluster.services.push_gateway.requests)
    return [
        notification
        for notification in notifications
        if notification["tokens"] == [actor.device_token] and notification["data"]["kind"] == kind
    ]


async def wait_until_subscribed(cluster, process_count):
    async with Redis.from_url(cluster.redis_url) as redis:

        async def have_processes_subscribed():
            [(_, subscriber_count)] = await redis.pubsub_numsub("socketio")
            return subscriber_count >= process_count

        await wait_until(have_processes_subscribed)
