from functools import cached_property
from typing import Literal

from pydantic import Field

from tereno.core.schemas import ApiModel

StatusColor = Literal["blue", "green", "amber", "red", "cyan", "violet", "gray"]

PAYABLE_FIELD_KEYS = frozenset({"amount", "currency"})
ASSET_FIELD_KEYS = frozenset({"location", "holderId"})


class TableColumn(ApiModel):
    key: str
    label: str
    type: str


class FieldDef(ApiModel):
    """`type` is an open string, so that an older app accepts a type that it does not know."""

    key: str
    label: str
    type: str
    required: bool
    max_length: int | None
    options: list[str] | None
    section: str | None
    read_only: bool
    multiline: bool
    show_in_summary: bool
    reference_agenda_id: str | None
    columns: list[TableColumn] | None


class AgendaStatus(ApiModel):
    value: str
    label: str
    color: StatusColor


class AgendaAction(ApiModel):
    id: str
    label: str
    icon: str
    from_statuses: list[str]
    to_status: str | None


class Agenda(ApiModel):
    id: str
    name: str
    icon: str
    field_defs: list[FieldDef]
    statuses: list[AgendaStatus]
    actions: list[AgendaAction]
    can_create: bool
    can_update: bool
    can_delete: bool
    can_edit_status: bool
    payable: bool
    is_asset: bool
    key_prefix: str
    last_key_number: int = Field(exclude=True)

    @cached_property
    def fields_by_key(self) -> dict[str, FieldDef]:
        return {field.key: field for field in self.field_defs}

    @cached_property
    def first_key_by_type(self) -> dict[str, str]:
        return {field.type: field.key for field in reversed(self.field_defs)}

    @property
    def default_status(self) -> str:
        return self.statuses[0].value if self.statuses else ""
