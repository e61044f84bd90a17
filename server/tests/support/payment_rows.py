from datetime import UTC, datetime

from sqlalchemy import insert

from tereno.models.payments import PaymentRow


def insert_payments(database, *, user_id, approved_record_id, unresolved_record_id):
    """Store "approved-payment" and "unresolved-payment" without a terminal."""
    statement = insert(PaymentRow).values(
        amount_minor=10000,
        currency="CZK",
        terminal_id="T1",
        service_id="1",
        created_by=user_id,
        created_at=datetime.now(UTC),
    )
    approved = {"state": "approved", "charged_amount_minor": 10000}
    unresolved = {"state": "error", "is_unresolved": True}
    database.execute(
        statement.values(id="approved-payment", record_id=approved_record_id, **approved)
    )
    database.execute(
        statement.values(id="unresolved-payment", record_id=unresolved_record_id, **unresolved)
    )
