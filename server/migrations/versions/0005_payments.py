"""Create the payments table."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "payments",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("record_id", sa.Text, sa.ForeignKey("records.id"), nullable=False, index=True),
        sa.Column("amount_minor", sa.BigInteger, nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("terminal_id", sa.Text, nullable=False),
        sa.Column("service_id", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("is_unresolved", sa.Boolean, nullable=False),
        sa.Column("failure_reason", sa.Text),
        sa.Column("charged_amount_minor", sa.BigInteger, nullable=False),
        sa.Column("terminal_ref", sa.Text),
        sa.Column("card_last_digits", sa.Text),
        sa.Column("created_by", sa.Text, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refunded_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_payments_blocking",
        "payments",
        ["record_id"],
        unique=True,
        postgresql_where=sa.text(
            "state = 'started' OR is_unresolved"
            " OR (charged_amount_minor > 0 AND refunded_at IS NULL)"
        ),
    )
    op.create_index(
        "ix_payments_pending",
        "payments",
        ["created_at"],
        postgresql_where=sa.text("state = 'started' OR is_unresolved"),
    )


def downgrade() -> None:
    op.drop_table("payments")
