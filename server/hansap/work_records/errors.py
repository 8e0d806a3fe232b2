from hansap.errors import ApiError


class WorkRecordConfirmedError(ApiError):
    status_code = 409
    code = "work_record_confirmed"


class WorkRecordChangedError(ApiError):
    status_code = 409
    code = "work_record_changed"
