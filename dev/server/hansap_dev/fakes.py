"""Stand-ins for the outbound services. They record what they receive and fail on demand."""

from collections import deque
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import uuid4

from hansap.adapters.protocols import (
    Adapters,
    Clock,
    InvalidPushTokenError,
    PushToken,
    ServiceUnavailableError,
    VerifiedReceipt,
)

HISTORY_LENGTH = 100_000
SUBSCRIPTION_PERIOD = timedelta(days=30)

PaidTier = Literal["lite", "vip"]


@dataclass(frozen=True)
class SentMessage:
    destination: str
    subject: str | None
    text: str


@dataclass(frozen=True)
class SentPush:
    token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakeService:
    is_available: bool = True

    def check_availability(self) -> None:
        if not self.is_available:
            raise ServiceUnavailableError(f"{type(self).__name__} is set to fail")


@dataclass
class FakeEmailSender(FakeService):
    messages: deque[SentMessage] = field(default_factory=lambda: deque(maxlen=HISTORY_LENGTH))

    async def send(self, address: str, subject: str, text: str) -> None:
        self.check_availability()
        self.messages.append(SentMessage(address, subject, text))


@dataclass
class FakeSmsSender(FakeService):
    messages: deque[SentMessage] = field(default_factory=lambda: deque(maxlen=HISTORY_LENGTH))

    async def send(self, phone_number: str, text: str) -> None:
        self.check_availability()
        self.messages.append(SentMessage(phone_number, None, text))


@dataclass
class FakePushSender(FakeService):
    pushes: deque[SentPush] = field(default_factory=lambda: deque(maxlen=HISTORY_LENGTH))
    invalid_tokens: set[str] = field(default_factory=set)
    attempt_count: int = 0

    async def send(self, token: PushToken, title: str, body: str, data: Mapping[str, str]) -> None:
        self.attempt_count += 1
        self.check_availability()
        if token.value in self.invalid_tokens:
            raise InvalidPushTokenError("Unregistered")
        self.pushes.append(SentPush(token.value, title, body, dict(data)))


@dataclass
class FakeReceiptVerifier(FakeService):
    """A sandbox store. A receipt spells out its purchase, so it stays valid across restarts."""

    renewal_counts: dict[str, int] = field(default_factory=dict)
    refunded_receipts: set[str] = field(default_factory=set)

    def issue_receipt(self, tier: PaidTier, now: datetime) -> str:
        return f"sandbox:{tier}:{int(now.timestamp())}:{uuid4().hex}"

    async def verify(self, receipt: str) -> VerifiedReceipt | None:
        self.check_availability()
        if receipt in self.refunded_receipts:
            return None
        match receipt.split(":"):
            case ["sandbox", "lite" | "vip" as tier, timestamp, subscription_id] if (
                timestamp.isdecimal()
            ):
                purchased_at = datetime.fromtimestamp(int(timestamp), UTC)
                period_count = 1 + self.renewal_counts.get(receipt, 0)
                expires_at = purchased_at + SUBSCRIPTION_PERIOD * period_count
                return VerifiedReceipt(subscription_id, tier, expires_at)
        return None


@dataclass(frozen=True)
class Fakes:
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    sms_sender: FakeSmsSender = field(default_factory=FakeSmsSender)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    receipt_verifier: FakeReceiptVerifier = field(default_factory=FakeReceiptVerifier)

    def build_adapters(self, clock: Clock) -> Adapters:
        return Adapters(
            clock=clock,
            email_sender=self.email_sender,
            sms_sender=self.sms_sender,
            push_sender=self.push_sender,
            receipt_verifier=self.receipt_verifier,
        )
