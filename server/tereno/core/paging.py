"""Keyset paging for the lists that are ordered by id."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.cursors import Cursor
from tereno.core.schemas import Id
from tereno.models.documents import DocumentRow
from tereno.models.tasks import WorkflowTaskRow

RowT = TypeVar("RowT", DocumentRow, WorkflowTaskRow)


class IdCursor(Cursor):
    last_id: Id


async def load_page_by_id(
    session: AsyncSession, statement: Select[RowT], *, cursor: str | None, limit: int
) -> tuple[Sequence[RowT], str | None]:
    """Return the rows of `statement` after `cursor`, and the next cursor if more rows follow."""
    id_column = statement.selected_columns.id
    if cursor:
        statement = statement.where(id_column > IdCursor.decode(cursor).last_id)
    rows = (await session.scalars(statement.order_by(id_column).limit(limit + 1))).all()
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], IdCursor(last_id=rows[limit - 1].id).encode()
