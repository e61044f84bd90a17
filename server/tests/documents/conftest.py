import pytest

from tests.support.files import DOCUMENT_RIGHTS, import_document


@pytest.fixture(autouse=True)
def document(main_system):
    """The document "d1" at version 1, in the folder "f1"."""
    main_system.put_valid_item("folders", {"id": "f1", "name": "Contracts"})
    return import_document(main_system)


@pytest.fixture
def jana(main_system):
    return main_system.sign_in(id="jana", agendaIds=[], rights=DOCUMENT_RIGHTS)


@pytest.fixture
def petr(main_system):
    return main_system.sign_in(id="petr", agendaIds=[], rights=DOCUMENT_RIGHTS)
