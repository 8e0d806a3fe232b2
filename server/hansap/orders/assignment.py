"""Giving an order to one operator."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, update

from hansap.chat.threads import open_thread
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.orders.enums import UNASSIGNED_STATES, UNDERWAY_STATES, OrderState
from hansap.orders.models import Order, has_state
from hansap.orders.permissions import check_can_accept
from hansap.orders.reminders import schedule_work_reminder
from hansap.orders.updates import announce_order_update
from hansap.orders.view import OrderView, load_order_view
from hansap.runtime import Transaction
from hansap.subscriptions.usage import consume_monthly_action
from hansap.users.access import lock_current_user
from hansap.users.models import User


async def accept_order(transaction: Transaction, order_id: UUID, operator: User) -> None:
    """The first accept wins, and the winner's repeated accept changes nothing."""
    view = await load_order_view(transaction, order_id, operator)
    if has_already_won(view):
        return
    check_can_accept(view)

    order = await claim_order(transaction, order_id, operator.id, Order.price_krw)
    if order is None:
        # Another transaction closed the order first. The next read sees who did, and how.
        await accept_order(transaction, order_id, operator)
        return

    await lock_current_user(transaction, operator)
    consume_monthly_action(operator, transaction.now)
    await finish_assignment(transaction, order)
    notify_users(
        transaction,
        NotificationKind.ORDER_ACCEPTED,
        [order.poster_id],
        order=order,
        actor_id=operator.id,
    )


def has_already_won(view: OrderView) -> bool:
    return view.is_operator and view.state in UNDERWAY_STATES


async def claim_order(
    transaction: Transaction,
    order_id: UUID,
    operator_id: UUID,
    price_krw: int | SQLColumnExpression[int | None],
) -> Order | None:
    """Assign and lock the order in one conditional update; return None if it is not unassigned."""
    return await transaction.session.scalar(
        update(Order)
        .where(Order.id == order_id, has_state(*UNASSIGNED_STATES))
        .values(
            state=OrderState.ASSIGNED, assigned_operator_id=operator_id, agreed_price_krw=price_krw
        )
        .returning(Order)
        .execution_options(populate_existing=True, synchronize_session=False)
    )


async def finish_assignment(transaction: Transaction, order: Order) -> None:
    """Apply what follows every assignment, whether by accept or by choice."""
    schedule_work_reminder(order, transaction.now)
    await open_thread(transaction, order)
    announce_order_update(transaction, order)
    if order.original_order_id:
        original = await transaction.session.get_one(Order, order.original_order_id)
        notify_users(
            transaction,
            NotificationKind.HANDOVER_TAKEN,
            [original.poster_id],
            order=original,
            actor_id=order.operator_id,
        )
        announce_order_update(transaction, original)
