import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from tereno.core.schemas import ApiModel, EmptyAsNone, Id, RequestModel

MAX_LOCATION_LENGTH = 500
MAX_NOTE_LENGTH = 1000


class AssetTransfer(ApiModel):
    id: str
    asset_record_id: str = Field(validation_alias="record_id")
    from_location: str
    to_location: str
    from_holder_id: str | None
    to_holder_id: str | None
    date: datetime.date
    note: str | None
    created_by: str
    created_at: datetime.datetime = Field(exclude=True)


class AssetTransferRequest(RequestModel):
    """An empty location means no location, and a null or empty holder means no holder."""

    id: Id
    asset_record_id: Id
    from_location: str
    to_location: Annotated[str, StringConstraints(max_length=MAX_LOCATION_LENGTH)]
    from_holder_id: EmptyAsNone[Id]
    to_holder_id: EmptyAsNone[Id]
    date: datetime.date
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
