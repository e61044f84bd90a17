from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, false, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tereno.models.attachments import AttachmentRow
from tereno.models.base import Base


class FolderRow(Base):
    __tablename__ = "folders"
    __table_args__ = (Index(None, "change_sequence", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    parent_id: Mapped[str | None] = mapped_column(ForeignKey("folders.id"))
    name: Mapped[str]
    deleted: Mapped[bool] = mapped_column(server_default=false())
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class DocumentVersionRow(Base):
    __tablename__ = "document_versions"

    document_id: Mapped[str] = mapped_column(ForeignKey("documents.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    attachment_id: Mapped[str] = mapped_column(ForeignKey("attachments.id"), unique=True)
    comment: Mapped[str | None]
    created_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    attachment: Mapped[AttachmentRow] = relationship(lazy="joined", innerjoin=True)


class DocumentRow(Base):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "change_sequence", "id"),
        Index(None, "folder_id", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    folder_id: Mapped[str] = mapped_column(ForeignKey("folders.id"))
    name: Mapped[str]
    search_text: Mapped[str]
    current_version: Mapped[int]
    attachment_id: Mapped[str] = mapped_column(ForeignKey("attachments.id"), unique=True)
    checked_out_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    checked_out_at: Mapped[datetime | None]
    deleted: Mapped[bool] = mapped_column(server_default=false())
    change_sequence: Mapped[int] = mapped_column(BigInteger)

    versions: Mapped[list[DocumentVersionRow]] = relationship(
        lazy="selectin", order_by=DocumentVersionRow.version
    )
