from dataclasses import dataclass

from tereno.models.payments import PaymentFailureReason, PaymentState


@dataclass(frozen=True)
class PaymentOutcome:
    """What the terminal, or the main system on its behalf, reports about a payment."""

    state: PaymentState
    failure_reason: PaymentFailureReason | None = None
    is_unresolved: bool = False
    charged_amount_minor: int = 0
    terminal_ref: str | None = None
    card_last_digits: str | None = None


# The card may have been charged, so the record accepts no further attempt.
UNRESOLVED = PaymentOutcome("error", is_unresolved=True)
# The request provably never reached the terminal.
NOT_DELIVERED = PaymentOutcome("error", "terminal_unreachable")
