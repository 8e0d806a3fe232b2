"""Sending and checking one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from email_validator import validate_email

from hansap.adapters.protocols import Adapters, ServiceUnavailableError
from hansap.auth.errors import CodeDeliveryFailedError, CodeExpiredError, CodeIncorrectError
from hansap.auth.hashing import compute_keyed_hash
from hansap.auth.models import SignInChallenge
from hansap.auth.schemas import CodeRequest, SignInChannel
from hansap.errors import InvalidInputError
from hansap.limits import SIGN_IN_CODE_LENGTH
from hansap.rate_limits import HOUR, enforce_rate_limit
from hansap.runtime import Runtime
from hansap.users.enums import Locale
from hansap.users.phone_numbers import normalize_mobile_number

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

SUBJECTS = {Locale.KOREAN: "한삽 인증번호", Locale.ENGLISH: "Your Hansap code"}
TEXTS = {
    Locale.KOREAN: "[한삽] 인증번호 {code}\n10분 안에 입력하고, 남에게 알려 주지 마세요.",
    Locale.ENGLISH: "[Hansap] Your code is {code}\nEnter it within 10 minutes. Do not share it.",
}


def list_channels(adapters: Adapters) -> list[SignInChannel]:
    return (
        [SignInChannel.SMS, SignInChannel.EMAIL] if adapters.sms_sender else [SignInChannel.EMAIL]
    )


def normalize_destination(channel: SignInChannel, destination: str) -> str:
    try:
        if channel is SignInChannel.SMS:
            return normalize_mobile_number(destination)
        return validate_email(destination, check_deliverability=False).normalized.lower()
    except ValueError:
        raise InvalidInputError(
            f"destination is not valid for channel {channel}",
            fields={"destination": "invalid_destination"},
        ) from None


async def send_code(runtime: Runtime, request: CodeRequest, client_ip: str) -> UUID:
    """Store a new challenge, send its code after the commit, and return the challenge's id."""
    if request.channel not in list_channels(runtime.adapters):
        raise InvalidInputError(
            f"channel {request.channel} is not configured", fields={"channel": "unavailable"}
        )
    destination = normalize_destination(request.channel, request.destination)
    await enforce_sending_limits(runtime, destination, client_ip)

    challenge_id = uuid4()
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    async with runtime.begin_transaction() as transaction:
        transaction.session.add(
            SignInChallenge(
                id=challenge_id,
                auth_subject=f"{request.channel}:{destination}",
                code_hash=compute_keyed_hash(runtime.settings, f"{challenge_id}:{code}"),
                expires_at=transaction.now + CODE_LIFETIME,
            )
        )
    await deliver_code(runtime.adapters, request, destination, code)
    return challenge_id


async def enforce_sending_limits(runtime: Runtime, destination: str, client_ip: str) -> None:
    settings = runtime.settings
    for name, subject, limit in (
        ("codes_per_ip", client_ip, settings.codes_per_ip_per_hour),
        ("codes_per_destination", destination, settings.codes_per_destination_per_hour),
    ):
        subject_hash = compute_keyed_hash(settings, subject)
        await enforce_rate_limit(runtime, name=name, subject=subject_hash, limit=limit, window=HOUR)


async def deliver_code(
    adapters: Adapters, request: CodeRequest, destination: str, code: str
) -> None:
    text = TEXTS[request.locale].format(code=code)
    try:
        if request.channel is SignInChannel.SMS and adapters.sms_sender:
            await adapters.sms_sender.send(destination, text)
        else:
            await adapters.email_sender.send(destination, SUBJECTS[request.locale], text)
    except ServiceUnavailableError as error:
        logger.error("code_delivery_failed", channel=request.channel, reason=str(error))
        raise CodeDeliveryFailedError(f"the {request.channel} service did not answer") from None


async def redeem_code(runtime: Runtime, challenge_id: UUID, code: str) -> str:
    """Return the auth subject that `code` proves. A wrong attempt commits before it raises."""
    code_hash = compute_keyed_hash(runtime.settings, f"{challenge_id}:{code}")
    async with runtime.begin_transaction() as transaction:
        session = transaction.session
        challenge = await session.get(SignInChallenge, challenge_id, with_for_update=True)
        if (
            challenge is None
            or challenge.expires_at <= transaction.now
            or challenge.attempt_count >= MAX_ATTEMPT_COUNT
        ):
            raise CodeExpiredError("challengeId is unknown, used, expired or out of attempts")
        if hmac.compare_digest(challenge.code_hash, code_hash):
            await session.delete(challenge)
            return challenge.auth_subject
        challenge.attempt_count += 1
    raise CodeIncorrectError("code does not match challengeId")
