import pytest

from tests.support.tasks import APPROVER_RIGHTS, put_task


@pytest.fixture(autouse=True)
def jana(main_system):
    """An approver's client. She has the open task t1 on the record r1."""
    main_system.put_agenda()
    main_system.put_record()
    client = main_system.sign_in(rights=APPROVER_RIGHTS)
    put_task(main_system, dueAt="2027-01-07T11:00:00Z")
    return client


@pytest.fixture
def petr(main_system):
    return main_system.sign_in(id="petr", rights=APPROVER_RIGHTS)
