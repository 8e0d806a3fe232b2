from contextlib import contextmanager

import pytest
from sqlalchemy import text

from hansap.database import migrate_database
from hansap.migrations.metadata import metadata
from hansap_dev.databases import (
    connect_for_maintenance,
    create_database_if_missing,
    drop_database,
    replace_database_name,
)
from hansap_dev.settings import DevelopmentSettings

# Several test processes share PostgreSQL's default limit of 100 connections.
POOL_SIZE = 5
# One test process runs every test with this mark, so their connections never add up.
USES_MANY_CONNECTIONS = pytest.mark.xdist_group("many_connections")

DELETE_ALL_ROWS = "; ".join(f"DELETE FROM {table}" for table in reversed(metadata.sorted_tables))


@contextmanager
def open_empty_database(name):
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    url = replace_database_name(DevelopmentSettings().database_url, name)
    create_database_if_missing(url)
    try:
        with connect_for_maintenance(url) as (connection, quoted_name):
            connection.exec_driver_sql(f"ALTER DATABASE {quoted_name} SET synchronous_commit = off")
        yield url
    finally:
        drop_database(url)


@contextmanager
def open_test_database(name):
    with open_empty_database(name) as url:
        migrate_database(url)
        yield url


async def delete_all_rows(runtime):
    async with runtime.engine.begin() as connection:
        await connection.execute(text(DELETE_ALL_ROWS))


def build_settings(database_url, *, pool_size=POOL_SIZE):
    return DevelopmentSettings(
        database_url=database_url, database_pool_size=pool_size, redis_url=None
    )
