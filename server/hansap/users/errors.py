from hansap.errors import ApiError


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class SetupRequiredError(ApiError):
    status_code = 403
    code = "setup_required"


class UserRestrictedError(ApiError):
    status_code = 403
    code = "user_restricted"


class DeletionBlockedError(ApiError):
    status_code = 409
    code = "deletion_blocked"
