import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from hansap.adapters.protocols import ServiceUnavailableError
from hansap.settings import ProductionSettings


@dataclass(frozen=True)
class SmtpEmailSender:
    settings: ProductionSettings

    async def send(self, address: str, subject: str, text: str) -> None:
        settings = self.settings
        _, sender_address = parseaddr(settings.email_sender)
        message = EmailMessage()
        message["From"] = settings.email_sender
        message["To"] = address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(text)

        password = settings.smtp_password
        try:
            # The library's own timeout applies to each SMTP command, not to the whole exchange.
            async with asyncio.timeout(settings.outbound_timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can quote the recipient's address.
            raise ServiceUnavailableError(f"SMTP send failed: {type(error).__name__}") from None
