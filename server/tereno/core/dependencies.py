"""What FastAPI injects into handlers."""

import secrets
from collections.abc import AsyncIterator
from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import AfterValidator, BeforeValidator
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller, load_caller
from tereno.core.database import Database
from tereno.core.errors import UnauthorizedError
from tereno.core.schemas import MAX_ID_LENGTH, require_storable
from tereno.core.settings import Settings
from tereno.core.tokens import TokenClaims, decode_token

ACCESS_TOKEN_SCHEME = HTTPBearer(scheme_name="AccessToken", auto_error=False)
INTEGRATION_KEY_SCHEME = HTTPBearer(scheme_name="IntegrationKey", auto_error=False)

PathId = Annotated[
    str,
    Path(alias="id", min_length=1, max_length=MAX_ID_LENGTH),
    BeforeValidator(lambda text: unquote(text)),
    AfterValidator(require_storable),
]


async def get_settings(request: HTTPConnection) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


def get_database(request: HTTPConnection) -> Database:
    database: Database = request.app.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]


async def open_request_session(request: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_database(request).open_session() as session:
        yield session
        await session.commit()


# The "function" scope commits before the response is sent, so a 200 always means stored.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


async def get_access_claims(
    request: HTTPConnection,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(ACCESS_TOKEN_SCHEME)],
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer access token.")
    return decode_token(await get_settings(request), "access", credentials.credentials)


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_current_user(request: HTTPConnection, claims: AccessClaims) -> Caller:
    # A connection of its own returns to the pool before a slow upload is read.
    async with get_database(request).read_engine.connect() as connection:
        return await load_caller(connection, session_id=claims.session_id)


CurrentUser = Annotated[Caller, Depends(get_current_user)]


async def require_integration_key(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(INTEGRATION_KEY_SCHEME)],
    settings: AppSettings,
) -> None:
    if settings.integration_key is None:
        raise UnauthorizedError("/integration is disabled: TERENO_INTEGRATION_KEY is not set.")
    expected_key = settings.integration_key.get_secret_value().encode()
    if not credentials or not secrets.compare_digest(
        credentials.credentials.encode(), expected_key
    ):
        raise UnauthorizedError("The Authorization header must hold the Bearer integration key.")
