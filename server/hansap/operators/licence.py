"""Licence uploads, and telling operators what the admin decided."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from sqlalchemy import delete, update

from hansap.notifications.kinds import NotificationKind
from hansap.notifications.outbox import notify_users
from hansap.operators.enums import LicenceStatus
from hansap.operators.licence_image import reencode_licence_image
from hansap.operators.models import LicenceImage, OperatorProfile
from hansap.operators.profile import get_operator_profile
from hansap.runtime import Runtime
from hansap.users.access import lock_user

# One decoder at a time bounds the memory that uploads can take.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)

RESULT_KINDS = {
    LicenceStatus.VERIFIED: NotificationKind.LICENCE_VERIFIED,
    LicenceStatus.REJECTED: NotificationKind.LICENCE_REJECTED,
}


async def save_licence(runtime: Runtime, user_id: UUID, upload: bytes) -> OperatorProfile:
    loop = asyncio.get_running_loop()
    jpeg = await loop.run_in_executor(IMAGE_EXECUTOR, reencode_licence_image, upload)
    async with runtime.begin_transaction() as transaction:
        session = transaction.session
        profile = get_operator_profile(await lock_user(transaction, user_id))
        await session.execute(delete(LicenceImage).where(LicenceImage.operator_id == user_id))
        image = LicenceImage(
            key=uuid4(), operator_id=user_id, jpeg=jpeg, uploaded_at=transaction.now
        )
        session.add(image)
        # An explicit UPDATE also overwrites a decision that the admin commits meanwhile.
        await session.execute(
            update(OperatorProfile)
            .where(OperatorProfile.user_id == user_id)
            .values(
                licence_image_key=image.key,
                licence_status=LicenceStatus.PENDING,
                licence_rejection_reason=None,
                is_awaiting_licence_result=True,
            )
        )
        return profile


async def announce_licence_results(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        results = await transaction.session.execute(
            update(OperatorProfile)
            .where(
                OperatorProfile.is_awaiting_licence_result,
                OperatorProfile.licence_status.in_(RESULT_KINDS),
            )
            .values(is_awaiting_licence_result=False)
            .returning(OperatorProfile.user_id, OperatorProfile.licence_status)
        )
        for user_id, status in results:
            notify_users(transaction, RESULT_KINDS[status], [user_id])
            transaction.socket_events.emit_to_users("account:updated", {}, [user_id])
