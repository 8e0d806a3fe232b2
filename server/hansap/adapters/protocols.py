"""What the server needs from the outside world. Each entry point supplies implementations."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal, Protocol


class ServiceUnavailableError(Exception):
    """The outbound call failed or timed out; a later attempt may succeed."""


class InvalidPushTokenError(Exception):
    """The push service will never accept this token again."""


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: Platform


@dataclass(frozen=True)
class VerifiedReceipt:
    subscription_id: str
    """The store's id of the subscription, which stays the same across renewals."""
    tier: Literal["lite", "vip"]
    expires_at: datetime


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class EmailSender(Protocol):
    async def send(self, address: str, subject: str, text: str) -> None: ...


class SmsSender(Protocol):
    async def send(self, phone_number: str, text: str) -> None: ...


class PushSender(Protocol):
    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> None: ...


class ReceiptVerifier(Protocol):
    async def verify(self, receipt: str) -> VerifiedReceipt | None:
        """Return the subscription's current status, or None if the store rejects `receipt`."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    push_sender: PushSender
    sms_sender: SmsSender | None
    """None offers e-mail sign-in only."""
    receipt_verifier: ReceiptVerifier | None
    """None refuses every receipt."""
