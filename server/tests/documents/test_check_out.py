from concurrent.futures import ThreadPoolExecutor

from tests.support.files import CONTENT, upload_file
from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page

CHECK_OUT_URL = "/documents/d1/checkout"


def upload_version(client, **fields):
    defaults = {"id": "v2", "parentType": "document", "parentId": "d1"}
    return upload_file(client, b"second version", **defaults | fields)


def check_in(client, **fields):
    body = {"id": "change-1", "baseVersion": 1, "attachmentId": "v2"} | fields
    return client.post("/documents/d1/checkin", json=body)


def prepare_check_in(client):
    get_json(client.post(CHECK_OUT_URL))
    get_json(upload_version(client))


def test_others_see_who_holds_a_document(jana, petr):
    cursor = pull_page(petr)["cursor"]

    jana.post(CHECK_OUT_URL)

    [document] = pull_page(petr, cursor)["documents"]
    assert document["checkedOutBy"] == "jana"


def test_one_of_two_simultaneous_check_outs_wins(jana, petr):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda client: client.post(CHECK_OUT_URL), [jana, petr])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_holder_can_repeat_a_check_out(jana):
    first_document = get_json(jana.post(CHECK_OUT_URL))

    assert get_json(jana.post(CHECK_OUT_URL)) == first_document


def test_holder_can_cancel_a_check_out(jana):
    jana.post(CHECK_OUT_URL)

    assert get_json(jana.delete(CHECK_OUT_URL))["checkedOutBy"] is None


def test_checked_out_document_is_read_only_for_others(jana, petr):
    jana.post(CHECK_OUT_URL)

    responses = [
        petr.post(CHECK_OUT_URL),
        petr.delete(CHECK_OUT_URL),
        upload_version(petr),
        check_in(petr),
    ]

    assert [get_error(response) for response in responses] == [(409, "checked_out")] * 4


def test_main_system_releases_the_check_out_of_a_disabled_user(jana, petr, main_system):
    jana.post(CHECK_OUT_URL)
    main_system.put_items("users", {"id": "jana", "active": False})
    cursor = pull_page(petr)["cursor"]

    main_system.client.delete("/integration/documents/d1/checkout")

    [document] = pull_page(petr, cursor)["documents"]
    assert document["checkedOutBy"] is None


def test_check_in_adds_a_version_and_ends_the_check_out(jana):
    prepare_check_in(jana)

    document = get_json(check_in(jana, comment="Podepsáno"))

    assert (document["currentVersion"], document["attachmentId"]) == (2, "v2")
    assert document["checkedOutBy"] is None
    assert document["versions"][1]["comment"] == "Podepsáno"


def test_earlier_version_stays_downloadable(jana):
    prepare_check_in(jana)
    get_json(check_in(jana))

    assert jana.get("/attachments/d1-v1/file").content == CONTENT


def test_replayed_check_in_adds_no_version(jana, petr):
    prepare_check_in(jana)
    check_in(jana)
    petr.post(CHECK_OUT_URL)

    document = get_json(check_in(jana))

    assert (document["currentVersion"], document["checkedOutBy"]) == (2, "petr")


def test_replayed_check_in_succeeds_after_the_write_right_is_revoked(jana, main_system):
    prepare_check_in(jana)
    check_in(jana)
    main_system.put_items("users", {"id": "jana", "rights": ["documents:read"]})

    assert check_in(jana).status_code == 200


def test_check_in_without_an_attachment_id_takes_the_holders_last_upload(jana):
    prepare_check_in(jana)
    upload_version(jana, id="corrected")

    response = jana.post("/documents/d1/checkin", json={"id": "change-1", "baseVersion": 1})

    assert get_json(response)["attachmentId"] == "corrected"


def test_check_in_without_an_attachment_id_ignores_an_upload_before_the_check_out(jana):
    upload_version(jana)
    jana.post(CHECK_OUT_URL)

    assert check_in(jana, attachmentId=None).json()["fieldErrors"] == {"attachmentId": "required"}


def test_check_in_needs_a_check_out(jana):
    upload_version(jana)

    assert get_error(check_in(jana)) == (409, "not_checked_out")


def test_check_in_on_another_base_version_is_a_conflict(jana):
    prepare_check_in(jana)

    assert get_error(check_in(jana, baseVersion=0)) == (409, "version_conflict")


def test_check_in_cannot_use_the_file_of_another_parent(jana):
    jana.post(CHECK_OUT_URL)
    upload_version(jana, parentId="d2")

    assert get_error(check_in(jana)) == (422, "validation_failed")


def test_uploaded_version_is_not_served_before_its_check_in(jana, petr):
    prepare_check_in(jana)

    assert get_error(petr.get("/attachments/v2/file")) == (404, "not_found")


def test_check_out_and_check_in_are_logged_for_the_main_system(jana, main_system):
    prepare_check_in(jana)
    check_in(jana)

    events = main_system.fetch_events()

    assert [event["type"] for event in events] == [
        "document.checked_out",
        "attachment.uploaded",
        "document.checked_in",
    ]
    assert events[2]["oldValues"]["attachmentId"] == "d1-v1"
    assert events[2]["newValues"]["attachmentId"] == "v2"
