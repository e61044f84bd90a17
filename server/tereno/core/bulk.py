"""Set-based statements whose SQL text is the same for any number of rows."""

from collections.abc import Iterable, Sequence
from functools import cache

from sqlalchemy import (
    ColumnElement,
    Insert,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    any_,
    bindparam,
    column,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.schemas import JsonObject
from tereno.models.base import Base

# For a statement that is built once and takes the list parameter `ids`.
ANY_OF_IDS = any_(bindparam("ids", type_=ARRAY(Text)))


def is_any_of(text_column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter in place of a parameter a value."""
    return text_column == any_(literal(list(values), ARRAY(Text)))


def build_row_source(model: type[Base], column_names: Iterable[str]) -> TableValuedAlias:
    """Expose the JSON array in the `rows` parameter as a table with columns of `model`.

    One JSON parameter is several times faster than executemany, which adapts each value in Python.
    """
    columns = [column(name, model.__table__.c[name].type) for name in column_names]
    row_source = func.jsonb_to_recordset(bindparam("rows", type_=JSONB)).table_valued(*columns)
    return row_source.render_derived(with_types=True)


@cache
def build_bulk_insert(model: type[Base], column_names: tuple[str, ...]) -> Insert:
    return insert(model).from_select(column_names, select(build_row_source(model, column_names)))


async def insert_rows(session: AsyncSession, model: type[Base], rows: Sequence[JsonObject]) -> None:
    """Insert `rows`, which all have the same keys, with one statement."""
    if rows:
        connection = await session.connection()
        await connection.execute(build_bulk_insert(model, tuple(rows[0])), {"rows": rows})
