from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hansap.tables import Base, UserId, UuidKey


class SignInChallenge(Base):
    """A one-time code that was sent. The row is deleted when the code is used."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[UuidKey]
    auth_subject: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
