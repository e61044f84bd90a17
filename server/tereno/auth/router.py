from http import HTTPStatus

from fastapi import APIRouter, Request

from tereno.auth.schemas import Credentials, RefreshRequest, SessionTokens
from tereno.auth.service import end_sessions, rotate_tokens, start_session
from tereno.core.dependencies import AppSettings, CurrentUser, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    credentials: Credentials, request: Request, session: DatabaseSession, settings: AppSettings
) -> SessionTokens:
    client_address = request.client.host if request.client else ""
    return await start_session(session, settings, credentials, client_address=client_address)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> SessionTokens:
    """Rotate the token pair. The first use of the new refresh token revokes the old one."""
    return await rotate_tokens(session, settings, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(user: CurrentUser, session: DatabaseSession) -> None:
    await end_sessions(session, user_id=user.id, session_id=user.session_id)
