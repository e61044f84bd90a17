import pytest

from tryton_connector.tests.phone import PHOTO, PHOTO_NAME


@pytest.fixture
def attachment_id(tryton, sync, customer):
    resource = f"party.party,{customer.tryton_id}"
    tryton_id = tryton.create("ir.attachment", resource=resource, name="Smlouva č2.txt", data=b"v1")
    sync()
    return tryton_id


def test_photo_reaches_tryton_with_its_name(tryton, sync, phone, customer):
    phone.upload_photo(customer.id)

    sync()

    assert tryton.list_files(customer.tryton_id) == [("Žádost č1.jpg", PHOTO)]


def test_photo_does_not_return_as_duplicate(sync, phone, customer):
    phone.upload_photo(customer.id)

    sync()

    [attachment] = phone.find_record(customer.id)["attachments"]
    assert attachment["createdBy"] == str(phone.user.id)


def test_rejected_photo_stays_in_tereno(tryton, sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, active=False)
    phone.upload_photo(customer.id)

    sync()
    tryton.write("party.party", customer.tryton_id, active=True)
    sync()

    assert len(phone.list_rejections(customer.id)) == 1
    assert phone.list_files(customer.id) == [(PHOTO_NAME, PHOTO)]


@pytest.mark.usefixtures("attachment_id")
def test_tryton_attachment_arrives(phone, customer):
    assert phone.list_files(customer.id) == [("Smlouva č2.txt", b"v1")]


def test_attachment_edited_in_tryton_is_replaced(tryton, sync, phone, customer, attachment_id):
    tryton.write("ir.attachment", attachment_id, data=b"v2")

    sync()

    assert phone.list_files(customer.id) == [("Smlouva č2.txt", b"v2")]


def test_attachment_deleted_in_tryton_is_removed(tryton, sync, phone, customer, attachment_id):
    tryton.delete("ir.attachment", attachment_id)

    sync()

    assert phone.list_files(customer.id) == []
