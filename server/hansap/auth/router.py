from fastapi import APIRouter, Request

from hansap.auth.codes import list_channels, redeem_code, send_code
from hansap.auth.dependencies import Claims, CurrentUser
from hansap.auth.errors import CodeDeliveryFailedError, CodeExpiredError, CodeIncorrectError
from hansap.auth.models import AuthSession
from hansap.auth.schemas import (
    CodeChallenge,
    CodeRequest,
    SignInMethods,
    SignInRequest,
    SignInResult,
)
from hansap.auth.sessions import create_session, find_or_create_user, revoke_sessions
from hansap.users.account import build_account
from hansap.users.errors import UnauthenticatedError
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_sign_in_methods(runtime: AppRuntime) -> SignInMethods:
    return SignInMethods(channels=list_channels(runtime.adapters))


@router.post("/codes", responses=describe_errors(CodeDeliveryFailedError))
async def request_code(runtime: AppRuntime, request: Request, body: CodeRequest) -> CodeChallenge:
    client_ip = request.client.host if request.client else ""
    return CodeChallenge(challenge_id=await send_code(runtime, body, client_ip))


@router.post("/sessions", responses=describe_errors(CodeExpiredError, CodeIncorrectError))
async def sign_in(runtime: AppRuntime, body: SignInRequest) -> SignInResult:
    auth_subject = await redeem_code(runtime, body.challenge_id, body.code)
    async with runtime.begin_transaction() as transaction:
        user = await find_or_create_user(transaction, runtime.settings, auth_subject)
        token = create_session(transaction, runtime.settings, user)
        return SignInResult(token=token, user=build_account(user, transaction.now))


@router.delete(
    "/sessions/current", status_code=204, responses=describe_errors(UnauthenticatedError)
)
async def sign_out(transaction: RequestTransaction, claims: Claims, _user: CurrentUser) -> None:
    await revoke_sessions(transaction, AuthSession.id == claims.session_id)
