from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class OutboxMailRow(Base):
    """One e-mail, inserted by the transaction that causes it and sent later by the worker."""

    __tablename__ = "mail_outbox"
    __table_args__ = (
        Index("ix_mail_outbox_deduplication_key", "deduplication_key", unique=True),
        Index(
            "ix_mail_outbox_next_attempt_at",
            "next_attempt_at",
            postgresql_where=text("sent_at IS NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    deduplication_key: Mapped[str | None]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    sent_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
