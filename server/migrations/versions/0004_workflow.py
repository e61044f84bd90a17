"""Create the workflow tasks and the mail outbox."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_tasks()
    create_mail_outbox()


def downgrade() -> None:
    op.drop_table("mail_outbox")
    op.drop_table("tasks")


def create_tasks() -> None:
    op.create_table(
        "tasks",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("record_id", sa.Text, sa.ForeignKey("records.id"), nullable=False),
        sa.Column("assignee_id", sa.Text, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("step", sa.Text, nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("comment", sa.Text),
        sa.Column("target_user_id", sa.Text, sa.ForeignKey("users.id")),
        sa.Column("acted_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_tasks_record_id", "tasks", ["record_id"])
    op.create_index("ix_tasks_assignee_id", "tasks", ["assignee_id", "id"])
    op.create_index(
        "ix_tasks_open_due_at", "tasks", ["due_at"], postgresql_where=sa.text("state = 'open'")
    )


def create_mail_outbox() -> None:
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("deduplication_key", sa.Text),
        sa.Column("recipient", sa.Text, nullable=False),
        sa.Column("subject", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.now(),
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.Text),
    )
    op.create_index(
        "ix_mail_outbox_deduplication_key", "mail_outbox", ["deduplication_key"], unique=True
    )
    op.create_index(
        "ix_mail_outbox_next_attempt_at",
        "mail_outbox",
        ["next_attempt_at"],
        postgresql_where=sa.text("sent_at IS NULL"),
    )
