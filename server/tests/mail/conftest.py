import ssl

import pytest
import trustme

from tereno.core.jobs import run_job
from tereno.mail.jobs import send_pending_mails
from tereno.mail.settings import load_mail_settings
from tests.mail.smtp_server import HOST, PASSWORD, USERNAME, SmtpServer
from tests.support.tasks import APPROVER_RIGHTS


@pytest.fixture
def configure_mail(monkeypatch):
    """Sets mail settings through the environment, so that child processes inherit them."""

    def set_mail_settings(**settings):
        for name, value in settings.items():
            monkeypatch.setenv(f"TERENO_{name.upper()}", str(value))
        load_mail_settings.cache_clear()

    yield set_mail_settings
    load_mail_settings.cache_clear()


@pytest.fixture(autouse=True)
def smtp_server(configure_mail, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(HOST).configure_cert(tls_context)
    server = SmtpServer(tls_context)
    configure_mail(
        smtp_host=HOST,
        smtp_port=server.port,
        smtp_username=USERNAME,
        smtp_password=PASSWORD,
        smtp_ca_file=tmp_path / "ca.pem",
    )
    server.start()
    yield server
    server.stop()


@pytest.fixture(autouse=True)
def jana(main_system):
    """An approver's client. Petr is another approver, and both may see the record r1."""
    main_system.put_agenda()
    main_system.put_record(key="SO-7")
    main_system.put_user(id="petr", rights=APPROVER_RIGHTS)
    return main_system.sign_in(rights=APPROVER_RIGHTS)


@pytest.fixture
def deliver_mails(settings, smtp_server):
    """Runs the delivery job once, and returns the messages that the SMTP server received."""

    def run_delivery_job():
        run_job(send_pending_mails, settings)
        return smtp_server.take_messages()

    return run_delivery_job
