"""Create attachments, folders, documents and their versions."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_attachments()
    create_folders()
    create_documents()
    create_document_versions()


def downgrade() -> None:
    op.drop_table("document_versions")
    op.drop_table("documents")
    op.drop_table("folders")
    op.drop_table("attachments")


def create_attachments() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("parent_type", sa.Text, nullable=False),
        sa.Column("parent_id", sa.Text, nullable=False),
        sa.Column(
            "record_id",
            sa.Text,
            sa.Computed("CASE WHEN parent_type = 'record' THEN parent_id END", persisted=True),
            sa.ForeignKey("records.id"),
        ),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("caption", sa.Text),
        sa.Column("mime", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("sha256", sa.Text, nullable=False),
        sa.Column("storage_path", sa.Text, nullable=False, unique=True),
        sa.Column("created_by", sa.Text, sa.ForeignKey("users.id")),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.create_index("ix_attachments_record_id", "attachments", ["record_id"])


def create_folders() -> None:
    op.create_table(
        "folders",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("parent_id", sa.Text, sa.ForeignKey("folders.id")),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("change_sequence", sa.BigInteger, nullable=False),
    )
    op.create_index("ix_folders_change_sequence_id", "folders", ["change_sequence", "id"])


def create_documents() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("folder_id", sa.Text, sa.ForeignKey("folders.id"), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("current_version", sa.Integer, nullable=False),
        sa.Column(
            "attachment_id", sa.Text, sa.ForeignKey("attachments.id"), nullable=False, unique=True
        ),
        sa.Column("checked_out_by", sa.Text, sa.ForeignKey("users.id")),
        sa.Column("checked_out_at", sa.DateTime(timezone=True)),
        sa.Column("deleted", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("change_sequence", sa.BigInteger, nullable=False),
    )
    op.create_index("ix_documents_change_sequence_id", "documents", ["change_sequence", "id"])
    op.create_index("ix_documents_folder_id_id", "documents", ["folder_id", "id"])


def create_document_versions() -> None:
    op.create_table(
        "document_versions",
        sa.Column("document_id", sa.Text, sa.ForeignKey("documents.id"), primary_key=True),
        sa.Column("version", sa.Integer, primary_key=True),
        sa.Column(
            "attachment_id", sa.Text, sa.ForeignKey("attachments.id"), nullable=False, unique=True
        ),
        sa.Column("comment", sa.Text),
        sa.Column("created_by", sa.Text, sa.ForeignKey("users.id")),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
