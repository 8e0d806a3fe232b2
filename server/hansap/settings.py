"""Process settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    PositiveInt,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def check_database_url(url: str) -> str:
    try:
        make_url(url)
    except ArgumentError:
        # The parser's own message can quote the password.
        raise ValueError("expected postgresql://user:password@host:5432/database") from None
    return url


DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?://", repr=False), AfterValidator(check_database_url)
]
Secret = Annotated[SecretStr, Field(min_length=32)]
SmtpSecurity = Literal["tls", "starttls", "none"]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveInt = 10


class Settings(DatabaseSettings):
    """Settings that every entry point needs."""

    session_secret: Secret
    hash_secret: Secret
    redis_url: RedisDsn | None = None
    host: str = "127.0.0.1"
    port: int = 8000
    # The proxies whose X-Forwarded-For is trusted: addresses or networks, separated by commas.
    forwarded_allow_ips: str = "127.0.0.1,::1"

    lite_price_krw: PositiveInt = 19_900
    vip_price_krw: PositiveInt = 49_900

    codes_per_destination_per_hour: PositiveInt = 5
    codes_per_ip_per_hour: PositiveInt = 60
    writes_per_minute: PositiveInt = 120
    orders_per_hour: PositiveInt = 60
    socket_events_per_minute: PositiveInt = 240


class ProductionSettings(Settings):
    """Adds the addresses of the services behind the production adapters."""

    redis_url: RedisDsn
    outbound_timeout_seconds: Annotated[float, Field(gt=0, le=10)] = 8

    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_sender: str

    push_gateway_url: HttpUrl
    push_ios_topic: str = "kr.hansap.app"
    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None
    receipt_verifier_url: HttpUrl | None = None
    receipt_verifier_token: SecretStr | None = None


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
