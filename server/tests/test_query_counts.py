"""A list runs the same number of statements, however many rows it has."""

from sqlalchemy import event


async def count_statements(marketplace, user, path, expected_row_count):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    engine = marketplace.runtime.autocommit_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        items = await user.load_items(path)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    assert len(items) == expected_row_count
    assert statements != []
    return len(statements)


async def add_rated_job(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await client.rate_order(job, tags=["on_time"])
    await operator.rate_order(job)
    await marketplace.send_message(operator, job)


async def test_bid_list(marketplace, client):
    order = await marketplace.post_order(client, "monthly", workDate=marketplace.get_date(20))
    path = f"/orders/{order['id']}/bids"
    operators = await marketplace.create_operators(5)
    for operator in operators:
        await operator.add_equipment()
    await add_rated_job(marketplace, client, operators[0])
    await add_rated_job(marketplace, client, operators[1])
    await marketplace.place_bid(operators[0], order)
    count_for_one_bid = await count_statements(marketplace, client, path, 1)

    for operator in operators[1:]:
        await marketplace.place_bid(operator, order)

    assert await count_statements(marketplace, client, path, 5) == count_for_one_bid


async def test_history_page_and_chat_list(marketplace, client):
    paths = ("/me/work-history", "/me/orders", "/threads")
    await add_rated_job(marketplace, client, await marketplace.create_operator())
    counts_for_one_job = [await count_statements(marketplace, client, path, 1) for path in paths]

    for operator in await marketplace.create_operators(3):
        await add_rated_job(marketplace, client, operator)

    assert [
        await count_statements(marketplace, client, path, 4) for path in paths
    ] == counts_for_one_job
