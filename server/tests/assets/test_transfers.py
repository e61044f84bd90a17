from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page

TRANSFER = {
    "id": "t1",
    "assetRecordId": "pump",
    "fromLocation": "Warehouse A",
    "toLocation": "Warehouse B",
    "fromHolderId": "petr",
    "toHolderId": "jana",
    "date": "2027-03-01",
    "note": "Po opravě",
}


def post_transfer(client, **fields):
    return client.post("/asset-transfers", json=TRANSFER | fields)


def test_transfer_updates_location_and_holder(keeper):
    values = get_json(post_transfer(keeper))["record"]["values"]

    assert (values["location"], values["holderId"]) == ("Warehouse B", "jana")


def test_transfer_raises_the_record_version(keeper):
    result = get_json(post_transfer(keeper))

    assert (result["previousVersion"], result["version"]) == (1, 2)


def test_transfer_travels_with_its_record_in_the_feed(keeper):
    cursor = pull_page(keeper)["cursor"]

    post_transfer(keeper)

    [record] = pull_page(keeper, cursor)["records"]
    assert record["transfers"] == [TRANSFER | {"createdBy": "jana"}]


def test_author_is_the_caller_whatever_the_request_says(keeper):
    record = get_json(post_transfer(keeper, createdBy="petr"))["record"]

    assert record["transfers"][0]["createdBy"] == "jana"


def test_history_is_in_the_order_of_application(keeper):
    post_transfer(keeper, id="z", toHolderId="petr")

    response = post_transfer(
        keeper, id="a", fromLocation="Warehouse B", toLocation="Van 3", date="2027-02-01"
    )

    assert [transfer["id"] for transfer in get_json(response)["record"]["transfers"]] == ["z", "a"]


def test_transfer_is_logged_for_the_main_system(keeper, main_system):
    post_transfer(keeper)

    [event] = main_system.fetch_events()
    assert (event["type"], event["userId"], event["recordId"]) == (
        "asset.transferred",
        "jana",
        "pump",
    )
    assert event["oldValues"] == {"values": {"location": "Warehouse A", "holderId": "petr"}}
    assert event["newValues"] == {
        "values": {"location": "Warehouse B", "holderId": "jana"},
        "date": "2027-03-01",
        "note": "Po opravě",
    }


def test_null_holder_removes_the_holder(keeper):
    record = get_json(post_transfer(keeper, toHolderId=None))["record"]

    assert "holderId" not in record["values"]


@pytest.mark.parametrize("holder_id", [None, ""])
def test_asset_without_location_or_holder_can_be_transferred(keeper, main_system, holder_id):
    main_system.put_record(id="pump", baseVersion=1, values={"location": None, "holderId": None})

    assert post_transfer(keeper, fromLocation="", fromHolderId=holder_id).status_code == 200


def test_replay_returns_the_first_result(keeper):
    first_result = get_json(post_transfer(keeper))

    assert get_json(post_transfer(keeper)) == first_result


def test_id_of_another_users_transfer_is_refused(keeper, main_system):
    post_transfer(keeper, toHolderId="petr")
    eva = main_system.sign_in(id="eva", agendaIds=["assets"], rights=["agenda:assets:transfer"])

    response = post_transfer(eva, fromLocation="Warehouse B", toLocation="Van 3")

    assert get_error(response) == (409, "already_exists")


@pytest.mark.parametrize("origin", [{"fromLocation": "Van 3"}, {"fromHolderId": None}])
def test_outdated_origin_is_a_conflict(keeper, main_system, origin):
    assert get_error(post_transfer(keeper, **origin)) == (409, "asset_moved")
    assert main_system.fetch_record("pump")["transfers"] == []


def test_edit_of_another_field_is_no_conflict(keeper, main_system):
    main_system.put_record(id="pump", baseVersion=1, title="Vacuum pump")

    assert post_transfer(keeper).status_code == 200


def test_only_one_of_concurrent_transfers_applies(keeper):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda change_id: post_transfer(keeper, id=change_id), "abcd")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_target_must_differ(keeper):
    response = post_transfer(keeper, toLocation="Warehouse A", toHolderId="petr")

    assert get_error(response) == (422, "target_unchanged")


@pytest.mark.parametrize(
    ("target", "expected_errors"),
    [
        ({"toLocation": "Cellar"}, {"location": "invalid_choice"}),
        ({"toLocation": ""}, {"location": "required"}),
        ({"toHolderId": "nobody"}, {"holderId": "unknown_user"}),
    ],
)
def test_invalid_target_names_the_field(keeper, target, expected_errors):
    response = post_transfer(keeper, **target)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_errors)


def test_deactivated_user_cannot_become_the_holder(keeper, main_system):
    main_system.put_user(id="eva", active=False)

    response = post_transfer(keeper, toHolderId="eva")

    assert response.json()["fieldErrors"] == {"holderId": "unknown_user"}


def test_deactivated_holder_can_be_kept(keeper, main_system):
    main_system.put_user(id="petr", active=False)

    assert post_transfer(keeper, toHolderId="petr").status_code == 200


def test_transfer_requires_the_right(keeper, main_system):
    main_system.put_user(agendaIds=["assets"], rights=["agenda:assets:update"])

    assert get_error(post_transfer(keeper)) == (403, "forbidden")


def test_hidden_asset_cannot_be_transferred(keeper, main_system):
    main_system.put_record(id="pump", baseVersion=1, readerIds=["petr"])

    assert get_error(post_transfer(keeper)) == (403, "forbidden")


def test_unknown_asset_is_not_found(keeper):
    assert get_error(post_transfer(keeper, assetRecordId="missing")) == (404, "not_found")


def test_record_of_an_ordinary_agenda_cannot_be_transferred(main_system):
    main_system.put_agenda()
    main_system.put_record()
    client = main_system.sign_in(rights=["agenda:orders:transfer"])

    assert get_error(post_transfer(client, assetRecordId="r1")) == (422, "not_an_asset")
