from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from hansap.tables import Base, OrderId, UserId, UuidKey

ThreadKey = Annotated[UUID, mapped_column(ForeignKey("chat_threads.id"), primary_key=True)]


class ChatThread(Base):
    __tablename__ = "chat_threads"

    id: Mapped[UuidKey]
    order_id: Mapped[OrderId] = mapped_column(unique=True)
    client_id: Mapped[UserId]
    operator_id: Mapped[UserId]
    last_message_id: Mapped[int] = mapped_column(default=0)

    @property
    def external_id(self) -> str:
        """The thread's Socket.IO room."""
        return f"thread:{self.id}"


class ThreadMember(Base):
    """One party's entry in their chat list."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_activity_at", "thread_id"),
        Index("ix_thread_members_unread", "user_id", postgresql_where=text("unread_count > 0")),
    )

    thread_id: Mapped[ThreadKey]
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    counterpart_id: Mapped[UserId]
    last_activity_at: Mapped[datetime]
    last_read_message_id: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("sender_id", "thread_id", "client_message_id"),)

    thread_id: Mapped[ThreadKey]
    # Counts from 1 in each thread. It is taken under the thread's lock, so it follows commit order.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    sender_id: Mapped[UserId]
    client_message_id: Mapped[str | None]
    text: Mapped[str]
    created_at: Mapped[datetime]
