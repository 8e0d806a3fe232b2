"""Creating, checking and revoking sessions."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from hansap.auth.hashing import compute_keyed_hash
from hansap.auth.models import AuthSession
from hansap.auth.tokens import TokenClaims, encode_token
from hansap.realtime.models import SocketConnection
from hansap.runtime import Transaction
from hansap.settings import Settings
from hansap.users.errors import UnauthenticatedError
from hansap.users.models import User

SESSION_LIFETIME = timedelta(days=90)

IS_LIVE_SESSION = (AuthSession.id == bindparam("session_id")) & (
    AuthSession.expires_at > bindparam("now")
)
SELECT_SESSION_USER = select(User).join(AuthSession).where(IS_LIVE_SESSION)
SELECT_SESSION_USER_ID = select(AuthSession.user_id).where(IS_LIVE_SESSION)

ValueT = TypeVar("ValueT")


async def find_or_create_user(
    transaction: Transaction, settings: Settings, auth_subject: str
) -> User:
    """A new account takes over the restriction of a deleted one with the same `auth_subject`."""
    channel, _, destination = auth_subject.partition(":")
    inherited_restriction = await transaction.session.scalar(
        update(User)
        .where(
            User.deleted_at.is_not(None),
            User.deleted_subject_hash == compute_keyed_hash(settings, auth_subject),
        )
        .values(deleted_subject_hash=None)
        .returning(User.restricted_until)
    )
    await transaction.session.execute(
        insert(User)
        .values(
            auth_subject=auth_subject,
            phone=destination if channel == "sms" else None,
            restricted_until=inherited_restriction,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing(
            index_elements=[User.auth_subject], index_where=User.auth_subject.is_not(None)
        )
    )
    users = await transaction.session.scalars(select(User).where(User.auth_subject == auth_subject))
    return users.one()


def create_session(transaction: Transaction, settings: Settings, user: User) -> str:
    """Return the bearer token of a new session."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user.id, expires_at=transaction.now + SESSION_LIFETIME
    )
    transaction.session.add(auth_session)
    return encode_token(settings, TokenClaims(user_id=user.id, session_id=auth_session.id))


async def query_session(
    transaction: Transaction, claims: TokenClaims, statement: Select[ValueT]
) -> ValueT:
    value = await transaction.session.scalar(
        statement, {"session_id": claims.session_id, "now": transaction.now}
    )
    if value is None:
        raise UnauthenticatedError("the session has expired or was revoked")
    return value


async def load_session_user(transaction: Transaction, claims: TokenClaims) -> User:
    return await query_session(transaction, claims, SELECT_SESSION_USER)


async def load_session_user_id(transaction: Transaction, claims: TokenClaims) -> UUID:
    return await query_session(transaction, claims, SELECT_SESSION_USER_ID)


async def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, with their device tokens and sockets."""
    socket_ids = await transaction.session.scalars(
        select(SocketConnection.socket_id).join(AuthSession).where(condition)
    )
    transaction.socket_events.disconnect_sockets(socket_ids)
    await transaction.session.execute(delete(AuthSession).where(condition))
