"""Server-assigned record keys, such as SO-0042."""

import re

from sqlalchemy import update

from tereno.agendas.schemas import Agenda
from tereno.core.database import Executor
from tereno.models.agendas import AgendaRow

KEY_NUMBER_PATTERN = re.compile(r"(?<![0-9])[0-9]{1,15}\Z")


class KeyAllocator:
    """Numbers keys above every imported key of the agenda, so that none repeats."""

    def __init__(self) -> None:
        self.last_numbers: dict[str, int] = {}

    def get_last_number(self, agenda: Agenda) -> int:
        return self.last_numbers.get(agenda.id, agenda.last_key_number)

    def allocate_key(self, agenda: Agenda) -> str:
        number = self.last_numbers[agenda.id] = self.get_last_number(agenda) + 1
        separator = "-" if agenda.key_prefix[-1:].isalnum() else ""
        return f"{agenda.key_prefix}{separator}{number:04d}"

    def reserve_key(self, agenda: Agenda, key: str) -> None:
        match = KEY_NUMBER_PATTERN.search(key) if key.startswith(agenda.key_prefix) else None
        if match and int(match[0]) > self.get_last_number(agenda):
            self.last_numbers[agenda.id] = int(match[0])

    async def store_numbers(self, executor: Executor) -> None:
        for agenda_id, number in self.last_numbers.items():
            await executor.execute(
                update(AgendaRow).where(AgendaRow.id == agenda_id).values(last_key_number=number)
            )
