"""Creating and dropping the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, make_url, text

from hansap.database import check_connection, create_sync_engine

MAINTENANCE_DATABASE = "postgres"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_for_maintenance(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the same server, and the quoted name of `database_url`'s database."""
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE)
    check_connection(maintenance_url, reported_url=database_url)
    engine = create_sync_engine(maintenance_url).execution_options(isolation_level="AUTOCOMMIT")
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /hansap_dev.")
    with engine.connect() as connection:
        yield connection, engine.dialect.identifier_preparer.quote_identifier(name)


def create_database_if_missing(database_url: str) -> None:
    with connect_for_maintenance(database_url) as (connection, quoted_name):
        is_present = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not is_present:
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    with connect_for_maintenance(database_url) as (connection, quoted_name):
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
