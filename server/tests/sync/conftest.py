import pytest

from tereno.core.tokens import decode_token
from tests.support.main_system import build_field


@pytest.fixture
def jana(main_system):
    """A signed-in client with all rights to the agenda `orders`."""
    main_system.put_agenda(
        fieldDefs=[
            build_field("note"),
            build_field("phone", "phone"),
            build_field("price", "number"),
            build_field("label", "barcode"),
            build_field("site", "location"),
            build_field("technician", "user"),
            build_field("parent", "reference", referenceAgendaId="orders"),
            build_field("total", "number", readOnly=True, required=True),
        ]
    )
    return main_system.sign_in()


@pytest.fixture
def petr(main_system):
    return main_system.sign_in(id="petr")


@pytest.fixture
def get_session_id(settings):
    def get_client_session_id(client):
        access_token = client.headers["Authorization"].removeprefix("Bearer ")
        return decode_token(settings, "access", access_token).session_id

    return get_client_session_id
