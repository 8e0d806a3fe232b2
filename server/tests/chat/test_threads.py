"""The chat list and the message history over HTTP."""

import pytest

from tests.support.responses import get_ids
from tests.support.times import MINUTE


@pytest.fixture
async def job(marketplace, client, operator):
    return await marketplace.create_job(client, operator)


async def send_messages(marketplace, sender, job, count):
    for index in range(count):
        await marketplace.send_message(sender, job, f"메시지 {index + 1}")


async def test_assignment_opens_a_thread_for_both_parties(client, operator, job):
    for party, counterpart in ((client, operator), (operator, client)):
        [thread] = await party.load_items("/threads")
        assert (thread["id"], thread["counterpart"]["id"]) == (job["threadId"], counterpart.id)


async def test_list_shows_the_last_message_and_the_recipients_unread_count(
    marketplace, client, operator, job
):
    await send_messages(marketplace, client, job, 2)

    [own_thread], [thread] = (
        await client.load_items("/threads"),
        await operator.load_items("/threads"),
    )

    assert (thread["lastMessage"]["text"], thread["unreadCount"]) == ("메시지 2", 2)
    assert own_thread["unreadCount"] == 0


async def test_unread_count_covers_every_thread(marketplace, client, operator, job):
    await send_messages(marketplace, client, job, 2)
    await send_messages(marketplace, client, await marketplace.create_job(client, operator), 1)

    assert await operator.load_json("/threads/unread-count") == {"count": 3}


async def test_thread_with_the_latest_message_comes_first(marketplace, client, operator, job):
    marketplace.clock.now += MINUTE
    later_job = await marketplace.create_job(client, operator)
    marketplace.clock.now += MINUTE

    await marketplace.send_message(client, job)

    assert get_ids(await operator.load_items("/threads")) == [
        job["threadId"],
        later_job["threadId"],
    ]


async def test_history_pages_backwards_from_the_latest_message(marketplace, client, job):
    await send_messages(marketplace, client, job, 5)

    pages = await client.load_pages(f"/threads/{job['threadId']}/messages", limit=2)

    assert list(map(get_ids, pages)) == [[4, 5], [2, 3], [1]]


@pytest.mark.parametrize(
    ("after_id", "expected_pages"), [(0, [[1, 2], [3, 4], [5]]), (2, [[3, 4], [5]]), (5, [[]])]
)
async def test_missed_messages_page_forwards_from_the_last_id(
    marketplace, client, job, after_id, expected_pages
):
    await send_messages(marketplace, client, job, 5)

    pages = await client.load_pages(
        f"/threads/{job['threadId']}/messages", afterId=after_id, limit=2
    )

    assert list(map(get_ids, pages)) == expected_pages
