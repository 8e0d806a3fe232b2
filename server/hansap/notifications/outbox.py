"""Writing outbox events. Each is one row, committed with the state change that it reports."""

from collections.abc import Collection
from uuid import UUID

from hansap.chat.models import ChatThread
from hansap.chat.schemas import MessageItem
from hansap.notifications.kinds import NotificationKind
from hansap.notifications.models import OutboxEvent
from hansap.orders.models import Order
from hansap.runtime import Transaction


def notify_users(
    transaction: Transaction,
    kind: NotificationKind,
    recipient_ids: Collection[UUID],
    *,
    order: Order | None = None,
    actor_id: UUID | None = None,
    amount_krw: int | None = None,
) -> None:
    if not recipient_ids:
        return
    transaction.session.add(
        OutboxEvent(
            kind=kind,
            is_broadcast=False,
            recipient_ids=list(recipient_ids),
            order_id=order.id if order else None,
            actor_id=actor_id,
            amount_krw=amount_krw,
            created_at=transaction.now,
        )
    )


def alert_nearby_operators(transaction: Transaction, kind: NotificationKind, order: Order) -> None:
    transaction.session.add(
        OutboxEvent(
            kind=kind,
            is_broadcast=True,
            recipient_ids=[],
            order_id=order.id,
            actor_id=order.poster_id,
            amount_krw=order.price_krw,
            created_at=transaction.now,
        )
    )


def notify_chat_message(
    transaction: Transaction, thread: ChatThread, message: MessageItem, recipient_id: UUID
) -> None:
    transaction.session.add(
        OutboxEvent(
            kind=NotificationKind.CHAT_MESSAGE,
            is_broadcast=False,
            recipient_ids=[recipient_id],
            order_id=thread.order_id,
            actor_id=message.sender_id,
            thread_id=thread.id,
            message_id=message.id,
            created_at=transaction.now,
        )
    )
