from enum import StrEnum


class NotificationKind(StrEnum):
    NEW_ORDER = "new_order"
    PRICE_RAISED = "price_raised"
    ORDER_ACCEPTED = "order_accepted"
    ORDER_UNFILLED = "order_unfilled"
    ORDER_EXPIRED = "order_expired"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_COMPLETED = "order_completed"
    BID_RECEIVED = "bid_received"
    BIDDING_ENDED = "bidding_ended"
    BID_WON = "bid_won"
    BID_LOST = "bid_lost"
    WORK_REMINDER = "work_reminder"
    HANDOVER_TAKEN = "handover_taken"
    HANDOVER_ENDED = "handover_ended"
    COLLEAGUE_WITHDRAWN = "colleague_withdrawn"
    NO_SHOW_REPORTED = "no_show_reported"
    NO_SHOW_DISPUTED = "no_show_disputed"
    NO_SHOW_UPHELD = "no_show_upheld"
    NO_SHOW_DISMISSED = "no_show_dismissed"
    USER_RESTRICTED = "user_restricted"
    WORK_RECORD_ENTERED = "work_record_entered"
    WORK_RECORD_CONFIRMED = "work_record_confirmed"
    RATING_RECEIVED = "rating_received"
    RATINGS_REVEALED = "ratings_revealed"
    LICENCE_VERIFIED = "licence_verified"
    LICENCE_REJECTED = "licence_rejected"
    CHAT_MESSAGE = "chat_message"


class PushChannel(StrEnum):
    """An Android notification channel. Each has its own toggle in the account's settings."""

    NEW_ORDERS = "new_orders"
    BIDS = "bids"
    ORDER_UPDATES = "order_updates"
    CHAT = "chat"


# Sent to the operators in range, not to named recipients.
BROADCAST_KINDS = (NotificationKind.NEW_ORDER, NotificationKind.PRICE_RAISED)

# Hidden once a block exists between the recipient and the actor. Everything that changes an
# assigned job still arrives, because a block does not cancel the job.
BLOCKABLE_KINDS = (
    *BROADCAST_KINDS,
    NotificationKind.BID_RECEIVED,
    NotificationKind.BID_LOST,
    NotificationKind.WORK_RECORD_ENTERED,
    NotificationKind.RATING_RECEIVED,
    NotificationKind.RATINGS_REVEALED,
    NotificationKind.CHAT_MESSAGE,
)


def get_channel(kind: NotificationKind) -> PushChannel:
    if kind in BROADCAST_KINDS:
        return PushChannel.NEW_ORDERS
    if kind is NotificationKind.BID_RECEIVED:
        return PushChannel.BIDS
    if kind is NotificationKind.CHAT_MESSAGE:
        return PushChannel.CHAT
    return PushChannel.ORDER_UPDATES
