from fastapi import APIRouter

from hansap.auth.dependencies import CurrentUser
from hansap.users.account import apply_account_update, build_account
from hansap.users.deletion import delete_account
from hansap.users.errors import DeletionBlockedError
from hansap.users.schemas import Account, AccountUpdate
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(transaction: RequestTransaction, user: CurrentUser) -> Account:
    return build_account(user, transaction.now)


@router.patch("/me")
async def update_account(
    transaction: RequestTransaction, user: CurrentUser, update: AccountUpdate
) -> Account:
    await apply_account_update(transaction, user, update)
    return build_account(user, transaction.now)


@router.delete("/me", status_code=204, responses=describe_errors(DeletionBlockedError))
async def delete_own_account(
    runtime: AppRuntime, transaction: RequestTransaction, user: CurrentUser
) -> None:
    await delete_account(transaction, runtime.settings, user)
