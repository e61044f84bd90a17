from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.sync import (
    build_create,
    build_delete,
    build_update,
    pull_page,
    push_change,
    push_changes,
)


@pytest.fixture
def jana(main_system):
    main_system.put_agenda()
    return main_system.sign_in()


@pytest.fixture
def event_id(main_system, jana):
    main_system.put_record()
    push_change(jana, build_update(values={"note": "Discount 90 %"}))
    return main_system.fetch_events()[0]["id"]


def reject_event(main_system, event_id):
    body = {"eventId": event_id, "message": "Sleva je příliš vysoká."}
    return main_system.client.post("/integration/rejections", json=body)


def test_each_record_change_is_logged_with_old_and_new_values(main_system, jana):
    push_change(jana, build_create(values={"note": "Leaks"}))
    push_change(jana, build_update(title="Pump 8", values={"note": None}))
    push_change(jana, build_delete(base_version=2))

    events = main_system.fetch_events()

    content = {"title": "Pump 7", "values": {"note": "Leaks"}}
    assert [(event["type"], event["oldValues"], event["newValues"]) for event in events] == [
        ("record.created", {}, {"agendaId": "orders", "key": "SO-0001", "status": "new"} | content),
        ("record.updated", content, {"title": "Pump 8", "values": {"note": None}}),
        ("record.deleted", {"deleted": False}, {"deleted": True}),
    ]


def test_event_names_its_author_and_subject(main_system, event_id):
    [event] = main_system.fetch_events()

    assert (event["userId"], event["entityId"], event["agendaId"]) == ("jana", "r1", "orders")


def test_sequence_has_no_gaps_under_concurrent_and_refused_changes(main_system, jana):
    changes = [build_create(f"r{index}", title="Pump" * (index % 2)) for index in range(20)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda change: push_change(jana, change), changes))

    assert [event["sequence"] for event in main_system.fetch_events()] == list(range(1, 11))


def test_cursor_pages_through_the_log(main_system, jana):
    push_changes(jana, *map(build_create, "abc"))
    pages, cursor = [], ""

    for _ in range(3):
        page = main_system.client.get(f"/integration/events?limit=2&since={cursor}").json()
        pages.append(([event["entityId"] for event in page["events"]], page["hasMore"]))
        cursor = page["cursor"]

    assert pages == [(["a", "b"], True), (["c"], False), ([], False)]


def test_rejection_reaches_the_author_with_their_values(main_system, jana, event_id):
    cursor = pull_page(jana)["cursor"]

    reject_event(main_system, event_id)

    [rejection] = pull_page(jana, cursor)["rejections"]
    assert (rejection["message"], rejection["recordTitle"]) == ("Sleva je příliš vysoká.", "Pump 7")
    assert rejection["values"] == {"values": {"note": "Discount 90 %"}}


def test_rejection_does_not_reach_other_users(main_system, event_id):
    reject_event(main_system, event_id)

    assert pull_page(main_system.sign_in(id="petr"))["rejections"] == []


def test_repeated_rejection_is_delivered_once(main_system, jana, event_id):
    reject_event(main_system, event_id)
    cursor = pull_page(jana)["cursor"]

    assert reject_event(main_system, event_id).status_code == 200
    assert pull_page(jana, cursor)["rejections"] == []


def test_rejection_omits_the_title_of_a_record_now_hidden(main_system, jana, event_id):
    main_system.put_record(baseVersion=2, readerIds=[], title="Confidential")

    reject_event(main_system, event_id)

    assert pull_page(jana)["rejections"][0]["recordTitle"] is None


def test_rejection_of_an_unknown_event_is_not_found(main_system):
    assert reject_event(main_system, "missing").status_code == 404
