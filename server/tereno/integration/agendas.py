from typing import Annotated, Literal, Self

from fastapi import APIRouter
from pydantic import Field, StringConstraints, model_validator
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.schemas import Agenda, StatusColor
from tereno.core.batches import Batch, BatchItem, BatchResults, apply_items
from tereno.core.change_counter import increment_metadata_version
from tereno.core.dependencies import DatabaseSession
from tereno.core.errors import InvalidInputError
from tereno.core.rows import assign_changed_fields
from tereno.core.schemas import EmptyAsNone, Id, Name, RequestModel
from tereno.models.agendas import AgendaRow
from tereno.records.derived_columns import refresh_derived_columns

MAX_FIELD_COUNT = 200
# Errors and conflicts name these attributes of a record in the same way as its fields.
RESERVED_FIELD_KEYS = frozenset({"title", "status"})

# The app shows a default icon for a name that it does not know, and so for an empty one.
IconName = Annotated[str, StringConstraints(max_length=200)]
FieldType = Literal[
    "text",
    "number",
    "date",
    "choice",
    "phone",
    "email",
    "url",
    "location",
    "barcode",
    "boolean",
    "user",
    "reference",
    "table",
]

router = APIRouter()


class TableColumnItem(RequestModel):
    key: Id
    label: Name
    type: FieldType = "text"


class FieldDefItem(RequestModel):
    key: Id
    label: Name
    type: FieldType
    required: bool = False
    max_length: int | None = Field(default=None, ge=1, lt=2**31)
    options: list[Name] | None = None
    section: EmptyAsNone[Name] = None
    read_only: bool = False
    multiline: bool = False
    show_in_summary: bool = False
    reference_agenda_id: EmptyAsNone[Id] = None
    columns: list[TableColumnItem] | None = None

    @model_validator(mode="after")
    def validate_definition(self) -> Self:
        if self.key in RESERVED_FIELD_KEYS:
            raise ValueError(f"key {self.key!r} is reserved for the record's own {self.key}")
        if self.type == "choice" and not self.options:
            raise ValueError("type 'choice' requires options")
        if self.type == "reference" and not self.reference_agenda_id:
            raise ValueError("type 'reference' requires referenceAgendaId")
        if self.type == "table" and not self.columns:
            raise ValueError("type 'table' requires columns")
        return self


class StatusItem(RequestModel):
    value: Id
    label: Name
    color: StatusColor = "gray"


class ActionItem(RequestModel):
    id: Id
    label: Name
    icon: IconName = "play-outline"
    from_statuses: list[Id]
    to_status: EmptyAsNone[Id] = None


class AgendaItem(BatchItem):
    name: Name | None = None
    icon: IconName = "albums-outline"
    field_defs: list[FieldDefItem] = Field(default_factory=list, max_length=MAX_FIELD_COUNT)
    statuses: list[StatusItem] = Field(default_factory=list)
    actions: list[ActionItem] = Field(default_factory=list)
    can_create: bool = True
    can_update: bool = True
    can_delete: bool = True
    can_edit_status: bool = False
    payable: bool = False
    is_asset: bool = False
    key_prefix: Annotated[str, StringConstraints(strip_whitespace=True, max_length=50)] = ""


@router.put("/agendas")
async def upsert_agendas(batch: Batch[AgendaItem], session: DatabaseSession) -> BatchResults:
    return await apply_items(session, batch, upsert_agenda)


async def upsert_agenda(session: AsyncSession, item: AgendaItem) -> None:
    agenda = await session.get(AgendaRow, item.id)
    if agenda is None or "name" in item.model_fields_set:
        item.require_fields("name")
    if agenda is None:
        agenda = AgendaRow(**item.model_dump())
        validate_field_defs(agenda)
        session.add(agenda)
        await increment_metadata_version(session)
    elif changed_names := assign_changed_fields(agenda, item.get_sent_fields()):
        validate_field_defs(agenda)
        if "field_defs" in changed_names:
            await refresh_derived_columns(session, Agenda.model_validate(agenda))
        await increment_metadata_version(session)


def validate_field_defs(agenda: AgendaRow) -> None:
    types_by_key = {field["key"]: field["type"] for field in agenda.field_defs}
    if len(types_by_key) < len(agenda.field_defs):
        raise InvalidInputError("The keys of fieldDefs must be unique.")
    has_amount = types_by_key.get("amount") == "number"
    if agenda.payable and not (has_amount and "currency" in types_by_key):
        raise InvalidInputError(
            "A payable agenda requires the fields 'amount' (number) and 'currency'."
        )
    has_location = types_by_key.get("location") in {"text", "choice"}
    if agenda.is_asset and not (has_location and "holderId" in types_by_key):
        raise InvalidInputError(
            "An asset agenda requires the fields 'location' (text or choice) and 'holderId'."
        )
