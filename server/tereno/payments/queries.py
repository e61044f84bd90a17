from collections.abc import Collection, Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.database import Executor
from tereno.core.errors import ApiError
from tereno.core.visibility import get_visible_record
from tereno.models.payments import IS_BLOCKING, IS_PENDING, PaymentRow


async def get_payment(session: AsyncSession, *, payment_id: str) -> PaymentRow:
    payment = await session.get(PaymentRow, payment_id, populate_existing=True)
    if payment is None:
        # Not `not_found`: the app must tell a request that never arrived from a deleted record.
        raise ApiError(
            HTTPStatus.NOT_FOUND, "payment_not_found", f"Payment {payment_id!r} does not exist."
        )
    return payment


async def get_visible_payment(
    session: AsyncSession, user: Caller, *, payment_id: str
) -> PaymentRow:
    payment = await get_payment(session, payment_id=payment_id)
    await get_visible_record(session, user, record_id=payment.record_id)
    return payment


async def find_locked_record_ids(executor: Executor, record_ids: Collection[str]) -> set[str]:
    """Return those of `record_ids` for which a card was or may have been charged, unrefunded."""
    statement = select(PaymentRow.record_id).where(
        PaymentRow.record_id.in_(record_ids), IS_BLOCKING
    )
    return set(await executor.scalars(statement))


async def find_unreconciled_payments(
    session: AsyncSession, *, overdue_after: timedelta
) -> Sequence[PaymentRow]:
    """Return the unresolved payments, and the started ones that no request still waits for."""
    is_overdue = PaymentRow.created_at < func.now() - overdue_after
    statement = select(PaymentRow).where(IS_PENDING, or_(PaymentRow.is_unresolved, is_overdue))
    return (await session.scalars(statement)).all()
