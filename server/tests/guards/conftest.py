from types import SimpleNamespace

import pytest

from tereno.payments.nexo.terminal import get_terminal
from tereno.payments.outcome import PaymentOutcome
from tests.support.files import DOCUMENT_RIGHTS, import_document, import_file, upload_file
from tests.support.main_system import DEFAULT_RIGHTS, build_field
from tests.support.payment_rows import insert_payments

ALL_RIGHTS = [
    *DEFAULT_RIGHTS,
    *DOCUMENT_RIGHTS,
    "tasks:act",
    "agenda:orders:transfer",
    "agenda:orders:pay",
    "agenda:orders:action:finish",
]


class DecliningTerminal:
    settings = SimpleNamespace(url="https://terminal.example.test")

    async def request_payment(self, payment):
        return PaymentOutcome("declined")

    async def abort_payment(self, payment):
        return PaymentOutcome("cancelled")


def seed_records(main_system):
    main_system.put_agenda(
        payable=True,
        isAsset=True,
        actions=[{"id": "finish", "label": "Finish", "fromStatuses": ["new"], "toStatus": "done"}],
        fieldDefs=[
            build_field("amount", "number"),
            build_field("currency"),
            build_field("location"),
            build_field("holderId", "user"),
            build_field("site", "location"),
        ],
    )
    for record_id in ("r1", "r2", "r3"):
        values = {"amount": 100, "currency": "CZK", "location": "Warehouse A"}
        main_system.put_record(id=record_id, ownerId="jana", values=values)
    task = {"id": "t1", "recordId": "r1", "assigneeId": "jana", "step": "Approval"}
    main_system.put_valid_item("tasks", task)
    import_file(main_system).raise_for_status()


def seed_documents(main_system, jana):
    main_system.put_valid_item("folders", {"id": "f1", "name": "Contracts"})
    for document_id in ("d1", "d2"):
        import_document(main_system, id=document_id)
    jana.post("/documents/d2/checkout").raise_for_status()
    for document_id in ("d2", "d3"):
        fields = {"id": f"{document_id}-upload", "parentType": "document", "parentId": document_id}
        upload_file(jana, **fields).raise_for_status()


@pytest.fixture
def jana(app, main_system, database):
    """The client of a user with every right, on the data that the examples refer to."""
    app.dependency_overrides[get_terminal] = DecliningTerminal
    client = main_system.sign_in(rights=ALL_RIGHTS, terminalId="T1")
    seed_records(main_system)
    seed_documents(main_system, client)
    insert_payments(database, user_id="jana", approved_record_id="r2", unresolved_record_id="r3")
    return client
