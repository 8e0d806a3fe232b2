from hansap.errors import ApiError


class OwnOrderError(ApiError):
    status_code = 403
    code = "own_order"


class OrderNotFoundError(ApiError):
    status_code = 404
    code = "order_not_found"


class TakenOrderHiddenError(ApiError):
    """A late operator's read: the order is hidden, and the code says why."""

    status_code = 404
    code = "order_already_taken"


class OrderAlreadyTakenError(ApiError):
    status_code = 409
    code = "order_already_taken"


class OrderClosedError(ApiError):
    status_code = 409
    code = "order_closed"


class InvalidOrderStateError(ApiError):
    status_code = 409
    code = "invalid_order_state"


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class NoShowPendingError(ApiError):
    status_code = 409
    code = "no_show_pending"


class WorkDayEndedError(ApiError):
    status_code = 409
    code = "work_day_ended"


class PriceRaiseLimitReachedError(ApiError):
    status_code = 409
    code = "price_raise_limit_reached"


class HandoverUnavailableError(ApiError):
    status_code = 409
    code = "handover_unavailable"
