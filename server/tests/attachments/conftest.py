import pytest


@pytest.fixture(autouse=True)
def jana(main_system):
    """The client of a user who may edit the record "r1"."""
    main_system.put_agenda()
    main_system.put_record()
    return main_system.sign_in()
