from collections.abc import Iterable
from uuid import UUID

from hansap.orders.models import Order
from hansap.runtime import Transaction


def announce_order_update(
    transaction: Transaction, order: Order, bidder_ids: Iterable[UUID] = ()
) -> None:
    """Tell the open apps of the order's parties and of `bidder_ids` to fetch it again."""
    transaction.socket_events.emit_to_users(
        "order:updated", {"orderId": order.id}, {*order.party_ids, *bidder_ids}
    )
