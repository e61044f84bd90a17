import pytest

from tereno.core.file_limit import MAX_FILE_BYTES
from tests.support.files import CONTENT, build_upload_fields, list_stored_files, upload_file
from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page


def test_upload_answers_with_the_record_and_its_attachment(jana):
    result = get_json(upload_file(jana, caption="Prasklé těsnění"))

    [attachment] = result["record"]["attachments"]
    assert attachment["caption"] == "Prasklé těsnění"
    assert attachment["mime"] == "image/jpeg"
    assert attachment["sizeBytes"] == len(CONTENT)
    assert attachment["uploadState"] == "done"


def test_upload_moves_the_record_up_the_feed_without_a_new_version(jana):
    cursor = pull_page(jana)["cursor"]

    upload_file(jana)

    [record] = pull_page(jana, cursor)["records"]
    assert (record["version"], len(record["attachments"])) == (1, 1)


def test_upload_is_logged_for_the_main_system(jana, main_system):
    upload_file(jana)

    [event] = main_system.fetch_events()
    assert (event["type"], event["entityId"]) == ("attachment.uploaded", "a1")
    assert event["newValues"]["fileName"] == "photo.jpg"


def test_replay_stores_one_attachment_and_one_file(jana, settings):
    first_result = get_json(upload_file(jana))

    assert get_json(upload_file(jana)) == first_result
    assert len(list_stored_files(settings)) == 1


def test_replay_succeeds_after_the_right_is_revoked(jana, main_system):
    upload_file(jana)
    main_system.put_items("users", {"id": "jana", "rights": []})

    assert upload_file(jana).status_code == 200


def test_another_user_cannot_overwrite_an_attachment(jana, main_system):
    upload_file(jana)

    response = upload_file(main_system.sign_in(id="petr"), b"other content")

    assert get_error(response) == (409, "already_exists")
    assert jana.get("/attachments/a1/file").content == CONTENT


def test_wrong_hash_is_refused_and_leaves_no_file(jana, settings):
    assert get_error(upload_file(jana, sha256="0" * 64)) == (422, "hash_mismatch")
    assert list(settings.storage_directory.iterdir()) == []


def test_file_at_the_size_limit_is_accepted(jana):
    assert upload_file(jana, bytes(MAX_FILE_BYTES)).status_code == 200


def test_file_over_the_size_limit_is_refused(jana, settings):
    assert get_error(upload_file(jana, bytes(MAX_FILE_BYTES + 1))) == (413, "too_large")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    "user_fields", [{"rights": []}, {"rights": ["agenda:orders:create"]}, {"agendaIds": []}]
)
def test_upload_needs_the_right_to_edit_a_visible_record(main_system, user_fields):
    petr = main_system.sign_in(id="petr", **user_fields)

    assert get_error(upload_file(petr)) == (403, "forbidden")


def test_user_who_may_only_create_can_attach_to_their_own_record(main_system):
    petr = main_system.sign_in(id="petr", rights=["agenda:orders:create"])
    main_system.put_record(id="r2", ownerId="petr")

    assert upload_file(petr, parentId="r2").status_code == 200


def test_upload_needs_an_agenda_that_allows_updates(jana, main_system):
    main_system.put_agenda(canUpdate=False)

    assert upload_file(jana).status_code == 403


def test_upload_to_an_unknown_record_is_refused(jana):
    assert get_error(upload_file(jana, parentId="unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [{"fileName": " "}, {"fileName": "a\x00.jpg"}, {"parentType": "user"}, {"sha256": "1"}],
)
def test_invalid_field_is_named_in_the_error(jana, fields):
    response = upload_file(jana, **fields)

    assert response.status_code == 422
    assert response.json()["fieldErrors"].keys() == fields.keys()


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": build_upload_fields()},
        {"data": build_upload_fields(), "files": {"other": b""}},
        {"content": b"garbage", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
    ],
)
def test_malformed_body_is_refused(jana, request_options):
    assert get_error(jana.post("/attachments", **request_options)) == (422, "validation_failed")
