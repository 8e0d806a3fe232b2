import unicodedata
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from hansap.limits import SIGN_IN_CODE_LENGTH
from hansap.schemas import ApiModel, Normalized
from hansap.users.enums import Locale
from hansap.users.schemas import Account


def normalize_code(value: object) -> object:
    """Accept a code that was pasted with spaces or typed in full-width digits."""
    if not isinstance(value, str):
        return value
    return "".join(unicodedata.normalize("NFKC", value).split())


class SignInChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class SignInMethods(ApiModel):
    channels: list[SignInChannel]


class CodeRequest(ApiModel):
    channel: SignInChannel
    destination: Annotated[str, Field(max_length=254), Normalized]
    locale: Locale = Locale.KOREAN


class CodeChallenge(ApiModel):
    challenge_id: UUID


class SignInRequest(ApiModel):
    challenge_id: UUID
    code: Annotated[
        str, Field(pattern=f"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$"), BeforeValidator(normalize_code)
    ]


class SignInResult(ApiModel):
    token: str
    user: Account
