"""Enlarge the histogram from which PostgreSQL estimates the matches of a search.

With the default of 100 entries, a rare word in one of them counts as 1% of the table. The planner
then reads all records in list order instead of using the trigram index.
"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("ALTER TABLE records ALTER search_text SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE records ALTER search_text SET STATISTICS -1")
