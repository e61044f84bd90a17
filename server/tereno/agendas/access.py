"""An operation on records needs both the agenda's flag and the user's right."""

from typing import Literal

from tereno.agendas.schemas import Agenda
from tereno.core.callers import Caller
from tereno.core.errors import ForbiddenError
from tereno.core.rights import format_agenda_right

Operation = Literal["create", "update", "delete"]


def is_operation_allowed(user: Caller, agenda: Agenda, operation: Operation) -> bool:
    flags = {"create": agenda.can_create, "update": agenda.can_update, "delete": agenda.can_delete}
    return flags[operation] and format_agenda_right(agenda.id, operation) in user.rights


def require_operation(user: Caller, agenda: Agenda, operation: Operation) -> None:
    if not is_operation_allowed(user, agenda, operation):
        raise ForbiddenError(
            f"The right {format_agenda_right(agenda.id, operation)!r} and the agenda's"
            f" can{operation.capitalize()} flag are required."
        )


def restrict_to_rights(agenda: Agenda, user: Caller) -> Agenda:
    can_update = is_operation_allowed(user, agenda, "update")
    actions = [
        action
        for action in agenda.actions
        if format_agenda_right(agenda.id, f"action:{action.id}") in user.rights
    ]
    return agenda.model_copy(
        update={
            "can_create": is_operation_allowed(user, agenda, "create"),
            "can_update": can_update,
            "can_delete": is_operation_allowed(user, agenda, "delete"),
            "can_edit_status": agenda.can_edit_status and can_update,
            "actions": actions,
        }
    )
