import hashlib

CONTENT = b"file content"
DOCUMENT_RIGHTS = ["documents:read", "documents:write"]


def build_upload_fields(content=CONTENT, **fields):
    defaults = {
        "id": "a1",
        "parentType": "record",
        "parentId": "r1",
        "fileName": "photo.jpg",
        "sha256": hashlib.sha256(content).hexdigest(),
    }
    return defaults | fields


def upload_file(
    client, content=CONTENT, *, url="/attachments", part_name="file", mime="image/jpeg", **fields
):
    data = build_upload_fields(content, **fields)
    return client.post(url, data=data, files={"file": (part_name, content, mime)})


def import_file(main_system, content=CONTENT, **fields):
    return upload_file(main_system.client, content, url="/integration/attachments", **fields)


def import_document(main_system, **fields):
    document = {"id": "d1", "folderId": "f1", "name": "Smlouva.pdf"} | fields
    attachment_id = f"{document['id']}-v1"
    import_file(main_system, id=attachment_id, parentType="document", parentId=document["id"])
    return main_system.put_valid_item("documents", document | {"attachmentId": attachment_id})


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
