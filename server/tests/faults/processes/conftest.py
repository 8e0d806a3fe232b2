"""Two API processes and two workers, on one database and one Redis.

`marketplace` replaces the in-process one, so `client` and `operator` call the first API.
"""

from contextlib import AsyncExitStack

import pytest

from tests.support.clusters import (
    create_http_client,
    open_cluster_marketplace,
    open_test_cluster,
    wait_until_subscribed,
)
from tests.support.sockets import SocketFactory
from tests.support.waiting import wait_until


@pytest.fixture(scope="package")
async def cluster(tmp_path_factory):
    async with open_test_cluster("faults", tmp_path_factory.mktemp("cluster")) as cluster:
        yield cluster


@pytest.fixture(scope="package")
def apis(cluster):
    return [cluster.add_api(), cluster.add_api()]


@pytest.fixture(scope="package")
def workers(cluster):
    return [cluster.add_worker(), cluster.add_worker()]


def count_unhandled_errors(process):
    return process.read_output().count('"unhandled_error"')


@pytest.fixture
async def marketplace(cluster, apis, workers):
    """An empty marketplace. Whatever the previous test stopped is running again."""
    await cluster.start()
    async with open_cluster_marketplace(cluster, apis[0]) as marketplace:
        error_count = sum(map(count_unhandled_errors, apis))
        yield marketplace
        assert sum(map(count_unhandled_errors, apis)) <= error_count
        cluster.services.reset()
        await cluster.start()
        await marketplace.end_push_delays()
        await marketplace.wait_until_outbox_is_empty()
        await wait_until(marketplace.try_to_delete_all_rows)
        cluster.services.reset()


@pytest.fixture
async def second_http_client(apis):
    async with create_http_client(apis[1]) as http_client:
        yield http_client


@pytest.fixture
async def socket_factories(cluster, marketplace, apis):
    """One factory for each API process."""
    factories = [SocketFactory(marketplace, api.url) for api in apis]
    for factory in factories:
        # A process subscribes to Redis at its first connection, even a refused one.
        await factory.attempt_connection(None)
    await wait_until_subscribed(cluster, len(apis))
    yield factories
    for factory in factories:
        await factory.disconnect_sockets()


@pytest.fixture
def sockets(socket_factories):
    return socket_factories[0]


@pytest.fixture
async def start_extra_api(cluster, marketplace):
    """Return a function that starts an API process with other settings, and gives its client."""
    async with AsyncExitStack() as stack:

        async def start_api(**settings):
            api = cluster.add_api(**settings)
            stack.callback(cluster.remove_process, api)
            await api.start()
            return api, await stack.enter_async_context(create_http_client(api))

        yield start_api
