from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from aiosmtplib import SMTPAuthenticationError, SMTPConnectError, SMTPException
from sqlalchemy import func, select, update

from tereno.core.jobs import run_job
from tereno.mail.jobs import delete_expired_mails, send_pending_mails
from tereno.models.mail import OutboxMailRow
from tests.support.tasks import build_task, put_task

WITHOUT_STARTTLS = {"tls_context": None, "auth_required": False, "auth_require_tls": False}


@pytest.fixture(autouse=True)
def queued_mail(main_system, jana, smtp_server):
    put_task(main_system)


def test_mail_is_sent_once(deliver_mails):
    assert len(deliver_mails()) == 1
    assert deliver_mails() == []


def test_concurrent_jobs_send_each_mail_once(main_system, settings, smtp_server):
    main_system.put_items("tasks", *(build_task(id=f"task-{index}") for index in range(19)))

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_job, [send_pending_mails] * 3, [settings] * 3))

    message_ids = [message["Message-ID"] for message in smtp_server.take_messages()]
    assert len(message_ids) == len(set(message_ids)) == 20


def test_smtp_outage_delays_mail(smtp_server, deliver_mails):
    smtp_server.stop()
    with pytest.raises(SMTPConnectError):
        deliver_mails()

    smtp_server.start()

    assert len(deliver_mails()) == 1


def test_wrong_password_leaves_mail_unsent(configure_mail, deliver_mails, database):
    configure_mail(smtp_password="wrong")

    with pytest.raises(SMTPAuthenticationError):
        deliver_mails()

    assert database.scalars(select(OutboxMailRow.sent_at)).all() == [None]


def test_refused_mail_does_not_block_later_mail(main_system, smtp_server, deliver_mails):
    smtp_server.refused_recipients.add("jana@example.test")
    put_task(main_system, id="t2", assigneeId="petr")

    assert [message["To"] for message in deliver_mails()] == ["petr@example.test"]


def test_malformed_address_does_not_block_later_mail(main_system, database, deliver_mails):
    database.execute(update(OutboxMailRow).values(recipient="jana\r\nBcc: eva@example.test"))
    put_task(main_system, id="t2", assigneeId="petr")

    assert [message["To"] for message in deliver_mails()] == ["petr@example.test"]


def test_refused_mail_is_retried_after_its_delay(smtp_server, database, deliver_mails):
    smtp_server.refused_recipients.add("jana@example.test")
    deliver_mails()
    smtp_server.refused_recipients.clear()
    assert deliver_mails() == []

    database.execute(update(OutboxMailRow).values(next_attempt_at=func.now()))

    assert len(deliver_mails()) == 1


def test_implicit_tls_is_supported(smtp_server, configure_mail, deliver_mails):
    smtp_server.start(**WITHOUT_STARTTLS, ssl_context=smtp_server.tls_context)
    configure_mail(smtp_security="tls")

    assert len(deliver_mails()) == 1


def test_server_without_tls_is_refused(smtp_server, deliver_mails):
    smtp_server.start(**WITHOUT_STARTTLS)

    with pytest.raises(SMTPException, match="STARTTLS"):
        deliver_mails()


def test_untrusted_certificate_is_refused(configure_mail, deliver_mails):
    configure_mail(smtp_ca_file="")

    with pytest.raises(SMTPConnectError, match="CERTIFICATE_VERIFY_FAILED"):
        deliver_mails()


def test_nothing_is_queued_without_an_smtp_host(main_system, configure_mail, database):
    configure_mail(smtp_host="")

    put_task(main_system, id="t2", assigneeId="petr")

    assert database.scalars(select(OutboxMailRow.recipient)).all() == ["jana@example.test"]


def test_cleanup_deletes_only_old_sent_mail(main_system, settings, database):
    database.execute(update(OutboxMailRow).values(sent_at=func.now() - timedelta(days=31)))
    put_task(main_system, id="t2", assigneeId="petr")

    run_job(delete_expired_mails, settings)

    assert database.scalars(select(OutboxMailRow.recipient)).all() == ["petr@example.test"]
