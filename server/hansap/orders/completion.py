"""Confirming completion, and the operator's note that a job was paid."""

from uuid import UUID

from hansap.orders.closing import close_as_completed
from hansap.orders.permissions import check_can_complete, check_can_mark_paid
from hansap.orders.view import lock_order_view
from hansap.runtime import Transaction
from hansap.users.models import User


async def confirm_completion(transaction: Transaction, order_id: UUID, poster: User) -> None:
    view = await lock_order_view(transaction, order_id, poster)
    check_can_complete(view)
    await close_as_completed(transaction, view.order)


async def set_paid(
    transaction: Transaction, order_id: UUID, operator: User, *, is_paid: bool
) -> None:
    view = await lock_order_view(transaction, order_id, operator)
    check_can_mark_paid(view)
    view.order.paid_at = (view.order.paid_at or transaction.now) if is_paid else None
