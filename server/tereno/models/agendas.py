from typing import Any

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class AgendaRow(Base):
    __tablename__ = "agendas"

    id: Mapped[str] = mapped_column(primary_key=True)
    # Agendas are listed in the order in which the main system first sent them.
    position: Mapped[int] = mapped_column(Identity())
    name: Mapped[str]
    icon: Mapped[str]
    field_defs: Mapped[list[dict[str, Any]]]
    statuses: Mapped[list[dict[str, Any]]]
    actions: Mapped[list[dict[str, Any]]]
    can_create: Mapped[bool]
    can_update: Mapped[bool]
    can_delete: Mapped[bool]
    can_edit_status: Mapped[bool]
    payable: Mapped[bool]
    is_asset: Mapped[bool]
    key_prefix: Mapped[str]
    last_key_number: Mapped[int] = mapped_column(BigInteger, server_default="0")
