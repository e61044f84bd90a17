from typing import Self

from pydantic import Field, PositiveFloat, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from tereno.core.urls import require_secure_url


class TerminalSettings(BaseSettings):
    """Settings of the card terminal gateway. Payments are off while `url` is unset."""

    model_config = SettingsConfigDict(env_prefix="TERENO_TERMINAL_", env_ignore_empty=True)

    url: str = ""
    api_key: SecretStr = SecretStr("")
    # A terminal waits 120 seconds for a card; the remainder allows for the gateway.
    timeout_seconds: PositiveFloat = 150
    reconciliation_seconds: PositiveFloat = 15
    allow_loopback_http: bool = Field(default=False, validation_alias="TERENO_ALLOW_LOOPBACK_HTTP")

    @model_validator(mode="after")
    def require_https(self) -> Self:
        if self.url:
            require_secure_url(self.url, allow_loopback_http=self.allow_loopback_http)
        return self
