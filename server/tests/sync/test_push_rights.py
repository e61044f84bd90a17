import pytest

from tests.support.main_system import DEFAULT_RIGHTS
from tests.support.sync import build_create, build_delete, build_update, push_change

CHANGES = {
    "create": build_create("r2"),
    "update": build_update(title="Pump 8"),
    "delete": build_delete(),
}


@pytest.fixture(autouse=True)
def record(jana, main_system):
    main_system.put_record()


@pytest.mark.parametrize("operation", CHANGES)
def test_operation_needs_its_right(jana, main_system, operation):
    main_system.put_user(rights=list(set(DEFAULT_RIGHTS) - {f"agenda:orders:{operation}"}))

    assert push_change(jana, CHANGES[operation])["status"] == 403


@pytest.mark.parametrize("operation", CHANGES)
def test_operation_needs_the_flag_of_the_agenda(jana, main_system, operation):
    main_system.put_agenda(**{f"can{operation.capitalize()}": False})

    assert push_change(jana, CHANGES[operation])["status"] == 403


@pytest.mark.parametrize("operation", CHANGES)
def test_right_without_the_agenda_is_not_enough(jana, main_system, operation):
    main_system.put_user(agendaIds=[])

    assert push_change(jana, CHANGES[operation])["status"] == 403


def test_stale_edit_of_a_hidden_record_discloses_nothing(jana, main_system):
    main_system.put_record(baseVersion=1, readerIds=["petr"])

    result = push_change(jana, CHANGES["update"])

    assert (result["status"], set(result)) == (403, {"id", "status", "error"})


@pytest.mark.parametrize("change", [build_update(status="done"), build_create("r2", status="done")])
def test_status_change_needs_the_flag_of_the_agenda(jana, main_system, change):
    main_system.put_agenda(canEditStatus=False)

    assert push_change(jana, change)["status"] == 403


def test_default_status_can_be_sent_without_the_flag(jana, main_system):
    main_system.put_agenda(canEditStatus=False)

    assert push_change(jana, build_create("r2", status="new"))["status"] == 200
