from tests.support.times import HOUR, MINUTE


async def load_actions(user, order):
    return set((await user.load_order(order))["allowedActions"])


async def test_actions_on_an_open_order(marketplace, client, operator):
    order = await marketplace.post_order(client)

    assert await load_actions(client, order) == {"raise_price", "cancel"}
    assert await load_actions(operator, order) == {"accept"}


async def test_actions_during_bidding(marketplace, client, operator):
    other_operator = await marketplace.create_operator()
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    assert await load_actions(client, order) == {"choose", "cancel"}
    assert await load_actions(operator, order) == {"bid", "withdraw_bid"}
    assert await load_actions(other_operator, order) == {"bid"}


async def test_actions_after_bidding_has_ended(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)
    await marketplace.advance_by(60 * MINUTE)

    assert await load_actions(client, order) == {"choose", "cancel"}
    assert await load_actions(operator, order) == {"withdraw_bid"}


async def test_actions_on_an_assigned_job(marketplace, client, operator):
    job = await marketplace.create_job(client, operator)

    assert await load_actions(client, job) == {"cancel", "chat"}
    assert await load_actions(operator, job) == {"cancel", "chat", "hand_over"}


async def test_actions_at_the_start(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)

    client_actions = {"cancel", "chat", "complete", "report_no_show", "confirm_work_record"}
    assert await load_actions(client, job) == client_actions
    assert await load_actions(operator, job) == {"cancel", "chat", "enter_work_record"}


async def test_actions_after_the_first_work_day(marketplace, client, operator):
    job = await marketplace.create_started_job(client, operator)
    await marketplace.advance_by(9 * HOUR)

    assert await load_actions(client, job) == {"chat", "complete", "confirm_work_record"}


async def test_actions_while_a_no_show_is_pending(marketplace, client, operator):
    job = await marketplace.create_reported_job(client, operator)

    client_actions = {"cancel", "chat", "complete", "confirm_work_record", "post_again"}
    assert await load_actions(client, job) == client_actions
    assert await load_actions(operator, job) == {"chat", "dispute_no_show", "enter_work_record"}


async def test_client_can_post_again_while_a_no_show_is_disputed(marketplace, client, operator):
    job = await marketplace.create_reported_job(client, operator)

    await operator.dispute_no_show(job)

    assert "post_again" in await load_actions(client, job)


async def test_actions_on_a_completed_job(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)

    assert await load_actions(client, job) == {"chat", "confirm_work_record", "rate", "post_again"}
    assert await load_actions(operator, job) == {"chat", "enter_work_record", "rate", "mark_paid"}


async def test_cancelled_order_can_be_posted_again(marketplace, client):
    order = await marketplace.post_order(client)
    await client.cancel_order(order)

    assert await load_actions(client, order) == {"post_again"}


async def test_expired_order_can_be_posted_again(marketplace, client):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.advance_by(60 * MINUTE)

    assert await load_actions(client, order) == {"post_again"}


async def test_restricted_operator_is_offered_no_accept(marketplace, client, operator):
    await marketplace.record_cancel_strikes(operator, 3, as_operator=True)

    assert await load_actions(operator, await marketplace.post_order(client)) == set()
