"""SQL conditions on the blocks in force. A null user id matches no block."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_

from hansap.blocks.models import Block

UserIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            Block.blocker_id == blocker_id,
            Block.blocked_id == blocked_id,
            Block.lifted_at.is_(None),
        )
        .correlate_except(Block)
    )


def list_pair_blocks(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> list[ColumnElement[bool]]:
    return [has_blocked(first_id, second_id), has_blocked(second_id, first_id)]


def is_blocked_pair(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(*list_pair_blocks(first_id, second_id))
