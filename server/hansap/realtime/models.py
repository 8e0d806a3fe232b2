from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hansap.tables import Base, UserId


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it or see which thread it shows.

    A killed API process leaves its rows behind until their session ends.
    """

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    thread_id: Mapped[UUID | None]
