from functools import cache
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import Depends
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MailLanguage = Literal["en", "cs"]


class MailSettings(BaseSettings):
    """Settings of outgoing mail, which is off while `smtp_host` is unset."""

    model_config = SettingsConfigDict(env_prefix="TERENO_", env_ignore_empty=True)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: Path | None = None
    smtp_sender: str = "Tereno <tereno@localhost>"
    mail_language: MailLanguage = "en"
    mail_time_zone: ZoneInfo = ZoneInfo("UTC")
    mail_reminder_hour: int = Field(default=7, ge=0, le=23)


@cache
def load_mail_settings() -> MailSettings:
    return MailSettings()


AppMailSettings = Annotated[MailSettings, Depends(load_mail_settings)]
