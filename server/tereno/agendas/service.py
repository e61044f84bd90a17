from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.access import restrict_to_rights
from tereno.agendas.schemas import Agenda
from tereno.core.bulk import ANY_OF_IDS
from tereno.core.callers import Caller
from tereno.models.agendas import AgendaRow

SELECT_AGENDAS = (
    select(AgendaRow.__table__).where(AgendaRow.id == ANY_OF_IDS).order_by(AgendaRow.position)
)


async def load_agendas(session: AsyncSession, agenda_ids: Iterable[str]) -> dict[str, Agenda]:
    """Return the agendas by id, in display order, as the main system defined them."""
    rows = await session.execute(SELECT_AGENDAS, {"ids": list(agenda_ids)})
    return {row.id: Agenda.model_validate(row) for row in rows}


async def list_user_agendas(session: AsyncSession, user: Caller) -> list[Agenda]:
    agendas = await load_agendas(session, user.agenda_ids)
    return [restrict_to_rights(agenda, user) for agenda in agendas.values()]
