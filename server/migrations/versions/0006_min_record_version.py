"""Record versions that do not repeat after a restore."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

VERSION_COLUMNS = [
    ("records", "version"),
    ("record_edits", "version"),
    ("applied_changes", "previous_version"),
    ("applied_changes", "version"),
]


def upgrade() -> None:
    op.add_column(
        "change_counter",
        sa.Column("min_record_version", sa.BigInteger, nullable=False, server_default="1"),
    )
    for table_name, column_name in VERSION_COLUMNS:
        op.alter_column(table_name, column_name, type_=sa.BigInteger)


def downgrade() -> None:
    for table_name, column_name in VERSION_COLUMNS:
        op.alter_column(table_name, column_name, type_=sa.Integer)
    op.drop_column("change_counter", "min_record_version")
