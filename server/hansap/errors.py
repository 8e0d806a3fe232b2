"""The errors that the API reports. The app picks the user's text by `code`."""

from collections.abc import Callable, Mapping
from typing import ClassVar, Literal, TypeVarTuple

from hansap.schemas import ApiModel

ArgumentsT = TypeVarTuple("ArgumentsT")

ErrorCode = Literal[
    "action_forbidden",
    "action_limit_reached",
    "address_not_found",
    "already_rated",
    "bid_changed",
    "bidding_ended",
    "code_delivery_failed",
    "code_expired",
    "code_incorrect",
    "database_unavailable",
    "deadline_passed",
    "deletion_blocked",
    "equipment_limit_reached",
    "handover_unavailable",
    "idempotency_key_reused",
    "image_invalid",
    "image_too_large",
    "internal_error",
    "invalid_input",
    "invalid_order_state",
    "malformed_request",
    "no_show_pending",
    "not_found",
    "operator_profile_required",
    "order_already_taken",
    "order_closed",
    "order_not_found",
    "own_order",
    "price_raise_limit_reached",
    "rate_limited",
    "receipt_in_use",
    "receipt_invalid",
    "receipt_verifier_unavailable",
    "setup_required",
    "thread_closed",
    "unauthenticated",
    "user_restricted",
    "work_day_ended",
    "work_record_changed",
    "work_record_confirmed",
    "yard_required",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None
    """The failed rule of each invalid input field."""


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.response = ErrorResponse(code=self.code, message=message, fields=fields)


def is_allowed(check: Callable[[*ArgumentsT], None], *arguments: *ArgumentsT) -> bool:
    """Return whether `check` accepts `arguments` without raising an ApiError."""
    try:
        check(*arguments)
    except ApiError:
        return False
    return True


class ActionForbiddenError(ApiError):
    status_code = 403
    code = "action_forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class DeadlinePassedError(ApiError):
    status_code = 409
    code = "deadline_passed"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


def check_field(is_valid: bool, field_name: str, rule: str, requirement: str) -> None:
    if not is_valid:
        raise InvalidInputError(f"{field_name} {requirement}", fields={field_name: rule})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
