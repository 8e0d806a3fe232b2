"""Users who post, bid and chat without pause, and remember what the server acknowledged."""

import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from uuid import uuid4

import httpx2
import socketio

from tests.support.clusters import list_pushes
from tests.support.responses import get_error, get_json
from tests.support.sockets import get_error_code
from tests.support.waiting import wait_until

USER_PAIR_COUNT = 4
RETRY_DELAY_SECONDS = 0.05


class UnavailableError(Exception):
    """The server answered that its database is unavailable, or closed the socket."""


def get_acknowledged_json(response, expected_status):
    if get_error(response) == (503, "database_unavailable"):
        raise UnavailableError
    return get_json(response, expected_status)


@dataclass
class UserPair:
    marketplace: object
    sockets: object
    client: object
    operator: object
    job: dict
    socket: object = None
    order_ids: set = field(default_factory=set)
    bid_order_ids: set = field(default_factory=set)
    message_texts: set = field(default_factory=set)

    async def post_and_bid(self):
        order = get_acknowledged_json(
            await self.marketplace.submit_order(self.client, "monthly"), 201
        )
        self.order_ids.add(order["id"])
        get_acknowledged_json(await self.operator.submit_bid(order), 200)
        self.bid_order_ids.add(order["id"])

    async def send_message(self):
        if not (self.socket and self.socket.client.namespaces):
            self.socket = await self.sockets.attempt_connection({"token": self.client.token})
        message_text = uuid4().hex
        call = asyncio.create_task(self.socket.send_message(self.job, message_text))
        await wait_until(lambda: call.done() or not self.socket.client.connected)
        if call.cancel() or get_error_code(call.result()) == "database_unavailable":
            raise UnavailableError
        assert get_error_code(call.result()) is None
        self.message_texts.add(message_text)

    async def repeat_action(self, action, stop_event):
        while not stop_event.is_set():
            with suppress(
                UnavailableError, httpx2.TransportError, socketio.exceptions.SocketIOError
            ):
                await action()
                continue
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def list_lost_writes(self):
        orders = await self.marketplace.execute_sql("SELECT id::text FROM orders")
        bids = await self.marketplace.execute_sql("SELECT order_id::text FROM bids")
        messages = await self.marketplace.execute_sql("SELECT text FROM messages")
        return [
            *self.order_ids - {row.id for row in orders},
            *self.bid_order_ids - {row.order_id for row in bids},
            *self.message_texts - {row.text for row in messages},
        ]

    def list_lost_pushes(self, cluster):
        alerts = list_pushes(cluster, self.operator, "new_order")
        bids = list_pushes(cluster, self.client, "bid_received")
        messages = list_pushes(cluster, self.operator, "chat_message")
        return [
            *self.order_ids - {push["data"]["orderId"] for push in alerts},
            *self.bid_order_ids - {push["data"]["orderId"] for push in bids},
            *self.message_texts - {push["message"] for push in messages},
        ]


@dataclass
class Load:
    pairs: list

    def count_writes(self):
        return [
            len(writes)
            for pair in self.pairs
            for writes in (pair.bid_order_ids, pair.message_texts)
        ]

    async def wait_for_progress(self):
        """Wait until every user has had further writes of each kind acknowledged."""
        expected_counts = [count + 2 for count in self.count_writes()]
        await wait_until(lambda: all(map(int.__ge__, self.count_writes(), expected_counts)))

    async def list_lost_writes(self):
        return [write for pair in self.pairs for write in await pair.list_lost_writes()]

    def list_lost_pushes(self, cluster):
        return [push for pair in self.pairs for push in pair.list_lost_pushes(cluster)]


async def create_user_pair(marketplace, sockets):
    client, operator = (
        await marketplace.create_client(),
        await marketplace.create_operator(tier="vip"),
    )
    return UserPair(
        marketplace, sockets, client, operator, await marketplace.create_job(client, operator)
    )


@asynccontextmanager
async def run_load(marketplace, sockets):
    """Writes are acknowledged both before the block begins and after it ends."""
    load = Load([await create_user_pair(marketplace, sockets) for _ in range(USER_PAIR_COUNT)])
    stop_event = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        for pair in load.pairs:
            tasks.create_task(pair.repeat_action(pair.post_and_bid, stop_event))
            tasks.create_task(pair.repeat_action(pair.send_message, stop_event))
        await load.wait_for_progress()
        yield load
        await load.wait_for_progress()
        stop_event.set()
