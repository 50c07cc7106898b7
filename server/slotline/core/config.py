"""Process configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, FilePath, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from slotline.core.database_url import parse_database_url

MAX_MAIL_DELAY_MINUTES = 15


def _normalize_public_url(url: str) -> str:
    parts = urlsplit(url.strip())
    if parts.scheme != "https" or not parts.hostname or parts.query or parts.fragment:
        raise ValueError("must be an https:// address with no query, such as https://example.org")
    return parts.geturl().rstrip("/")


class DatabaseSettings(BaseSettings):
    """The configuration of commands that need only the database."""

    model_config = SettingsConfigDict(
        env_prefix="SLOTLINE_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        parse_database_url(url)
        return url


class CommandSettings(DatabaseSettings):
    """What the operator's use cases read. It needs no variable but DATABASE_URL."""

    # The address that members enter. Links are built from it, never from a Host header.
    public_url: Annotated[str, AfterValidator(_normalize_public_url)] | None = None
    # Independent of the working directory and outside the installation, which an upgrade replaces.
    media_directory: Path = Field(
        default_factory=lambda: Path.home() / ".local/share/slotline/media"
    )
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str | None = Field(default=None, pattern=r"^[^@\s<>,]+@[^@\s<>,]+$")
    mail_delay_minutes: int = Field(default=5, ge=0, le=MAX_MAIL_DELAY_MINUTES)
    # Without it, Celery uses the database as its broker.
    broker_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)

    @property
    def mail_enabled(self) -> bool:
        return self.smtp_host is not None


class Settings(CommandSettings):
    """The configuration of the web server and the worker."""

    secret_key: SecretStr = Field(min_length=32)
    session_days: int = Field(default=30, ge=1, le=3650)
    database_pool_size: int = Field(default=10, ge=1)
    database_timeout_ms: int = Field(default=10_000, ge=0, le=3_600_000)
    body_timeout_seconds: float = Field(default=30, gt=0)
    max_writes_per_minute: int = Field(default=600, ge=1)
    max_password_failures: int = Field(default=10, ge=1)
    # ldap:// requires StartTLS.
    ldap_url: str = Field(default="", pattern=r"^(ldaps?://[^/?@\s]+/?)?$")
    ldap_bind_dn: str = ""
    ldap_bind_password: SecretStr = SecretStr("")
    ldap_base_dn: str = ""
    ldap_user_filter: str | None = Field(default=None, pattern=r"^\(.+\)$")
    ldap_ca_file: FilePath | None = None

    @property
    def directory_enabled(self) -> bool:
        return bool(self.ldap_url)

    @model_validator(mode="after")
    def require_service_account(self) -> Self:
        if self.ldap_url and not (
            self.ldap_bind_dn and self.ldap_bind_password and self.ldap_base_dn
        ):
            raise ValueError(
                "SLOTLINE_LDAP_URL requires SLOTLINE_LDAP_BIND_DN, SLOTLINE_LDAP_BIND_PASSWORD "
                "and SLOTLINE_LDAP_BASE_DN"
            )
        return self
