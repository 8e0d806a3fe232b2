"""Real Socket.IO clients, against the application on a local port."""

import asyncio
from contextlib import asynccontextmanager

import aiohttp
import socketio

from hansap.web.serving import create_http_server
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of `app` on a free port. The caller manages the application's lifespan."""
    settings = app.state.runtime.settings.model_copy(update={"host": "127.0.0.1", "port": 0})
    server = create_http_server(app, settings)
    server.config.lifespan = "off"
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    _, port = server.servers[0].sockets[0].getsockname()
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    await task


class Socket:
    """One connection, which records the events that it receives."""

    def __init__(self, http_session):
        self.client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self.events = []
        self.connect_error = None
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", lambda error: setattr(self, "connect_error", error))

    async def call_event(self, name, payload):
        """Return the acknowledgement."""
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def join_thread(self, job):
        return await self.call_event("join", {"threadId": job["threadId"]})

    async def send_message(self, job, text="안녕하세요", **fields):
        payload = {"threadId": job["threadId"], "text": text, **fields}
        return await self.call_event("message", payload)

    async def mark_read(self, job, message_id):
        return await self.call_event("read", {"threadId": job["threadId"], "messageId": message_id})

    async def collect_payloads(self, name):
        """Return the payloads of every `name` event that the server has emitted so far."""
        # The acknowledgement follows every earlier packet on this connection.
        await self.call_event("leave", {})
        return [payload for event_name, payload in self.events if event_name == name]

    async def wait_for_event(self, name, **fields):
        """Return the payload of the first `name` event that has `fields`."""

        def list_payloads():
            return [
                payload
                for event_name, payload in self.events
                if event_name == name and fields.items() <= payload.items()
            ]

        return (await wait_until(list_payloads))[0]

    async def wait_until_disconnected(self):
        await wait_until(lambda: not self.client.connected)


def get_error_code(acknowledgement):
    """Return None for a successful event."""
    return None if acknowledgement["ok"] else acknowledgement["error"]["code"]


class SocketFactory:
    def __init__(self, marketplace, url):
        self.marketplace = marketplace
        self.url = url
        self.http_session = aiohttp.ClientSession()
        self.sockets = []

    async def attempt_connection(self, auth):
        """Return the socket, with `connect_error` set if the server refused it."""
        socket = Socket(self.http_session)
        self.sockets.append(socket)
        await socket.client.connect(self.url, auth=auth, transports=["websocket"], wait=False)
        await wait_until(lambda: socket.connect_error or socket.client.namespaces)
        return socket

    async def connect_user(self, actor):
        socket = await self.attempt_connection({"token": actor.token})
        assert socket.connect_error is None
        return socket

    async def connect_to_thread(self, actor, job):
        socket = await self.connect_user(actor)
        assert get_error_code(await socket.join_thread(job)) is None
        return socket

    async def disconnect_sockets(self):
        for socket in self.sockets:
            await socket.client.disconnect()
        await self.http_session.close()

    async def close_sockets(self):
        await self.disconnect_sockets()
        await wait_until(self.has_no_connections)

    async def has_no_connections(self):
        return await self.marketplace.count_rows("socket_connections") == 0
