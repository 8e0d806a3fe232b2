from collections.abc import Callable

from hansap.errors import is_allowed
from hansap.orders import permissions
from hansap.orders.enums import OrderAction
from hansap.orders.view import OrderView

CHECKS: dict[OrderAction, Callable[[OrderView], None]] = {
    OrderAction.ACCEPT: permissions.check_can_accept,
    OrderAction.BID: permissions.check_can_bid,
    OrderAction.WITHDRAW_BID: permissions.check_can_withdraw_bid,
    OrderAction.CHOOSE: permissions.check_can_choose,
    OrderAction.RAISE_PRICE: permissions.check_can_raise_price,
    OrderAction.CANCEL: permissions.check_can_cancel,
    OrderAction.CHAT: permissions.check_can_chat,
    OrderAction.HAND_OVER: permissions.check_can_hand_over,
    OrderAction.COMPLETE: permissions.check_can_complete,
    OrderAction.REPORT_NO_SHOW: permissions.check_can_report_no_show,
    OrderAction.DISPUTE_NO_SHOW: permissions.check_can_dispute_no_show,
    OrderAction.ENTER_WORK_RECORD: permissions.check_can_enter_work_record,
    OrderAction.CONFIRM_WORK_RECORD: permissions.check_can_confirm_work_record,
    OrderAction.RATE: permissions.check_can_rate,
    OrderAction.MARK_PAID: permissions.check_can_mark_paid,
    OrderAction.POST_AGAIN: permissions.check_can_post_again,
}


def list_allowed_actions(view: OrderView) -> list[OrderAction]:
    return [action for action, check in CHECKS.items() if is_allowed(check, view)]
