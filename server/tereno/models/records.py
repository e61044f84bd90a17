from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Double, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class RecordRow(Base):
    __tablename__ = "records"
    __table_args__ = (
        Index("ix_records_feed", "change_sequence", "id"),
        Index(
            "ix_records_list", "agenda_id", "updated_at", "id", postgresql_where=text("NOT deleted")
        ),
        Index("ix_records_global_list", "updated_at", "id", postgresql_where=text("NOT deleted")),
        # A QR code can exceed the maximum size of a B-tree entry.
        Index("ix_records_barcode", "barcode", postgresql_using="hash"),
        Index(
            "ix_records_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    agenda_id: Mapped[str] = mapped_column(ForeignKey("agendas.id"))
    key: Mapped[str] = mapped_column(index=True)
    title: Mapped[str]
    status: Mapped[str]
    values: Mapped[dict[str, Any]]
    # Not a foreign key: the owner may have an account in the main system only.
    owner_id: Mapped[str | None]
    barcode: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    paid: Mapped[bool]
    deleted: Mapped[bool]
    # NULL means every user of the agenda.
    reader_ids: Mapped[list[str] | None]
    # The readers and owners of all earlier versions, with the same meaning of NULL.
    past_reader_ids: Mapped[list[str] | None] = mapped_column(server_default="{}")
    search_text: Mapped[str]
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    updated_by: Mapped[str | None]
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class RecordEditRow(Base):
    """Who changed which fields to produce one version of a record."""

    __tablename__ = "record_edits"

    record_id: Mapped[str] = mapped_column(ForeignKey("records.id"), primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # NULL is the main system.
    user_id: Mapped[str | None]
    edited_at: Mapped[datetime]
    field_keys: Mapped[list[str]]
