"""Every change to a stored payment, with its effect on the record, the feed and the event log."""

from datetime import UTC, datetime

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.change_counter import lock_change_counter
from tereno.core.errors import ConflictError
from tereno.core.events import Event, log_event
from tereno.models.payments import PaymentRow
from tereno.models.records import RecordRow
from tereno.payments.outcome import PaymentOutcome
from tereno.payments.queries import get_payment
from tereno.payments.schemas import Payment, PaymentResolution
from tereno.records.changes import touch_records, update_record

logger = structlog.get_logger()


async def store_terminal_outcome(
    session: AsyncSession, outcome: PaymentOutcome, *, payment_id: str
) -> PaymentRow:
    """Store `outcome` unless a concurrent request, the job or the main system settled it first."""
    await lock_change_counter(session)
    payment = await get_payment(session, payment_id=payment_id)
    if outcome.is_unresolved and payment.state != "started":
        return payment
    if payment.is_pending:
        await apply_outcome(session, payment, outcome, author_id=payment.created_by)
    elif outcome.charged_amount_minor != payment.charged_amount_minor:
        logger.error("terminal_contradicts_resolution", payment_id=payment_id, outcome=outcome)
    return payment


async def store_resolution(
    session: AsyncSession, resolution: PaymentResolution, *, payment_id: str
) -> PaymentRow:
    await lock_change_counter(session)
    payment = await get_payment(session, payment_id=payment_id)
    if payment.is_unresolved:
        outcome = PaymentOutcome(
            resolution.state,
            charged_amount_minor=payment.amount_minor if resolution.state == "approved" else 0,
            terminal_ref=resolution.terminal_ref,
        )
        await apply_outcome(session, payment, outcome, author_id=None)
    elif payment.state != resolution.state:
        raise ConflictError(
            "payment_not_unresolved",
            f"Payment {payment_id!r} is not unresolved: its state is {payment.state!r}.",
        )
    return payment


async def store_refund(session: AsyncSession, *, payment_id: str) -> PaymentRow:
    await lock_change_counter(session)
    payment = await get_payment(session, payment_id=payment_id)
    if payment.charged_amount_minor == 0:
        raise ConflictError(
            "payment_not_charged", f"Payment {payment_id!r} has no charge to refund."
        )
    if payment.refunded_at is None:
        payment.refunded_at = datetime.now(UTC)
        # A partial approval never paid the record, which may since have been paid by other means.
        if payment.state == "approved":
            await set_record_paid(session, payment, paid=False, author_id=None)
        await publish_payment(session, payment, "payment.refunded")
    return payment


async def apply_outcome(
    session: AsyncSession, payment: PaymentRow, outcome: PaymentOutcome, *, author_id: str | None
) -> None:
    payment.state = outcome.state
    payment.is_unresolved = outcome.is_unresolved
    payment.failure_reason = outcome.failure_reason
    payment.charged_amount_minor = outcome.charged_amount_minor
    payment.terminal_ref = outcome.terminal_ref
    payment.card_last_digits = outcome.card_last_digits
    if outcome.state == "approved":
        payment.previous_record_version, payment.record_version = await set_record_paid(
            session, payment, paid=True, author_id=author_id
        )
    event_name = "unresolved" if outcome.is_unresolved else outcome.state
    await publish_payment(session, payment, f"payment.{event_name}")


async def set_record_paid(
    session: AsyncSession, payment: PaymentRow, *, paid: bool, author_id: str | None
) -> tuple[int, int]:
    """Return the record's version before and after the change."""
    record = await session.get_one(RecordRow, payment.record_id, populate_existing=True)
    previous_version = record.version
    await update_record(session, record, author_id=author_id, paid=paid)
    return previous_version, record.version


async def publish_payment(session: AsyncSession, payment: PaymentRow, event_type: str) -> None:
    await session.flush()
    await touch_records(session, [payment.record_id])
    event = Event(
        type=event_type,
        user_id=payment.created_by,
        entity_id=payment.id,
        record_id=payment.record_id,
        new_values=Payment.model_validate(payment).model_dump(by_alias=True),
    )
    await log_event(session, event)
