from tereno.core.callers import Caller
from tereno.core.errors import ForbiddenError

TASKS_ACT = "tasks:act"
DOCUMENTS_READ = "documents:read"
DOCUMENTS_WRITE = "documents:write"


def format_agenda_right(agenda_id: str, operation: str) -> str:
    """`operation` is create, update, delete, transfer, pay or action:<actionId>."""
    return f"agenda:{agenda_id}:{operation}"


def require_right(user: Caller, right: str) -> None:
    if right not in user.rights:
        raise ForbiddenError(f"The right {right!r} is required.")


def require_agenda_access(user: Caller, agenda_id: str) -> None:
    if agenda_id not in user.agenda_ids:
        raise ForbiddenError(f"Agenda {agenda_id!r} is not assigned to the user.")
