"""The lists of orders in which the caller is a party."""

from sqlalchemy import ColumnElement, select

from hansap.orders.enums import ACTIVE_STATES, OrderState
from hansap.orders.inputs import OwnOrdersQuery, WorkHistoryQuery
from hansap.orders.models import Order, get_party_column, has_state
from hansap.orders.presentation import build_order_item
from hansap.orders.schemas import OrderItem, WorkHistoryPage
from hansap.orders.view import ORDER_ITEM_OPTIONS
from hansap.pagination import Page, PageQuery, load_time_page
from hansap.profiles.reputation import load_reputations
from hansap.runtime import Transaction
from hansap.users.enums import Role
from hansap.users.models import User


async def load_order_page(
    transaction: Transaction,
    user: User,
    query: PageQuery,
    conditions: list[ColumnElement[bool]],
    *,
    is_soonest_first: bool,
) -> Page[OrderItem]:
    rows, next_cursor = await load_time_page(
        transaction.session,
        select(Order).where(*conditions).options(*ORDER_ITEM_OPTIONS),
        query,
        (Order.starts_at, Order.id),
        is_ascending=is_soonest_first,
    )
    items = [build_order_item(row.Order, user.id, transaction.now) for row in rows]
    return Page[OrderItem](items=items, next_cursor=next_cursor)


async def load_own_orders(
    transaction: Transaction, user: User, side: Role, query: OwnOrdersQuery
) -> Page[OrderItem]:
    conditions = [get_party_column(side) == user.id]
    if query.phase:
        is_active = has_state(*ACTIVE_STATES)
        conditions.append(is_active if query.phase == "active" else ~is_active)
    if query.poster_role:
        conditions.append(Order.poster_role == query.poster_role)
    return await load_order_page(
        transaction, user, query, conditions, is_soonest_first=query.phase == "active"
    )


async def load_work_history(
    transaction: Transaction, user: User, query: WorkHistoryQuery
) -> WorkHistoryPage:
    side = query.role or user.active_role
    conditions = [get_party_column(side) == user.id, has_state(OrderState.COMPLETED)]
    if query.unpaid and side is Role.OPERATOR:
        conditions.append(Order.paid_at.is_(None))
    page = await load_order_page(transaction, user, query, conditions, is_soonest_first=False)
    reputation = (await load_reputations(transaction, [user.id], side))[user.id]
    return WorkHistoryPage(
        items=page.items,
        next_cursor=page.next_cursor,
        total_job_days=reputation.job_days,
        completed_job_count=reputation.completed_job_count,
    )
