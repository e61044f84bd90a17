import pytest

from tests.support.files import import_document, upload_file
from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page

NEW_DOCUMENT = {"id": "d2", "folderId": "f1", "name": "Žádost č1.jpg", "attachmentId": "a1"}


def create_document(client, **fields):
    body = NEW_DOCUMENT | fields
    upload_file(client, parentType="document", parentId=body["id"])
    return client.post("/documents", json=body)


def fetch_document_ids(client, **params):
    page = get_json(client.get("/documents", params=params))
    return [document["id"] for document in page["documents"]]


def test_folders_are_listed_with_their_parents(jana, main_system):
    main_system.put_items("folders", {"id": "f2", "parentId": "f1", "name": "Suppliers"})

    assert get_json(jana.get("/folders")) == [
        {"id": "f1", "parentId": None, "name": "Contracts"},
        {"id": "f2", "parentId": "f1", "name": "Suppliers"},
    ]


def test_documents_are_filtered_by_folder(jana, main_system):
    main_system.put_items("folders", {"id": "f2", "name": "Manuals"})
    import_document(main_system, id="d2", folderId="f2")

    assert fetch_document_ids(jana, folderId="f2") == ["d2"]


@pytest.mark.parametrize("query", ["zadost", "žádost", "PŘEVOD zad"])
def test_search_ignores_accents_and_case(jana, main_system, query):
    import_document(main_system, id="d2", name="Z\u030ca\u0301dost o převod.pdf")

    assert fetch_document_ids(jana, q=query) == ["d2"]


def test_empty_parameters_filter_nothing(jana):
    assert fetch_document_ids(jana, folderId="", q="", cursor="") == ["d1"]


def test_cursor_continues_the_list(jana, main_system):
    import_document(main_system, id="d2")

    cursor = get_json(jana.get("/documents", params={"limit": 1}))["cursor"]

    assert fetch_document_ids(jana, cursor=cursor) == ["d2"]


def test_new_document_starts_at_version_one(jana):
    document = get_json(create_document(jana))

    assert (document["name"], document["currentVersion"]) == ("Žádost č1.jpg", 1)
    assert [version["createdBy"] for version in document["versions"]] == ["jana"]


def test_replayed_create_returns_the_same_document(jana):
    first_document = get_json(create_document(jana))

    assert get_json(create_document(jana)) == first_document


def test_replayed_create_succeeds_after_the_write_right_is_revoked(jana, main_system):
    create_document(jana)
    main_system.put_items("users", {"id": "jana", "rights": ["documents:read"]})

    assert create_document(jana).status_code == 200


def test_create_cannot_replace_a_document(jana):
    assert get_error(create_document(jana, id="d1")) == (409, "already_exists")


def test_create_in_an_unknown_folder_is_refused(jana):
    assert get_error(create_document(jana, folderId="unknown")) == (404, "not_found")


@pytest.mark.parametrize("url", ["/folders", "/documents", "/attachments/d1-v1/file"])
def test_reading_needs_the_read_right(main_system, url):
    client = main_system.sign_in(agendaIds=[], rights=["documents:write"])

    assert get_error(client.get(url)) == (403, "forbidden")


def test_feed_has_no_documents_without_the_read_right(main_system):
    page = pull_page(main_system.sign_in(agendaIds=[], rights=[]))

    assert (page["folders"], page["documents"]) == ([], [])


def test_writing_needs_the_write_right(main_system):
    client = main_system.sign_in(agendaIds=[], rights=["documents:read"])

    responses = [
        upload_file(client, parentType="document", parentId="d1"),
        client.post("/documents", json=NEW_DOCUMENT),
        client.post("/documents/d1/checkout"),
        client.delete("/documents/d1/checkout"),
        client.post(
            "/documents/d1/checkin", json={"id": "c1", "baseVersion": 1, "attachmentId": "a1"}
        ),
    ]

    assert [response.status_code for response in responses] == [403] * 5
