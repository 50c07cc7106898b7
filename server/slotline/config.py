"""Process configuration, read from environment variables."""

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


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
    def check_database_scheme(cls, url: str) -> str:
        if not url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    session_days: int = Field(default=30, ge=1, le=3650)
    database_pool_size: int = Field(default=10, ge=1)
    smtp_host: str | None = None

    @property
    def mail_enabled(self) -> bool:
        return self.smtp_host is not None
