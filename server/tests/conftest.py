import os
import time

import httpx2
import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from hansap.app import create_app
from hansap_dev.clocks import ManualClock
from hansap_dev.fakes import Fakes
from tests.support.databases import build_settings, delete_all_rows, open_test_database
from tests.support.marketplace import Marketplace
from tests.support.sockets import SocketFactory, serve_app
from tests.support.times import START_TIME

# The server logs these and carries on, so a test would otherwise pass over them.
FAILURE_EVENTS = ("unhandled_error", "database_unavailable", "due_order_failed")


@pytest.fixture(scope="session")
def database_url():
    with open_test_database(f"hansap_test_{os.getpid()}") as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url):
    """Built once, because assembling the routes takes longer than most tests."""
    app = create_app(build_settings(database_url), Fakes().build_adapters(ManualClock(START_TIME)))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def http_client(shared_app):
    transport = httpx2.ASGITransport(shared_app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://hansap") as http_client:
        yield http_client


@pytest.fixture
def logs():
    with capture_logs() as entries:
        yield entries
    failures = [entry for entry in entries if entry["event"] in FAILURE_EVENTS]
    assert failures == []


@pytest.fixture
async def marketplace(shared_app, http_client, database_url, logs):
    """An empty marketplace with new fakes, at START_TIME."""
    runtime = shared_app.state.runtime
    clock, fakes = runtime.adapters.clock, Fakes()
    clock.now = START_TIME
    runtime.adapters = fakes.build_adapters(clock)
    runtime.settings = build_settings(database_url)
    await delete_all_rows(runtime)
    return Marketplace(runtime, http_client, clock, fakes)


@pytest.fixture
async def client(marketplace):
    return await marketplace.create_client()


@pytest.fixture
async def operator(marketplace):
    """On the Free plan, 10 km from the site."""
    return await marketplace.create_operator()


@pytest.fixture(scope="session")
async def server_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
async def sockets(marketplace, server_url):
    factory = SocketFactory(marketplace, server_url)
    yield factory
    await factory.close_sockets()


@pytest.fixture(params=["UTC", "America/Los_Angeles", "Pacific/Kiritimati"])
async def time_zone(request, shared_app):
    """Put the process and its database sessions in a zone behind Korea, and in one ahead of it."""
    engine = shared_app.state.runtime.engine
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("TZ", request.param)
        monkeypatch.setenv("PGTZ", request.param)
        time.tzset()
        await engine.dispose()
        async with engine.connect() as connection:
            assert await connection.scalar(text("SHOW TIME ZONE")) == request.param
        yield request.param
    time.tzset()
    await engine.dispose()
