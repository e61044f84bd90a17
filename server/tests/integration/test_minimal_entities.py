"""Entities as a program sends them that knows only the base data model."""

import pytest

from tests.support.main_system import PASSWORD, build_field
from tests.support.responses import get_json
from tests.support.sync import build_create, build_delete, build_update, push_change

AGENDA = {
    "id": "orders",
    "name": "Orders",
    "icon": "construct",
    "fieldDefs": [
        build_field("note", required=True, maxLength=None, options=None),
        build_field("site", "location", required=False),
    ],
    "canCreate": True,
    "canDelete": True,
    "payable": False,
    "isAsset": False,
}
USER = {
    "id": "petr",
    "systemLogin": "petr",
    "displayName": "Petr",
    "email": "petr@example.test",
    "rights": [],
    "agendaIds": ["orders"],
}
RECORD = {
    "id": "r1",
    "agendaId": "orders",
    "key": "SO-1",
    "title": "Pump 7",
    "status": "open",
    "values": {"note": "Leaks"},
    "ownerId": "petr",
    "barcode": "8590000000017",
    "lat": None,
    "lng": None,
    "updatedAt": "2027-01-01T08:00:00Z",
    "version": 1,
    "deleted": False,
}
TASK = {
    "id": "t1",
    "recordId": "r1",
    "assigneeId": "petr",
    "step": "Approval",
    "dueAt": None,
    "state": "open",
    "comment": None,
    "actedAt": None,
}
ITEMS_BY_COLLECTION = {
    "agendas": AGENDA,
    "users": USER | {"password": PASSWORD},
    "records": RECORD,
    "tasks": TASK,
    "folders": {"id": "f1", "parentId": None, "name": "Contracts"},
}
GPS_STAMP = {
    "recordId": "r1",
    "fieldKey": "site",
    "lat": 50,
    "lng": 14.4,
    "accuracyM": 5,
    "takenAt": "2027-01-01T08:00:00.000Z",
}


@pytest.fixture(autouse=True)
def stored_items(main_system):
    for collection, item in ITEMS_BY_COLLECTION.items():
        main_system.put_valid_item(collection, item)


def test_record_is_served_as_it_was_sent(main_system):
    record = get_json(main_system.sign_in().get("/records/r1"))

    assert {name: record[name] for name in RECORD} == RECORD


def test_served_record_can_be_sent_back_unchanged(main_system):
    results = main_system.put_items("records", main_system.fetch_record())

    assert results == [{"id": "r1", "status": 200, "version": 1}]


@pytest.mark.parametrize(
    "change",
    [
        build_create("r2", values={"note": "Leaks"}),
        build_update(values={"site": GPS_STAMP}),
        build_update(**RECORD | {"title": "Pump 8"}),
        build_delete() | {"payload": None},
    ],
)
def test_pending_change_is_accepted_with_its_local_fields(main_system, change):
    result = push_change(main_system.sign_in(), change | {"attempts": 2, "lastError": "timeout"})

    assert result["status"] == 200


@pytest.mark.parametrize(
    ("collection", "fields"),
    [
        ("agendas", {"icon": ""}),
        ("agendas", {"fieldDefs": [build_field("note", section="", referenceAgendaId="")]}),
        ("users", {"email": "", "terminalId": ""}),
        ("records", {"id": "r2", "key": "", "ownerId": "", "barcode": ""}),
        ("tasks", {"dueAt": "", "comment": "", "actedAt": ""}),
        ("folders", {"parentId": ""}),
    ],
)
def test_empty_string_is_accepted_for_an_absent_value(main_system, collection, fields):
    [result] = main_system.put_items(collection, ITEMS_BY_COLLECTION[collection] | fields)

    assert result["status"] == 200
