"""Account deletion. The user's row stays, without personal data, for the other party's history."""

from collections.abc import Sequence

from sqlalchemy import delete, exists, select, update

from hansap.auth.hashing import compute_keyed_hash
from hansap.auth.models import AuthSession, SignInChallenge
from hansap.auth.sessions import revoke_sessions
from hansap.bids.closing import withdraw_bids
from hansap.bids.models import Bid
from hansap.chat.models import Message, ThreadMember
from hansap.chat.threads import announce_closed_threads
from hansap.notifications.models import Notification
from hansap.operators.models import Equipment, LicenceImage
from hansap.orders.closing import close_as_cancelled
from hansap.orders.enums import UNASSIGNED_STATES, UNDERWAY_STATES
from hansap.orders.models import Order, has_state
from hansap.runtime import Transaction
from hansap.settings import Settings
from hansap.strikes.models import NoShowReport, NoShowStatus
from hansap.subscriptions.models import Receipt
from hansap.users.access import lock_current_user
from hansap.users.errors import DeletionBlockedError
from hansap.users.models import User
from hansap.work_records.models import WorkRecord


async def delete_account(transaction: Transaction, settings: Settings, user: User) -> None:
    await lock_unassigned_orders(transaction, user)
    await lock_current_user(transaction, user)
    # Reading again finds an order that was posted before the user's row was locked.
    unassigned_orders = await lock_unassigned_orders(transaction, user)
    await check_no_unfinished_job(transaction, user)

    for order in unassigned_orders:
        await close_as_cancelled(transaction, order, cancelled_by=user.id, reason=None)
    await withdraw_bids(transaction, Bid.operator_id == user.id)
    await revoke_sessions(transaction, AuthSession.user_id == user.id)
    await announce_closed_threads(transaction, user_id=user.id)
    await erase_messages(transaction, user)
    await erase_owned_rows(transaction, user)
    await erase_typed_text(transaction, user)
    erase_identity(transaction, settings, user)


async def lock_unassigned_orders(transaction: Transaction, user: User) -> Sequence[Order]:
    orders = await transaction.session.scalars(
        select(Order)
        .where(Order.poster_id == user.id, has_state(*UNASSIGNED_STATES))
        .order_by(Order.id)
        .with_for_update(key_share=True)
    )
    return orders.all()


async def check_no_unfinished_job(transaction: Transaction, user: User) -> None:
    is_party = (Order.poster_id == user.id) | (Order.assigned_operator_id == user.id)
    has_pending_report = Order.no_show_report.has(NoShowReport.status == NoShowStatus.PENDING)
    is_unfinished = has_state(*UNDERWAY_STATES) | has_pending_report
    if await transaction.session.scalar(select(exists().where(is_party, is_unfinished))):
        raise DeletionBlockedError("a job is assigned or in progress, or a no-show is pending")


async def erase_messages(transaction: Transaction, user: User) -> None:
    await transaction.session.execute(delete(Message).where(Message.sender_id == user.id))
    thread_ids = select(ThreadMember.thread_id).where(ThreadMember.user_id == user.id)
    await transaction.session.execute(
        update(ThreadMember)
        .where(ThreadMember.thread_id.in_(thread_ids), ThreadMember.counterpart_id == user.id)
        .values(unread_count=0)
    )


async def erase_owned_rows(transaction: Transaction, user: User) -> None:
    for statement in (
        delete(Equipment).where(Equipment.operator_id == user.id),
        delete(LicenceImage).where(LicenceImage.operator_id == user.id),
        delete(Notification).where(Notification.user_id == user.id),
        delete(Receipt).where(Receipt.user_id == user.id),
        delete(SignInChallenge).where(SignInChallenge.auth_subject == user.auth_subject),
    ):
        await transaction.session.execute(statement)


async def erase_typed_text(transaction: Transaction, user: User) -> None:
    is_poster = (Order.poster_id == user.id) | (Order.original_client_id == user.id)
    is_operator = Order.assigned_operator_id == user.id
    job_ids = select(Order.id).where(is_operator)
    for statement in (
        update(Order)
        .where(is_poster)
        .values(site_address=Order.area_name, description="", access_note=None),
        update(Order)
        .where(is_poster | is_operator, Order.cancelled_by == user.id)
        .values(cancel_reason=None),
        update(Bid).where(Bid.operator_id == user.id).values(note=""),
        update(WorkRecord).where(WorkRecord.order_id.in_(job_ids)).values(note=""),
        update(NoShowReport).where(NoShowReport.order_id.in_(job_ids)).values(dispute_reason=None),
    ):
        await transaction.session.execute(statement)


def erase_identity(transaction: Transaction, settings: Settings, user: User) -> None:
    if user.auth_subject and user.get_restriction_end(transaction.now):
        user.deleted_subject_hash = compute_keyed_hash(settings, user.auth_subject)
    user.auth_subject = None
    user.display_name = None
    user.phone = None
    user.operator_profile = None
    user.deleted_at = transaction.now
