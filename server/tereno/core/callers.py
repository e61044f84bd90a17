from dataclasses import dataclass

from sqlalchemy import bindparam, join, select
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


class SessionEndedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("The session has ended.")


ACTIVE_SESSIONS = join(SessionRow, UserRow, (SessionRow.user_id == UserRow.id) & UserRow.active)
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
    .select_from(ACTIVE_SESSIONS)
    .where(SessionRow.id == bindparam("session_id"))
)


async def load_caller(executor: Executor, *, session_id: str) -> Caller:
    """Read the user anew for each request, so that revoked access takes effect at once."""
    columns = (await executor.execute(SELECT_CALLER, {"session_id": session_id})).mappings().first()
    if columns is None:
        raise SessionEndedError
    bind_contextvars(user_id=columns["id"])
    return Caller(**columns)
