import pytest

from tests.support.main_system import build_field


@pytest.fixture
def keeper(main_system):
    """A client of a user who may transfer the asset "pump", which Petr holds in Warehouse A."""
    locations = ["Warehouse A", "Warehouse B", "Van 3"]
    main_system.put_agenda(
        id="assets",
        isAsset=True,
        fieldDefs=[
            build_field("location", "choice", options=locations, required=True),
            build_field("holderId", "user"),
            build_field("barcode", "barcode"),
        ],
    )
    main_system.put_user(id="petr", agendaIds=["assets"], rights=[])
    main_system.put_record(
        id="pump",
        agendaId="assets",
        key="A-0042",
        values={"location": "Warehouse A", "holderId": "petr", "barcode": "8590000000017"},
    )
    return main_system.sign_in(agendaIds=["assets"], rights=["agenda:assets:transfer"])
