"""The errors that the routes on one order have in common, for `describe_errors`."""

from hansap.errors import ActionForbiddenError
from hansap.operators.errors import YardRequiredError
from hansap.orders.errors import (
    InvalidOrderStateError,
    OrderAlreadyTakenError,
    OrderClosedError,
    OrderNotFoundError,
    OwnOrderError,
    TakenOrderHiddenError,
)
from hansap.subscriptions.errors import ActionLimitReachedError
from hansap.users.errors import SetupRequiredError, UserRestrictedError

READ_ERRORS = (OrderNotFoundError, TakenOrderHiddenError)
ACTION_ERRORS = (*READ_ERRORS, ActionForbiddenError, InvalidOrderStateError, OrderClosedError)
TRADE_ERRORS = (SetupRequiredError, UserRestrictedError)
TAKE_ERRORS = (
    *TRADE_ERRORS,
    ActionLimitReachedError,
    InvalidOrderStateError,
    OrderAlreadyTakenError,
    OrderClosedError,
    OrderNotFoundError,
    OwnOrderError,
    YardRequiredError,
)
