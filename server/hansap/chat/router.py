from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hansap.auth.dependencies import CurrentUser
from hansap.chat.messages import load_messages
from hansap.chat.schemas import MessageItem, MessagesQuery, ThreadItem
from hansap.chat.thread_list import count_unread_messages, load_thread, load_threads
from hansap.errors import NotFoundError
from hansap.pagination import Page
from hansap.schemas import UnreadCount
from hansap.web.dependencies import PageParameters, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/threads", tags=["chat"])

ThreadIdPath = Annotated[UUID, Path(alias="threadId")]


@router.get("")
async def list_threads(
    transaction: RequestTransaction, user: CurrentUser, query: PageParameters
) -> Page[ThreadItem]:
    return await load_threads(transaction, user, query)


@router.get("/unread-count")
async def get_unread_message_count(
    transaction: RequestTransaction, user: CurrentUser
) -> UnreadCount:
    return UnreadCount(count=await count_unread_messages(transaction, user))


@router.get("/{threadId}", responses=describe_errors(NotFoundError))
async def get_thread(
    transaction: RequestTransaction, user: CurrentUser, thread_id: ThreadIdPath
) -> ThreadItem:
    return await load_thread(transaction, user, thread_id)


@router.get("/{threadId}/messages", responses=describe_errors(NotFoundError))
async def list_messages(
    transaction: RequestTransaction,
    user: CurrentUser,
    thread_id: ThreadIdPath,
    query: Annotated[MessagesQuery, Query()],
) -> Page[MessageItem]:
    return await load_messages(transaction, user, thread_id, query)
