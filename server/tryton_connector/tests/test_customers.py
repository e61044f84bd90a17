def read_contacts(tryton, customer_id):
    rows = tryton.search("party.contact_mechanism", "type", "value", party=customer_id)
    return [(row["type"], row["value"]) for row in rows]


def read_addresses(tryton, customer_id):
    rows = tryton.search("party.address", "street", "city", party=customer_id)
    return [(row["street"], row["city"]) for row in rows]


def test_customer_arrives_with_contact_and_address(tryton, phone, customer):
    record = phone.find_record(customer.id)

    assert record["key"] == tryton.read("party.party", customer.tryton_id, "code")["code"]
    assert record["title"] == "Pekárna Žižkov"
    assert record["values"] == {
        "email": "pekarna@example.test",
        "street": "Husitská 7",
        "city": "Praha",
    }


def test_change_of_child_row_arrives(tryton, run_sync, phone, customer):
    address_id = tryton.find_id("party.address", party=customer.tryton_id)
    tryton.write("party.address", address_id, city="Brno")

    run_sync()

    assert phone.find_record(customer.id)["values"]["city"] == "Brno"


def test_customer_on_later_page_arrives(tryton, run_sync, phone, monkeypatch):
    monkeypatch.setattr("tryton_connector.gateway_client.PAGE_SIZE", 2)
    tryton_id = tryton.create_customer()

    run_sync()

    assert phone.find_record(f"customers:{tryton_id}")


def test_deletion_in_tryton_removes_record(tryton, run_sync, phone, customer):
    tryton.delete("party.party", customer.tryton_id)

    run_sync()

    assert phone.find_record(customer.id) is None


def test_deactivation_in_tryton_removes_record(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, active=False)

    run_sync()

    assert phone.find_record(customer.id) is None


def test_reactivation_in_tryton_restores_record(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, active=False)
    run_sync()
    tryton.write("party.party", customer.tryton_id, active=True)

    run_sync()

    assert phone.find_record(customer.id)


def test_record_that_outgrows_tereno_limit_is_removed(tryton, run_sync, phone, customer):
    address_id = tryton.find_id("party.address", party=customer.tryton_id)
    tryton.write("party.address", address_id, street="x" * 300_000)

    run_sync()

    assert phone.find_record(customer.id) is None
    tryton.delete("party.party", customer.tryton_id)


def test_edit_reaches_tryton_under_its_author(tryton, run_sync, phone, customer):
    phone.update_record(customer.id, title="Pekárna Karlín")

    run_sync()

    row = tryton.read("party.party", customer.tryton_id, "name", "write_uid")
    assert (row["name"], row["write_uid"]) == ("Pekárna Karlín", phone.user.id)


def test_edit_changes_existing_child_row(tryton, run_sync, phone, customer):
    phone.update_record(customer.id, values={"city": "Plzeň"})

    run_sync()

    assert read_addresses(tryton, customer.tryton_id) == [("Husitská 7", "Plzeň")]


def test_edit_adds_and_removes_contacts(tryton, run_sync, phone, customer):
    phone.update_record(customer.id, values={"phone": "+1 202-555-0143", "email": None})

    run_sync()

    assert read_contacts(tryton, customer.tryton_id) == [("phone", "+1 202-555-0143")]


def test_created_customer_reaches_tryton_with_one_address(tryton, run_sync, phone):
    phone.create_customer(title="Mlýn Říčany", values={"street": "U Vody 1", "city": "Říčany"})

    run_sync()

    tryton_id = tryton.find_id("party.party", name="Mlýn Říčany")
    assert read_addresses(tryton, tryton_id) == [("U Vody 1", "Říčany")]


def test_created_customer_keeps_its_id_and_gets_tryton_code(tryton, run_sync, phone):
    record_id = phone.create_customer(title="Sklárna Nižbor")

    run_sync()

    [row] = tryton.search("party.party", "code", name="Sklárna Nižbor")
    assert phone.find_record(record_id)["key"] == row["code"]
    assert phone.find_record(f"customers:{row['id']}") is None


def test_customer_created_and_edited_between_cycles_has_both_changes(tryton, run_sync, phone):
    record_id = phone.create_customer(title="Pivovar")
    phone.update_record(record_id, title="Pivovar Únětice")

    run_sync()

    assert len(tryton.search("party.party", name="Pivovar Únětice")) == 1


def test_created_customer_with_reserved_id_is_rejected_and_removed(run_sync, phone):
    record_id = phone.create_customer("customers:999999")

    run_sync()

    assert phone.list_rejections(record_id) == ["This record has an invalid ID. Create it again."]
    assert phone.find_record(record_id) is None


def test_deletion_on_phone_reaches_tryton(tryton, run_sync, phone, customer):
    phone.delete_record(customer.id)

    run_sync()

    assert tryton.search("party.party", id=customer.tryton_id) == []


def test_deletion_of_invoiced_customer_is_rejected_and_undone(tryton, run_sync, phone, customer):
    tryton.create_invoice(customer.tryton_id)
    phone.delete_record(customer.id)

    run_sync()

    [message] = phone.list_rejections(customer.id)
    assert "could not be deleted" in message
    assert phone.find_record(customer.id)


def test_concurrent_edit_of_same_field_is_rejected(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, name="From the office")
    phone.update_record(customer.id, title="From the phone", values={"city": "Plzeň"})

    run_sync()

    assert phone.list_rejections(customer.id) == [
        "Someone changed “Name” in Tryton before your edit arrived."
    ]
    record = phone.find_record(customer.id)
    assert (record["title"], record["values"]["city"]) == ("From the office", "Praha")


def test_concurrent_edits_of_different_fields_are_merged(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, name="From the office")
    phone.update_record(customer.id, values={"city": "Plzeň"})

    run_sync()

    record = phone.find_record(customer.id)
    assert (record["title"], record["values"]["city"]) == ("From the office", "Plzeň")


def test_edit_of_customer_deleted_in_tryton_is_rejected(tryton, run_sync, phone, customer):
    tryton.delete("party.party", customer.tryton_id)
    phone.update_record(customer.id, title="Too late")

    run_sync()

    assert phone.list_rejections(customer.id) == ["This record is no longer available in Tryton."]


def test_deletion_of_customer_edited_in_tryton_is_rejected(tryton, run_sync, phone, customer):
    tryton.write("party.party", customer.tryton_id, name="From the office")
    phone.delete_record(customer.id)

    run_sync()

    assert len(phone.list_rejections(customer.id)) == 1
    assert phone.find_record(customer.id)["title"] == "From the office"


def test_name_with_trailing_space_in_tryton_can_be_edited(tryton, run_sync, phone):
    tryton_id = tryton.create_customer("Lesy Brdy ")
    run_sync()
    phone.update_record(f"customers:{tryton_id}", title="Lesy Šumava")

    run_sync()

    assert tryton.read("party.party", tryton_id, "name")["name"] == "Lesy Šumava"
