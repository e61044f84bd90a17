"""The history of asset transfers."""

import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class AssetTransferRow(Base):
    __tablename__ = "asset_transfers"

    id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(ForeignKey("records.id"), index=True)
    from_location: Mapped[str]
    to_location: Mapped[str]
    # No foreign keys: the main system may name a holder before it sends that user.
    from_holder_id: Mapped[str | None]
    to_holder_id: Mapped[str | None]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # clock_timestamp() is read under the change counter's lock, so it follows commit order.
    created_at: Mapped[datetime.datetime] = mapped_column(server_default=func.clock_timestamp())
