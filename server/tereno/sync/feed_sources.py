"""The tables that the change feed pages through, each by `(change_sequence, id)`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Row, Select, bindparam, false, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.rights import DOCUMENTS_READ
from tereno.core.schemas import SequenceNumber
from tereno.core.visibility import (
    READER_PARAMETERS,
    bind_reader,
    is_record_visible,
    was_record_visible,
)
from tereno.models.documents import DocumentRow, FolderRow
from tereno.models.events import RejectionRow
from tereno.models.records import RecordRow
from tereno.records.queries import SELECT_RECORDS

# A full sync would otherwise bring back every rejection that the user ever dismissed.
REJECTION_RETENTION = timedelta(days=30)

FeedModel = type[RecordRow | FolderRow | DocumentRow | RejectionRow]


class FeedPosition(NamedTuple):
    """The last row delivered. An empty `id` sorts before every row of its sequence number."""

    change_sequence: SequenceNumber = 0
    id: str = ""


@dataclass(frozen=True)
class FeedSlice:
    position: FeedPosition
    rows: Sequence[Row[*tuple[Any, ...]]]
    removed_ids: list[str]
    has_more: bool


class FeedSource:
    def __init__(
        self,
        model: FeedModel,
        statement: Select[*tuple[Any, ...]],
        is_removed: ColumnElement[bool],
        required_right: str | None = None,
    ) -> None:
        self.name = model.__tablename__
        self.required_right = required_right
        self.last_sequence = select(func.coalesce(func.max(model.change_sequence), -1))
        position = tuple_(
            bindparam("change_sequence", type_=model.change_sequence.type), bindparam("id")
        )
        # Built once: constructing the statement costs more than running it for a live update.
        self.statement = (
            statement.add_columns(is_removed.label("is_removed"))
            .where(tuple_(model.change_sequence, model.id) > position)
            .order_by(model.change_sequence, model.id)
            .limit(bindparam("limit"))
        )

    async def read_slice(
        self,
        session: AsyncSession,
        user: Caller,
        position: FeedPosition,
        *,
        last_sequence: int,
        limit: int,
    ) -> FeedSlice:
        """Read up to `limit` rows after `position`. `last_sequence` is the table's highest."""
        end_position = max(position, FeedPosition(last_sequence + 1))
        is_permitted = self.required_right is None or self.required_right in user.rights
        if position == end_position or not is_permitted:
            return FeedSlice(end_position, rows=[], removed_ids=[], has_more=False)
        parameters = {**bind_reader(user), **position._asdict(), "limit": limit + 1}
        all_rows = (await session.execute(self.statement, parameters)).all()
        rows, has_more = all_rows[:limit], len(all_rows) > limit
        return FeedSlice(
            FeedPosition(rows[-1].change_sequence, rows[-1].id) if has_more else end_position,
            rows=[row for row in rows if not row.is_removed],
            removed_ids=[row.id for row in rows if row.is_removed],
            has_more=has_more,
        )


RECORD_SOURCE = FeedSource(
    RecordRow,
    SELECT_RECORDS.where(
        is_record_visible(READER_PARAMETERS) | was_record_visible(READER_PARAMETERS)
    ),
    is_removed=~is_record_visible(READER_PARAMETERS),
)
FOLDER_SOURCE = FeedSource(
    FolderRow,
    select(FolderRow.__table__),
    is_removed=FolderRow.deleted.is_(True),
    required_right=DOCUMENTS_READ,
)
DOCUMENT_SOURCE = FeedSource(
    DocumentRow,
    select(DocumentRow.id, DocumentRow.change_sequence),
    is_removed=DocumentRow.deleted.is_(True),
    required_right=DOCUMENTS_READ,
)
REJECTION_SOURCE = FeedSource(
    RejectionRow,
    select(RejectionRow.__table__).where(
        RejectionRow.user_id == READER_PARAMETERS.id,
        RejectionRow.created_at > func.now() - REJECTION_RETENTION,
    ),
    is_removed=false(),
)
FEED_SOURCES = (RECORD_SOURCE, FOLDER_SOURCE, DOCUMENT_SOURCE, REJECTION_SOURCE)
