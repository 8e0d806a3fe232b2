from tests.support.marketplace import get_error, get_json


async def test_first_accept_assigns_the_order_at_its_price(market):
    client, operator = await market.create_client(), await market.create_operator()
    order = await market.post_order(client)

    accepted = get_json(await operator.post(f"/orders/{order['id']}/accept"))

    assert accepted["state"] == "assigned"
    assert accepted["assignedOperatorId"] == operator.id
    assert accepted["agreedPriceKrw"] == 400_000


async def test_second_operator_gets_already_taken(market):
    client = await market.create_client()
    winner, loser = await market.create_operator(), await market.create_operator()
    order = await market.post_order(client)
    await winner.post(f"/orders/{order['id']}/accept")

    response = await loser.post(f"/orders/{order['id']}/accept")

    assert get_error(response) == (409, "order_already_taken")


async def test_accept_sends_a_dispatch_push_to_the_client(market):
    client, operator = await market.create_client(), await market.create_operator()
    order = await market.post_order(client)

    await operator.post(f"/orders/{order['id']}/accept")

    [push] = await market.get_pushes(client)
    assert push.data["kind"] == "order_accepted"
    assert push.data["orderId"] == order["id"]
