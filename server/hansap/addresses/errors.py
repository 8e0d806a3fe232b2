from hansap.errors import ApiError


class AddressNotFoundError(ApiError):
    status_code = 422
    code = "address_not_found"
