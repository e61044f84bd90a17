from fastapi import APIRouter

from tereno.core.dependencies import DatabaseSession, PathId
from tereno.payments.schemas import Payment, PaymentResolution
from tereno.payments.transitions import store_refund, store_resolution

router = APIRouter()


@router.post("/payments/{id}/refund")
async def refund_payment(payment_id: PathId, session: DatabaseSession) -> Payment:
    """Record that the whole charge was returned, so that the record accepts a new payment."""
    return Payment.model_validate(await store_refund(session, payment_id=payment_id))


@router.post("/payments/{id}/resolve")
async def resolve_payment(
    payment_id: PathId, resolution: PaymentResolution, session: DatabaseSession
) -> Payment:
    """Settle an unresolved payment that the terminal does not answer for."""
    return Payment.model_validate(
        await store_resolution(session, resolution, payment_id=payment_id)
    )
