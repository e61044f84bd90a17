"""Store the record version that an approved payment produced."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("payments", sa.Column("record_version", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("payments", "record_version")
