from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hansap.auth.tokens import TokenClaims
from hansap.notifications.models import DeviceToken
from hansap.notifications.schemas import DeviceTokenInput
from hansap.runtime import Transaction


async def save_device_token(
    transaction: Transaction, claims: TokenClaims, token_input: DeviceTokenInput
) -> None:
    """A token belongs to the last session that registered it, and a session has one token."""
    await transaction.session.execute(
        delete(DeviceToken).where(
            DeviceToken.session_id == claims.session_id, DeviceToken.token != token_input.token
        )
    )
    values = {
        "user_id": claims.user_id,
        "session_id": claims.session_id,
        "platform": token_input.platform,
        "updated_at": transaction.now,
    }
    await transaction.session.execute(
        insert(DeviceToken)
        .values(token=token_input.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
