"""The one statement that authenticates a group of pulls and finds the rows of their pages."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Integer, RowMapping, Text, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.core.callers import ACTIVE_SESSIONS, SessionEndedError
from tereno.core.cursors import Cursor
from tereno.core.schemas import JsonObject
from tereno.models.sync import ChangeCounterRow
from tereno.models.users import SessionRow, UserRow
from tereno.sync.feed_sources import FEED_SOURCES, FeedPosition


class FeedCursor(Cursor):
    epoch: str
    access_version: int
    positions: dict[str, FeedPosition]
    is_count_deferred: bool = False

    @property
    def is_caught_up(self) -> bool:
        """Whether the cursor is that of a page without `hasMore`."""
        return not any(position.id for position in self.positions.values())


@dataclass(frozen=True)
class PullRequest:
    session_id: str
    cursor: FeedCursor | None
    limit: int


PULLS = (
    func.jsonb_to_recordset(bindparam("pulls", type_=JSONB))
    .table_valued(
        column("pull_index", Integer),
        column("session_id", Text),
        column("key_limit", Integer),
        *(position for source in FEED_SOURCES for position in source.build_position_columns()),
    )
    .render_derived(with_types=True)
)
SELECT_PAGE_KEYS = (
    select(
        PULLS.c.pull_index,
        UserRow.id.label("user_id"),
        UserRow.access_version,
        select(ChangeCounterRow.epoch).label("epoch"),
        select(ChangeCounterRow.metadata_version).label("metadata_version"),
        *(key_column for source in FEED_SOURCES for key_column in source.build_columns(PULLS)),
    )
    .select_from(PULLS)
    .join(ACTIVE_SESSIONS, SessionRow.id == PULLS.c.session_id)
)


async def read_page_keys(
    connection: AsyncConnection, pulls: Sequence[PullRequest]
) -> list[RowMapping]:
    """Return a row of `SELECT_PAGE_KEYS` for each of `pulls`, or raise if a session has ended."""
    parameters = {"pulls": [build_pull_row(index, pull) for index, pull in enumerate(pulls)]}
    rows = (await connection.execute(SELECT_PAGE_KEYS, parameters)).mappings().all()
    if len(rows) < len(pulls):
        raise SessionEndedError
    return sorted(rows, key=lambda row: row["pull_index"])


def build_pull_row(index: int, pull: PullRequest) -> JsonObject:
    positions = pull.cursor.positions if pull.cursor else {}
    row: JsonObject = {
        "pull_index": index,
        "session_id": pull.session_id,
        "key_limit": pull.limit + 1,
    }
    for source in FEED_SOURCES:
        row |= source.bind_position(positions.get(source.name, FeedPosition()))
    return row
