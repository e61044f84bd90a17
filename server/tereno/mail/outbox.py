from collections.abc import Sequence
from dataclasses import asdict, dataclass

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.mail.settings import MailSettings
from tereno.models.mail import OutboxMailRow


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    # The outbox ignores a second mail with the same key.
    deduplication_key: str | None = None


async def enqueue_mails(
    session: AsyncSession, settings: MailSettings, mails: Sequence[Mail]
) -> None:
    """Insert `mails` in the caller's transaction, without contacting Redis or the SMTP server."""
    rows = [asdict(mail) for mail in mails if mail.recipient]
    if settings.smtp_host and rows:
        await session.execute(insert(OutboxMailRow).on_conflict_do_nothing(), rows)
