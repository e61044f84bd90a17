from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class WorkflowTaskRow(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index("ix_tasks_record_id", "record_id"),
        Index("ix_tasks_assignee_id", "assignee_id", "id"),
        Index("ix_tasks_open_due_at", "due_at", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(ForeignKey("records.id"))
    assignee_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    step: Mapped[str]
    due_at: Mapped[datetime | None]
    state: Mapped[str]
    comment: Mapped[str | None]
    target_user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    acted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
