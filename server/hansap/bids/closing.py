"""Ending active bids as a consequence of something else."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from hansap.bids.models import Bid, BidState
from hansap.orders.models import Order
from hansap.orders.updates import announce_order_update
from hansap.runtime import Transaction


async def mark_active_bids_lost(transaction: Transaction, order_id: UUID) -> Sequence[UUID]:
    """Return the ids of the operators whose bids were active."""
    operator_ids = await transaction.session.scalars(
        update(Bid)
        .where(Bid.order_id == order_id, Bid.state == BidState.ACTIVE)
        .values(state=BidState.LOST)
        .returning(Bid.operator_id)
    )
    return operator_ids.all()


async def withdraw_bids(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Withdraw the active bids that match `condition`. The caller holds their operators' locks.

    Under those locks, a bid row is locked elsewhere only while it is being closed. Skipping it
    avoids a deadlock with the transaction that holds its order.
    """
    rows = await transaction.session.execute(
        select(Bid, Order)
        .join(Order)
        .where(Bid.state == BidState.ACTIVE, condition)
        .with_for_update(of=Bid, skip_locked=True)
    )
    for bid, order in rows:
        bid.state = BidState.WITHDRAWN
        announce_order_update(transaction, order, [bid.operator_id])
