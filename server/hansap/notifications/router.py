from fastapi import APIRouter

from hansap.auth.dependencies import Claims, CurrentUser
from hansap.notifications.device_tokens import save_device_token
from hansap.notifications.inbox import (
    count_unread_notifications,
    load_notifications,
    mark_notifications_read,
)
from hansap.notifications.schemas import DeviceTokenInput, NotificationItem, ReadNotificationsInput
from hansap.pagination import Page
from hansap.schemas import UnreadCount
from hansap.web.dependencies import PageParameters, RequestTransaction

router = APIRouter(tags=["notifications"])


@router.put("/device-tokens", status_code=204)
async def register_device_token(
    transaction: RequestTransaction, claims: Claims, _user: CurrentUser, body: DeviceTokenInput
) -> None:
    await save_device_token(transaction, claims, body)


@router.get("/notifications")
async def list_notifications(
    transaction: RequestTransaction, user: CurrentUser, query: PageParameters
) -> Page[NotificationItem]:
    return await load_notifications(transaction, user, query)


@router.get("/notifications/unread-count")
async def get_unread_notification_count(
    transaction: RequestTransaction, user: CurrentUser
) -> UnreadCount:
    return UnreadCount(count=await count_unread_notifications(transaction, user))


@router.post("/notifications/read", status_code=204)
async def read_notifications(
    transaction: RequestTransaction, user: CurrentUser, body: ReadNotificationsInput
) -> None:
    await mark_notifications_read(transaction, user, body.notification_id)
