import socket
from contextlib import AsyncExitStack
from dataclasses import dataclass, field, replace

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer

from hansap.adapters.production import open_production_adapters
from hansap.settings import ProductionSettings


@dataclass
class MockService:
    """An HTTP service that records each request and answers with `status` and `body`."""

    url: str = ""
    status: int = 200
    body: object = None
    payloads: list = field(default_factory=list)
    authorizations: list = field(default_factory=list)

    async def handle_request(self, request):
        self.payloads.append(await request.json())
        self.authorizations.append(request.headers.get("Authorization"))
        return web.json_response(self.body, status=self.status)


@pytest.fixture
async def service():
    service, app = MockService(), web.Application()
    app.router.add_post("/api", service.handle_request)
    async with TestServer(app) as server:
        service.url = str(server.make_url("/api"))
        yield service


@pytest.fixture
def closed_port():
    """A port that this test holds and that refuses connections."""
    with socket.socket() as holder:
        holder.bind(("127.0.0.1", 0))
        yield holder.getsockname()[1]


@pytest.fixture
def silent_port():
    """A port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def production_values(monkeypatch, closed_port):
    """The required production settings, in an environment that sets none."""
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    return {
        "database_url": f"postgresql://hansap:hunter2@127.0.0.1:{closed_port}/hansap",
        "session_secret": "s" * 32,
        "hash_secret": "h" * 32,
        "redis_url": f"redis://127.0.0.1:{closed_port}",
        "smtp_host": "127.0.0.1",
        "email_sender": "Hansap <no-reply@hansap.example>",
        "push_gateway_url": f"http://127.0.0.1:{closed_port}/api",
    }


@pytest.fixture
async def use_production_adapters(marketplace, production_values, closed_port):
    """Return a function that gives the application the production adapters, but the test clock."""
    async with AsyncExitStack() as stack:

        async def install_adapters(**overrides):
            values = production_values | {"smtp_port": closed_port} | overrides
            adapters = await stack.enter_async_context(
                open_production_adapters(ProductionSettings(**values))
            )
            marketplace.runtime.adapters = replace(adapters, clock=marketplace.clock)

        yield install_adapters
