"""Connections to PostgreSQL, and the schema migration command (`python -m hansap.database`)."""

import alembic.command
import alembic.config
import sqlalchemy
from sqlalchemy import URL, NullPool, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from hansap.settings import DatabaseSettings, load_settings

CONNECT_ARGUMENTS = {"connect_timeout": 5}
POOL_TIMEOUT_SECONDS = 10


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound values include phone numbers and tokens, and exception text reaches the logs.
        hide_parameters=True,
    )


def create_sync_engine(database_url: str) -> sqlalchemy.Engine:
    """Return an engine without a pool, for migrations and other one-off commands."""
    return sqlalchemy.create_engine(
        build_driver_url(database_url), connect_args=CONNECT_ARGUMENTS, poolclass=NullPool
    )


def check_connection(database_url: str, *, reported_url: str | None = None) -> None:
    """Exit with one message, which omits any password, unless `database_url` connects."""
    try:
        create_sync_engine(database_url).connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        url = make_url(reported_url or database_url)
        raise SystemExit(
            f"Cannot connect to PostgreSQL at DATABASE_URL={url}: {reason}\n"
            "Start PostgreSQL, or set DATABASE_URL=postgresql://user:password@host:5432/database."
        ) from None


def create_alembic_config(database_url: str) -> alembic.config.Config:
    config = alembic.config.Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "hansap:migrations")
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    check_connection(database_url)
    alembic.command.upgrade(create_alembic_config(database_url), revision)


if __name__ == "__main__":
    migrate_database(load_settings(DatabaseSettings).database_url)
