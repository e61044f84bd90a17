from datetime import UTC, datetime, timedelta
from email.errors import MessageError

import structlog
from aiosmtplib import SMTP, SMTPDataError, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.mail.settings import MailSettings
from tereno.mail.smtp import build_message, create_smtp_client
from tereno.models.mail import OutboxMailRow

logger = structlog.get_logger()

MIN_RETRY_DELAY = timedelta(minutes=1)
# Errors caused by one mail's address or content. Any other error affects the whole outbox.
SINGLE_MAIL_ERRORS = (
    SMTPRecipientsRefused,
    SMTPDataError,
    SMTPNotSupported,
    MessageError,
    ValueError,
)


async def deliver_due_mails(session: AsyncSession, settings: MailSettings) -> None:
    """Send each due mail over one connection, and commit `session` after each.

    A connection or authentication error is raised, and the unsent mails stay due.
    """
    mail = await lock_next_due_mail(session) if settings.smtp_host else None
    if mail is None:
        return
    async with create_smtp_client(settings) as client:
        while mail is not None:
            await deliver_mail(client, mail, settings.smtp_sender)
            await session.commit()
            mail = await lock_next_due_mail(session)


async def lock_next_due_mail(session: AsyncSession) -> OutboxMailRow | None:
    mails = await session.scalars(
        select(OutboxMailRow)
        .where(OutboxMailRow.sent_at.is_(None), OutboxMailRow.next_attempt_at <= func.now())
        .order_by(OutboxMailRow.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return mails.first()


async def deliver_mail(client: SMTP, mail: OutboxMailRow, sender: str) -> None:
    try:
        await client.send_message(build_message(mail, sender), recipients=mail.recipient)
    except SINGLE_MAIL_ERRORS as error:
        postpone_mail(mail, error)
    else:
        mail.sent_at = datetime.now(UTC)


def postpone_mail(mail: OutboxMailRow, error: Exception) -> None:
    now = datetime.now(UTC)
    # A delay equal to the mail's age doubles with each attempt.
    mail.next_attempt_at = now + max(MIN_RETRY_DELAY, now - mail.created_at)
    mail.last_error = repr(error)
    logger.warning("mail_refused", mail_id=mail.id, error_type=type(error).__name__)
