"""Migrations upgrade an empty and a populated database to exactly the models' schema."""

import os

import pytest
from sqlalchemy import text

from hansap.database import create_sync_engine, migrate_database
from hansap.migrations.metadata import metadata
from hansap_dev.seed import seed_database
from tests.support.databases import build_settings, open_empty_database
from tests.support.times import START_TIME

# PostgreSQL's own normal form of each definition. `alembic check` compares neither index
# predicates nor generated expressions nor check constraints.
DESCRIBE_SCHEMA = """
    WITH tables AS (
        SELECT oid, relname, relpersistence, reloptions FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
            AND relname <> 'alembic_version'
    )
    SELECT concat_ws(' ', relname, relpersistence, reloptions) FROM tables
    UNION ALL
    SELECT concat_ws(
        ' ', relname, attname, format_type(atttypid, atttypmod), attnotnull, attidentity,
        attgenerated, pg_get_expr(adbin, adrelid)
    )
    FROM tables JOIN pg_attribute ON attrelid = tables.oid AND attnum > 0 AND NOT attisdropped
    LEFT JOIN pg_attrdef ON adrelid = attrelid AND adnum = attnum
    UNION ALL
    SELECT concat_ws(' ', relname, conname, pg_get_constraintdef(pg_constraint.oid))
    FROM tables JOIN pg_constraint ON conrelid = tables.oid
    UNION ALL
    SELECT pg_get_indexdef(indexrelid) FROM tables JOIN pg_index ON indrelid = tables.oid
"""


def execute_sql(database_url, statement):
    with create_sync_engine(database_url).begin() as connection:
        result = connection.execute(text(statement))
        return result.scalars().all() if result.returns_rows else []


def describe_schema(database_url):
    return set(execute_sql(database_url, DESCRIBE_SCHEMA))


def read_all_rows(database_url):
    return {
        table.name: sorted(execute_sql(database_url, f"SELECT {table}::text FROM {table}"))
        for table in metadata.sorted_tables
    }


@pytest.fixture(scope="module")
def model_schema():
    with open_empty_database(f"hansap_test_models_{os.getpid()}") as url:
        execute_sql(url, "CREATE EXTENSION cube")
        metadata.create_all(create_sync_engine(url))
        return describe_schema(url)


@pytest.fixture
def empty_url():
    with open_empty_database(f"hansap_test_migrations_{os.getpid()}") as url:
        yield url


def test_empty_database_is_upgraded_to_the_models_schema(empty_url, model_schema):
    migrate_database(empty_url)

    assert describe_schema(empty_url) == model_schema


@pytest.mark.parametrize(
    "change",
    [
        "DROP INDEX ix_bids_one_won;"
        " CREATE UNIQUE INDEX ix_bids_one_won ON bids (order_id) WHERE state = 'lost'",
        "ALTER TABLE ratings DROP CONSTRAINT ck_ratings_stars,"
        " ADD CONSTRAINT ck_ratings_stars CHECK (stars BETWEEN 0 AND 5)",
        "ALTER TABLE orders ALTER COLUMN site_point DROP EXPRESSION",
    ],
    ids=["index predicate", "check constraint", "generated expression"],
)
def test_comparison_detects_a_drift(empty_url, model_schema, change):
    migrate_database(empty_url)

    execute_sql(empty_url, change)

    assert len(describe_schema(empty_url) - model_schema) == 1


@pytest.mark.usefixtures("logs")
async def test_populated_database_keeps_its_rows_through_every_later_revision(
    empty_url, model_schema
):
    migrate_database(empty_url, "0001")
    await seed_database(build_settings(empty_url), START_TIME)
    expected_rows = read_all_rows(empty_url)
    assert all(expected_rows[name] for name in ("orders", "bids", "messages", "ratings"))

    migrate_database(empty_url)

    assert read_all_rows(empty_url) == expected_rows
    assert describe_schema(empty_url) == model_schema


def test_repeated_upgrade_changes_nothing(empty_url, model_schema):
    migrate_database(empty_url)

    migrate_database(empty_url)

    assert describe_schema(empty_url) == model_schema
