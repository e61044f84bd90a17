from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.auth.delegation import check_password_remotely
from tereno.auth.passwords import verify_password
from tereno.auth.schemas import Credentials, SessionTokens
from tereno.auth.throttling import LoginThrottle
from tereno.core.errors import UnauthorizedError
from tereno.core.notifications import format_user_topic, notify_topics
from tereno.core.settings import Settings
from tereno.core.tokens import TokenClaims, decode_token, encode_token
from tereno.models.users import SessionRow, UserRow
from tereno.users.schemas import User
from tereno.users.service import normalize_login


async def start_session(
    session: AsyncSession, settings: Settings, credentials: Credentials, *, client_address: str
) -> SessionTokens:
    login = normalize_login(credentials.system_login)
    throttle = LoginThrottle(session, login, client_address)
    await throttle.require_below_limit()
    user = await authenticate_user(session, settings, login, credentials.password)
    # Concurrent guesses all pass the first check. This one refuses those beyond the limit.
    await throttle.lock_counts()
    await throttle.require_below_limit()
    if user is None:
        await throttle.record_failure()
        await session.commit()
        raise UnauthorizedError("The login or password is wrong.", code="invalid_credentials")
    await throttle.reset_address_failures()
    user_session = SessionRow(id=str(uuid4()), user_id=user.id, refresh_generation=0)
    session.add(user_session)
    return issue_tokens(settings, user_session, user)


async def authenticate_user(
    session: AsyncSession, settings: Settings, login: str, password: str
) -> UserRow | None:
    select_user = select(UserRow).where(UserRow.normalized_login == login, UserRow.active)
    user = await session.scalar(select_user)
    # Returns the connection to the pool for the duration of the slow check.
    await session.commit()
    if not await check_password(settings, user, password) or user is None:
        return None
    # The row lock makes a concurrent deactivation or password change end the new session too.
    return await session.scalar(
        select_user.where(UserRow.password_hash == user.password_hash).with_for_update(read=True)
    )


async def check_password(settings: Settings, user: UserRow | None, password: str) -> bool:
    if user and user.password_hash is None and settings.password_check_url:
        return await check_password_remotely(
            settings.password_check_url, settings.integration_key, user, password
        )
    return await verify_password(settings, password, user.password_hash if user else None)


async def rotate_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionTokens:
    """Accept `refresh_token` again while its successor is unused, to allow a retry."""
    claims = decode_token(settings, "refresh", refresh_token)
    user_session = await session.get(SessionRow, claims.session_id, with_for_update=True)
    if user_session is None or claims.generation < user_session.refresh_generation:
        raise UnauthorizedError("The refresh token was replaced, or its session has ended.")
    user_session.refresh_generation = claims.generation
    user = await session.get_one(UserRow, user_session.user_id)
    return issue_tokens(settings, user_session, user)


def issue_tokens(settings: Settings, user_session: SessionRow, user: UserRow) -> SessionTokens:
    """Extend `user_session` and return the token pair of its next generation."""
    now = datetime.now(UTC)
    user_session.expires_at = now + timedelta(days=settings.session_idle_days)
    generation = user_session.refresh_generation + 1
    access_expires_at = now + timedelta(seconds=settings.access_token_seconds)
    access_claims = TokenClaims(user_session.id, generation, access_expires_at)
    refresh_claims = TokenClaims(user_session.id, generation, user_session.expires_at)
    return SessionTokens(
        access_token=encode_token(settings, "access", access_claims),
        refresh_token=encode_token(settings, "refresh", refresh_claims),
        user=User.model_validate(user),
    )


async def end_sessions(
    session: AsyncSession, *, user_id: str, session_id: str | None = None
) -> None:
    """End the user's session `session_id`, or all of them, and close their live connections."""
    statement = delete(SessionRow).where(SessionRow.user_id == user_id)
    await session.execute(statement.where(SessionRow.id == session_id) if session_id else statement)
    await notify_topics(session, [format_user_topic(user_id)])
