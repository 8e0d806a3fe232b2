from hansap.errors import ApiError


class OperatorProfileRequiredError(ApiError):
    status_code = 403
    code = "operator_profile_required"


class YardRequiredError(ApiError):
    status_code = 403
    code = "yard_required"


class EquipmentLimitReachedError(ApiError):
    status_code = 409
    code = "equipment_limit_reached"


class ImageInvalidError(ApiError):
    status_code = 422
    code = "image_invalid"


class ImageTooLargeError(ApiError):
    status_code = 422
    code = "image_too_large"
