from tereno.core.schemas import ApiModel


class User(ApiModel):
    id: str
    system_login: str
    display_name: str
    email: str
    active: bool
    terminal_id: str | None
    rights: list[str]
    agenda_ids: list[str]


class DirectoryUser(ApiModel):
    """`taskAgendaIds` lists the caller's agendas in which this user may act on tasks."""

    id: str
    display_name: str
    active: bool
    task_agenda_ids: list[str]
