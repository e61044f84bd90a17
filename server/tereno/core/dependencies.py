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


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]


async def open_request_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_session() as session:
        yield session
        await session.commit()


# The "function" scope commits before the response is sent, so a 200 always means stored.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


async def open_read_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_read_session() as session:
        yield session


# For a handler that executes a single SELECT.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(ACCESS_TOKEN_SCHEME)],
    settings: AppSettings,
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer access token.")
    return decode_token(settings, "access", credentials.credentials)


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_current_user(claims: AccessClaims, database: AppDatabase) -> Caller:
    # A session of its own returns the connection to the pool before a slow upload is read.
    async with database.open_read_session() as session:
        return await load_caller(session, session_id=claims.session_id)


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
