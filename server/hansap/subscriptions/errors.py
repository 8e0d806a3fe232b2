from hansap.errors import ApiError


class ActionLimitReachedError(ApiError):
    status_code = 402
    code = "action_limit_reached"


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"


class ReceiptInvalidError(ApiError):
    status_code = 422
    code = "receipt_invalid"


class ReceiptVerifierUnavailableError(ApiError):
    status_code = 503
    code = "receipt_verifier_unavailable"
