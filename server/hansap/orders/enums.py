from enum import StrEnum


class OrderType(StrEnum):
    GENERAL = "general"
    URGENT = "urgent"
    MONTHLY = "monthly"


class OrderState(StrEnum):
    OPEN = "open"
    BIDDING = "bidding"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


UNASSIGNED_STATES = (OrderState.OPEN, OrderState.BIDDING)
UNDERWAY_STATES = (OrderState.ASSIGNED, OrderState.IN_PROGRESS)
ACTIVE_STATES = (*UNASSIGNED_STATES, *UNDERWAY_STATES)
ABANDONED_STATES = (OrderState.CANCELLED, OrderState.EXPIRED)


class PaymentTerm(StrEnum):
    SAME_DAY = "same_day"
    WITHIN_WEEK = "within_week"
    MONTH_END = "month_end"
    NEXT_MONTH_END = "next_month_end"


class OrderWarning(StrEnum):
    MISSING_EQUIPMENT = "missing_equipment"
    OVERLAPPING_JOB = "overlapping_job"
    OVERLAPPING_BID = "overlapping_bid"


class OrderAction(StrEnum):
    ACCEPT = "accept"
    BID = "bid"
    WITHDRAW_BID = "withdraw_bid"
    CHOOSE = "choose"
    RAISE_PRICE = "raise_price"
    CANCEL = "cancel"
    CHAT = "chat"
    HAND_OVER = "hand_over"
    COMPLETE = "complete"
    REPORT_NO_SHOW = "report_no_show"
    DISPUTE_NO_SHOW = "dispute_no_show"
    ENTER_WORK_RECORD = "enter_work_record"
    CONFIRM_WORK_RECORD = "confirm_work_record"
    RATE = "rate"
    MARK_PAID = "mark_paid"
    POST_AGAIN = "post_again"
