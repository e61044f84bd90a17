import pytest

from tests.support.tasks import act_on_task, put_task


def test_new_task_is_mailed_to_its_assignee(main_system, deliver_mails):
    put_task(main_system)

    [message] = deliver_mails()
    assert message["To"] == "jana@example.test"
    assert message["Subject"] == "New task: Approve purchase (Pump 7)"
    assert "Pump 7 (SO-7)" in message.get_content()


def test_mail_uses_the_configured_language_and_time_zone(
    main_system, configure_mail, deliver_mails
):
    configure_mail(mail_language="cs", mail_time_zone="Europe/Prague")

    put_task(main_system, dueAt="2027-01-07T11:00:00Z")

    [message] = deliver_mails()
    assert "Termín 7. 1. 2027, 12:00 CET" in message.get_content()


def test_forwarded_task_is_mailed_with_its_comment(jana, main_system, deliver_mails):
    put_task(main_system)
    deliver_mails()

    act_on_task(jana, state="forwarded", targetUserId="petr", comment="Prosím.")

    [message] = deliver_mails()
    assert message["To"] == "petr@example.test"
    assert "Jana forwarded a task to you." in message.get_content()
    assert "Comment: Prosím." in message.get_content()


def test_replayed_forward_sends_no_second_mail(jana, main_system, deliver_mails):
    put_task(main_system)
    deliver_mails()
    forward = {"id": "c1", "state": "forwarded", "targetUserId": "petr", "comment": "Prosím."}

    act_on_task(jana, **forward)
    act_on_task(jana, **forward)

    assert len(deliver_mails()) == 1


def test_reassigned_task_is_mailed_to_the_new_assignee(main_system, deliver_mails):
    put_task(main_system)
    deliver_mails()

    put_task(main_system, assigneeId="petr")

    assert [message["To"] for message in deliver_mails()] == ["petr@example.test"]


def test_edited_task_is_not_mailed_again(main_system, deliver_mails):
    put_task(main_system)
    put_task(main_system, step="Check invoice")

    assert len(deliver_mails()) == 1


def test_imported_closed_task_is_not_mailed(main_system, deliver_mails):
    put_task(main_system, state="approved")

    assert deliver_mails() == []


@pytest.mark.parametrize("fields", [{"agendaIds": []}, {"active": False}, {"email": ""}])
def test_assignee_without_access_or_address_gets_no_mail(main_system, deliver_mails, fields):
    main_system.put_user(**fields)

    put_task(main_system)

    assert deliver_mails() == []


@pytest.mark.parametrize(
    ("step", "expected_text"),
    [
        ("Schválit žádost č. 1 " * 5, "Schválit žádost č. 1 " * 5),
        ("Check\r\nBcc: eva@example.test", "Check Bcc: eva@example.test "),
        ("=?utf-8?q?Check?= {title}", "=?utf-8?q?Check?= {title} "),
    ],
)
def test_step_stays_text_in_the_subject(main_system, deliver_mails, step, expected_text):
    put_task(main_system, step=step)

    [message] = deliver_mails()
    assert message["Subject"] == f"New task: {expected_text}(Pump 7)"
