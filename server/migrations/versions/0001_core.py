"""Users, agendas, records, the change counter and the event log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
TEXT_ARRAY = ARRAY(sa.Text)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    create_user_tables()
    create_agenda_table()
    create_record_tables()
    create_record_indexes()
    create_sync_tables()
    create_event_tables()


def downgrade() -> None:
    op.execute(
        "DROP TABLE rejections, events, applied_changes, change_counter, record_edits, records,"
        " agendas, login_failures, sessions, users"
    )


def create_user_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("system_login", sa.Text, nullable=False),
        sa.Column("normalized_login", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("password_hash", sa.Text),
        sa.Column("active", sa.Boolean, nullable=False),
        sa.Column("terminal_id", sa.Text),
        sa.Column("rights", TEXT_ARRAY, nullable=False),
        sa.Column("agenda_ids", TEXT_ARRAY, nullable=False),
        sa.Column("access_version", sa.Integer, nullable=False),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("user_id", sa.Text, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("refresh_generation", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "login_failures",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def create_agenda_table() -> None:
    op.create_table(
        "agendas",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("position", sa.Integer, sa.Identity(), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("icon", sa.Text, nullable=False),
        sa.Column("field_defs", JSONB, nullable=False),
        sa.Column("statuses", JSONB, nullable=False),
        sa.Column("actions", JSONB, nullable=False),
        sa.Column("can_create", sa.Boolean, nullable=False),
        sa.Column("can_update", sa.Boolean, nullable=False),
        sa.Column("can_delete", sa.Boolean, nullable=False),
        sa.Column("can_edit_status", sa.Boolean, nullable=False),
        sa.Column("payable", sa.Boolean, nullable=False),
        sa.Column("is_asset", sa.Boolean, nullable=False),
        sa.Column("key_prefix", sa.Text, nullable=False),
        sa.Column("last_key_number", sa.BigInteger, nullable=False, server_default="0"),
    )


def create_record_tables() -> None:
    op.create_table(
        "records",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("agenda_id", sa.Text, sa.ForeignKey("agendas.id"), nullable=False),
        sa.Column("key", sa.Text, nullable=False, index=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("values", JSONB, nullable=False),
        sa.Column("owner_id", sa.Text),
        sa.Column("barcode", sa.Text),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("paid", sa.Boolean, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("reader_ids", TEXT_ARRAY),
        sa.Column("past_reader_ids", TEXT_ARRAY, server_default="{}"),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("updated_by", sa.Text),
        sa.Column("change_sequence", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "record_edits",
        sa.Column("record_id", sa.Text, sa.ForeignKey("records.id"), primary_key=True),
        sa.Column("version", sa.BigInteger, primary_key=True),
        sa.Column("user_id", sa.Text),
        sa.Column("edited_at", TIMESTAMP, nullable=False),
        sa.Column("field_keys", TEXT_ARRAY, nullable=False),
    )


def create_record_indexes() -> None:
    op.create_index("ix_records_feed", "records", ["change_sequence", "id"])
    op.create_index(
        "ix_records_list",
        "records",
        ["agenda_id", "updated_at", "id"],
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        "ix_records_global_list",
        "records",
        ["updated_at", "id"],
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index("ix_records_barcode", "records", ["barcode"], postgresql_using="hash")
    op.create_index(
        "ix_records_search_text",
        "records",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def create_sync_tables() -> None:
    op.create_table(
        "change_counter",
        sa.Column("epoch", sa.Text, primary_key=True),
        sa.Column("epoch_event_sequence", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("change_sequence", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("metadata_version", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("min_record_version", sa.BigInteger, nullable=False, server_default="1"),
    )
    op.execute("INSERT INTO change_counter (epoch) VALUES (gen_random_uuid())")
    op.create_table(
        "applied_changes",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("user_id", sa.Text, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("entity_id", sa.Text, nullable=False),
        sa.Column("previous_version", sa.BigInteger, nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
    )


def create_event_tables() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Text, primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("sequence", sa.BigInteger, nullable=False, unique=True),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("user_id", sa.Text, nullable=False),
        sa.Column("entity_id", sa.Text, nullable=False),
        sa.Column("record_id", sa.Text),
        sa.Column("old_values", JSONB, nullable=False),
        sa.Column("new_values", JSONB, nullable=False),
        sa.Column(
            "created_at", TIMESTAMP, nullable=False, server_default=sa.func.clock_timestamp()
        ),
    )
    op.create_table(
        "rejections",
        sa.Column("id", sa.Text, sa.ForeignKey("events.id"), primary_key=True),
        sa.Column("user_id", sa.Text, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("event_type", sa.Text, nullable=False),
        sa.Column("entity_id", sa.Text, nullable=False),
        sa.Column("record_id", sa.Text),
        sa.Column("agenda_id", sa.Text),
        sa.Column("record_title", sa.Text),
        sa.Column("message", sa.Text, nullable=False),
        sa.Column("values", JSONB, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("change_sequence", sa.BigInteger, nullable=False),
    )
    op.create_index("ix_rejections_feed", "rejections", ["change_sequence", "id"])
