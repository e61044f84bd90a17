"""Walks every route in openapi.json."""

import pytest

from tests.guards.operations import (
    EXAMPLES,
    FILTERED_EXAMPLES,
    INTEGRATION_EXAMPLES,
    READ_EXAMPLES,
    ROUTES,
    USER_EXAMPLES,
    WRITE_EXAMPLES,
    Example,
    send_example,
)

DOCUMENT_READS = {"fetch_folders", "fetch_documents"}
DOCUMENT_WRITES = {"create_document", "check_out_document", "cancel_check_out", "check_in_document"}


def get_status(client, operation_id):
    """Return the status of the operation's example. /sync reports it for each change."""
    response = send_example(client, operation_id, EXAMPLES[operation_id])
    if operation_id == "push_changes" and response.is_success:
        return response.json()["results"][0]["status"]
    return response.status_code


def get_statuses(client, operation_ids):
    return {
        operation_id: get_status(client, operation_id) for operation_id in sorted(operation_ids)
    }


def exclude_from_readers(main_system):
    """Restrict every seeded record to a user other than jana."""
    for record_id in ("r1", "r2", "r3"):
        main_system.put_record(id=record_id, baseVersion=1, ownerId="petr", readerIds=["petr"])


def test_every_route_has_an_example():
    assert set(EXAMPLES) == set(ROUTES)


def test_routes_refuse_a_missing_token(client):
    operation_ids = USER_EXAMPLES | INTEGRATION_EXAMPLES

    assert get_statuses(client, operation_ids) == dict.fromkeys(operation_ids, 401)


def test_user_routes_refuse_the_integration_key(main_system):
    assert get_statuses(main_system.client, USER_EXAMPLES) == dict.fromkeys(USER_EXAMPLES, 401)


def test_user_routes_refuse_a_deactivated_user(jana, main_system):
    main_system.put_user(active=False)

    assert get_statuses(jana, USER_EXAMPLES) == dict.fromkeys(USER_EXAMPLES, 401)


def test_integration_routes_refuse_an_access_token(jana):
    assert get_statuses(jana, INTEGRATION_EXAMPLES) == dict.fromkeys(INTEGRATION_EXAMPLES, 401)


def test_routes_refuse_a_user_whose_access_was_revoked(jana, main_system):
    main_system.put_user(agendaIds=[], rights=[])
    operation_ids = READ_EXAMPLES | WRITE_EXAMPLES

    assert get_statuses(jana, operation_ids) == dict.fromkeys(operation_ids, 403)


def test_routes_refuse_a_user_who_kept_the_agenda_but_lost_the_rights(jana, main_system):
    main_system.put_user(rights=[])
    operation_ids = (DOCUMENT_READS | WRITE_EXAMPLES.keys()) - {"cancel_payment"}

    assert get_statuses(jana, operation_ids) == dict.fromkeys(operation_ids, 403)


def test_author_can_cancel_a_payment_without_the_right_to_pay(jana, main_system):
    main_system.put_user(rights=[])

    assert get_status(jana, "cancel_payment") == 200


def test_record_routes_refuse_a_user_who_is_not_a_reader(jana, main_system):
    exclude_from_readers(main_system)
    unrelated_ids = DOCUMENT_READS | DOCUMENT_WRITES | {"fetch_agenda_records"}
    operation_ids = (READ_EXAMPLES | WRITE_EXAMPLES).keys() - unrelated_ids

    assert get_statuses(jana, operation_ids) == dict.fromkeys(operation_ids, 403)


@pytest.mark.parametrize(
    ("operation_id", "protected_text"),
    [
        ("fetch_records", "Pump 7"),
        ("fetch_agenda_records", "Pump 7"),
        ("fetch_changes", "Pump 7"),
        ("fetch_tasks", "Approval"),
    ],
)
def test_list_route_omits_a_record_of_other_readers(
    jana, main_system, operation_id, protected_text
):
    unfiltered_example = Example(EXAMPLES[operation_id].path_id)
    assert protected_text in send_example(jana, operation_id, unfiltered_example).text

    exclude_from_readers(main_system)

    assert protected_text not in send_example(jana, operation_id, unfiltered_example).text


def test_writing_routes_refuse_a_user_who_may_only_read(jana, main_system):
    reader = main_system.sign_in(id="petr", rights=["documents:read"])

    assert get_statuses(reader, WRITE_EXAMPLES) == dict.fromkeys(WRITE_EXAMPLES, 403)


def test_reading_routes_serve_a_user_who_may_read(jana, main_system):
    reader = main_system.sign_in(id="petr", rights=["documents:read"])

    assert get_statuses(reader, READ_EXAMPLES) == dict.fromkeys(READ_EXAMPLES, 200)


@pytest.mark.parametrize(
    ("operation_id", "protected_id"),
    [
        ("fetch_agendas", "orders"),
        ("fetch_records", "r1"),
        ("fetch_changes", "r1"),
        ("fetch_changes", "f1"),
        ("fetch_changes", "d1"),
        ("fetch_tasks", "t1"),
    ],
)
def test_filtered_route_omits_what_was_revoked(jana, main_system, operation_id, protected_id):
    example = FILTERED_EXAMPLES[operation_id]
    assert f'"{protected_id}"' in send_example(jana, operation_id, example).text

    main_system.put_user(agendaIds=[], rights=[])

    assert f'"{protected_id}"' not in send_example(jana, operation_id, example).text


@pytest.mark.parametrize("operation_id", WRITE_EXAMPLES)
def test_permitted_write_is_in_the_event_log(jana, main_system, operation_id):
    event_count = len(main_system.fetch_events())

    assert get_status(jana, operation_id) == 200

    assert {event["userId"] for event in main_system.fetch_events()[event_count:]} == {"jana"}
