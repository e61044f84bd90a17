import asyncio
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.jobs import PeriodicJob
from tereno.core.settings import Settings
from tereno.payments.nexo.terminal import get_terminal
from tereno.payments.queries import find_unreconciled_payments
from tereno.payments.settings import TerminalSettings
from tereno.payments.transitions import store_terminal_outcome


async def reconcile_payments(session: AsyncSession, _settings: Settings) -> None:
    """Abort each unresolved or overdue payment, and store what its terminal then reports."""
    terminal = get_terminal()
    overdue_after = timedelta(seconds=terminal.settings.timeout_seconds)
    payments = await find_unreconciled_payments(session, overdue_after=overdue_after)
    await session.commit()

    # Concurrently, so that unreachable terminals cost one timeout in total.
    outcomes = await asyncio.gather(*map(terminal.abort_payment, payments))
    for payment, outcome in zip(payments, outcomes, strict=True):
        await store_terminal_outcome(session, outcome, payment_id=payment.id)
        await session.commit()


JOBS = [
    PeriodicJob(reconcile_payments, timedelta(seconds=TerminalSettings().reconciliation_seconds))
]
