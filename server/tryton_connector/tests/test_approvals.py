CHANGED_MESSAGE = "This request was changed or decided in Tryton before your answer."


def read_requisition(tryton, requisition):
    field_names = ["state", "approved_by", "rejected_by", "lines"]
    return tryton.read("purchase.requisition", requisition.tryton_id, *field_names)


def press_button(tryton, requisition, button):
    tryton.call(f"model.purchase.requisition.{button}", [requisition.tryton_id])


def test_only_approvers_get_task(create_phone, phone, approver_phone, requisition):
    reader_phone = create_phone("reader", "Purchase Requisition")

    tasks = reader_phone.find_record(requisition.id)["tasks"]

    assert {int(task["assigneeId"]) for task in tasks} == {phone.user.id, approver_phone.user.id}


def test_approval_reaches_tryton_under_its_author(tryton, run_sync, phone, requisition):
    phone.act_on_task(requisition.id, "approved")

    run_sync()

    row = read_requisition(tryton, requisition)
    assert (row["state"], row["approved_by"]) == ("processing", phone.user.employee_id)


def test_rejection_reaches_tryton_with_its_comment(tryton, run_sync, phone, requisition):
    phone.act_on_task(requisition.id, "rejected", comment="Příliš drahé")

    run_sync()

    resource = f"purchase.requisition,{requisition.tryton_id}"
    [note] = tryton.search("ir.note", "message", resource=resource)
    assert note["message"] == "Příliš drahé"
    assert read_requisition(tryton, requisition)["state"] == "rejected"


def test_decision_withdraws_tasks_of_other_approvers(run_sync, phone, approver_phone, requisition):
    phone.act_on_task(requisition.id, "approved")

    run_sync()

    assert approver_phone.list_open_tasks(requisition.id) == []


def test_approval_after_rejection_in_tryton_is_rejected(tryton, run_sync, phone, requisition):
    press_button(tryton, requisition, "reject")
    phone.act_on_task(requisition.id, "approved")

    run_sync()

    assert phone.list_rejections(requisition.id) == [CHANGED_MESSAGE]
    assert phone.find_record(requisition.id)["status"] == "rejected"


def test_approval_of_changed_lines_is_rejected_and_asked_again(
    tryton, run_sync, phone, requisition
):
    [line_id] = read_requisition(tryton, requisition)["lines"]
    tryton.write("purchase.requisition.line", line_id, quantity=1000)
    phone.act_on_task(requisition.id, "approved")

    run_sync()

    assert phone.list_rejections(requisition.id) == [CHANGED_MESSAGE]
    assert len(phone.list_open_tasks(requisition.id)) == 1


def test_resubmitted_requisition_gets_new_task(tryton, run_sync, phone, requisition):
    phone.act_on_task(requisition.id, "rejected", comment="Not now")
    run_sync()
    press_button(tryton, requisition, "draft")
    press_button(tryton, requisition, "wait")

    run_sync()

    assert len(phone.list_open_tasks(requisition.id)) == 1


def test_forwarding_is_rejected_and_undone(run_sync, phone, approver_phone, requisition):
    phone.act_on_task(requisition.id, "forwarded", targetUserId=str(approver_phone.user.id))

    run_sync()

    [message] = phone.list_rejections(requisition.id)
    assert "can’t be forwarded" in message
    assert len(phone.list_open_tasks(requisition.id)) == 1
    assert len(approver_phone.list_open_tasks(requisition.id)) == 1
