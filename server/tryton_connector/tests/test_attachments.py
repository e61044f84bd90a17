import pytest

from tryton_connector.tests.phone import PHOTO, PHOTO_NAME


@pytest.fixture
def attachment_id(tryton, run_sync, customer):
    resource = f"party.party,{customer.tryton_id}"
    tryton_id = tryton.create("ir.attachment", resource=resource, name="Smlouva č2.txt", data=b"v1")
    run_sync()
    return tryton_id


def test_photo_reaches_tryton_with_its_name(tryton, run_sync, phone, customer):
    phone.upload_photo(customer.id)

    run_sync()

    assert tryton.list_files(customer.tryton_id) == [("Žádost č1.jpg", PHOTO)]


def test_photo_does_not_return_as_duplicate(run_sync, phone, customer):
    phone.upload_photo(customer.id)

    run_sync()

    [attachment] = phone.find_record(customer.id)["attachments"]
    assert attachment["createdBy"] == str(phone.user.id)


def test_rejected_photo_stays_in_tereno(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, active=False)
    phone.upload_photo(customer.id)

    run_sync()
    tryton.write("party.party", customer.tryton_id, active=True)
    run_sync()

    assert len(phone.list_rejections(customer.id)) == 1
    assert phone.list_files(customer.id) == [(PHOTO_NAME, PHOTO)]


@pytest.mark.usefixtures("attachment_id")
def test_tryton_attachment_arrives(phone, customer):
    assert phone.list_files(customer.id) == [("Smlouva č2.txt", b"v1")]


def test_attachment_edited_in_tryton_is_replaced(tryton, run_sync, phone, customer, attachment_id):
    tryton.write("ir.attachment", attachment_id, data=b"v2")

    run_sync()

    assert phone.list_files(customer.id) == [("Smlouva č2.txt", b"v2")]


def test_attachment_deleted_in_tryton_is_removed(tryton, run_sync, phone, customer, attachment_id):
    tryton.delete("ir.attachment", attachment_id)

    run_sync()

    assert phone.list_files(customer.id) == []
