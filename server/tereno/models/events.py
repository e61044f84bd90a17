from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class EventRow(Base):
    """One entry of the append-only log of what users did."""

    __tablename__ = "events"

    # A restore can reuse a sequence number, but never an id.
    id: Mapped[str] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    sequence: Mapped[int] = mapped_column(BigInteger, unique=True)
    type: Mapped[str]
    user_id: Mapped[str]
    entity_id: Mapped[str]
    record_id: Mapped[str | None]
    old_values: Mapped[dict[str, Any]]
    new_values: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class RejectionRow(Base):
    """The main system's refusal of an event, as its author sees it."""

    __tablename__ = "rejections"
    __table_args__ = (Index("ix_rejections_feed", "change_sequence", "id"),)

    id: Mapped[str] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    event_type: Mapped[str]
    entity_id: Mapped[str]
    record_id: Mapped[str | None]
    agenda_id: Mapped[str | None]
    record_title: Mapped[str | None]
    message: Mapped[str]
    values: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    change_sequence: Mapped[int] = mapped_column(BigInteger)
