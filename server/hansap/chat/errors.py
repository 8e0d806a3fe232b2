from hansap.errors import ApiError


class ThreadClosedError(ApiError):
    status_code = 409
    code = "thread_closed"
