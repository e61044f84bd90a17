"""The tables that the change feed pages through, each by `(change_sequence, id)`."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, NamedTuple

from sqlalchemy import (
    BigInteger,
    ColumnClause,
    ColumnElement,
    RowMapping,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    column,
    false,
    func,
    select,
    tuple_,
)

from tereno.core.change_counter import select_last_sequence
from tereno.core.rights import DOCUMENTS_READ
from tereno.core.schemas import SequenceNumber
from tereno.core.visibility import is_record_visible, was_record_visible
from tereno.models.documents import DocumentRow, FolderRow
from tereno.models.events import RejectionRow
from tereno.models.records import RecordRow
from tereno.models.users import UserRow

# A full sync would otherwise bring back every rejection that the user ever dismissed.
REJECTION_RETENTION = timedelta(days=30)


class RowChangedError(Exception):
    """A row changed between reading its key and loading its content."""


def require_unchanged(
    sequences_by_id: dict[str, int], loaded_sequences_by_id: dict[str, int]
) -> None:
    if loaded_sequences_by_id != sequences_by_id:
        raise RowChangedError


class FeedPosition(NamedTuple):
    """The last row delivered. An empty `id` sorts before every row of its sequence number."""

    change_sequence: SequenceNumber = 0
    id: str = ""


@dataclass(frozen=True)
class FeedSlice:
    """One table's part of a page."""

    # The rows to deliver, in feed order.
    sequences_by_id: dict[str, int]
    removed_ids: list[str]
    position: FeedPosition
    has_more: bool


@dataclass(frozen=True)
class FeedSource:
    """The conditions may refer to `UserRow`, which the enclosing statement limits to the caller."""

    model: type[RecordRow | FolderRow | DocumentRow | RejectionRow]
    is_relevant: ColumnElement[bool]
    is_removed: SQLColumnExpression[bool]

    @property
    def name(self) -> str:
        return self.model.__tablename__

    def build_position_columns(self) -> list[ColumnClause[Any]]:
        return [column(f"{self.name}_sequence", BigInteger), column(f"{self.name}_id", Text)]

    def build_columns(self, pulls: TableValuedAlias) -> list[ColumnElement[Any]]:
        """Select the keys of the rows after a pull's position, and the table's last sequence."""
        key = (self.model.change_sequence, self.model.id)
        position = tuple_(pulls.c[f"{self.name}_sequence"], pulls.c[f"{self.name}_id"])
        entries = (
            select(func.json_build_array(*key, self.is_removed))
            .where(tuple_(*key) > position, self.is_relevant)
            .order_by(*key)
            .limit(pulls.c.key_limit)
            .correlate_except(self.model)
        )
        return [
            func.array_to_json(func.array(entries.scalar_subquery())).label(self.name),
            select_last_sequence(self.model.change_sequence).label(f"{self.name}_last_sequence"),
        ]

    def bind_position(self, position: FeedPosition) -> dict[str, object]:
        return {f"{self.name}_sequence": position.change_sequence, f"{self.name}_id": position.id}

    def parse_slice(self, columns: RowMapping, limit: int) -> FeedSlice:
        """Read the values of `build_columns`, selected with a limit of `limit + 1`."""
        entries = columns[self.name][:limit]
        has_more = len(columns[self.name]) > limit
        end_position = FeedPosition(columns[f"{self.name}_last_sequence"] + 1)
        return FeedSlice(
            {row_id: sequence for sequence, row_id, is_removed in entries if not is_removed},
            [row_id for _, row_id, is_removed in entries if is_removed],
            FeedPosition(*entries[-1][:2]) if has_more else end_position,
            has_more,
        )


CAN_READ_DOCUMENTS = UserRow.rights.contains([DOCUMENTS_READ])
FEED_SOURCES = (
    FeedSource(
        RecordRow,
        is_relevant=is_record_visible(UserRow) | was_record_visible(UserRow),
        is_removed=~is_record_visible(UserRow),
    ),
    FeedSource(FolderRow, is_relevant=CAN_READ_DOCUMENTS, is_removed=FolderRow.deleted),
    FeedSource(DocumentRow, is_relevant=CAN_READ_DOCUMENTS, is_removed=DocumentRow.deleted),
    FeedSource(
        RejectionRow,
        is_relevant=(RejectionRow.user_id == UserRow.id)
        & (RejectionRow.created_at > func.now() - REJECTION_RETENTION),
        is_removed=false(),
    ),
)
