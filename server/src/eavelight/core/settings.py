import re
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class RedisSettings(DatabaseSettings):
    """The settings that publishing a live event needs."""

    redis_url: str

    @property
    def redis_prefix(self) -> str:
        """Prefix of every Redis key and channel, so that databases can share one Redis."""
        return f"{make_url(self.database_url).database}:"

    @property
    def events_channel(self) -> str:
        return f"{self.redis_prefix}events"


class Settings(RedisSettings):
    """Server settings, read from the environment variables of the same names."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    media_directory: Path
    portal_directory: Path = Path("../build/portal")
    database_pool_size: int = Field(default=10, ge=1, le=30)
    sign_in_requests_per_ip: int = Field(default=60, ge=1)
    # DEBUG is not offered: at that level, libraries log request and response bodies.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    android_certificate_fingerprints: Annotated[list[Sha256Fingerprint], NoDecode] = []
    apple_team_id: str | None = Field(default=None, pattern=r"^[0-9A-Z]{10}$")

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None


class StripeSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="STRIPE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr
    webhook_secret: SecretStr

    @field_validator("webhook_secret")
    @classmethod
    def check_webhook_secret(cls, secret: SecretStr) -> SecretStr:
        # Anyone could sign a webhook with an empty secret.
        if not re.fullmatch(r"whsec_\S+", secret.get_secret_value()):
            raise ValueError("webhook_secret must be a signing secret that starts with whsec_")
        return secret


class LanguageModelSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="LANGUAGE_MODEL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    base_url: str = Field(pattern=r"^https?://")
    name: str
    api_key: SecretStr | None = None
