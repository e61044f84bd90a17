"""The configuration file, and the secrets from the environment."""

import os
import tomllib
from pathlib import Path
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    model_validator,
)

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


class ConfigurationError(Exception):
    pass


def require_secure_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must start with https:// unless the host is a loopback address")
    return url


def require_database_name(url: HttpUrl) -> HttpUrl:
    if url.path == "/":
        raise ValueError("must end with the name of the database, as in https://host/erp")
    return url


SecureUrl = Annotated[HttpUrl, AfterValidator(require_secure_url)]
AgendaId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,50}$")]
FieldPath = Annotated[str, Field(pattern=r"^\w+(\.\w+)?$")]


class Section(BaseModel):
    model_config = ConfigDict(extra="forbid")


class FieldConfiguration(Section):
    path: FieldPath
    child_type: str | None = None
    columns: list[FieldPath] = []
    type: Literal["phone", "email", "url", "barcode"] | None = None
    editable: bool = False
    show_in_summary: bool = False


class ApprovalConfiguration(Section):
    state: str
    step: str


class AgendaConfiguration(Section):
    name: str
    icon: str = "albums-outline"
    model: str
    domain: list[Any] = []
    key_field: FieldPath
    title_field: FieldPath
    operations: list[Literal["create", "update", "delete"]] = []
    status_colors: dict[str, str] = {}
    payment_method: str | None = None
    approval: ApprovalConfiguration | None = None
    fields: dict[str, FieldConfiguration] = {}

    @model_validator(mode="after")
    def require_invoice_model(self) -> Self:
        if self.payment_method and self.model != "account.invoice":
            raise ValueError('payment_method requires model = "account.invoice"')
        return self


class Configuration(Section):
    tereno_url: SecureUrl
    tryton_url: Annotated[SecureUrl, AfterValidator(require_database_name)]
    tryton_login: str
    state_file: Path = Path("tryton_connector.sqlite")
    poll_seconds: float = Field(default=15, gt=0, allow_inf_nan=False)
    password_check_port: int = Field(default=8100, ge=1, le=65535)
    terminals: dict[str, str] = {}
    agendas: dict[AgendaId, AgendaConfiguration] = Field(min_length=1)


def load_configuration(path: Path) -> Configuration:
    try:
        # "utf-8-sig" accepts the byte order mark that some editors write.
        configuration = Configuration.model_validate(tomllib.loads(path.read_text("utf-8-sig")))
    except OSError as error:
        raise ConfigurationError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise ConfigurationError(f"{path} must be saved as UTF-8.") from error
    except tomllib.TOMLDecodeError as error:
        raise ConfigurationError(f"{path} is not valid TOML: {error}") from error
    except ValidationError as error:
        lines = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError("\n".join(lines)) from error
    configuration.state_file = path.parent / configuration.state_file
    return configuration


def get_secret(variable_name: str) -> str:
    if secret := os.environ.get(variable_name):
        return secret
    raise ConfigurationError(f"The environment variable {variable_name} is not set.")
