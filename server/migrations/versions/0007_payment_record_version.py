"""Store the record versions before and after an approved payment."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("payments", sa.Column("previous_record_version", sa.BigInteger(), nullable=True))
    op.add_column("payments", sa.Column("record_version", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("payments", "record_version")
    op.drop_column("payments", "previous_record_version")
