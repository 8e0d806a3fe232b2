from hansap.errors import ApiError


class AlreadyRatedError(ApiError):
    status_code = 409
    code = "already_rated"
