from pydantic import PositiveInt, SecretStr

from hansap.settings import DatabaseUrl, Secret, Settings

UNREACHED_LIMIT = 1_000_000


class DevelopmentSettings(Settings):
    """Defaults that run on one machine without configuration."""

    database_url: DatabaseUrl = "postgresql://localhost:5432/hansap_dev"
    session_secret: Secret = SecretStr("development-session-secret-not-for-production")
    hash_secret: Secret = SecretStr("development-hash-secret-not-for-production")
    seed_data: bool = True
    # Drop the database first. The end-to-end tests set this for their own database.
    reset_database: bool = False

    codes_per_ip_per_hour: PositiveInt = UNREACHED_LIMIT
    writes_per_minute: PositiveInt = UNREACHED_LIMIT
    orders_per_hour: PositiveInt = UNREACHED_LIMIT
    socket_events_per_minute: PositiveInt = UNREACHED_LIMIT
