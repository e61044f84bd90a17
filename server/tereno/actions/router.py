from fastapi import APIRouter

from tereno.actions.schemas import AgendaActionRequest
from tereno.actions.service import apply_agenda_action
from tereno.core.dependencies import CurrentUser, DatabaseSession, PathId
from tereno.records.schemas import ChangeResult

router = APIRouter(tags=["actions"])


@router.post("/records/{id}/actions")
async def execute_agenda_action(
    record_id: PathId, request: AgendaActionRequest, session: DatabaseSession, user: CurrentUser
) -> ChangeResult:
    """Log a `record.action` event. An action with `toStatus` also changes the status."""
    return await apply_agenda_action(session, user, request, record_id=record_id)
