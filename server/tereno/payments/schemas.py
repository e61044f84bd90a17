from datetime import datetime
from typing import Literal

from pydantic import Field

from tereno.core.schemas import ApiModel, Id, RequestModel
from tereno.models.payments import PaymentFailureReason, PaymentState


class Payment(ApiModel):
    id: str
    record_id: str
    amount_minor: int
    currency: str
    state: PaymentState
    is_unresolved: bool = Field(
        description="The state is `error`, and whether the card was charged is not known yet."
    )
    failure_reason: PaymentFailureReason | None
    charged_amount_minor: int = Field(
        description="Below `amountMinor` after a partial approval, and above it with a tip."
    )
    terminal_id: str
    terminal_ref: str | None
    card_last_digits: str | None
    previous_record_version: int | None = Field(description="The version before `recordVersion`.")
    record_version: int | None = Field(
        description="The version that marked the record as paid. It changed nothing else."
    )
    created_by: str
    created_at: datetime
    refunded_at: datetime | None


class PaymentCreate(RequestModel):
    # The id is the merchant reference on the terminal.
    id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,80}$")
    record_id: Id
    amount_minor: int = Field(gt=0, strict=True)
    currency: str = Field(pattern=r"^[A-Z]{3}$")


class PaymentResolution(RequestModel):
    state: Literal["approved", "declined", "cancelled", "error"]
    terminal_ref: str | None = Field(default=None, max_length=200)
