"""Loopback servers that speak the protocols of the production adapters, and hang or fail."""

import asyncio
import email
import email.policy
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any

from aiohttp import web
from aiosmtpd.smtp import SMTP, Envelope, Session

from hansap_dev.cluster.processes import LOOPBACK_HOST, reserve_port
from hansap_dev.fakes import FakeReceiptVerifier

# A worker opens several hundred connections to the push gateway at once.
LISTEN_BACKLOG = 2_048


@dataclass(frozen=True, slots=True)
class AcceptedRequest:
    payload: dict[str, Any]
    accepted_at: float
    """By `time.perf_counter`, after the latency."""


class MockService:
    def __init__(self) -> None:
        self.latency_seconds = 0.0
        self.is_failing = False
        self.pending_count = 0
        self.refused_count = 0
        self.requests: list[AcceptedRequest] = []
        self._is_answering = asyncio.Event()
        self._is_answering.set()

    def hang(self) -> None:
        """Hold every request until `recover` is called or its caller disconnects."""
        self._is_answering.clear()

    def recover(self) -> None:
        self.is_failing = False
        self._is_answering.set()

    def reset(self) -> None:
        self.recover()
        self.refused_count = 0
        self.requests.clear()

    async def receive_request(self, payload: dict[str, Any]) -> bool:
        """Return whether the service accepts `payload`."""
        self.pending_count += 1
        try:
            await self._is_answering.wait()
            await asyncio.sleep(self.latency_seconds)
        finally:
            self.pending_count -= 1
        if self.is_failing:
            self.refused_count += 1
            return False
        self.requests.append(AcceptedRequest(payload, time.perf_counter()))
        return True


@dataclass(frozen=True)
class MockServices:
    push_gateway: MockService = field(default_factory=MockService)
    sms_gateway: MockService = field(default_factory=MockService)
    smtp_server: MockService = field(default_factory=MockService)
    receipt_verifier: MockService = field(default_factory=MockService)
    http_port: int = field(default_factory=reserve_port)
    smtp_port: int = field(default_factory=reserve_port)

    def reset(self) -> None:
        for service in (
            self.push_gateway,
            self.sms_gateway,
            self.smtp_server,
            self.receipt_verifier,
        ):
            service.reset()

    def build_environment(self) -> dict[str, str]:
        """Return the settings that direct a production process to these services."""
        url = f"http://{LOOPBACK_HOST}:{self.http_port}"
        return {
            "PUSH_GATEWAY_URL": f"{url}/push",
            "SMS_GATEWAY_URL": f"{url}/sms",
            "RECEIPT_VERIFIER_URL": f"{url}/receipts",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SECURITY": "none",
            "EMAIL_SENDER": "no-reply@hansap.example",
        }

    async def handle_push(self, request: web.Request) -> web.Response:
        [notification] = (await request.json())["notifications"]
        if not await self.push_gateway.receive_request(notification):
            raise web.HTTPBadGateway
        return web.json_response({"success": "ok", "counts": 1, "logs": []})

    async def handle_sms(self, request: web.Request) -> web.Response:
        if not await self.sms_gateway.receive_request(await request.json()):
            raise web.HTTPBadGateway
        return web.Response()

    async def handle_receipt(self, request: web.Request) -> web.Response:
        payload = await request.json()
        if not await self.receipt_verifier.receive_request(payload):
            raise web.HTTPBadGateway
        verified = await FakeReceiptVerifier().verify(payload["receipt"])
        if verified is None:
            return web.json_response({"valid": False})
        return web.json_response(
            {
                "valid": True,
                "subscriptionId": verified.subscription_id,
                "tier": verified.tier,
                "expiresAt": verified.expires_at.isoformat(),
            }
        )

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """aiosmtpd calls this hook by its name."""
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        payload = {"to": envelope.rcpt_tos[0], "text": message.get_content()}
        is_accepted = await self.smtp_server.receive_request(payload)
        return "250 OK" if is_accepted else f"451 Cannot deliver to {payload['to']}"


@asynccontextmanager
async def serve_mock_services() -> AsyncIterator[MockServices]:
    services = MockServices()
    app = web.Application()
    app.router.add_post("/push", services.handle_push)
    app.router.add_post("/sms", services.handle_sms)
    app.router.add_post("/receipts", services.handle_receipt)
    runner = web.AppRunner(app, access_log=None, handler_cancellation=True)
    await runner.setup()
    await web.TCPSite(runner, LOOPBACK_HOST, services.http_port, backlog=LISTEN_BACKLOG).start()
    smtp_listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(services, hostname="localhost", enable_SMTPUTF8=True),
        LOOPBACK_HOST,
        services.smtp_port,
    )
    try:
        yield services
    finally:
        services.reset()
        smtp_listener.close()
        await runner.cleanup()
