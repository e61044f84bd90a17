import pytest

from tests.support.main_system import build_field
from tests.support.sync import build_update, pull_page, push_change


@pytest.fixture(autouse=True)
def agenda(main_system):
    main_system.put_agenda(fieldDefs=[build_field("note"), build_field("price", "number")])


def test_unchanged_content_changes_nothing(main_system):
    item = main_system.put_record(values={"note": "", "price": 9.99}, readerIds=["jana"])
    record = main_system.fetch_record()

    assert main_system.put_items("records", item) == [{"id": "r1", "status": 200, "version": 1}]
    assert main_system.fetch_record() == record


def test_values_are_merged(main_system):
    main_system.put_record(values={"note": "Leaks"})

    main_system.put_record(baseVersion=1, values={"price": 5})

    assert main_system.fetch_record()["values"] == {"note": "Leaks", "price": 5}


@pytest.mark.parametrize("base_version", [None, 1])
def test_edit_from_a_phone_is_not_overwritten_unseen(main_system, base_version):
    main_system.put_record()
    push_change(main_system.sign_in(), build_update(title="From the phone"))

    [result] = main_system.put_items(
        "records", {"id": "r1", "baseVersion": base_version, "title": "From the office"}
    )

    assert (result["status"], result["error"]["code"]) == (409, "version_conflict")
    assert main_system.fetch_record()["title"] == "From the phone"


def test_deleted_record_can_be_restored(main_system):
    main_system.put_record()
    main_system.put_record(baseVersion=1, deleted=True)

    main_system.put_record(baseVersion=2, deleted=False)

    assert main_system.sign_in().get("/records/r1").json()["version"] == 3


def test_barcode_and_position_can_be_set_without_such_fields(main_system):
    main_system.put_record(barcode="8590000000017", lat=49.2, lng=16.6)

    record = push_change(main_system.sign_in(), build_update(title="Pump 8"))["record"]

    assert (record["barcode"], record["lat"], record["lng"]) == ("8590000000017", 49.2, 16.6)


def test_barcode_attribute_does_not_override_a_stored_barcode_field(main_system):
    main_system.put_agenda(fieldDefs=[build_field("label", "barcode")])
    main_system.put_record(values={"label": "8590000000017"})

    main_system.put_record(baseVersion=1, title="Pump 8", barcode=None)

    assert main_system.fetch_record()["barcode"] == "8590000000017"


def test_barcode_follows_a_field_that_becomes_the_barcode_field(main_system):
    main_system.put_record(values={"note": "8590000000017"})
    jana = main_system.sign_in()
    cursor = pull_page(jana)["cursor"]

    main_system.put_agenda(fieldDefs=[build_field("note", "barcode")])

    [record] = pull_page(jana, cursor)["records"]
    assert (record["barcode"], record["version"]) == ("8590000000017", 1)


def test_position_follows_a_field_that_becomes_the_first_location_field(main_system):
    fields = [build_field("office", "location"), build_field("site", "location")]
    main_system.put_agenda(fieldDefs=fields)
    main_system.put_record(values={"office": {"lat": 1, "lng": 2}, "site": {"lat": 3, "lng": 4}})

    main_system.put_agenda(fieldDefs=fields[::-1])

    record = main_system.fetch_record()
    assert (record["lat"], record["lng"]) == (3, 4)


def test_stored_value_of_a_removed_field_can_be_sent_back(main_system):
    main_system.put_record(values={"note": "Leaks"})
    main_system.put_agenda(fieldDefs=[])
    item = main_system.fetch_record() | {"baseVersion": 1, "title": "Pump 8"}

    assert main_system.put_items("records", item) == [{"id": "r1", "status": 200, "version": 2}]


@pytest.mark.parametrize("record_id", ["party.party,12", "FV/2027/0001", "Žádost #1?"])
def test_id_of_the_main_system_can_be_any_text(main_system, record_id):
    main_system.put_record(id=record_id)

    assert main_system.fetch_record(record_id)["id"] == record_id


@pytest.mark.parametrize(
    "item",
    [
        {"id": "new", "agendaId": "orders"},
        {"id": "new", "agendaId": "missing", "title": "Pump"},
        {"id": "new", "agendaId": "orders", "title": "Pump", "values": {"price": "12"}},
        {"id": "new", "agendaId": "orders", "title": "Pump", "values": {"color": "red"}},
        {"id": "r1", "agendaId": "assets", "baseVersion": 1},
        {"id": "valid", "agendaId": "orders", "title": "Repeated id"},
    ],
)
def test_invalid_item_fails_alone(main_system, item):
    main_system.put_record()
    valid_item = {"id": "valid", "agendaId": "orders", "title": "Pump"}

    results = main_system.put_items("records", valid_item, item)

    assert [result["status"] for result in results] == [200, 422]
