"""The routes that only the development entry point has."""

from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from hansap.auth.codes import normalize_destination
from hansap.auth.schemas import SignInChannel, SignInResult
from hansap.auth.sessions import create_session, find_or_create_user
from hansap.background import drain_outbox, run_due_jobs
from hansap.limits import MAX_DISPLAY_NAME_LENGTH
from hansap.pagination import Page
from hansap.schemas import ApiModel, Normalized
from hansap.users.account import build_account
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap_dev.clocks import OffsetClock
from hansap_dev.fakes import Fakes, PaidTier, SentMessage, SentPush
from hansap_dev.seed.people import TEST_LOGINS


class SessionRequest(ApiModel):
    email: Annotated[str, Normalized]


class ClockRequest(ApiModel):
    advance_seconds: Annotated[float, Field(ge=0, le=10 * 365 * 24 * 3600)]


class ClockResult(ApiModel):
    now: datetime


class PurchaseRequest(ApiModel):
    tier: PaidTier


class PurchaseResult(ApiModel):
    receipt: str


class LoginItem(ApiModel):
    email: str
    display_name: str
    role: str


def create_development_router(fakes: Fakes, clock: OffsetClock) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["development"])

    @router.get("/logins")
    async def list_test_logins() -> Page[LoginItem]:
        return Page(items=list(map(LoginItem.model_validate, TEST_LOGINS)), next_cursor=None)

    @router.post("/sessions")
    async def sign_in_without_code(
        runtime: AppRuntime, transaction: RequestTransaction, body: SessionRequest
    ) -> SignInResult:
        email = body.email.lower()
        user = await find_or_create_user(
            transaction, runtime.settings, f"{SignInChannel.EMAIL}:{email}"
        )
        user.display_name = user.display_name or email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
        token = create_session(transaction, runtime.settings, user)
        return SignInResult(token=token, user=build_account(user, transaction.now))

    @router.get("/messages")
    async def list_sent_messages(destination: str) -> Page[SentMessage]:
        is_email = "@" in destination
        sender = fakes.email_sender if is_email else fakes.sms_sender
        normalized = normalize_destination(
            SignInChannel.EMAIL if is_email else SignInChannel.SMS, destination
        )
        items = [message for message in sender.messages if message.destination == normalized]
        return Page(items=items, next_cursor=None)

    @router.get("/pushes")
    async def list_sent_pushes(token: str) -> Page[SentPush]:
        items = [push for push in fakes.push_sender.pushes if push.token == token]
        return Page(items=items, next_cursor=None)

    @router.post("/clock")
    async def advance_clock(runtime: AppRuntime, body: ClockRequest) -> ClockResult:
        await drain_outbox(runtime)
        clock.offset += timedelta(seconds=body.advance_seconds)
        await run_due_jobs(runtime)
        await drain_outbox(runtime)
        return ClockResult(now=clock.get_now())

    @router.post("/receipts")
    async def purchase_in_sandbox(body: PurchaseRequest) -> PurchaseResult:
        receipt = fakes.receipt_verifier.issue_receipt(body.tier, clock.get_now())
        return PurchaseResult(receipt=receipt)

    return router
