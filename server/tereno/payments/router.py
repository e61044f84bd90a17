from typing import Annotated

from fastapi import APIRouter, Depends

from tereno.core.dependencies import CurrentUser, DatabaseSession, PathId
from tereno.payments.nexo.terminal import NexoTerminal, get_terminal
from tereno.payments.queries import get_visible_payment
from tereno.payments.schemas import Payment, PaymentCreate
from tereno.payments.service import abort_payment, take_payment

CardTerminal = Annotated[NexoTerminal, Depends(get_terminal)]

router = APIRouter(tags=["payments"])


@router.post("/payments")
async def create_payment(
    request: PaymentCreate, session: DatabaseSession, user: CurrentUser, terminal: CardTerminal
) -> Payment:
    """Charge a card on the user's terminal and wait for the outcome.

    A replay of the same `id` returns the payment as it is now and never calls the terminal.
    """
    return Payment.model_validate(await take_payment(session, terminal, user, request))


@router.get("/payments/{id}")
async def fetch_payment(payment_id: PathId, session: DatabaseSession, user: CurrentUser) -> Payment:
    return Payment.model_validate(await get_visible_payment(session, user, payment_id=payment_id))


@router.post("/payments/{id}/cancel")
async def cancel_payment(
    payment_id: PathId, session: DatabaseSession, user: CurrentUser, terminal: CardTerminal
) -> Payment:
    """Ask the terminal to abort the payment. One that it has already approved stays approved."""
    return Payment.model_validate(
        await abort_payment(session, terminal, user, payment_id=payment_id)
    )
