from enum import StrEnum


class BucketClass(StrEnum):
    MINI = "0.1"
    SMALL = "0.3"
    MEDIUM = "0.6"
    LARGE = "1.0"
    BREAKER = "breaker"


class Undercarriage(StrEnum):
    WHEELED = "wheeled"
    TRACKED = "tracked"


class Attachment(StrEnum):
    BREAKER = "breaker"
    GRAPPLE = "grapple"
    NARROW_BUCKET = "narrow_bucket"
    SIEVE_BUCKET = "sieve_bucket"


class LicenceStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class Tier(StrEnum):
    FREE = "free"
    LITE = "lite"
    VIP = "vip"
