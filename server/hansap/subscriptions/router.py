from fastapi import APIRouter

from hansap.auth.dependencies import CurrentUser, DetachedUser
from hansap.operators.errors import OperatorProfileRequiredError
from hansap.operators.profile import get_operator_profile
from hansap.subscriptions.errors import (
    ReceiptInUseError,
    ReceiptInvalidError,
    ReceiptVerifierUnavailableError,
)
from hansap.subscriptions.receipts import redeem_receipt
from hansap.subscriptions.schemas import ReceiptInput, Subscription
from hansap.subscriptions.usage import build_subscription
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/subscription", tags=["subscription"])


@router.get("", responses=describe_errors(OperatorProfileRequiredError))
async def get_subscription(
    runtime: AppRuntime, transaction: RequestTransaction, user: CurrentUser
) -> Subscription:
    return build_subscription(runtime.settings, get_operator_profile(user), transaction.now)


@router.post(
    "/receipts",
    responses=describe_errors(
        OperatorProfileRequiredError,
        ReceiptInUseError,
        ReceiptInvalidError,
        ReceiptVerifierUnavailableError,
    ),
)
async def submit_receipt(
    runtime: AppRuntime, user: DetachedUser, body: ReceiptInput
) -> Subscription:
    profile = await redeem_receipt(runtime, user, body.receipt)
    return build_subscription(runtime.settings, profile, runtime.adapters.clock.get_now())
