"""The endpoint behind Tereno's TERENO_PASSWORD_CHECK_URL."""

import socket
from http import HTTPStatus
from secrets import compare_digest
from threading import Thread
from typing import Annotated

import httpx
import uvicorn
from fastapi import Depends, FastAPI, Header, HTTPException
from pydantic import SecretStr

from tryton_connector.configuration import Configuration, ConfigurationError, get_secret
from tryton_connector.tereno_client import TerenoModel
from tryton_connector.tryton_client import TrytonClient, TrytonError

# Tryton delays its answer to a wrong password by up to 31 seconds.
TIMEOUT_SECONDS = 35


class Credentials(TerenoModel):
    user_id: str
    system_login: str
    password: SecretStr


def start_password_check_server(configuration: Configuration) -> None:
    try:
        listener = socket.create_server(("127.0.0.1", configuration.password_check_port))
    except OSError as error:
        raise ConfigurationError(f"password_check_port: {error.strerror}") from error
    app = create_password_check_app(
        str(configuration.tryton_url), get_secret("TERENO_INTEGRATION_KEY")
    )
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    Thread(target=server.run, args=[[listener]], daemon=True).start()


def create_password_check_app(tryton_url: str, integration_key: str) -> FastAPI:
    http = httpx.Client(base_url=tryton_url, timeout=TIMEOUT_SECONDS)

    def require_integration_key(authorization: Annotated[str, Header()] = "") -> None:
        if not compare_digest(authorization.encode(), f"Bearer {integration_key}".encode()):
            raise HTTPException(HTTPStatus.UNAUTHORIZED)

    app = FastAPI(dependencies=[Depends(require_integration_key)], openapi_url=None)

    @app.post("/password-check")
    def check_password(credentials: Credentials) -> dict[str, bool]:
        try:
            return {"valid": verify_credentials(http, credentials)}
        except (httpx.HTTPError, TrytonError) as error:
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE) from error

    return app


def verify_credentials(http: httpx.Client, credentials: Credentials) -> bool:
    tryton = TrytonClient(http, credentials.system_login, credentials.password.get_secret_value())
    try:
        user_id = tryton.start_session()
    except httpx.HTTPStatusError as error:
        if error.response.status_code == HTTPStatus.UNAUTHORIZED:
            return False
        if error.response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise HTTPException(HTTPStatus.TOO_MANY_REQUESTS) from error
        raise
    tryton.end_session()
    # The login may have passed to another Tryton user since the last sync cycle.
    return str(user_id) == credentials.user_id
