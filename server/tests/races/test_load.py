"""Many requests at once, each on a database connection of its own."""

import asyncio
from collections import Counter

import pytest

from hansap.runtime import Runtime
from tests.support.databases import USES_MANY_CONNECTIONS, build_settings
from tests.support.responses import get_error, get_json

pytestmark = [USES_MANY_CONNECTIONS, pytest.mark.usefixtures("large_pool")]

POOL_SIZE = 40


@pytest.fixture
async def large_pool(marketplace, shared_app, database_url):
    runtime = Runtime(
        build_settings(database_url, pool_size=POOL_SIZE), marketplace.runtime.adapters
    )
    shared_app.state.runtime = runtime
    yield
    shared_app.state.runtime = marketplace.runtime
    connection_count = runtime.engine.pool.checkedin()
    await runtime.close()
    assert connection_count == POOL_SIZE


async def test_200_concurrent_accepts_have_one_winner_whose_retry_succeeds(marketplace, client):
    operators = await marketplace.create_operators(200)
    order = await marketplace.post_order(client)

    responses = await asyncio.gather(*(operator.accept_order(order) for operator in operators))

    results = [get_error(response) for response in responses]
    assert Counter(results) == {(200, None): 1, (409, "order_already_taken"): 199}
    winner = operators[results.index((200, None))]
    assert get_json(await winner.accept_order(order))["assignedOperatorId"] == winner.id
    assert await marketplace.execute_sql(
        "SELECT sum(monthly_action_count) FROM operator_profiles"
    ) == [(1,)]
    assert await marketplace.count_pushes(client, "order_accepted") == 1


async def test_free_operator_acting_on_50_orders_at_once_gets_exactly_5(
    marketplace, client, operator
):
    general_orders = [await marketplace.post_order(client) for _ in range(25)]
    urgent_orders = [await marketplace.post_order(client, "urgent") for _ in range(25)]

    responses = await asyncio.gather(
        *map(operator.accept_order, general_orders), *map(operator.submit_bid, urgent_orders)
    )

    results = Counter(map(get_error, responses))
    assert results == {(200, None): 5, (402, "action_limit_reached"): 45}
    assert await marketplace.count_rows("bids") + len(await operator.load_items("/me/jobs")) == 5
