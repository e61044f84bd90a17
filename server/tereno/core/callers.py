from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import Executable, RowMapping, bindparam, select
from structlog.contextvars import bind_contextvars

from tereno.core.database import Executor
from tereno.core.errors import UnauthorizedError
from tereno.models.users import SessionRow, UserRow


@dataclass(frozen=True)
class Caller:
    """The signed-in user of a request."""

    id: str
    system_login: str
    display_name: str
    email: str
    active: bool
    terminal_id: str | None
    rights: list[str]
    agenda_ids: list[str]
    access_version: int
    session_id: str


SELECT_CALLER = (
    select(
        UserRow.id,
        UserRow.system_login,
        UserRow.display_name,
        UserRow.email,
        UserRow.active,
        UserRow.terminal_id,
        UserRow.rights,
        UserRow.agenda_ids,
        UserRow.access_version,
        SessionRow.id.label("session_id"),
    )
    .join_from(SessionRow, UserRow)
    .where(SessionRow.id == bindparam("session_id"), UserRow.active)
)


async def read_caller_columns(
    executor: Executor, statement: Executable, parameters: Mapping[str, object]
) -> RowMapping:
    """Execute `SELECT_CALLER`, or a statement derived from it, and refuse an ended session."""
    columns = (await executor.execute(statement, parameters)).mappings().first()
    if columns is None:
        raise UnauthorizedError("The session has ended.")
    bind_contextvars(user_id=columns["id"])
    return columns


async def load_caller(executor: Executor, *, session_id: str) -> Caller:
    """Read the user anew for each request, so that revoked access takes effect at once."""
    return Caller(**await read_caller_columns(executor, SELECT_CALLER, {"session_id": session_id}))
