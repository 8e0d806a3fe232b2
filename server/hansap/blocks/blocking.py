"""Reporting and blocking a user, and lifting the block."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from hansap.bids.closing import withdraw_bids
from hansap.bids.models import Bid
from hansap.blocks.models import Block
from hansap.blocks.schemas import BlockInput, BlockItem
from hansap.chat.threads import announce_closed_threads
from hansap.errors import InvalidInputError, NotFoundError
from hansap.orders.view import read_order_view
from hansap.orders.visibility import is_order_blocked_for
from hansap.pagination import Page, PageQuery, load_time_page
from hansap.runtime import Transaction
from hansap.users.access import lock_user
from hansap.users.models import User


def is_active_block_by(blocker: User) -> ColumnElement[bool]:
    return (Block.blocker_id == blocker.id) & Block.lifted_at.is_(None)


def build_block_item(block: Block, blocked_name: str | None) -> BlockItem:
    return BlockItem(
        id=block.id,
        blocked_id=block.blocked_id,
        blocked_name=blocked_name,
        reason=block.reason,
        order_id=block.order_id,
        created_at=block.created_at,
    )


async def block_user(transaction: Transaction, blocker: User, block_input: BlockInput) -> BlockItem:
    """Blocking a user who is already blocked returns the existing block."""
    session = transaction.session
    if block_input.blocked_id == blocker.id:
        raise InvalidInputError("blockedId is the caller", fields={"blockedId": "not_allowed"})
    blocked = await session.get(User, block_input.blocked_id)
    if blocked is None:
        raise NotFoundError(f"user {block_input.blocked_id} does not exist")

    user_ids = sorted([blocker.id, blocked.id])
    for user_id in user_ids:
        await lock_user(transaction, user_id)
    existing_block = await session.scalar(
        select(Block).where(is_active_block_by(blocker), Block.blocked_id == blocked.id)
    )
    if existing_block:
        return build_block_item(existing_block, blocked.display_name)
    if block_input.order_id:
        await read_order_view(transaction, block_input.order_id, blocker)

    block = Block(
        **block_input.model_dump(by_alias=False),
        id=uuid4(),
        blocker_id=blocker.id,
        created_at=transaction.now,
    )
    session.add(block)
    await withdraw_bids(
        transaction, Bid.operator_id.in_(user_ids) & is_order_blocked_for(Bid.operator_id)
    )
    await announce_closed_threads(transaction, user_id=blocker.id, counterpart_id=blocked.id)
    return build_block_item(block, blocked.display_name)


async def lift_block(transaction: Transaction, blocker: User, block_id: UUID) -> None:
    blocked_id = await transaction.session.scalar(
        update(Block)
        .where(Block.id == block_id, is_active_block_by(blocker))
        .values(lifted_at=transaction.now)
        .returning(Block.blocked_id)
    )
    if blocked_id is None:
        raise NotFoundError(f"block {block_id} does not exist")
    transaction.socket_events.emit_to_users("thread:updated", {}, [blocker.id, blocked_id])


async def load_blocks(transaction: Transaction, blocker: User, query: PageQuery) -> Page[BlockItem]:
    statement = (
        select(Block, User.display_name)
        .join(User, User.id == Block.blocked_id)
        .where(is_active_block_by(blocker))
    )
    rows, next_cursor = await load_time_page(
        transaction.session, statement, query, (Block.created_at, Block.id)
    )
    items = [build_block_item(row.Block, row.display_name) for row in rows]
    return Page[BlockItem](items=items, next_cursor=next_cursor)
