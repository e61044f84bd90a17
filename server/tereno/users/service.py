import unicodedata
from collections import Counter

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.errors import NotFoundError
from tereno.core.rights import TASKS_ACT
from tereno.models.users import UserRow
from tereno.users.schemas import DirectoryUser


def normalize_login(system_login: str) -> str:
    return unicodedata.normalize("NFC", system_login.strip().casefold())


def normalize_name(display_name: str) -> str:
    return unicodedata.normalize("NFC", " ".join(display_name.casefold().split()))


async def list_directory_users(session: AsyncSession, caller: Caller) -> list[DirectoryUser]:
    """List all users, also deactivated ones, whose names remain on records and tasks."""
    statement = select(
        UserRow.id,
        UserRow.display_name,
        UserRow.email,
        UserRow.active,
        UserRow.agenda_ids,
        (UserRow.active & UserRow.rights.contains([TASKS_ACT])).label("can_act"),
    ).order_by(UserRow.display_name, UserRow.id)
    if not caller.agenda_ids and not caller.rights:
        statement = statement.where(UserRow.id == caller.id)
    rows = (await session.execute(statement)).all()
    name_counts = Counter(normalize_name(row.display_name) for row in rows)
    caller_agenda_ids = set(caller.agenda_ids)
    return [
        DirectoryUser(
            id=row.id,
            display_name=row.display_name,
            name_qualifier=(
                (row.email or row.id) if name_counts[normalize_name(row.display_name)] > 1 else None
            ),
            active=row.active,
            task_agenda_ids=sorted(caller_agenda_ids & set(row.agenda_ids)) if row.can_act else [],
        )
        for row in rows
    ]


async def require_user(session: AsyncSession, *, user_id: str) -> None:
    if await session.get(UserRow, user_id) is None:
        raise NotFoundError(f"User {user_id!r} does not exist.")
