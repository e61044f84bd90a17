import ssl
from email.header import Header
from email.message import Message
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr, parseaddr

from aiosmtplib import SMTP

from tereno.mail.settings import MailSettings
from tereno.models.mail import OutboxMailRow

SMTP_TIMEOUT_SECONDS = 20


def create_smtp_client(settings: MailSettings) -> SMTP:
    """Return a client that refuses a server without TLS or with an untrusted certificate."""
    return SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        tls_context=ssl.create_default_context(cafile=settings.smtp_ca_file),
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def build_message(mail: OutboxMailRow, sender: str) -> Message:
    sender_name, sender_address = parseaddr(sender)
    sender_domain = sender_address.rpartition("@")[2]
    # EmailMessage would decode "=?utf-8?...?=" in a record title; MIMEText keeps it as text.
    message = MIMEText(mail.body, "plain", "utf-8")
    message["Subject"] = Header(
        " ".join(mail.subject.split()), "utf-8", header_name="Subject"
    ).encode()
    message["From"] = formataddr((sender_name, sender_address))
    message["To"] = mail.recipient
    message["Date"] = format_datetime(mail.created_at)
    # Constant per row, so that a mailbox can drop the duplicate sent after a worker crash.
    message["Message-ID"] = f"<{mail.id}.{mail.created_at.timestamp()}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    return message
