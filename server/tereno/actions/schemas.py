from tereno.core.schemas import Id, RequestModel, Version


class AgendaActionRequest(RequestModel):
    id: Id
    action_id: Id
    base_version: Version
