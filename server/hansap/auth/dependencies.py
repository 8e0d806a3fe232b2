"""Route dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hansap.auth.sessions import load_session_user
from hansap.auth.tokens import TokenClaims, decode_token
from hansap.rate_limits import MINUTE, enforce_rate_limit
from hansap.users.models import User
from hansap.web.dependencies import AppRuntime, RequestTransaction, get_runtime

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_claims(request: Request, credentials: Credentials) -> TokenClaims:
    """Check the token's signature, and count a write against the account's rate limit."""
    runtime = await get_runtime(request)
    claims = decode_token(runtime.settings, credentials.credentials if credentials else "")
    if request.method != "GET":
        await enforce_rate_limit(
            runtime,
            name="writes",
            subject=claims.user_id,
            limit=runtime.settings.writes_per_minute,
            window=MINUTE,
        )
    return claims


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: Claims, transaction: RequestTransaction) -> User:
    return await load_session_user(transaction, claims)


async def get_detached_user(claims: Claims, runtime: AppRuntime) -> User:
    async with runtime.begin_reading() as transaction:
        return await load_session_user(transaction, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
# For a route that does slow work, such as an outbound call, before it begins its transaction.
DetachedUser = Annotated[User, Depends(get_detached_user)]
