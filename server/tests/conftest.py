import os

import httpx2
import pytest
from sqlalchemy import text

from hansap.app import create_app
from hansap.database import migrate_database
from hansap.migrations.metadata import metadata
from hansap_dev.clocks import ManualClock
from hansap_dev.databases import create_database_if_missing, drop_database, replace_database_name
from hansap_dev.fakes import Fakes
from hansap_dev.settings import DevelopmentSettings
from tests.support.marketplace import START_TIME, Marketplace

DELETE_ALL_ROWS = "; ".join(f"DELETE FROM {table}" for table in reversed(metadata.sorted_tables))


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test process, on the server that DATABASE_URL names."""
    url = replace_database_name(DevelopmentSettings().database_url, f"hansap_test_{os.getpid()}")
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
async def shared_app(database_url):
    """Built once, because assembling the routes takes longer than most tests."""
    settings = DevelopmentSettings(database_url=database_url, redis_url=None)
    app = create_app(settings, Fakes().build_adapters(ManualClock(START_TIME)))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def market(shared_app, database_url):
    """An empty marketplace with new fakes, at START_TIME."""
    runtime = shared_app.state.runtime
    clock, fakes = runtime.adapters.clock, Fakes()
    clock.now = START_TIME
    runtime.adapters = fakes.build_adapters(clock)
    runtime.settings = DevelopmentSettings(database_url=database_url, redis_url=None)
    async with runtime.engine.begin() as connection:
        await connection.execute(text(DELETE_ALL_ROWS))

    transport = httpx2.ASGITransport(shared_app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://hansap") as http_client:
        yield Marketplace(shared_app, http_client, clock, fakes)
