from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.jobs import PeriodicJob
from tereno.core.settings import Settings
from tereno.mail.delivery import deliver_due_mails
from tereno.mail.settings import load_mail_settings
from tereno.models.mail import OutboxMailRow

SENT_MAIL_RETENTION = timedelta(days=30)


async def send_pending_mails(session: AsyncSession, _settings: Settings) -> None:
    await deliver_due_mails(session, load_mail_settings())


async def delete_expired_mails(session: AsyncSession, _settings: Settings) -> None:
    await session.execute(
        delete(OutboxMailRow).where(OutboxMailRow.sent_at < func.now() - SENT_MAIL_RETENTION)
    )


JOBS = [
    PeriodicJob(send_pending_mails, timedelta(seconds=5)),
    PeriodicJob(delete_expired_mails, crontab(hour=3, minute=0)),
]
