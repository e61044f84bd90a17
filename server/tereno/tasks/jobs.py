from datetime import UTC, datetime

from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.jobs import PeriodicJob
from tereno.core.settings import Settings
from tereno.mail.settings import load_mail_settings
from tereno.tasks.notifications import enqueue_overdue_reminders


async def remind_of_overdue_tasks(session: AsyncSession, _settings: Settings) -> None:
    await enqueue_overdue_reminders(session, load_mail_settings(), datetime.now(UTC))


# Hourly, so that an outage at the reminder hour delays that day's reminder instead of skipping it.
JOBS = [PeriodicJob(remind_of_overdue_tasks, crontab(minute=0))]
