import json

import pytest

from tests.support.main_system import build_field
from tests.support.sync import build_create, build_delete, build_update, push_change, push_changes

ASSET_FIELDS = [build_field("location"), build_field("holderId", "user")]


def test_create_stores_the_record_with_server_assigned_attributes(jana):
    result = push_change(jana, build_create(values={"note": "Leaks"}))

    record = result["record"]
    assert (result["status"], result["previousVersion"], result["version"]) == (200, 0, 1)
    assert (record["key"], record["status"], record["ownerId"]) == ("SO-0001", "new", "jana")
    assert jana.get("/records/r1").json() == record


def test_assigned_keys_continue_after_imported_keys(jana, main_system):
    main_system.put_record(id="imported", key="SO-0041")

    results = push_changes(jana, build_create("a"), build_create("b"))

    assert [result["record"]["key"] for result in results] == ["SO-0042", "SO-0043"]


def test_assigned_keys_continue_after_a_key_that_the_main_system_replaced(jana, main_system):
    push_change(jana, build_create())
    main_system.put_record(baseVersion=1, key="SO-0002")

    assert push_change(jana, build_create("r2"))["record"]["key"] == "SO-0003"


def test_update_changes_only_the_sent_fields(jana, main_system):
    main_system.put_record(values={"note": "Leaks", "price": 10, "phone": "123456"})

    result = push_change(jana, build_update(values={"price": 12.5, "phone": None}))

    assert (result["previousVersion"], result["version"]) == (1, 2)
    assert result["record"]["values"] == {"note": "Leaks", "price": 12.5}
    assert main_system.fetch_record() == result["record"]


def test_update_that_changes_nothing_keeps_the_version(jana, main_system):
    main_system.put_record()

    assert push_change(jana, build_update(title="Pump 7"))["version"] == 1
    assert main_system.fetch_events() == []


def test_delete_is_soft(jana, main_system):
    main_system.put_record()

    assert push_change(jana, build_delete())["status"] == 200
    assert main_system.fetch_record()["deleted"] is True


def test_barcode_and_position_follow_their_fields(jana):
    values = {"label": "8590000000017", "site": {"lat": 49.2, "lng": 16.6}}

    created = push_change(jana, build_create(values=values))["record"]
    cleared = push_change(jana, build_update(values=dict.fromkeys(values)))["record"]

    assert (created["barcode"], created["lat"], created["lng"]) == ("8590000000017", 49.2, 16.6)
    assert (cleared["barcode"], cleared["lat"], cleared["lng"]) == (None, None, None)


@pytest.mark.parametrize(
    ("payload", "expected_errors"),
    [
        ({"title": " "}, {"title": "required"}),
        ({"title": "x" * 201}, {"title": "too_long"}),
        ({"status": "lost"}, {"status": "invalid_choice"}),
        ({"values": {"phone": "abc"}}, {"phone": "invalid_phone"}),
        ({"values": {"price": 10**400}}, {"price": "invalid_number"}),
        ({"values": {"total": 1}}, {"total": "read_only"}),
        ({"values": {"color": "red"}}, {"color": "unknown_field"}),
        ({"values": {"technician": "nobody"}}, {"technician": "unknown_user"}),
        ({"values": {"parent": "missing"}}, {"parent": "unknown_reference"}),
    ],
)
def test_invalid_field_is_named(jana, main_system, payload, expected_errors):
    main_system.put_record()

    results = push_changes(jana, build_create("r2", **payload), build_update(**payload))

    assert [result["status"] for result in results] == [422, 422]
    assert [result["error"]["fieldErrors"] for result in results] == [expected_errors] * 2


def test_create_without_a_required_field_stores_nothing(jana, main_system):
    main_system.put_agenda(fieldDefs=[build_field("note", required=True)])

    assert push_change(jana, build_create())["error"]["fieldErrors"] == {"note": "required"}
    assert jana.get("/records/r1").status_code == 404


def test_malformed_value_from_the_main_system_does_not_block_other_edits(jana, main_system):
    main_system.put_record(values={"phone": "ask at reception"})

    assert push_change(jana, build_update(title="Pump 8"))["status"] == 200


def test_reference_to_a_record_created_earlier_in_the_batch_is_accepted(jana):
    child = build_create("child", values={"parent": "r1", "technician": "jana"})

    assert [result["status"] for result in push_changes(jana, build_create(), child)] == [200, 200]


def test_reference_to_a_hidden_record_is_refused(jana, main_system):
    main_system.put_record(id="hidden", readerIds=[])

    result = push_change(jana, build_create(values={"parent": "hidden"}))

    assert result["error"]["fieldErrors"] == {"parent": "unknown_reference"}


def test_new_asset_takes_a_location(jana, main_system):
    main_system.put_agenda(isAsset=True, fieldDefs=ASSET_FIELDS)

    assert push_change(jana, build_create(values={"location": "Warehouse A"}))["status"] == 200


def test_edit_cannot_change_the_location_of_an_asset(jana, main_system):
    main_system.put_agenda(isAsset=True, fieldDefs=ASSET_FIELDS)
    main_system.put_record(values={"location": "Warehouse A"})

    result = push_change(jana, build_update(values={"location": "Warehouse B"}))

    assert result["error"]["fieldErrors"] == {"location": "read_only"}


@pytest.mark.parametrize(
    "bad_change",
    [
        build_create("bad", title="NUL \x00"),
        build_create("bad", values={"note": "\ud800"}),
        build_create("bad", values={"\ud800": "key"}),
        build_create("bad", values={"price": float("nan")}),
        build_create("bad", values={"note": json.loads("[" * 100 + "]" * 100)}),
        build_create("bad") | {"op": "merge"},
        build_create("bad") | {"id": None},
        "not an object",
        build_update("bad", base_version=2**63),
        build_update("a"),
    ],
)
def test_bad_change_does_not_fail_the_others(jana, bad_change):
    body = json.dumps({"changes": [build_create("a"), bad_change, build_create("b")]})

    response = jana.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert [result["status"] for result in response.json()["results"]] == [200, 422, 200]


def test_update_of_an_unknown_record_is_not_found(jana):
    assert push_change(jana, build_update(title="Pump 8"))["status"] == 404


@pytest.mark.parametrize("reader_ids", [None, []])
def test_create_does_not_overwrite_an_existing_record(jana, main_system, reader_ids):
    main_system.put_record(readerIds=reader_ids)

    result = push_change(jana, build_create(title="Replacement"))

    assert (result["error"]["code"], "record" in result) == ("already_exists", False)
    assert main_system.fetch_record()["title"] == "Pump 7"
