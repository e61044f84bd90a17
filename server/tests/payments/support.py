def sign_in_cashier(main_system, user_id, **overrides):
    fields = {
        "agendaIds": ["invoices"],
        "rights": [f"agenda:invoices:{operation}" for operation in ("pay", "update", "delete")],
        "terminalId": "P400-123",
    }
    return main_system.sign_in(id=user_id, **fields | overrides)


def post_payment(client, **overrides):
    body = {"id": "payment-1", "recordId": "invoice", "amountMinor": 12480, "currency": "CZK"}
    return client.post("/payments", json=body | overrides)


def is_invoice_paid(main_system):
    return main_system.fetch_record("invoice")["paid"]
