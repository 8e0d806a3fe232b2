from hansap.errors import ApiError


class CodeIncorrectError(ApiError):
    status_code = 401
    code = "code_incorrect"


class CodeExpiredError(ApiError):
    status_code = 401
    code = "code_expired"


class CodeDeliveryFailedError(ApiError):
    status_code = 503
    code = "code_delivery_failed"
