from fastapi import APIRouter

from tereno.agendas.schemas import Agenda
from tereno.agendas.service import list_user_agendas
from tereno.core.dependencies import CurrentUser, DatabaseSession

router = APIRouter(tags=["agendas"])


@router.get("/agendas")
async def fetch_agendas(user: CurrentUser, session: DatabaseSession) -> list[Agenda]:
    """Return the caller's agendas, with flags and actions restricted to the caller's rights."""
    return await list_user_agendas(session, user)
