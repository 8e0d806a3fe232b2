from hansap.errors import ApiError


class BiddingEndedError(ApiError):
    status_code = 409
    code = "bidding_ended"


class BidChangedError(ApiError):
    status_code = 409
    code = "bid_changed"
