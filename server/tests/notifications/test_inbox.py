import pytest

from hansap.background import drain_outbox
from tests.support.responses import select_fields
from tests.support.times import MINUTE


@pytest.fixture
async def entries(marketplace, client, operator):
    """The client's inbox after a dispatch and, a minute later, its cancellation."""
    job = await marketplace.create_job(client, operator)
    marketplace.clock.now += MINUTE
    await operator.cancel_order(job)
    await drain_outbox(marketplace.runtime)
    return await client.load_items("/notifications")


async def load_unread_count(user):
    return (await user.load_json("/notifications/unread-count"))["count"]


async def test_entries_come_latest_first(entries):
    assert [entry["kind"] for entry in entries] == ["order_cancelled", "order_accepted"]


async def test_entry_names_its_order_and_role(client, entries):
    [order] = await client.load_items("/me/orders")

    expected = {"orderId": order["id"], "role": "client", "isRead": False}
    assert select_fields(entries[0], expected) == expected


@pytest.mark.usefixtures("entries")
async def test_entries_follow_a_change_of_language(client):
    await client.update_account(locale="en")

    assert (await client.load_items("/notifications"))[0]["title"] == "Order cancelled"


async def test_one_entry_can_be_marked_read(client, entries):
    await client.post("/notifications/read", {"notificationId": entries[1]["id"]})

    assert [entry["isRead"] for entry in await client.load_items("/notifications")] == [False, True]
    assert await load_unread_count(client) == 1


@pytest.mark.usefixtures("entries")
async def test_all_entries_can_be_marked_read(client):
    await client.post("/notifications/read", {})

    assert await load_unread_count(client) == 0


async def test_another_user_cannot_mark_an_entry_read(client, operator, entries):
    await operator.post("/notifications/read", {"notificationId": entries[0]["id"]})

    assert await load_unread_count(client) == 2


async def test_silenced_push_still_enters_the_inbox(marketplace, client, operator):
    await client.update_account(notifyOrderUpdates=False)

    await marketplace.create_job(client, operator)

    assert (await marketplace.get_pushes(client), await load_unread_count(client)) == ([], 1)


async def test_new_orders_and_chat_messages_stay_out_of_the_inbox(marketplace, client, operator):
    await marketplace.send_message(client, await marketplace.create_job(client, operator))
    await marketplace.post_order(client)

    assert await marketplace.count_pushes(operator) == 2
    assert await operator.load_items("/notifications") == []
