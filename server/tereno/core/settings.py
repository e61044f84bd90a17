from pathlib import Path
from typing import Literal, Self

from pydantic import Field, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from tereno.core.urls import require_secure_url


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(
        env_prefix="TERENO_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)
    database_pool_size: PositiveInt = 8

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        # psycopg parses any other value as key=value pairs and quotes it, with the password, in
        # its error.
        if not url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return url


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    integration_key: SecretStr | None = Field(default=None, min_length=16)
    redis_url: str = Field("redis://localhost:6379/0", validation_alias="REDIS_URL", repr=False)
    redis_key_prefix: str = "tereno:"
    storage_directory: Path = Path("storage")
    password_check_url: str | None = None
    allow_loopback_http: bool = False
    access_token_seconds: PositiveInt = 900
    session_idle_days: PositiveInt = 60
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @model_validator(mode="after")
    def validate_password_check_url(self) -> Self:
        if self.password_check_url:
            require_secure_url(
                self.password_check_url, allow_loopback_http=self.allow_loopback_http
            )
        return self
