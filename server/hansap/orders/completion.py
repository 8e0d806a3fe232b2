from uuid import UUID

from hansap.korean_time import to_korean_date
from hansap.orders.closing import announce_withdrawn_colleague, close_as_completed
from hansap.orders.permissions import check_can_complete
from hansap.orders.view import lock_order_view
from hansap.runtime import Transaction
from hansap.users.models import User


async def confirm_completion(transaction: Transaction, order_id: UUID, poster: User) -> None:
    view = await lock_order_view(transaction, order_id, poster)
    check_can_complete(view)
    order = view.order
    await close_as_completed(transaction, order, is_confirmed_by_poster=True)
    if order.original_order_id and to_korean_date(transaction.now) < order.last_work_date:
        await announce_withdrawn_colleague(transaction, order)
