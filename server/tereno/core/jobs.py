import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.database import open_standalone_session
from tereno.core.settings import Settings

JobFunction = Callable[[AsyncSession, Settings], Awaitable[None]]


@dataclass(frozen=True)
class PeriodicJob:
    """An entry of a domain's `JOBS` list, which `tereno.worker` schedules."""

    function: JobFunction
    schedule: timedelta | crontab


def run_job(function: JobFunction, settings: Settings) -> None:
    """Run `function` in an event loop and a session of its own, and commit when it returns."""

    async def run_in_session() -> None:
        async with open_standalone_session(settings) as session:
            await function(session, settings)

    asyncio.run(run_in_session())
