from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class ChangeCounterRow(Base):
    """The single row that every transaction locks before it writes synced data."""

    __tablename__ = "change_counter"

    # Regenerated after a restore, which rewinds every sequence and so invalidates every cursor.
    epoch: Mapped[str] = mapped_column(primary_key=True)
    # The sequence of the last event that existed when the epoch was generated.
    epoch_event_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")
    change_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The lowest number for a new version of a record. Each epoch raises it past all earlier ones.
    min_record_version: Mapped[int] = mapped_column(BigInteger, server_default="1")
    # Incremented by every change of a user or an agenda.
    metadata_version: Mapped[int] = mapped_column(BigInteger, server_default="0")


class AppliedChangeRow(Base):
    """The outcome of a client's change, stored under its idempotency key."""

    __tablename__ = "applied_changes"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    entity_id: Mapped[str]
    previous_version: Mapped[int] = mapped_column(BigInteger)
    version: Mapped[int] = mapped_column(BigInteger)
