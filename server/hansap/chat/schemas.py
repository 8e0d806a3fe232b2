from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hansap.limits import MAX_MESSAGE_LENGTH
from hansap.orders.schemas import OrderSummary
from hansap.pagination import PageQuery
from hansap.schemas import ApiModel, Normalized
from hansap.users.schemas import UserSummary

MessageId = Annotated[int, Field(ge=0, lt=2**31)]


class ThreadReference(ApiModel):
    thread_id: UUID


class MessageInput(ThreadReference):
    text: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), Normalized]
    client_message_id: Annotated[str, Field(pattern=r"^[!-~]{1,100}$")] | None = None


class ReadInput(ThreadReference):
    message_id: MessageId


class MessagesQuery(PageQuery):
    after_id: MessageId | None = None
    """Page forwards from this id. Without it, pages go backwards from the latest message."""


class MessageItem(ApiModel):
    id: int
    thread_id: UUID
    sender_id: UUID
    client_message_id: str | None
    text: str
    created_at: datetime


class ThreadItem(ApiModel):
    id: UUID
    order_id: UUID
    order: OrderSummary
    agreed_price_krw: int | None
    counterpart: UserSummary
    last_message: MessageItem | None
    last_activity_at: datetime
    unread_count: int
    is_closed: bool
    """A block exists between the parties, or the counterpart's account is deleted."""
