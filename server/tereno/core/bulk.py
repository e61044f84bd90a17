"""Set-based statements whose SQL text is the same for any number of rows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Dialect,
    Executable,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    TypeDecorator,
    any_,
    bindparam,
    cast,
    column,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.types import NullType

from tereno.core.database import Executor
from tereno.core.notifications import NOTIFY_TOPICS
from tereno.core.schemas import JsonObject
from tereno.models.base import Base


class TextArray(TypeDecorator[Iterable[str]]):
    """Binds strings as one array literal. psycopg takes ten times as long to adapt a list."""

    impl = NullType
    cache_ok = True

    def process_bind_param(self, value: Iterable[str] | None, dialect: Dialect) -> str:
        escaped_items = [item.replace("\\", "\\\\").replace('"', '\\"') for item in value or ()]
        return "{" + ",".join([f'"{item}"' for item in escaped_items]) + "}"


def bind_any_of(parameter_name: str) -> ColumnElement[Any]:
    """Like `is_any_of`, for a statement that is built once: `column == bind_any_of("keys")`."""
    return any_(cast(bindparam(parameter_name, type_=TextArray), ARRAY(Text)))


ANY_OF_IDS = bind_any_of("ids")


@dataclass(frozen=True)
class BulkWrite:
    """`statement` reads `rows` from the row source that has the statement's name."""

    statement: CTE
    rows: Sequence[JsonObject]


def is_any_of(text_column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter in place of a parameter a value."""
    return text_column == any_(literal(list(values), ARRAY(Text)))


def build_row_source(name: str, model: type[Base], column_names: Iterable[str]) -> TableValuedAlias:
    """Expose the JSON array in the parameter `name` as a table with columns of `model`.

    One JSON parameter is several times faster than executemany, which adapts each value in Python.
    """
    columns = [column(key, model.__table__.c[key].type) for key in column_names]
    row_source = func.jsonb_to_recordset(bindparam(name, type_=JSONB)).table_valued(*columns)
    return row_source.render_derived(with_types=True)


def build_bulk_insert(name: str, model: type[Base], column_names: Sequence[str]) -> CTE:
    new_rows = build_row_source(name, model, column_names)
    return insert(model).from_select(column_names, select(new_rows)).cte(name)


@cache
def combine_statements(statements: tuple[CTE, ...]) -> Executable:
    return NOTIFY_TOPICS.add_cte(*statements)


async def execute_writes(
    executor: Executor, *writes: BulkWrite, topics: Iterable[str] = ()
) -> None:
    """Execute `writes` as one statement, in which none sees the rows of another.

    It also notifies `topics`: each round trip under the change counter's lock delays all writers.
    """
    if rows_by_statement := {write.statement: write.rows for write in writes if write.rows}:
        rows_by_name = {statement.name: rows for statement, rows in rows_by_statement.items()}
        await executor.execute(
            combine_statements(tuple(rows_by_statement)), {**rows_by_name, "topics": list(topics)}
        )
