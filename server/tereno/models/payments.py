from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base

PaymentState = Literal["started", "approved", "declined", "cancelled", "error"]
PaymentFailureReason = Literal[
    "wrong_pin",
    "invalid_card",
    "terminal_busy",
    "terminal_unreachable",
    "acquirer_unreachable",
    "partial_approval",
]

# The card may have been charged.
IS_PENDING = text("(state = 'started' OR is_unresolved)")
# The card may have been charged, or it was charged and not refunded.
IS_BLOCKING = text(
    "(state = 'started' OR is_unresolved OR (charged_amount_minor > 0 AND refunded_at IS NULL))"
)


class PaymentRow(Base):
    __tablename__ = "payments"
    __table_args__ = (
        Index("ix_payments_blocking", "record_id", unique=True, postgresql_where=IS_BLOCKING),
        Index("ix_payments_pending", "created_at", postgresql_where=IS_PENDING),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(ForeignKey("records.id"), index=True)
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    terminal_id: Mapped[str]
    # The nexo ServiceID of the Payment request, which Abort and TransactionStatus refer to.
    service_id: Mapped[str]
    state: Mapped[PaymentState] = mapped_column(Text, default="started")
    is_unresolved: Mapped[bool] = mapped_column(default=False)
    failure_reason: Mapped[PaymentFailureReason | None] = mapped_column(Text)
    charged_amount_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    terminal_ref: Mapped[str | None]
    card_last_digits: Mapped[str | None]
    previous_record_version: Mapped[int | None] = mapped_column(BigInteger)
    record_version: Mapped[int | None] = mapped_column(BigInteger)
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    refunded_at: Mapped[datetime | None]

    @property
    def is_pending(self) -> bool:
        return self.state == "started" or self.is_unresolved
