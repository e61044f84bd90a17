from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.jobs import PeriodicJob
from tereno.core.settings import Settings
from tereno.models.users import LoginFailureRow, SessionRow


async def remove_expired_sessions(session: AsyncSession, _settings: Settings) -> None:
    await session.execute(delete(SessionRow).where(SessionRow.expires_at < func.now()))
    await session.execute(delete(LoginFailureRow).where(LoginFailureRow.expires_at < func.now()))


JOBS = [PeriodicJob(remove_expired_sessions, timedelta(hours=1))]
