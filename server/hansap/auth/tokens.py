"""Session tokens. Expiry and revocation are checked against the session's row."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from hansap.settings import Settings
from hansap.users.errors import UnauthenticatedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, load_signing_key(settings.session_secret), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings.session_secret), [ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("the bearer token is missing or invalid") from None
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
