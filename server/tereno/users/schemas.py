from tereno.core.schemas import ApiModel, Omittable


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
    """`taskAgendaIds` lists the caller's agendas in which this user may act on tasks.

    `nameQualifier` is present only when another user has the same name. It is the e-mail address,
    or the id of a user without one.
    """

    id: str
    display_name: str
    name_qualifier: Omittable[str] = None
    active: bool
    task_agenda_ids: list[str]
