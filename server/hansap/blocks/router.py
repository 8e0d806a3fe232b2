from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from hansap.auth.dependencies import CurrentUser
from hansap.blocks.blocking import block_user, lift_block, load_blocks
from hansap.blocks.schemas import BlockInput, BlockItem
from hansap.errors import NotFoundError
from hansap.orders.route_errors import READ_ERRORS
from hansap.pagination import Page
from hansap.web.dependencies import PageParameters, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocks(
    transaction: RequestTransaction, user: CurrentUser, query: PageParameters
) -> Page[BlockItem]:
    return await load_blocks(transaction, user, query)


@router.post("", status_code=201, responses=describe_errors(NotFoundError, *READ_ERRORS))
async def create_block(
    transaction: RequestTransaction, user: CurrentUser, body: BlockInput
) -> BlockItem:
    return await block_user(transaction, user, body)


@router.delete("/{blockId}", status_code=204, responses=describe_errors(NotFoundError))
async def delete_block(
    transaction: RequestTransaction,
    user: CurrentUser,
    block_id: Annotated[UUID, Path(alias="blockId")],
) -> None:
    await lift_block(transaction, user, block_id)
