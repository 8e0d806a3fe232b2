from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import aiohttp

from hansap.adapters.gorush import GorushPushSender
from hansap.adapters.http_endpoint import HttpEndpoint
from hansap.adapters.protocols import Adapters
from hansap.adapters.receipt_verifier import HttpReceiptVerifier
from hansap.adapters.sms_gateway import HttpSmsSender
from hansap.adapters.smtp import SmtpEmailSender
from hansap.adapters.system_clock import SystemClock
from hansap.settings import ProductionSettings


@asynccontextmanager
async def open_production_adapters(settings: ProductionSettings) -> AsyncIterator[Adapters]:
    timeout = aiohttp.ClientTimeout(total=settings.outbound_timeout_seconds)
    # Callers bound their concurrency. A connection limit would queue a dispatch push behind a
    # new-order broadcast.
    connector = aiohttp.TCPConnector(limit=0)
    async with aiohttp.ClientSession(timeout=timeout, connector=connector) as http_session:
        sms_sender = None
        if settings.sms_gateway_url:
            sms_sender = HttpSmsSender(
                HttpEndpoint(http_session, settings.sms_gateway_url, settings.sms_gateway_token)
            )
        receipt_verifier = None
        if settings.receipt_verifier_url:
            receipt_verifier = HttpReceiptVerifier(
                HttpEndpoint(
                    http_session, settings.receipt_verifier_url, settings.receipt_verifier_token
                )
            )
        yield Adapters(
            clock=SystemClock(),
            email_sender=SmtpEmailSender(settings),
            push_sender=GorushPushSender(
                HttpEndpoint(http_session, settings.push_gateway_url), settings.push_ios_topic
            ),
            sms_sender=sms_sender,
            receipt_verifier=receipt_verifier,
        )
