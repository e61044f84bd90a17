"""The one rule for who may see a record. Every query for a user starts from it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Text, and_, any_, bindparam, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.errors import ForbiddenError, NotFoundError
from tereno.models.records import RecordRow
from tereno.models.users import UserRow


@dataclass(frozen=True)
class ReaderParameters:
    """Stands for the user in a statement that is built once and executed for many users."""

    id: ColumnElement[str]
    agenda_ids: ColumnElement[Sequence[str]]


READER_PARAMETERS = ReaderParameters(
    bindparam("reader_id", type_=Text), bindparam("reader_agenda_ids", type_=ARRAY(Text))
)

# The class `UserRow` makes the predicate a join condition over all users.
Reader = Caller | ReaderParameters | type[UserRow]


def bind_reader(user: Caller) -> dict[str, object]:
    """Return the values of `READER_PARAMETERS` for `user`."""
    return {"reader_id": user.id, "reader_agenda_ids": user.agenda_ids}


def is_agenda_assigned(user: Reader) -> ColumnElement[bool]:
    return RecordRow.agenda_id == any_(type_coerce(user.agenda_ids, ARRAY(Text)))


def is_record_readable(user: Reader) -> ColumnElement[bool]:
    """Whether `user` has the rights to a record, even a deleted one."""
    return and_(
        is_agenda_assigned(user),
        or_(
            RecordRow.reader_ids.is_(None),
            any_(RecordRow.reader_ids) == user.id,
            RecordRow.owner_id.is_not_distinct_from(user.id),
        ),
    )


def is_record_visible(user: Reader) -> ColumnElement[bool]:
    return and_(~RecordRow.deleted, is_record_readable(user))


def was_record_visible(user: Reader) -> ColumnElement[bool]:
    """Whether `user` may hold an earlier version of a record, and so must learn of its removal."""
    return and_(
        is_agenda_assigned(user),
        or_(RecordRow.past_reader_ids.is_(None), any_(RecordRow.past_reader_ids) == user.id),
    )


class RecordNotFoundError(NotFoundError):
    def __init__(self, record_id: str) -> None:
        super().__init__(f"Record {record_id!r} does not exist.")


class RecordHiddenError(ForbiddenError):
    def __init__(self, record_id: str) -> None:
        super().__init__(f"Record {record_id!r} is not visible to the user.")


SELECT_RECORD_WITH_ACCESS = (
    select(RecordRow, is_record_readable(READER_PARAMETERS))
    .where(RecordRow.id == bindparam("record_id"))
    .execution_options(populate_existing=True)
)


async def get_visible_record(session: AsyncSession, user: Caller, *, record_id: str) -> RecordRow:
    parameters = {"record_id": record_id, **bind_reader(user)}
    row = (await session.execute(SELECT_RECORD_WITH_ACCESS, parameters)).first()
    if row is None:
        raise RecordNotFoundError(record_id)
    record, is_readable = row
    if not is_readable:
        raise RecordHiddenError(record_id)
    if record.deleted:
        raise RecordNotFoundError(record_id)
    return record
