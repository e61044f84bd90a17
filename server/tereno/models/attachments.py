from datetime import datetime

from sqlalchemy import Computed, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class AttachmentRow(Base):
    """An immutable file of a record, or of one version of a document."""

    __tablename__ = "attachments"

    id: Mapped[str] = mapped_column(primary_key=True)
    parent_type: Mapped[str]
    # Not a foreign key: the file of a new document is uploaded before the document exists.
    parent_id: Mapped[str]
    record_id: Mapped[str | None] = mapped_column(
        Computed("CASE WHEN parent_type = 'record' THEN parent_id END", persisted=True),
        ForeignKey("records.id"),
        index=True,
    )
    file_name: Mapped[str]
    caption: Mapped[str | None]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    storage_path: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
