import hmac

from hansap.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Hash a low-entropy `value` so that a database copy alone cannot reveal it."""
    key = settings.hash_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
