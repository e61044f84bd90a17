"""Starting and cancelling a payment. No transaction stays open across a terminal call."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.change_counter import lock_change_counter
from tereno.core.errors import ConflictError, ForbiddenError, InvalidInputError
from tereno.core.rights import format_agenda_right, require_right
from tereno.core.visibility import get_visible_record
from tereno.models.agendas import AgendaRow
from tereno.models.payments import PaymentRow
from tereno.models.records import RecordRow
from tereno.payments.amounts import Money, get_payable_amount
from tereno.payments.nexo.requests import generate_service_id
from tereno.payments.nexo.terminal import NexoTerminal
from tereno.payments.queries import find_locked_record_ids, get_payment, get_visible_payment
from tereno.payments.schemas import PaymentCreate
from tereno.payments.transitions import publish_payment, store_terminal_outcome


async def take_payment(
    session: AsyncSession, terminal: NexoTerminal, user: Caller, request: PaymentCreate
) -> PaymentRow:
    await lock_change_counter(session)
    record = await get_visible_record(session, user, record_id=request.record_id)
    require_right(user, format_agenda_right(record.agenda_id, "pay"))
    if existing_payment := await session.get(PaymentRow, request.id):
        require_same_request(existing_payment, user, request)
        return existing_payment

    await require_payable_record(session, record)
    require_record_amount(record, Money(request.amount_minor, request.currency))
    payment = PaymentRow(
        **request.model_dump(),
        terminal_id=get_terminal_id(terminal, user),
        service_id=generate_service_id(),
        created_by=user.id,
        created_at=datetime.now(UTC),
    )
    session.add(payment)
    await publish_payment(session, payment, "payment.started")
    # From this commit on, a crash leaves a row that blocks a second charge until it is reconciled.
    await session.commit()

    outcome = await terminal.request_payment(payment)
    return await store_terminal_outcome(session, outcome, payment_id=payment.id)


async def abort_payment(
    session: AsyncSession, terminal: NexoTerminal, user: Caller, *, payment_id: str
) -> PaymentRow:
    """The right `pay` is not required: an author who lost it can still stop their own payment."""
    payment = await get_visible_payment(session, user, payment_id=payment_id)
    if payment.created_by != user.id:
        raise ForbiddenError(f"Payment {payment_id!r} was started by another user.")
    if not payment.is_pending:
        return payment
    await session.commit()

    outcome = await terminal.abort_payment(payment)
    if outcome.is_unresolved:
        # The terminal may still answer the Payment request, so the payment keeps its state.
        return await get_payment(session, payment_id=payment_id)
    return await store_terminal_outcome(session, outcome, payment_id=payment_id)


def require_same_request(payment: PaymentRow, user: Caller, request: PaymentCreate) -> None:
    original_request = PaymentCreate.model_validate(payment, from_attributes=True)
    if payment.created_by != user.id or original_request != request:
        raise ConflictError(
            "already_exists", f"Payment id {request.id!r} belongs to another request."
        )


async def require_payable_record(session: AsyncSession, record: RecordRow) -> None:
    agenda = await session.get_one(AgendaRow, record.agenda_id)
    if not agenda.payable:
        raise InvalidInputError(f"Agenda {agenda.id!r} is not payable.", code="not_payable")
    if record.paid:
        raise ConflictError("already_paid", f"Record {record.id!r} is already paid.")
    if await find_locked_record_ids(session, [record.id]):
        raise ConflictError(
            "payment_in_progress",
            f"Record {record.id!r} has a started, unresolved or unrefunded payment.",
        )


def require_record_amount(record: RecordRow, requested_amount: Money) -> None:
    record_amount = get_payable_amount(record.values)
    if record_amount is None:
        raise InvalidInputError(
            f"Record {record.id!r} needs an ISO 4217 currency and an amount in whole minor units,"
            " above 0 and below 100000000.",
            code="invalid_amount",
        )
    if record_amount != requested_amount:
        raise ConflictError(
            "amount_changed",
            f"Record {record.id!r} has amountMinor {record_amount.amount_minor}"
            f" and currency {record_amount.currency}.",
        )


def get_terminal_id(terminal: NexoTerminal, user: Caller) -> str:
    if not terminal.settings.url:
        raise ConflictError("no_terminal", "TERENO_TERMINAL_URL is not set.")
    if not user.terminal_id:
        raise ConflictError("no_terminal", f"User {user.id!r} has no terminalId.")
    return user.terminal_id
