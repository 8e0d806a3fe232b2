"""E-mail sign-in through a real SMTP server."""

import asyncio
import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from tests.support.responses import get_error, get_json
from tests.support.sign_in import request_code, submit_code

DELIVERY_FAILED = (503, "code_delivery_failed")


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
async def mailbox(use_production_adapters):
    mailbox, loop = Mailbox(), asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        mailbox.port = server.sockets[0].getsockname()[1]
        await use_production_adapters(smtp_port=mailbox.port, smtp_security="none")
        yield mailbox


async def test_emailed_code_signs_in(marketplace, mailbox):
    challenge = get_json(await request_code(marketplace, "Kim@Example.com"))
    [code] = re.findall(r"\d{6}", mailbox.parse_message().get_content())

    response = await submit_code(marketplace, challenge | {"code": code})

    assert mailbox.envelopes[0].rcpt_tos == ["kim@example.com"]
    assert response.status_code == 200


async def test_korean_subject_and_text_arrive_intact(marketplace, mailbox):
    await request_code(marketplace, "kim@example.com")

    message = mailbox.parse_message()
    assert message["Subject"] == "한삽 인증번호"
    assert message.get_content().startswith("[한삽] 인증번호")


async def test_message_has_the_headers_that_mail_providers_require(marketplace, mailbox):
    await request_code(marketplace, "kim@example.com")

    message = mailbox.parse_message()
    assert message["From"] == "Hansap <no-reply@hansap.example>"
    assert message["Message-ID"].endswith("@hansap.example>")
    assert message["Date"].datetime is not None


async def test_rejected_message_is_reported_without_logging_the_address(marketplace, mailbox, logs):
    mailbox.reply = "550 kim@example.com is unknown"

    assert get_error(await request_code(marketplace, "kim@example.com")) == DELIVERY_FAILED
    assert "kim@" not in str(logs)


@pytest.mark.parametrize("address", ["김소장@example.com", "kim@한삽.example.com"])
async def test_non_ascii_address_is_reported_when_the_server_lacks_smtputf8(
    marketplace, mailbox, address
):
    assert get_error(await request_code(marketplace, address)) == DELIVERY_FAILED
    assert mailbox.envelopes == []


async def test_default_security_sends_nothing_without_starttls(
    marketplace, mailbox, use_production_adapters
):
    await use_production_adapters(smtp_port=mailbox.port)

    assert get_error(await request_code(marketplace, "kim@example.com")) == DELIVERY_FAILED
    assert mailbox.envelopes == []


async def test_refused_connection_is_reported(marketplace, use_production_adapters, closed_port):
    await use_production_adapters(smtp_port=closed_port)

    assert get_error(await request_code(marketplace, "kim@example.com")) == DELIVERY_FAILED


async def test_silent_server_times_out(marketplace, use_production_adapters, silent_port):
    await use_production_adapters(smtp_port=silent_port, outbound_timeout_seconds=0.05)

    assert get_error(await request_code(marketplace, "kim@example.com")) == DELIVERY_FAILED
