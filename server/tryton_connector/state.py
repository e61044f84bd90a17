"""The event cursor and an index of what Tereno holds, in an SQLite file."""

from hashlib import sha256
from pathlib import Path
from typing import Literal

from pydantic_core import to_json
from sqlalchemy import URL, Column, Integer, MetaData, Table, Text, create_engine, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.exc import DatabaseError

from tryton_connector.configuration import ConfigurationError
from tryton_connector.tryton_client import JsonObject

Collection = Literal["users", "passwords", "records", "tasks", "attachments"]

# The fingerprint of an item that Tereno may hold with any content, or not at all.
UNCONFIRMED = ""
# A removed item keeps its row, because restoring a record needs its version.
REMOVED = "removed"

metadata = MetaData()
cursors = Table("cursors", metadata, Column("cursor", Text, nullable=False))
items = Table(
    "items",
    metadata,
    Column("collection", Text, primary_key=True),
    Column("id", Text, primary_key=True),
    Column("fingerprint", Text, nullable=False),
    Column("version", Integer),
)


def compute_fingerprint(content: object) -> str:
    return sha256(to_json(content)).hexdigest()[:16]


class State:
    def __init__(self, path: Path) -> None:
        self.engine = create_engine(URL.create("sqlite", database=str(path)))
        try:
            metadata.create_all(self.engine)
        except DatabaseError as error:
            raise ConfigurationError(f"state_file: {path}: {error.orig}") from error

    def get_cursor(self) -> str:
        with self.engine.begin() as connection:
            return connection.scalar(select(cursors)) or ""

    def store_cursor(self, cursor: str) -> None:
        with self.engine.begin() as connection:
            connection.execute(cursors.delete())
            connection.execute(cursors.insert().values(cursor=cursor))

    def get_fingerprints(self, collection: Collection) -> dict[str, str]:
        with self.engine.begin() as connection:
            rows = connection.execute(select(items).filter_by(collection=collection))
            return {row.id: row.fingerprint for row in rows if row.fingerprint != REMOVED}

    def get_versions(self, collection: Collection) -> dict[str, int | None]:
        with self.engine.begin() as connection:
            rows = connection.execute(select(items).filter_by(collection=collection))
            return {row.id: row.version for row in rows}

    def store_items(self, collection: Collection, *rows: JsonObject) -> None:
        """Each row has `id` and `fingerprint`. All or none of them have `version`."""
        if not rows:
            return
        statement = insert(items).values(collection=collection)
        new_values = {name: statement.excluded[name] for name in rows[0]}
        with self.engine.begin() as connection:
            connection.execute(statement.on_conflict_do_update(set_=new_values), rows)

    def mark_unconfirmed(self, collection: Collection, *item_ids: str) -> None:
        """Called before sending, so that after a crash the item is sent again or removed."""
        rows = [{"id": item_id, "fingerprint": UNCONFIRMED} for item_id in item_ids]
        self.store_items(collection, *rows)

    def mark_removed(self, collection: Collection, item_id: str) -> None:
        self.store_items(collection, {"id": item_id, "fingerprint": REMOVED})

    def mark_all_unconfirmed(self) -> None:
        """Passwords are left out, because a changed password ends the user's sessions."""
        statement = items.update().where(items.c.collection != "passwords")
        with self.engine.begin() as connection:
            connection.execute(statement.values(fingerprint=UNCONFIRMED))
