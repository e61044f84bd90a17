from contextlib import contextmanager

from tereno.models.base import Base
from tereno.models.sync import ChangeCounterRow

# Parents precede children. The counter is never rewound, because caches are keyed by its sequence.
DATA_TABLES = [
    table for table in Base.metadata.sorted_tables if table is not ChangeCounterRow.__table__
]
# On tables this small DELETE is much faster than TRUNCATE.
DELETE_ALL_ROWS = ";".join(f"DELETE FROM {table.name}" for table in reversed(DATA_TABLES))


def build_restore_statement(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
    return f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM snapshot_{table.name}"


@contextmanager
def create_snapshot(engine):
    """Copy all rows to temporary tables, and yield a function that restores them."""
    copy_statements = [
        f"CREATE TEMPORARY TABLE snapshot_{table.name} AS TABLE {table.name}"
        for table in DATA_TABLES
    ]
    restore_statements = [DELETE_ALL_ROWS, *map(build_restore_statement, DATA_TABLES)]
    with engine.connect() as connection:
        connection.exec_driver_sql(";".join(copy_statements))
        try:
            yield lambda: connection.exec_driver_sql(";".join(restore_statements))
        finally:
            connection.exec_driver_sql("DISCARD TEMPORARY")
