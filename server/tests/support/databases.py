from contextlib import contextmanager

from hansap.database import migrate_database
from hansap_dev.databases import (
    connect_for_maintenance,
    create_database_if_missing,
    drop_database,
    replace_database_name,
)
from hansap_dev.settings import DevelopmentSettings

# Several test processes share PostgreSQL's default limit of 100 connections.
POOL_SIZE = 5


@contextmanager
def open_test_database(name):
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    url = replace_database_name(DevelopmentSettings().database_url, name)
    create_database_if_missing(url)
    try:
        with connect_for_maintenance(url) as (connection, quoted_name):
            connection.exec_driver_sql(f"ALTER DATABASE {quoted_name} SET synchronous_commit = off")
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


def build_settings(database_url, *, pool_size=POOL_SIZE):
    return DevelopmentSettings(
        database_url=database_url, database_pool_size=pool_size, redis_url=None
    )
