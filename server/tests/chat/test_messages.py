"""The chat events, over real sockets."""

import asyncio

import pytest

from tests.support.responses import get_ids
from tests.support.sockets import get_error_code
from tests.support.times import SECOND


@pytest.fixture
async def job(marketplace, client, operator):
    return await marketplace.create_job(client, operator)


@pytest.fixture
async def sender(sockets, client, job):
    """The client's socket, in the room."""
    return await sockets.connect_to_thread(client, job)


@pytest.fixture
async def recipient(sockets, operator, job):
    """The operator's socket, in the room."""
    return await sockets.connect_to_thread(operator, job)


async def load_messages(user, job):
    return await user.load_items(f"/threads/{job['threadId']}/messages", limit=100)


async def test_message_is_stored_acknowledged_and_emitted_to_the_room(
    operator, job, sender, recipient
):
    acknowledgement = await sender.send_message(job, "내일 뵙겠습니다")

    message = acknowledgement["data"]
    assert message["text"] == "내일 뵙겠습니다"
    assert await recipient.collect_payloads("message:new") == [message]
    assert await load_messages(operator, job) == [message]


async def test_recipient_outside_the_room_gets_only_thread_updated(sockets, operator, job, sender):
    socket = await sockets.connect_user(operator)

    await sender.send_message(job)

    assert await socket.collect_payloads("thread:updated") == [{"threadId": job["threadId"]}]
    assert await socket.collect_payloads("message:new") == []


async def test_resend_stores_and_emits_one_message(job, sender, recipient):
    first = await sender.send_message(job, clientMessageId="draft-1")

    resent = await sender.send_message(job, clientMessageId="draft-1")

    assert resent == first
    assert await recipient.collect_payloads("message:new") == [first["data"]]


async def test_client_message_id_is_scoped_to_its_sender(client, job, sender, recipient):
    await sender.send_message(job, clientMessageId="draft-1")
    await recipient.send_message(job, clientMessageId="draft-1")

    assert get_ids(await load_messages(client, job)) == [1, 2]


async def test_concurrent_messages_get_consecutive_ids_in_each_senders_order(
    client, job, sender, recipient
):
    texts = [str(number) for number in range(20)]

    await asyncio.gather(
        *(socket.send_message(job, text) for text in texts for socket in (sender, recipient))
    )

    messages = await load_messages(client, job)
    assert get_ids(messages) == list(range(1, 41))
    assert [message["text"] for message in messages if message["senderId"] == client.id] == texts


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param("🚜" * 2_000, None, id="2000 characters"),
        pytest.param("가" * 2_001, "invalid_input", id="2001 characters"),
        pytest.param(" \n", "invalid_input", id="blank"),
        pytest.param("a\0b", "invalid_input", id="NUL"),
        pytest.param("\ud83d", "invalid_input", id="lone surrogate"),
    ],
)
async def test_message_is_1_to_2000_valid_characters(job, sender, text, expected_code):
    assert get_error_code(await sender.send_message(job, text)) == expected_code


@pytest.mark.parametrize("payload", [None, "text", [1], {"threadId": 5, "text": "안녕"}])
async def test_malformed_payload_is_acknowledged_as_invalid(sender, payload):
    assert get_error_code(await sender.call_event("message", payload)) == "invalid_input"


@pytest.mark.parametrize(("read_ids", "expected_count"), [([2], 1), ([3, 1], 0)])
async def test_read_position_only_moves_forwards(
    operator, job, sender, recipient, read_ids, expected_count
):
    for _ in range(3):
        await sender.send_message(job)

    for message_id in read_ids:
        await recipient.mark_read(job, message_id)

    assert await operator.load_json("/threads/unread-count") == {"count": expected_count}


async def test_reading_past_the_last_message_does_not_cover_later_ones(
    operator, job, sender, recipient
):
    await recipient.mark_read(job, 99)
    await sender.send_message(job)

    await recipient.mark_read(job, 1)

    assert await operator.load_json("/threads/unread-count") == {"count": 0}


async def test_recipient_outside_the_room_is_pushed_at_once(
    marketplace, sockets, operator, job, sender
):
    await sockets.connect_user(operator)

    await sender.send_message(job, "도착하셨나요?")

    [push] = await marketplace.get_pushes(operator, "chat_message")
    assert (push.title, push.body) == ("김소장", "도착하셨나요?")
    assert push.data["threadId"] == job["threadId"]


async def test_recipient_in_another_room_is_pushed_at_once(
    marketplace, sockets, client, operator, job, sender
):
    await sockets.connect_to_thread(operator, await marketplace.create_job(client, operator))

    await sender.send_message(job)

    assert await marketplace.count_pushes(operator, "chat_message") == 1


@pytest.mark.usefixtures("recipient")
async def test_recipient_who_reconnected_without_joining_is_pushed_at_once(
    marketplace, sockets, operator, job, sender
):
    await sockets.connect_user(operator)

    await sender.send_message(job)

    assert await marketplace.count_pushes(operator, "chat_message") == 1


async def test_recipient_who_left_the_room_is_pushed_at_once(
    marketplace, operator, job, sender, recipient
):
    await recipient.call_event("leave", {"threadId": job["threadId"]})

    await sender.send_message(job)

    assert await marketplace.count_pushes(operator, "chat_message") == 1
    assert await recipient.collect_payloads("message:new") == []


async def test_recipient_who_reads_in_the_room_is_not_pushed(
    marketplace, operator, job, sender, recipient
):
    await sender.send_message(job)
    assert await marketplace.count_pushes(operator, "chat_message") == 0
    await recipient.mark_read(job, 1)

    await marketplace.advance_by(60 * SECOND)

    assert await marketplace.count_pushes(operator, "chat_message") == 0


@pytest.mark.usefixtures("recipient")
@pytest.mark.parametrize(("elapsed", "expected_count"), [(29 * SECOND, 0), (30 * SECOND, 1)])
async def test_recipient_in_the_room_is_pushed_if_unread_after_30_seconds(
    marketplace, operator, job, sender, elapsed, expected_count
):
    await sender.send_message(job)

    await marketplace.advance_by(elapsed)

    assert await marketplace.count_pushes(operator, "chat_message") == expected_count


async def test_block_emits_thread_closed_outside_the_room_too(sockets, client, operator, job):
    socket = await sockets.connect_user(operator)

    await client.block_user(operator, job)

    assert await socket.collect_payloads("thread:closed") == [{"threadId": job["threadId"]}]


async def test_unsent_push_is_dropped_after_a_block(marketplace, client, operator, job, sender):
    await sender.send_message(job)

    await operator.block_user(client, job)

    assert await marketplace.count_pushes(operator, "chat_message") == 0


async def test_message_can_be_sent_again_after_unblocking(client, operator, job, sender):
    block = (await operator.block_user(client, job)).json()

    await operator.delete(f"/blocks/{block['id']}")

    assert get_error_code(await sender.send_message(job)) is None
