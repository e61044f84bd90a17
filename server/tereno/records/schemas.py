import datetime
from operator import attrgetter
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tereno.assets.schemas import AssetTransfer
from tereno.attachments.schemas import Attachment
from tereno.core.schemas import (
    ApiModel,
    EmptyAsNone,
    ErrorBody,
    JsonObject,
    Omittable,
    RequestModel,
    SearchText,
    Timestamp,
)
from tereno.payments.schemas import Payment
from tereno.tasks.schemas import WorkflowTask

OLDEST_FIRST = AfterValidator(lambda children: sorted(children, key=attrgetter("created_at", "id")))


class BusinessRecord(ApiModel):
    """`changeSequence` rises with `version`, and also when only a child of the record changed."""

    id: str
    agenda_id: str
    key: str
    title: str
    status: str
    values: JsonObject
    owner_id: str | None = None
    barcode: str | None = None
    lat: float | None = None
    lng: float | None = None
    paid: bool = False
    deleted: bool = False
    reader_ids: list[str] | None = None
    version: int
    updated_at: datetime.datetime
    updated_by: str | None = None
    change_sequence: int
    tasks: Annotated[list[WorkflowTask], OLDEST_FIRST] = Field(default_factory=list)
    attachments: Annotated[list[Attachment], OLDEST_FIRST] = Field(default_factory=list)
    transfers: Annotated[list[AssetTransfer], OLDEST_FIRST] = Field(default_factory=list)
    payments: Annotated[list[Payment], OLDEST_FIRST] = Field(default_factory=list)


class RecordPage(ApiModel):
    records: list[BusinessRecord]
    cursor: str | None
    has_more: bool


class RecordFilter(RequestModel):
    q: SearchText = Field(default="", description="Words that must all occur in the record.")
    code: Annotated[str, StringConstraints(max_length=8000)] | None = Field(
        default=None, description="A scanned barcode or a record key."
    )
    status: list[str] = Field(default_factory=list)
    owner: list[str] = Field(default_factory=list)
    date: EmptyAsNone[datetime.date] = Field(
        default=None, description="Last changed on this UTC day."
    )
    date_from: EmptyAsNone[Timestamp] = Field(default=None, description="Last changed at or after.")
    date_to: EmptyAsNone[Timestamp] = Field(default=None, description="Last changed before.")
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=200)


class RecordEdit(ApiModel):
    """A null `userId` is the main system."""

    user_id: str | None
    edited_at: datetime.datetime
    field_keys: list[str]


class ChangeResult(ApiModel):
    """`status` is an HTTP status. A version conflict lists the `edits` since `baseVersion`."""

    id: str
    status: int
    previous_version: Omittable[int] = None
    version: Omittable[int] = None
    record: Omittable[BusinessRecord] = None
    edits: Omittable[list[RecordEdit]] = None
    error: Omittable[ErrorBody] = None
